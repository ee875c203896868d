"""One row for each stored file."""

from sqlalchemy import BigInteger, Column, DateTime, ForeignKey, Table, Uuid

from fixfinch.auth.tables import accounts
from fixfinch.database import metadata

assets = Table(
    "assets",
    metadata,
    Column("account_id", ForeignKey(accounts.c.id, ondelete="CASCADE"), primary_key=True),
    Column("id", Uuid, primary_key=True),
    Column("size_bytes", BigInteger, nullable=False),
    # The last upload, or the last replacement of a record that referred to the asset.
    Column("last_used_at", DateTime(timezone=True), nullable=False),
)
