from celery import shared_task
from sqlalchemy import delete

from nozzlebook.auth.models import DeviceSession, SignInAttempt, SignInCode
from nozzlebook.clock import get_current_time
from nozzlebook.database import db


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(SignInAttempt).where(SignInAttempt.expires_at <= now))
    db.session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= now))
    db.session.commit()
