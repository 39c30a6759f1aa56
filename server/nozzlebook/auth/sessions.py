"""Opaque bearer tokens, stored as SHA-256 digests."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select, update

from nozzlebook.accounts.models import Account
from nozzlebook.auth.models import DeviceSession
from nozzlebook.clock import get_current_time
from nozzlebook.database import connect_with_autocommit, db
from nozzlebook.entitlements.models import Purchase

TOKEN_BYTE_COUNT = 32
SESSION_LIFETIME = timedelta(days=90)
# Limits the sliding expiry to one write per interval instead of one per request.
RENEWAL_INTERVAL = timedelta(hours=1)


@dataclass(frozen=True)
class AuthenticatedSession:
    """A session and its account at the start of a request. Writers must lock the account anew."""

    id: UUID
    expires_at: datetime
    account_id: UUID
    dataset_id: UUID
    last_revision: int
    is_pro: bool


SESSION_QUERY = (
    select(
        DeviceSession.id,
        DeviceSession.expires_at,
        DeviceSession.account_id,
        Account.dataset_id,
        Account.last_revision,
        exists()
        .where(Purchase.account_id == Account.id, Purchase.revoked_at.is_(None))
        .label("is_pro"),
    )
    .join_from(DeviceSession, Account)
    .where(
        DeviceSession.token_digest == bindparam("token_digest"),
        DeviceSession.expires_at > bindparam("now"),
    )
)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode(errors="replace")).digest()


def create_session(account_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    db.session.add(
        DeviceSession(
            token_digest=hash_token(token),
            account_id=account_id,
            expires_at=get_current_time() + SESSION_LIFETIME,
        )
    )
    return token


def authenticate_token(token: str) -> AuthenticatedSession | None:
    """Return the unexpired session of `token`, and extend its lifetime."""
    now = get_current_time()
    with connect_with_autocommit() as connection:
        parameters = {"token_digest": hash_token(token), "now": now}
        row = connection.execute(SESSION_QUERY, parameters).mappings().one_or_none()
        session = AuthenticatedSession(**row) if row else None
        if session and session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
            connection.execute(
                update(DeviceSession)
                .where(DeviceSession.id == session.id)
                .values(expires_at=now + SESSION_LIFETIME)
            )
    return session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
    db.session.commit()
