from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import RateLimitCounter
from app.auth.tokens import hash_token
from app.database import DatabaseSession, release_connection
from app.errors import ApiError

WINDOW = timedelta(minutes=10)
ACCOUNT_ATTEMPT_LIMIT = 10
# A station of 120 people behind one address, with room for a typo by each.
ADDRESS_ATTEMPT_LIMIT = 300


@dataclass(frozen=True)
class RateLimiter:
    """Fixed-window counters per account and per client address, shared by all workers.

    Counting ends the request's current transaction, so that a count survives the rollback of a
    refused request. Use it before the request's first write.
    """

    session: AsyncSession
    client_address: str

    def build_limits(self, action: str, account: object, account_limit: int) -> dict[str, int]:
        return {
            hash_token(f"{action}:account:{account}"): account_limit,
            hash_token(f"{action}:address:{self.client_address}"): ADDRESS_ATTEMPT_LIMIT,
        }

    async def count_attempt(
        self, action: str, account: object, account_limit: int = ACCOUNT_ATTEMPT_LIMIT
    ) -> None:
        """Count one attempt of `action`, and raise 429 when it exceeds a limit."""
        is_over_limit = False
        for key, limit in self.build_limits(action, account, account_limit).items():
            is_over_limit = await self.increment_counter(key) > limit
            if is_over_limit:
                # Retries against one blocked account must not exhaust the station's address.
                break
        await release_connection(self.session)
        if is_over_limit:
            error = ApiError(429, "rate_limited", f"Too many {action} attempts within {WINDOW}")
            error.headers = {"Retry-After": str(int(WINDOW.total_seconds()))}
            raise error

    @asynccontextmanager
    async def limit_failures(self, action: str, account: object) -> AsyncIterator[None]:
        """Count the block as an attempt unless it succeeds.

        The attempt is counted first and refunded afterwards, so concurrent guesses cannot pass
        the limit together.
        """
        await self.count_attempt(action, account)
        yield
        for key in self.build_limits(action, account, ACCOUNT_ATTEMPT_LIMIT):
            await self.session.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key == key, RateLimitCounter.attempt_count > 0)
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )
        await release_connection(self.session)

    async def increment_counter(self, key: str) -> int:
        is_expired = RateLimitCounter.expires_at <= func.now()
        expires_at = func.now() + WINDOW
        result = await self.session.execute(
            insert(RateLimitCounter)
            .values(key=key, attempt_count=1, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count)
        )
        return result.scalar_one()


async def get_rate_limiter(request: Request, session: DatabaseSession) -> RateLimiter:
    return RateLimiter(session, request.client.host if request.client else "unknown")


RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
