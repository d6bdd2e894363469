from typing import Any

import pytest
from httpx2 import Response

from tests.builders import Account, read_error, read_json
from tests.content_builders import fetch_changes, get_item, read_invalid_fields, update_item
from tests.document_builders import put_document, upload_pdf
from tests.manual_builders import Page, build_manual

Json = dict[str, Any]

PAGES = [
    Page(title, f"M-{index}", title)
    for index, title in enumerate(["Pain", "Burns", "Stroke", "Shock"])
]
NEW_EDITION = build_manual(*reversed(PAGES))
BURNS_RANGE = {"title": "Burns", "firstPage": 2, "lastPage": 2}


@pytest.fixture
def manual(admin: Account) -> Json:
    return upload_pdf(admin, build_manual(*PAGES))


@pytest.fixture
def protocol(admin: Account, manual: Json) -> Json:
    [item_id] = read_json(post_split(admin, manual, [BURNS_RANGE]))["createdItemIds"]
    return update_item(admin, get_item(admin, {"id": item_id}), status="published")


@pytest.fixture
def replacement_path(admin: Account, manual: Json) -> str:
    replacement = upload_pdf(
        admin, NEW_EDITION, replacesDocumentId=manual["id"], status="published"
    )
    return f"/documents/{manual['id']}/replacements/{replacement['id']}"


def post_split(admin: Account, manual: Json, ranges: list[Json]) -> Response:
    request = {"sha256": manual["sha256"], "type": "protocol", "ranges": ranges}
    return admin.post(f"/documents/{manual['id']}/split", json=request)


def test_creates_a_draft_for_each_proposed_range(admin: Account, manual: Json) -> None:
    proposal = read_json(admin.get(f"/documents/{manual['id']}/split"))

    read_json(post_split(admin, manual, proposal["ranges"]))

    assert {
        (item["status"], item["title"], item["body"]["documentRanges"][0]["firstPage"])
        for item in fetch_changes(admin)["content"]
    } == {("draft", page.title, number) for number, page in enumerate(PAGES, start=1)}


@pytest.mark.usefixtures("protocol")
def test_repeating_a_split_adds_no_duplicates(admin: Account, manual: Json) -> None:
    result = read_json(post_split(admin, manual, [BURNS_RANGE]))

    assert result == {"createdItemIds": [], "existingCount": 1}


def test_refuses_a_range_past_the_last_page(admin: Account, manual: Json) -> None:
    response = post_split(admin, manual, [BURNS_RANGE | {"lastPage": 5}])

    assert read_invalid_fields(response) == {"ranges.0.lastPage"}


@pytest.mark.usefixtures("protocol")
def test_refuses_to_delete_a_split_manual(admin: Account, manual: Json) -> None:
    assert read_error(admin.delete(f"/documents/{manual['id']}")) == (409, "document_in_use")


@pytest.mark.usefixtures("protocol")
def test_refuses_to_replace_a_split_manual_without_a_review(admin: Account, manual: Json) -> None:
    response = put_document(admin, manual, NEW_EDITION)

    assert read_error(response) == (409, "ranges_review_required")


@pytest.mark.usefixtures("protocol")
def test_keeps_the_current_edition_until_every_range_is_reviewed(
    admin: Account, member: Account, manual: Json, replacement_path: str
) -> None:
    response = admin.post(replacement_path, json={"version": manual["version"], "ranges": []})

    assert read_error(response) == (409, "version_conflict")
    assert [entry["sha256"] for entry in fetch_changes(member)["documents"]] == [manual["sha256"]]


@pytest.mark.usefixtures("protocol")
def test_moves_the_ranges_together_with_the_file(
    admin: Account, member: Account, manual: Json, replacement_path: str
) -> None:
    before = fetch_changes(member)
    matches = read_json(admin.get(replacement_path))["ranges"]
    ranges = [match | {"pages": match["proposedPages"]} for match in matches]

    read_json(admin.post(replacement_path, json={"version": manual["version"], "ranges": ranges}))

    changes = fetch_changes(member, before)
    [document], [item] = changes["documents"], changes["content"]
    [page_range] = item["body"]["documentRanges"]
    assert (page_range["documentId"], page_range["sha256"]) == (manual["id"], document["sha256"])
    assert "Burns" in document["pageTexts"][page_range["firstPage"] - 1]


def test_unpublishes_an_item_that_the_new_edition_lacks(
    admin: Account, manual: Json, protocol: Json, replacement_path: str
) -> None:
    ranges = [match | {"pages": None} for match in read_json(admin.get(replacement_path))["ranges"]]

    read_json(admin.post(replacement_path, json={"version": manual["version"], "ranges": ranges}))

    item = get_item(admin, protocol)
    assert (item["status"], item["body"]["documentRanges"]) == ("draft", [])
