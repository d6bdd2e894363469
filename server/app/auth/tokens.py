import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from app.auth.models import SignIn
from app.errors import ApiError
from app.settings import Settings

SESSION_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


def build_token_invalid_error(reason: str) -> ApiError:
    error = ApiError(401, "token_invalid", reason)
    error.headers = {"WWW-Authenticate": "Bearer"}
    return error


def generate_random_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def encode_session_token(sign_in: SignIn, settings: Settings) -> str:
    claims = {
        "sub": str(sign_in.user_id),
        "sid": str(sign_in.id),
        "exp": datetime.now(UTC) + SESSION_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_sign_in_id(session_token: str, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(
            session_token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise build_token_invalid_error("The session token is malformed or expired") from error
    return UUID(claims["sid"])
