from typing import Literal, Self

from pydantic import model_validator

from nozzlebook.sync.records.fields import CalendarDate, Money, Name, Note, RecordSchema


class ProjectFields(RecordSchema):
    name: Name
    start_date: CalendarDate | None
    end_date: CalendarDate | None
    budget: Money | None
    status: Literal["active", "done", "archived"]
    notes: Note | None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.start_date and self.end_date and self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self
