from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bellyleaf.accounts.models import MAX_HANDLE_LENGTH
from bellyleaf.accounts.serializers import CurrentUserSerializer
from bellyleaf.common.serializers import CamelCaseSerializer
from bellyleaf.gut_records.serializers import GutRecordSerializer
from bellyleaf.meals.serializers import MealSerializer
from bellyleaf.notifications.serializers import NotificationPrefsSerializer
from bellyleaf.posts.models import ContentStatus, ReactionKind, Visibility
from bellyleaf.posts.serializers import PostIngredientSerializer


class AccountDeletionInputSerializer(CamelCaseSerializer):
    handle = serializers.CharField(max_length=MAX_HANDLE_LENGTH)


@extend_schema_field(PostIngredientSerializer(many=True))
class PostIngredientsField(serializers.JSONField):
    """`Post.ingredients` is stored in its response format."""


class ExportedPostSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    meal_id = serializers.UUIDField()
    photo_key = serializers.UUIDField(source="photo_id", allow_null=True)
    dish_name = serializers.CharField()
    ingredients = PostIngredientsField()
    caption = serializers.CharField()
    visibility = serializers.ChoiceField(Visibility.choices)
    ai_assisted = serializers.BooleanField()
    status = serializers.ChoiceField(ContentStatus.choices)
    created_at = serializers.DateTimeField()


class ExportedCommentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    body = serializers.CharField()
    status = serializers.ChoiceField(ContentStatus.choices)
    created_at = serializers.DateTimeField()


class ExportedReactionSerializer(CamelCaseSerializer):
    post_id = serializers.UUIDField()
    kind = serializers.ChoiceField(ReactionKind.choices)
    created_at = serializers.DateTimeField()


class ExportedUserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    handle = serializers.CharField()


class ExportedFollowSerializer(CamelCaseSerializer):
    follower = ExportedUserSerializer()
    followee = ExportedUserSerializer()
    created_at = serializers.DateTimeField()


class ExportedBlockSerializer(CamelCaseSerializer):
    blocked = ExportedUserSerializer()
    created_at = serializers.DateTimeField()


class AccountExportSerializer(CamelCaseSerializer):
    format_version = serializers.IntegerField()
    exported_at = serializers.DateTimeField()
    profile = CurrentUserSerializer()
    preferences = NotificationPrefsSerializer()
    meals = MealSerializer(many=True)
    gut_records = GutRecordSerializer(many=True)
    posts = ExportedPostSerializer(many=True)
    comments = ExportedCommentSerializer(many=True)
    reactions = ExportedReactionSerializer(many=True)
    follows = ExportedFollowSerializer(many=True)
    blocks = ExportedBlockSerializer(many=True)
