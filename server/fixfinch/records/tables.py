"""The records of all types."""

from sqlalchemy import Column, DateTime, ForeignKey, Index, Table, Text
from sqlalchemy.dialects.postgresql import JSONB

from fixfinch.auth.tables import accounts
from fixfinch.database import metadata

records = Table(
    "records",
    metadata,
    Column("account_id", ForeignKey(accounts.c.id, ondelete="CASCADE"), primary_key=True),
    Column("type", Text(collation="C"), primary_key=True),
    Column("id", Text(collation="C"), primary_key=True),
    Column("changed_at", DateTime(timezone=True), nullable=False),
    # Validated JSON, which responses embed without parsing it.
    Column("envelope", Text, nullable=False),
    # The ids of the assets that the envelope refers to; null when there are none.
    Column("asset_ids", JSONB(none_as_null=True)),
)

# The predicate is always true. It keeps the planner from using this index for a lookup by id,
# which would scan the whole account while statistics are stale.
Index(
    None,
    records.c.account_id,
    records.c.changed_at,
    postgresql_where=records.c.changed_at.is_not(None),
)
Index(
    None,
    records.c.asset_ids,
    postgresql_using="gin",
    postgresql_where=records.c.asset_ids.is_not(None),
)
