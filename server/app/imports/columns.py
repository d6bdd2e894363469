"""Matches a sheet's headers to the fields of an import."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from app.errors import build_validation_error

PARENTHESIZED = re.compile(r"\(.*?\)|\[.*?\]")


def normalize_name(text: str) -> str:
    """Return a key that ignores letter case, spacing and punctuation; "/" reads as "per"."""
    return re.sub(r"[\W_]+", "", text.casefold().replace("/", "per"))


@dataclass(frozen=True)
class Field:
    key: str
    label: str
    aliases: str = ""
    """Other usual headers, separated by commas, the most specific first."""
    is_required: bool = False

    @cached_property
    def header_names(self) -> list[str]:
        names = [self.label, self.key, *self.aliases.split(",")]
        return [normalize_name(name) for name in names if name]


def suggest_mapping(fields: Sequence[Field], headers: Sequence[str]) -> dict[str, int]:
    """Map field keys to column indexes. A whole header wins over one without its parentheses."""
    mapping: dict[str, int] = {}
    for names in (
        [normalize_name(header) for header in headers],
        [normalize_name(PARENTHESIZED.sub("", header)) for header in headers],
    ):
        for field in fields:
            indexes = (names.index(name) for name in field.header_names if name in names)
            index = next((index for index in indexes if index not in mapping.values()), None)
            if index is not None:
                mapping.setdefault(field.key, index)
    return mapping


def resolve_mapping(
    fields: Sequence[Field], headers: Sequence[str], overrides: Mapping[str, int | str | None]
) -> dict[str, int]:
    """Apply `overrides`, which name a column by index or header, to the suggested mapping."""
    names = [normalize_name(header) for header in headers]
    chosen: dict[str, int] = {}
    for key, column in overrides.items():
        if all(field.key != key for field in fields):
            raise build_validation_error({"mapping": "This import has no such field."})
        if isinstance(column, str) and normalize_name(column) in names:
            chosen[key] = names.index(normalize_name(column))
        elif isinstance(column, int) and 0 <= column < len(headers):
            chosen[key] = column
        elif column is not None:
            raise build_validation_error({"mapping": "This file has no such column."})
    if len(set(chosen.values())) < len(chosen):
        raise build_validation_error({"mapping": "Use each column only once."})
    return chosen | {
        key: index
        for key, index in suggest_mapping(fields, headers).items()
        if key not in overrides and index not in chosen.values()
    }
