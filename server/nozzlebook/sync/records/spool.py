from typing import Literal

from pydantic import Field

from nozzlebook.schemas import Id
from nozzlebook.sync.records.fields import (
    CalendarDate,
    ColorHex,
    Instant,
    Money,
    Name,
    Note,
    RecordSchema,
    SpoolWeight,
)


class SpoolLabel(RecordSchema):
    spool_number: int = Field(ge=1, le=999_999_999)
    brand: Name
    material: Literal["PLA", "PETG", "ABS", "ASA", "TPU", "Nylon", "PC", "Other"]
    material_variant: Name | None
    color_name: Name
    color_hex: ColorHex
    extra_color_hexes: list[ColorHex] = Field(max_length=3)


class SpoolFields(SpoolLabel):
    net_weight_g: float = Field(ge=0.1, le=25_000)
    initial_weight_g: SpoolWeight
    tare_weight_g: SpoolWeight | None
    low_threshold_g: SpoolWeight
    price: Money
    purchased_on: CalendarDate | None
    location: Name | None
    notes: Note | None
    archived: bool


class SpoolAdjustmentFields(RecordSchema):
    spool_id: Id
    reason: Literal["weighed", "manual", "refill"]
    at: Instant
    delta_g: float
    baseline_weight_g: float = Field(ge=0)
    included_print_job_ids: list[Id] = Field(fail_fast=True)
