from typing import Literal

from pydantic import Field

from nozzlebook.schemas import Id
from nozzlebook.sync.records.fields import (
    CalendarDate,
    Money,
    Name,
    Note,
    Power,
    PrinterHours,
    RecordSchema,
)


class PrinterFields(RecordSchema):
    name: Name
    model: Name | None
    nozzle_mm: float = Field(ge=0.05, le=5)
    power_w: Power
    purchase_price: Money | None
    life_hours: float | None = Field(ge=1, le=1_000_000)
    maint_interval_h: float | None = Field(ge=1, le=1_000_000)
    initial_hours: PrinterHours | None
    archived: bool


class MaintenanceFields(RecordSchema):
    printer_id: Id
    date: CalendarDate
    type: Literal["nozzleChange", "bedLevelling", "lubrication", "beltTension", "cleaning", "other"]
    cost: Money | None
    note: Note | None
    at_printer_hours: PrinterHours
