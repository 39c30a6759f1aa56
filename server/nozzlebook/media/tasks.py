from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, delete, exists, select

from nozzlebook.accounts.models import Account
from nozzlebook.accounts.repository import lock_account_if_exists
from nozzlebook.clock import get_current_time
from nozzlebook.context import get_services
from nozzlebook.database import connect_with_autocommit, db
from nozzlebook.media.models import MediaFile
from nozzlebook.sync.models import StoredRecord

# A file is uploaded before its record is pushed, so a new file is unreferenced for a while.
UNREFERENCED_FILE_LIFETIME = timedelta(days=7)


@shared_task
def delete_account_media(account_id: str) -> None:
    """Delete the objects of a deleted account, and then the rows that track them."""
    get_services().media_storage.delete_account_files(UUID(account_id))
    db.session.execute(delete(MediaFile).where(MediaFile.account_id == UUID(account_id)))
    db.session.commit()


def build_unreferenced_condition() -> ColumnElement[bool]:
    is_referenced = exists().where(
        StoredRecord.account_id == MediaFile.account_id,
        StoredRecord.id == MediaFile.photo_id,
        StoredRecord.type == "photo",
        ~StoredRecord.is_purged,
    )
    is_old = MediaFile.uploaded_at < get_current_time() - UNREFERENCED_FILE_LIFETIME
    return is_old & ~is_referenced


def delete_file_if_unreferenced(account_id: UUID, photo_id: UUID) -> None:
    """Repeat the check under the account's lock, which excludes a concurrent push or upload."""
    account = lock_account_if_exists(account_id)
    size_bytes = db.session.scalar(
        delete(MediaFile)
        .where(MediaFile.account_id == account_id, MediaFile.photo_id == photo_id)
        .where(build_unreferenced_condition())
        .returning(MediaFile.size_bytes)
    )
    if size_bytes is not None:
        get_services().media_storage.delete_file(account_id, photo_id)
        if account:
            account.stored_bytes -= size_bytes
    db.session.commit()


@shared_task
def delete_unreferenced_media() -> None:
    """Delete the files of deleted accounts, of purged photos and of photos never pushed."""
    # A transaction would stay idle, and time out, while the objects of a large account are deleted.
    with connect_with_autocommit() as connection:
        deleted_account_ids = connection.scalars(
            select(MediaFile.account_id)
            .where(~exists().where(Account.id == MediaFile.account_id))
            .distinct()
        ).all()
    for account_id in deleted_account_ids:
        delete_account_media.run(str(account_id))

    unreferenced_files = db.session.execute(
        select(MediaFile.account_id, MediaFile.photo_id).where(build_unreferenced_condition())
    ).all()
    for account_id, photo_id in unreferenced_files:
        delete_file_if_unreferenced(account_id, photo_id)
