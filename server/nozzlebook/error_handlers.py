"""Converts every exception to an `ErrorResponse`."""

import logging
import math
import time
import traceback

from flask import Flask, Response, request
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from nozzlebook.errors import ApiError, ErrorCode
from nozzlebook.rate_limits import limiter
from nozzlebook.schemas import describe_validation_error

logger = logging.getLogger(__name__)

OVERLOAD_RETRY_AFTER_SECONDS = 5

CODE_BY_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def handle_validation_error(error: ValidationError) -> Response:
    return ApiError(ErrorCode.INVALID_REQUEST, describe_validation_error(error)).to_response()


def handle_recursion_error(_error: RecursionError) -> Response:
    return ApiError(ErrorCode.INVALID_REQUEST, "The JSON body is nested too deeply.").to_response()


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    limit = limiter.current_limit
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"The request rate exceeds {error.description}.",
        retry_after_seconds=math.ceil(limit.reset_at - time.time()) if limit else None,
    ).to_response()


def handle_http_error(error: HTTPException) -> Response:
    code = CODE_BY_STATUS.get(error.code, ErrorCode.INVALID_REQUEST)
    response = ApiError(code, error.description or error.name).to_response()
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_overload(_error: PoolTimeoutError) -> Response:
    logger.warning("%s timed out waiting for a pooled database connection.", request.endpoint)
    return ApiError(
        ErrorCode.SERVICE_UNAVAILABLE,
        "The server is overloaded: every database connection is in use.",
        retry_after_seconds=OVERLOAD_RETRY_AFTER_SECONDS,
    ).to_response()


def handle_database_outage(error: OperationalError) -> Response:
    """Also handles a lock timeout. The driver's exception type tells the two apart in the log."""
    logger.error("%s in %s", type(error.orig).__name__, request.endpoint)
    return ApiError(
        ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable or busy."
    ).to_response()


def handle_unexpected_error(error: Exception) -> Response:
    """Log the type and the stack of `error`. Its message is omitted: it may quote user data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s in %s\n%s", type(error).__name__, request.endpoint, stack)
    return ApiError(ErrorCode.INTERNAL_ERROR, "The request failed unexpectedly.").to_response()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.to_response)
    app.register_error_handler(RecursionError, handle_recursion_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_overload)
    app.register_error_handler(Exception, handle_unexpected_error)
