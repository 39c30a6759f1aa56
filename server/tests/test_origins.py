import pytest

from nozzlebook.origins import OriginPolicy
from tests.support.helpers import get_error

ORIGIN = "https://app.example.com"


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        (None, True),
        ("https://app.example.com", True),
        ("https://api.example.com", True),
        ("http://localhost:5173", True),
        ("http://localhost", True),
        ("http://app.example.com", False),
        ("https://app.example.com:8443", False),
        ("https://app.example.com.example.org", False),
        ("https://app-example.com", False),
        ("http://localhost.example.org", False),
        ("null", False),
    ],
)
def test_the_policy_matches_whole_origins(origin, is_allowed):
    policy = OriginPolicy([ORIGIN, "http://localhost:*"])

    assert policy.is_allowed(origin, host="api.example.com") is is_allowed


def test_a_preflight_of_a_configured_origin_needs_no_token(start_backend):
    headers = {"Origin": ORIGIN, "Access-Control-Request-Method": "POST"}

    response = start_backend(allowed_origins=ORIGIN).client.options("/sync/push", headers=headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, ORIGIN)


def test_a_configured_origin_can_read_an_error(start_backend):
    client = start_backend(allowed_origins=ORIGIN).client

    response = client.get("/entitlement", headers={"Origin": ORIGIN})

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (401, ORIGIN)


def test_no_origin_is_allowed_by_default(backend):
    response = backend.request_code(headers={"Origin": ORIGIN})

    assert get_error(response) == (403, "origin_not_allowed")


def test_a_refused_origin_cannot_read_the_response(backend):
    response = backend.request_code(headers={"Origin": ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers
