import shutil
from pathlib import Path
from uuid import UUID

from nozzlebook.media.storage import get_object_key


class DirectoryMediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, account_id: UUID, photo_id: UUID) -> Path:
        return self.root_directory / get_object_key(account_id, photo_id)

    def write_file(self, account_id: UUID, photo_id: UUID, content: bytes) -> None:
        path = self.get_path(account_id, photo_id)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, account_id: UUID, photo_id: UUID) -> bytes | None:
        path = self.get_path(account_id, photo_id)
        return path.read_bytes() if path.exists() else None

    def delete_file(self, account_id: UUID, photo_id: UUID) -> None:
        self.get_path(account_id, photo_id).unlink(missing_ok=True)

    def delete_account_files(self, account_id: UUID) -> None:
        shutil.rmtree(self.root_directory / str(account_id), ignore_errors=True)
