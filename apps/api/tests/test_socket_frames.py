import pytest
from websockets.exceptions import ConnectionClosedError

from bellyleaf.realtime.protocol import CloseCode
from tests.processes import receive_event

FRAMES = {
    "binary": b"\x00",
    "nested array": "[" * 1000,
    "lone surrogate": r'{"token": "\ud800"}',
    "nan": '{"token": NaN}',
}


def exchange_frame(api_process, frame):
    with api_process.open_socket() as websocket:
        websocket.send(frame)
        return receive_event(websocket)


@pytest.mark.parametrize("frame", FRAMES.values(), ids=FRAMES)
def test_invalid_frame_closes_the_socket(api_process, frame):
    with pytest.raises(ConnectionClosedError) as error_info:
        exchange_frame(api_process, frame)

    assert error_info.value.rcvd.code == CloseCode.INVALID_MESSAGE


def test_daphne_drops_the_connection_of_an_oversized_frame(api_process):
    with pytest.raises(ConnectionClosedError) as error_info:
        exchange_frame(api_process, " " * 2 * 1024 * 1024)

    assert error_info.value.rcvd is None
