"""Imports and exports hospitals. An empty cell keeps the stored value; door codes are untouched."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import uuid4

from pydantic import ValidationError
from sqlalchemy import insert, update
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from app.database import release_connection
from app.errors import describe_field_errors
from app.hospitals.models import Hospital
from app.hospitals.schemas import HospitalFields
from app.hospitals.service import find_hospital_errors, select_hospitals
from app.imports.cells import RowReader, build_match_key, is_same_text, parse_decimal
from app.imports.hospital_cells import (
    EMERGENCY_PHONE_LABEL,
    EXPORTED_FIELDS,
    MAIN_PHONE_LABEL,
    format_capabilities,
    format_phones,
    parse_phones,
    read_address,
    read_capabilities,
)
from app.imports.schemas import ImportAction, ImportRecord
from app.organizations.changes import begin_change
from app.organizations.models import Member

HOSPITAL_HEADER = [field.label for field in EXPORTED_FIELDS]
MAX_DEGREES = {"lat": 90, "lng": 180}
# About a centimeter. A spreadsheet program that saves an export again keeps fewer digits.
COORDINATE_TOLERANCE = 1e-7


@dataclass(frozen=True)
class PlannedHospital:
    action: ImportAction
    stored: Hospital | None
    fields: HospitalFields


async def import_hospitals(
    session: AsyncSession, admin: Member, readers: Sequence[RowReader], *, is_dry_run: bool
) -> list[ImportRecord]:
    """Write the rows unless `is_dry_run` or any reader ends up with an error."""
    library = (await session.scalars(select_hospitals(admin))).all()
    if is_dry_run:
        await release_connection(session)
    plan = await run_in_threadpool(_plan_import, library, readers)
    records = [
        ImportRecord(action=entry.action, title=entry.fields.name, detail=_describe_entry(entry))
        for entry in plan
    ]
    if not is_dry_run and not any(reader.errors for reader in readers):
        await _write_hospitals(session, admin, plan)
    return records


async def list_hospital_rows(session: AsyncSession, admin: Member) -> list[list[object]]:
    rows = []
    for hospital in await session.scalars(select_hospitals(admin).order_by(Hospital.name)):
        fields = HospitalFields.model_validate(hospital)
        values = fields.model_dump() | {
            "phones": format_phones(fields.phones),
            "capabilities": format_capabilities(fields.capabilities),
        }
        rows.append([values[field.key] for field in EXPORTED_FIELDS])
    return rows


def _describe_entry(entry: PlannedHospital) -> str:
    """Return the address and, for an update, the labels of the fields that change."""
    if entry.action != "update":
        return entry.fields.address_text
    current = HospitalFields.model_validate(entry.stored).model_dump()
    planned = entry.fields.model_dump()
    changed_labels = [
        field.label for field in EXPORTED_FIELDS if current[field.key] != planned[field.key]
    ]
    return f"{entry.fields.address_text}\nChanges: {', '.join(changed_labels)}".strip()


def _plan_import(
    library: Sequence[Hospital], readers: Sequence[RowReader]
) -> list[PlannedHospital]:
    stored_by_key = defaultdict(list)
    for hospital in library:
        stored_by_key[_build_key(hospital.name, hospital.address_text)].append(hospital)

    plan: dict[object, tuple[RowReader, PlannedHospital]] = {}
    for reader in readers:
        key = _build_key(reader.get_text("name"), read_address(reader))
        entry = _plan_row(reader, stored_by_key.get(key, []))
        if entry is None:
            continue
        first_reader, first_entry = plan.setdefault(entry.stored or key, (reader, entry))
        if first_entry.fields.model_dump(
            exclude={"name", "address_text"}
        ) != entry.fields.model_dump(exclude={"name", "address_text"}):
            reader.add_error(
                "name",
                f"Row {first_reader.row.number} has the same name and address with other details. "
                "Keep one of them.",
            )
    return [entry for _, entry in plan.values()]


def _plan_row(reader: RowReader, matches: Sequence[Hospital]) -> PlannedHospital | None:
    if not matches:
        fields = _merge_row(reader, None)
        return PlannedHospital("create", None, fields) if fields else None
    for hospital in matches:
        current = HospitalFields.model_validate(hospital)
        fields = _merge_row(reader, current)
        if fields is None:
            return None
        if fields.model_dump() == current.model_dump():
            return PlannedHospital("unchanged", hospital, fields)
        if len(matches) == 1:
            return PlannedHospital("update", hospital, fields)
    reader.add_error("name", "Your directory has two hospitals with this name and address.")
    return None


def _merge_row(reader: RowReader, current: HospitalFields | None) -> HospitalFields | None:
    name = " ".join(reader.get_text("name").split())
    values: dict[str, Any] = (
        current.model_dump() if current else {"name": name, "addressText": read_address(reader)}
    )
    values["phones"] = _merge_phones(reader, current)
    values["capabilities"] = read_capabilities(reader, current.capabilities if current else [])
    if reader.get_text("notes") and not is_same_text(reader.get_text("notes"), values.get("notes")):
        values["notes"] = reader.get_text("notes")
    for key, limit in MAX_DEGREES.items():
        coordinate, stored = reader.read(key, parse_decimal), values.get(key)
        if coordinate is not None and abs(coordinate) > limit:
            reader.add_error(key, f"Enter decimal degrees from -{limit} to {limit}.")
        elif coordinate is not None and (
            stored is None or abs(coordinate - stored) > COORDINATE_TOLERANCE
        ):
            values[key] = coordinate

    if reader.errors:
        return None
    try:
        fields = HospitalFields.model_validate(values)
        errors = find_hospital_errors(fields)
    except ValidationError as error:
        errors = describe_field_errors(error.errors())
    for path, text in errors.items():
        reader.add_error(path.split(".")[0], text)
    return None if reader.errors else fields


def _merge_phones(reader: RowReader, current: HospitalFields | None) -> list[dict[str, str]]:
    """Replace the stored numbers whose labels the row has, and keep the others."""
    stored = [phone.model_dump() for phone in current.phones] if current else []
    is_export = current and is_same_text(reader.get_text("phones"), format_phones(current.phones))
    labels = {"emergencyPhone": EMERGENCY_PHONE_LABEL} | (
        {} if is_export else {"phones": MAIN_PHONE_LABEL}
    )
    imported = [
        phone
        for key, label in labels.items()
        for phone in reader.read(key, partial(parse_phones, default_label=label)) or []
    ]
    stored_numbers = {phone["number"] for phone in stored}
    added = [phone for phone in imported if phone["number"] not in stored_numbers]
    imported_numbers = {phone["number"] for phone in imported}
    replaced_labels = {phone["label"] for phone in added}
    return [
        phone
        for phone in stored
        if phone["number"] in imported_numbers or phone["label"] not in replaced_labels
    ] + added


async def _write_hospitals(
    session: AsyncSession, admin: Member, plan: Sequence[PlannedHospital]
) -> None:
    """Write in two batched statements: a national list has thousands of rows."""
    changed_at = await begin_change(session, admin.org_id)
    rows: defaultdict[ImportAction, list[dict[str, object]]] = defaultdict(list)
    for entry in plan:
        rows[entry.action].append(
            entry.fields.model_dump(by_alias=False)
            | {
                "id": entry.stored.id if entry.stored else uuid4(),
                "org_id": admin.org_id,
                "version": entry.stored.version + 1 if entry.stored else 1,
                "updated_at": changed_at,
            }
        )
    if rows["create"]:
        await session.execute(insert(Hospital).execution_options(render_nulls=True), rows["create"])
    if rows["update"]:
        await session.execute(update(Hospital), rows["update"])


def _build_key(name: str, address: str) -> tuple[str, str]:
    return build_match_key(name), build_match_key(address).replace(",", "").replace(".", "")
