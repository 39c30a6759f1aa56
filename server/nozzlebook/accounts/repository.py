from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from nozzlebook.accounts.models import Account
from nozzlebook.database import db
from nozzlebook.errors import ApiError, ErrorCode

# FOR NO KEY UPDATE excludes other writers, but not the foreign key check of a new session.
LOCK_QUERY = (
    select(Account)
    .where(Account.id == bindparam("account_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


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
    return db.session.scalar(LOCK_QUERY, {"account_id": account_id})


def require_account(account: Account | None) -> Account:
    """Raise ApiError if another device deleted the account after the request began."""
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted.")
    return account


def get_account(account_id: UUID) -> Account:
    return require_account(db.session.get(Account, account_id))


def lock_account(account_id: UUID) -> Account:
    return require_account(lock_account_if_exists(account_id))
