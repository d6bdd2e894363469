"""Lists the documents that a snapshot uses."""

from collections.abc import Iterable
from typing import Literal, NamedTuple
from uuid import UUID

from app.content.schemas import ContentSnapshot

FileReferenceKind = Literal["attachment", "range", "image"]


class FileReference(NamedTuple):
    field_path: str
    kind: FileReferenceKind
    document_id: UUID


def list_file_references(snapshot: ContentSnapshot) -> list[FileReference]:
    references = [
        FileReference(f"documentIds.{index}", "attachment", document_id)
        for index, document_id in enumerate(snapshot.document_ids)
    ]
    references += [
        FileReference(f"body.documentRanges.{index}.documentId", "range", page_range.document_id)
        for index, page_range in enumerate(snapshot.body.document_ranges)
    ]
    references += [
        FileReference(f"body.sections.{index}.imageDocId", "image", section.image_doc_id)
        for index, section in enumerate(snapshot.body.sections)
        if section.image_doc_id
    ]
    references += [
        FileReference(f"steps.{index}.imageDocId", "image", step.image_doc_id)
        for index, step in enumerate(snapshot.steps)
        if step.image_doc_id
    ]
    return references


def collect_document_ids(snapshots: Iterable[ContentSnapshot]) -> set[UUID]:
    return {
        reference.document_id
        for snapshot in snapshots
        for reference in list_file_references(snapshot)
    }
