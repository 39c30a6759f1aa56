from nozzlebook.accounts.models import Account
from nozzlebook.errors import ApiError, ErrorCode
from nozzlebook.sync.schemas import SyncRequest

SCHEMA_VERSION = 1


def require_current_dataset(account: Account, sync_request: SyncRequest) -> None:
    """Raise ApiError unless the device has this server's schema version and dataset."""
    if sync_request.schema_version != SCHEMA_VERSION:
        raise ApiError(
            ErrorCode.UNSUPPORTED_SCHEMA_VERSION, f"schemaVersion must be {SCHEMA_VERSION}."
        )
    if sync_request.dataset_id != account.dataset_id:
        raise ApiError(
            ErrorCode.DATASET_MISMATCH,
            "datasetId is not the account's. Reset the cursor and push every record.",
            dataset_id=account.dataset_id,
        )
