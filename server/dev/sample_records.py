"""Valid records of every type, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

JsonObject = dict[str, Any]

CREATED_AT = "2026-01-01T10:00:00.000Z"
REFERENCED_ID = "11111111-1111-4111-8111-111111111111"
COST_RATES = {"kwhPrice": 0.3, "labourPerHour": 20, "markupPct": 30, "failurePct": 10}
SPOOL_LABEL = {
    "spoolNumber": 41,
    "brand": "Prusament",
    "material": "PETG",
    "materialVariant": None,
    "colorName": "Jet Black",
    "colorHex": "#1A1A1A",
    "extraColorHexes": [],
}

FIELDS_BY_TYPE: dict[str, JsonObject] = {
    "costSettings": {"currency": "EUR", **COST_RATES},
    "printer": {
        "name": "Workshop printer",
        "model": "MK4S",
        "nozzleMm": 0.4,
        "powerW": 120,
        "purchasePrice": 799,
        "lifeHours": 5000,
        "maintIntervalH": 200,
        "initialHours": None,
        "archived": False,
    },
    "spool": {
        **SPOOL_LABEL,
        "netWeightG": 1000,
        "initialWeightG": 1000,
        "tareWeightG": 216,
        "lowThresholdG": 150,
        "price": 24.99,
        "purchasedOn": "2024-02-29",
        "location": "Dry box",
        "notes": None,
        "archived": False,
    },
    "project": {
        "name": "Chess set",
        "startDate": "2026-01-01",
        "endDate": None,
        "budget": 10,
        "status": "active",
        "notes": None,
    },
    "todo": {
        "title": "Pawns",
        "modelRef": None,
        "recipient": "Chess club",
        "dueDate": "2026-03-01",
        "quantity": 16,
        "spoolId": REFERENCED_ID,
        "projectId": None,
        "status": "planned",
        "estimatedWeightG": 6.5,
        "estimatedDurationMin": 25,
        "estimatedLabourDurationMin": 5,
        "agreedPrice": None,
        "paidOn": None,
    },
    "printJob": {
        "name": "Cable clip",
        "startedAt": CREATED_AT,
        "durationMin": 120,
        "labourDurationMin": 10,
        "printerId": REFERENCED_ID,
        "printerName": "Workshop printer",
        "projectId": None,
        "todoId": None,
        "outcome": "success",
        "failureNote": None,
        "rating": 5,
        "notes": "Brim on, seam at the rear.",
        "usages": [
            {
                "id": REFERENCED_ID,
                "spoolId": REFERENCED_ID,
                "grams": 50,
                "recordedAt": CREATED_AT,
                "pricePerGram": 0.02499,
                "spool": SPOOL_LABEL,
            }
        ],
        "rates": {**COST_RATES, "powerW": 120, "wearPerHour": 0.1598},
        "layerMm": 0.2,
        "nozzleC": 240,
        "bedC": 85,
        "speedMms": 120,
        "infillPct": 15,
        "costFilament": 1.25,
        "costPower": 0.07,
        "costWear": 0.32,
        "costTotal": 1.64,
        "suggestedPrice": 6.68,
    },
    "spoolAdjustment": {
        "spoolId": REFERENCED_ID,
        "reason": "weighed",
        "at": CREATED_AT,
        "deltaG": -20,
        "baselineWeightG": 980,
        "includedPrintJobIds": [REFERENCED_ID],
    },
    "maintenance": {
        "printerId": REFERENCED_ID,
        "date": "2026-01-01",
        "type": "nozzleChange",
        "cost": 12,
        "note": None,
        "atPrinterHours": 1850,
    },
    "photo": {
        "printJobId": REFERENCED_ID,
        "remoteId": None,
        "width": 1600,
        "height": 1200,
        "sortIndex": 0,
    },
}


def build_record(record_type: str = "printJob", **fields: object) -> JsonObject:
    """Return a new record whose `data` holds the sample values, overridden by `fields`."""
    return {
        "type": record_type,
        "id": str(uuid4()),
        "createdAt": CREATED_AT,
        "updatedAt": CREATED_AT,
        "writeId": str(uuid4()),
        "deletedAt": None,
        "data": {**FIELDS_BY_TYPE[record_type], **fields},
    }


def build_records(record_count: int) -> list[JsonObject]:
    return [build_record() for _ in range(record_count)]
