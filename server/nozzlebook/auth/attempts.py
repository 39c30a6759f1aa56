"""Sliding-window limits per email address, kept in PostgreSQL so that they hold without Redis."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select

from nozzlebook.auth.models import SignInAttempt
from nozzlebook.clock import get_current_time
from nozzlebook.database import db
from nozzlebook.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class AttemptKind:
    name: str
    window: timedelta


CODE_REQUEST = AttemptKind("code_request", timedelta(hours=1))
CODE_FAILURE = AttemptKind("code_failure", timedelta(days=1))


def lock_address(email_digest: bytes) -> None:
    """Serialise the transactions of one address, which may have no row to lock yet."""
    lock_key = int.from_bytes(email_digest[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def enforce_attempt_limit(email_digest: bytes, kind: AttemptKind, max_count: int) -> None:
    now = get_current_time()
    attempt_count, first_expiry = db.session.execute(
        select(func.count(), func.min(SignInAttempt.expires_at)).where(
            SignInAttempt.email_digest == email_digest,
            SignInAttempt.kind == kind.name,
            SignInAttempt.expires_at > now,
        )
    ).one()
    if attempt_count >= max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The address reached its limit of {max_count} {kind.name} attempts.",
            retry_after_seconds=math.ceil((first_expiry - now).total_seconds()),
        )


def record_attempt(email_digest: bytes, kind: AttemptKind) -> SignInAttempt:
    attempt = SignInAttempt(
        email_digest=email_digest, kind=kind.name, expires_at=get_current_time() + kind.window
    )
    db.session.add(attempt)
    return attempt
