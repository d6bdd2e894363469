from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from app.auth.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from app.schemas import ApiModel, ResponseModel, Title


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an e-mail address, like name@example.com.") from error
    return (address.ascii_email or address.normalized).lower()


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"Use at most {MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji."
        )
    return password


Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
Password = Annotated[str, StringConstraints(max_length=1000)]
NewPassword = Annotated[Password, AfterValidator(check_password_length)]
Token = Annotated[str, StringConstraints(min_length=1, max_length=1000)]


class RegisterRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: Title


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class EmailRequest(ApiModel):
    email: Email


class MagicLinkVerifyRequest(ApiModel):
    token: Token


class AccountUpdateRequest(ApiModel):
    display_name: Title


class PasswordChangeRequest(ApiModel):
    current_password: Password = ""
    new_password: NewPassword


class AccountResponse(ResponseModel):
    id: UUID
    email: str
    display_name: str
    has_password: bool
    requires_current_password: bool


class TokenResponse(ResponseModel):
    session_token: str
    refresh_token: str
    user_id: UUID
