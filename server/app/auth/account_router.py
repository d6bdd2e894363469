from fastapi import APIRouter

from app.auth import account_service
from app.auth.dependencies import CurrentSignIn, CurrentUser
from app.auth.rate_limits import RequestRateLimiter
from app.auth.schemas import AccountResponse, AccountUpdateRequest, PasswordChangeRequest
from app.database import DatabaseSession
from app.organizations.schemas import DeletesOrganization
from app.settings import AppSettings

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(sign_in: CurrentSignIn) -> AccountResponse:
    return account_service.build_account_response(sign_in)


@router.put("")
async def update_account(
    request: AccountUpdateRequest, sign_in: CurrentSignIn, session: DatabaseSession
) -> AccountResponse:
    await account_service.rename_user(session, sign_in.user, request.display_name)
    return account_service.build_account_response(sign_in)


@router.put("/password", status_code=204)
async def change_password(
    request: PasswordChangeRequest,
    sign_in: CurrentSignIn,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> None:
    async with rate_limiter.limit_failures("password_change", sign_in.user_id):
        await account_service.change_password(session, sign_in, request, settings)


@router.delete("", status_code=204)
async def delete_account(
    user: CurrentUser, session: DatabaseSession, deletes_organization: DeletesOrganization = False
) -> None:
    await account_service.delete_account(session, user, deletes_organization=deletes_organization)
