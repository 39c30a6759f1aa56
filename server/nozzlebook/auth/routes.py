from flask import Response

from nozzlebook.auth.codes import CODE_LIFETIME, send_code
from nozzlebook.auth.guards import authenticate_request
from nozzlebook.auth.schemas import CodeRequest, CodeResponse, SessionResponse, VerificationRequest
from nozzlebook.auth.service import sign_in
from nozzlebook.auth.sessions import revoke_session
from nozzlebook.blueprints import BEARER_SECURITY, create_blueprint
from nozzlebook.rate_limits import limit_code_requests, limit_code_verifications

blueprint = create_blueprint("auth", __name__, has_bearer_security=False)


@blueprint.post("/auth/request", responses={200: CodeResponse})
@limit_code_requests
def request_code(body: CodeRequest) -> Response:
    """Mail a sign-in code. The response is the same for any address."""
    send_code(body.email)
    return CodeResponse(expires_in_seconds=int(CODE_LIFETIME.total_seconds())).to_response()


@blueprint.post("/auth/verify", responses={200: SessionResponse})
@limit_code_verifications
def verify_code(body: VerificationRequest) -> Response:
    """Exchange a sign-in code for a session token."""
    return sign_in(body.email, body.code).to_response()


@blueprint.post("/auth/sign-out", responses={204: None}, security=BEARER_SECURITY)
def sign_out() -> Response:
    """Revoke the request's token."""
    revoke_session(authenticate_request().id)
    return Response(status=204)
