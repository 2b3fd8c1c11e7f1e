import gc
import os
from importlib import import_module
from typing import IO, Any

import django
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler, ASGIRequest
from django.http import HttpResponseBadRequest, HttpResponseBase

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")


class HttpHandler(ASGIHandler):
    def create_request(
        self, scope: Any, body_file: IO[bytes]
    ) -> tuple[ASGIRequest, None] | tuple[None, HttpResponseBase]:
        try:
            return super().create_request(scope, body_file)
        except ValueError:
            # Django does not catch its own error for a malformed parameter of Content-Type.
            return None, HttpResponseBadRequest()


def create_application() -> ProtocolTypeRouter:
    django.setup(set_prefix=False)
    # The consumer imports models, which `django.setup` must load first.
    from bellyleaf.realtime.consumers import EventConsumer

    return ProtocolTypeRouter({"http": HttpHandler(), "websocket": EventConsumer.as_asgi()})


def configure_garbage_collector() -> None:
    """Make full collections frequent, and cheap by excluding the loaded modules from them.

    A model call leaves its photo in reference cycles, which only a full collection frees.
    """
    import_module(settings.ROOT_URLCONF)
    gc.freeze()
    young_threshold, middle_threshold, _ = gc.get_threshold()
    gc.set_threshold(young_threshold, middle_threshold, 1)


application = create_application()
configure_garbage_collector()
