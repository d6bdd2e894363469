import re

import pytest

from tests.builders import create_admin, create_member, read_json
from tests.content_builders import create_hospital, create_medication, fetch_changes
from tests.route_table import PRIVATE_TEXT, ROUTES, Access, Records

ALLOWED = "allowed"
UNAUTHENTICATED = "401 token_invalid"
REMOVED = "403 member_removed"
NOT_ADMIN = "403 admin_required"
NOT_FOUND = "404 not_found"
HAS_ORGANIZATION = "409 already_member"

CALLERS = ("stranger", "removed member", "other admin", "member", "admin")

# One outcome for each of CALLERS. Admin routes add the admin, to prove that the request is valid.
EXPECTED_OUTCOMES = {
    Access.PUBLIC: (ALLOWED, ALLOWED, ALLOWED, ALLOWED),
    Access.USER: (UNAUTHENTICATED, ALLOWED, ALLOWED, ALLOWED),
    Access.JOINING_USER: (UNAUTHENTICATED, ALLOWED, HAS_ORGANIZATION, HAS_ORGANIZATION),
    Access.MEMBER: (UNAUTHENTICATED, REMOVED, ALLOWED, ALLOWED),
    Access.MEMBER_OF_OWNER: (UNAUTHENTICATED, REMOVED, NOT_FOUND, ALLOWED),
    Access.ADMIN: (UNAUTHENTICATED, REMOVED, ALLOWED, NOT_ADMIN, ALLOWED),
    Access.ADMIN_OF_OWNER: (UNAUTHENTICATED, REMOVED, NOT_FOUND, NOT_ADMIN, ALLOWED),
}
OUTSIDERS = CALLERS[:3]

TABLE = [(route, access) for access, routes in ROUTES.items() for route in routes]


@pytest.fixture
def callers(client, other_admin):
    admin = create_admin(client, PRIVATE_TEXT)
    create_medication(admin, title=PRIVATE_TEXT)
    create_hospital(admin, name=f"{PRIVATE_TEXT} General")
    removed_member = create_member(admin, role="admin")
    read_json(admin.delete(f"/members/{removed_member.member_id}"))
    accounts = (client, removed_member, other_admin, create_member(admin), admin)
    return dict(zip(CALLERS, accounts, strict=True))


def describe_outcome(response) -> str:
    return ALLOWED if response.is_success else f"{response.status_code} {response.json()['code']}"


def read_records(admin) -> dict:
    return fetch_changes(admin) | {"syncedAt": None}


def test_table_lists_every_route(app):
    openapi_routes = [
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    ]
    assert sorted(route for route, _ in TABLE) == sorted(openapi_routes)


@pytest.mark.parametrize(("route", "access"), TABLE, ids=[route for route, _ in TABLE])
def test_route_admits_only_its_callers(route, access, callers, sent_mails):
    admin = callers["admin"]
    records = Records(admin, sent_mails)
    method, path_template = route.split()
    path = re.sub(
        r"{(\w+)}", lambda match: str(records.get_path_parameter(match[1])), path_template
    )
    expected_outcomes = dict(zip(CALLERS, EXPECTED_OUTCOMES[access], strict=False))
    request = ROUTES[access][route](records)
    records_before = read_records(admin)

    outcomes = {}
    for name in expected_outcomes:
        if access == Access.PUBLIC:
            # Tokens and addresses work once.
            request = ROUTES[access][route](Records(admin, sent_mails))
        response = callers[name].request(method, path, **request)
        outcomes[name] = describe_outcome(response)
        if name in OUTSIDERS:
            assert PRIVATE_TEXT not in response.text, name
        if name == OUTSIDERS[-1]:
            assert read_records(admin) == records_before

    assert outcomes == expected_outcomes
