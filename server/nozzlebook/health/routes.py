from typing import Literal

from flask import Response
from sqlalchemy import select

from nozzlebook.blueprints import create_blueprint
from nozzlebook.database import connect_with_autocommit
from nozzlebook.schemas import ResponseSchema

blueprint = create_blueprint("health", __name__, has_bearer_security=False)


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> Response:
    """Report whether this worker reaches PostgreSQL."""
    with connect_with_autocommit() as connection:
        connection.execute(select(1))
    return HealthResponse(status="ok").to_response()
