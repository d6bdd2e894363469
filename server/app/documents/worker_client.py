"""Runs `app.documents.worker` with a timeout and reads its messages."""

import asyncio
import json
import sys
from collections.abc import Callable
from pathlib import Path
from typing import Any

from starlette.concurrency import run_in_threadpool

from app.documents.limits import CHECK_TIMEOUT_SECONDS, MEBIBYTE, FileRejectedError
from app.documents.models import PDF_MEDIA_TYPE
from app.documents.storage import CheckedFile
from app.errors import ApiError
from app.uploads import UploadedFile

SERVER_DIRECTORY = Path(__file__).parents[2]
MAX_MESSAGE_BYTES = 256 * MEBIBYTE
MAX_CONCURRENT_CHECK_COUNT = 4

check_semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECK_COUNT)


class WorkerCrashedError(Exception):
    """The subprocess ended without a result, for example because it was killed."""


async def run_worker(
    command: str,
    path: Path,
    timeout_seconds: float,
    report_progress: Callable[[int], None] = lambda _page_count: None,
) -> dict[str, Any]:
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "app.documents.worker", command, str(path)),
        cwd=SERVER_DIRECTORY,
        # The subprocess parses untrusted input and needs none of the server's secrets.
        env={},
        stdin=asyncio.subprocess.DEVNULL,
        stdout=asyncio.subprocess.PIPE,
        limit=MAX_MESSAGE_BYTES,
    )
    assert process.stdout is not None
    message: dict[str, Any] = {}
    try:
        async with asyncio.timeout(timeout_seconds):
            async for line in process.stdout:
                message = json.loads(line) if line.endswith(b"\n") else {}
                if "extractedPageCount" in message:
                    report_progress(message["extractedPageCount"])
            await process.wait()
    except TimeoutError as error:
        raise FileRejectedError(
            "file_too_complex", f"{command} exceeded {timeout_seconds} seconds"
        ) from error
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()

    if "error" in message:
        raise FileRejectedError(message["error"]["code"], message["error"]["message"])
    if process.returncode != 0:
        raise WorkerCrashedError(f"{command} exited with status {process.returncode}")
    return message


async def check_pdf_upload(upload: UploadedFile) -> CheckedFile:
    result = await run_check("check", upload)
    sha256 = await run_in_threadpool(upload.compute_sha256)
    return CheckedFile(upload.name, upload.path, sha256, PDF_MEDIA_TYPE, result["pageCount"])


async def reencode_image_upload(upload: UploadedFile) -> CheckedFile:
    result = await run_check("image", upload)
    sha256 = await run_in_threadpool(upload.compute_sha256)
    return CheckedFile(upload.name, upload.path, sha256, result["mediaType"], page_count=0)


async def run_check(command: str, upload: UploadedFile) -> dict[str, Any]:
    try:
        async with check_semaphore:
            return await run_worker(command, upload.path, CHECK_TIMEOUT_SECONDS)
    except FileRejectedError as error:
        raise ApiError(422, error.code, str(error)) from error
