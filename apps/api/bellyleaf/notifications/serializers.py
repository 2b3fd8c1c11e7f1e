from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bellyleaf.accounts.serializers import UserSummarySerializer
from bellyleaf.common.pagination import PageSerializer
from bellyleaf.common.serializers import CamelCaseSerializer, EntryTimeField, TimezoneOffsetField
from bellyleaf.notifications.models import NotificationType


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class ReminderTimeField(serializers.TimeField):
    """A local time as HH:MM. OpenAPI's `time` format would require seconds and an offset."""

    def __init__(self) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"])


class NotificationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NotificationType.choices)
    ref_id = serializers.CharField(
        help_text="The id of the post or the follower, or the local date of a reminder."
    )
    read = serializers.BooleanField()
    actor = UserSummarySerializer(allow_null=True)
    dish_name = serializers.CharField()
    photo_key = serializers.UUIDField(allow_null=True)
    comment_body = serializers.CharField()
    created_at = serializers.DateTimeField()


class NotificationPageSerializer(PageSerializer):
    results = NotificationSerializer(many=True)


class UnreadCountSerializer(CamelCaseSerializer):
    unread_count = serializers.IntegerField()


class MarkReadInputSerializer(CamelCaseSerializer):
    created_until = EntryTimeField(help_text="`createdAt` of the newest notification to mark.")


class NotificationPrefsSerializer(CamelCaseSerializer):
    comment = serializers.BooleanField()
    follow = serializers.BooleanField()
    reminder = serializers.BooleanField()
    reminder_time = ReminderTimeField()
    timezone_offset = TimezoneOffsetField(help_text="Minutes east of UTC for `reminderTime`.")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `save` would conflict with `Serializer.save`.
        save_field = serializers.BooleanField(source="save_and_want", help_text="Covers `want`.")
        return {**super().get_fields(), "save": save_field}
