"""The API's single error shape and its stable codes."""

from enum import StrEnum
from uuid import UUID

from flask import Response

from nozzlebook.schemas import ResponseSchema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    EXPIRED_CODE = "expired_code"
    INVALID_RECEIPT = "invalid_receipt"
    UNSUPPORTED_SCHEMA_VERSION = "unsupported_schema_version"
    UNAUTHORIZED = "unauthorized"
    PRO_REQUIRED = "pro_required"
    ORIGIN_NOT_ALLOWED = "origin_not_allowed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    DATASET_MISMATCH = "dataset_mismatch"
    RECEIPT_ALREADY_CLAIMED = "receipt_already_claimed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    QUOTA_EXCEEDED = "quota_exceeded"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"
    RECEIPT_VERIFICATION_UNAVAILABLE = "receipt_verification_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.EXPIRED_CODE: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.UNSUPPORTED_SCHEMA_VERSION: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.PRO_REQUIRED: 403,
    ErrorCode.ORIGIN_NOT_ALLOWED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DATASET_MISMATCH: 409,
    ErrorCode.RECEIPT_ALREADY_CLAIMED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.QUOTA_EXCEEDED: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.RECEIPT_VERIFICATION_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ResponseSchema):
    """`message` is for developers. `datasetId` is set for `dataset_mismatch` only."""

    code: ErrorCode
    message: str
    dataset_id: UUID | None


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        dataset_id: UUID | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.dataset_id = dataset_id
        self.retry_after_seconds = retry_after_seconds

    def to_response(self) -> Response:
        body = ErrorResponse(code=self.code, message=str(self), dataset_id=self.dataset_id)
        response = body.to_response(STATUS_BY_CODE[self.code])
        if self.retry_after_seconds is not None:
            response.headers["Retry-After"] = str(self.retry_after_seconds)
        if self.code is ErrorCode.UNAUTHORIZED:
            response.headers["WWW-Authenticate"] = "Bearer"
        return response
