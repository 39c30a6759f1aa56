from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nozzlebook.accounts.models import Account
from nozzlebook.database import Base


class SignInCode(Base):
    """An address's only valid code. Both are stored as HMACs."""

    __tablename__ = "sign_in_codes"

    email_digest: Mapped[bytes] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int]


class SignInAttempt(Base):
    """A code request or a wrong code, which counts against its address until `expires_at`."""

    __tablename__ = "sign_in_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_digest: Mapped[bytes] = mapped_column(index=True)
    kind: Mapped[str]
    expires_at: Mapped[datetime]


class DeviceSession(Base):
    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    token_digest: Mapped[bytes] = mapped_column(unique=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
