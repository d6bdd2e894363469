"""Reads typed values from a row's cells. Each ValueError holds the text shown to the user."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from functools import lru_cache
from typing import TypeVar

from app.imports.columns import normalize_name
from app.imports.schemas import RowError
from app.imports.table import Cell, Row, Table, clean_text, get_cell_text

Value = TypeVar("Value")

MAX_QUOTED_LENGTH = 40
SPREADSHEET_ERROR = re.compile(r"#(?:N/A|NAME\?|[A-Z/0]+!)")
NO_VALUE = re.compile(r"[-–—]+|n/?a|none|null", re.I)
# Spreadsheet programs save very small numbers with an exponent, such as 1E-05.
PLAIN_NUMBER = re.compile(r"[+-]?(?:[0-9]+(?:[.,][0-9]*)?|[.,][0-9]+)(?:[eE][+-][0-9]{2})?")
# One separator before three digits may be a decimal mark or a thousands separator.
AMBIGUOUS_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2}([.,])\d{3}")
STRAIGHT_PUNCTUATION = str.maketrans("’“”–—", '\'""--')
LIST_SEPARATOR = re.compile(r"[;\n]")
BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "1", "x"), True),
    **dict.fromkeys(("no", "n", "false", "0"), False),
}


def quote(cell: Cell) -> str:
    text = get_cell_text(cell)
    return f"“{text[:MAX_QUOTED_LENGTH]}{'…' if len(text) > MAX_QUOTED_LENGTH else ''}”"


def parse_decimal(cell: Cell) -> float:
    """Parse a number that cannot reach 1,000, so that a comma is always a decimal mark."""
    if not isinstance(cell, str):
        return cell
    text = cell.replace("\u2212", "-")
    if not PLAIN_NUMBER.fullmatch(text):
        raise ValueError(f"{quote(cell)} isn’t a plain number. Enter only the number, such as 2.5.")
    return float(text.replace(",", "."))


def get_identifier_text(cell: Cell) -> str:
    """Return a level, ZIP code or phone number, which some programs save as a decimal."""
    return re.sub(r"^(\d+)[.,]0$", r"\1", get_cell_text(cell))


def parse_boolean(cell: Cell) -> bool:
    return parse_choice(cell, BOOLEANS, "Enter yes or no.")


def parse_choice(cell: Cell, choices: Mapping[str, Value], advice: str) -> Value:
    name = normalize_name(get_identifier_text(cell))
    if name not in choices:
        raise ValueError(f"{quote(cell)} isn’t recognized. {advice}")
    return choices[name]


def split_list(text: str) -> list[str]:
    return [entry.strip() for entry in LIST_SEPARATOR.split(text) if entry.strip()]


def join_list(entries: list[str]) -> str:
    return "; ".join(entries)


def is_same_text(cell_text: str, stored_text: str | None) -> bool:
    """Return whether `cell_text` is what reading an export of `stored_text` gives."""
    return clean_text(cell_text) == clean_text(stored_text or "")


# Populations, routes and indications repeat on most rows.
@lru_cache(maxsize=128)
def build_match_key(text: str | None) -> str:
    return "".join(clean_text(text or "").casefold().translate(STRAIGHT_PUNCTUATION).split())


@dataclass
class RowReader:
    """Reads one row through a column mapping, and collects its errors."""

    table: Table
    mapping: Mapping[str, int]
    row: Row
    errors: list[RowError] = field(default_factory=list)

    def __post_init__(self) -> None:
        cells, delimiter = self.row.cells, self.table.delimiter
        if delimiter and any(cells[len(self.table.headers) :]):
            self.add_error(
                None,
                f"This row has more cells than the header. Put quotation marks around any "
                f"value that contains “{delimiter}”.",
            )
        for key in self.mapping:
            if SPREADSHEET_ERROR.fullmatch(self.get_text(key)):
                self.add_error(key, "This cell’s formula has no result. Type the value instead.")

    def get_cell(self, key: str) -> Cell:
        index = self.mapping.get(key)
        return "" if index is None or index >= len(self.row.cells) else self.row.cells[index]

    def get_text(self, key: str) -> str:
        return get_cell_text(self.get_cell(key))

    def get_header(self, key: str) -> str:
        return self.table.headers[self.mapping[key]] if key in self.mapping else ""

    def has_value(self, key: str) -> bool:
        return self.get_cell(key) != "" and not NO_VALUE.fullmatch(self.get_text(key))

    def read(self, key: str, parse: Callable[[Cell], Value]) -> Value | None:
        """Return None for an empty cell, and for one that `parse` refuses."""
        try:
            return parse(self.get_cell(key)) if self.has_value(key) else None
        except ValueError as error:
            self.add_error(key, str(error))
            return None

    def parse_amount(self, cell: Cell) -> float:
        match = AMBIGUOUS_NUMBER.fullmatch(cell) if isinstance(cell, str) else None
        # Only a comma between cells shows that the file is not from a region where 1.500 is 1500.
        if match and (match[1] == "," or self.table.delimiter != ","):
            whole, fraction = match[0].split(match[1])
            decimal = f"{whole}.{fraction.rstrip('0') if fraction[-1] == '0' else fraction + '0'}"
            raise ValueError(
                f"{quote(cell)} can be read two ways. "
                f"Write {whole}{fraction} or {decimal.rstrip('.')}."
            )
        return parse_decimal(cell)

    def add_error(self, key: str | None, message: str) -> None:
        """Record the first error of each cell."""
        if all(error.field != key for error in self.errors):
            column = self.get_header(key) if key else ""
            self.errors.append(
                RowError(row=self.row.number, field=key, column=column or None, message=message)
            )
