"""Bulk statements on an account's records. The writers require the account's row lock."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, CollectionAggregate, Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from nozzlebook.accounts.models import Account
from nozzlebook.clock import get_current_time
from nozzlebook.database import db
from nozzlebook.sync.documents import PushedRecord, RecordState
from nozzlebook.sync.models import StoredRecord

TOMBSTONE_LIFETIME = timedelta(days=30)


def build_id_list(ids: Collection[str]) -> CollectionAggregate[bool]:
    """Bind `ids` as one array, so that the statement is the same for any number of them."""
    return any_(literal(list(ids), ARRAY(Uuid(as_uuid=False))))


def load_record_states(account_id: UUID, ids: Collection[str]) -> list[RecordState]:
    rows = db.session.execute(
        select(
            StoredRecord.type,
            StoredRecord.id,
            StoredRecord.updated_at,
            StoredRecord.write_id,
            StoredRecord.is_deleted,
            StoredRecord.is_purged,
            StoredRecord.size_bytes,
        ).where(StoredRecord.account_id == account_id, StoredRecord.id == build_id_list(ids))
    )
    return [RecordState(*row) for row in rows]


def write_records(account: Account, records: Collection[PushedRecord]) -> None:
    if not records:
        return
    purge_at = get_current_time() + TOMBSTONE_LIFETIME
    rows = [
        {
            **vars(record),
            "account_id": account.id,
            "revision": account.allocate_revision(),
            "purge_at": purge_at if record.is_deleted and not record.is_purged else None,
        }
        for record in records
    ]
    statement = insert(StoredRecord)
    db.session.connection().execute(
        statement.on_conflict_do_update(
            constraint="pk_records",
            set_={column.name: column for column in statement.excluded if not column.primary_key},
        ),
        rows,
    )


def renumber_records(account: Account, ids: Collection[str], parent_ids: Collection[str]) -> None:
    """Give new revisions to `ids` and to the children of `parent_ids`, for devices to pull."""
    for column, values in ((StoredRecord.id, ids), (StoredRecord.parent_id, parent_ids)):
        if not values:
            continue
        keys = db.session.execute(
            select(StoredRecord.account_id, StoredRecord.id, StoredRecord.type)
            .where(StoredRecord.account_id == account.id, column == build_id_list(values))
            .order_by(StoredRecord.revision)
        ).mappings()
        rows = [{**key, "revision": account.allocate_revision()} for key in keys]
        db.session.execute(update(StoredRecord), rows)
