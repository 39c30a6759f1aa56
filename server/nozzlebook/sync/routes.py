from flask import Response, request

from nozzlebook.auth.guards import get_current_session, require_pro_session
from nozzlebook.blueprints import create_blueprint
from nozzlebook.rate_limits import limit_account_requests
from nozzlebook.sync.pull import build_pull_body
from nozzlebook.sync.push import apply_push
from nozzlebook.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

MAX_PUSH_BYTES = 5 * 1024**2

blueprint = create_blueprint("sync", __name__, has_bearer_security=True)
blueprint.before_request(require_pro_session)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_PUSH_BYTES


@blueprint.post("/sync/push", responses={200: PushResponse})
@limit_account_requests
def push_changes(body: PushRequest) -> Response:
    """Store up to 500 records, keeping the greater (updatedAt, writeId) of each."""
    return apply_push(get_current_session(), body).to_response()


@blueprint.get("/sync/pull", responses={200: PullResponse})
@limit_account_requests
def pull_changes(query: PullQuery) -> Response:
    """Return up to 1,000 records with a revision greater than `since`."""
    body = build_pull_body(get_current_session(), query)
    return Response(body, mimetype="application/json")
