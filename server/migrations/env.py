"""Runs the migrations on the database that `DATABASE_URL` names."""

import asyncio

from alembic import context
from sqlalchemy import Connection

# These imports register the tables in `metadata`.
import fixfinch.assets.tables
import fixfinch.auth.tables
import fixfinch.records.tables  # noqa: F401
from fixfinch.database import create_engine, metadata
from fixfinch.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, compare_server_default=True)
    context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(DatabaseSettings().database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
