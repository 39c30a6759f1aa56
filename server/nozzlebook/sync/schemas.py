from enum import StrEnum
from functools import cache
from typing import Any, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from nozzlebook.schemas import OutputSchema, RequestSchema, ResponseSchema
from nozzlebook.sync.records.envelope import SyncRecord

MAX_PUSH_RECORD_COUNT = 500


class SyncRequest(RequestSchema):
    schema_version: int
    dataset_id: UUID | None = None


class PushRequest(SyncRequest):
    # Validated one by one later, so that an invalid record rejects only itself.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class RejectionCode(StrEnum):
    INVALID_RECORD = "invalid_record"
    RECORD_TOO_LARGE = "record_too_large"
    QUOTA_EXCEEDED = "quota_exceeded"
    FUTURE_TIMESTAMP = "future_timestamp"


class PushResult(OutputSchema):
    id: str | None = Field(description="Null if the record has no valid id.")
    status: Literal["accepted", "superseded", "rejected"]
    code: RejectionCode | None = None
    message: str | None = None
    is_media_missing: bool = Field(
        default=False, description="True for a live photo whose file must be uploaded again."
    )


class PushResponse(ResponseSchema):
    results: list[PushResult] = Field(description="One per record, in the order of the request.")


class PullQuery(SyncRequest):
    since: int = Field(ge=0, lt=2**53, description="The previous page's cursor, or 0.")

    @classmethod
    @cache
    def model_json_schema(cls, **options: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cache the schema, which flask-openapi3 would generate again for each request."""
        return super().model_json_schema(**options)


class PullProgress(ResponseSchema):
    cursor: int
    has_more: bool
    remaining_count: int = Field(description="The number of records after this page.")


class PullResponse(PullProgress):
    records: list[SyncRecord]
