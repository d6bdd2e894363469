import asyncio
import hashlib
from collections.abc import Callable, Iterator
from typing import Any

import psycopg
import pytest
from fastapi import FastAPI

from app.documents.jobs import delete_unused_files
from app.documents.limits import MAX_PDF_BYTES
from app.documents.models import StoredFile
from app.documents.storage import CHUNK_BYTES, MAX_CONCURRENT_READ_COUNT, read_chunks
from tests.builders import Account, read_error, read_json
from tests.content_builders import (
    create_item,
    fetch_changes,
    put_pin,
)
from tests.document_builders import build_pdf, post_pdf, put_document, upload_pdf

Database = psycopg.Connection[Any]


def count_rows(database: Database, table: str) -> int:
    return database.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


def build_large_pdf() -> bytes:
    """Return a PDF of three chunks. Readers ignore the padding after its end marker."""
    return build_pdf() + b"\x00" * 2 * CHUNK_BYTES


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
