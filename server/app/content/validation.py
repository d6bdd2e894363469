"""Rules that span several fields of an item, and checks of its references."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.dose_rules import find_dose_row_errors
from app.content.file_references import collect_document_ids, list_file_references
from app.content.models import ContentItem, DoseRow
from app.content.schemas import ContentSnapshot, MedicationLinkFields
from app.content.snapshots import NewVersion, read_snapshot
from app.documents.models import PDF_MEDIA_TYPE, Document
from app.documents.visibility import get_documents_by_id
from app.errors import build_validation_error

DoseRowKey = tuple[UUID, UUID]


async def validate_versions(
    session: AsyncSession, org_id: UUID, versions: Sequence[NewVersion]
) -> None:
    """Raise 422 with every error of the first invalid one of `versions`."""
    snapshots = [version.snapshot for version in versions]
    links = [link for snapshot in snapshots for link in snapshot.medication_links]
    missing_keys = {_get_key(link) for link in await find_missing_links(session, org_id, links)}
    documents = await get_documents_by_id(session, org_id, collect_document_ids(snapshots))
    for item, snapshot, _ in versions:
        if item.snapshot and snapshot.type != item.type:
            raise build_validation_error({"type": "An item cannot change its type."})
        errors = (
            _find_structure_errors(snapshot)
            | _find_link_errors(snapshot, missing_keys)
            | _find_file_errors(snapshot, documents)
            | _find_range_errors(item, snapshot, documents)
        )
        if errors:
            raise build_validation_error(errors)


def find_page_errors(path: str, first_page: int, last_page: int, page_count: int) -> dict[str, str]:
    if last_page < first_page:
        return {f"{path}.lastPage": "The last page cannot come before the first page."}
    if last_page > page_count:
        return {f"{path}.lastPage": f"This PDF ends at page {page_count}."}
    return {}


async def find_missing_links(
    session: AsyncSession, org_id: UUID, links: Sequence[MedicationLinkFields]
) -> list[MedicationLinkFields]:
    """Return the `links` whose dose row is not one of that medication in `org_id`."""
    if not links:
        return []
    rows = await session.execute(
        select(DoseRow.medication_id, DoseRow.id)
        .join(ContentItem)
        .where(
            ContentItem.org_id == org_id,
            ContentItem.id.in_({link.medication_id for link in links}),
        )
    )
    existing_keys = {tuple(row) for row in rows}
    return [link for link in links if _get_key(link) not in existing_keys]


def _get_key(link: MedicationLinkFields) -> DoseRowKey:
    return link.medication_id, link.dose_row_id


def _find_structure_errors(snapshot: ContentSnapshot) -> dict[str, str]:
    errors = {}
    for path, children, content_type, text in (
        ("doseRows", snapshot.dose_rows, "medication", "Only a medication has doses."),
        ("medicationLinks", snapshot.medication_links, "protocol", "Only a protocol links doses."),
        ("steps", snapshot.steps, "procedure", "Only a procedure has steps."),
        ("checklistItems", snapshot.checklist_items, "checklist", "Only a checklist has items."),
    ):
        if children and snapshot.type != content_type:
            errors[path] = text

    for path, ids in (
        ("doseRows", [row.id for row in snapshot.dose_rows]),
        ("steps", [step.id for step in snapshot.steps]),
        ("checklistItems", [entry.id for entry in snapshot.checklist_items]),
        ("body.sections", [section.id for section in snapshot.body.sections]),
        ("documentIds", snapshot.document_ids),
    ):
        if len(set(ids)) < len(ids):
            errors[path] = "The same entry is listed twice. Remove one."

    for index, row in enumerate(snapshot.dose_rows):
        for field, text in find_dose_row_errors(row).items():
            errors[f"doseRows.{index}.{field}"] = text
    return errors


def _find_link_errors(snapshot: ContentSnapshot, missing_keys: set[DoseRowKey]) -> dict[str, str]:
    section_ids = {section.id for section in snapshot.body.sections}
    errors = {}
    for index, link in enumerate(snapshot.medication_links):
        if _get_key(link) in missing_keys:
            errors[f"medicationLinks.{index}.doseRowId"] = (
                "This dose is no longer in your library. Choose another or remove it."
            )
        if link.section_id and link.section_id not in section_ids:
            errors[f"medicationLinks.{index}.sectionId"] = "Choose a section of this protocol."
    return errors


def _find_file_errors(
    snapshot: ContentSnapshot, documents: Mapping[UUID, Document]
) -> dict[str, str]:
    errors = {}
    for field_path, kind, document_id in list_file_references(snapshot):
        document = documents.get(document_id)
        if document is None:
            errors[field_path] = "This file is no longer in your library. Add it again."
        elif (document.media_type == PDF_MEDIA_TYPE) == (kind == "image"):
            errors[field_path] = "Choose an image." if kind == "image" else "Choose a PDF."
    return errors


def _find_range_errors(
    item: ContentItem, snapshot: ContentSnapshot, documents: Mapping[UUID, Document]
) -> dict[str, str]:
    """A range that `item` has already may name a file that has been replaced since.

    It keeps its sha256, so that the app never applies its pages to the new file.
    """
    if not snapshot.body.document_ranges:
        return {}
    existing_ranges = read_snapshot(item).body.document_ranges if item.snapshot else []
    errors = {}
    for index, page_range in enumerate(snapshot.body.document_ranges):
        path = f"body.documentRanges.{index}"
        document = documents.get(page_range.document_id)
        if document is None or page_range in existing_ranges:
            continue
        if page_range.sha256 != document.sha256:
            errors[f"{path}.sha256"] = "This PDF has been replaced. Choose the pages again."
        else:
            errors |= find_page_errors(
                path, page_range.first_page, page_range.last_page, document.page_count
            )
    return errors
