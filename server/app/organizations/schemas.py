from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field, StringConstraints

from app.organizations.models import Member, MemberRole, MemberStatus
from app.schemas import ApiModel, ResponseModel, Timestamp, Title

IntervalSeconds = Annotated[int, Field(ge=30, le=1800, strict=True)]
DoseRowIds = Annotated[list[UUID], Field(max_length=10)]
DeletesOrganization = Annotated[
    bool,
    Query(
        alias="deletesOrganization",
        description="Confirms deleting the organization when the caller is its only member.",
    ),
]


class ArrestSettings(ApiModel):
    protocol_id: UUID | None = None
    rhythm_check_seconds: IntervalSeconds = 120
    epinephrine_seconds: IntervalSeconds = 180
    adult_epinephrine_row_ids: DoseRowIds = Field(default_factory=list)
    pediatric_epinephrine_row_ids: DoseRowIds = Field(default_factory=list)
    adult_shock_row_ids: DoseRowIds = Field(default_factory=list)
    pediatric_shock_row_ids: DoseRowIds = Field(default_factory=list)


class OrganizationSettings(ApiModel):
    pediatric_age_limit_years: int = Field(default=15, ge=1, le=21, strict=True)
    pediatric_weight_limit_kg: float = Field(default=40, ge=10, le=100, strict=True)
    arrest: ArrestSettings | None = None


class OrganizationCreateRequest(ApiModel):
    name: Title


class OrganizationUpdateRequest(ApiModel):
    """Changes only the fields, and the keys of `settings`, that are sent."""

    name: Title | None = None
    settings: OrganizationSettings | None = None


class JoinRequest(ApiModel):
    invite_code: Annotated[
        str, StringConstraints(strip_whitespace=True, to_upper=True, min_length=1, max_length=100)
    ]


class RoleChangeRequest(ApiModel):
    role: MemberRole


class OrganizationResponse(ResponseModel):
    id: UUID
    name: str
    invite_code: str | None = Field(default=None, exclude_if=lambda code: code is None)
    settings: OrganizationSettings


class MemberResponse(ResponseModel):
    id: UUID
    user_id: UUID
    role: MemberRole
    display_name: str
    email: str
    status: MemberStatus
    joined_at: Timestamp


class RosterEntryResponse(MemberResponse):
    last_synced_at: Timestamp | None


class MembershipResponse(ResponseModel):
    member: MemberResponse
    organization: OrganizationResponse


def build_membership_response(member: Member) -> MembershipResponse:
    """Describe `member` and its loaded organization. Only admins get the invite code."""
    organization = OrganizationResponse.model_validate(member.organization)
    if not member.is_admin:
        organization.invite_code = None
    return MembershipResponse(
        member=MemberResponse.model_validate(member), organization=organization
    )
