from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.account_data.export import encode_export
from bellyleaf.account_data.serializers import (
    AccountDeletionInputSerializer,
    AccountExportSerializer,
)
from bellyleaf.account_data.services import delete_account
from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.serializers import validate_input
from bellyleaf.common.throttling import HourlyRateThrottle


class AccountExportView(APIView):
    # The default throttle class exempts GET.
    throttle_classes = (HourlyRateThrottle,)
    throttle_scope = "exports"

    @extend_schema(operation_id="exportAccount", responses=AccountExportSerializer)
    def get(self, request: Request) -> HttpResponse:
        # Not streamed: an error after the first chunk would be a truncated file with status 200.
        content = encode_export(get_request_user(request))
        return HttpResponse(content, content_type="application/json")


class AccountDeletionView(APIView):
    @extend_schema(
        operation_id="deleteAccount", request=AccountDeletionInputSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        confirmation = validate_input(AccountDeletionInputSerializer, request.data)
        delete_account(get_request_user(request), confirmation["handle"])
        return Response(status=status.HTTP_204_NO_CONTENT)
