"""`before_request` hooks. They run before a request's body is read or validated."""

from flask import g, request

from nozzlebook.auth.sessions import AuthenticatedSession, authenticate_token
from nozzlebook.errors import ApiError, ErrorCode


def authenticate_request() -> AuthenticatedSession:
    credentials = request.authorization
    token = credentials.token if credentials and credentials.type == "bearer" else None
    session = authenticate_token(token) if token else None
    if session is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is missing, revoked or expired.")
    return session


def require_session(*, is_pro_required: bool = False) -> None:
    # A CORS preflight carries no credentials, and Flask answers it without calling the view.
    if request.method == "OPTIONS":
        return
    session = authenticate_request()
    if is_pro_required and not session.is_pro:
        raise ApiError(ErrorCode.PRO_REQUIRED, "The account has no Pro entitlement.")
    g.device_session = session


def require_pro_session() -> None:
    require_session(is_pro_required=True)


def get_current_session() -> AuthenticatedSession:
    session: AuthenticatedSession = g.device_session
    return session
