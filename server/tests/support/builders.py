"""Valid envelopes, as JSON."""

from typing import Any
from uuid import uuid4

from fixfinch.records.data.store import BetaFeedbackData

Json = dict[str, Any]

DEVICE_A = "aaaaaaaa-0000-4000-8000-000000000000"
DEVICE_B = "bbbbbbbb-0000-4000-8000-000000000000"
PROJECT_ID = "cccccccc-0000-4000-8000-000000000000"


def create_id() -> str:
    return str(uuid4())


def format_time(time_of_day: str) -> str:
    return f"2027-01-10T{time_of_day}:00.000Z"


CREATED_AT = format_time("09:00")


def build_envelope(record_type: str, data: Json, record_id: str | None = None) -> Json:
    return {
        "type": record_type,
        "id": record_id or create_id(),
        "updatedAt": CREATED_AT,
        "deleted": False,
        "editTimes": {DEVICE_A: CREATED_AT},
        "data": data,
    }


def build_item(**fields: object) -> Json:
    data: Json = {
        "projectId": PROJECT_ID,
        "kind": "bug",
        "title": "Crash on launch",
        "body": "",
        "status": "open",
        "severity": "critical",
        "priority": "p1",
        "tags": [],
        "platforms": [],
        "effort": None,
        "staged": False,
        "releaseId": None,
        "source": "manual",
        "sourceRef": None,
        "createdAt": CREATED_AT,
    }
    return build_envelope("item", data | fields)


def build_asset_file(asset_id: str) -> Json:
    return {"assetId": asset_id, "fileName": "log.txt", "mimeType": "text/plain", "sizeBytes": 5}


def build_attachment(asset_id: str) -> Json:
    data = {"itemId": create_id(), "createdAt": CREATED_AT}
    return build_envelope("attachment", data | build_asset_file(asset_id))


def build_project(icon_asset_id: str) -> Json:
    data = {"name": "Tides", "iconAssetId": icon_asset_id, "platforms": [], "createdAt": CREATED_AT}
    empty_fields = dict.fromkeys(["bundleId", "storeAppId", "sku", "washColor"])
    return build_envelope("project", data | empty_fields)


def build_beta_feedback(**fields: object) -> Json:
    data = {
        "projectId": PROJECT_ID,
        "feedbackId": "f1",
        "kind": "crash",
        "comment": "",
        "createdDate": CREATED_AT,
        "screenshots": [],
    }
    empty_fields = {
        field.alias: None for field in BetaFeedbackData.model_fields.values() if field.alias
    }
    return build_envelope("betaFeedback", empty_fields | data | fields, f"{PROJECT_ID}:f1")


def build_triage_entry(source_ref: str = "r1") -> Json:
    data = {
        "projectId": PROJECT_ID,
        "source": "review",
        "sourceRef": source_ref[:500],
        "itemId": None,
        "dismissedAt": None,
    }
    return build_envelope("triageEntry", data, f"{PROJECT_ID}:review:{source_ref}")


def edit_record(record: Json, device_id: str, time_of_day: str, **fields: object) -> Json:
    """Returns the copy that a device holding `record` saves."""
    updated_at = format_time(time_of_day)
    return record | {
        "updatedAt": updated_at,
        "editTimes": record["editTimes"] | {device_id: updated_at},
        "data": record["data"] | fields,
    }


def delete_record(record: Json, device_id: str, time_of_day: str) -> Json:
    return edit_record(record, device_id, time_of_day) | {"deleted": True, "data": None}
