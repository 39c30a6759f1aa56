"""Sockets connect to gunicorn. Pushes go to the app in this process, so events cross Redis."""

import socket
from contextlib import ExitStack

import pytest
import redis
import socketio
from socketio.exceptions import ConnectionRefusedError as RefusedError

from dev.gunicorn_server import TEST_REDIS_URL, create_redis_key_prefix, run_gunicorn
from dev.sample_records import build_record, build_records
from nozzlebook.sync.live_updates import handle_connect
from tests.support.backend import OTHER_EMAIL
from tests.support.helpers import WAIT_TIMEOUT_SECONDS, get_statuses, wait_until

ALLOWED_ORIGIN = "https://app.example.com"


@pytest.fixture(scope="module")
def redis_key_prefix():
    with create_redis_key_prefix() as prefix:
        yield prefix


@pytest.fixture(scope="module")
def server(migrated_database_url, redis_key_prefix):
    with run_gunicorn(
        migrated_database_url, redis_key_prefix, ALLOWED_ORIGINS=ALLOWED_ORIGIN
    ) as gunicorn_server:
        yield gunicorn_server


@pytest.fixture
def connect_socket(server, redis_key_prefix):
    """Return a function that connects a socket. Its default Origin is the server's own."""
    channel = f"{redis_key_prefix}:live-updates"
    with ExitStack() as stack, redis.Redis.from_url(TEST_REDIS_URL) as redis_client:

        def connect_with_token(token, origin=server.url):
            client = socketio.SimpleClient(
                websocket_extra_options={"origin": origin},
                reconnection=False,
                request_timeout=WAIT_TIMEOUT_SECONDS,
            )
            stack.enter_context(client).connect(
                server.url,
                auth={"token": token},
                transports=["websocket"],
                wait_timeout=WAIT_TIMEOUT_SECONDS,
            )
            wait_until(lambda: redis_client.pubsub_numsub(channel)[0][1] == 1)
            return client

        yield connect_with_token


def receive_event(client):
    return client.receive(timeout=WAIT_TIMEOUT_SECONDS)


def test_another_device_is_notified_of_a_push(connect_socket, device, other_device):
    client = connect_socket(other_device.token)

    device.push_records(*build_records(2))

    assert receive_event(client) == ["changed", {"revision": 2}]


def test_the_sender_is_not_notified(connect_socket, device, other_device):
    client = connect_socket(device.token)

    device.push_records(build_record())
    other_device.push_records(build_record())

    assert receive_event(client) == ["changed", {"revision": 2}]


def test_another_account_is_not_notified(backend, connect_socket, device, other_device):
    client = connect_socket(other_device.token)

    backend.create_pro_device(OTHER_EMAIL).push_records(*build_records(2))
    backend.create_pro_device(OTHER_EMAIL).push_records(*build_records(2))
    device.push_records(build_record())

    assert receive_event(client) == ["changed", {"revision": 1}]


@pytest.mark.parametrize("token", ["unknown", None, 1, "\ud83d"], ids=ascii)
def test_an_invalid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket(token)


def test_an_account_without_pro_is_refused(backend, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket(backend.sign_in().token)


def test_a_socket_is_refused_during_a_database_outage(start_backend, closed_port):
    backend = start_backend(database_url=f"postgresql://127.0.0.1:{closed_port}/nozzlebook")

    with backend.app.app_context(), pytest.raises(RefusedError, match="service_unavailable"):
        handle_connect({"token": "any"})


def test_a_configured_origin_is_accepted(connect_socket, device):
    assert connect_socket(device.token, ALLOWED_ORIGIN).connected is True


def test_another_origin_is_refused(connect_socket, device):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(device.token, "https://other.example.com")


def test_a_push_succeeds_without_redis(start_backend, closed_port, other_device):
    device = start_backend(redis_url=f"redis://127.0.0.1:{closed_port}").create_pro_device()

    assert get_statuses(device.push_records(build_record())) == ["accepted"]


def test_a_push_succeeds_while_redis_is_unresponsive(start_backend, other_device):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        backend = start_backend(redis_url=f"redis://127.0.0.1:{listener.getsockname()[1]}")

        results = backend.create_pro_device().push_records(build_record())

    assert get_statuses(results) == ["accepted"]
