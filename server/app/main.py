import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from app.auth.account_router import router as account_router
from app.auth.jobs import JOBS as AUTH_JOBS
from app.auth.router import router as auth_router
from app.content.router import router as content_router
from app.database import create_database_engine, create_session_factory
from app.documents.jobs import JOBS as DOCUMENT_JOBS
from app.documents.router import router as documents_router
from app.errors import register_error_handlers
from app.health import router as health_router
from app.hospitals.router import router as hospitals_router
from app.imports.router import router as imports_router
from app.landing import router as landing_router
from app.live.hub import LiveHub
from app.live.listener import run_listener
from app.live.router import router as live_router
from app.logs import configure_logging
from app.middleware import BodyLimitMiddleware, RequestContextMiddleware
from app.notifications.router import router as notifications_router
from app.organizations.member_router import router as members_router
from app.organizations.router import router as organizations_router
from app.pins.router import router as pins_router
from app.revisions.jobs import JOBS as REVISION_JOBS
from app.revisions.router import router as revisions_router
from app.scheduler import create_scheduler
from app.schemas import ErrorResponse
from app.settings import Settings
from app.sync.router import router as sync_router

# Level 4 takes a quarter of the time of level 9 for 6% more bytes.
GZIP_LEVEL = 4

# Routes are matched in order, so the most frequent request comes first.
ROUTERS = (
    sync_router,
    health_router,
    auth_router,
    account_router,
    landing_router,
    organizations_router,
    members_router,
    notifications_router,
    live_router,
    revisions_router,
    content_router,
    hospitals_router,
    pins_router,
    documents_router,
    imports_router,
)
JOBS = (*AUTH_JOBS, *DOCUMENT_JOBS, *REVISION_JOBS)


async def cancel_task(task: asyncio.Task[None]) -> None:
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with AsyncExitStack() as exit_stack:
        app.state.engine = create_database_engine(settings)
        exit_stack.push_async_callback(app.state.engine.dispose)
        app.state.session_factory = create_session_factory(app.state.engine)

        app.state.live_hub = LiveHub()
        listener = asyncio.create_task(
            run_listener(settings.database_url, app.state.live_hub, app.state.session_factory)
        )
        exit_stack.push_async_callback(cancel_task, listener)

        if settings.scheduler_enabled:
            scheduler = create_scheduler(JOBS, app.state.session_factory)
            scheduler.start()
            exit_stack.callback(scheduler.shutdown, wait=False)
        yield


def add_middleware(app: FastAPI, settings: Settings) -> None:
    """Add the middleware from innermost to outermost."""
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=GZIP_LEVEL,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    app.add_middleware(RequestContextMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST", "PUT", "DELETE"],
            allow_headers=["Authorization"],
        )


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = FastAPI(
        title="Jumpbag",
        version="1.0.0",
        lifespan=run_services,
        # The documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    register_error_handlers(app)
    add_middleware(app, settings)
    for router in ROUTERS:
        app.include_router(router)
    return app
