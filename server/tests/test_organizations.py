from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from app.organizations.changes import begin_change
from tests.builders import create_account, get_invite_code, read_error, read_json
from tests.content_builders import create_item, create_medication, delete_item, read_invalid_fields


def update_settings(admin, **settings):
    return admin.put(f"/organizations/{admin.org_id}", json={"settings": settings})


def test_creator_becomes_admin(admin):
    assert read_json(admin.get("/me"))["member"]["role"] == "admin"


def test_user_without_organization_has_no_membership(client):
    assert read_error(create_account(client).get("/me")) == (404, "membership_not_found")


def test_member_does_not_get_invite_code(member):
    assert "inviteCode" not in read_json(member.get("/me"))["organization"]


def test_membership_costs_one_statement(member, executed_statements):
    executed_statements.clear()
    read_json(member.get("/me"))
    assert len(executed_statements) == 1


def test_invite_code_ignores_case_and_surrounding_spaces(client, admin):
    invite_code = f"  {get_invite_code(admin).lower()} "
    membership = read_json(create_account(client).post("/join", json={"inviteCode": invite_code}))
    assert membership["organization"]["id"] == admin.org_id


def test_refuses_rotated_invite_code(client, admin):
    invite_code = get_invite_code(admin)
    read_json(admin.post(f"/organizations/{admin.org_id}/invite-code"))
    response = create_account(client).post("/join", json={"inviteCode": invite_code})
    assert read_error(response) == (422, "invite_code_invalid")


def test_repeated_join_keeps_role(admin):
    membership = read_json(admin.post("/join", json={"inviteCode": get_invite_code(admin)}))
    assert membership["member"] == admin.membership["member"]


def test_refuses_second_membership(member, other_admin):
    response = member.post("/join", json={"inviteCode": get_invite_code(other_admin)})
    assert read_error(response) == (409, "already_member")


def test_concurrent_creation_stores_one_organization(client, database):
    account = create_account(client)
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda name: account.post("/organizations", json={"name": name}), "ABCD"
        )
    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert database.execute("SELECT count(*) FROM organizations").fetchone() == (1,)


def test_update_changes_only_sent_settings(admin):
    read_json(update_settings(admin, pediatricAgeLimitYears=12))
    organization = read_json(update_settings(admin, pediatricWeightLimitKg=36.5))
    assert organization["settings"] == {
        "pediatricAgeLimitYears": 12,
        "pediatricWeightLimitKg": 36.5,
        "arrest": None,
    }


@pytest.mark.parametrize("age_limit", [0, 22, 1.5, "15", True, None])
def test_refuses_invalid_age_limit(admin, age_limit):
    response = update_settings(admin, pediatricAgeLimitYears=age_limit)
    assert list(response.json()["fields"]) == ["settings.pediatricAgeLimitYears"]


def test_change_timestamp_is_stable_within_transaction(admin, run_in_transaction):
    async def begin_two_changes(session):
        return [await begin_change(session, UUID(admin.org_id)) for _ in range(2)]

    first_timestamp, second_timestamp = run_in_transaction(begin_two_changes)
    assert first_timestamp == second_timestamp


def test_change_timestamp_increases_when_clock_is_behind(admin, database, run_job):
    database.execute("UPDATE organizations SET changed_at = '2999-01-01T00:00:00Z'")

    async def commit_two_changes(session_factory):
        timestamps = []
        async with session_factory() as session:
            for _ in range(2):
                timestamps.append(await begin_change(session, UUID(admin.org_id)))
                await session.commit()
        return timestamps

    assert [timestamp.microsecond for timestamp in run_job(commit_two_changes)] == [1000, 2000]


def put_arrest_settings(admin, protocol, medication):
    arrest = {"protocolId": protocol["id"], "adultShockRowIds": [medication["doseRows"][0]["id"]]}
    return admin.put(f"/organizations/{admin.org_id}", json={"settings": {"arrest": arrest}})


def test_arrest_settings_refuse_the_records_of_another_organization(admin, other_admin):
    response = put_arrest_settings(admin, create_item(other_admin), create_medication(other_admin))

    assert read_invalid_fields(response) == {
        "settings.arrest.protocolId",
        "settings.arrest.adultShockRowIds",
    }


def test_arrest_settings_can_be_saved_again_after_their_dose_is_deleted(admin):
    protocol, medication = create_item(admin), create_medication(admin)
    read_json(put_arrest_settings(admin, protocol, medication))
    delete_item(admin, medication)

    assert put_arrest_settings(admin, protocol, medication).is_success
