from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from app.content.schemas import Label, Paragraph, PositiveInteger
from app.schemas import ApiModel, Timestamp, Title

Capability = Literal[
    "trauma1",
    "trauma2",
    "trauma3",
    "trauma4",
    "trauma5",
    "stroke",
    "stemi",
    "burn",
    "pediatric",
    "laborDelivery",
]


class Phone(ApiModel):
    label: Label = ""
    number: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]


class DoorCode(ApiModel):
    label: Label = ""
    code: Title


class HospitalFields(ApiModel):
    name: Title
    phones: list[Phone] = Field(default_factory=list, max_length=50)
    lat: float | None = Field(default=None, strict=True, ge=-90, le=90)
    lng: float | None = Field(default=None, strict=True, ge=-180, le=180)
    address_text: Paragraph = ""
    capabilities: list[Capability] = Field(default_factory=list, max_length=20)
    door_codes: list[DoorCode] = Field(default_factory=list, max_length=50)
    notes: Paragraph = ""


class HospitalCreate(HospitalFields):
    id: UUID = Field(default_factory=uuid4)


class HospitalUpdate(HospitalFields):
    version: PositiveInteger


class HospitalResponse(HospitalFields):
    id: UUID
    version: int
    updated_at: Timestamp
