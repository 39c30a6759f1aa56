from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from nozzlebook.accounts.models import Account
from nozzlebook.accounts.repository import lock_account
from nozzlebook.auth.sessions import AuthenticatedSession
from nozzlebook.context import get_settings
from nozzlebook.database import db
from nozzlebook.media.service import find_missing_photo_ids
from nozzlebook.schemas import Id
from nozzlebook.sync.conflicts import Resolution, resolve_conflict
from nozzlebook.sync.dataset import require_current_dataset
from nozzlebook.sync.documents import PushedRecord, RecordState, RejectedRecordError, parse_record
from nozzlebook.sync.live_updates import list_other_rooms, notify_rooms
from nozzlebook.sync.repository import load_record_states, renumber_records, write_records
from nozzlebook.sync.schemas import PushRequest, PushResponse, PushResult, RejectionCode

id_adapter = TypeAdapter[str](Id)


class PushBatch:
    """Resolves records in order against a locked account, and then saves them together."""

    def __init__(self, account: Account, records: Iterable[PushedRecord]) -> None:
        self.account = account
        self.quota_bytes = get_settings().account_quota_bytes
        stored_states = load_record_states(account.id, [record.id for record in records])
        self.states = {state.key: state for state in stored_states}
        self.writes: dict[tuple[str, str], PushedRecord] = {}
        self.superseded_ids: set[str] = set()
        # A device that saw these as deleted may have purged their children.
        self.revived_ids: set[str] = set()

    def add_record(self, record: PushedRecord) -> PushResult:
        stored = self.states.get(record.key)
        resolution = resolve_conflict(record, stored)
        if resolution is Resolution.WRITE:
            return self.add_write(record, stored)
        if resolution is Resolution.REPLAY:
            return PushResult(id=record.id, status="accepted")

        self.superseded_ids.add(record.id)
        if stored and record.is_deleted and not stored.is_deleted:
            self.revived_ids.add(record.id)
        return PushResult(id=record.id, status="superseded")

    def add_write(self, record: PushedRecord, stored: RecordState | None) -> PushResult:
        added_bytes = record.size_bytes - (stored.size_bytes if stored else 0)
        is_over_quota = (
            added_bytes > 0 and self.account.stored_bytes + added_bytes > self.quota_bytes
        )
        # A full account must still be able to delete, which is how it frees space.
        is_deletion = stored is not None and record.is_deleted and not stored.is_deleted
        if is_over_quota and not is_deletion:
            return PushResult(
                id=record.id,
                status="rejected",
                code=RejectionCode.QUOTA_EXCEEDED,
                message=f"The account is limited to {self.quota_bytes} bytes.",
            )

        if stored and stored.is_deleted and not record.is_deleted:
            self.revived_ids.add(record.id)
        self.account.stored_bytes += added_bytes
        self.states[record.key] = self.writes[record.key] = record
        return PushResult(id=record.id, status="accepted")

    def save_changes(self) -> None:
        write_records(self.account, self.writes.values())
        renumber_records(self.account, ids=self.superseded_ids, parent_ids=self.revived_ids)


def find_record_id(value: object) -> str | None:
    if isinstance(value, dict):
        with suppress(ValidationError):
            return id_adapter.validate_python(value.get("id"))
    return None


def parse_or_reject(value: object) -> PushedRecord | PushResult:
    try:
        return parse_record(value)
    except RejectedRecordError as error:
        return PushResult(
            id=find_record_id(value), status="rejected", code=error.code, message=str(error)
        )


def flag_missing_media(
    account_id: UUID, records: Iterable[PushedRecord], results: Iterable[PushResult]
) -> None:
    photo_ids = {
        record.id for record in records if record.type == "photo" and not record.is_deleted
    }
    missing_ids = find_missing_photo_ids(account_id, photo_ids)
    for result in results:
        if result.status == "accepted" and result.id in missing_ids:
            result.is_media_missing = True


def apply_push(session: AuthenticatedSession, push_request: PushRequest) -> PushResponse:
    """Store the winning records in one transaction.

    The account's lock is held until the commit, so revisions become visible in ascending order
    and a concurrent pull cannot skip one.
    """
    entries = [parse_or_reject(value) for value in push_request.records]
    records = [entry for entry in entries if isinstance(entry, PushedRecord)]

    account = lock_account(session.account_id)
    require_current_dataset(account.dataset_id, push_request)
    previous_revision = account.last_revision
    batch = PushBatch(account, records)
    results = [
        batch.add_record(entry) if isinstance(entry, PushedRecord) else entry for entry in entries
    ]
    batch.save_changes()
    flag_missing_media(account.id, records, results)
    rooms = list_other_rooms(session) if account.last_revision > previous_revision else []
    db.session.commit()

    notify_rooms(rooms, account.last_revision)
    return PushResponse(results=results)
