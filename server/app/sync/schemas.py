from uuid import UUID

from app.content.responses import ContentResponse
from app.documents.schemas import SyncedDocument
from app.hospitals.schemas import HospitalResponse
from app.notifications.schemas import NotificationResponse
from app.organizations.schemas import MembershipResponse
from app.pins.schemas import PinResponse
from app.revisions.schemas import AcknowledgementResponse
from app.schemas import Timestamp


class SyncResponse(MembershipResponse):
    synced_at: Timestamp
    is_full_sync: bool
    content: list[ContentResponse]
    documents: list[SyncedDocument]
    hospitals: list[HospitalResponse]
    pins: list[PinResponse]
    notifications: list[NotificationResponse]
    acknowledgements: list[AcknowledgementResponse]
    deleted_ids: list[UUID]
