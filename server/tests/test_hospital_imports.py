from typing import Any

import pytest

from app.imports.limits import MAX_ROW_COUNT, MAX_SPREADSHEET_BYTES
from tests.builders import Account, read_error, read_json
from tests.content_builders import create_hospital, fetch_changes
from tests.import_builders import post_import, preview_errors

DOOR_CODES = [{"label": "Ambulance bay", "code": "4821#"}]


def import_sheet(admin: Account, content: str | bytes) -> list[dict[str, Any]]:
    read_json(post_import(admin, "hospitals", content))
    return fetch_changes(admin)["hospitals"]


def test_reads_x_as_longitude_and_y_as_latitude(admin: Account) -> None:
    [hospital] = import_sheet(admin, "X;Y;FACILITY\n-122,336;47,714;Cedar Regional")

    assert (hospital["lat"], hospital["lng"]) == (47.714, -122.336)


def test_joins_the_parts_of_an_address(admin: Account) -> None:
    content = 'Hospital Name,Address,City,State,ZIP Code\nMercy,"""1 Elm St""",Avon,CT,6001.0'

    assert import_sheet(admin, content)[0]["addressText"] == "1 Elm St, Avon, CT 06001"


def test_reads_capabilities_from_their_own_columns(admin: Account) -> None:
    content = "Name,Trauma level,Stroke,STEMI\nMercy,Level II,Yes,No"

    assert import_sheet(admin, content)[0]["capabilities"] == ["trauma2", "stroke"]


def test_keeps_what_the_sheet_does_not_mention(admin: Account) -> None:
    kept = {"doorCodes": DOOR_CODES, "notes": "North door", "addressText": "1 Elm St."}
    create_hospital(admin, **kept)

    [hospital] = import_sheet(admin, "Name,Address,Notes,Burn\nMERCY GENERAL,1 elm st,,yes")

    assert hospital.items() >= (kept | {"capabilities": ["burn"], "version": 2}).items()


def test_replaces_only_the_phone_with_the_same_label(admin: Account) -> None:
    control = {"label": "Medical control", "number": "555-0177"}
    create_hospital(admin, phones=[{"label": "Main", "number": "555-0100"}, control])

    [hospital] = import_sheet(admin, "Name,Phone\nMercy General,555-0142")

    assert hospital["phones"] == [control, {"label": "Main", "number": "555-0142"}]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("Name,Latitude,Longitude\nMercy,122.3,47.7", (2, "lat")),
        ("Name,Latitude,Longitude\nMercy,47.7,", (2, "lng")),
        ("Name,Capabilities\nMercy,Helipad", (2, "capabilities")),
        ("Name,Phone\nMercy,5.55555E+09", (2, "phones")),
        ("Name,Notes\nMercy,North\nMercy,South", (3, "name")),
        ("Site,Beds\nMercy,12", (1, "name")),
        ("Name,Name\nMercy,Cedar", (1, "name")),
    ],
)
def test_reports_the_row_and_column_of_an_error(
    admin: Account, content: str, expected: tuple[int, str]
) -> None:
    assert preview_errors(admin, "hospitals", content) == [expected]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param("Name\nHôpital".encode("cp1252"), (422, "spreadsheet_not_utf8"), id="cp1252"),
        pytest.param("Name\nMercy".encode("utf-16"), (422, "spreadsheet_not_utf8"), id="UTF-16"),
        pytest.param(b"%PDF-1.7", (422, "not_a_spreadsheet"), id="PDF"),
        pytest.param(b"PK\x03\x04", (422, "not_a_spreadsheet"), id="truncated workbook"),
        pytest.param("Name,Address\n", (422, "spreadsheet_empty"), id="header only"),
        pytest.param('Name\n"Mercy\nCedar', (422, "spreadsheet_invalid"), id="unclosed quote"),
        pytest.param("Name\n" + "Mercy\n" * (MAX_ROW_COUNT + 1), (422, "too_many_rows"), id="rows"),
        pytest.param(b"x" * (MAX_SPREADSHEET_BYTES + 1), (413, "file_too_large"), id="size"),
    ],
)
def test_names_why_a_file_is_refused(
    admin: Account, content: str | bytes, expected: tuple[int, str]
) -> None:
    assert read_error(post_import(admin, "hospitals", content)) == expected


def test_repeating_an_import_changes_nothing(admin: Account) -> None:
    content = "Name,Address,Phone,ED phone,Lat,Lon\nMercy,1 Elm St,555-0100,555-0142,47.7,-122.3"
    before = import_sheet(admin, content)

    assert import_sheet(admin, content) == before


def test_importing_an_export_changes_nothing(admin: Account) -> None:
    hospital = create_hospital(
        admin,
        name="+Mercy",
        addressText="1 Elm St\nAvon",
        phones=[{"label": "", "number": "+1 555 0100"}, {"label": "ED; night", "number": "Radio"}],
        lat=-33.856784,
        lng=151.215297,
        capabilities=["laborDelivery", "trauma1"],
        notes="'=quoted",
    )

    assert import_sheet(admin, admin.get("/exports/hospitals").content) == [hospital]


def test_exports_no_door_codes(admin: Account) -> None:
    create_hospital(admin, doorCodes=DOOR_CODES)

    assert admin.get("/exports/hospitals").text.splitlines()[1] == "Mercy General,,,,,,"


def test_the_preview_names_the_fields_that_change(admin: Account) -> None:
    import_sheet(admin, "Name,Notes\nMercy,North door")

    preview = read_json(
        post_import(admin, "hospitals", "Name,Notes\nMercy,South door", dry_run=True)
    )

    assert [record["detail"] for record in preview["records"]] == ["Changes: Notes"]
