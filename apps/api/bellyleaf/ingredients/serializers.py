from rest_framework import serializers

from bellyleaf.common.serializers import CamelCaseSerializer


class FoodSerializer(CamelCaseSerializer):
    """Omits nutrients: the phone stores the whole list, and only the server computes ranges."""

    key = serializers.CharField()
    name = serializers.CharField()
    aliases = serializers.ListField(child=serializers.CharField())
    icon = serializers.CharField()
    plant = serializers.CharField(allow_null=True)
    grams_per_serving = serializers.FloatField()
