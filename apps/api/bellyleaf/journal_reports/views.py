from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.serializers import DateRangeQuerySerializer, validate_input
from bellyleaf.common.timezones import get_timezone_offset
from bellyleaf.journal_reports.details import build_details
from bellyleaf.journal_reports.periods import Period
from bellyleaf.journal_reports.serializers import ReportDetailsSerializer, ReportSummarySerializer
from bellyleaf.journal_reports.summary import build_summary


class ReportSummaryView(APIView):
    @extend_schema(
        operation_id="getReportSummary",
        parameters=[DateRangeQuerySerializer],
        responses=ReportSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        period = Period(**validate_input(DateRangeQuerySerializer, request.query_params))
        summary = build_summary(get_request_user(request), period, get_timezone_offset(request))
        return Response(ReportSummarySerializer(summary).data)


class ReportDetailsView(APIView):
    @extend_schema(
        operation_id="getReportDetails",
        parameters=[DateRangeQuerySerializer],
        responses=ReportDetailsSerializer,
    )
    def get(self, request: Request) -> Response:
        period = Period(**validate_input(DateRangeQuerySerializer, request.query_params))
        details = build_details(get_request_user(request), period, get_timezone_offset(request))
        return Response(ReportDetailsSerializer(details).data)
