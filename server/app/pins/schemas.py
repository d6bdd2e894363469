from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from app.content.schemas import MAX_INTEGER, Mode
from app.schemas import ApiModel


class PinFields(ApiModel):
    mode: Mode
    target_type: Literal["content", "document", "hospital", "tool"]
    target_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")
    position: int = Field(strict=True, ge=0, le=MAX_INTEGER)

    @field_validator("target_id")
    @classmethod
    def normalize_target_id(cls, target_id: str, info: ValidationInfo) -> str:
        if info.data.get("target_type") == "tool":
            return target_id
        try:
            return str(UUID(target_id))
        except ValueError as error:
            raise ValueError("This item can’t be pinned.") from error


class PinResponse(PinFields):
    id: UUID
