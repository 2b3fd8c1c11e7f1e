from rest_framework import serializers

from bellyleaf.common.serializers import CamelCaseSerializer


class QuotaSerializer(CamelCaseSerializer):
    used_count = serializers.IntegerField()
    daily_limit = serializers.IntegerField()


class UsageSerializer(CamelCaseSerializer):
    analyses = QuotaSerializer()
    explanations = QuotaSerializer()
    ai_posts = QuotaSerializer()


class DailyLimitsSerializer(CamelCaseSerializer):
    analyses = serializers.IntegerField()
    explanations = serializers.IntegerField()
    ai_posts = serializers.IntegerField()


class PlansSerializer(CamelCaseSerializer):
    free = DailyLimitsSerializer()
    premium = DailyLimitsSerializer()
