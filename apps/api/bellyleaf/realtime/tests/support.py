from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 10
NO_EVENT_TIMEOUT_SECONDS = 0.3


class SocketClient(WebsocketCommunicator):
    def __init__(self, path="/ws"):
        super().__init__(application, path)

    async def receive_event(self):
        return await self.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]

    async def has_no_event(self):
        return await self.receive_nothing(NO_EVENT_TIMEOUT_SECONDS)

    async def subscribe_to_post(self, post_id):
        await self.send_json_to({"type": "subscription.set", "postId": str(post_id)})
        return await self.receive_event()


async def call_sync(function, *args, **kwargs):
    """Call `function`, which uses the ORM, outside the event loop's thread."""
    return await database_sync_to_async(function)(*args, **kwargs)
