from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, Json, StrictInt

from app.content.schemas import DoseRowFields, Label, PositiveInteger, Publication
from app.schemas import ApiModel, ResponseModel, Timestamp

MAX_BULK_ITEM_COUNT = 500

ImportAction = Literal["create", "update", "unchanged"]


class ImportRequest(ApiModel):
    mapping: Json[dict[str, StrictInt | str | None]] | None = Field(
        default=None,
        description="JSON from field key to a column's index or header, or null for no column. "
        "Fields that it omits are matched by their headers.",
    )
    dry_run: bool = False


class ImportColumn(ResponseModel):
    header: str
    sample: str


class ImportField(ResponseModel):
    key: str
    label: str
    is_required: bool
    column_index: int | None


class RowError(ResponseModel):
    row: int = Field(description="The row number that a spreadsheet program shows.")
    field: str | None
    column: str | None
    message: str


class DoseRowChange(ResponseModel):
    previous: DoseRowFields | None
    next: DoseRowFields


class ImportRecord(ResponseModel):
    action: ImportAction
    title: str
    detail: str = ""
    content_item_id: UUID | None = Field(default=None, exclude=True)
    is_pending_change: bool = False
    dose_changes: list[DoseRowChange] = Field(default_factory=list)


class ImportResult(ResponseModel):
    columns: list[ImportColumn]
    fields: list[ImportField]
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    pending_change_count: int
    changed_item_ids: list[UUID] = Field(description="The medications that were written.")
    error_count: int
    errors: list[RowError] = Field(description="The first errors, by row.")
    records: list[ImportRecord] = Field(description="The first records that change.")


class BulkItem(ApiModel):
    id: UUID
    version: PositiveInteger
    pending_change_saved_at: Timestamp | None = Field(
        default=None, description="With publish: publishes this pending change of the item."
    )


class BulkRequest(ApiModel):
    action: Literal["publish", "unpublish", "setCategory", "delete"]
    items: Annotated[list[BulkItem], Field(min_length=1, max_length=MAX_BULK_ITEM_COUNT)]
    category: Label | None = None
    publication: Publication | None = None


class BulkResult(ResponseModel):
    changed_count: int
