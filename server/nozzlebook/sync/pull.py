from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, func, literal, select

from nozzlebook.accounts.repository import lock_account
from nozzlebook.auth.sessions import AuthenticatedSession
from nozzlebook.database import connect_with_autocommit, db
from nozzlebook.sync.dataset import create_mismatch_error, require_current_dataset
from nozzlebook.sync.models import StoredRecord
from nozzlebook.sync.schemas import PullProgress, PullQuery

MAX_PAGE_RECORD_COUNT = 1000
MAX_PAGE_BYTES = 5 * 1024**2

IS_AFTER_CURSOR = and_(
    StoredRecord.account_id == bindparam("account_id"), StoredRecord.revision > bindparam("since")
)
COUNT_QUERY = select(func.count()).where(IS_AFTER_CURSOR)
PAGE_CANDIDATES = (
    select(
        StoredRecord.document,
        StoredRecord.revision,
        func.sum(StoredRecord.size_bytes)
        .over(order_by=StoredRecord.revision, rows=(None, 0))
        .label("page_bytes"),
    )
    .where(IS_AFTER_CURSOR)
    .order_by(StoredRecord.revision)
    # A limit that the planner cannot evaluate makes it read the revision index in order. With a
    # constant, it would sort all remaining records of an account whose size it underestimates.
    .limit(select(literal(MAX_PAGE_RECORD_COUNT)).scalar_subquery())
    .subquery()
)
PAGE_QUERY = (
    select(PAGE_CANDIDATES.c.document, PAGE_CANDIDATES.c.revision)
    .where(PAGE_CANDIDATES.c.page_bytes <= MAX_PAGE_BYTES)
    .order_by(PAGE_CANDIDATES.c.revision)
)


@dataclass(frozen=True)
class Page:
    documents: list[str]
    cursor: int
    remaining_count: int


def load_page(session: AuthenticatedSession, since: int) -> Page:
    """Return the documents after the revision `since`, in revision order."""
    if since == session.last_revision:
        return Page(documents=[], cursor=since, remaining_count=0)

    with connect_with_autocommit() as connection:
        parameters = {"account_id": session.account_id, "since": since}
        rows = connection.execute(PAGE_QUERY, parameters).all()
        cursor = rows[-1].revision if rows else since
        remaining_count = (
            connection.execute(COUNT_QUERY, {**parameters, "since": cursor}).scalar_one()
            if cursor < session.last_revision
            else 0
        )
    return Page([document for document, _ in rows], cursor, remaining_count)


def rotate_dataset(account_id: UUID) -> UUID:
    """Return the account's new dataset id."""
    account = lock_account(account_id)
    account.dataset_id = uuid4()
    db.session.commit()
    return account.dataset_id


def build_pull_body(session: AuthenticatedSession, query: PullQuery) -> str:
    """Return a `PullResponse` as JSON, assembled from the stored documents without parsing them."""
    require_current_dataset(session.dataset_id, query)
    if query.since > session.last_revision:
        # The device saw revisions that this database lacks, so it was restored from a backup.
        raise create_mismatch_error(rotate_dataset(session.account_id))

    page = load_page(session, query.since)
    progress = PullProgress(
        cursor=page.cursor, has_more=page.remaining_count > 0, remaining_count=page.remaining_count
    )
    progress_members = progress.model_dump_json().removeprefix("{")
    return f'{{"records":[{",".join(page.documents)}],{progress_members}'
