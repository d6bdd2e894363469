"""Builders that create accounts and organizations through the API."""

from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

from fastapi.testclient import TestClient
from httpx2 import Response

PASSWORD = "correct horse battery"


def read_json(response: Response) -> Any:
    """Return the body of a successful response; fail with the body of any other."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def read_error(response: Response) -> tuple[int, str]:
    assert response.is_error, f"{response.status_code} {response.text}"
    return response.status_code, response.json()["code"]


@dataclass
class Account:
    """A signed-in user. The request methods take the arguments of `httpx2.Client.request`."""

    client: TestClient
    email: str
    tokens: dict[str, str]
    membership: dict[str, Any] = field(default_factory=dict)

    @property
    def user_id(self) -> str:
        return self.tokens["userId"]

    @property
    def member_id(self) -> str:
        return self.membership["member"]["id"]

    @property
    def org_id(self) -> str:
        return self.membership["organization"]["id"]

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.tokens['sessionToken']}"}

    def request(self, method: str, path: str, **options: Any) -> Response:
        headers = self.headers | options.pop("headers", {})
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path: str, **options: Any) -> Response:
        return self.request("GET", path, **options)

    def post(self, path: str, **options: Any) -> Response:
        return self.request("POST", path, **options)

    def put(self, path: str, **options: Any) -> Response:
        return self.request("PUT", path, **options)

    def delete(self, path: str, **options: Any) -> Response:
        return self.request("DELETE", path, **options)


def build_registration(**overrides: Any) -> dict[str, Any]:
    email = f"{uuid4().hex}@example.com"
    return {"email": email, "password": PASSWORD, "displayName": "Sam Rivera"} | overrides


def create_account(client: TestClient, **overrides: Any) -> Account:
    """Register a user who belongs to no organization."""
    registration = build_registration(**overrides)
    tokens = read_json(client.post("/auth/register", json=registration))
    return Account(client, registration["email"], tokens)


def create_admin(client: TestClient, organization_name: str = "Cedar Valley EMS") -> Account:
    """Register a user and create an organization that they administer."""
    admin = create_account(client, displayName="Dana Okafor")
    admin.membership = read_json(admin.post("/organizations", json={"name": organization_name}))
    return admin


def get_invite_code(admin: Account) -> str:
    return read_json(admin.get("/me"))["organization"]["inviteCode"]


def create_member(admin: Account, *, role: str = "member", **overrides: Any) -> Account:
    """Register a user and join the organization of `admin` with `role`."""
    member = create_account(admin.client, **overrides)
    member.membership = read_json(member.post("/join", json={"inviteCode": get_invite_code(admin)}))
    if role != "member":
        read_json(admin.put(f"/members/{member.member_id}", json={"role": role}))
    return member


def sign_in_again(account: Account) -> Account:
    """Sign `account` in on a second device."""
    credentials = {"email": account.email, "password": PASSWORD}
    tokens = read_json(account.client.post("/auth/login", json=credentials))
    return Account(account.client, account.email, tokens, account.membership)


def request_magic_token(client: TestClient, email: str, sent_mails: list[Any]) -> str:
    read_json(client.post("/auth/magic", json={"email": email}))
    return sent_mails[-1].link_url.partition("#token=")[2]
