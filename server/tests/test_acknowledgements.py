import csv
import io

import pytest

from tests.builders import create_member, read_error, read_json
from tests.content_builders import create_item, fetch_changes, get_item, update_item

REQUIRED = {"requiresAcknowledgement": True}


def build_path(item):
    return f"/content/{item['id']}/acknowledgements/{item['version']}"


def acknowledge(account, item):
    return read_json(account.put(build_path(item)))


def get_versions_read(admin, item):
    readers = read_json(admin.get(build_path(item)))["readers"]
    return {reader["memberId"]: reader["acknowledgedVersion"] for reader in readers}


@pytest.fixture
def item(admin):
    return create_item(admin, publication=REQUIRED)


def test_a_repeated_acknowledgement_is_recorded_once(member, item):
    first, second = acknowledge(member, item), acknowledge(member, item)

    assert first == second
    assert fetch_changes(member)["acknowledgements"] == [first]


def test_sync_carries_only_own_acknowledgements(admin, member, item):
    acknowledge(member, item)

    assert fetch_changes(admin)["acknowledgements"] == []


def test_the_report_shows_who_has_and_has_not_read(admin, member, other_admin, item):
    acknowledge(member, item)

    assert get_versions_read(admin, item) == {member.member_id: 1, admin.member_id: None}


def test_a_late_acknowledgement_does_not_cover_a_newer_version(admin, member, item):
    second_version = update_item(admin, item, publication=REQUIRED)

    acknowledge(member, item)

    assert get_versions_read(admin, item)[member.member_id] == 1
    assert get_versions_read(admin, second_version)[member.member_id] is None


def test_a_minor_edit_keeps_an_unread_change_for_that_member(admin, member, item):
    acknowledge(admin, item)

    update_item(admin, item)

    assert [change["version"] for change in get_item(member, item)["earlierUnreadChanges"]] == [1]
    assert get_item(admin, item)["earlierUnreadChanges"] == []


def test_acknowledging_a_later_version_covers_the_earlier_one(admin, member, item):
    acknowledge(member, update_item(admin, item))

    assert get_versions_read(admin, item)[member.member_id] == 2


def test_the_report_keeps_a_former_member_only_if_they_read_it(admin, member, item):
    other_member = create_member(admin)
    acknowledge(member, item)

    for account in (member, other_member):
        read_json(admin.delete(f"/members/{account.member_id}"))

    assert set(get_versions_read(admin, item)) == {admin.member_id, member.member_id}


def test_only_a_published_version_of_the_organization_can_be_acknowledged(
    admin, member, other_admin, item
):
    draft = create_item(admin, status="draft")

    assert read_error(member.put(build_path(draft))) == (404, "not_found")
    assert read_error(other_admin.put(build_path(item))) == (404, "not_found")


def test_a_member_cannot_read_the_report(member, item):
    assert read_error(member.get(build_path(item))) == (403, "admin_required")


def test_a_reminder_goes_only_to_those_who_have_not_read(admin, member, item):
    acknowledge(admin, item)

    response = read_json(admin.post(f"{build_path(item)}/reminders"))

    [notification] = fetch_changes(member)["notifications"]
    assert (response["remindedCount"], notification["targetItemId"]) == (1, item["id"])
    assert fetch_changes(admin)["notifications"] == []


def test_refuses_a_reminder_for_an_unpublished_item(admin, item):
    update_item(admin, item, status="draft")

    assert read_error(admin.post(f"{build_path(item)}/reminders")) == (409, "reminder_unavailable")


def test_the_csv_keeps_a_formula_as_text(admin, item):
    acknowledge(create_member(admin, displayName='=SUM(1,"2")'), item)

    response = admin.get(f"{build_path(item)}/csv")

    rows = csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")))
    statuses = {row["Name"]: row["Status"] for row in rows}
    assert statuses == {'\'=SUM(1,"2")': "Read", "Dana Okafor": "Not read"}
