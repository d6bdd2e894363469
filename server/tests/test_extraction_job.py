from collections.abc import Callable
from typing import Any

import psycopg
import pytest

from app.documents import extraction
from tests.builders import Account, read_json
from tests.content_builders import (
    fetch_changes,
)
from tests.document_builders import build_pdf, upload_pdf

Database = psycopg.Connection[Any]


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
