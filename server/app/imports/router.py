from fastapi import APIRouter, Request

from app.auth.dependencies import CurrentAdmin
from app.csv_export import CsvResponse, write_csv
from app.database import DatabaseSession
from app.imports.bulk import apply_bulk_action
from app.imports.hospital_cells import HOSPITAL_FIELDS
from app.imports.hospitals import HOSPITAL_HEADER, import_hospitals, list_hospital_rows
from app.imports.limits import MAX_SPREADSHEET_BYTES
from app.imports.medication_plan import MEDICATION_FIELDS
from app.imports.medications import MEDICATION_HEADER, import_medications, list_medication_rows
from app.imports.schemas import BulkRequest, BulkResult, ImportRequest, ImportResult
from app.imports.service import Importer, run_import
from app.uploads import describe_upload, receive_upload, require_file

router = APIRouter(tags=["imports"])

MEDICATION_IMPORTER = Importer(MEDICATION_FIELDS, import_medications)
HOSPITAL_IMPORTER = Importer(HOSPITAL_FIELDS, import_hospitals)


async def receive_import(
    request: Request, admin: CurrentAdmin, session: DatabaseSession, importer: Importer
) -> ImportResult:
    upload = receive_upload(request, session, ImportRequest, MAX_SPREADSHEET_BYTES)
    async with upload as (form, file):
        return await run_import(session, admin, importer, form, require_file(file))


@router.post("/imports/medications", openapi_extra=describe_upload(ImportRequest))
async def import_medication_sheet(
    request: Request, admin: CurrentAdmin, session: DatabaseSession
) -> ImportResult:
    return await receive_import(request, admin, session, MEDICATION_IMPORTER)


@router.post("/imports/hospitals", openapi_extra=describe_upload(ImportRequest))
async def import_hospital_sheet(
    request: Request, admin: CurrentAdmin, session: DatabaseSession
) -> ImportResult:
    return await receive_import(request, admin, session, HOSPITAL_IMPORTER)


@router.get("/exports/medications", response_class=CsvResponse)
async def export_medications(
    admin: CurrentAdmin, session: DatabaseSession, template: bool = False
) -> str:
    """With `template`, only the header row."""
    rows = [] if template else await list_medication_rows(session, admin)
    return write_csv(MEDICATION_HEADER, rows)


@router.get("/exports/hospitals", response_class=CsvResponse)
async def export_hospitals(
    admin: CurrentAdmin, session: DatabaseSession, template: bool = False
) -> str:
    """With `template`, only the header row."""
    return write_csv(HOSPITAL_HEADER, [] if template else await list_hospital_rows(session, admin))


@router.post("/content/bulk")
async def change_content_in_bulk(
    request: BulkRequest, admin: CurrentAdmin, session: DatabaseSession
) -> BulkResult:
    return BulkResult(changed_count=await apply_bulk_action(session, admin, request))
