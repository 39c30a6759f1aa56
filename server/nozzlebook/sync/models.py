from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from nozzlebook.accounts.models import Account
from nozzlebook.database import Base


class StoredRecord(Base):
    """The winning version of one record. Every key starts with `account_id`."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "account_id", "revision", unique=True),
        Index(None, "account_id", "parent_id", postgresql_where=text("parent_id IS NOT NULL")),
        Index(None, "account_id", "purge_at", postgresql_where=text("purge_at IS NOT NULL")),
    )

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[str]
    write_id: Mapped[str]
    parent_id: Mapped[str | None] = mapped_column(Uuid(as_uuid=False))
    is_deleted: Mapped[bool]
    is_purged: Mapped[bool]
    purge_at: Mapped[datetime | None]
    # The record's wire JSON, which a pull returns unparsed. JSONB would refuse lone surrogates.
    document: Mapped[str]
    size_bytes: Mapped[int]
