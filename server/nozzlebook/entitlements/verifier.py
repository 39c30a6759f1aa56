from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    """`purchase_id` is unique across stores, and the same for every receipt of one purchase."""

    purchase_id: str
    purchased_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return None if the store refuses `receipt`. Raise OSError if it is unreachable."""
