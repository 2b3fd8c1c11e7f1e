from django.contrib.auth import get_user_model
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    # Base of the few routes that need no session.
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="checkHealth", responses={200: None})
    def get(self, request: Request) -> Response:
        """Returns 200 when a database query succeeds."""
        get_user_model().objects.exists()
        return Response()
