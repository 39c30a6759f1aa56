from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.backend import EMAIL, OTHER_EMAIL
from tests.support.helpers import call_repeatedly, count_rows, dump_tables, get_error


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def fail_verification(backend, failure_count):
    code = backend.receive_code()
    call_repeatedly(failure_count, lambda: backend.verify_code(get_wrong_code(code)))
    return code


def test_a_mailed_code_signs_in_to_a_free_account(backend):
    session = backend.verify_code(backend.receive_code()).json()

    assert (session["email"], session["isPro"]) == ("maker@example.com", False)


def test_case_and_surrounding_spaces_of_an_address_are_ignored(backend):
    code = backend.receive_code(" Maker@Example.COM ")

    assert backend.verify_code(code, "maker@example.com").status_code == 200


def test_the_response_is_the_same_for_a_known_and_an_unknown_address(backend, advance_clock):
    backend.sign_in(EMAIL)

    assert backend.request_code(EMAIL).json() == backend.request_code(OTHER_EMAIL).json()


@pytest.mark.parametrize("email", ["", "maker", "a@example.com\nBcc: b@example.com", "a\0@b.com"])
def test_an_invalid_address_is_refused(backend, email):
    assert get_error(backend.request_code(email)) == (422, "invalid_request")


def test_a_wrong_code_is_refused(backend):
    response = backend.verify_code(get_wrong_code(backend.receive_code()))

    assert get_error(response) == (400, "invalid_code")


def test_a_code_is_refused_for_another_address(backend):
    assert backend.verify_code(backend.receive_code(EMAIL), OTHER_EMAIL).status_code == 400


def test_concurrent_verifications_consume_a_code_once(backend):
    code = backend.receive_code()

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(backend.verify_code, [code] * 4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_a_code_expires_after_ten_minutes(backend, advance_clock, age_seconds, expected_status):
    code = backend.receive_code()

    advance_clock(seconds=age_seconds)

    assert backend.verify_code(code).status_code == expected_status


def test_a_new_code_cancels_the_previous_one(backend, monkeypatch):
    numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    backend.request_code()

    backend.request_code()

    assert get_error(backend.verify_code("000042")) == (400, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts(backend, failure_count, expected_status):
    code = fail_verification(backend, failure_count)

    assert backend.verify_code(code).status_code == expected_status


def test_concurrent_wrong_codes_do_not_exceed_five_attempts(backend):
    wrong_code = get_wrong_code(backend.receive_code())

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(backend.verify_code, [wrong_code] * 8))

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


def test_twenty_failures_block_an_address_for_a_day(backend, advance_clock):
    call_repeatedly(4, lambda: fail_verification(backend, 5))

    response = backend.verify_code(backend.receive_code())

    assert (response.status_code, response.headers["Retry-After"]) == (429, "86400")


def test_the_sixth_request_of_an_address_within_an_hour_is_refused(backend, advance_clock):
    call_repeatedly(5, backend.request_code)
    advance_clock(minutes=59)

    response = backend.request_code()

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


def test_an_address_may_request_again_after_an_hour(backend, advance_clock):
    call_repeatedly(5, backend.request_code)

    advance_clock(hours=1)

    assert backend.request_code().status_code == 200


@pytest.mark.parametrize("secret", ["'000042'", EMAIL], ids=["code", "address"])
def test_a_request_stores_no_plain_text(backend, database, monkeypatch, secret):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42)

    backend.request_code()

    assert secret not in dump_tables(database)


@pytest.mark.parametrize("table_name", ["sign_in_codes", "sign_in_attempts"])
def test_the_schedule_deletes_expired_rows(backend, database, advance_clock, table_name):
    backend.request_code()
    advance_clock(hours=1)

    backend.run_scheduled_tasks()

    assert count_rows(database, table_name) == 0


def test_the_schedule_keeps_a_valid_code(backend):
    code = backend.receive_code()

    backend.run_scheduled_tasks()

    assert backend.verify_code(code).status_code == 200
