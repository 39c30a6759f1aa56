from nozzlebook.accounts.repository import get_or_create_account
from nozzlebook.auth.codes import consume_code
from nozzlebook.auth.schemas import SessionResponse
from nozzlebook.auth.sessions import create_session
from nozzlebook.database import db
from nozzlebook.entitlements.service import describe_entitlement


def sign_in(email: str, code: str) -> SessionResponse:
    """Exchange `code` for a session in one transaction, creating the account on first use."""
    consume_code(email, code)
    account = get_or_create_account(email)
    token = create_session(account.id)
    db.session.commit()
    return SessionResponse(token=token, **dict(describe_entitlement(account)))
