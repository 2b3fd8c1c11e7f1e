from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from bellyleaf.realtime.consumers import EventConsumer

websocket_urlpatterns = [
    path("ws", EventConsumer.as_asgi()),
    # URLRouter raises an exception for a path that matches no route.
    re_path("", WebsocketDenier.as_asgi()),
]
