"""Issues and consumes the six-digit sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from flask import render_template

from nozzlebook.auth.attempts import (
    CODE_FAILURE,
    CODE_REQUEST,
    enforce_attempt_limit,
    lock_address,
    record_attempt,
)
from nozzlebook.auth.mailer import OutgoingMail
from nozzlebook.auth.models import SignInCode
from nozzlebook.clock import get_current_time
from nozzlebook.context import get_services, get_settings
from nozzlebook.database import db
from nozzlebook.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5


def calculate_digest(message: str) -> bytes:
    return hmac.digest(
        get_settings().secret_key.get_secret_value().encode(), message.encode(), "sha256"
    )


def build_code_mail(email: str, code: str) -> OutgoingMail:
    values = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    return OutgoingMail(
        recipient=email,
        subject="Your Nozzlebook sign-in code",
        text=render_template("sign_in_code.txt", **values),
        html=render_template("sign_in_code.html", **values),
    )


def send_code(email: str) -> None:
    """Mail a new code. If sending fails, the previous code and the request count are unchanged."""
    email_digest = calculate_digest(email)
    lock_address(email_digest)
    enforce_attempt_limit(
        email_digest, CODE_REQUEST, get_settings().code_requests_per_address_per_hour
    )
    attempt = record_attempt(email_digest, CODE_REQUEST)
    db.session.commit()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    try:
        get_services().mailer.send_mail(build_code_mail(email, code))
    except ApiError:
        db.session.delete(attempt)
        db.session.commit()
        raise

    lock_address(email_digest)
    db.session.merge(
        SignInCode(
            email_digest=email_digest,
            code_digest=calculate_digest(f"{email}:{code}"),
            expires_at=get_current_time() + CODE_LIFETIME,
            failure_count=0,
        )
    )
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete the address's code if `code` matches it, or raise ApiError. The caller commits."""
    email_digest = calculate_digest(email)
    lock_address(email_digest)
    enforce_attempt_limit(
        email_digest, CODE_FAILURE, get_settings().code_failures_per_address_per_day
    )
    stored_code = db.session.get(SignInCode, email_digest)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failure_count >= MAX_FAILURES_PER_CODE
    ):
        raise ApiError(ErrorCode.EXPIRED_CODE, "The address has no valid code. Request a new one.")

    if not hmac.compare_digest(stored_code.code_digest, calculate_digest(f"{email}:{code}")):
        stored_code.failure_count += 1
        record_attempt(email_digest, CODE_FAILURE)
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the address's latest code.")

    db.session.delete(stored_code)
