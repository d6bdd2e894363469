from typing import Literal
from uuid import UUID

from pydantic import Field

from app.content.schemas import (
    ContentSnapshot,
    ContentType,
    Mode,
    PositiveInteger,
    Publication,
    RemovedMedicationLink,
)
from app.schemas import ApiModel, ResponseModel, Timestamp

HoldReason = Literal["itemChanged", "referenceMissing"]


class RevisionFile(ResponseModel):
    """A file as it was at publication. The server keeps its bytes under `sha256`."""

    document_id: UUID
    sha256: str
    title: str
    file_name: str
    media_type: str
    page_count: int | None


class RevisionSnapshot(ContentSnapshot):
    id: UUID
    version: int
    files: list[RevisionFile]
    removed_medication_links: list[RemovedMedicationLink]


class RevisionSummary(ResponseModel):
    version: int
    note: str
    published_at: Timestamp
    author_name: str
    requires_acknowledgement: bool


class RevisionResponse(RevisionSummary):
    ended_at: Timestamp | None
    snapshot: RevisionSnapshot


class ChangeResponse(RevisionSummary):
    previous: RevisionSnapshot | None = None


class DeletedItemResponse(ResponseModel):
    id: UUID
    type: ContentType
    mode: Mode
    title: str
    version: int
    ended_at: Timestamp


class RestoreRequest(ApiModel):
    version: PositiveInteger | None = Field(
        default=None, description="The item's current version; null for a deleted item."
    )
    publication: Publication | None = None


class PendingChangeRequest(ContentSnapshot):
    version: PositiveInteger
    publication: Publication | None = None
    effective_at: Timestamp | None = None
    replaces_saved_at: Timestamp | None = Field(
        default=None,
        description="savedAt of the pending change being edited, or null if there was none. "
        "When the key is sent and does not match, the save is a version_conflict.",
    )


class PublishPendingChangeRequest(ApiModel):
    saved_at: Timestamp | None = Field(
        default=None, description="savedAt of the pending change that the admin reviewed."
    )
    publication: Publication | None = None


class PendingChangeResponse(ResponseModel):
    snapshot: ContentSnapshot
    base_version: int
    effective_at: Timestamp | None
    status: Literal["draft", "scheduled", "held"]
    hold_reason: HoldReason | None
    publication: Publication
    author_name: str
    saved_at: Timestamp


class AcknowledgementResponse(ResponseModel):
    id: UUID
    content_item_id: UUID
    version: int
    acknowledged_at: Timestamp


class Reader(ResponseModel):
    member_id: UUID
    user_id: UUID
    display_name: str
    email: str
    is_active: bool
    acknowledged_at: Timestamp | None
    acknowledged_version: int | None = Field(
        description="The report's version, or the later one that included its changes."
    )


class ReadReport(RevisionSummary):
    title: str
    can_remind: bool
    readers: list[Reader]


class ReminderResponse(ResponseModel):
    reminded_count: int
