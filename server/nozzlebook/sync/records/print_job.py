from typing import Literal

from pydantic import Field

from nozzlebook.schemas import Id
from nozzlebook.sync.records.cost_settings import CostRates
from nozzlebook.sync.records.fields import (
    CalculatedMoney,
    Duration,
    Instant,
    LabourDuration,
    Name,
    Note,
    Power,
    RecordSchema,
    UsageWeight,
)
from nozzlebook.sync.records.spool import SpoolLabel


class SpoolUsage(RecordSchema):
    id: Id
    spool_id: Id
    grams: UsageWeight
    recorded_at: Instant
    price_per_gram: CalculatedMoney
    spool: SpoolLabel


class PrintRates(CostRates):
    power_w: Power
    wear_per_hour: CalculatedMoney


class PrintJobFields(RecordSchema):
    name: Name
    started_at: Instant
    duration_min: Duration
    labour_duration_min: LabourDuration | None
    printer_id: Id
    printer_name: Name
    project_id: Id | None
    todo_id: Id | None
    outcome: Literal["success", "partial", "failed"]
    failure_note: Note | None
    rating: int | None = Field(ge=1, le=5)
    notes: Note | None
    usages: list[SpoolUsage] = Field(min_length=1, max_length=32)
    rates: PrintRates
    layer_mm: float | None = Field(ge=0.01, le=5)
    nozzle_c: float | None = Field(ge=0, le=600)
    bed_c: float | None = Field(ge=0, le=300)
    speed_mms: float | None = Field(ge=1, le=2000)
    infill_pct: float | None = Field(ge=0, le=100)
    cost_filament: CalculatedMoney
    cost_power: CalculatedMoney
    cost_wear: CalculatedMoney
    cost_total: CalculatedMoney
    suggested_price: CalculatedMoney


class PhotoFields(RecordSchema):
    print_job_id: Id
    remote_id: Id | None
    width: int = Field(ge=1, le=1600)
    height: int = Field(ge=1, le=1600)
    sort_index: int = Field(ge=0, le=1000)
