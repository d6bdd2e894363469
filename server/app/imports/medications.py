"""Imports and exports medications. An import writes only drafts and pending changes."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from app.content.models import ContentItem
from app.content.queries import match_visible_items
from app.content.schemas import ContentSnapshot, Publication
from app.content.service import begin_edit, create_drafts, save_items
from app.content.snapshots import NewVersion, read_snapshot
from app.database import release_connection
from app.imports.cells import RowReader, build_match_key
from app.imports.medication_plan import (
    MEDICATION_FIELDS,
    MedicationLine,
    MergedMedication,
    contains_line,
    format_details,
    group_lines,
    merge_medication,
)
from app.imports.schemas import ImportRecord
from app.organizations.models import Member
from app.revisions.models import PendingChange
from app.revisions.pending import store_pending_changes

MEDICATION_HEADER = [field.label for field in MEDICATION_FIELDS]


@dataclass(frozen=True)
class StoredMedication:
    item: ContentItem
    pending_change: PendingChange | None


@dataclass(frozen=True)
class PlannedMedication:
    stored: StoredMedication | None
    merged: MergedMedication

    def describe(self) -> ImportRecord:
        is_update = self.stored is not None and self.merged.is_changed
        return ImportRecord(
            action="create" if self.stored is None else "update" if is_update else "unchanged",
            title=self.merged.snapshot.title,
            is_pending_change=is_update and self.merged.snapshot.status == "published",
            dose_changes=list(self.merged.dose_changes),
        )


async def import_medications(
    session: AsyncSession, admin: Member, readers: Sequence[RowReader], *, is_dry_run: bool
) -> list[ImportRecord]:
    """Write the rows unless `is_dry_run` or any reader ends up with an error."""
    library = await _load_medications(session, admin)
    if is_dry_run:
        await release_connection(session)
    plan = await run_in_threadpool(_plan_import, library, readers)
    records = [entry.describe() for entry in plan]
    if is_dry_run or any(reader.errors for reader in readers):
        return records

    new_snapshots = [entry.merged.snapshot for entry in plan if entry.stored is None]
    drafts = iter(await create_drafts(session, admin, new_snapshots))
    for entry, record in zip(plan, records, strict=True):
        record.content_item_id = (entry.stored.item if entry.stored else next(drafts)).id
    await _save_updates(session, admin, plan)
    return records


async def list_medication_rows(session: AsyncSession, admin: Member) -> list[list[object]]:
    rows = []
    for stored in await _load_medications(session, admin):
        snapshot = read_snapshot(stored.item)
        doses = [
            row.model_dump() | {"isPerMinute": "yes" if row.is_per_minute else ""}
            for row in snapshot.dose_rows
        ]
        for dose in doses or [{}]:
            values = {"title": snapshot.title, **format_details(snapshot), **dose}
            rows.append([values.get(field.key) for field in MEDICATION_FIELDS])
    return rows


async def _load_medications(session: AsyncSession, admin: Member) -> list[StoredMedication]:
    rows = await session.execute(
        select(ContentItem, PendingChange)
        .outerjoin(PendingChange, PendingChange.content_item_id == ContentItem.id)
        .where(match_visible_items(admin), ContentItem.type == "medication")
        .order_by(ContentItem.title)
    )
    return [StoredMedication(item, pending_change) for item, pending_change in rows]


def _plan_import(
    library: Sequence[StoredMedication], readers: Sequence[RowReader]
) -> list[PlannedMedication]:
    stored_by_key = defaultdict(list)
    for stored in library:
        stored_by_key[build_match_key(stored.item.title)].append(stored)

    plan = []
    for key, lines in group_lines(readers).items():
        matches = stored_by_key[key]
        if len(matches) > 1:
            plan += _plan_duplicates(matches, lines)
            continue
        merged = _merge_stored(matches[0], lines) if matches else merge_medication(None, lines)
        if merged:
            plan.append(PlannedMedication(matches[0] if matches else None, merged))
    return plan


def _merge_stored(stored: StoredMedication, lines: list[MedicationLine]) -> MergedMedication | None:
    merged = merge_medication(read_snapshot(stored.item), lines)
    pending_change = stored.pending_change
    if merged is None or not merged.is_changed or pending_change is None:
        return merged
    # Building on the pending change keeps its edits, and makes a repeated import change nothing.
    merged = merge_medication(ContentSnapshot.model_validate(pending_change.snapshot), lines)
    if merged and merged.is_changed and pending_change.status != "draft":
        lines[0].reader.add_error(
            "title",
            "This medication has a change that is scheduled or on hold. "
            "Publish or discard that change first.",
        )
        return None
    return merged


def _plan_duplicates(
    matches: list[StoredMedication], lines: list[MedicationLine]
) -> list[PlannedMedication]:
    """Medications that share a name can be confirmed by a sheet, but not told apart and changed."""
    snapshots = [read_snapshot(stored.item) for stored in matches]
    for line in lines:
        if not any(contains_line(snapshot, line) for snapshot in snapshots):
            line.reader.add_error(
                "title", "Your library has two medications with this name. Rename one first."
            )
    return [
        PlannedMedication(stored, MergedMedication(snapshot, is_changed=False))
        for stored, snapshot in zip(matches, snapshots, strict=True)
    ]


async def _save_updates(
    session: AsyncSession, admin: Member, plan: Sequence[PlannedMedication]
) -> None:
    drafts, pending_versions = [], []
    for entry in plan:
        if entry.stored is None or not entry.merged.is_changed:
            continue
        item, snapshot = entry.stored.item, entry.merged.snapshot
        if pending_change := entry.stored.pending_change:
            publication = Publication.model_validate(pending_change.publication)
            pending_versions.append(NewVersion(item, snapshot, publication))
        elif item.is_published:
            pending_versions.append(NewVersion(item, snapshot))
        else:
            drafts.append(NewVersion(item, snapshot))
    await save_items(session, admin, drafts)
    await store_pending_changes(session, pending_versions, await begin_edit(session, admin))
