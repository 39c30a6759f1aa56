from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_instant(instant: datetime) -> str:
    """Return `YYYY-MM-DDTHH:mm:ss.sssZ`, whose text order equals its time order."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
