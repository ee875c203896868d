"""A record in the form in which the database holds it."""

import re
from typing import NamedTuple

from fixfinch.records.schemas import BaseEnvelope

# Matches at any depth, so it covers conflict copies and new types. Inside a string value a quote
# is escaped, so the user's text cannot match.
ASSET_ID_PATTERN = re.compile(r'"(?:assetId|iconAssetId)":"([0-9a-f-]{36})"')

RecordKey = tuple[str, str]


class StoredRecord(NamedTuple):
    type: str
    id: str
    envelope_json: str

    @property
    def key(self) -> RecordKey:
        return self.type, self.id

    def find_asset_ids(self) -> list[str]:
        return ASSET_ID_PATTERN.findall(self.envelope_json)


def serialize_envelope(envelope: BaseEnvelope) -> StoredRecord:
    return StoredRecord(envelope.type, envelope.id, envelope.model_dump_json())
