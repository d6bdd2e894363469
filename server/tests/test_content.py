from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.builders import read_error
from tests.content_builders import (
    build_dose_row,
    build_item,
    create_item,
    delete_item,
    fetch_changes,
    get_item,
    put_item,
    read_invalid_fields,
    update_item,
)


def test_creates_a_draft_by_default(admin):
    response = admin.post("/content", json={"type": "sop", "mode": "operations", "title": "Mayday"})

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["version"]) == ("draft", 1)


def test_stores_section_text_unchanged(admin):
    markdown = "  - If HR <60, give 2*3 mL\n\n<b>~5</b> min\n"

    item = create_item(admin, body={"sections": [{"heading": "Treatment", "markdown": markdown}]})

    assert get_item(admin, item)["body"]["sections"][0]["markdown"] == markdown


@pytest.mark.parametrize(
    ("content_type", "key"), [("procedure", "steps"), ("checklist", "checklistItems")]
)
def test_keeps_child_ids_when_children_are_reordered(admin, content_type, key):
    children = [{"id": str(uuid4()), "text": text} for text in ("First", "Second", "Third")]
    item = create_item(admin, type=content_type, **{key: children})

    update_item(admin, item, **{key: [children[2], children[0]]})

    saved_ids = [child["id"] for child in get_item(admin, item)[key]]
    assert saved_ids == [children[2]["id"], children[0]["id"]]


def test_reusing_a_child_id_leaves_the_other_item_unchanged(admin, other_admin):
    item = create_item(admin, type="procedure", steps=[{"text": "Open the airway"}])

    create_item(other_admin, type="procedure", steps=[item["steps"][0] | {"text": "Other"}])

    assert get_item(admin, item)["steps"] == item["steps"]


def test_a_checklist_is_standard_by_default(admin):
    assert create_item(admin, type="checklist")["body"]["format"] == "standard"


def test_a_save_advances_the_version_and_timestamp(admin):
    item = create_item(admin)

    saved = update_item(admin, item, title="Seizures")

    assert saved["version"] == 2
    assert saved["updatedAt"] > item["updatedAt"]


def test_rejects_a_stale_version(admin):
    item = create_item(admin)
    update_item(admin, item, title="First save")

    response = put_item(admin, item, title="Second save")

    assert read_error(response) == (409, "version_conflict")
    assert get_item(admin, item)["title"] == "First save"


def test_accepts_one_of_several_concurrent_saves(admin):
    item = create_item(admin)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda title: put_item(admin, item, title=title), "ABCD")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_a_repeated_create_makes_no_duplicate(admin):
    item = create_item(admin, id=str(uuid4()))

    response = admin.post("/content", json=build_item(id=item["id"]))

    assert read_error(response) == (409, "version_conflict")
    assert len(fetch_changes(admin)["content"]) == 1


def test_rejects_a_change_of_type(admin):
    assert read_invalid_fields(put_item(admin, create_item(admin), type="sop")) == {"type"}


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"title": "  "}, "title"),
        ({"title": "x" * 201}, "title"),
        ({"body": {"sections": [{"markdown": "a\x00b"}]}}, "body.sections.0.markdown"),
        ({"doseRows": [build_dose_row()]}, "doseRows"),
        ({"type": "procedure", "steps": [{"text": " "}]}, "steps.0.text"),
        ({"type": "procedure", "steps": [{"id": str(uuid4()), "text": "Step"}] * 2}, "steps"),
        ({"documentIds": [str(uuid4())]}, "documentIds.0"),
    ],
)
def test_names_the_invalid_field_and_stores_nothing(admin, fields, expected_path):
    response = admin.post("/content", json=build_item(**fields))

    assert read_invalid_fields(response) == {expected_path}
    assert fetch_changes(admin)["content"] == []


def test_a_deleted_item_is_not_found(admin):
    item = create_item(admin)

    delete_item(admin, item)

    assert read_error(admin.get(f"/content/{item['id']}")) == (404, "not_found")


def test_a_draft_is_not_found_for_a_member(admin, member):
    draft = create_item(admin, status="draft")

    assert read_error(member.get(f"/content/{draft['id']}")) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_an_item_is_not_found_for_another_organization(admin, other_admin, method):
    item = create_item(admin)

    response = other_admin.request(method, f"/content/{item['id']}", json=item)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["POST", "PUT", "DELETE"])
def test_a_member_cannot_write(admin, member, method):
    item = create_item(admin)
    path = "/content" if method == "POST" else f"/content/{item['id']}"

    assert read_error(member.request(method, path, json=item)) == (403, "admin_required")
