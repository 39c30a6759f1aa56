from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from nozzlebook.accounts.repository import lock_account
from nozzlebook.clock import get_current_time
from nozzlebook.context import get_services, get_settings
from nozzlebook.database import db
from nozzlebook.errors import ApiError, ErrorCode
from nozzlebook.media.models import MediaFile

MAX_PHOTO_BYTES = 5 * 1024**2
JPEG_SIGNATURE = b"\xff\xd8\xff"


def reserve_storage(account_id: UUID, photo_id: UUID, size_bytes: int) -> None:
    """Commit the file's row and quota first, so that an interrupted upload is still cleaned up."""
    account = lock_account(account_id)
    media_file = db.session.get(MediaFile, (account_id, photo_id)) or MediaFile(
        account_id=account_id, photo_id=photo_id, size_bytes=0, is_stored=False
    )
    added_bytes = size_bytes - media_file.size_bytes
    quota_bytes = get_settings().account_quota_bytes
    if added_bytes > 0 and account.stored_bytes + added_bytes > quota_bytes:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, f"The account is limited to {quota_bytes} bytes.")

    account.stored_bytes += added_bytes
    media_file.size_bytes = size_bytes
    media_file.uploaded_at = get_current_time()
    db.session.add(media_file)
    db.session.commit()


def store_photo(account_id: UUID, photo_id: UUID, content: bytes) -> None:
    if len(content) > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The body exceeds {MAX_PHOTO_BYTES} bytes.")
    if not content.startswith(JPEG_SIGNATURE):
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, "The body is not a JPEG file.")

    storage = get_services().media_storage
    reserve_storage(account_id, photo_id, len(content))
    storage.write_file(account_id, photo_id, content)

    updated_id = db.session.scalar(
        update(MediaFile)
        .where(MediaFile.account_id == account_id, MediaFile.photo_id == photo_id)
        .values(is_stored=True)
        .returning(MediaFile.photo_id)
    )
    db.session.commit()
    if updated_id is None:
        storage.delete_file(account_id, photo_id)
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted during the upload.")


def load_photo(account_id: UUID, photo_id: UUID) -> bytes:
    content = get_services().media_storage.read_file(account_id, photo_id)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The account has no file with remoteId {photo_id}.")
    return content


def find_missing_photo_ids(account_id: UUID, photo_ids: Collection[str]) -> set[str]:
    """Return the members of `photo_ids` that have no stored file."""
    if not photo_ids:
        return set()
    stored_ids = db.session.scalars(
        select(MediaFile.photo_id).where(
            MediaFile.account_id == account_id,
            MediaFile.photo_id.in_(map(UUID, photo_ids)),
            MediaFile.is_stored,
        )
    )
    return set(photo_ids) - set(map(str, stored_ids))
