"""The subprocess that parses uploaded files under a memory cap.

    python -m app.documents.worker {check,extract,image} PATH

It prints one JSON object a line. `extract` prints `{"extractedPageCount": N}` after each page. The
last line is the result, or `{"error": {"code", "message"}}` with exit status 1.
"""

import argparse
import contextlib
import json
import logging
import os
import resource
import sys
from pathlib import Path
from typing import Any

from app.documents.images import reencode_image
from app.documents.limits import SUBPROCESS_MEMORY_BYTES, FileRejectedError
from app.documents.pdf.reader import check_pdf, extract_pdf

EXTRACTION_NICENESS = 10


def print_message(message: dict[str, Any]) -> None:
    print(json.dumps(message), flush=True)


def run_command(command: str, path: Path) -> dict[str, Any]:
    try:
        if command == "check":
            return check_pdf(path).model_dump()
        if command == "image":
            return {"mediaType": reencode_image(path)}
        os.nice(EXTRACTION_NICENESS)
        text = extract_pdf(path, lambda count: print_message({"extractedPageCount": count}))
        return text.model_dump()
    except MemoryError as error:
        raise FileRejectedError(
            "file_too_complex", f"parsing needs more than {SUBPROCESS_MEMORY_BYTES} bytes"
        ) from error


def main() -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=["check", "extract", "image"])
    parser.add_argument("path", type=Path)
    arguments = parser.parse_args()

    logging.getLogger("pypdf").setLevel(logging.CRITICAL)
    # macOS refuses RLIMIT_AS, so a development server there runs with the timeout alone.
    with contextlib.suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_AS, (SUBPROCESS_MEMORY_BYTES, SUBPROCESS_MEMORY_BYTES))

    try:
        print_message(run_command(arguments.command, arguments.path))
    except FileRejectedError as error:
        print_message({"error": {"code": error.code, "message": str(error)}})
        return 1
    return 0


if __name__ == "__main__":
    sys.exit(main())
