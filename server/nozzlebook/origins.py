"""Restricts browser access to the configured origins."""

import re
from collections.abc import Sequence

from flask import Flask, request
from flask_cors import CORS

from nozzlebook.errors import ApiError, ErrorCode

PREFLIGHT_MAX_AGE_SECONDS = 7200


class OriginPolicy:
    def __init__(self, allowed_origins: Sequence[str]) -> None:
        """An entry of `allowed_origins` that ends in `:*` matches any port."""
        self.patterns = [
            re.compile(re.escape(origin).replace(r":\*", r"(:\d+)?") + r"\Z", re.IGNORECASE)
            for origin in allowed_origins
        ]

    def is_allowed(self, origin: str | None, host: str) -> bool:
        """Native HTTP clients send no Origin. React Native's WebSocket sends the server's own."""
        if origin is None or origin in (f"https://{host}", f"http://{host}"):
            return True
        return any(pattern.match(origin) for pattern in self.patterns)


def configure_origins(app: Flask, policy: OriginPolicy) -> None:
    CORS(
        app,
        origins=list(policy.patterns),
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )

    @app.before_request
    def require_allowed_origin() -> None:
        if not policy.is_allowed(request.origin, request.host):
            raise ApiError(ErrorCode.ORIGIN_NOT_ALLOWED, "Origin is not in ALLOWED_ORIGINS.")
