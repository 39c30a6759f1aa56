from flask import Response

from nozzlebook.accounts.repository import get_account
from nozzlebook.auth.guards import get_current_session, require_session
from nozzlebook.blueprints import create_blueprint
from nozzlebook.entitlements.schemas import ClaimRequest, EntitlementResponse
from nozzlebook.entitlements.service import claim_purchase, describe_entitlement
from nozzlebook.rate_limits import limit_account_requests

blueprint = create_blueprint("entitlements", __name__, has_bearer_security=True)
blueprint.before_request(require_session)


@blueprint.get("/entitlement", responses={200: EntitlementResponse})
@limit_account_requests
def get_entitlement() -> Response:
    """Return whether the account has Pro."""
    return describe_entitlement(get_account(get_current_session().account_id)).to_response()


@blueprint.post("/entitlement", responses={200: EntitlementResponse})
@limit_account_requests
def claim_entitlement(body: ClaimRequest) -> Response:
    """Verify a store receipt and bind its purchase to the account."""
    return claim_purchase(get_current_session().account_id, body.receipt).to_response()
