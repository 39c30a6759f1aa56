from uuid import UUID

from nozzlebook.errors import ApiError, ErrorCode
from nozzlebook.sync.schemas import SyncRequest

SCHEMA_VERSION = 1


def create_mismatch_error(dataset_id: UUID) -> ApiError:
    return ApiError(
        ErrorCode.DATASET_MISMATCH,
        "datasetId is not the account's. Reset the cursor and push every record.",
        dataset_id=dataset_id,
    )


def require_current_dataset(dataset_id: UUID, sync_request: SyncRequest) -> None:
    """Raise ApiError unless the device has this server's schema version and `dataset_id`."""
    if sync_request.schema_version != SCHEMA_VERSION:
        raise ApiError(
            ErrorCode.UNSUPPORTED_SCHEMA_VERSION, f"schemaVersion must be {SCHEMA_VERSION}."
        )
    if sync_request.dataset_id != dataset_id:
        raise create_mismatch_error(dataset_id)
