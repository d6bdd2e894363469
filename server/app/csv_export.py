"""Writes CSV in which a spreadsheet program treats users' text as text."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal

from fastapi import Response

BYTE_ORDER_MARK = "\ufeff"
# Text that already starts with apostrophes gets one more, so that unescaping is exact.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")


class CsvResponse(Response):
    media_type = "text/csv"


def write_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> str:
    """Return CSV with a byte-order mark, without which Excel does not read UTF-8."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows([format_cell(value) for value in row] for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()


def format_cell(value: object) -> object:
    if isinstance(value, str):
        return f"'{value}" if FORMULA_START.match(value) else value
    if isinstance(value, Decimal | float):
        return format(Decimal(str(value)).normalize(), "f")
    return value


def unescape_formula(text: str) -> str:
    """Remove the apostrophe that `format_cell` adds."""
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text
