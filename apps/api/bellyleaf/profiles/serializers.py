from rest_framework import serializers

from bellyleaf.accounts.serializers import UserSummarySerializer
from bellyleaf.common.pagination import PageSerializer


class ProfileSummarySerializer(UserSummarySerializer):
    is_following = serializers.BooleanField(help_text="The caller follows this user.")


class ProfileSerializer(ProfileSummarySerializer):
    is_follower = serializers.BooleanField(help_text="This user follows the caller.")
    is_hidden = serializers.BooleanField(help_text="Only the user can load a hidden profile.")
    post_count = serializers.IntegerField()
    follower_count = serializers.IntegerField()
    following_count = serializers.IntegerField()


class ProfileSummaryPageSerializer(PageSerializer):
    results = ProfileSummarySerializer(many=True)
