from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.accounts.models import Role


class IsModerator(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_request_user(request).role == Role.MODERATOR
