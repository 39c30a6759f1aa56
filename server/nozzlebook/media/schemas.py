from uuid import UUID

from nozzlebook.schemas import RequestSchema, ResponseSchema


class UploadPath(RequestSchema):
    photo_id: UUID


class DownloadPath(RequestSchema):
    remote_id: UUID


class UploadResponse(ResponseSchema):
    """`remoteId` equals the photo's id, which makes an upload idempotent."""

    remote_id: UUID
