"""Runs an import from the uploaded file to its result, all or nothing."""

from collections import Counter
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from app.errors import MAX_FIELD_ERROR_COUNT, ApiError
from app.imports.cells import RowReader
from app.imports.columns import Field, normalize_name, resolve_mapping
from app.imports.limits import MAX_PREVIEW_RECORD_COUNT, MAX_REPORTED_ERROR_COUNT
from app.imports.schemas import (
    ImportColumn,
    ImportField,
    ImportRecord,
    ImportRequest,
    ImportResult,
    RowError,
)
from app.imports.table import Table, get_cell_text, read_table
from app.organizations.models import Member
from app.uploads import UploadedFile, begin_change_after_upload

MAX_SAMPLE_LENGTH = 60


@dataclass(frozen=True)
class Importer:
    fields: Sequence[Field]
    import_rows: Callable[..., Awaitable[list[ImportRecord]]]


async def run_import(
    session: AsyncSession,
    admin: Member,
    importer: Importer,
    request: ImportRequest,
    upload: UploadedFile,
) -> ImportResult:
    """A dry run reports errors in its result; a real run raises 422 for them."""
    table = await read_table(upload, importer.fields)
    if not table.rows:
        raise ApiError(422, "spreadsheet_empty", "The file has no rows below its header")
    overrides = request.mapping or {}
    mapping = resolve_mapping(importer.fields, table.headers, overrides)
    errors = find_mapping_errors(importer.fields, table, mapping, overrides)

    records = []
    if not errors:
        readers = await run_in_threadpool(
            lambda: [RowReader(table, mapping, row) for row in table.rows]
        )
        if not request.dry_run:
            await begin_change_after_upload(session, admin)
        records = await importer.import_rows(session, admin, readers, is_dry_run=request.dry_run)
        errors = [error for reader in readers for error in reader.errors]
    if errors and not request.dry_run:
        fields = {
            f"rows.{error.row}.{error.field or 'row'}": error.message
            for error in errors[:MAX_FIELD_ERROR_COUNT]
        }
        raise ApiError(422, "import_invalid", f"The file has {len(errors)} errors", fields)
    return build_result(importer.fields, table, mapping, records, errors)


def find_mapping_errors(
    fields: Sequence[Field],
    table: Table,
    mapping: Mapping[str, int],
    overrides: Mapping[str, object],
) -> list[RowError]:
    header_counts = Counter(normalize_name(header) for header in table.headers)
    errors = []
    for field in fields:
        header = table.headers[mapping[field.key]] if field.key in mapping else None
        if header is None and field.is_required:
            message = f"Choose the column that holds “{field.label}”."
        elif header and header_counts[normalize_name(header)] > 1 and field.key not in overrides:
            message = f"Two columns are named “{header}”. Choose the one to use."
        else:
            continue
        errors.append(
            RowError(row=table.header_row_number, field=field.key, column=header, message=message)
        )
    return errors


def build_result(
    fields: Sequence[Field],
    table: Table,
    mapping: Mapping[str, int],
    records: Sequence[ImportRecord],
    errors: Sequence[RowError],
) -> ImportResult:
    action_counts = Counter(record.action for record in records)
    changed_records = [record for record in records if record.action != "unchanged"]
    return ImportResult(
        columns=[
            ImportColumn(header=header[:MAX_SAMPLE_LENGTH], sample=find_sample(table, index))
            for index, header in enumerate(table.headers)
        ],
        fields=[
            ImportField(
                key=field.key,
                label=field.label,
                is_required=field.is_required,
                column_index=mapping.get(field.key),
            )
            for field in fields
        ],
        row_count=len(table.rows),
        created_count=action_counts["create"],
        updated_count=action_counts["update"],
        unchanged_count=action_counts["unchanged"],
        pending_change_count=sum(record.is_pending_change for record in records),
        changed_item_ids=[
            record.content_item_id for record in changed_records if record.content_item_id
        ],
        error_count=len(errors),
        errors=list(errors[:MAX_REPORTED_ERROR_COUNT]),
        records=changed_records[:MAX_PREVIEW_RECORD_COUNT],
    )


def find_sample(table: Table, index: int) -> str:
    cells = (row.cells[index] for row in table.rows if index < len(row.cells))
    return get_cell_text(next((cell for cell in cells if cell != ""), ""))[:MAX_SAMPLE_LENGTH]
