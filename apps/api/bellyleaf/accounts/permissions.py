from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.accounts.errors import SetupRequiredError

if TYPE_CHECKING:
    # rest_framework.views imports this module while it loads.
    from rest_framework.views import APIView


class HasCompletedSetup(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not get_request_user(request).is_setup_complete:
            raise SetupRequiredError
        return True
