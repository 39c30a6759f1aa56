"""A record on the wire: its type, its sync metadata and, unless it is purged, its fields."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from typing_extensions import TypeAliasType

from nozzlebook.schemas import Id
from nozzlebook.sync.records.cost_settings import CostSettingsFields
from nozzlebook.sync.records.fields import Instant, RecordSchema
from nozzlebook.sync.records.print_job import PhotoFields, PrintJobFields
from nozzlebook.sync.records.printer import MaintenanceFields, PrinterFields
from nozzlebook.sync.records.project import ProjectFields
from nozzlebook.sync.records.spool import SpoolAdjustmentFields, SpoolFields
from nozzlebook.sync.records.todo import TodoFields

# Mirrors CHILD_RELATIONS in src/domain/records/recordTypes.ts.
PARENT_TYPE_BY_CHILD_TYPE = {
    "photo": "printJob",
    "spoolAdjustment": "spool",
    "maintenance": "printer",
}


class RecordEnvelope(RecordSchema):
    type: str
    id: Id
    created_at: Instant
    updated_at: Instant
    write_id: Id
    deleted_at: Instant | None
    data: RecordSchema | None

    @model_validator(mode="after")
    def validate_purged_state(self) -> Self:
        if self.data is None and self.deleted_at is None:
            raise ValueError("data may be null only if deletedAt is set")
        return self

    def get_parent_id(self) -> str | None:
        match self.data:
            case PhotoFields():
                return self.data.print_job_id
            case SpoolAdjustmentFields():
                return self.data.spool_id
            case MaintenanceFields():
                return self.data.printer_id
            case _:
                return None


class CostSettingsRecord(RecordEnvelope):
    type: Literal["costSettings"]
    data: CostSettingsFields | None


class PrinterRecord(RecordEnvelope):
    type: Literal["printer"]
    data: PrinterFields | None


class SpoolRecord(RecordEnvelope):
    type: Literal["spool"]
    data: SpoolFields | None


class ProjectRecord(RecordEnvelope):
    type: Literal["project"]
    data: ProjectFields | None


class TodoRecord(RecordEnvelope):
    type: Literal["todo"]
    data: TodoFields | None


class PrintJobRecord(RecordEnvelope):
    type: Literal["printJob"]
    data: PrintJobFields | None


class SpoolAdjustmentRecord(RecordEnvelope):
    type: Literal["spoolAdjustment"]
    data: SpoolAdjustmentFields | None


class MaintenanceRecord(RecordEnvelope):
    type: Literal["maintenance"]
    data: MaintenanceFields | None


class PhotoRecord(RecordEnvelope):
    type: Literal["photo"]
    data: PhotoFields | None


# A named alias becomes its own component in the OpenAPI document.
SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        CostSettingsRecord
        | PrinterRecord
        | SpoolRecord
        | ProjectRecord
        | TodoRecord
        | PrintJobRecord
        | SpoolAdjustmentRecord
        | MaintenanceRecord
        | PhotoRecord,
        Field(discriminator="type"),
    ],
)
