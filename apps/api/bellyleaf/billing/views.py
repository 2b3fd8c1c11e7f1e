from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.accounts.serializers import CurrentUserSerializer
from bellyleaf.billing.app_store import services as app_store
from bellyleaf.billing.google_play import services as google_play
from bellyleaf.billing.google_play.push_authentication import authenticate_push
from bellyleaf.billing.models import Store
from bellyleaf.billing.serializers import (
    AppStoreNotificationSerializer,
    GooglePlayNotificationSerializer,
    PurchaseInputSerializer,
)
from bellyleaf.common.serializers import validate_input
from bellyleaf.common.views import PublicView


class PurchaseView(APIView):
    throttle_scope = "purchases"

    @extend_schema(
        operation_id="verifyPurchase",
        request=PurchaseInputSerializer,
        responses=CurrentUserSerializer,
    )
    def post(self, request: Request) -> Response:
        """Verifies a new or restored purchase, and returns the user with the resulting plan."""
        user = get_request_user(request)
        purchase = validate_input(PurchaseInputSerializer, request.data)
        if purchase["store"] == Store.APP_STORE:
            app_store.verify_purchase(purchase["token"], user)
        else:
            google_play.verify_purchase(purchase["token"], user)
        user.refresh_from_db(fields=["premium_until"])
        return Response(CurrentUserSerializer(user).data)


class AppStoreNotificationView(PublicView):
    @extend_schema(
        operation_id="receiveAppStoreNotification",
        request=AppStoreNotificationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Receives App Store Server Notifications V2."""
        notification = validate_input(AppStoreNotificationSerializer, request.data)
        app_store.process_notification(notification["signed_payload"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class GooglePlayNotificationView(PublicView):
    @extend_schema(
        operation_id="receiveGooglePlayNotification",
        request=GooglePlayNotificationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Receives real-time developer notifications from an authenticated Pub/Sub push."""
        authenticate_push(request.headers.get("Authorization", ""))
        notification = validate_input(GooglePlayNotificationSerializer, request.data)
        google_play.process_notification(**notification["message"])
        return Response(status=status.HTTP_204_NO_CONTENT)
