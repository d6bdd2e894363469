import pytest

from tests.builders import Account, read_error, read_json
from tests.content_builders import (
    create_item,
    fetch_changes,
    get_ids,
    update_item,
)
from tests.document_builders import put_document, upload_pdf


@pytest.mark.usefixtures("skip_extraction")
class TestVisibility:
    def test_hides_a_draft_from_a_member_who_knows_its_hash(
        self, admin: Account, member: Account
    ) -> None:
        document = upload_pdf(admin)

        response = member.get(f"/documents/{document['id']}/file?sha256={document['sha256']}")

        assert read_error(response) == (404, "not_found")

    def test_hides_a_file_from_another_organization(
        self, admin: Account, other_admin: Account
    ) -> None:
        document = upload_pdf(admin, status="published")

        response = other_admin.get(f"/documents/{document['id']}/file?sha256={document['sha256']}")

        assert read_error(response) == (404, "not_found")

    def test_sends_an_attachment_when_its_item_is_published(
        self, admin: Account, member: Account
    ) -> None:
        document = upload_pdf(admin)
        item = create_item(admin, status="draft", documentIds=[document["id"]])
        before = fetch_changes(member)

        update_item(admin, item, status="published")

        assert before["documents"] == []
        assert get_ids(fetch_changes(member, before)["documents"]) == {document["id"]}

    def test_withdraws_an_unpublished_document(self, admin: Account, member: Account) -> None:
        document = upload_pdf(admin, status="published")
        before = fetch_changes(member)

        read_json(put_document(admin, document, status="draft"))

        assert fetch_changes(member, before)["deletedIds"] == [document["id"]]

    def test_omits_the_page_texts_after_a_rename(self, admin: Account) -> None:
        document = upload_pdf(admin)
        before = fetch_changes(admin)

        read_json(put_document(admin, document, title="Manual"))

        assert fetch_changes(admin, before)["documents"][0]["pageTexts"] is None
