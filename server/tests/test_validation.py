from collections.abc import AsyncIterator

import pytest
from pydantic import TypeAdapter, ValidationError

from fixfinch.records.schemas import Envelope
from tests.support.builders import Json, build_item, build_triage_entry, create_id
from tests.support.device import Device

envelope_adapter = TypeAdapter(Envelope)


@pytest.mark.parametrize(
    "record",
    [
        pytest.param(build_item(title=""), id="empty title"),
        pytest.param(build_item(title="x" * 501), id="long title"),
        pytest.param(build_item(body="x" * 100_001), id="long body"),
        pytest.param(build_item(tags=["x"] * 51), id="many tags"),
        pytest.param(build_item(tags=["x" * 51]), id="long tag"),
        pytest.param(build_item(tags=["\0"]), id="U+0000 in a tag"),
        pytest.param(build_item(effort="3"), id="number as text"),
        pytest.param(build_item(localUri="file:///a"), id="unknown field"),
        pytest.param(build_item(createdAt="2027-02-30T09:00:00.000Z"), id="February 30"),
        pytest.param(build_item() | {"updatedAt": "2027-01-10T24:61:00.000Z"}, id="invalid time"),
        pytest.param(build_item() | {"updatedAt": "2027-01-10T09:00:00Z"}, id="no milliseconds"),
        pytest.param(build_item() | {"deleted": True}, id="tombstone with data"),
        pytest.param(build_item() | {"data": None}, id="live record without data"),
        pytest.param(build_item() | {"id": "42"}, id="id that is no UUID"),
        pytest.param(build_item() | {"type": "comment"}, id="data of another type"),
        pytest.param(build_item() | {"type": "invoice"}, id="unknown type"),
        pytest.param(build_triage_entry("x" * 700), id="long natural key"),
    ],
)
def test_envelope_rejects_invalid_record(record: Json) -> None:
    with pytest.raises(ValidationError):
        envelope_adapter.validate_python(record)


async def test_values_at_the_limits_are_accepted(device: Device) -> None:
    item = build_item(title="🐦" * 500, body="x" * 100_000, tags=["x" * 50] * 50)

    assert (await device.put_record(item)).status_code == 204


@pytest.mark.parametrize("title", ["a\0b", "a\ud800b"], ids=["U+0000", "lone surrogate"])
async def test_unstorable_text_gets_422(device: Device, title: str) -> None:
    assert (await device.put_record(build_item(title=title))).status_code == 422


async def test_error_names_the_field_without_echoing_it(device: Device) -> None:
    response = await device.put_record(build_item(title="Confidential" * 50))

    assert response.json() == {
        "detail": "body.item.data.title: String should have at most 500 characters"
    }


@pytest.mark.parametrize(
    "path", ["/records/comment/{id}", f"/records/item/{create_id()}"], ids=["type", "id"]
)
async def test_path_that_differs_from_the_envelope_gets_422(device: Device, path: str) -> None:
    item = build_item()

    assert (await device.send_request("PUT", path.format(**item), json=item)).status_code == 422


@pytest.mark.parametrize(
    "records",
    [
        pytest.param([build_item(), build_item(title="")], id="one invalid record"),
        pytest.param([build_item()] * 2, id="repeated id"),
        pytest.param([build_item() for _ in range(501)], id="501 records"),
    ],
)
async def test_invalid_batch_stores_nothing(device: Device, records: list[Json]) -> None:
    assert (await device.push_batch(records)).status_code == 422
    assert await device.pull_records() == []


@pytest.mark.parametrize("text", ["{", "[" * 100_000], ids=["truncated", "deeply nested"])
async def test_invalid_json_gets_422(device: Device, text: str) -> None:
    assert (await device.send_json_text("POST", "/records/batch", text)).status_code == 422


async def test_chunked_body_over_eight_megabytes_gets_413(device: Device) -> None:
    async def generate_chunks() -> AsyncIterator[bytes]:
        for _ in range(9):
            yield b" " * 1024 * 1024

    response = await device.send_request("POST", "/records/batch", content=generate_chunks())

    assert response.status_code == 413
