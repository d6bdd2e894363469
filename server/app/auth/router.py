from fastapi import APIRouter

from app.auth import service
from app.auth.rate_limits import RequestRateLimiter
from app.auth.schemas import LoginRequest, RefreshTokenRequest, RegisterRequest, TokenResponse
from app.database import DatabaseSession
from app.settings import AppSettings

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


@router.post("/refresh")
async def refresh_sign_in(
    request: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenResponse:
    return await service.refresh_sign_in(session, request.refresh_token, settings)


@router.post("/logout", status_code=204)
async def sign_out(request: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Revoke the sign-in with its session tokens and its push token. Idempotent."""
    await service.sign_out(session, request.refresh_token)
