"""Routes for the dev menu and the end-to-end tests."""

from django.http import Http404
from django.utils import timezone
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.accounts.serializers import CurrentUserSerializer, EmailCodeRequestSerializer
from bellyleaf.accounts.views import create_sign_in_response
from bellyleaf.common.serializers import validate_input
from bellyleaf.common.timezones import get_timezone_offset, to_local_date
from bellyleaf.common.views import PublicView
from dev.fake_model.modes import get_model_mode, set_model_mode
from dev.logins import SampleAccount, get_login_user, get_or_create_user
from dev.serializers import (
    LoginSerializer,
    ModelModeSerializer,
    PremiumSerializer,
    SampleAccountSerializer,
    UsageCountsSerializer,
)
from dev.smtp_sink import get_code_path


class SignInCodeView(PublicView):
    def get(self, request: Request) -> Response:
        query = validate_input(EmailCodeRequestSerializer, request.query_params)
        code_path = get_code_path(query["email"])
        if not code_path.exists():
            raise Http404
        return Response({"code": code_path.read_text()})


class LoginView(PublicView):
    def post(self, request: Request) -> Response:
        user = get_login_user(**validate_input(LoginSerializer, request.data))
        return create_sign_in_response(user)


class SampleAccountView(PublicView):
    def post(self, request: Request) -> Response:
        fields = validate_input(SampleAccountSerializer, request.data)
        account = SampleAccount(email=f"{fields['handle'].lower()}@example.com", **fields)
        return create_sign_in_response(get_or_create_user(account))


class UsageCountsView(APIView):
    def put(self, request: Request) -> Response:
        counts = validate_input(UsageCountsSerializer, request.data)
        timezone_offset = get_timezone_offset(request)
        get_request_user(request).usage_counters.update_or_create(
            local_date=to_local_date(timezone.now(), timezone_offset),
            defaults={"timezone_offset": timezone_offset, **counts},
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PremiumView(APIView):
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        user.premium_until = validate_input(PremiumSerializer, request.data)["premium_until"]
        user.save(update_fields=["premium_until"])
        return Response(CurrentUserSerializer(user).data)


class ModelModeView(PublicView):
    def get(self, request: Request) -> Response:
        return Response({"mode": get_model_mode()})

    def put(self, request: Request) -> Response:
        set_model_mode(**validate_input(ModelModeSerializer, request.data))
        return self.get(request)
