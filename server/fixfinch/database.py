"""The connection pool and the metadata that all tables share."""

from contextlib import AbstractAsyncContextManager

from sqlalchemy import MetaData
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    }
)


def create_engine(database_url: str, isolation_level: str = "READ COMMITTED") -> AsyncEngine:
    # asyncpg parses the address itself, so libpq options such as `sslmode` work.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )


class Database:
    def __init__(self, database_url: str) -> None:
        # Autocommit is the pool's default, because an override costs each checkout and statement.
        self._engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
        self._transaction_engine = self._engine.execution_options(isolation_level="READ COMMITTED")

    def begin(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Opens a transaction that commits when the block ends without an exception."""
        return self._transaction_engine.begin()

    def connect(self) -> AsyncConnection:
        """Opens an autocommit connection, which saves a single statement two round trips."""
        return self._engine.connect()

    async def aclose(self) -> None:
        await self._engine.dispose()
