"""Scratch databases on the PostgreSQL server that `DATABASE_URL` names."""

import getpass
import os
import secrets
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import asyncpg

SERVER_DIRECTORY = Path(__file__).parents[2]
POSTGRES_URL = os.environ.get("DATABASE_URL", f"postgresql://{getpass.getuser()}@127.0.0.1:5432")


def get_database_url(postgres_url: str, database_name: str) -> str:
    parts = urlsplit(postgres_url)
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}"


async def run_sql(database_url: str, statement: str) -> Any:
    """Returns the first value of the first row."""
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetchval(statement)
    finally:
        await connection.close()


def run_alembic(database_url: str, *arguments: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        stdout=subprocess.PIPE,
        text=True,
        check=True,
    )


@asynccontextmanager
async def create_scratch_database(postgres_url: str = POSTGRES_URL) -> AsyncIterator[str]:
    admin_url = get_database_url(postgres_url, "postgres")
    database_name = f"fixfinch_test_{secrets.token_hex(6)}"
    await run_sql(admin_url, f"CREATE DATABASE {database_name}")
    try:
        database_url = get_database_url(postgres_url, database_name)
        run_alembic(database_url, "upgrade", "head")
        yield database_url
    finally:
        await run_sql(admin_url, f"DROP DATABASE {database_name} WITH (FORCE)")
