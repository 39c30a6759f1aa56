from pydantic import Field

from nozzlebook.sync.records.fields import Money, RecordSchema


class CostRates(RecordSchema):
    kwh_price: Money
    labour_per_hour: Money
    markup_pct: float = Field(ge=0, le=10_000)
    failure_pct: float = Field(ge=0, le=100)


class CostSettingsFields(CostRates):
    currency: str = Field(pattern=r"^[A-Z]{3}$")
