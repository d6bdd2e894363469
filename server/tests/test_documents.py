import asyncio
import hashlib
import io
import os
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import Any

import psycopg
import pytest
from fastapi import FastAPI
from PIL import ExifTags, Image

from app.documents import extraction
from app.documents.images import reencode_image
from app.documents.jobs import delete_unused_files, delete_unused_images
from app.documents.limits import MAX_PDF_BYTES, FileRejectedError
from app.documents.models import StoredFile
from app.documents.storage import CHUNK_BYTES, MAX_CONCURRENT_READ_COUNT, read_chunks
from tests.builders import Account, read_error, read_json
from tests.content_builders import (
    create_item,
    fetch_changes,
    get_ids,
    put_pending_change,
    put_pin,
    update_item,
)
from tests.document_builders import build_pdf, post_pdf, put_document, upload_pdf

Database = psycopg.Connection[Any]


def count_rows(database: Database, table: str) -> int:
    return database.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


def build_large_pdf() -> bytes:
    """Return a PDF of three chunks. Readers ignore the padding after its end marker."""
    return build_pdf() + b"\x00" * 2 * CHUNK_BYTES


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


@pytest.mark.usefixtures("skip_extraction")
class TestStorage:
    def test_downloads_the_uploaded_bytes(self, admin: Account, member: Account) -> None:
        document = upload_pdf(admin, build_large_pdf(), status="published")

        content = member.get(f"/documents/{document['id']}/file").content

        assert hashlib.sha256(content).hexdigest() == document["sha256"]

    def test_holds_no_connection_between_chunks(
        self, admin: Account, app: FastAPI, run_job: Callable[..., Any]
    ) -> None:
        document = upload_pdf(admin, build_large_pdf())
        file = StoredFile(
            org_id=admin.org_id, sha256=document["sha256"], size_bytes=document["sizeBytes"]
        )

        async def count_connections(session_factory: Any) -> list[int]:
            pool = app.state.engine.pool
            return [pool.checkedout() async for _ in read_chunks(session_factory, file)]

        assert run_job(count_connections) == [0, 0, 0]

    def test_concurrent_downloads_leave_connections_for_other_requests(
        self, admin: Account, app: FastAPI, run_job: Callable[..., Any]
    ) -> None:
        document = upload_pdf(admin, build_large_pdf())
        file = StoredFile(
            org_id=admin.org_id, sha256=document["sha256"], size_bytes=document["sizeBytes"]
        )

        async def count_peak_connections(session_factory: Any) -> int:
            async def download_file() -> int:
                pool = app.state.engine.pool
                return max([pool.checkedout() async for _ in read_chunks(session_factory, file)])

            return max(await asyncio.gather(*(download_file() for _ in range(20))))

        assert run_job(count_peak_connections) <= MAX_CONCURRENT_READ_COUNT

    def test_refuses_a_member_before_reading_the_body(self, member: Account) -> None:
        read_chunk_counts = []

        def stream_body() -> Iterator[bytes]:
            read_chunk_counts.append(1)
            yield b"--boundary--"

        headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
        response = member.post("/documents", content=stream_body(), headers=headers)

        assert (read_error(response), read_chunk_counts) == ((403, "admin_required"), [])

    def test_refuses_a_file_one_byte_over_the_limit(self, admin: Account) -> None:
        response = post_pdf(admin, build_pdf().ljust(MAX_PDF_BYTES + 1))

        assert read_error(response) == (413, "file_too_large")

    def test_stores_nothing_of_a_truncated_pdf(self, admin: Account, database: Database) -> None:
        response = post_pdf(admin, build_pdf()[:-200])

        assert read_error(response) == (422, "pdf_damaged")
        assert count_rows(database, "stored_files") == 0

    def test_stores_nothing_for_another_organizations_item(
        self, admin: Account, other_admin: Account, database: Database
    ) -> None:
        response = post_pdf(admin, build_pdf(), contentItemId=create_item(other_admin)["id"])

        assert read_error(response) == (404, "not_found")
        assert count_rows(database, "file_chunks") == 0

    def test_refuses_a_file_whose_check_times_out(
        self, admin: Account, monkeypatch: pytest.MonkeyPatch
    ) -> None:
        monkeypatch.setattr("app.documents.worker_client.CHECK_TIMEOUT_SECONDS", 0)

        assert read_error(post_pdf(admin, build_pdf())) == (422, "file_too_complex")

    def test_derives_the_title_from_a_percent_encoded_name(self, admin: Account) -> None:
        document = read_json(post_pdf(admin, build_pdf(), "ALS%20Protocols_2027.pdf"))

        assert document["title"] == "ALS Protocols 2027"

    def test_replacing_the_file_keeps_its_pins(self, admin: Account) -> None:
        document = upload_pdf(admin)
        read_json(put_pin(admin, document["id"], targetType="document"))

        replaced = read_json(put_document(admin, document, build_pdf("One", "Two")))

        assert replaced["pageCount"] == 2
        assert fetch_changes(admin)["pins"][0]["targetId"] == replaced["id"]

    def test_refuses_a_stale_version(self, admin: Account) -> None:
        document = upload_pdf(admin)
        read_json(put_document(admin, document, title="Manual"))

        assert read_error(put_document(admin, document, title="Old")) == (409, "version_conflict")

    def test_cleans_up_the_chunks_of_a_deleted_document(
        self, admin: Account, database: Database, run_job: Callable[..., Any]
    ) -> None:
        read_json(admin.delete(f"/documents/{upload_pdf(admin)['id']}"))

        run_job(delete_unused_files)

        assert count_rows(database, "file_chunks") == 0

    def test_cleans_up_a_file_that_only_another_organization_retains(
        self, admin: Account, other_admin: Account, database: Database, run_job: Callable[..., Any]
    ) -> None:
        upload_pdf(other_admin, contentItemId=create_item(other_admin)["id"])
        read_json(admin.delete(f"/documents/{upload_pdf(admin)['id']}"))

        run_job(delete_unused_files)

        assert count_rows(database, "stored_files") == 1

    def test_keeps_the_bytes_that_a_revision_names(
        self, admin: Account, run_job: Callable[..., Any]
    ) -> None:
        document = upload_pdf(admin, contentItemId=create_item(admin)["id"])
        read_json(admin.delete(f"/documents/{document['id']}"))

        run_job(delete_unused_files)

        path = f"/documents/{document['id']}/file?sha256={document['sha256']}"
        assert admin.get(path).content == build_pdf()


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


@pytest.mark.usefixtures("skip_extraction")
class TestExtractionJob:
    def test_resumes_after_the_lease_of_a_stopped_worker_expires(
        self, admin: Account, database: Database, run_job: Callable[..., Any]
    ) -> None:
        upload_pdf(admin, build_pdf("Needle decompression"))
        run_job(extraction.claim_pending_file)
        database.execute("UPDATE stored_files SET lease_expires_at = now() - interval '1 second'")
        before = fetch_changes(admin)

        run_job(extraction.extract_pending_files)

        assert fetch_changes(admin, before)["documents"][0]["pageTexts"] == ["Needle decompression"]

    def test_leaves_a_claimed_file_to_its_worker(
        self, admin: Account, run_job: Callable[..., Any]
    ) -> None:
        upload_pdf(admin)
        run_job(extraction.claim_pending_file)

        assert run_job(extraction.claim_pending_file) is None

    def test_reports_a_timeout_as_a_failure(
        self, admin: Account, run_job: Callable[..., Any], monkeypatch: pytest.MonkeyPatch
    ) -> None:
        document = upload_pdf(admin)
        monkeypatch.setattr(extraction, "EXTRACTION_TIMEOUT_SECONDS", 0)

        run_job(extraction.extract_pending_files)

        detail = read_json(admin.get(f"/documents/{document['id']}"))
        assert (detail["textStatus"], detail["textFailureReason"]) == ("failed", "file_too_complex")


class TestImages:
    def test_stores_an_image_upright_scaled_and_without_metadata(self, admin: Account) -> None:
        exif = Image.Exif()
        exif[ExifTags.Base.Orientation] = 6
        exif[ExifTags.Base.Make] = "Phone"
        data = encode_image(Image.new("RGB", (1000, 3200)), "JPEG", exif=exif)

        document = read_json(admin.post("/images", files={"file": ("step.jpg", data)}))

        stored = Image.open(io.BytesIO(admin.get(f"/documents/{document['id']}/file").content))
        assert (stored.size, dict(stored.getexif())) == ((1600, 500), {})

    def test_cleans_up_only_the_old_images_that_nothing_shows(
        self, admin: Account, database: Database, run_job: Callable[..., Any]
    ) -> None:
        file = ("step.png", encode_image(Image.new("RGB", (4, 4)), "PNG"))
        shown_id, pending_id, unused_id = (
            read_json(admin.post("/images", files={"file": file}))["id"] for _ in range(3)
        )
        item = create_item(admin, type="procedure", steps=[{"text": "Cut", "imageDocId": shown_id}])
        read_json(
            put_pending_change(admin, item, steps=[{"text": "Cut", "imageDocId": pending_id}])
        )
        database.execute("UPDATE documents SET updated_at = now() - interval '8 days'")
        before = fetch_changes(admin)

        run_job(delete_unused_images)

        assert fetch_changes(admin, before)["deletedIds"] == [unused_id]

    @pytest.mark.parametrize(
        ("build_file", "code"),
        [
            (lambda: encode_image(Image.new("RGB", (4, 4)), "GIF"), "not_an_image"),
            (lambda: encode_image(Image.new("1", (8001, 8000)), "PNG"), "image_too_many_pixels"),
            (
                lambda: encode_image(Image.frombytes("L", (64, 64), os.urandom(4096)), "PNG")[:999],
                "image_damaged",
            ),
        ],
    )
    def test_names_why_an_image_is_rejected(
        self, tmp_path: Path, build_file: Callable[[], bytes], code: str
    ) -> None:
        path = tmp_path / "image"
        path.write_bytes(build_file())

        with pytest.raises(FileRejectedError) as error:
            reencode_image(path)

        assert error.value.code == code
