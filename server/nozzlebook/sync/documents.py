"""Converts a pushed value to the form in which it is compared and stored."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

from pydantic import TypeAdapter, ValidationError
from pydantic_core import PydanticSerializationError

from nozzlebook.clock import format_instant, get_current_time
from nozzlebook.schemas import describe_validation_error
from nozzlebook.sync.records.envelope import RecordEnvelope, SyncRecord
from nozzlebook.sync.schemas import RejectionCode

MAX_RECORD_BYTES = 64 * 1024
MAX_CLOCK_SKEW = timedelta(hours=24)

record_adapter = TypeAdapter[RecordEnvelope](SyncRecord)
json_encoder = json.JSONEncoder(ensure_ascii=False, separators=(",", ":"))


@dataclass(frozen=True)
class RecordState:
    """The columns of `StoredRecord` that decide a conflict."""

    type: str
    id: str
    updated_at: str
    write_id: str
    is_deleted: bool
    is_purged: bool
    size_bytes: int

    @property
    def key(self) -> tuple[str, str]:
        return (self.type, self.id)

    @property
    def version(self) -> tuple[str, str]:
        return (self.updated_at, self.write_id)


@dataclass(frozen=True)
class PushedRecord(RecordState):
    parent_id: str | None
    document: str


class RejectedRecordError(Exception):
    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def encode_document(record: Mapping[str, object]) -> bytes:
    """Return UTF-8 JSON. A lone surrogate has no UTF-8 form and becomes its JSON escape."""
    return json_encoder.encode(record).encode(errors="backslashreplace")


def serialize_record(record: RecordEnvelope) -> bytes:
    """Prefer Pydantic's encoder, which is three times faster but refuses a lone surrogate."""
    try:
        return record.model_dump_json().encode()
    except PydanticSerializationError:
        return encode_document(record.model_dump())


def parse_record(value: object) -> PushedRecord:
    """Raise RejectedRecordError unless `value` is a record that may be stored."""
    try:
        record = record_adapter.validate_python(value)
    except ValidationError as error:
        raise RejectedRecordError(
            RejectionCode.INVALID_RECORD, describe_validation_error(error)
        ) from None

    if record.updated_at > format_instant(get_current_time() + MAX_CLOCK_SKEW):
        raise RejectedRecordError(
            RejectionCode.FUTURE_TIMESTAMP, "updatedAt is more than 24 hours after serverTime."
        )
    document = serialize_record(record)
    if len(document) > MAX_RECORD_BYTES:
        raise RejectedRecordError(
            RejectionCode.RECORD_TOO_LARGE, f"The record exceeds {MAX_RECORD_BYTES} bytes."
        )
    return PushedRecord(
        type=record.type,
        id=record.id,
        updated_at=record.updated_at,
        write_id=record.write_id,
        is_deleted=record.deleted_at is not None,
        is_purged=record.data is None,
        size_bytes=len(document),
        parent_id=record.get_parent_id(),
        document=document.decode(),
    )
