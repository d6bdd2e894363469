"""Reads the cells of an XLSX workbook. Runs only inside the capped subprocess."""

import io
import warnings
from datetime import date, time, timedelta
from pathlib import Path
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from app.documents.limits import FileRejectedError
from app.imports.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_UNCOMPRESSED_BYTES,
)

# Reads like the spreadsheet program's own error values, which an import refuses.
UNCALCULATED_FORMULA = "#UNCALCULATED!"

# Row number -> column number -> whether the cell holds a formula.
UsedCells = dict[int, dict[int, bool]]


def read_workbook(path: Path) -> list[list[tuple[int, list[str | float]]]]:
    """Return each visible sheet as its non-empty rows, each with its row number."""
    warnings.filterwarnings("ignore", module="openpyxl")
    data = path.read_bytes()
    try:
        with ZipFile(io.BytesIO(data)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise FileRejectedError(
                    "file_too_complex", f"workbook expands past {MAX_UNCOMPRESSED_BYTES} bytes"
                )
        # Only the streaming reader can stop early, and only the full one knows merged cells.
        used_cells_by_title = {
            sheet.title: _find_used_cells(sheet)
            for sheet in load_workbook(io.BytesIO(data), read_only=True).worksheets
            if sheet.sheet_state == "visible"
        }
        workbook = load_workbook(io.BytesIO(data), data_only=True, keep_links=False)
        return [_read_rows(workbook[title], cells) for title, cells in used_cells_by_title.items()]
    except (FileRejectedError, MemoryError):
        raise
    except Exception as error:  # openpyxl raises built-in exceptions for malformed input.
        raise FileRejectedError(
            "not_a_spreadsheet", f"file does not open as XLSX: {error!r}"
        ) from error


def _find_used_cells(sheet: Any) -> UsedCells:
    # Some programs write wrong dimensions, which would hide rows.
    sheet.reset_dimensions()
    used_cells: UsedCells = {}
    for row_number, row in enumerate(sheet.iter_rows(), start=1):
        cells = {
            cell.column: cell.data_type == "f"
            for cell in row[:MAX_COLUMN_COUNT]
            if cell.value is not None
        }
        if cells:
            used_cells[row_number] = cells
        if len(used_cells) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise FileRejectedError("too_many_rows", f"sheet has more than {MAX_ROW_COUNT} rows")
    return used_cells


def _read_rows(sheet: Any, used_cells: UsedCells) -> list[tuple[int, list[str | float]]]:
    rows = {
        row_number: {
            column: _read_cell(sheet.cell(row_number, column), is_formula)
            for column, is_formula in cells.items()
        }
        for row_number, cells in used_cells.items()
    }
    # A cell that is merged down several rows shows its value for each of them.
    for merged in sheet.merged_cells.ranges:
        value = rows.get(merged.min_row, {}).get(merged.min_col, "")
        for row_number in range(merged.min_row + 1, merged.max_row + 1):
            if row_number in rows and value != "":
                rows[row_number][merged.min_col] = value
    return [
        (row_number, [cells.get(column, "") for column in range(1, max(cells) + 1)])
        for row_number, cells in rows.items()
    ]


def _read_cell(cell: Any, is_formula: bool) -> str | float:
    value = cell.value
    if value is None:
        # A formula whose result is empty text has a string type.
        return UNCALCULATED_FORMULA if is_formula and cell.data_type == "n" else ""
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, date | time | timedelta):
        return str(value).removesuffix(" 00:00:00")
    if isinstance(value, int | float):
        # Spreadsheet programs show 15 significant digits; the rest is binary rounding error.
        number = float(f"{value:.15g}")
        return f"{number * 100:g}%" if "%" in cell.number_format else number
    return str(value)
