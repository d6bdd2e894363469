import logging
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.database import SessionFactory
from app.logs import format_exception

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """A periodic task. Every worker runs it, so `function` must claim the rows it processes."""

    function: Callable[[SessionFactory], Awaitable[None]]
    interval_seconds: float


async def run_job(job: Job, session_factory: SessionFactory) -> None:
    try:
        await job.function(session_factory)
    except Exception as error:
        logger.error("Job %s failed: %s", job.function.__name__, format_exception(error))


def create_scheduler(jobs: Iterable[Job], session_factory: SessionFactory) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(job, session_factory),
            name=job.function.__name__,
            seconds=job.interval_seconds,
            coalesce=True,
            misfire_grace_time=None,
        )
    return scheduler
