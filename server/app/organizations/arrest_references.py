"""Checks that the arrest timer's settings name only the organization's own records."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.models import ContentItem, DoseRow
from app.errors import build_validation_error
from app.organizations.models import Organization
from app.organizations.schemas import ArrestSettings, OrganizationSettings


def get_ids_by_field(arrest: ArrestSettings) -> dict[str, set[UUID]]:
    row_ids = {name: set(value) for name, value in arrest if isinstance(value, list)}
    return row_ids | {"protocol_id": {arrest.protocol_id} if arrest.protocol_id else set()}


async def check_arrest_references(
    session: AsyncSession, organization: Organization, arrest: ArrestSettings
) -> None:
    """Raise 422 for an unknown id. A stored id stays valid after its record is deleted."""
    stored = OrganizationSettings.model_validate(organization.settings).arrest or ArrestSettings()
    stored_ids = get_ids_by_field(stored)
    errors = {}
    for name, ids in get_ids_by_field(arrest).items():
        new_ids = ids - stored_ids[name]
        if not new_ids:
            continue
        if name == "protocol_id":
            query = select(ContentItem.id).where(ContentItem.id.in_(new_ids))
        else:
            query = select(DoseRow.id).join(ContentItem).where(DoseRow.id.in_(new_ids))
        if new_ids - set(await session.scalars(query.where(ContentItem.org_id == organization.id))):
            errors[f"settings.arrest.{to_camel(name)}"] = (
                "This is no longer in your library. Choose another."
            )
    if errors:
        raise build_validation_error(errors)
