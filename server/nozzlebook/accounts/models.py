from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from nozzlebook.clock import get_current_time
from nozzlebook.database import Base


class Account(Base):
    """Every write to an account's records or media holds this row's lock."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    dataset_id: Mapped[UUID] = mapped_column(default=uuid4)
    last_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    stored_bytes: Mapped[int] = mapped_column(BigInteger, default=0)

    def allocate_revision(self) -> int:
        self.last_revision += 1
        return self.last_revision
