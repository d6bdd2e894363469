"""The subprocess that parses uploaded files under a memory cap.

    python -m app.documents.worker {check,extract,image,workbook} PATH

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

from app.documents.limits import SUBPROCESS_MEMORY_BYTES, FileRejectedError

EXTRACTION_NICENESS = 10


def print_message(message: dict[str, Any]) -> None:
    print(json.dumps(message), flush=True)


def run_command(command: str, path: Path) -> dict[str, Any]:
    """Import only the parser that `command` needs: start-up is most of a small file's cost."""
    if command == "image":
        from app.documents.images import reencode_image

        return {"mediaType": reencode_image(path)}
    if command == "workbook":
        from app.imports.workbook import read_workbook

        return {"sheets": read_workbook(path)}

    from app.documents.pdf.reader import check_pdf, extract_pdf

    if command == "check":
        return check_pdf(path).model_dump()
    os.nice(EXTRACTION_NICENESS)
    return extract_pdf(
        path, lambda count: print_message({"extractedPageCount": count})
    ).model_dump()


def main() -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=["check", "extract", "image", "workbook"])
    parser.add_argument("path", type=Path)
    arguments = parser.parse_args()

    logging.getLogger("pypdf").setLevel(logging.CRITICAL)
    # macOS refuses RLIMIT_AS, so a development server there runs with the timeout alone.
    with contextlib.suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_AS, (SUBPROCESS_MEMORY_BYTES, SUBPROCESS_MEMORY_BYTES))

    try:
        print_message(run_command(arguments.command, arguments.path))
    except FileRejectedError as error:
        rejection = {"code": error.code, "message": str(error)}
    except MemoryError:
        message = f"parsing needs more than {SUBPROCESS_MEMORY_BYTES} bytes"
        rejection = {"code": "file_too_complex", "message": message}
    else:
        return 0
    print_message({"error": rejection})
    return 1


if __name__ == "__main__":
    sys.exit(main())
