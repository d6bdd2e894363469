"""Builders that generate spreadsheets and import them."""

import io
import json
from typing import Any

from httpx2 import Response
from openpyxl import Workbook

from tests.builders import Account, read_json


def post_import(
    admin: Account, kind: str, content: str | bytes, *, dry_run: bool = False, **mapping: Any
) -> Response:
    data = content.encode() if isinstance(content, str) else content
    fields = {"dryRun": json.dumps(dry_run), "mapping": json.dumps(mapping)}
    return admin.post(f"/imports/{kind}", files={"file": ("sheet", data)}, data=fields)


def preview_errors(admin: Account, kind: str, content: str | bytes) -> list[tuple[int, str | None]]:
    """Return the row number and field key of each error of a dry run."""
    result = read_json(post_import(admin, kind, content, dry_run=True))
    return [(error["row"], error["field"]) for error in result["errors"]]


def build_workbook(*rows: list[object], merged_range: str | None = None) -> bytes:
    workbook, output = Workbook(), io.BytesIO()
    workbook.active.append(["Instructions"])
    sheet = workbook.create_sheet("Data")
    for row in rows:
        sheet.append(row)
    if merged_range:
        sheet.merge_cells(merged_range)
    workbook.save(output)
    return output.getvalue()
