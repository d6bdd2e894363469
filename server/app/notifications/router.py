from fastapi import APIRouter

from app.auth.dependencies import CurrentAdmin, CurrentSignIn
from app.database import DatabaseSession
from app.notifications import service
from app.notifications.schemas import NotificationRequest, NotificationResponse, PushTokenRequest

router = APIRouter(tags=["notifications"])


@router.post("/notifications", status_code=201)
async def send_notification(
    request: NotificationRequest, admin: CurrentAdmin, session: DatabaseSession
) -> NotificationResponse:
    notification = await service.send_notification(session, admin, request)
    return NotificationResponse.model_validate(notification)


@router.put("/push-token", status_code=204)
async def put_push_token(
    request: PushTokenRequest, sign_in: CurrentSignIn, session: DatabaseSession
) -> None:
    await service.store_push_token(session, sign_in, request)
