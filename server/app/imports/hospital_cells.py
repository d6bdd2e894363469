"""Reads the columns of a hospital sheet."""

import re
from collections.abc import Sequence

from app.hospitals.schemas import Phone
from app.imports.cells import (
    RowReader,
    get_identifier_text,
    join_list,
    parse_boolean,
    parse_choice,
    quote,
    split_list,
)
from app.imports.columns import Field, normalize_name
from app.imports.table import Cell, get_cell_text

EXPORTED_FIELDS = [
    Field(
        "name",
        "Name",
        "hospital name,facility name,hospital,facility,receiving facility,provider name,site name",
        is_required=True,
    ),
    Field(
        "addressText",
        "Address",
        "full address,street address,address 1,address line 1,street,location",
    ),
    Field("phones", "Phone", "phone number,telephone,telephone number,main phone,tel"),
    Field("lat", "Latitude", "lat,y,point y,y coordinate"),
    Field("lng", "Longitude", "lon,long,x,point x,x coordinate"),
    Field("capabilities", "Capabilities", "capability,designations,specialties"),
    Field("notes", "Notes", "note,comments,comment,remarks"),
]
CAPABILITY_FIELDS = [
    Field("stroke", "Stroke", "stroke center"),
    Field("stemi", "STEMI", "stemi center,pci,cath lab"),
    Field("burn", "Burn", "burns,burn center"),
    Field("pediatric", "Pediatric", "pediatrics,peds"),
    Field("laborDelivery", "L&D", "labor and delivery,labor & delivery,ob,obstetrics"),
]
HOSPITAL_FIELDS = [
    *EXPORTED_FIELDS,
    Field("city", "City", "town,city/town"),
    Field("state", "State", "province"),
    Field("postalCode", "ZIP code", "zip,postal code,postcode"),
    Field("emergencyPhone", "ED phone", "er phone,emergency phone,emergency department phone"),
    Field("traumaLevel", "Trauma level", "trauma,trauma center"),
    *CAPABILITY_FIELDS,
]

ROMAN_NUMERALS = ("I", "II", "III", "IV", "V")
TRAUMA_LEVELS = {
    normalize_name(template.format(numeral)): f"trauma{level}"
    for level, roman in enumerate(ROMAN_NUMERALS, start=1)
    for numeral in (level, roman)
    for template in ("{}", "level {}", "trauma {}", "trauma level {}", "level {} trauma")
}
CAPABILITIES = {
    **{name: value for name, value in TRAUMA_LEVELS.items() if "trauma" in name},
    **{name: field.key for field in CAPABILITY_FIELDS for name in field.header_names},
}
CAPABILITY_LABELS = {
    **{f"trauma{level}": f"Trauma {roman}" for level, roman in enumerate(ROMAN_NUMERALS, start=1)},
    **{field.key: field.label for field in CAPABILITY_FIELDS},
}
NOT_DESIGNATED = {"no", "n", "false", "0", "notavailable", "notdesignated"}
MAIN_PHONE_LABEL = "Main"
EMERGENCY_PHONE_LABEL = "Emergency department"
# A spreadsheet that stores the number as a number may save it as 5.55555E+09.
ROUNDED_NUMBER = re.compile(r"\d[.,]?\d*E\+\d+", re.I)
US_POSTAL_CODE_LENGTH = 5


def read_address(reader: RowReader) -> str:
    street, city, state, postal_code = (
        " ".join(get_identifier_text(reader.get_cell(key)).split()) if reader.has_value(key) else ""
        for key in ("addressText", "city", "state", "postalCode")
    )
    # Spreadsheets drop the leading zeros of a ZIP code.
    if postal_code.isdigit() and len(state) == 2:
        postal_code = postal_code.zfill(US_POSTAL_CODE_LENGTH)
    locality = ", ".join(filter(None, [city, f"{state} {postal_code}".strip()]))
    if city and normalize_name(street).endswith(normalize_name(locality)):
        return street
    return ", ".join(filter(None, [street, locality]))


def format_phones(phones: Sequence[Phone]) -> str:
    return join_list([f"{phone.label}: {phone.number}".removeprefix(": ") for phone in phones])


def parse_phones(cell: Cell, default_label: str) -> list[dict[str, str]]:
    phones = []
    for entry in split_list(get_identifier_text(cell)):
        label, _, number = entry.rpartition(":")
        if ROUNDED_NUMBER.fullmatch(number.strip()):
            raise ValueError(f"{quote(entry)} has lost digits. Format the column as text.")
        if any(character.isdigit() for character in number):
            phones.append({"label": label.strip() or default_label, "number": number.strip()})
        elif normalize_name(number) not in NOT_DESIGNATED:
            raise ValueError(f"{quote(entry)} isn’t a phone number.")
    return phones


def format_capabilities(capabilities: Sequence[str]) -> str:
    return join_list([CAPABILITY_LABELS[capability] for capability in capabilities])


def read_capabilities(reader: RowReader, current: Sequence[str]) -> list[str]:
    """Apply the capability list, then the trauma level, then each yes-or-no column."""
    capabilities = set(reader.read("capabilities", _parse_capabilities) or current)
    trauma_level = reader.read("traumaLevel", _parse_trauma_level)
    if trauma_level is not None:
        capabilities = capabilities.difference(TRAUMA_LEVELS.values()) | trauma_level
    for field in CAPABILITY_FIELDS:
        is_offered = reader.read(field.key, parse_boolean)
        if is_offered is not None:
            (capabilities.add if is_offered else capabilities.discard)(field.key)
    if capabilities == set(current):
        return list(current)
    return [capability for capability in CAPABILITY_LABELS if capability in capabilities]


def _parse_capabilities(cell: Cell) -> list[str]:
    advice = "Use Trauma I to Trauma V, Stroke, STEMI, Burn, Pediatric or L&D."
    entries = split_list(re.sub("[,|]", ";", get_cell_text(cell)))
    return [parse_choice(entry, CAPABILITIES, advice) for entry in entries]


def _parse_trauma_level(cell: Cell) -> set[str]:
    if normalize_name(get_cell_text(cell)) in NOT_DESIGNATED:
        return set()
    return {parse_choice(cell, TRAUMA_LEVELS, "Enter a level from 1 to 5, or leave it empty.")}
