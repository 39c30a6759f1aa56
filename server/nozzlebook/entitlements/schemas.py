from uuid import UUID

from pydantic import Field

from nozzlebook.schemas import RequestSchema, ResponseSchema


class ClaimRequest(RequestSchema):
    receipt: str = Field(min_length=1)


class EntitlementResponse(ResponseSchema):
    account_id: UUID
    email: str
    is_pro: bool
    purchased_at: str | None
