import asyncio

import bcrypt

from app.settings import Settings

MIN_PASSWORD_LENGTH = 8
# bcrypt refuses longer input.
MAX_PASSWORD_BYTES = 72


async def hash_password(password: str, settings: Settings) -> str:
    salt = bcrypt.gensalt(settings.password_hash_rounds)
    return (await asyncio.to_thread(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(password: str, password_hash: str | None, settings: Settings) -> bool:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        # Takes as long as a real check, so the latency does not reveal whether the account exists.
        await hash_password(password, settings)
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())
