from typing import Any

import pytest
from httpx2 import Response

from tests.builders import Account, read_error, read_json
from tests.content_builders import (
    build_link,
    change_dose,
    create_item,
    create_medication,
    fetch_changes,
    get_doses,
    get_ids,
    get_item,
    put_pending_change,
    update_item,
)


def post_bulk(admin: Account, action: str, items: list[dict[str, Any]], **fields: Any) -> Response:
    return admin.post("/content/bulk", json={"action": action, "items": items, **fields})


def create_drafts(admin: Account) -> list[dict[str, Any]]:
    return [create_item(admin, status="draft", title=title) for title in ("Seizure", "Burns")]


def test_publishes_every_selected_draft(admin: Account, member: Account) -> None:
    drafts = create_drafts(admin)

    read_json(post_bulk(admin, "publish", drafts))

    assert get_ids(fetch_changes(member)["content"]) == get_ids(drafts)


def test_publishes_the_pending_change_that_was_reviewed(admin: Account, member: Account) -> None:
    medication = create_medication(admin)
    read_json(put_pending_change(admin, change_dose(medication, dosePerKg=0.1)))
    saved_at = get_item(admin, medication)["pendingChange"]["savedAt"]

    read_json(post_bulk(admin, "publish", [medication | {"pendingChangeSavedAt": saved_at}]))

    assert get_doses(fetch_changes(member)["content"]) == [0.1]


def test_changes_nothing_when_one_version_is_stale(admin: Account, member: Account) -> None:
    drafts = create_drafts(admin)
    update_item(admin, drafts[1], title="Major burns")

    response = post_bulk(admin, "publish", drafts)

    assert read_error(response) == (409, "version_conflict")
    assert fetch_changes(member)["content"] == []


def test_sends_one_notification_for_a_batch(admin: Account, member: Account) -> None:
    drafts = create_drafts(admin)

    read_json(post_bulk(admin, "publish", drafts, publication={"notifyMembers": True}))

    [notification] = fetch_changes(member)["notifications"]
    assert notification["title"] == "Library updated: 2 items"


def test_unpublishes_the_selected_items(admin: Account, member: Account) -> None:
    read_json(post_bulk(admin, "unpublish", [create_item(admin)]))

    assert fetch_changes(member)["content"] == []


def test_sets_the_category(admin: Account) -> None:
    item = create_item(admin)

    read_json(post_bulk(admin, "setCategory", [item], category="Cardiac"))

    assert get_item(admin, item)["body"]["category"] == "Cardiac"


def test_deletes_a_medication_together_with_its_protocol(admin: Account) -> None:
    medication = create_medication(admin)
    protocol = create_item(admin, medicationLinks=[build_link(medication)])

    read_json(post_bulk(admin, "delete", [medication, protocol]))

    assert fetch_changes(admin)["content"] == []


def test_refuses_an_item_of_another_organization(admin: Account, other_admin: Account) -> None:
    response = post_bulk(admin, "delete", [create_item(other_admin)])

    assert read_error(response) == (404, "not_found")


def test_gives_a_protocol_one_version_for_all_of_its_deleted_doses(admin: Account) -> None:
    medications = [create_medication(admin, title=title) for title in ("Atropine", "Fentanyl")]
    protocol = create_item(admin, medicationLinks=[build_link(entry) for entry in medications])

    read_json(post_bulk(admin, "delete", medications))

    saved = get_item(admin, protocol)
    removed_titles = [link["medicationTitle"] for link in saved["removedMedicationLinks"]]
    assert (saved["version"], removed_titles) == (2, ["Atropine", "Fentanyl"])


@pytest.mark.parametrize("action", ["publish", "delete"])
def test_the_statement_count_does_not_grow_with_the_selection(
    admin: Account, executed_statements: list[str], action: str
) -> None:
    def count_statements(item_count: int) -> int:
        drafts = [create_medication(admin, status="draft") for _ in range(item_count)]
        executed_statements.clear()
        read_json(post_bulk(admin, action, drafts))
        return len(executed_statements)

    assert count_statements(5) == count_statements(1)
