"""Accounts, sessions and sign-in codes."""

from sqlalchemy import (
    BigInteger,
    Column,
    DateTime,
    ForeignKey,
    Identity,
    Integer,
    LargeBinary,
    Table,
    Text,
    Uuid,
    func,
)

from fixfinch.database import metadata

accounts = Table(
    "accounts",
    metadata,
    Column("id", Uuid, primary_key=True, server_default=func.gen_random_uuid()),
    Column("email", Text, nullable=False, unique=True),
    # The upper bound of the `changed_at` of this account's records.
    Column("last_changed_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
)

sessions = Table(
    "sessions",
    metadata,
    Column("id", Uuid, primary_key=True, server_default=func.gen_random_uuid()),
    Column("account_id", ForeignKey(accounts.c.id, ondelete="CASCADE"), nullable=False, index=True),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)

# A row outlives its code, because the rate limits count rows.
sign_in_codes = Table(
    "sign_in_codes",
    metadata,
    Column("id", BigInteger, Identity(), primary_key=True),
    # Null when the mail was rejected, so that the request counts only against the IP address.
    Column("email_hash", LargeBinary, index=True),
    Column("ip_hash", LargeBinary, nullable=False, index=True),
    # Null until the mail is accepted.
    Column("code_hash", LargeBinary),
    Column("remaining_attempt_count", Integer, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
)
