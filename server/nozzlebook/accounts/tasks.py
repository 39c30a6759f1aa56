from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, exists, select

from nozzlebook.accounts.models import Account
from nozzlebook.clock import get_current_time
from nozzlebook.database import db
from nozzlebook.entitlements.models import Purchase

FREE_ACCOUNT_LIFETIME = timedelta(days=1)


@shared_task
def delete_abandoned_accounts() -> None:
    """Delete the accounts older than FREE_ACCOUNT_LIFETIME that never had Pro."""
    abandoned_ids = (
        select(Account.id)
        .where(
            Account.created_at < get_current_time() - FREE_ACCOUNT_LIFETIME,
            ~exists().where(Purchase.account_id == Account.id),
        )
        # A locked account may be claiming a purchase that this statement cannot see yet.
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(Account).where(Account.id.in_(abandoned_ids)))
    db.session.commit()
