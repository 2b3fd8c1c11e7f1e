import pytest

from bellyleaf.accounts.sessions import start_session
from bellyleaf.realtime.tests.support import RECEIVE_TIMEOUT_SECONDS, SocketClient


@pytest.fixture(autouse=True)
def committed_transactions(transactional_db):
    """Events are published on commit, and the consumer reads from another thread."""


@pytest.fixture
def token(user):
    return start_session(user)


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_socket_client(token=None):
        socket = SocketClient()
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        if token:
            await socket.send_json_to({"token": token})
            assert await socket.receive_event() == {"type": "connection.ready"}
        return socket

    yield open_socket_client
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@pytest.fixture
async def anonymous_socket(open_socket):
    return await open_socket()


@pytest.fixture
async def socket(open_socket, token):
    return await open_socket(token)
