"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from nozzlebook.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def remove_inline_definitions(schema: dict[str, object]) -> None:
    """flask-openapi3 copies `$defs` to the components and leaves the unreferenced originals."""
    schema.pop("$defs", None)


def render_openapi_document() -> str:
    document = create_api().api_doc
    for schema in document["components"]["schemas"].values():
        remove_inline_definitions(schema)
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document())
