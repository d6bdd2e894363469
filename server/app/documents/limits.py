"""Limits on uploaded files, shared by the server and its file subprocess."""

MEBIBYTE = 1024 * 1024

MAX_PDF_BYTES = 25 * MEBIBYTE
MAX_PAGE_COUNT = 2_000
MAX_IMAGE_BYTES = 15 * MEBIBYTE
MAX_IMAGE_PIXELS = 64_000_000
MAX_IMAGE_WIDTH = 1_600

SUBPROCESS_MEMORY_BYTES = 1024 * MEBIBYTE
CHECK_TIMEOUT_SECONDS = 30
EXTRACTION_TIMEOUT_SECONDS = 30 * 60


class FileRejectedError(Exception):
    """The file cannot be used; `code` is the API error code that names the cause."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
