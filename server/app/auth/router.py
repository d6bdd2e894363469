from fastapi import APIRouter

from app.auth import magic_links, service
from app.auth.dependencies import OptionalSignInId
from app.auth.rate_limits import RequestRateLimiter
from app.auth.schemas import (
    EmailRequest,
    LoginRequest,
    MagicLinkVerifyRequest,
    RefreshTokenRequest,
    RegisterRequest,
    TokenResponse,
)
from app.database import DatabaseSession
from app.mail import AppMailer
from app.schemas import AcceptedResponse
from app.settings import AppSettings

MAGIC_LINKS_PER_ACCOUNT = 5

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
async def register_user(
    request: RegisterRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> TokenResponse:
    async with rate_limiter.limit_failures("register", request.email):
        return await service.register_user(session, request, settings)


@router.post("/login")
async def sign_in_with_password(
    request: LoginRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> TokenResponse:
    async with rate_limiter.limit_failures("login", request.email):
        return await service.sign_in_with_password(session, request, settings)


@router.post("/magic", status_code=202)
async def send_magic_link(
    request: EmailRequest,
    session: DatabaseSession,
    mailer: AppMailer,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> AcceptedResponse:
    """Answer the same whether or not the account exists."""
    await rate_limiter.count_attempt("magic_link", request.email, MAGIC_LINKS_PER_ACCOUNT)
    await magic_links.send_magic_link(session, request.email, mailer, settings)
    return AcceptedResponse()


@router.post("/magic/verify")
async def verify_magic_link(
    request: MagicLinkVerifyRequest,
    caller_sign_in_id: OptionalSignInId,
    session: DatabaseSession,
    settings: AppSettings,
) -> TokenResponse:
    """Exchange the token. A bearer token of the same account preserves its password."""
    return await magic_links.sign_in_with_magic_link(
        session, request.token, caller_sign_in_id, settings
    )


@router.post("/refresh")
async def refresh_sign_in(
    request: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenResponse:
    return await service.refresh_sign_in(session, request.refresh_token, settings)


@router.post("/logout", status_code=204)
async def sign_out(request: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Revoke the sign-in with its session tokens and its push token. Idempotent."""
    await service.sign_out(session, request.refresh_token)
