import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")


def create_application() -> ProtocolTypeRouter:
    http_application = get_asgi_application()
    # The consumer imports models, which `get_asgi_application` must load first.
    from bellyleaf.realtime.routing import websocket_urlpatterns

    return ProtocolTypeRouter(
        {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
    )


application = create_application()
