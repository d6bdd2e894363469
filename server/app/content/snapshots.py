"""Moves the editable fields between a snapshot and an item's row."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from app.content.models import ContentItem
from app.content.schemas import (
    ContentSnapshot,
    MedicationLinkFields,
    Publication,
    RemovedMedicationLink,
)

SNAPSHOT_FIELDS = set(ContentSnapshot.model_fields)


class Edit(NamedTuple):
    """Who changes which organization, and the timestamp that `begin_change` gave the change."""

    org_id: UUID
    author_id: UUID
    changed_at: datetime


class NewVersion(NamedTuple):
    item: ContentItem
    snapshot: ContentSnapshot
    publication: Publication = Publication()


def build_unsaved_item(org_id: UUID, item_id: UUID, last_version: int = 0) -> ContentItem:
    return ContentItem(
        id=item_id, org_id=org_id, version=last_version, snapshot={}, removed_medication_links=[]
    )


def read_snapshot(item: ContentItem) -> ContentSnapshot:
    """Return a copy of the item's editable fields, which the caller may change."""
    return ContentSnapshot.model_validate(item.snapshot)


def assign_next_version(item: ContentItem, snapshot: ContentSnapshot, edit: Edit) -> None:
    item.version += 1
    item.updated_at = item.admin_updated_at = edit.changed_at
    item.updated_by = edit.author_id
    item.snapshot = snapshot.model_dump(mode="json", include=SNAPSHOT_FIELDS)
    if snapshot.type == "checklist" and snapshot.body.format is None:
        item.snapshot["body"]["format"] = "standard"
    item.type = snapshot.type
    item.mode = snapshot.mode
    item.status = snapshot.status
    item.title = snapshot.title
    item.tags = snapshot.tags
    item.body = item.snapshot["body"]


def remove_links(
    protocol: ContentItem,
    snapshot: ContentSnapshot,
    links: Sequence[MedicationLinkFields],
    medication_titles: Mapping[UUID, str | None],
) -> None:
    """Take `links` out of `snapshot` and leave a marker for each on `protocol`."""
    snapshot.medication_links = [link for link in snapshot.medication_links if link not in links]
    protocol.removed_medication_links = protocol.removed_medication_links + [
        RemovedMedicationLink(
            medication_title=medication_titles.get(link.medication_id),
            section_id=link.section_id,
            note=link.note,
        ).model_dump(mode="json")
        for link in links
    ]
