import logging
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlalchemy import delete

from nozzlebook.accounts.models import Account
from nozzlebook.database import db
from nozzlebook.media.tasks import delete_account_media

logger = logging.getLogger(__name__)


def erase_account(account_id: UUID) -> None:
    """Delete the account with its records, purchases and sessions, and queue its media."""
    db.session.execute(delete(Account).where(Account.id == account_id))
    db.session.commit()
    try:
        delete_account_media.delay(str(account_id))
    except OperationalError:
        logger.warning("The broker is unavailable; the hourly task will delete the media.")
