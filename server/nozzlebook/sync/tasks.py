import json
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, case, exists, select
from sqlalchemy.orm import aliased

from nozzlebook.accounts.models import Account
from nozzlebook.accounts.repository import lock_account_if_exists
from nozzlebook.clock import format_instant, get_current_time
from nozzlebook.database import db
from nozzlebook.sync.documents import encode_document
from nozzlebook.sync.models import StoredRecord
from nozzlebook.sync.records.envelope import PARENT_TYPE_BY_CHILD_TYPE

# Bounds the time for which a purge blocks the account's pushes.
PURGE_BATCH_SIZE = 500


def build_orphan_condition() -> ColumnElement[bool]:
    """Match the children that still have content although their parent is purged."""
    parent = aliased(StoredRecord)
    has_purged_parent = exists().where(
        parent.account_id == StoredRecord.account_id,
        parent.id == StoredRecord.parent_id,
        parent.type == case(PARENT_TYPE_BY_CHILD_TYPE, value=StoredRecord.type),
        parent.is_purged,
    )
    return ~StoredRecord.is_purged & has_purged_parent


def purge_record(account: Account, record: StoredRecord) -> None:
    """Remove the content of `record` and keep its version."""
    envelope = json.loads(record.document)
    if not record.is_deleted:
        # Devices have no tombstone for a live child, so they must pull this change.
        envelope["deletedAt"] = format_instant(get_current_time())
        record.revision = account.allocate_revision()
    document = encode_document({**envelope, "data": None})

    account.stored_bytes += len(document) - record.size_bytes
    record.document = document.decode()
    record.size_bytes = len(document)
    record.is_deleted = record.is_purged = True
    record.purge_at = None


def purge_account_records(account_id: UUID, condition: ColumnElement[bool]) -> None:
    while account := lock_account_if_exists(account_id):
        records = db.session.scalars(
            select(StoredRecord)
            .where(StoredRecord.account_id == account_id, condition)
            .limit(PURGE_BATCH_SIZE)
            .execution_options(populate_existing=True)
        ).all()
        for record in records:
            purge_record(account, record)
        db.session.commit()
        if len(records) < PURGE_BATCH_SIZE:
            return


@shared_task
def purge_tombstones() -> None:
    """Purge the expired tombstones, and then the children of every purged parent."""
    for condition in (StoredRecord.purge_at <= get_current_time(), build_orphan_condition()):
        account_ids = db.session.scalars(
            select(StoredRecord.account_id).where(condition).distinct()
        )
        for account_id in account_ids.all():
            purge_account_records(account_id, condition)
