from datetime import date
from typing import Any

import pytest

from tests.builders import Account, read_error, read_json
from tests.content_builders import (
    build_dose_row,
    change_dose,
    create_medication,
    fetch_changes,
    get_doses,
    get_item,
    put_pending_change,
)
from tests.import_builders import build_workbook, post_import, preview_errors

HEADER = "Medication,Population,Route,Unit,Dose per kg,Max dose,Concentration per mL"
SHEET = f"{HEADER}\nMidazolam,pediatric,IM,mg,0.2,10,5\n"
CHANGED_SHEET = SHEET.replace("0.2", "0.1")


def import_sheet(admin: Account, content: str | bytes, **options: Any) -> dict[str, Any]:
    return read_json(post_import(admin, "medications", content, **options))


def get_dose_rows(admin: Account) -> list[dict[str, Any]]:
    return [row for item in fetch_changes(admin)["content"] for row in item["doseRows"]]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(SHEET, id="clean"),
        pytest.param("\ufeff" + SHEET.replace("\n", "\r\n"), id="byte-order mark"),
        pytest.param(SHEET.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param(SHEET.replace(",", "\t"), id="tabs"),
        pytest.param(SHEET.replace("0.2", "2E-01"), id="exponent"),
        pytest.param(f"{SHEET}-----\nTotal,,,,0.2,10,5", id="ruler and total"),
        pytest.param(SHEET.upper(), id="upper case"),
        pytest.param(SHEET.lower(), id="lower case"),
        pytest.param(SHEET.replace(",", " , ").replace("\n", "\n,,,\n\n"), id="spaces, empty rows"),
        pytest.param(f"Cedar Valley drug list, 2027\n\n{SHEET}", id="title"),
        pytest.param(SHEET.replace("\n", ",Shelf\n"), id="extra column"),
        pytest.param(
            "Drug,Patient,Route,doseMgPerKg,Max dose (mg),Concentration (mg/mL)\n"
            "Midazolam,Peds,IM,0.2,10,5",
            id="units in the headers",
        ),
        pytest.param(
            build_workbook(HEADER.split(","), ["Midazolam", "pediatric", "IM", "mg", 0.2, 10, 5]),
            id="workbook",
        ),
    ],
)
def test_reads_the_same_dose_from_a_sheet_as_people_save_it(
    admin: Account, content: str | bytes
) -> None:
    import_sheet(admin, content)

    [row] = get_dose_rows(admin)
    assert row.items() >= build_dose_row(id=row["id"], unit="mg").items()


@pytest.mark.parametrize(
    ("content", "field"),
    [
        pytest.param(SHEET.replace(",mg,", ",,"), "unit", id="no unit"),
        pytest.param(SHEET.replace(",mg,", ",mg/hr,"), "unit", id="unknown unit"),
        pytest.param(SHEET.replace(",10,", ',"1,000",'), "maxDose", id="ambiguous comma"),
        pytest.param(SHEET.replace(",", ";").replace("10", "1.500"), "maxDose", id="ambiguous dot"),
        pytest.param(SHEET.replace("0.2", "0,2"), None, id="unquoted decimal comma"),
        pytest.param(SHEET.replace("0.2", "-0.2"), "dosePerKg", id="negative"),
        pytest.param(SHEET.replace("0.2", "0.1-0.2"), "dosePerKg", id="range"),
        pytest.param(SHEET.replace("0.2", ""), "dosePerKg", id="no dose"),
        pytest.param(SHEET.replace("Max dose", "Max dose (mcg)"), "maxDose", id="other unit"),
        pytest.param(SHEET.replace("Max dose", "Max dose (mg/kg)"), "maxDose", id="maximum per kg"),
        pytest.param(
            SHEET.replace("Max dose", "Min age (years)").replace("Min age", "Min weight"),
            "minWeightKg",
            id="band unit",
        ),
        pytest.param(SHEET.replace("Midazolam", ""), "title", id="no name"),
    ],
)
def test_reports_the_row_and_column_of_an_error(
    admin: Account, content: str, field: str | None
) -> None:
    assert preview_errors(admin, "medications", content)[0] == (2, field)


def test_refuses_workbook_cells_that_hold_no_certain_number(admin: Account) -> None:
    row = ["Midazolam", "pediatric", "IM", "mg", date(2027, 1, 2), "=5*2", "1.600"]

    errors = preview_errors(admin, "medications", build_workbook(HEADER.split(","), row))

    assert set(errors) == {(2, "dosePerKg"), (2, "maxDose"), (2, "concentrationPerMl")}


def test_applies_a_merged_maximum_to_each_of_its_rows(admin: Account) -> None:
    rows = [["Midazolam", "adult", "IM", "mg", 0.2, 10], ["Midazolam", "adult", "IV", "mg", 0.1]]

    import_sheet(admin, build_workbook(HEADER.split(","), *rows, merged_range="F2:F3"))

    assert [row["maxDose"] for row in get_dose_rows(admin)] == [10, 10]


def test_refuses_two_doses_for_the_same_patients(admin: Account) -> None:
    content = f"{SHEET}Midazolam,pediatric,IM,mg,0.3,10,5"

    assert preview_errors(admin, "medications", content) == [(3, "indication")]


def test_uses_a_corrected_mapping(admin: Account) -> None:
    import_sheet(admin, SHEET.replace("Max dose", "Ceiling"), maxDose="Ceiling")

    assert get_dose_rows(admin)[0]["maxDose"] == 10


def test_stores_nothing_in_a_dry_run(admin: Account) -> None:
    result = import_sheet(admin, SHEET, dry_run=True)

    assert (result["createdCount"], get_dose_rows(admin)) == (1, [])


def test_stores_nothing_when_one_row_is_invalid(admin: Account) -> None:
    response = post_import(admin, "medications", f"{SHEET}Fentanyl,adult,IV,,1,100,50")

    assert (read_error(response), get_dose_rows(admin)) == ((422, "import_invalid"), [])


def test_hides_imported_medications_from_members(admin: Account, member: Account) -> None:
    import_sheet(admin, SHEET)

    assert fetch_changes(member)["content"] == []


def test_keeps_the_id_of_a_changed_dose_row(admin: Account) -> None:
    medication = create_medication(admin, status="draft")

    import_sheet(admin, CHANGED_SHEET)

    [row] = get_dose_rows(admin)
    assert (row["id"], row["dosePerKg"]) == (medication["doseRows"][0]["id"], 0.1)


def test_saves_a_change_to_a_published_dose_as_pending(admin: Account) -> None:
    medication = create_medication(admin)

    import_sheet(admin, CHANGED_SHEET)

    item = get_item(admin, medication)
    assert get_doses([item, item["pendingChange"]["snapshot"]]) == [0.2, 0.1]


def test_refuses_to_alter_a_scheduled_change(admin: Account) -> None:
    medication = change_dose(create_medication(admin), dosePerKg=0.3)
    next_year = f"{date.fromisoformat(medication['updatedAt'][:10]).year + 1}-06-01T00:00:00Z"
    read_json(put_pending_change(admin, medication, effectiveAt=next_year))

    assert preview_errors(admin, "medications", CHANGED_SHEET) == [(2, "title")]


def test_refuses_a_new_unit_for_a_maximum_that_the_sheet_omits(admin: Account) -> None:
    create_medication(admin)
    content = "Medication,Population,Route,Unit,Dose per kg\nMidazolam,pediatric,IM,mcg,200"

    assert preview_errors(admin, "medications", content) == [(2, "unit")]


@pytest.mark.parametrize("has_published_medication", [False, True])
def test_repeating_an_import_changes_nothing(
    admin: Account, has_published_medication: bool
) -> None:
    if has_published_medication:
        create_medication(admin)
    import_sheet(admin, CHANGED_SHEET)
    before = fetch_changes(admin)

    import_sheet(admin, CHANGED_SHEET)

    assert fetch_changes(admin, before)["content"] == []


def test_importing_an_export_changes_nothing(admin: Account) -> None:
    dose_rows = [
        build_dose_row(dosePerKg=1.125, maxDose=1500, note="-Repeat once;\nthen call"),
        build_dose_row(route="iv", unit="mcg", isPerMinute=True, minAgeMonths=0, note=None),
        build_dose_row(dosePerKg=0.000001, note="Second dose"),
    ]
    body = {"indications": ["Seizure; status", '"Agitation"'], "drugClass": "@home"}
    create_medication(admin, title="=Midazolam", doseRows=dose_rows, body=body)
    create_medication(admin, title="Oxygen", doseRows=[])
    create_medication(admin, title="oxygen")

    result = import_sheet(admin, admin.get("/exports/medications").content)

    assert result["unchangedCount"] == 3


def test_exports_a_formula_as_text(admin: Account) -> None:
    create_medication(admin, title="=1+1")

    assert admin.get("/exports/medications").text.splitlines()[1].startswith("'=1+1,")
