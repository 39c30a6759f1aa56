import time
from uuid import uuid4

from nozzlebook.database import db

JPEG = b"\xff\xd8\xff\xe0 image data \xff\xd9"
PHOTO_ID = "22222222-2222-4222-8222-222222222222"
PHOTO_PATH = f"/media/{PHOTO_ID}"
UNLIMITED_RATE = "100000/second"
WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01


def get_error(response):
    return response.status_code, response.json()["code"]


def get_statuses(results):
    return [result["status"] for result in results]


def revise_record(record, day, **fields):
    """Return a live version of `record`, written on `day` of January 2026."""
    return {
        **record,
        "updatedAt": f"2026-01-{day:02}T12:00:00.000Z",
        "writeId": str(uuid4()),
        "deletedAt": None,
        "data": {**record["data"], **fields},
    }


def build_tombstone(record, day):
    revised = revise_record(record, day)
    return {**revised, "deletedAt": revised["updatedAt"]}


def list_object_keys(s3_storage):
    listing = s3_storage.client.list_objects_v2(Bucket=s3_storage.bucket)
    return [stored_object["Key"] for stored_object in listing.get("Contents", [])]


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


def dump_tables(database):
    return repr(
        [database.execute(f"SELECT * FROM {name}").fetchall() for name in db.metadata.tables]
    )


def call_repeatedly(count, function):
    return [function() for _ in range(count)]


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {WAIT_TIMEOUT_SECONDS} s.")
        time.sleep(POLL_INTERVAL_SECONDS)
