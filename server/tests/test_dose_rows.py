import pytest

from tests.content_builders import (
    build_dose_row,
    build_medication,
    change_dose,
    create_medication,
    get_item,
    read_invalid_fields,
    update_item,
)


def test_returns_every_field_as_entered(admin):
    row = build_dose_row(
        unit="mcg",
        dosePerKg=0.035,
        fixedDose=None,
        rangeUpperBound=0.345,
        minDose=0.1,
        maxDose=1_200_000,
        concentrationPerMl=8.333333333,
        isPerMinute=True,
        minWeightKg=2.5,
        maxWeightKg=40,
        minAgeMonths=1,
        maxAgeMonths=180,
        indication="Shock",
        note="Titrate to effect",
    )

    medication = create_medication(admin, doseRows=[row])

    assert get_item(admin, medication)["doseRows"] == [row]


def test_stores_a_dose_as_an_exact_decimal(admin, database):
    create_medication(admin, doseRows=[build_dose_row(dosePerKg=0.1)])

    assert database.execute("SELECT dose_per_kg::text FROM dose_rows").fetchall() == [("0.1",)]


def test_the_default_unit_is_mg(admin):
    assert create_medication(admin)["doseRows"][0]["unit"] == "mg"


def test_a_save_clears_the_fields_that_it_empties(admin):
    medication = create_medication(admin)

    update_item(admin, change_dose(medication, dosePerKg=None, fixedDose=5, maxDose=None))

    row = get_item(admin, medication)["doseRows"][0]
    assert (row["dosePerKg"], row["fixedDose"], row["maxDose"]) == (None, 5, None)


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"dosePerKg": None}, ["dosePerKg"]),
        ({"fixedDose": 5}, ["dosePerKg", "fixedDose"]),
        ({"dosePerKg": 0}, ["dosePerKg"]),
        ({"dosePerKg": -1}, ["dosePerKg"]),
        ({"dosePerKg": 1e-9}, ["dosePerKg"]),
        ({"dosePerKg": 1e300}, ["dosePerKg"]),
        ({"dosePerKg": True}, ["dosePerKg"]),
        ({"rangeUpperBound": 0.2}, ["rangeUpperBound"]),
        ({"minDose": 11}, ["minDose"]),
        ({"dosePerKg": None, "fixedDose": 20}, ["maxDose"]),
        ({"dosePerKg": None, "fixedDose": 2, "minDose": 3}, ["minDose"]),
        ({"unit": "mL"}, ["concentrationPerMl"]),
        ({"unit": "J", "concentrationPerMl": None, "isPerMinute": True}, ["isPerMinute"]),
        ({"unit": "cc"}, ["unit"]),
        ({"minWeightKg": 40, "maxWeightKg": 40}, ["maxWeightKg"]),
        ({"maxAgeMonths": 0}, ["maxAgeMonths"]),
        ({"route": ""}, ["route"]),
        ({"maxDoseMg": 10}, ["maxDoseMg"]),
    ],
)
def test_rejects_an_invalid_row(admin, changes, expected_fields):
    medication = build_medication(doseRows=[build_dose_row(), build_dose_row(**changes)])

    response = admin.post("/content", json=medication)

    assert read_invalid_fields(response) == {f"doseRows.1.{field}" for field in expected_fields}
