from uuid import uuid4

import pytest

from tests.support.backend import OTHER_EMAIL
from tests.support.helpers import call_repeatedly, get_error


def request_code_for_new_address(backend, forwarded_for="192.0.2.1"):
    email = f"{uuid4().hex}@example.com"
    return backend.request_code(email, headers={"X-Forwarded-For": forwarded_for})


def test_an_ip_address_may_request_20_codes_an_hour(backend):
    responses = call_repeatedly(21, lambda: request_code_for_new_address(backend))

    assert [response.status_code for response in responses] == [200] * 20 + [429]


def test_verifications_are_limited_per_ip_address(start_backend):
    backend = start_backend(code_verification_rate_per_ip="1/hour")
    backend.verify_code("123456")

    assert get_error(backend.verify_code("123456", OTHER_EMAIL)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("proxy_count", "first_address", "second_address", "expected_status"),
    [
        pytest.param(0, "192.0.2.1", "192.0.2.2", 429, id="header ignored without a proxy"),
        pytest.param(1, "192.0.2.1", "192.0.2.2", 200, id="two clients of a proxy"),
        pytest.param(1, "192.0.2.1", "192.0.2.2, 192.0.2.1", 429, id="entry added by the client"),
        pytest.param(1, "2001:db8::1", "2001:db8::2", 429, id="one IPv6 network"),
        pytest.param(1, "::ffff:192.0.2.1", "::ffff:192.0.2.2", 200, id="mapped IPv4"),
    ],
)
def test_the_client_is_identified_through_trusted_proxies_only(
    start_backend, proxy_count, first_address, second_address, expected_status
):
    backend = start_backend(trusted_proxy_count=proxy_count, code_request_rate_per_ip="1/hour")
    request_code_for_new_address(backend, first_address)

    assert request_code_for_new_address(backend, second_address).status_code == expected_status


def test_two_instances_share_the_rate_of_an_account(start_backend):
    start_backend(request_rate_per_account="1/hour").create_pro_device().send_pull()

    response = start_backend(request_rate_per_account="1/hour").create_pro_device().send_push([])

    assert get_error(response) == (429, "rate_limited")


def test_an_exceeded_rate_states_when_to_retry(start_backend):
    device = start_backend(request_rate_per_account="1/hour").create_pro_device()
    device.send_pull()

    assert int(device.send_pull().headers["Retry-After"]) > 0


def test_each_account_has_its_own_rate(start_backend):
    backend = start_backend(request_rate_per_account="1/hour")
    backend.create_pro_device().send_pull()

    assert backend.create_pro_device(OTHER_EMAIL).send_pull().status_code == 200


def test_rates_are_enforced_without_redis(start_backend, closed_port):
    backend = start_backend(
        redis_url=f"redis://127.0.0.1:{closed_port}", request_rate_per_account="1/hour"
    )

    responses = call_repeatedly(2, backend.create_pro_device().send_pull)

    assert [response.status_code for response in responses] == [200, 429]
