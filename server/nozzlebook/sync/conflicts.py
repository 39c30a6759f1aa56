from enum import Enum, auto

from nozzlebook.sync.documents import RecordState


class Resolution(Enum):
    WRITE = auto()
    REPLAY = auto()
    SUPERSEDED = auto()


def resolve_conflict(pushed: RecordState, stored: RecordState | None) -> Resolution:
    """Let the greater `(updatedAt, writeId)` win.

    A child that is purged with its parent keeps its version. At an equal version the live copy
    therefore wins, which lets a device restore the children of a revived parent.
    """
    if stored is None or pushed.version > stored.version:
        return Resolution.WRITE
    if pushed.version < stored.version:
        return Resolution.SUPERSEDED
    if stored.is_purged and not pushed.is_deleted:
        return Resolution.WRITE
    if pushed.is_purged and not stored.is_deleted:
        return Resolution.SUPERSEDED
    return Resolution.REPLAY
