"""Reads the dose columns of a medication sheet. A unit is only ever read, never assumed."""

import re
from dataclasses import dataclass
from typing import Any

from app.imports.cells import RowReader, parse_boolean, parse_choice, quote
from app.imports.columns import Field
from app.imports.table import Cell, get_cell_text

DOSE_FIELDS = [
    Field("population", "Population", "patient type,patient,age group,adult/pediatric", True),
    Field("route", "Route", "routes,route of administration", True),
    Field("indication", "Indication", "indications,condition,use"),
    Field("unit", "Unit", "units,dose unit,dose units,uom"),
    Field(
        "dosePerKg",
        "Dose per kg",
        "dose mg/kg,dose mcg/kg,mg/kg,mcg/kg,per kg,per kg dose,weight based dose",
    ),
    Field("fixedDose", "Fixed dose", "fixed dose mg,fixed,flat dose"),
    Field("rangeUpperBound", "Top of dose range", "range upper bound,range high,upper dose"),
    Field(
        "minDose", "Min dose", "minimum dose,min dose mg,min single dose,minimum single dose,min"
    ),
    Field(
        "maxDose",
        "Max dose",
        "maximum dose,max dose mg,max single dose,maximum single dose,max,maximum",
    ),
    Field(
        "concentrationPerMl",
        "Concentration per mL",
        "concentration mg/ml,concentration,conc,mg/ml",
    ),
    Field("isPerMinute", "Per minute", "per min"),
    Field("minWeightKg", "From weight (kg)", "min weight,minimum weight"),
    Field("maxWeightKg", "Under weight (kg)", "max weight,maximum weight"),
    Field("minAgeMonths", "From age (months)", "min age (months),minimum age (months)"),
    Field("maxAgeMonths", "Under age (months)", "max age (months),maximum age (months)"),
    Field("note", "Note", "notes,dose note,comment,comments"),
]
AMOUNT_KEYS = (
    "dosePerKg",
    "fixedDose",
    "rangeUpperBound",
    "minDose",
    "maxDose",
    "concentrationPerMl",
)
BAND_KEYS = ("minWeightKg", "maxWeightKg", "minAgeMonths", "maxAgeMonths")

POPULATIONS = {
    **dict.fromkeys(("adult", "adults"), "adult"),
    **dict.fromkeys(
        ("pediatric", "pediatrics", "paediatric", "peds", "ped", "pedi", "child"), "pediatric"
    ),
}
UNITS = {
    **dict.fromkeys(("mg", "milligram", "milligrams"), "mg"),
    **dict.fromkeys(("mcg", "μg", "ug", "microgram", "micrograms"), "mcg"),
    **dict.fromkeys(("g", "gm", "gram", "grams"), "g"),
    **dict.fromkeys(("units", "unit", "u", "iu"), "units"),
    **dict.fromkeys(("ml", "cc"), "mL"),
    **dict.fromkeys(("j", "joule", "joules"), "J"),
    "meq": "mEq",
}
UNIT_CELL = re.compile(r"(\w+)(/kg)?(/min(?:ute)?)?")
ROUTE_ABBREVIATION = re.compile(
    r"\b(?:iv|io|im|po|sl|et|pr|sq|sc|odt|ivp)\b|(?:^|(?<=/))in(?=$|/)", re.I
)
# Splits "doseMgPerKg", but not "mEq" or "mL".
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?<!\bm)(?=[A-Z])")
OTHER_BAND_UNITS = {
    "lb",
    "lbs",
    "pound",
    "pounds",
    "year",
    "years",
    "yr",
    "yrs",
    "day",
    "days",
    "weeks",
}
OTHER_DOSE_BASES = {"h", "hr", "hour", "day", "lb", "m2", "total", "cumulative"}
UNIT_ADVICE = "Use mg, mcg, g, mEq, units, mL or J."


@dataclass(frozen=True)
class Unit:
    name: str
    is_per_kg: bool = False
    is_per_minute: bool = False


def read_dose(reader: RowReader) -> dict[str, Any]:
    """Return the row's value for each dose field that the sheet has a column for."""
    dose: dict[str, Any] = {
        key: reader.read(key, reader.parse_amount)
        for key in (*AMOUNT_KEYS, *BAND_KEYS)
        if key in reader.mapping
    }
    dose |= {key: reader.get_text(key) for key in ("indication", "note") if key in reader.mapping}
    # The two kinds of dose exclude each other, so giving one clears the other.
    dose = {"dosePerKg": None, "fixedDose": None} | dose
    dose["population"] = reader.read(
        "population", lambda cell: parse_choice(cell, POPULATIONS, "Enter adult or pediatric.")
    )
    if dose["population"] is None:
        reader.add_error("population", "Enter adult or pediatric.")
    dose["route"] = ROUTE_ABBREVIATION.sub(lambda match: match[0].upper(), reader.get_text("route"))
    if "isPerMinute" in reader.mapping:
        dose["isPerMinute"] = bool(reader.read("isPerMinute", parse_boolean))

    for key in BAND_KEYS:
        if dose.get(key) is not None and OTHER_BAND_UNITS & set(_split_header(reader, key)):
            reader.add_error(key, "Give weights in kg and ages in months.")
    _read_unit(reader, dose)
    return dose


def _read_unit(reader: RowReader, dose: dict[str, Any]) -> None:
    """Take the unit from its column or from the dose's header; every other mention must agree."""
    dose_key = "fixedDose" if dose["dosePerKg"] is None else "dosePerKg"
    header_units = {
        key: _parse_header_unit(reader, key) for key in AMOUNT_KEYS if dose.get(key) is not None
    }
    unit = reader.read("unit", _parse_unit) or header_units.get(dose_key)
    if unit is None or not unit.name:
        reader.add_error("unit", f"This dose has no unit. {UNIT_ADVICE}")
        return
    dose["unit"] = unit.name
    if unit.is_per_kg and dose["fixedDose"] is not None:
        reader.add_error("fixedDose", "The unit is per kg, but this column is a fixed dose.")
    if unit.is_per_minute or header_units.get(dose_key, unit).is_per_minute:
        if reader.read("isPerMinute", parse_boolean) is False:
            reader.add_error("isPerMinute", "The unit is per minute, but this cell says no.")
        dose["isPerMinute"] = True

    for key, header_unit in header_units.items():
        if header_unit.name not in ("", unit.name):
            reader.add_error(
                key, f"This column is in {header_unit.name}, but the dose is in {unit.name}."
            )
        if header_unit.is_per_kg and key not in ("dosePerKg", "rangeUpperBound"):
            reader.add_error(key, "This column is per kg, but the value must be a whole dose.")


def _parse_unit(cell: Cell) -> Unit:
    # casefold turns the micro sign into the Greek letter.
    match = UNIT_CELL.fullmatch("".join(get_cell_text(cell).casefold().split()))
    if not match or match[1] not in UNITS:
        raise ValueError(f"{quote(cell)} isn’t a unit that Jumpbag knows. {UNIT_ADVICE}")
    return Unit(UNITS[match[1]], bool(match[2]), bool(match[3]))


def _parse_header_unit(reader: RowReader, key: str) -> Unit:
    words = _split_header(reader, key)
    if OTHER_DOSE_BASES.intersection(words):
        reader.add_error(key, "This column isn’t a single dose, a dose per kg or one per minute.")
    names = [UNITS[word] for word in words if word in UNITS and word != "unit"]
    if key == "concentrationPerMl":
        names = [name for name in names if name != "mL"]
    is_per_minute = bool({"min", "minute"}.intersection(words[1:])) and key != "minDose"
    return Unit(names[0] if names else "", "kg" in words, is_per_minute)


def _split_header(reader: RowReader, key: str) -> list[str]:
    header = CAMEL_CASE_BOUNDARY.sub(" ", reader.get_header(key))
    return re.findall(r"[^\W_]+", header.casefold())
