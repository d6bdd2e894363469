import pytest

from tests.builders import (
    PASSWORD,
    create_member,
    get_invite_code,
    read_error,
    read_json,
    sign_in_again,
)
from tests.content_builders import (
    build_link,
    create_hospital,
    create_item,
    create_medication,
    put_pending_change,
    put_pin,
)
from tests.document_builders import upload_pdf

NEW_PASSWORD = "a different password"


def change_password(account, current_password: str = PASSWORD):
    passwords = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.put("/account/password", json=passwords)


@pytest.fixture(params=[("POST", "/leave"), ("DELETE", "/account")], ids=["leave", "delete"])
def exit_route(request) -> tuple[str, str]:
    return request.param


def test_new_name_appears_in_membership(member):
    read_json(member.put("/account", json={"displayName": " Sam Okoro "}))
    assert read_json(member.get("/me"))["member"]["displayName"] == "Sam Okoro"


def test_new_password_signs_in(client, member):
    read_json(change_password(member))
    credentials = {"email": member.email, "password": NEW_PASSWORD}
    assert client.post("/auth/login", json=credentials).status_code == 200


def test_password_change_requires_current_password(member):
    assert read_error(change_password(member, "incorrect")) == (422, "password_incorrect")


def test_password_change_revokes_only_other_devices(member):
    second_device = sign_in_again(member)
    read_json(change_password(member))
    assert [member.get("/me").status_code, second_device.get("/me").status_code] == [200, 401]


def test_leaving_ends_access_on_every_device(member):
    second_device = sign_in_again(member)
    read_json(member.post("/leave"))
    assert read_error(second_device.get("/me")) == (403, "member_removed")


def test_former_member_can_join_another_organization(member, other_admin):
    read_json(member.post("/leave"))
    read_json(member.post("/join", json={"inviteCode": get_invite_code(other_admin)}))
    assert read_json(member.get("/me"))["organization"]["id"] == other_admin.org_id


def test_last_admin_cannot_abandon_members(admin, member, exit_route):
    response = admin.request(*exit_route, params={"deletesOrganization": True})
    assert read_error(response) == (409, "last_admin")


def test_admin_can_exit_when_another_remains(admin, exit_route):
    second_admin = create_member(admin, role="admin")
    read_json(admin.request(*exit_route))
    roster = read_json(second_admin.get("/members"))
    assert [entry["id"] for entry in roster] == [second_admin.member_id]


def test_only_member_must_confirm_deleting_organization(admin, exit_route):
    assert read_error(admin.request(*exit_route)) == (409, "only_member")


def test_confirmed_exit_of_only_member_deletes_organization(admin, exit_route, database):
    protocol = create_item(admin, medicationLinks=[build_link(create_medication(admin))])
    read_json(put_pending_change(admin, protocol, title="Revised"))
    read_json(put_pin(admin, protocol["id"]))
    upload_pdf(admin, contentItemId=protocol["id"])
    create_hospital(admin)

    read_json(admin.request(*exit_route, params={"deletesOrganization": True}))
    assert database.execute("SELECT count(*) FROM organizations").fetchone() == (0,)


def test_content_outlives_its_deleted_author(admin):
    author = create_member(admin, role="admin")
    protocol = create_item(author)
    read_json(put_pin(author, protocol["id"]))
    read_json(author.delete("/account"))
    revisions = read_json(admin.get(f"/content/{protocol['id']}/revisions"))
    assert [revision["authorName"] for revision in revisions] == ["Former member"]


def test_deleted_account_loses_access(member):
    read_json(member.delete("/account"))
    assert read_error(member.get("/me")) == (401, "token_invalid")


def test_deleted_account_leaves_no_name_or_email(admin, database):
    member = create_member(admin, displayName="Erased Name", email="erased@example.com")
    read_json(member.delete("/account"))
    rows = database.execute("SELECT users::text FROM users UNION SELECT members::text FROM members")
    assert "erased" not in str(rows.fetchall()).lower()
