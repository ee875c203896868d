"""Decides between two copies of a record."""

import hashlib
import json
from dataclasses import dataclass, field
from typing import Any

from pydantic_core import from_json, to_json

from fixfinch.records.registry import USER_DATA_MODELS
from fixfinch.records.stored_record import RecordKey, StoredRecord

# Stored envelopes are not validated again, because their model can have changed since.
EnvelopeJson = dict[str, Any]


@dataclass
class MergePlan:
    accepted_records: list[StoredRecord] = field(default_factory=list)
    # The stored copies that lost, and the stored copies that won.
    replaced_records: list[StoredRecord] = field(default_factory=list)
    prevailing_records: list[StoredRecord] = field(default_factory=list)
    conflict_copies: list[StoredRecord] = field(default_factory=list)


def has_unseen_edit(loser: EnvelopeJson, winner: EnvelopeJson) -> bool:
    return any(
        edit_time > winner["editTimes"].get(device_id, "")
        for device_id, edit_time in loser["editTimes"].items()
    )


def needs_conflict_copy(loser: EnvelopeJson, winner: EnvelopeJson) -> bool:
    return (
        loser["type"] in USER_DATA_MODELS
        and not loser["deleted"]
        and loser["data"] != winner["data"]
        and has_unseen_edit(loser, winner)
    )


def create_conflict_copy(loser: EnvelopeJson) -> StoredRecord:
    """The id is deterministic, so that a repeated request creates no second copy."""
    data_hash = hashlib.sha256(json.dumps(loser["data"], sort_keys=True).encode()).hexdigest()
    copy_id = ":".join([loser["type"], loser["id"], loser["updatedAt"], data_hash[:16]])
    envelope = {
        "type": "conflictCopy",
        "id": copy_id,
        "updatedAt": loser["updatedAt"],
        "deleted": False,
        "editTimes": {},
        "data": {"recordId": loser["id"], "losingRecord": loser},
    }
    return StoredRecord("conflictCopy", copy_id, to_json(envelope).decode())


def plan_merge(
    incoming_records: list[StoredRecord], stored_records: dict[RecordKey, StoredRecord]
) -> MergePlan:
    plan = MergePlan()
    for incoming_record in incoming_records:
        stored_record = stored_records.get(incoming_record.key)
        if stored_record is None:
            plan.accepted_records.append(incoming_record)
            continue

        incoming = from_json(incoming_record.envelope_json)
        stored = from_json(stored_record.envelope_json)
        if incoming == stored:
            continue
        if incoming["updatedAt"] > stored["updatedAt"]:
            winner, loser = incoming, stored
            plan.accepted_records.append(incoming_record)
            plan.replaced_records.append(stored_record)
        else:
            winner, loser = stored, incoming
            plan.prevailing_records.append(stored_record)
        if needs_conflict_copy(loser, winner):
            plan.conflict_copies.append(create_conflict_copy(loser))
    return plan
