import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol
from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from nozzlebook.errors import ApiError, ErrorCode
from nozzlebook.settings import S3Settings

logger = logging.getLogger(__name__)

JPEG_MEDIA_TYPE = "image/jpeg"

# Two attempts end within the app's 15 s timeout.
S3_CLIENT_CONFIG = Config(
    connect_timeout=2,
    read_timeout=4,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=50,
)


class MediaStorage(Protocol):
    """Each method raises ApiError with STORAGE_UNAVAILABLE if the storage fails."""

    def write_file(self, account_id: UUID, photo_id: UUID, content: bytes) -> None: ...

    def read_file(self, account_id: UUID, photo_id: UUID) -> bytes | None: ...

    def delete_file(self, account_id: UUID, photo_id: UUID) -> None:
        """Succeed also if the file does not exist."""

    def delete_account_files(self, account_id: UUID) -> None: ...


def get_object_key(account_id: UUID, photo_id: UUID) -> str:
    return f"{account_id}/{photo_id}.jpg"


@contextmanager
def translate_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.error("The S3 request failed: %s", error)
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, "The media storage is unavailable.") from None


class S3MediaStorage:
    def __init__(self, settings: S3Settings) -> None:
        self.bucket = settings.bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=S3_CLIENT_CONFIG,
        )

    def write_file(self, account_id: UUID, photo_id: UUID, content: bytes) -> None:
        key = get_object_key(account_id, photo_id)
        with translate_s3_errors():
            self.client.put_object(
                Bucket=self.bucket, Key=key, Body=content, ContentType=JPEG_MEDIA_TYPE
            )

    def read_file(self, account_id: UUID, photo_id: UUID) -> bytes | None:
        key = get_object_key(account_id, photo_id)
        with translate_s3_errors():
            try:
                return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
            except self.client.exceptions.NoSuchKey:
                return None

    def delete_file(self, account_id: UUID, photo_id: UUID) -> None:
        with translate_s3_errors():
            self.client.delete_object(Bucket=self.bucket, Key=get_object_key(account_id, photo_id))

    def delete_account_files(self, account_id: UUID) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        with translate_s3_errors():
            for page in paginator.paginate(Bucket=self.bucket, Prefix=f"{account_id}/"):
                for stored_object in page.get("Contents", []):
                    self.client.delete_object(Bucket=self.bucket, Key=stored_object["Key"])
