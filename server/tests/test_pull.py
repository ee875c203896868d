import asyncio

import pytest

from tests.support.builders import DEVICE_A, build_item, edit_record
from tests.support.device import Device
from tests.support.postgres import run_sql


async def test_pages_return_each_record_once_in_write_order(device: Device) -> None:
    items = [build_item() for _ in range(4)]
    await device.push_batch(items)

    first_page = await device.pull_page(limit=2)
    second_page = await device.pull_page(limit=2, since=first_page["nextCursor"])

    assert first_page["records"] + second_page["records"] == items
    assert [first_page["hasMore"], second_page["hasMore"]] == [True, False]


async def test_empty_page_keeps_the_cursor(device: Device) -> None:
    await device.save_records(build_item())
    cursor = (await device.pull_page())["nextCursor"]

    page = await device.pull_page(since=cursor)

    assert page == {"records": [], "nextCursor": cursor, "hasMore": False, "epoch": 1}


async def test_late_upload_reaches_a_device_that_has_synced_since_the_edit(device: Device) -> None:
    await device.save_records(edit_record(build_item(), DEVICE_A, "10:24"))
    cursor = (await device.pull_page())["nextCursor"]
    late_item = edit_record(build_item(), DEVICE_A, "10:22")
    await device.save_records(late_item)

    assert (await device.pull_page(since=cursor))["records"] == [late_item]


async def test_cursor_advances_when_the_database_clock_is_behind(
    device: Device, database_url: str
) -> None:
    await run_sql(database_url, "UPDATE accounts SET last_changed_at = '2999-01-01Z'")
    await device.save_records(build_item())
    cursor = (await device.pull_page())["nextCursor"]
    item = build_item()
    await device.save_records(item)

    assert (await device.pull_page(since=cursor))["records"] == [item]


async def test_pull_during_parallel_writes_misses_no_record(device: Device) -> None:
    batches = [[build_item() for _ in range(20)] for _ in range(10)]
    page = await device.pull_page()
    pulled_count = 0

    writes = asyncio.gather(*map(device.push_batch, batches))
    is_last_pull = False
    while not is_last_pull:
        is_last_pull = writes.done()
        page = await device.pull_page(since=page["nextCursor"])
        pulled_count += len(page["records"])

    assert pulled_count == 200


async def test_page_ends_at_about_four_megabytes(device: Device) -> None:
    await device.push_batch([build_item(body="x" * 100_000) for _ in range(50)])

    page = await device.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (42, True)


async def test_page_is_compressed(device: Device) -> None:
    await device.save_records(build_item(body="x" * 1000))

    assert (await device.send_request("GET", "/sync")).headers["Content-Encoding"] == "gzip"


async def test_page_is_not_cacheable(device: Device) -> None:
    assert (await device.send_request("GET", "/sync")).headers["Cache-Control"] == "no-store"


@pytest.mark.settings(sync_epoch=2)
async def test_page_reports_the_configured_epoch(device: Device) -> None:
    assert (await device.pull_page())["epoch"] == 2


@pytest.mark.parametrize(
    "query", ["limit=0", "limit=1001", "since=yesterday", "since=0001-01-01T00:00:00%2B23:00"]
)
async def test_invalid_query_gets_422(device: Device, query: str) -> None:
    assert (await device.send_request("GET", f"/sync?{query}")).status_code == 422
