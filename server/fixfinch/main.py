"""The application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import UTC, datetime

import jwt
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from fixfinch import health
from fixfinch.api.error_handling import add_error_handling
from fixfinch.api.schemas import describe_errors
from fixfinch.assets import endpoints as asset_endpoints
from fixfinch.assets.storage import AssetStorage
from fixfinch.auth import endpoints as auth_endpoints
from fixfinch.context import Clock, Context
from fixfinch.database import Database
from fixfinch.jobs import schedule_cleanup
from fixfinch.live import endpoints as live_endpoints
from fixfinch.live.listener import ChangeListener
from fixfinch.mail.mailer import Mailer, SmtpMailer
from fixfinch.records import endpoints as record_endpoints
from fixfinch.settings import Settings, SmtpSettings

# At the default of 700, collections take a third of the CPU time of a batch of 500 records.
GC_ALLOCATION_THRESHOLD = 50_000


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    await context.asset_storage.delete_abandoned_uploads()
    async with aclosing(context.database), context.change_listener.run(), schedule_cleanup(context):
        yield


def create_api() -> FastAPI:
    """Returns the routes and middleware, which need no configuration."""
    app = FastAPI(
        title="Fixfinch",
        version="1.0.0",
        lifespan=run_background_tasks,
        redirect_slashes=False,
        responses=describe_errors(503),
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    # Assets are served uncompressed, so that Content-Length gives a download its progress.
    app.add_middleware(
        GZipMiddleware, compresslevel=1, exclude_content_types=(asset_endpoints.MEDIA_TYPE,)
    )
    add_error_handling(app)
    app.include_router(record_endpoints.router)
    app.include_router(asset_endpoints.router)
    app.include_router(live_endpoints.router)
    app.include_router(auth_endpoints.public_router)
    app.include_router(auth_endpoints.router)
    app.include_router(health.router)
    return app


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    get_current_time: Clock = lambda: datetime.now(UTC),
) -> FastAPI:
    """Arguments that are omitted are configured from environment variables."""
    settings = settings or Settings()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app = create_api()
    app.state.context = Context(
        settings=settings,
        token_key=jwt.Key.load(settings.session_secret.get_secret_value(), "HS256"),
        database=Database(settings.database_url),
        mailer=mailer or SmtpMailer(SmtpSettings()),
        asset_storage=AssetStorage(settings.asset_directory),
        change_listener=ChangeListener(settings.database_url),
        get_current_time=get_current_time,
    )
    return app
