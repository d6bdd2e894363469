"""Behaviour that every route shares."""

import logging
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import make_url

from app.logs import format_exception
from app.main import create_app
from app.settings import Settings
from tests.builders import PASSWORD, build_registration, create_admin, read_error
from tests.databases import build_database_url

JSON_HEADERS = {"Content-Type": "application/json"}
ORIGIN = "https://preview.example.com"


def rebuild_settings(settings: Settings, **overrides) -> Settings:
    return Settings(_env_file=None, **(settings.model_dump() | overrides))


@pytest.fixture(scope="module")
def client_without_database(settings):
    app = create_app(rebuild_settings(settings, database_url=build_database_url("jumpbag_absent")))
    with TestClient(app) as client:
        yield client


def test_health_reports_database(client):
    assert client.get("/health").json() == {"status": "ok", "database": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_is_503(client_without_database, member, path):
    response = client_without_database.get(path, headers=member.headers)
    assert read_error(response) == (503, "database_unavailable")


def test_refresh_during_database_outage_is_503(client_without_database):
    response = client_without_database.post("/auth/refresh", json={"refreshToken": "token"})
    assert read_error(response) == (503, "database_unavailable")


def test_recovers_after_database_drops_connections(settings, member, database):
    url = make_url(settings.database_url).update_query_dict({"application_name": "dropped"})
    database_url = url.render_as_string(hide_password=False)
    with TestClient(create_app(rebuild_settings(settings, database_url=database_url))) as worker:
        worker.get("/health")
        database.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'dropped'"
        )
        responses = [worker.get("/me", headers=member.headers) for _ in range(2)]
    assert [response.status_code for response in responses] == [503, 200]


def test_private_data_is_not_cacheable(member):
    assert member.get("/me").headers["Cache-Control"] == "no-store"


def test_cross_origin_is_off_by_default(client):
    response = client.get("/health", headers={"Origin": ORIGIN})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_allows_configured_origin(settings):
    app = create_app(rebuild_settings(settings, cors_origins=f"https://example.com, {ORIGIN}"))
    response = TestClient(app).get("/open", headers={"Origin": ORIGIN})
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


def test_unknown_route_has_error_shape(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_refuses_json_body_over_1_mb(client, is_chunked):
    body = b" " * (1024 * 1024 + 1)
    content = iter([body]) if is_chunked else body
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)
    assert read_error(response) == (413, "body_too_large")


def test_a_form_gets_no_larger_limit_on_a_json_route(client):
    response = client.post(f"/documents/{uuid4()}/split", files={"file": bytes(1024 * 1024)})
    assert read_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "body", [b"{", b"[" * 100_000, b"\xff", b'{"refreshToken": "\\ud800"}'], ids=range(4)
)
def test_malformed_json_is_client_error(client, body):
    assert client.post("/auth/refresh", content=body, headers=JSON_HEADERS).is_client_error


def test_field_errors_use_camel_case_paths(client):
    response = client.post("/auth/register", json=build_registration(displayName="x" * 201))
    assert response.json()["fields"] == {"displayName": "Use at most 200 characters."}


def test_log_carries_request_id(client, caplog):
    with caplog.at_level(logging.INFO, "app"):
        response = client.get("/health")
    request_ids = [record.request_id for record in caplog.records if record.name.startswith("app")]
    assert response.headers["X-Request-Id"] in request_ids


def test_log_holds_no_credentials(client, caplog):
    with caplog.at_level(logging.INFO, "app"):
        admin = create_admin(client)
    credentials = [PASSWORD, admin.tokens["sessionToken"], admin.tokens["refreshToken"]]
    assert "/auth/register" in caplog.text
    assert [credential for credential in credentials if credential in caplog.text] == []


def test_logged_database_error_omits_row_values(database):
    door_code = "4821#"
    with pytest.raises(psycopg.IntegrityError) as raised:
        database.execute("INSERT INTO rate_limit_counters (key) VALUES (%s)", [door_code])
    assert door_code not in format_exception(raised.value)


@pytest.mark.parametrize("secret", ["", "short", "x" * 64, "changeme-0123456789abcdef0123456789"])
def test_refuses_weak_jwt_secret(settings, secret):
    with pytest.raises(ValidationError, match="JWT_SECRET"):
        rebuild_settings(settings, jwt_secret=secret)
