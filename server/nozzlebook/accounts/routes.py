from flask import Response

from nozzlebook.accounts.service import erase_account
from nozzlebook.auth.guards import get_current_session, require_session
from nozzlebook.blueprints import create_blueprint

blueprint = create_blueprint("accounts", __name__, has_bearer_security=True)
blueprint.before_request(require_session)


@blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Delete the account with its records, photos and sessions."""
    erase_account(get_current_session().account_id)
    return Response(status=204)
