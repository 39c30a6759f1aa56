import base64

import pytest

from tests.support.helpers import PHOTO_PATH, count_rows, dump_tables, get_error

PROTECTED_ROUTES = [
    ("POST", "/auth/sign-out"),
    ("DELETE", "/account"),
    ("GET", "/entitlement"),
    ("POST", "/entitlement"),
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("PUT", PHOTO_PATH),
    ("GET", PHOTO_PATH),
]


def get_entitlement_status(device):
    return device.send_request("GET", "/entitlement").status_code


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_a_route_requires_a_token(backend, method, path):
    assert get_error(backend.client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer unknown", "Bearer", "Bearer a=b", "Basic YTpi"])
def test_an_invalid_authorization_header_is_refused(backend, header):
    response = backend.client.get("/entitlement", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_a_token_has_256_bits(backend):
    assert len(base64.urlsafe_b64decode(backend.sign_in().token + "=")) == 32


def test_a_token_is_not_stored(backend, database):
    assert backend.sign_in().token not in dump_tables(database)


def test_sign_out_revokes_only_its_own_token(device, other_device):
    device.send_request("POST", "/auth/sign-out")

    assert (get_entitlement_status(device), get_entitlement_status(other_device)) == (401, 200)


def test_a_token_expires_after_90_days_without_use(advance_clock, device):
    advance_clock(days=90)

    assert get_entitlement_status(device) == 401


def test_a_request_extends_the_lifetime_of_its_token(advance_clock, device):
    advance_clock(days=89)
    get_entitlement_status(device)

    advance_clock(days=89)

    assert get_entitlement_status(device) == 200


def test_the_schedule_deletes_expired_sessions(advance_clock, backend, device, database):
    advance_clock(days=90)

    backend.run_scheduled_tasks()

    assert count_rows(database, "device_sessions") == 0
