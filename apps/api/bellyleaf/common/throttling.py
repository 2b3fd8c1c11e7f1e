import time
from typing import TYPE_CHECKING

from django.conf import settings
from django.core.cache import cache
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module while it loads.
    from rest_framework.views import APIView

WINDOW_SECONDS = 60 * 60


class HourlyRateThrottle(BaseThrottle):
    """Limits the requests to a view's `throttle_scope` per clock hour and account or address.

    DRF's own throttles read and then write a list, so parallel requests exceed their limit.
    """

    def allow_request(self, request: Request, view: "APIView") -> bool:
        scope = getattr(view, "throttle_scope", None)
        rate = settings.THROTTLE_RATES[scope] if scope else None
        if rate is None:
            return True

        client_id = request.user.pk or self.get_ident(request)
        key = f"throttle:{scope}:{client_id}:{int(time.time() // WINDOW_SECONDS)}"
        cache.add(key, 0, timeout=2 * WINDOW_SECONDS)
        return cache.incr(key) <= rate

    def wait(self) -> float:
        return WINDOW_SECONDS - time.time() % WINDOW_SECONDS


class WriteRateThrottle(HourlyRateThrottle):
    """Applies a view's `throttle_scope` to its unsafe methods only."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)
