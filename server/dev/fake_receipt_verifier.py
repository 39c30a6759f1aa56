import re

from nozzlebook.clock import get_current_time
from nozzlebook.entitlements.verifier import VerifiedPurchase

RECEIPT_PATTERN = re.compile(r"dev-receipt:([!-~]{1,200})")


class FakeReceiptVerifier:
    """Accepts the stand-in billing's receipts: `dev-receipt:<purchase id>`."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            return None
        return VerifiedPurchase(purchase_id=f"dev:{match[1]}", purchased_at=get_current_time())
