import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")


def create_application() -> ProtocolTypeRouter:
    http_application = get_asgi_application()
    # The consumer imports models, which `get_asgi_application` must load first.
    from bellyleaf.realtime.consumers import EventConsumer

    return ProtocolTypeRouter({"http": http_application, "websocket": EventConsumer.as_asgi()})


application = create_application()
