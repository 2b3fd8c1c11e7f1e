from typing import Any

from rest_framework import serializers

from bellyleaf.common.pagination import PageSerializer
from bellyleaf.common.serializers import CamelCaseSerializer, EntryTimeField, TimezoneOffsetField
from bellyleaf.gut_records.models import MAX_NOTE_LENGTH, GutRecord

MAX_LINKED_MEAL_COUNT = 50
SCALE_FIELD_NAMES = ("stool_form", "bloating", "comfort")


class GutRecordInputSerializer(CamelCaseSerializer):
    recorded_at = EntryTimeField()
    timezone_offset = TimezoneOffsetField()
    stool_form = serializers.IntegerField(min_value=1, max_value=7, required=False, allow_null=True)
    bloating = serializers.IntegerField(min_value=0, max_value=3, required=False, allow_null=True)
    comfort = serializers.IntegerField(min_value=1, max_value=5, required=False, allow_null=True)
    note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, required=False, allow_null=True, allow_blank=True
    )
    meal_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_LINKED_MEAL_COUNT
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        has_scale_value = any(attrs.get(name) is not None for name in SCALE_FIELD_NAMES)
        if not has_scale_value and not attrs.get("note"):
            message = "At least one of stoolForm, bloating, comfort and note is required."
            raise serializers.ValidationError(message)
        return attrs


class GutRecordSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    recorded_at = serializers.DateTimeField()
    timezone_offset = TimezoneOffsetField()
    local_date = serializers.DateField()
    stool_form = serializers.IntegerField(allow_null=True)
    bloating = serializers.IntegerField(allow_null=True)
    comfort = serializers.IntegerField(allow_null=True)
    note = serializers.CharField(allow_null=True)
    meal_ids = serializers.ListField(child=serializers.UUIDField())

    def to_representation(self, instance: GutRecord) -> dict[str, Any]:
        # The column stores an absent note as ""; the API uses null for every absent value.
        return {**super().to_representation(instance), "note": instance.note or None}


class GutRecordPageSerializer(PageSerializer):
    results = GutRecordSerializer(many=True)
