from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.timezones import get_timezone_offset
from bellyleaf.quotas.limits import DAILY_LIMITS
from bellyleaf.quotas.selectors import get_usage
from bellyleaf.quotas.serializers import PlansSerializer, UsageSerializer


class UsageView(APIView):
    @extend_schema(operation_id="getUsage", responses=UsageSerializer)
    def get(self, request: Request) -> Response:
        usage = get_usage(get_request_user(request), get_timezone_offset(request))
        return Response(UsageSerializer(usage).data)


class PlansView(APIView):
    @extend_schema(operation_id="getPlans", responses=PlansSerializer)
    def get(self, request: Request) -> Response:
        return Response(PlansSerializer(DAILY_LIMITS).data)
