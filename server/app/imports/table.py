"""Turns an uploaded CSV or XLSX file into a header and rows."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

import anyio
from starlette.concurrency import run_in_threadpool

from app.csv_export import format_cell, unescape_formula
from app.documents.worker_client import run_check
from app.errors import ApiError
from app.imports.columns import Field, suggest_mapping
from app.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT
from app.uploads import UploadedFile

XLSX_SIGNATURE = b"PK\x03\x04"
# XLS or a password-protected workbook, and PDF.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF-")
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_ROW_COUNT = 200
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\u200b\u200e\u200f\u2060\ufeff]")
TOTAL_LABEL = re.compile(r"(?:grand )?totals?:?", re.I)
WRAPPING_QUOTES = re.compile(r'"([^"]*)"')

# A number that the workbook stores as a number is never ambiguous, so it is not turned into text.
Cell = str | float


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[Cell]


@dataclass(frozen=True)
class Table:
    header_row_number: int
    headers: list[str]
    rows: list[Row]
    delimiter: str | None
    """Null for a workbook."""


async def read_table(upload: UploadedFile, fields: Sequence[Field]) -> Table:
    data = await anyio.Path(upload.path).read_bytes()
    if data.startswith(UNSUPPORTED_SIGNATURES):
        raise ApiError(422, "not_a_spreadsheet", "The file is neither CSV nor XLSX")
    if data.startswith(XLSX_SIGNATURE):
        sheets = (await run_check("workbook", upload))["sheets"]
        return await run_in_threadpool(select_sheet, sheets, fields)
    return await run_in_threadpool(parse_csv, data, fields)


def select_sheet(sheets: list[list[tuple[int, list[Cell]]]], fields: Sequence[Field]) -> Table:
    """Return the sheet whose header names the most fields."""
    candidates = [list(_clean_rows(iter(sheet))) for sheet in sheets]
    rows = max(candidates, key=lambda rows: _find_header(rows, fields)[0], default=[])
    return _build_table(rows, fields, delimiter=None)


def parse_csv(data: bytes, fields: Sequence[Field]) -> Table:
    try:
        text = data.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ApiError(422, "spreadsheet_not_utf8", f"The file is not UTF-8: {error}") from error
    if "\x00" in text:
        raise ApiError(422, "spreadsheet_not_utf8", "The file is not UTF-8 text: it contains NUL")

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        try:
            records = islice(_read_csv_records(text, delimiter), DELIMITER_SAMPLE_ROW_COUNT)
            rows = list(islice(_clean_rows(records), HEADER_SEARCH_ROW_COUNT))
        except ApiError:
            return (0, 0)
        return _find_header(rows, fields)[0]

    delimiter = max(DELIMITERS, key=score_delimiter)
    max_line_count = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1
    rows = list(islice(_clean_rows(_read_csv_records(text, delimiter)), max_line_count))
    return _build_table(rows, fields, delimiter)


def get_cell_text(cell: Cell) -> str:
    return cell if isinstance(cell, str) else str(format_cell(cell))


def clean_text(text: str) -> str:
    text = unicodedata.normalize("NFC", re.sub("\r\n?", "\n", text)).replace("\xa0", " ")
    text = unescape_formula(INVISIBLE_CHARACTERS.sub("", text).strip())
    # Some exports quote a value twice.
    match = WRAPPING_QUOTES.fullmatch(text)
    return (match[1] if match else text).strip()


def _read_csv_records(text: str, delimiter: str) -> Iterator[tuple[int, Sequence[Cell]]]:
    is_past_end = False

    def read_lines() -> Iterator[str]:
        nonlocal is_past_end
        yield from io.StringIO(text, newline="")
        is_past_end = True

    row_number = 0
    reader = csv.reader(read_lines(), delimiter=delimiter, skipinitialspace=True)
    try:
        for row_number, cells in enumerate(reader, start=1):
            # Strict mode would catch this too, but also refuses a space after a closing quote.
            if is_past_end:
                raise _build_quote_error(row_number)
            yield row_number, cells
    except csv.Error as error:
        message = f"A cell of row {row_number + 1} exceeds {csv.field_size_limit()} characters"
        advice = (
            f"Row {row_number + 1} has a very long cell, or a quotation mark that never closes."
        )
        raise ApiError(422, "spreadsheet_invalid", message, {"file": advice}) from error


def _build_quote_error(row_number: int) -> ApiError:
    text = f"Row {row_number} opens a quotation mark that is never closed. Close it or remove it."
    return ApiError(
        422, "spreadsheet_invalid", f"Unclosed quote in row {row_number}", {"file": text}
    )


def _clean_rows(records: Iterator[tuple[int, Sequence[Cell]]]) -> Iterator[Row]:
    for row_number, cells in records:
        # A sheet whose whole columns are formatted is saved with a million empty rows.
        if cells.count("") == len(cells):
            continue
        if any(cells[MAX_COLUMN_COUNT:]):
            raise ApiError(422, "too_many_columns", f"Row {row_number} exceeds {MAX_COLUMN_COUNT}")
        cleaned = [
            clean_text(cell) if isinstance(cell, str) else cell for cell in cells[:MAX_COLUMN_COUNT]
        ]
        texts = [get_cell_text(cell) for cell in cleaned if cell != ""]
        is_ruler = not any(character.isalnum() for text in texts for character in text)
        if not is_ruler and not TOTAL_LABEL.fullmatch(texts[0]):
            yield Row(row_number, cleaned)


def _find_header(rows: list[Row], fields: Sequence[Field]) -> tuple[tuple[int, int], int]:
    """Return the score and index of the row that names the most fields, or else is the widest."""
    scores = [
        (
            len(suggest_mapping(fields, [get_cell_text(cell) for cell in row.cells])),
            sum(cell != "" for cell in row.cells),
        )
        for row in rows[:HEADER_SEARCH_ROW_COUNT]
    ]
    best_score = max(scores, default=(0, 0))
    return best_score, scores.index(best_score) if scores else 0


def _build_table(rows: list[Row], fields: Sequence[Field], delimiter: str | None) -> Table:
    if not rows:
        raise ApiError(422, "spreadsheet_empty", "The file has no rows")
    header_index = _find_header(rows, fields)[1]
    header = rows[header_index]
    # Printed reports repeat the header on each page.
    data_rows = [row for row in rows[header_index + 1 :] if row.cells != header.cells]
    if len(data_rows) > MAX_ROW_COUNT or len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
        raise ApiError(422, "too_many_rows", f"The file has more than {MAX_ROW_COUNT} rows")
    return Table(
        header.number, [get_cell_text(cell) for cell in header.cells], data_rows, delimiter
    )
