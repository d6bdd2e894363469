"""Proof of reading.

The app shows a member every required change that they have not acknowledged together with the
current version, so acknowledging a version also covers the earlier ones.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.content.queries import find_item, get_item
from app.csv_export import write_csv
from app.errors import ApiError
from app.organizations.changes import begin_change
from app.organizations.models import Member, MemberStatus
from app.revisions.announcements import remind_readers
from app.revisions.history import get_revision
from app.revisions.models import Acknowledgement
from app.revisions.schemas import Reader, ReadReport, RevisionSummary
from app.schemas import format_timestamp

CSV_HEADER = ("Item", "Version", "Name", "E-mail", "Status", "Read at (UTC)", "Version read")


async def acknowledge_version(
    session: AsyncSession, member: Member, item_id: UUID, version: int
) -> Acknowledgement:
    """Record the first acknowledgement only. The version need not be live any more."""
    changed_at = await begin_change(session, member.org_id, owner_user_id=member.user_id)
    await get_revision(session, member.org_id, item_id, version)
    key = {
        "org_id": member.org_id,
        "content_item_id": item_id,
        "member_id": member.id,
        "version": version,
    }
    acknowledgement = await session.scalar(select(Acknowledgement).filter_by(**key))
    if acknowledgement is None:
        acknowledgement = Acknowledgement(**key, acknowledged_at=changed_at)
        session.add(acknowledgement)
        await session.flush()
    return acknowledgement


async def build_read_report(
    session: AsyncSession, admin: Member, item_id: UUID, version: int
) -> ReadReport:
    """List the active members, and the former members who acknowledged `version`."""
    revision = await get_revision(session, admin.org_id, item_id, version)
    acknowledgements = await session.scalars(
        select(Acknowledgement)
        .where(
            Acknowledgement.org_id == admin.org_id,
            Acknowledgement.content_item_id == item_id,
            Acknowledgement.version >= version,
        )
        .order_by(Acknowledgement.version.desc())
    )
    earliest_by_member_id = {row.member_id: row for row in acknowledgements}
    members = await session.scalars(select(Member).where(Member.org_id == admin.org_id))
    readers = [
        _build_reader(member, earliest_by_member_id.get(member.id))
        for member in members
        if member.status == MemberStatus.ACTIVE or member.id in earliest_by_member_id
    ]
    item = await find_item(session, admin, item_id)
    return ReadReport(
        **dict(RevisionSummary.model_validate(revision)),
        title=revision.snapshot["title"],
        can_remind=revision.requires_acknowledgement and item is not None and item.is_published,
        readers=sorted(readers, key=lambda reader: reader.display_name.casefold()),
    )


async def send_reminders(session: AsyncSession, admin: Member, item_id: UUID, version: int) -> int:
    """Notify the members who have not acknowledged `version`, and return their count."""
    await begin_change(session, admin.org_id)
    report = await build_read_report(session, admin, item_id, version)
    if not report.can_remind:
        message = f"Item {item_id} is not published, or version {version} needs no acknowledgement"
        raise ApiError(409, "reminder_unavailable", message)
    user_ids = [reader.user_id for reader in report.readers if reader.acknowledged_at is None]
    if user_ids:
        await remind_readers(session, await get_item(session, admin, item_id), user_ids)
    return len(user_ids)


def format_report_csv(report: ReadReport) -> str:
    rows = [
        (
            report.title,
            str(report.version),
            reader.display_name,
            reader.email,
            _describe_status(reader),
            format_timestamp(reader.acknowledged_at) if reader.acknowledged_at else "",
            str(reader.acknowledged_version or ""),
        )
        for reader in report.readers
    ]
    return write_csv(CSV_HEADER, rows)


def _describe_status(reader: Reader) -> str:
    if reader.acknowledged_at is None:
        return "Not read"
    return "Read" if reader.is_active else "Read (former member)"


def _build_reader(member: Member, acknowledgement: Acknowledgement | None) -> Reader:
    return Reader(
        member_id=member.id,
        user_id=member.user_id,
        display_name=member.display_name,
        email=member.email,
        is_active=member.status == MemberStatus.ACTIVE,
        acknowledged_at=acknowledgement.acknowledged_at if acknowledgement else None,
        acknowledged_version=acknowledgement.version if acknowledgement else None,
    )
