from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nozzlebook.accounts.models import Account
from nozzlebook.database import Base


class Purchase(Base):
    """A store purchase or an operator's grant. An account is Pro while it has an unrevoked one."""

    __tablename__ = "purchases"

    id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    purchased_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
