from concurrent.futures import ThreadPoolExecutor

from tests.builders import create_member, get_invite_code, read_error, read_json


def set_role(admin, member, role: str):
    return admin.put(f"/members/{member.member_id}", json={"role": role})


def remove_member(admin, member):
    return admin.delete(f"/members/{member.member_id}")


def test_roster_lists_active_members_of_own_organization(admin, member, other_admin):
    read_json(remove_member(admin, create_member(admin)))
    roster = read_json(admin.get("/members"))
    assert [entry["id"] for entry in roster] == [admin.member_id, member.member_id]


def test_invitation_carries_invite_code(admin, sent_mails):
    read_json(admin.post("/members", json={"email": "recruit@example.com"}))
    assert [(mail.recipient, mail.link_url) for mail in sent_mails] == [
        ("recruit@example.com", f"https://jumpbag.example.com/open#code={get_invite_code(admin)}")
    ]


def test_refuses_invitation_of_existing_member(admin, member):
    response = admin.post("/members", json={"email": member.email.upper()})
    assert read_error(response) == (409, "already_member")


def test_promotion_applies_to_existing_session_token(admin, member):
    read_json(set_role(admin, member, "admin"))
    assert member.get("/members").status_code == 200


def test_demotion_applies_to_existing_session_token(admin):
    second_admin = create_member(admin, role="admin")
    read_json(set_role(admin, second_admin, "member"))
    assert read_error(second_admin.get("/members")) == (403, "admin_required")


def test_removed_member_gets_403(admin, member):
    read_json(remove_member(admin, member))
    assert read_error(member.get("/me")) == (403, "member_removed")


def test_removed_member_cannot_reuse_invite_code(admin, member):
    invite_code = get_invite_code(admin)
    read_json(remove_member(admin, member))
    response = member.post("/join", json={"inviteCode": invite_code})
    assert read_error(response) == (422, "invite_code_invalid")


def test_removed_admin_rejoins_as_member(admin):
    former_admin = create_member(admin, role="admin")
    read_json(remove_member(admin, former_admin))
    response = former_admin.post("/join", json={"inviteCode": get_invite_code(admin)})
    assert read_json(response)["member"]["role"] == "member"


def test_last_admin_cannot_be_demoted(admin):
    assert read_error(set_role(admin, admin, "member")) == (409, "last_admin")


def test_last_admin_cannot_be_removed(admin):
    assert read_error(remove_member(admin, admin)) == (409, "last_admin")


def test_concurrent_mutual_demotion_leaves_one_admin(admin, database):
    second_admin = create_member(admin, role="admin")
    with ThreadPoolExecutor(2) as executor:
        list(executor.map(set_role, [admin, second_admin], [second_admin, admin], ["member"] * 2))
    assert database.execute("SELECT count(*) FROM members WHERE role = 'admin'").fetchone() == (1,)
