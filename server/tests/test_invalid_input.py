"""Seeded property tests of every write route in the OpenAPI document.

`pytest tests/test_invalid_input.py --hypothesis-profile exhaustive` tries every combination.
"""

from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from urllib.parse import quote

import pytest
from fastapi.openapi.utils import get_openapi
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import text

from app.database import open_request_session
from app.main import ROUTERS
from tests.builders import Account, create_account
from tests.content_builders import Json
from tests.databases import read_tables
from tests.request_fields import (
    INVALID_TEXTS,
    encode_body,
    get_invalid_values,
    list_fields,
    list_unusual_values,
    resolve_schema,
)
from tests.route_table import ROUTES, Access, Records

JSON_TYPE = "application/json"
FORM_TYPE = "multipart/form-data"
MALFORMED_FORMS = {
    "no boundary": (FORM_TYPE, b"--b--"),
    "no part": (f"{FORM_TYPE}; boundary=b", b"text"),
    "malformed header": (f"{FORM_TYPE}; boundary=b", b"--b\r\n\x00\r\n\r\ntext\r\n--b--"),
    "unnamed part": (f"{FORM_TYPE}; boundary=b", b"--b\r\nA: b\r\n\r\ntext\r\n--b--"),
    "oversized boundary": (f"{FORM_TYPE}; boundary={'b' * 5000}", b"--b--"),
    "JSON": (JSON_TYPE, b"{}"),
}

OPENAPI = get_openapi(
    title="Jumpbag", version="1", routes=[route for router in ROUTERS for route in router.routes]
)
WRITE_OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
    if method != "get"
}


@cache
def get_body_schemas(media_type: str) -> dict[str, Json]:
    return {
        route: resolve_schema(content[media_type]["schema"], OPENAPI)
        for route, operation in WRITE_OPERATIONS.items()
        if media_type in (content := operation.get("requestBody", {}).get("content", {}))
    }


@dataclass
class ValidRequest:
    caller: Account
    method: str
    path_template: str
    path_parameters: Json
    options: Json

    def send(self, path_parameters: Json | None = None, **options):
        path = self.path_template.format_map(self.path_parameters | (path_parameters or {}))
        return self.caller.request(self.method, path, **options)

    def send_json(self, field, value_json: str):
        body = encode_body(self.options.get("json", {}), field, value_json)
        return self.send(content=body, headers={"Content-Type": JSON_TYPE})


@pytest.fixture
def records(admin, sent_mails, skip_extraction) -> Records:
    return Records(admin, sent_mails)


@pytest.fixture
def valid_request(route, records) -> ValidRequest:
    access = next(access for access, routes in ROUTES.items() if route in routes)
    is_joining = access == Access.JOINING_USER
    caller = create_account(records.admin.client) if is_joining else records.admin
    method, path_template = route.split()
    path_parameters = {
        parameter["name"]: records.get_path_parameter(parameter["name"])
        for parameter in WRITE_OPERATIONS[route].get("parameters", [])
        if parameter["in"] == "path"
    }
    options = ROUTES[access][route](records)
    return ValidRequest(caller, method, path_template, path_parameters, options)


@pytest.fixture
def roll_back_requests(app):
    """Make each request end in a rollback, so that every example starts from the same state."""

    async def open_discarded_session():
        async with app.state.session_factory() as session:
            yield session
            await session.flush()
            await session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))

    app.dependency_overrides[open_request_session] = open_discarded_session
    yield
    app.dependency_overrides.clear()


@contextmanager
def expect_nothing_stored(database):
    tables_before = read_tables(database)
    yield
    assert read_tables(database) == tables_before


def assert_refused(response) -> None:
    assert response.is_client_error, f"{response.status_code} {response.text[:200]}"
    assert response.json()["code"] not in ("token_invalid", "rate_limited")


@pytest.mark.parametrize("route", get_body_schemas(JSON_TYPE))
def test_refuses_an_invalid_json_field(route, valid_request, database):
    @given(st.sampled_from(list_fields(get_body_schemas(JSON_TYPE)[route])), st.data())
    def check_field(field, data):
        values = get_invalid_values(field)
        value_name = data.draw(st.sampled_from(list(values)))
        assert_refused(valid_request.send_json(field, values[value_name]))

    with expect_nothing_stored(database):
        check_field()


@pytest.mark.parametrize("route", get_body_schemas(JSON_TYPE))
def test_an_unusual_json_field_is_no_server_error(
    route, valid_request, records, other_admin, database, roll_back_requests
):
    record_ids = [records.admin.org_id, other_admin.org_id]

    @given(st.sampled_from(list_fields(get_body_schemas(JSON_TYPE)[route])), st.data())
    def check_field(field, data):
        database.execute("DELETE FROM rate_limit_counters")
        value_json = data.draw(st.sampled_from(list_unusual_values(field, record_ids)))
        assert not valid_request.send_json(field, value_json).is_server_error

    check_field()


@pytest.mark.parametrize("route", get_body_schemas(FORM_TYPE))
def test_refuses_an_invalid_form_field(route, valid_request, database):
    values = INVALID_TEXTS | {"oversized text": "x" * 300_000}
    with expect_nothing_stored(database):
        for name in get_body_schemas(FORM_TYPE)[route]["properties"]:
            for value in values.values():
                parts = valid_request.options["files"] | {name: (None, value)}
                assert_refused(valid_request.send(files=parts))


@pytest.mark.parametrize("route", get_body_schemas(FORM_TYPE))
def test_refuses_a_malformed_form(route, valid_request, database):
    with expect_nothing_stored(database):
        for media_type, body in MALFORMED_FORMS.values():
            assert_refused(valid_request.send(content=body, headers={"Content-Type": media_type}))


@pytest.mark.parametrize(
    "route", [route for route, operation in WRITE_OPERATIONS.items() if "parameters" in operation]
)
def test_refuses_an_invalid_url_parameter(route, valid_request, database):
    with expect_nothing_stored(database):
        for parameter in WRITE_OPERATIONS[route]["parameters"]:
            for value in INVALID_TEXTS.values():
                name, is_in_path = parameter["name"], parameter["in"] == "path"
                change = (
                    {"path_parameters": {name: quote(value)}}
                    if is_in_path
                    else {"params": {name: value}}
                )
                assert_refused(valid_request.send(**valid_request.options | change))
