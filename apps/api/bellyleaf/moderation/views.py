from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.accounts.permissions import HasCompletedSetup
from bellyleaf.common.pagination import CURSOR_PARAMETER, get_page
from bellyleaf.common.serializers import validate_input
from bellyleaf.moderation.permissions import IsModerator
from bellyleaf.moderation.selectors import get_open_reports
from bellyleaf.moderation.serializers import (
    ContentReportInputSerializer,
    ContentReportPageSerializer,
)
from bellyleaf.moderation.services import create_report, dismiss_report, hide_report_target


class ContentReportView(APIView):
    throttle_scope = "content_reports"

    @extend_schema(
        operation_id="createContentReport",
        request=ContentReportInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(ContentReportInputSerializer, request.data)
        create_report(get_request_user(request), **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ModeratorView(APIView):
    permission_classes = (IsAuthenticated, HasCompletedSetup, IsModerator)


class OpenReportListView(ModeratorView):
    @extend_schema(
        operation_id="listOpenContentReports",
        parameters=[CURSOR_PARAMETER],
        responses=ContentReportPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = get_page(get_open_reports(), request, oldest_first=True)
        return Response(ContentReportPageSerializer(page).data)


class HideTargetView(ModeratorView):
    @extend_schema(operation_id="hideReportTarget", request=None, responses={204: None})
    def post(self, request: Request, report_id: UUID) -> Response:
        hide_report_target(get_request_user(request), report_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DismissReportView(ModeratorView):
    @extend_schema(operation_id="dismissContentReport", request=None, responses={204: None})
    def post(self, request: Request, report_id: UUID) -> Response:
        dismiss_report(get_request_user(request), report_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
