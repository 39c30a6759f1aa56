"""Generated input gets a documented response and never a server error."""

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.sample_records import FIELDS_BY_TYPE, build_record
from nozzlebook.app import create_api
from tests.support.helpers import UNLIMITED_RATE

OPERATIONS_WITH_INPUT = [
    (method, path)
    for path, operations in create_api().api_doc["paths"].items()
    for method, operation in operations.items()
    if operation.get("parameters") or operation.get("requestBody")
]

texts = st.text(st.characters(exclude_categories=[]) | st.sampled_from("\0\ud83d\ude00"))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: st.lists(children) | st.dictionaries(texts, children),
    max_leaves=5,
)


@st.composite
def mutated_records(draw):
    record = build_record(draw(st.sampled_from(list(FIELDS_BY_TYPE))))
    target = draw(st.sampled_from([record, record["data"]]))
    target[draw(st.sampled_from(list(target)))] = draw(json_values)
    return record


@pytest.fixture
def backend(start_backend):
    return start_backend(
        code_request_rate_per_ip=UNLIMITED_RATE,
        code_verification_rate_per_ip=UNLIMITED_RATE,
        request_rate_per_account=UNLIMITED_RATE,
    )


@pytest.mark.parametrize(("method", "path"), OPERATIONS_WITH_INPUT)
@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
def test_a_generated_request_gets_a_documented_response(backend, device, method, path, mode):
    schema = schemathesis.openapi.from_dict(backend.app.api_doc)
    schema.app = backend.app

    @settings(max_examples=15)
    @given(schema[path][method].as_strategy(generation_mode=mode))
    def check_case(case):
        case.call_and_validate(
            headers={"Authorization": f"Bearer {device.token}"},
            checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
        )

    check_case()


@settings(max_examples=60)
@given(records=st.lists(mutated_records(), min_size=1, max_size=10))
def test_every_mutated_record_gets_a_result(device, records):
    assert len(device.push_records(*records)) == len(records)


@settings(max_examples=40)
@given(
    path=st.sampled_from(["/auth/request", "/auth/verify", "/entitlement", "/sync/push"]),
    value=json_values,
)
def test_arbitrary_field_values_are_refused(device, path, value):
    body = dict.fromkeys(
        ["email", "code", "receipt", "schemaVersion", "datasetId", "records"], value
    )

    assert device.send_request("POST", path, body).is_client_error
