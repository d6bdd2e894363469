from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from app.auth import rate_limits, tokens
from app.auth.jobs import delete_expired_credentials
from tests.builders import (
    PASSWORD,
    build_registration,
    create_account,
    create_member,
    read_error,
    read_json,
    sign_in_again,
)


def post_login(client: TestClient, email: str, password: str = PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_refresh(account):
    refresh_token = account.tokens["refreshToken"]
    return account.client.post("/auth/refresh", json={"refreshToken": refresh_token})


def sign_out(account):
    refresh_token = account.tokens["refreshToken"]
    read_json(account.client.post("/auth/logout", json={"refreshToken": refresh_token}))


def set_idle_days(database, day_count: int):
    database.execute("UPDATE sign_ins SET last_used_at = now() - %s", [timedelta(days=day_count)])


def test_email_ignores_case_and_surrounding_spaces(client):
    account = create_account(client, email="Medic@Example.com")
    assert read_json(post_login(client, " MEDIC@example.COM "))["userId"] == account.user_id


def test_refuses_duplicate_email(client):
    create_account(client, email="medic@example.com")
    response = client.post("/auth/register", json=build_registration(email="MEDIC@example.com"))
    assert read_error(response) == (409, "email_taken")


@pytest.mark.parametrize("password", ["1234567", "x" * 73, "é" * 37, "12345678\x00"])
def test_refuses_invalid_new_password(client, password):
    response = client.post("/auth/register", json=build_registration(password=password))
    assert list(response.json()["fields"]) == ["password"]


@pytest.mark.parametrize("password", ["12345678", "é" * 36])
def test_accepts_password_at_length_limit(client, password):
    account = create_account(client, password=password)
    assert post_login(client, account.email, password).status_code == 200


@pytest.mark.parametrize("password", ["incorrect password", "", "x" * 100])
def test_refuses_incorrect_password(client, password):
    response = post_login(client, create_account(client).email, password)
    assert read_error(response) == (401, "credentials_invalid")


def test_unknown_email_is_answered_like_incorrect_password(client):
    assert read_error(post_login(client, "nobody@example.com")) == (401, "credentials_invalid")


def test_expired_session_token_is_401(client, monkeypatch):
    monkeypatch.setattr(tokens, "SESSION_TOKEN_LIFETIME", timedelta(seconds=-1))
    assert read_error(create_account(client).get("/me")) == (401, "token_invalid")


def test_refresh_can_be_repeated_after_lost_reply(member, database):
    read_json(post_refresh(member))
    set_idle_days(database, 1)
    member.tokens = read_json(post_refresh(member))
    assert member.get("/me").status_code == 200


def test_refresh_token_expires_180_days_after_last_use(member, database):
    set_idle_days(database, 181)
    assert read_error(post_refresh(member)) == (401, "token_invalid")


def test_refresh_extends_refresh_token(client, database):
    account = create_account(client)
    set_idle_days(database, 179)
    read_json(post_refresh(account))
    query = "SELECT last_used_at > now() - interval '1 day' FROM sign_ins"
    assert database.execute(query).fetchall() == [(True,)]


def test_refresh_token_is_stored_hashed(client, database):
    account = create_account(client)
    (row_text,) = database.execute("SELECT sign_ins::text FROM sign_ins").fetchone()
    assert account.tokens["refreshToken"] not in row_text


def test_sign_out_revokes_both_tokens(member):
    sign_out(member)
    assert [post_refresh(member).status_code, member.get("/me").status_code] == [401, 401]


def test_sign_out_keeps_other_devices(member):
    second_device = sign_in_again(member)
    sign_out(member)
    assert second_device.get("/me").status_code == 200


def test_limits_concurrent_password_guesses_per_account(client):
    email = create_account(client).email
    with ThreadPoolExecutor(15) as executor:
        responses = executor.map(lambda _: post_login(client, email, "incorrect"), range(15))
    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


def test_rate_limit_ends_with_its_window(client, database):
    email = create_account(client).email
    for _ in range(11):
        post_login(client, email, "incorrect")
    database.execute("UPDATE rate_limit_counters SET expires_at = now()")
    assert post_login(client, email).status_code == 200


def test_limits_failures_per_address(client, monkeypatch):
    monkeypatch.setattr(rate_limits, "ADDRESS_ATTEMPT_LIMIT", 2)
    responses = [post_login(client, f"medic{index}@example.com") for index in range(3)]
    assert [response.status_code for response in responses] == [401, 401, 429]


def test_successful_sign_ins_do_not_count_toward_limit(client):
    email = create_account(client).email
    assert {post_login(client, email).status_code for _ in range(12)} == {200}


def test_station_of_120_joins_from_one_address(admin):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: create_member(admin), range(120)))
    assert len(read_json(admin.get("/members"))) == 121


def test_cleanup_deletes_only_expired_sign_ins(client, database, run_job):
    create_account(client)
    set_idle_days(database, 181)
    active_account = create_account(client)
    run_job(delete_expired_credentials)
    user_ids = database.execute("SELECT user_id::text FROM sign_ins").fetchall()
    assert user_ids == [(active_account.user_id,)]
