"""The committed openapi.json, checked against the code and against the running server."""

import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from fanfare.commands.export_openapi import OPENAPI_PATH, render_openapi

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "run `poetry run export-openapi`"


@schema.parametrize()
@hypothesis.settings(max_examples=60)
def test_generated_requests_get_documented_responses(case, device):
    # All cases share the fixture, and an earlier case may have revoked its token.
    if device.get("/entitlement").status_code == 401:
        device.reset_rate_limits()
        device.sign_in()

    case.call_and_validate(
        base_url=str(device.base_url),
        headers={"Authorization": device.headers["Authorization"]},
        checks=CHECKS,
    )
