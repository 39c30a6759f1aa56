import pytest

from dev.sample_records import FIELDS_BY_TYPE, build_record
from nozzlebook.sync.documents import RejectedRecordError, parse_record


@pytest.mark.parametrize("record_type", FIELDS_BY_TYPE)
def test_another_device_pulls_the_record_unchanged(device, other_device, record_type):
    record = build_record(record_type)

    device.push_records(record)

    assert other_device.pull_records() == [record]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"name": 'Würfel, "190°C"', "notes": "one\r\ntwo\\u0000\t{}"}, id="escapes"),
        pytest.param({"name": "'); DROP TABLE records; --"}, id="SQL"),
        pytest.param({"name": "\ud83d", "notes": "\\\ude00"}, id="lone surrogates"),
        pytest.param({"name": "😀" * 80}, id="80 astral code points"),
        pytest.param({"notes": "😀" * 4000, "failureNote": "😀" * 4000}, id="longest notes"),
        pytest.param({"name": " ", "notes": ""}, id="blank text"),
        pytest.param({"startedAt": "0000-01-01T00:00:00.000Z"}, id="year 0"),
        pytest.param({"startedAt": "2000-02-29T23:59:59.990Z"}, id="leap day"),
        pytest.param({"costTotal": 0.1 + 0.2, "costWear": 5e-324, "costPower": 1e300}, id="floats"),
    ],
)
def test_an_unusual_value_returns_unchanged(device, fields):
    record = build_record(**fields)

    device.push_records(record)

    assert device.pull_records() == [record]


def test_an_unknown_field_is_dropped(device):
    device.push_records(build_record("photo", localUri="file:///photo.jpg"))

    assert device.pull_records()[0]["data"] == FIELDS_BY_TYPE["photo"]


@pytest.mark.parametrize(
    ("record", "expected_path"),
    [
        (build_record(name="a\0b"), "data.name"),
        (build_record(name="x" * 81), "data.name"),
        (build_record(durationMin="120"), "data.durationMin"),
        (build_record(durationMin=1.5), "data.durationMin"),
        (build_record(costTotal=float("nan")), "data.costTotal"),
        (build_record(costTotal=10**400), "data.costTotal"),
        (build_record(costTotal=True), "data.costTotal"),
        (build_record(usages=[]), "data.usages"),
        (build_record("spool", colorHex="#FFF"), "data.colorHex"),
        (build_record("spool", purchasedOn="2100-02-29"), "data.purchasedOn"),
        (build_record("project", endDate="2025-12-31"), "endDate"),
        ({**build_record(), "updatedAt": "2026-01-01T10:00:00Z"}, "updatedAt"),
        ({**build_record(), "id": "AAAAAAAA-0000-4000-8000-000000000000"}, "printJob.id"),
        ({**build_record(), "data": None}, "deletedAt"),
        ({**build_record(), "type": "filament"}, "filament"),
    ],
)
def test_an_invalid_value_is_named(record, expected_path):
    with pytest.raises(RejectedRecordError, match=expected_path):
        parse_record(record)
