"""Works out what a medication sheet changes in the library, without writing anything."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from app.content.dose_rules import find_dose_row_errors
from app.content.schemas import ContentSnapshot, DoseRowFields
from app.errors import describe_field_errors
from app.imports.cells import RowReader, build_match_key, is_same_text, join_list, split_list
from app.imports.columns import Field
from app.imports.dose_cells import AMOUNT_KEYS, BAND_KEYS, DOSE_FIELDS, read_dose
from app.imports.schemas import DoseRowChange

NAME_FIELD = Field(
    "title",
    "Medication",
    "medication name,generic name,drug name,drug,medicine,med,generic,name",
    is_required=True,
)
DETAIL_FIELDS = [
    Field("tags", "Other names", "brand name,brand names,brand,trade name,trade names,aliases"),
    Field("drugClass", "Class", "drug class,classification"),
    Field("category", "Category"),
    Field("indications", "All indications"),
    Field("contraindications", "Contraindications", "contraindication"),
]
MEDICATION_FIELDS = [NAME_FIELD, *DOSE_FIELDS, *DETAIL_FIELDS]
MAX_DOSE_ROW_COUNT = 200
LIST_KEYS = ("tags", "indications", "contraindications")

Dose = dict[str, Any]


@dataclass
class MedicationLine:
    reader: RowReader
    dose: Dose | None


@dataclass
class MergedMedication:
    snapshot: ContentSnapshot
    is_changed: bool
    dose_changes: Sequence[DoseRowChange] = ()


def group_lines(readers: Sequence[RowReader]) -> dict[str, list[MedicationLine]]:
    """Read every row, and group the valid ones by the match key of their medication."""
    lines_by_key = defaultdict(list)
    for reader in readers:
        if not reader.get_text("title"):
            reader.add_error("title", "Enter the medication’s name on every row.")
        has_dose = any(reader.has_value(field.key) for field in DOSE_FIELDS)
        dose = read_dose(reader) if has_dose else None
        if not reader.errors:
            key = build_match_key(reader.get_text("title"))
            lines_by_key[key].append(MedicationLine(reader, dose))
    return lines_by_key


def format_details(snapshot: ContentSnapshot) -> dict[str, str]:
    values = snapshot.body.model_dump() | {"tags": snapshot.tags}
    return {
        field.key: join_list(values[field.key])
        if field.key in LIST_KEYS
        else values[field.key] or ""
        for field in DETAIL_FIELDS
    }


def merge_medication(
    current: ContentSnapshot | None, lines: Sequence[MedicationLine]
) -> MergedMedication | None:
    """Apply `lines` to `current`; return None after adding errors to their readers.

    Nothing is removed: doses that the sheet omits stay, and so do details whose cells are empty.
    """
    first_reader = lines[0].reader
    if len(lines) > MAX_DOSE_ROW_COUNT:
        lines[MAX_DOSE_ROW_COUNT].reader.add_error(
            "title", f"A medication can have at most {MAX_DOSE_ROW_COUNT} doses."
        )
        return None
    title = " ".join(first_reader.get_text("title").split())
    values: dict[str, Any] = (
        current.model_dump()
        if current
        else {"type": "medication", "mode": "medical", "title": title, "body": {}}
    )
    details = _read_details(lines)
    current_details = format_details(current) if current and details else {}
    for key, text in details.items():
        if not is_same_text(text, current_details.get(key)):
            (values if key == "tags" else values["body"])[key] = (
                split_list(text) if key in LIST_KEYS else text
            )
    values["doseRows"], dose_changes = _merge_doses(current.dose_rows if current else [], lines)

    try:
        snapshot = ContentSnapshot.model_validate(values)
    except ValidationError as error:
        for path, text in describe_field_errors(error.errors()).items():
            key = path.removeprefix("body.").split(".")[0]
            is_dose_count = key == "doseRows"
            first_reader.add_error(
                "title" if is_dose_count else key,
                f"This medication has too many doses. {text}" if is_dose_count else text,
            )
        return None
    if any(line.reader.errors for line in lines):
        return None
    is_changed = current is None or snapshot.model_dump() != current.model_dump()
    return MergedMedication(snapshot, is_changed, dose_changes)


def contains_line(snapshot: ContentSnapshot, line: MedicationLine) -> bool:
    """Return whether `snapshot` already says everything that `line` says."""
    details = format_details(snapshot)
    return all(
        is_same_text(text, details[key]) for key, text in _read_details([line]).items()
    ) and (line.dose is None or any(_is_same_dose(line.dose, row) for row in snapshot.dose_rows))


def _read_details(lines: Sequence[MedicationLine]) -> dict[str, str]:
    details: dict[str, str] = {}
    for key in (field.key for field in DETAIL_FIELDS):
        readers = [line.reader for line in lines if line.reader.get_text(key)]
        for reader in readers:
            text = details.setdefault(key, reader.get_text(key))
            if build_match_key(text) != build_match_key(reader.get_text(key)):
                reader.add_error(
                    key,
                    f"Row {readers[0].row.number} says something else for this medication. "
                    "Make them the same, or leave one empty.",
                )
    return details


def _merge_doses(
    current_rows: Sequence[DoseRowFields], lines: Sequence[MedicationLine]
) -> tuple[list[DoseRowFields], list[DoseRowChange]]:
    current_by_key = defaultdict(list)
    for row in current_rows:
        current_by_key[_build_dose_key(row.model_dump())].append(row)
    lines_by_key: defaultdict[object, list[tuple[RowReader, Dose]]] = defaultdict(list)
    for line in lines:
        if line.dose is not None:
            same_key_lines = lines_by_key[_build_dose_key(line.dose)]
            if all(dose != line.dose for _, dose in same_key_lines):
                same_key_lines.append((line.reader, line.dose))

    rows = {row.id: row for row in current_rows}
    changes = []
    for key, same_key_lines in lines_by_key.items():
        # The editor allows two doses with one key, such as a first and a second dose.
        candidates = current_by_key.get(key, [])
        changed_lines = [
            (reader, dose)
            for reader, dose in same_key_lines
            if not any(_is_same_dose(dose, row) for row in candidates)
        ]
        unmatched_rows = [
            row
            for row in candidates
            if not any(_is_same_dose(dose, row) for _, dose in same_key_lines)
        ]
        if not changed_lines:
            continue
        reader, dose = changed_lines[-1]
        if len(changed_lines) > 1 or len(unmatched_rows) != min(1, len(candidates)):
            reader.add_error("indication", _describe_duplicate(reader, same_key_lines))
            continue
        previous = unmatched_rows[0] if unmatched_rows else None
        if next_row := _build_dose_row(reader, dose, previous):
            rows[next_row.id] = next_row
            changes.append(DoseRowChange(previous=previous, next=next_row))
    return list(rows.values()), changes


def _describe_duplicate(reader: RowReader, lines: Sequence[tuple[RowReader, Dose]]) -> str:
    other = next((other for other, _ in lines if other is not reader), None)
    source = f"Row {other.row.number} has another dose" if other else "Your library has two doses"
    return (
        f"{source} for the same patients, route and indication. "
        "Give each its own indication, such as “First dose” and “Second dose”."
    )


def _build_dose_row(
    reader: RowReader, dose: Dose, previous: DoseRowFields | None
) -> DoseRowFields | None:
    kept = previous.model_dump() if previous else {}
    kept_amounts = [key for key in AMOUNT_KEYS if key not in dose and kept.get(key) is not None]
    is_basis_changed = previous is not None and (
        previous.unit != dose["unit"]
        or previous.is_per_minute != dose.get("isPerMinute", previous.is_per_minute)
        or (
            "rangeUpperBound" in kept_amounts
            and bool(previous.fixed_dose) != bool(dose["fixedDose"])
        )
    )
    if kept_amounts and is_basis_changed:
        reader.add_error(
            "unit",
            "This changes the unit of a dose whose limits or concentration aren’t in the sheet. "
            "Add those columns, or change this dose in the editor.",
        )
        return None
    try:
        row = DoseRowFields.model_validate(kept | dose)
        errors = find_dose_row_errors(row)
    except ValidationError as error:
        errors = describe_field_errors(error.errors())
    for key, text in errors.items():
        reader.add_error(key, text)
    return None if errors else row


def _build_dose_key(dose: Mapping[str, Any]) -> object:
    texts = (build_match_key(dose.get(key)) for key in ("population", "route", "indication"))
    return (*texts, *(dose.get(key) or None for key in BAND_KEYS))


def _is_same_dose(dose: Dose, row: DoseRowFields) -> bool:
    stored = row.model_dump()
    return _build_dose_key(dose) == _build_dose_key(stored) and all(
        is_same_text(value, stored[key]) if key == "note" else value == stored[key]
        for key, value in dose.items()
        if key not in ("route", "indication")
    )
