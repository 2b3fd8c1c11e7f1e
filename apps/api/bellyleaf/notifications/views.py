from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.pagination import CURSOR_PARAMETER, get_page
from bellyleaf.common.serializers import validate_input
from bellyleaf.notifications.selectors import (
    count_unread_notifications,
    get_notification_prefs,
    get_visible_notifications,
)
from bellyleaf.notifications.serializers import (
    MarkReadInputSerializer,
    NotificationPageSerializer,
    NotificationPrefsSerializer,
    UnreadCountSerializer,
)
from bellyleaf.notifications.services import mark_notifications_read, update_notification_prefs


class NotificationListView(APIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[CURSOR_PARAMETER],
        responses=NotificationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = get_page(get_visible_notifications(get_request_user(request)), request)
        return Response(NotificationPageSerializer(page).data)


class UnreadCountView(APIView):
    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = count_unread_notifications(get_request_user(request))
        return Response(UnreadCountSerializer({"unread_count": unread_count}).data)


class MarkReadView(APIView):
    @extend_schema(
        operation_id="markNotificationsRead",
        request=MarkReadInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        mark_notifications_read(user, **validate_input(MarkReadInputSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationPrefsView(APIView):
    @extend_schema(operation_id="getNotificationPrefs", responses=NotificationPrefsSerializer)
    def get(self, request: Request) -> Response:
        prefs = get_notification_prefs(get_request_user(request))
        return Response(NotificationPrefsSerializer(prefs).data)

    @extend_schema(
        operation_id="updateNotificationPrefs",
        request=NotificationPrefsSerializer,
        responses=NotificationPrefsSerializer,
    )
    def put(self, request: Request) -> Response:
        values = validate_input(NotificationPrefsSerializer, request.data)
        prefs = update_notification_prefs(get_request_user(request), values)
        return Response(NotificationPrefsSerializer(prefs).data)
