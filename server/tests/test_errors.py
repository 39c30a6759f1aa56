from unittest.mock import Mock

import pytest

from tests.support.backend import EMAIL
from tests.support.helpers import get_error


def test_health_reports_a_reachable_database(backend):
    assert backend.client.get("/health").json()["status"] == "ok"


def test_health_reports_a_database_outage(start_backend, closed_port):
    backend = start_backend(database_url=f"postgresql://127.0.0.1:{closed_port}/nozzlebook")

    assert get_error(backend.client.get("/health")) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [("GET", "/unknown", (404, "not_found")), ("PUT", "/health", (405, "method_not_allowed"))],
)
def test_a_routing_error_has_the_common_shape(backend, method, path, expected_error):
    assert get_error(backend.client.request(method, path)) == expected_error


@pytest.mark.parametrize("path", ["/auth/request", "/auth/verify", "/entitlement", "/sync/push"])
@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe\xfd", id="not UTF-8"),
        pytest.param(b'"\\ud83d"', id="lone surrogate"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b"9" * 5000, id="long integer"),
    ],
)
def test_malformed_json_is_refused(device, path, body):
    assert get_error(device.send_request("POST", path, body)) == (422, "invalid_request")


@pytest.fixture
def failing_backend(start_backend):
    return start_backend(mailer=Mock(send_mail=Mock(side_effect=ValueError(EMAIL))))


def test_an_unexpected_error_has_the_common_shape(failing_backend):
    assert get_error(failing_backend.request_code()) == (500, "internal_error")


def test_an_unexpected_error_is_logged_with_its_type(failing_backend, caplog):
    failing_backend.request_code()

    assert "ValueError in auth.request_code" in caplog.text


def test_the_message_of_an_unexpected_error_is_not_disclosed(failing_backend, caplog):
    response = failing_backend.request_code()

    assert EMAIL not in caplog.text + response.text
