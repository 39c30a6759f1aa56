"""Opaque bearer tokens, stored as SHA-256 digests."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from nozzlebook.auth.models import DeviceSession
from nozzlebook.clock import get_current_time
from nozzlebook.database import db

TOKEN_BYTE_COUNT = 32
SESSION_LIFETIME = timedelta(days=90)
# Limits the sliding expiry to one write per interval instead of one per request.
RENEWAL_INTERVAL = timedelta(hours=1)

SESSION_QUERY = select(DeviceSession).where(
    DeviceSession.token_digest == bindparam("token_digest"),
    DeviceSession.expires_at > bindparam("now"),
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


def authenticate_token(token: str) -> DeviceSession | None:
    """Return the unexpired session of `token`, and extend its lifetime."""
    now = get_current_time()
    session = db.session.scalar(SESSION_QUERY, {"token_digest": hash_token(token), "now": now})
    if session and session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        db.session.execute(
            update(DeviceSession)
            .where(DeviceSession.id == session.id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        db.session.commit()
    return session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
    db.session.commit()
