"""Keeps the child tables equal to the snapshots, in one delete and one insert for each table.

Reads use `ContentItem.snapshot`. The child tables serve foreign keys and reverse lookups.
"""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.file_references import list_file_references
from app.content.models import (
    ChecklistItem,
    ContentFileReference,
    DoseRow,
    ProcedureStep,
    ProtocolMedLink,
)
from app.content.snapshots import NewVersion
from app.database import Base

PARENT_COLUMN_BY_FIELD: dict[str, Any] = {
    "dose_rows": DoseRow.medication_id,
    "medication_links": ProtocolMedLink.protocol_id,
    "steps": ProcedureStep.procedure_id,
    "checklist_items": ChecklistItem.checklist_id,
}


async def replace_children(
    session: AsyncSession,
    versions: Sequence[NewVersion],
    previous_snapshots: Mapping[UUID, dict[str, Any]],
) -> None:
    """Rewrite each list of children that differs from the one in `previous_snapshots`."""
    for field, parent_column in PARENT_COLUMN_BY_FIELD.items():
        key = to_camel(field)
        stale_item_ids, rows = [], []
        for item, snapshot, _ in versions:
            previous_children = previous_snapshots[item.id].get(key, [])
            if previous_children == item.snapshot[key]:
                continue
            if previous_children:
                stale_item_ids.append(item.id)
            rows += [
                {parent_column.key: item.id, "index": index, **dict(child)}
                for index, child in enumerate(getattr(snapshot, field))
            ]
        if stale_item_ids:
            await session.execute(
                delete(parent_column.class_).where(parent_column.in_(stale_item_ids))
            )
        await _insert_rows(session, parent_column.class_, rows)


async def delete_file_references(session: AsyncSession, item_ids: Sequence[UUID]) -> set[UUID]:
    """Return the ids of the documents that the items referred to."""
    return set(
        await session.scalars(
            delete(ContentFileReference)
            .where(ContentFileReference.content_item_id.in_(item_ids))
            .returning(ContentFileReference.document_id)
        )
    )


async def replace_file_references(
    session: AsyncSession, versions: Sequence[NewVersion]
) -> set[UUID]:
    """Return the ids of the documents that the previous or the new versions refer to."""
    document_ids = await delete_file_references(session, [version.item.id for version in versions])
    rows = []
    for item, snapshot, _ in versions:
        for index, (_path, kind, document_id) in enumerate(list_file_references(snapshot)):
            document_ids.add(document_id)
            rows.append(
                {
                    "content_item_id": item.id,
                    "index": index,
                    "kind": kind,
                    "document_id": document_id,
                }
            )
    await _insert_rows(session, ContentFileReference, rows)
    return document_ids


async def _insert_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    if rows:
        # Without render_nulls, each pattern of null columns takes a statement of its own.
        await session.execute(insert(model).execution_options(render_nulls=True), rows)
