"""Mirrors src/domain/records/fields.ts. No constraint may be stricter than the app's."""

from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, WithJsonSchema

from nozzlebook.schemas import RequestSchema

LEAP_YEAR_PATTERN = "[0-9]{2}(?:0[48]|[2468][048]|[13579][26])|(?:[02468][048]|[13579][26])00"
MONTH_AND_DAY_PATTERN = (
    "(?:0[13578]|1[02])-(?:0[1-9]|[12][0-9]|3[01])"
    "|(?:0[469]|11)-(?:0[1-9]|[12][0-9]|30)"
    "|02-(?:0[1-9]|1[0-9]|2[0-8])"
)
DATE_PATTERN = f"(?:(?:{LEAP_YEAR_PATTERN})-02-29|[0-9]{{4}}-(?:{MONTH_AND_DAY_PATTERN}))"
TIME_PATTERN = r"(?:[01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}"


class RecordSchema(RequestSchema):
    model_config = ConfigDict(strict=True, allow_inf_nan=False, serialize_by_alias=True)


def create_text_validator(min_length: int, max_length: int) -> AfterValidator:
    """Replace Pydantic's length constraints, which refuse the lone surrogates of JavaScript text.

    Lengths are in code points, as in zod.
    """

    def validate_text(text: str) -> str:
        if not min_length <= len(text) <= max_length:
            raise ValueError(f"length must be {min_length} to {max_length}")
        if "\0" in text:
            raise ValueError("text must not contain U+0000")
        return text

    return AfterValidator(validate_text)


def describe_text(min_length: int, max_length: int) -> WithJsonSchema:
    return WithJsonSchema({"type": "string", "minLength": min_length, "maxLength": max_length})


Name = Annotated[str, create_text_validator(1, 80), describe_text(1, 80)]
Note = Annotated[str, create_text_validator(0, 4000), describe_text(0, 4000)]
ModelReference = Annotated[str, create_text_validator(0, 500), describe_text(0, 500)]

# Dates and instants stay text, so that they return byte for byte.
CalendarDate = Annotated[str, Field(pattern=f"^{DATE_PATTERN}$")]
Instant = Annotated[str, Field(pattern=f"^{DATE_PATTERN}T{TIME_PATTERN}Z$")]

ColorHex = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
Money = Annotated[float, Field(ge=0, le=1e12)]
CalculatedMoney = Annotated[float, Field(ge=0)]
SpoolWeight = Annotated[float, Field(ge=0, le=25_000)]
UsageWeight = Annotated[float, Field(ge=0.1, le=5000)]
PrinterHours = Annotated[float, Field(ge=0, le=1_000_000)]
Power = Annotated[float, Field(ge=0, le=10_000)]
Duration = Annotated[int, Field(ge=1, le=20_000)]
LabourDuration = Annotated[int, Field(ge=0, le=20_000)]
