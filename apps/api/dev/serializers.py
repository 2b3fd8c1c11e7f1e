from rest_framework import serializers

from bellyleaf.accounts.models import Plan, Role
from bellyleaf.common.serializers import CamelCaseSerializer
from dev.fake_model.modes import ModelMode
from dev.logins import NEW_LOGIN, TEST_LOGINS, generate_handle


class LoginSerializer(CamelCaseSerializer):
    login = serializers.ChoiceField([NEW_LOGIN, *TEST_LOGINS])


class SampleAccountSerializer(CamelCaseSerializer):
    handle = serializers.CharField(default=generate_handle)
    display_name = serializers.CharField(default="Alex")
    plan = serializers.ChoiceField(Plan.choices, default=Plan.FREE)
    role = serializers.ChoiceField(Role.choices, default=Role.MEMBER)


class UsageCountsSerializer(CamelCaseSerializer):
    analyses = serializers.IntegerField(min_value=0, required=False)
    explanations = serializers.IntegerField(min_value=0, required=False)
    ai_posts = serializers.IntegerField(min_value=0, required=False)


class PremiumSerializer(CamelCaseSerializer):
    premium_until = serializers.DateTimeField(allow_null=True)


class ModelModeSerializer(CamelCaseSerializer):
    mode = serializers.ChoiceField(list(ModelMode))
