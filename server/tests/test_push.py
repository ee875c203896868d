import asyncio

import pytest

from tests.support.builders import (
    DEVICE_A,
    DEVICE_B,
    build_item,
    build_triage_entry,
    delete_record,
    edit_record,
)
from tests.support.device import Device
from tests.support.postgres import run_sql
from tests.support.server import OTHER_EMAIL, Server


async def test_put_record_stores_the_envelope_unchanged(device: Device) -> None:
    item = build_item(body='"quoted" \\u0000 \n 日本語 🐦')

    assert (await device.put_record(item)).status_code == 204
    assert await device.pull_records() == [item]


async def test_put_record_replaces_older_copy(device: Device) -> None:
    item = build_item()
    newer_item = edit_record(item, DEVICE_B, "10:00", title="Newer")
    await device.save_records(item, newer_item)

    assert await device.pull_records() == [newer_item]


async def test_put_record_rejects_older_copy(device: Device) -> None:
    item = build_item()
    newer_item = edit_record(item, DEVICE_B, "10:00", title="Newer")
    await device.save_records(newer_item)

    response = await device.put_record(item)

    assert (response.status_code, response.json()) == (409, {"currentRecord": newer_item})


async def test_identical_repeat_succeeds_and_changes_nothing(device: Device) -> None:
    item = edit_record(build_item(), DEVICE_B, "10:00")
    await device.save_records(item)
    cursor = (await device.pull_page())["nextCursor"]
    reordered_item = item | {"editTimes": dict(reversed(item["editTimes"].items()))}

    assert (await device.put_record(reordered_item)).status_code == 204
    assert (await device.pull_page(since=cursor))["records"] == []


async def test_stored_copy_wins_a_tie(device: Device) -> None:
    item = build_item()
    await device.save_records(edit_record(item, DEVICE_A, "10:00", title="First"))

    response = await device.put_record(edit_record(item, DEVICE_B, "10:00", title="Second"))

    assert response.json()["currentRecord"]["data"]["title"] == "First"


async def test_latest_copy_wins_among_parallel_writes(device: Device) -> None:
    item = build_item()
    copies = [edit_record(item, DEVICE_A, f"10:{59 - index}") for index in range(20)]

    await asyncio.gather(*map(device.save_records, copies))

    assert await device.pull_records() == [copies[0]]


async def test_delete_purges_data(device: Device, database_url: str) -> None:
    item = build_item(title="Confidential")
    await device.save_records(item, delete_record(item, DEVICE_A, "10:00"))

    stored_text = await run_sql(database_url, "SELECT string_agg(records::text, '') FROM records")
    assert "Confidential" not in stored_text


@pytest.mark.parametrize(("time_of_day", "expected_status"), [("09:59", 409), ("10:01", 204)])
async def test_only_a_later_edit_replaces_a_tombstone(
    device: Device, time_of_day: str, expected_status: int
) -> None:
    item = build_item()
    await device.save_records(delete_record(item, DEVICE_A, "10:00"))

    response = await device.put_record(edit_record(item, DEVICE_B, time_of_day))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "source_ref", ["a/b c", "100%2F%", "line\nbreak\n", "../x?y#z", "🐦" * 500]
)
async def test_natural_key_can_hold_any_text(device: Device, source_ref: str) -> None:
    entry = build_triage_entry(source_ref)

    assert (await device.put_record(entry)).status_code == 204
    assert await device.pull_records() == [entry]


async def test_batch_returns_current_copies_of_rejected_records(device: Device) -> None:
    stale_item, new_item = build_item(), build_item()
    current_item = edit_record(stale_item, DEVICE_B, "10:00")
    await device.save_records(current_item)

    response = await device.push_batch([stale_item, new_item])

    assert response.json() == {"rejectedRecords": [current_item]}
    assert await device.pull_records() == [current_item, new_item]


async def test_empty_batch_succeeds(device: Device) -> None:
    assert (await device.push_batch([])).json() == {"rejectedRecords": []}


async def test_accounts_with_the_same_record_id_do_not_affect_each_other(
    server: Server, device: Device
) -> None:
    item = build_item()
    other_item = edit_record(item, DEVICE_B, "10:00", title="Other account")
    other_device = await server.sign_in(OTHER_EMAIL)
    await other_device.save_records(other_item)

    assert (await device.put_record(item)).status_code == 204
    assert await device.pull_records() == [item]
    assert await other_device.pull_records() == [other_item]
