from concurrent.futures import ThreadPoolExecutor

import pytest

from app.mail import Mail, Mailer, build_message
from tests.builders import PASSWORD, Account, read_error, read_json, request_magic_token


@pytest.fixture
def token(client, member, sent_mails) -> str:
    return request_magic_token(client, member.email, sent_mails)


def verify_token(sender, token: str):
    return sender.post("/auth/magic/verify", json={"token": token})


def get_login_status(account: Account) -> int:
    credentials = {"email": account.email, "password": PASSWORD}
    return account.client.post("/auth/login", json=credentials).status_code


def test_link_signs_in(client, member, token):
    member.tokens = read_json(verify_token(client, token))
    assert read_json(member.get("/me"))["member"]["id"] == member.member_id


def test_link_works_after_mail_scanner_opens_it(client, token, sent_mails):
    assert client.get(sent_mails[-1].link_url).status_code == 200
    assert verify_token(client, token).status_code == 200


def test_link_works_once_under_concurrent_use(client, token):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: verify_token(client, token), range(4)))
    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["magic_link_used"] * 3


def test_link_expires_after_10_minutes(client, token, database):
    database.execute("UPDATE magic_links SET expires_at = expires_at - interval '10 minutes'")
    assert read_error(verify_token(client, token)) == (410, "magic_link_expired")


def test_refuses_unknown_token(client):
    assert read_error(verify_token(client, "unknown")) == (400, "magic_link_invalid")


def test_token_is_stored_hashed(token, database):
    assert token not in database.execute("SELECT magic_links::text FROM magic_links").fetchone()[0]


def test_unknown_address_is_accepted_without_mail(client, sent_mails):
    response = client.post("/auth/magic", json={"email": "nobody@example.com"})
    assert (response.status_code, sent_mails) == (202, [])


def test_smtp_outage_is_reported_for_every_address(client, member, monkeypatch):
    def refuse_connection(*_):
        raise ConnectionRefusedError

    monkeypatch.setattr(Mailer, "send_mails_blocking", refuse_connection)
    errors = {
        read_error(client.post("/auth/magic", json={"email": email}))
        for email in (member.email, "nobody@example.com")
    }
    assert errors == {(424, "mail_unavailable")}


def test_limits_links_per_account(client, member, sent_mails):
    responses = [client.post("/auth/magic", json={"email": member.email}) for _ in range(6)]
    assert (responses[-1].status_code, len(sent_mails)) == (429, 5)


def test_first_link_ends_access_of_earlier_registrant(client, member, token):
    read_json(verify_token(client, token))
    assert [member.get("/me").status_code, get_login_status(member)] == [401, 401]


def test_first_link_opened_while_signed_in_keeps_password(member, token):
    read_json(verify_token(member, token))
    assert [member.get("/me").status_code, get_login_status(member)] == [200, 200]


def test_sign_in_of_another_account_does_not_keep_password(admin, member, token):
    read_json(verify_token(admin, token))
    assert get_login_status(member) == 401


def test_link_for_verified_address_keeps_password(client, member, token, sent_mails):
    read_json(verify_token(member, token))
    read_json(verify_token(client, request_magic_token(client, member.email, sent_mails)))
    assert get_login_status(member) == 200


def test_link_allows_one_password_reset_without_current_password(member, token):
    member.tokens = read_json(verify_token(member, token))
    responses = [member.put("/account/password", json={"newPassword": "x" * 8}) for _ in range(2)]
    assert [response.status_code for response in responses] == [204, 422]


def test_password_change_revokes_unused_link(client, member, token):
    passwords = {"currentPassword": PASSWORD, "newPassword": "replacement"}
    read_json(member.put("/account/password", json=passwords))
    assert read_error(verify_token(client, token)) == (400, "magic_link_invalid")


def test_names_stay_text_in_mail(settings):
    name = "<b>EMS</b>\r\nBcc: other@example.com"
    mail = Mail("medic@example.com", name, name, "Join", "https://example.com/open", "")
    message = build_message(mail, settings)
    assert message["Bcc"] is None
    assert "<b>" not in message.get_body(["html"]).get_content()
