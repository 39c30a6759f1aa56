from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from nozzlebook.entitlements.schemas import EntitlementResponse
from nozzlebook.schemas import RequestSchema, ResponseSchema

EmailAddress = Annotated[EmailStr, AfterValidator(lambda email: email.lower())]


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeResponse(ResponseSchema):
    expires_in_seconds: int


class VerificationRequest(RequestSchema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(EntitlementResponse):
    token: str
