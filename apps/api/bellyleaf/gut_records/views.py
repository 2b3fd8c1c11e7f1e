from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.entries import get_entry_page
from bellyleaf.common.pagination import CURSOR_PARAMETER
from bellyleaf.common.serializers import OptionalDateRangeQuerySerializer, validate_input
from bellyleaf.gut_records.selectors import get_gut_record, get_gut_records
from bellyleaf.gut_records.serializers import (
    GutRecordInputSerializer,
    GutRecordPageSerializer,
    GutRecordSerializer,
)
from bellyleaf.gut_records.services import GutRecordInput, delete_gut_record, save_gut_record


class GutRecordListView(APIView):
    @extend_schema(
        operation_id="listGutRecords",
        parameters=[OptionalDateRangeQuerySerializer, CURSOR_PARAMETER],
        responses=GutRecordPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = get_entry_page(get_gut_records(get_request_user(request)), request)
        return Response(GutRecordPageSerializer(page).data)


class GutRecordView(APIView):
    @extend_schema(operation_id="getGutRecord", responses=GutRecordSerializer)
    def get(self, request: Request, record_id: UUID) -> Response:
        record = get_gut_record(get_request_user(request), record_id)
        return Response(GutRecordSerializer(record).data)

    @extend_schema(
        operation_id="saveGutRecord",
        request=GutRecordInputSerializer,
        responses=GutRecordSerializer,
    )
    def put(self, request: Request, record_id: UUID) -> Response:
        record_input = GutRecordInput(**validate_input(GutRecordInputSerializer, request.data))
        record = save_gut_record(get_request_user(request), record_id, record_input)
        return Response(GutRecordSerializer(record).data)

    @extend_schema(operation_id="deleteGutRecord", responses={204: None})
    def delete(self, request: Request, record_id: UUID) -> Response:
        delete_gut_record(get_request_user(request), record_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
