from typing import Literal

from pydantic import Field

from nozzlebook.schemas import Id
from nozzlebook.sync.records.fields import (
    CalendarDate,
    Duration,
    LabourDuration,
    ModelReference,
    Money,
    Name,
    RecordSchema,
    UsageWeight,
)


class TodoFields(RecordSchema):
    title: Name
    model_ref: ModelReference | None
    recipient: Name | None
    due_date: CalendarDate | None
    quantity: int = Field(ge=1, le=9999)
    spool_id: Id | None
    project_id: Id | None
    status: Literal["planned", "printing", "done", "delivered", "cancelled"]
    estimated_weight_g: UsageWeight | None
    estimated_duration_min: Duration | None
    estimated_labour_duration_min: LabourDuration | None
    agreed_price: Money | None
    paid_on: CalendarDate | None
