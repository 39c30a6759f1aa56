"""Base classes and field types that every feature's schemas share."""

from typing import Annotated

from flask import Response
from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from nozzlebook.clock import format_instant, get_current_time

MAX_REPORTED_ERROR_COUNT = 3
MAX_ERROR_MESSAGE_LENGTH = 500

Id = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class OutputSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_mode_override="serialization",
        json_schema_serialization_defaults_required=True,
    )


class ResponseSchema(OutputSchema):
    server_time: str = Field(default_factory=lambda: format_instant(get_current_time()))

    def to_response(self, status: int = 200) -> Response:
        return Response(self.model_dump_json(), status, mimetype="application/json")


def describe_validation_error(error: ValidationError) -> str:
    """Return the path and the violated constraint of the first invalid fields."""
    descriptions = [
        f"{'.'.join(map(str, detail['loc'])) or 'value'}: {detail['msg']}"
        for detail in error.errors(include_input=False)[:MAX_REPORTED_ERROR_COUNT]
    ]
    return "; ".join(descriptions)[:MAX_ERROR_MESSAGE_LENGTH]
