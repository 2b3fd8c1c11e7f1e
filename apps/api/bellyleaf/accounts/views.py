from django.db import IntegrityError
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.apple.sign_in import sign_in_with_apple
from bellyleaf.accounts.authentication import get_request_session, get_request_user
from bellyleaf.accounts.errors import AccountDeletedError
from bellyleaf.accounts.models import Session, User
from bellyleaf.accounts.serializers import (
    AppleSignInInputSerializer,
    CurrentUserSerializer,
    EmailCodeRequestSerializer,
    EmailCodeVerificationSerializer,
    ProfileInputSerializer,
    SessionTokenSerializer,
    SignInResponseSerializer,
)
from bellyleaf.accounts.services import update_profile
from bellyleaf.accounts.sessions import renew_session, revoke_sessions, start_session
from bellyleaf.accounts.sign_in_codes import send_sign_in_code, verify_sign_in_code
from bellyleaf.common.serializers import validate_input
from bellyleaf.common.views import PublicView


def create_sign_in_response(user: User) -> Response:
    return Response(SignInResponseSerializer({"token": start_session(user), "user": user}).data)


class SignInView(PublicView):
    throttle_scope = "sign_in"

    def handle_exception(self, exc: Exception) -> Response:
        if isinstance(exc, IntegrityError):
            # The purge removed the user between its lookup and the creation of its session.
            exc = AccountDeletedError()
        return super().handle_exception(exc)


class SetupView(APIView):
    # Base of the routes that work before profile setup is complete.
    permission_classes = (IsAuthenticated,)


class EmailCodeRequestView(SignInView):
    @extend_schema(
        operation_id="requestEmailCode", request=EmailCodeRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        send_sign_in_code(**validate_input(EmailCodeRequestSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailCodeVerificationView(SignInView):
    @extend_schema(
        operation_id="verifyEmailCode",
        request=EmailCodeVerificationSerializer,
        responses=SignInResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        user = verify_sign_in_code(**validate_input(EmailCodeVerificationSerializer, request.data))
        return create_sign_in_response(user)


class AppleSignInView(SignInView):
    @extend_schema(
        operation_id="signInWithApple",
        request=AppleSignInInputSerializer,
        responses=SignInResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        user = sign_in_with_apple(**validate_input(AppleSignInInputSerializer, request.data))
        return create_sign_in_response(user)


class SessionRefreshView(SetupView):
    @extend_schema(operation_id="refreshSession", request=None, responses=SessionTokenSerializer)
    def post(self, request: Request) -> Response:
        token = renew_session(get_request_session(request))
        return Response(SessionTokenSerializer({"token": token}).data)


class SignOutView(SetupView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_sessions(Session.objects.filter(id=get_request_session(request).id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(SetupView):
    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(CurrentUserSerializer(get_request_user(request)).data)


class ProfileView(SetupView):
    @extend_schema(
        operation_id="updateProfile",
        request=ProfileInputSerializer,
        responses=CurrentUserSerializer,
    )
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        profile = validate_input(ProfileInputSerializer, request.data)
        update_profile(
            user,
            handle=profile["handle"],
            display_name=profile["display_name"],
            avatar_key=profile["avatar_key"],
        )
        return Response(CurrentUserSerializer(user).data)
