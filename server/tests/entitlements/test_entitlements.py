from unittest.mock import Mock

import pytest

from tests.support.backend import EMAIL, OTHER_EMAIL
from tests.support.helpers import PHOTO_PATH, get_error

RECEIPT = "dev-receipt:purchase-1"


def claim_receipt(device, receipt=RECEIPT):
    return device.send_request("POST", "/entitlement", {"receipt": receipt})


def get_is_pro(device):
    return device.send_request("GET", "/entitlement").json()["isPro"]


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/sync/push"), ("GET", "/sync/pull"), ("PUT", PHOTO_PATH), ("GET", PHOTO_PATH)],
)
def test_an_account_without_pro_cannot_sync(backend, method, path):
    assert get_error(backend.sign_in().send_request(method, path)) == (403, "pro_required")


def test_a_claimed_receipt_gives_pro_to_another_device(backend):
    claim_receipt(backend.sign_in())

    assert get_is_pro(backend.sign_in()) is True


def test_a_repeated_claim_keeps_the_purchase_time(backend, advance_clock):
    device = backend.sign_in()
    claim_receipt(device)
    advance_clock(days=1)

    assert claim_receipt(device).json()["purchasedAt"] == "2026-06-01T12:00:00.000Z"


def test_a_purchase_binds_to_one_account(backend):
    claim_receipt(backend.sign_in(EMAIL))

    response = claim_receipt(backend.sign_in(OTHER_EMAIL))

    assert get_error(response) == (409, "receipt_already_claimed")


def test_deleting_an_account_releases_its_purchase(backend):
    device = backend.sign_in(EMAIL)
    claim_receipt(device)

    device.send_request("DELETE", "/account")

    assert claim_receipt(backend.sign_in(OTHER_EMAIL)).json()["isPro"] is True


def test_a_client_cannot_declare_itself_pro(backend):
    body = {"receipt": "unknown", "isPro": True}

    response = backend.sign_in().send_request("POST", "/entitlement", body)

    assert get_error(response) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    "verifier", [None, Mock(verify_receipt=Mock(side_effect=TimeoutError))], ids=["none", "timeout"]
)
def test_a_receipt_is_refused_without_a_working_verifier(start_backend, verifier):
    response = claim_receipt(start_backend(receipt_verifier=verifier).sign_in())

    assert get_error(response) == (503, "receipt_verification_unavailable")


def test_an_operator_grants_pro_before_the_first_sign_in(backend):
    backend.run_command("pro", "grant", "Maker@Example.com")

    assert get_is_pro(backend.sign_in("maker@example.com")) is True


def test_an_operator_revokes_pro(backend, device):
    backend.run_command("pro", "revoke", EMAIL)

    assert get_error(device.send_pull()) == (403, "pro_required")


def test_a_revoked_purchase_cannot_be_claimed_again(backend):
    device = backend.sign_in()
    claim_receipt(device)

    backend.run_command("pro", "revoke", EMAIL)

    assert get_error(claim_receipt(device)) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["grant", "maker"], "maker is not an email address."),
        (["revoke", EMAIL], "No account has the address maker@example.com."),
    ],
)
def test_a_command_names_an_unusable_address(backend, arguments, expected_message):
    assert expected_message in backend.run_command("pro", *arguments).output
