"""Replaces a split manual with a new edition, together with every page range that refers to it.

The new edition is uploaded as a draft document with `replaces_document_id`. Members keep the
current file until an admin has reviewed the ranges.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from app.content.models import ContentItem
from app.content.queries import list_referring_items
from app.content.schemas import Publication
from app.content.service import record_file_replacement, save_items
from app.content.snapshots import NewVersion, read_snapshot
from app.database import release_connection
from app.documents.manuals.matching import EditionMatcher
from app.documents.manuals.schemas import (
    PageRange,
    RangeMatch,
    ReplacementProposal,
    ReplacementRequest,
)
from app.documents.manuals.service import (
    build_document_range,
    check_page_ranges,
    enumerate_ranges,
    load_pdf_text,
)
from app.documents.models import Document
from app.documents.service import assign_file, delete_document, get_pdf
from app.errors import ApiError, build_not_found_error
from app.organizations.changes import begin_change
from app.organizations.models import Member
from app.versioning import check_version

REPLACEMENT_NOTE = "The manual was replaced with a new edition."


async def propose_replacement(
    session: AsyncSession, admin: Member, document_id: UUID, replacement_id: UUID
) -> ReplacementProposal:
    document, replacement = await get_editions(session, admin, document_id, replacement_id)
    texts = [await load_pdf_text(session, edition) for edition in (document, replacement)]
    items = await list_referring_items(session, admin, document.id, "range")
    await release_connection(session)

    def match_ranges() -> list[RangeMatch]:
        matcher = EditionMatcher(*texts)
        matches = []
        for item in items:
            for index, pages in enumerate_ranges(item, document):
                proposed = matcher.match_range(pages)
                matches.append(
                    RangeMatch(
                        content_item_id=item.id,
                        range_index=index,
                        title=item.title,
                        reference_code=item.body.get("referenceCode"),
                        current_pages=pages,
                        proposed_pages=proposed,
                        is_text_identical=proposed is not None
                        and matcher.is_text_identical(pages, proposed),
                    )
                )
        return sorted(matches, key=lambda match: (match.current_pages.first_page, match.title))

    return ReplacementProposal(ranges=await run_in_threadpool(match_ranges))


async def apply_replacement(
    session: AsyncSession,
    admin: Member,
    document_id: UUID,
    replacement_id: UUID,
    request: ReplacementRequest,
) -> Document:
    changed_at = await begin_change(session, admin.org_id)
    document, replacement = await get_editions(session, admin, document_id, replacement_id)
    check_version(document.version, request.version)
    check_page_ranges(
        replacement,
        {
            f"ranges.{index}.pages": entry.pages
            for index, entry in enumerate(request.ranges)
            if entry.pages
        },
    )
    items = await list_referring_items(session, admin, document.id, "range")
    current_ranges = {
        (item.id, index): pages.model_dump()
        for item in items
        for index, pages in enumerate_ranges(item, document)
    }
    reviewed = {(entry.content_item_id, entry.range_index): entry for entry in request.ranges}
    if current_ranges != {key: entry.current_pages.model_dump() for key, entry in reviewed.items()}:
        raise ApiError(409, "version_conflict", "ranges must list every current range exactly once")

    assign_file(document, replacement.file, replacement.file_name, changed_at)
    document.version += 1
    await delete_document(session, admin, replacement.id)
    versions = []
    for item in items:
        new_pages = {
            index: reviewed[item.id, index].pages for index, _ in enumerate_ranges(item, document)
        }
        versions.append(move_ranges(item, document, new_pages))
    await save_items(session, admin, versions)
    await record_file_replacement(session, admin, document.id)
    return document


def move_ranges(
    item: ContentItem, document: Document, new_pages: dict[int, PageRange | None]
) -> NewVersion:
    """Return `item` with its new pages. An item that loses a range is unpublished for editing."""
    snapshot = read_snapshot(item)
    ranges = []
    for index, page_range in enumerate(snapshot.body.document_ranges):
        if index not in new_pages:
            ranges.append(page_range)
        elif pages := new_pages[index]:
            ranges.append(build_document_range(document, pages))
        else:
            snapshot.status = "draft"
    snapshot.body.document_ranges = ranges
    return NewVersion(item, snapshot, Publication(change_note=REPLACEMENT_NOTE))


async def get_editions(
    session: AsyncSession, admin: Member, document_id: UUID, replacement_id: UUID
) -> tuple[Document, Document]:
    document = await get_pdf(session, admin, document_id)
    replacement = await get_pdf(session, admin, replacement_id)
    if replacement.replaces_document_id != document.id:
        raise build_not_found_error("replacement", replacement_id)
    return document, replacement
