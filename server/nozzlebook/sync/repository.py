"""Bulk statements on an account's records. The writers require the account's row lock."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, JSON, Uuid, any_, bindparam, func, literal_column, select, update
from sqlalchemy.dialects.postgresql import Insert, insert

from nozzlebook.accounts.models import Account
from nozzlebook.clock import get_current_time
from nozzlebook.database import db
from nozzlebook.sync.documents import PushedRecord, RecordState
from nozzlebook.sync.models import StoredRecord

TOMBSTONE_LIFETIME = timedelta(days=30)

# One array parameter keeps a statement the same for any number of ids.
ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid(as_uuid=False))))

RECORD_STATES_QUERY = select(
    StoredRecord.type,
    StoredRecord.id,
    StoredRecord.updated_at,
    StoredRecord.write_id,
    StoredRecord.is_deleted,
    StoredRecord.is_purged,
    StoredRecord.size_bytes,
).where(StoredRecord.account_id == bindparam("account_id"), StoredRecord.id == ANY_ID)


def build_upsert_statement() -> Insert:
    """Take the rows as one JSON parameter, which is several times faster than `executemany`."""
    column_names = StoredRecord.__table__.columns.keys()
    rows = func.json_populate_recordset(
        literal_column("NULL::records"), bindparam("rows", type_=JSON)
    ).table_valued(*column_names)
    statement = insert(StoredRecord).from_select(column_names, select(rows))
    return statement.on_conflict_do_update(
        constraint="pk_records",
        set_={column.name: column for column in statement.excluded if not column.primary_key},
    )


UPSERT_STATEMENT = build_upsert_statement()


def load_record_states(account_id: UUID, ids: Collection[str]) -> list[RecordState]:
    parameters = {"account_id": account_id, "ids": list(ids)}
    rows = db.session.connection().execute(RECORD_STATES_QUERY, parameters)
    return [RecordState(*row) for row in rows]


def write_records(account: Account, records: Collection[PushedRecord]) -> None:
    account_id = str(account.id)
    purge_at = (get_current_time() + TOMBSTONE_LIFETIME).isoformat()
    rows = [
        {
            **vars(record),
            "account_id": account_id,
            "revision": account.allocate_revision(),
            "purge_at": purge_at if record.is_deleted and not record.is_purged else None,
        }
        for record in records
    ]
    if rows:
        db.session.connection().execute(UPSERT_STATEMENT, {"rows": rows})


def renumber_records(account: Account, ids: Collection[str], parent_ids: Collection[str]) -> None:
    """Give new revisions to `ids` and to the children of `parent_ids`, for devices to pull."""
    for column, values in ((StoredRecord.id, ids), (StoredRecord.parent_id, parent_ids)):
        if not values:
            continue
        keys = db.session.execute(
            select(StoredRecord.account_id, StoredRecord.id, StoredRecord.type)
            .where(StoredRecord.account_id == account.id, column == ANY_ID)
            .order_by(StoredRecord.revision),
            {"ids": list(values)},
        ).mappings()
        rows = [{**key, "revision": account.allocate_revision()} for key in keys]
        if rows:
            db.session.execute(update(StoredRecord), rows)
