from uuid import UUID, uuid4

import pytest

from app.notifications.door_codes import contains_any_code
from app.notifications.service import create_notification
from tests.builders import read_error, read_json
from tests.content_builders import create_hospital, create_item, fetch_changes


def send_notification(admin, **fields):
    return admin.post("/notifications", json={"title": "Road closed", "body": "Use Elm."} | fields)


def create_protocol(admin, status: str) -> str:
    return create_item(admin, status=status)["id"]


def create_door_code(admin, code: str):
    create_hospital(admin, doorCodes=[{"label": "Bay", "code": code}])


def get_synced_notifications(account):
    return fetch_changes(account)["notifications"]


def put_push_token(account, token: str):
    read_json(account.put("/push-token", json={"token": token, "platform": "ios"}))


def test_notification_reaches_member_by_sync(admin, member):
    target_item_id = create_protocol(admin, "published")
    notification = read_json(send_notification(admin, targetItemId=target_item_id))
    assert get_synced_notifications(member) == [notification]


def test_notification_names_sender(admin):
    assert read_json(send_notification(admin))["sentByName"] == "Dana Okafor"


def test_notification_stays_in_its_organization(admin, other_admin):
    read_json(send_notification(admin))
    assert get_synced_notifications(other_admin) == []


def test_notification_reaches_only_chosen_recipients(admin, member, run_in_transaction):
    recipient_user_ids = [UUID(member.user_id)]
    run_in_transaction(
        lambda session: create_notification(
            session, UUID(admin.org_id), title="Due", body="", recipient_user_ids=recipient_user_ids
        )
    )
    assert [len(get_synced_notifications(account)) for account in (admin, member)] == [0, 1]


def test_refuses_draft_target(admin):
    response = send_notification(admin, targetItemId=create_protocol(admin, "draft"))
    assert read_error(response) == (422, "target_not_published")


def test_refuses_unknown_target(admin):
    response = send_notification(admin, targetItemId=str(uuid4()))
    assert read_error(response) == (422, "target_not_found")


def test_refuses_target_of_another_organization(admin, other_admin):
    response = send_notification(admin, targetItemId=create_protocol(other_admin, "published"))
    assert read_error(response) == (422, "target_not_found")


@pytest.mark.parametrize("field_name", ["title", "body"])
def test_refuses_door_code(admin, field_name):
    create_door_code(admin, "4821#")
    response = send_notification(admin, **{field_name: "The bay code is 4821"})
    assert list(response.json()["fields"]) == [field_name]


def test_ignores_door_codes_of_another_organization(admin, other_admin):
    create_door_code(other_admin, "4821#")
    assert send_notification(admin, body="Unit 4821 is back").status_code == 201


@pytest.mark.parametrize(
    ("code", "text", "is_expected"),
    [
        ("4821#", "Use 4821#.", True),
        ("4821#", "code:4-8-2-1", True),
        ("*48 21", "code4821", True),
        ("4821", "\uff14\uff18\uff12\uff11", True),
        ("EMS7", "try ems 7", True),
        ("1#", "press 1# twice", True),
        ("1#", "Station 1 is closed", False),
        ("4821#", "Order 148210 arrived", False),
        ("door", "Stay indoors", False),
        (" ", "Any text", False),
    ],
)
def test_detects_door_code(code, text, is_expected):
    assert contains_any_code(text, {code}) is is_expected


def test_push_token_replaces_previous_token_of_device(member, database):
    put_push_token(member, "first")
    put_push_token(member, "second")
    assert database.execute("SELECT token FROM push_tokens").fetchall() == [("second",)]


def test_sign_out_drops_push_token(member, database):
    put_push_token(member, "first")
    read_json(member.post("/auth/logout", json={"refreshToken": member.tokens["refreshToken"]}))
    assert database.execute("SELECT token FROM push_tokens").fetchall() == []


def test_a_repeated_id_returns_the_stored_notification(admin):
    first = read_json(send_notification(admin, id=str(uuid4())))

    repeated = read_json(send_notification(admin, id=first["id"]))

    assert fetch_changes(admin)["notifications"] == [first] == [repeated]


def test_refuses_the_id_of_another_organizations_notification(admin, other_admin):
    notification_id = read_json(send_notification(other_admin))["id"]

    assert read_error(send_notification(admin, id=notification_id)) == (404, "not_found")
