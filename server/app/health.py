from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.database import DatabaseSession
from app.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]
    database: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database responds, and 503 `database_unavailable` otherwise."""
    await session.execute(select(1))
    return HealthResponse(status="ok", database="ok")
