from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from nozzlebook.entitlements.schemas import EntitlementResponse
from nozzlebook.schemas import RequestSchema, ResponseSchema

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form of `email`, or raise ValueError.

    Flask-Mail cannot send to a local part with other characters.
    """
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeResponse(ResponseSchema):
    expires_in_seconds: int


class VerificationRequest(RequestSchema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(EntitlementResponse):
    token: str
