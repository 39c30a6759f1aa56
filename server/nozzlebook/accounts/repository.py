from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from nozzlebook.accounts.models import Account
from nozzlebook.database import db
from nozzlebook.errors import ApiError, ErrorCode


def find_account(email: str) -> Account | None:
    return db.session.scalar(select(Account).where(Account.email == email))


def get_or_create_account(email: str) -> Account:
    # DO NOTHING would return no row for an existing account.
    statement = (
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account)
    )
    return db.session.scalars(statement).one()


def lock_account_if_exists(account_id: UUID) -> Account | None:
    """Lock the account's row until the transaction ends, and return its current values."""
    return db.session.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_account(account_id: UUID) -> Account:
    """Lock the account of a request, which another device may have deleted since it began."""
    account = lock_account_if_exists(account_id)
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted.")
    return account
