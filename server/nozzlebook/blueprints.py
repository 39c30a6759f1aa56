from flask_openapi3.blueprint import APIBlueprint
from pydantic.alias_generators import to_camel

from nozzlebook.errors import ErrorResponse

BEARER_SECURITY: list[dict[str, list[str]]] = [{"bearer": []}]


def get_operation_id(*, name: str, path: str, method: str) -> str:
    """Name an operation after its view function. flask-openapi3 fixes this signature."""
    return to_camel(name)


def create_blueprint(name: str, import_name: str, *, has_bearer_security: bool) -> APIBlueprint:
    """Return a blueprint whose routes document `ErrorResponse` for every failure."""
    return APIBlueprint(
        name,
        import_name,
        abp_security=BEARER_SECURITY if has_bearer_security else None,
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=get_operation_id,
    )
