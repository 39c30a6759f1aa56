from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from nozzlebook.database import Base


class MediaFile(Base):
    """Tracks one object in the media storage, from before its upload until after its deletion."""

    __tablename__ = "media_files"

    # No foreign key: the row must outlive a deleted account until its object is deleted too.
    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    photo_id: Mapped[UUID] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    uploaded_at: Mapped[datetime]
    is_stored: Mapped[bool]
