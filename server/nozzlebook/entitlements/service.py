from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from nozzlebook.accounts.models import Account
from nozzlebook.accounts.repository import lock_account
from nozzlebook.clock import format_instant, get_current_time
from nozzlebook.context import get_services
from nozzlebook.database import db
from nozzlebook.entitlements.models import Purchase
from nozzlebook.entitlements.schemas import EntitlementResponse
from nozzlebook.entitlements.verifier import VerifiedPurchase
from nozzlebook.errors import ApiError, ErrorCode


def find_purchase_time(account_id: UUID) -> datetime | None:
    """Return the time of the earliest unrevoked purchase, or None if the account is not Pro."""
    return db.session.scalar(
        select(func.min(Purchase.purchased_at)).where(
            Purchase.account_id == account_id, Purchase.revoked_at.is_(None)
        )
    )


def describe_entitlement(account: Account) -> EntitlementResponse:
    purchased_at = find_purchase_time(account.id)
    return EntitlementResponse(
        account_id=account.id,
        email=account.email,
        is_pro=purchased_at is not None,
        purchased_at=format_instant(purchased_at) if purchased_at else None,
    )


def verify_receipt(receipt: str) -> VerifiedPurchase:
    verifier = get_services().receipt_verifier
    if verifier is None:
        raise ApiError(ErrorCode.RECEIPT_VERIFICATION_UNAVAILABLE, "RECEIPT_VERIFIER is not set.")
    try:
        purchase = verifier.verify_receipt(receipt)
    except OSError:
        raise ApiError(
            ErrorCode.RECEIPT_VERIFICATION_UNAVAILABLE, "The store is unreachable."
        ) from None
    if purchase is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The store refused the receipt.")
    return purchase


def claim_purchase(account_id: UUID, receipt: str) -> EntitlementResponse:
    """Bind the purchase of `receipt` to the account. Repeating a claim changes nothing."""
    verified = verify_receipt(receipt)
    account = lock_account(account_id)
    db.session.execute(
        insert(Purchase)
        .values(id=verified.purchase_id, account_id=account_id, purchased_at=verified.purchased_at)
        .on_conflict_do_nothing()
    )
    purchase = db.session.get_one(Purchase, verified.purchase_id)
    if purchase.account_id != account_id:
        raise ApiError(ErrorCode.RECEIPT_ALREADY_CLAIMED, "Another account owns the purchase.")
    if purchase.revoked_at is not None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The purchase was revoked.")
    db.session.commit()
    return describe_entitlement(account)


def grant_pro(account_id: UUID) -> None:
    db.session.add(
        Purchase(id=f"grant:{uuid4()}", account_id=account_id, purchased_at=get_current_time())
    )
    db.session.commit()


def revoke_pro(account_id: UUID) -> None:
    db.session.execute(
        update(Purchase)
        .where(Purchase.account_id == account_id, Purchase.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
    )
    db.session.commit()
