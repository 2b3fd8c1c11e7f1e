from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bellyleaf.accounts.serializers import UserSummarySerializer
from bellyleaf.common.pagination import PageSerializer
from bellyleaf.common.serializers import CamelCaseSerializer
from bellyleaf.moderation.models import (
    MAX_NOTE_LENGTH,
    ContentReport,
    ReportReason,
    ReportTargetType,
)
from bellyleaf.moderation.selectors import get_report_target


class ContentReportInputSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, allow_null=True, required=False
    )


class ReportTargetSerializer(CamelCaseSerializer):
    user = UserSummarySerializer()
    photo_key = serializers.UUIDField(
        allow_null=True, help_text="The photo of a post or the avatar of a reported user."
    )
    text = serializers.CharField(help_text="The caption of a post or the body of a comment.")
    dish_name = serializers.CharField()
    ingredient_names = serializers.ListField(child=serializers.CharField())


class ContentReportSerializer(ContentReportInputSerializer):
    id = serializers.UUIDField()
    note = serializers.CharField()
    target = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    @extend_schema_field(ReportTargetSerializer)
    def get_target(self, report: ContentReport) -> dict[str, Any]:
        return ReportTargetSerializer(get_report_target(report)).data


class ContentReportPageSerializer(PageSerializer):
    results = ContentReportSerializer(many=True)
