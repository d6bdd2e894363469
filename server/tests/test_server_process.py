"""The limits and the log of a real server process that has a memory cap."""

import io
import json
import select
import zipfile
from dataclasses import replace
from http.client import HTTPConnection

import pytest
from PIL import Image
from pypdf import PdfWriter

from app.documents.limits import MAX_IMAGE_BYTES, MAX_PAGE_COUNT, MAX_PDF_BYTES, MEBIBYTE
from app.imports.limits import MAX_ROW_COUNT, MAX_SPREADSHEET_BYTES, MAX_UNCOMPRESSED_BYTES
from tests.builders import PASSWORD, read_error, read_json, request_magic_token, sign_in_again
from tests.content_builders import build_item, create_hospital, fetch_changes
from tests.databases import read_tables
from tests.server_process import (
    MEMORY_LIMIT_BYTES,
    TIMEOUT_SECONDS,
    start_server_process,
    wait_until,
)

FORM_TYPE = "multipart/form-data; boundary=b"
FILE_PART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n'
DOOR_CODE = "4821#"


@pytest.fixture(scope="module")
def server(settings, tmp_path_factory):
    with start_server_process(settings, tmp_path_factory.mktemp("server")) as server:
        yield server


@pytest.fixture
def remote_admin(admin, server):
    return replace(admin, client=server.client)


def stream_until_response(account, path: str, media_type: str) -> tuple[int, int]:
    """Send a body of twice the memory cap; return the status and the bytes sent before it."""
    url = account.client.base_url
    connection = HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS)
    sent_bytes = 0

    def generate_chunks():
        nonlocal sent_bytes
        yield FILE_PART_START
        while sent_bytes < 2 * MEMORY_LIMIT_BYTES:
            if select.select([connection.sock], [], [], 0)[0]:
                return
            sent_bytes += MEBIBYTE
            yield b"x" * MEBIBYTE

    connection.request(
        "POST", path, generate_chunks(), account.headers | {"Content-Type": media_type}
    )
    status = connection.getresponse().status
    connection.close()
    return status, sent_bytes


def build_long_pdf() -> bytes:
    writer, output = PdfWriter(), io.BytesIO()
    for _ in range(MAX_PAGE_COUNT + 1):
        writer.add_blank_page(612, 792)
    writer.write(output)
    return output.getvalue()


def build_huge_png() -> bytes:
    output = io.BytesIO()
    Image.new("1", (8001, 8000)).save(output, "PNG")
    return output.getvalue()


def build_expanding_workbook() -> bytes:
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))
    return output.getvalue()


OVERSIZED_FILES = {
    "PDF bytes": ("/documents", lambda: bytes(MAX_PDF_BYTES + 1), "file_too_large"),
    "PDF pages": ("/documents", build_long_pdf, "pdf_too_many_pages"),
    "image bytes": ("/images", lambda: bytes(MAX_IMAGE_BYTES + 1), "file_too_large"),
    "image pixels": ("/images", build_huge_png, "image_too_many_pixels"),
    "sheet bytes": (
        "/imports/hospitals",
        lambda: bytes(MAX_SPREADSHEET_BYTES + 1),
        "file_too_large",
    ),
    "sheet rows": (
        "/imports/hospitals",
        lambda: b"Name\n" + b"Mercy\n" * (80 * MAX_ROW_COUNT),
        "too_many_rows",
    ),
    "sheet columns": ("/imports/hospitals", lambda: b"a," * 2_000_000, "too_many_columns"),
    "workbook expansion": ("/imports/hospitals", build_expanding_workbook, "file_too_complex"),
}


class TestLimits:
    @pytest.mark.parametrize(
        ("path", "media_type"),
        [
            ("/content", "application/json"),
            ("/documents", FORM_TYPE),
            ("/images", FORM_TYPE),
            ("/imports/medications", FORM_TYPE),
        ],
    )
    def test_refuses_a_stream_before_its_end(self, remote_admin, path, media_type):
        status, sent_bytes = stream_until_response(remote_admin, path, media_type)

        assert status == 413
        assert sent_bytes < MEMORY_LIMIT_BYTES

    @pytest.mark.parametrize("name", OVERSIZED_FILES)
    def test_refuses_an_oversized_file(self, remote_admin, database, name):
        path, build_file, expected_code = OVERSIZED_FILES[name]
        tables_before = read_tables(database)

        response = remote_admin.post(path, files={"file": ("upload", build_file())})

        assert read_error(response)[1] == expected_code
        assert read_tables(database) == tables_before

    def test_refuses_a_body_that_is_full_of_errors(self, remote_admin):
        dose_row = {f"{index:x}": 0 for index in range(100_000)}
        body = json.dumps(build_item(doseRows=[dose_row]), separators=(",", ":"))

        response = remote_admin.post(
            "/content", content=body, headers={"Content-Type": "application/json"}
        )

        assert read_error(response) == (422, "validation_failed")


class TestLog:
    @pytest.fixture
    def failing_hospital_save(self, database):
        database.execute("ALTER TABLE hospitals ADD CONSTRAINT failing CHECK (false) NOT VALID")
        yield
        database.execute("ALTER TABLE hospitals DROP CONSTRAINT failing")

    @staticmethod
    def read_log_through(server, response) -> str:
        """Return the log once it has the access line of `response`."""
        marker = f"INFO app.middleware request_id={response.headers['X-Request-Id']}"
        wait_until(lambda: marker in server.log_path.read_text())
        return server.log_path.read_text()

    def test_holds_no_credential_or_door_code(self, server, client, remote_admin, sent_mails):
        magic_token = request_magic_token(client, remote_admin.email, sent_mails)
        account = sign_in_again(remote_admin)
        create_hospital(account, doorCodes=[{"code": DOOR_CODE}])
        fetch_changes(account)
        account.post("/notifications", json={"title": DOOR_CODE})
        account.post("/auth/login", json={"password": PASSWORD})
        read_json(account.post("/auth/magic/verify", json={"token": magic_token}))

        log = self.read_log_through(server, account.get("/me", params={"token": magic_token}))

        tokens = [account.tokens["sessionToken"], account.tokens["refreshToken"], magic_token]
        assert [secret for secret in (PASSWORD, DOOR_CODE, *tokens) if secret in log] == []

    @pytest.mark.usefixtures("failing_hospital_save")
    def test_has_the_traceback_of_a_failed_statement_without_its_values(self, server, remote_admin):
        hospital = {"name": "Mercy General", "doorCodes": [{"code": DOOR_CODE}]}
        response = remote_admin.post("/hospitals", json=hospital)

        log = self.read_log_through(server, response)

        assert f"{response.headers['X-Request-Id']} Unhandled exception: IntegrityError" in log
        assert DOOR_CODE not in log
