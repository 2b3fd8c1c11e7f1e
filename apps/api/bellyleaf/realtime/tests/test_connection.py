from datetime import timedelta

import pytest
from channels.layers import get_channel_layer
from django.utils import timezone

from bellyleaf.accounts.sessions import SESSION_LIFETIME, start_session
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.realtime import consumers
from bellyleaf.realtime.protocol import MAX_MESSAGE_LENGTH, CloseCode
from bellyleaf.realtime.tests.support import SocketClient, call_sync
from bellyleaf.relationships.services import follow_user


@pytest.fixture
def expiring_token(token, time_machine):
    time_machine.move_to(timezone.now() + SESSION_LIFETIME - timedelta(hours=1))
    return token


async def sign_out(client, token):
    await call_sync(client.post, "/auth/sign-out", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize("invalid_token", ["", "not-a-token"])
async def test_invalid_token_closes_socket(anonymous_socket, invalid_token):
    await anonymous_socket.send_json_to({"token": invalid_token})

    assert await anonymous_socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_token_before_setup_closes_socket(anonymous_socket):
    new_user = await call_sync(UserFactory, is_new=True)

    await anonymous_socket.send_json_to({"token": await call_sync(start_session, new_user)})

    assert await anonymous_socket.receive_close_code() == CloseCode.SETUP_REQUIRED


async def test_socket_without_token_closes_after_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.receive_close_code() == CloseCode.AUTHENTICATION_TIMEOUT


@pytest.mark.parametrize(
    "text",
    ["not json", "[]", '{"token": 1}', "[" * 1000, '{"type": "subscription.set", "postId": null}'],
    ids=["not_json", "array", "wrong_type", "deeply_nested", "subscription"],
)
async def test_invalid_first_message_closes_socket(anonymous_socket, text):
    await anonymous_socket.send_to(text)

    assert await anonymous_socket.receive_close_code() == CloseCode.INVALID_MESSAGE


@pytest.mark.parametrize(
    "message",
    [{"type": "unknown"}, {"type": "subscription.set", "postId": "1"}, {"token": "second"}],
)
async def test_invalid_later_message_closes_socket(socket, message):
    await socket.send_json_to(message)

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_binary_frame_closes_socket(socket):
    await socket.send_to(bytes_data=b"{}")

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_oversized_message_closes_socket(anonymous_socket):
    await anonymous_socket.send_json_to({"token": "a" * MAX_MESSAGE_LENGTH})

    assert await anonymous_socket.receive_close_code() == CloseCode.MESSAGE_TOO_LARGE


async def test_closed_socket_ignores_later_messages(anonymous_socket, token):
    await anonymous_socket.send_to("not json")
    await anonymous_socket.receive_close_code()

    await anonymous_socket.send_json_to({"token": token})

    assert await anonymous_socket.has_no_event()


async def test_unknown_path_is_rejected():
    socket = SocketClient("/unknown")

    is_connected, _ = await socket.connect()
    await socket.disconnect()

    assert not is_connected


async def test_sign_out_closes_socket(socket, anonymous_client, token):
    await sign_out(anonymous_client, token)

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_sign_out_of_another_device_keeps_socket_open(socket, anonymous_client, user):
    other_token = await call_sync(start_session, user)

    await sign_out(anonymous_client, other_token)

    assert await socket.has_no_event()


async def test_account_deletion_closes_every_socket(socket, open_socket, api_client, user):
    second_socket = await open_socket(await call_sync(start_session, user))

    await call_sync(api_client.post, "/me/deletion", {"handle": user.handle})

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED
    assert await second_socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_expired_token_closes_idle_socket(
    open_socket, expiring_token, monkeypatch, time_machine
):
    monkeypatch.setattr(consumers, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)
    socket = await open_socket(expiring_token)

    time_machine.shift(timedelta(hours=2))

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_session_check_keeps_valid_socket_open(open_socket, token, monkeypatch):
    monkeypatch.setattr(consumers, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)

    socket = await open_socket(token)

    assert await socket.has_no_event()


async def test_expired_token_closes_socket_before_delivery(
    open_socket, expiring_token, user, other_user, time_machine
):
    socket = await open_socket(expiring_token)
    time_machine.shift(timedelta(hours=2))

    await call_sync(follow_user, other_user, user.id)

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_disconnect_removes_group_memberships(socket):
    await socket.disconnect()

    assert get_channel_layer().groups == {}
