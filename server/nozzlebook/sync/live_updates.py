"""Tells an account's other devices, over Socket.IO, that there is something to pull."""

from collections.abc import Mapping
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from gevent.monkey import is_module_patched
from socketio import RedisManager
from sqlalchemy import bindparam, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from nozzlebook.auth.models import DeviceSession
from nozzlebook.auth.sessions import AuthenticatedSession, authenticate_token
from nozzlebook.clock import get_current_time
from nozzlebook.database import db
from nozzlebook.errors import ErrorCode
from nozzlebook.origins import OriginPolicy
from nozzlebook.redis_options import REDIS_TIMEOUT_OPTIONS
from nozzlebook.settings import Settings

MAX_CLIENT_MESSAGE_BYTES = 4096

SESSION_IDS_QUERY = select(DeviceSession.id).where(
    DeviceSession.account_id == bindparam("account_id"), DeviceSession.expires_at > bindparam("now")
)


def get_room_name(account_id: UUID, session_id: UUID) -> str:
    """Each session has its own room, so a revoked session's open socket receives nothing."""
    return f"{account_id}:{session_id}"


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(token) if isinstance(token, str) else None
    except (OperationalError, PoolTimeoutError):
        # Without a refusal, the client would wait for an answer indefinitely.
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from None
    if session is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    if not session.is_pro:
        raise ConnectionRefusedError(ErrorCode.PRO_REQUIRED)
    join_room(get_room_name(session.account_id, session.id))


def list_other_rooms(sender: AuthenticatedSession) -> list[str]:
    session_ids = db.session.connection().scalars(
        SESSION_IDS_QUERY, {"account_id": sender.account_id, "now": get_current_time()}
    )
    return [
        get_room_name(sender.account_id, session_id)
        for session_id in session_ids
        if session_id != sender.id
    ]


def notify_rooms(rooms: list[str], revision: int) -> None:
    """Emit `changed`. If Redis is unavailable, python-socketio logs that and drops the event."""
    # An empty list of rooms would broadcast to every account.
    if rooms:
        current_app.extensions["socketio"].emit("changed", {"revision": revision}, to=rooms)


def create_client_manager(settings: Settings) -> RedisManager | None:
    if settings.redis_url is None:
        return None
    return RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:live-updates",
        redis_options=REDIS_TIMEOUT_OPTIONS,
    )


def configure_live_updates(app: Flask, settings: Settings, origin_policy: OriginPolicy) -> None:
    def is_origin_allowed(origin: str | None, environ: Mapping[str, str]) -> bool:
        return origin_policy.is_allowed(origin, environ.get("HTTP_HOST", ""))

    socketio = SocketIO(
        app,
        # Celery and the flask command load the app without gevent.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=create_client_manager(settings),
        cors_allowed_origins=is_origin_allowed,
        # Long polling would need sticky sessions.
        transports=["websocket"],
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    socketio.on_event("connect", handle_connect)
