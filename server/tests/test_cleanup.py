import asyncio
from collections.abc import Callable
from io import BytesIO

import pytest
from fastapi import UploadFile

from fixfinch.jobs import run_cleanup
from tests.support.builders import (
    DEVICE_A,
    DEVICE_B,
    Json,
    build_asset_file,
    build_attachment,
    build_beta_feedback,
    build_item,
    build_project,
    delete_record,
    edit_record,
)
from tests.support.device import Device
from tests.support.postgres import run_sql
from tests.support.server import OTHER_EMAIL, Server


async def run_cleanup_after(server: Server, **duration: float) -> None:
    server.clock.advance(**duration)
    # Twice in parallel, as two workers would.
    await asyncio.gather(run_cleanup(server.context), run_cleanup(server.context))


async def has_asset(device: Device, asset_id: str) -> bool:
    return (await device.get_asset(asset_id)).is_success


async def test_unreferenced_asset_file_is_removed_after_seven_days(
    server: Server, device: Device
) -> None:
    await device.create_asset()

    await run_cleanup_after(server, days=7, seconds=1)

    assert list((server.context.settings.asset_directory / device.account_id).iterdir()) == []


@pytest.mark.parametrize(
    "build_record",
    [
        build_attachment,
        build_project,
        lambda asset_id: build_beta_feedback(screenshots=[build_asset_file(asset_id)]),
        lambda asset_id: build_beta_feedback(crashLog=build_asset_file(asset_id)),
    ],
    ids=["attachment", "icon", "screenshot", "crash log"],
)
async def test_referenced_asset_is_kept(
    server: Server, device: Device, build_record: Callable[[str], Json]
) -> None:
    asset_id = await device.create_asset()
    await device.save_records(build_record(asset_id))

    await run_cleanup_after(server, days=30)

    assert await has_asset(device, asset_id)


async def test_asset_of_a_conflict_copy_is_kept(server: Server, device: Device) -> None:
    asset_id = await device.create_asset()
    project = build_project(asset_id)
    await device.save_records(
        edit_record(project, DEVICE_A, "10:00"), delete_record(project, DEVICE_B, "10:05")
    )

    await run_cleanup_after(server, days=30)

    assert await has_asset(device, asset_id)


async def test_shared_asset_is_kept_while_one_record_refers_to_it(
    server: Server, device: Device
) -> None:
    asset_id = await device.create_asset()
    attachment = build_attachment(asset_id)
    await device.save_records(
        attachment, build_attachment(asset_id), delete_record(attachment, DEVICE_A, "10:00")
    )

    await run_cleanup_after(server, days=30)

    assert await has_asset(device, asset_id)


async def test_retention_starts_when_the_last_reference_is_deleted(
    server: Server, device: Device
) -> None:
    asset_id = await device.create_asset()
    attachment = build_attachment(asset_id)
    await device.save_records(attachment)
    server.clock.advance(days=30)
    await device.save_records(delete_record(attachment, DEVICE_A, "10:00"))

    await run_cleanup_after(server, days=6)
    assert await has_asset(device, asset_id)
    await run_cleanup_after(server, days=2)
    assert not await has_asset(device, asset_id)


async def test_text_and_other_accounts_hold_no_reference(server: Server, device: Device) -> None:
    asset_id = await device.create_asset()
    await device.save_records(build_item(body=f'"assetId":"{asset_id}"'))
    await (await server.sign_in(OTHER_EMAIL)).save_records(build_attachment(asset_id))

    await run_cleanup_after(server, days=8)

    assert not await has_asset(device, asset_id)


async def test_staged_file_of_a_killed_worker_is_removed(server: Server) -> None:
    path = server.context.settings.asset_directory / "incoming" / "partial"
    path.write_bytes(b"12")

    await run_cleanup(server.context)

    assert not path.exists()


async def test_staged_file_of_a_running_upload_is_kept(server: Server) -> None:
    async with server.context.asset_storage.stage_upload(UploadFile(BytesIO(b"12"))) as path:
        await run_cleanup_after(server, days=1)

        assert path.read_bytes() == b"12"


@pytest.mark.usefixtures("device")
@pytest.mark.parametrize(
    ("table_name", "lifetime_hours"), [("sign_in_codes", 24), ("sessions", 8760)]
)
async def test_row_is_removed_after_its_lifetime(
    server: Server, database_url: str, table_name: str, lifetime_hours: int
) -> None:
    await run_cleanup_after(server, hours=lifetime_hours - 1)
    assert await run_sql(database_url, f"SELECT count(*) FROM {table_name}") == 1
    await run_cleanup_after(server, hours=2)
    assert await run_sql(database_url, f"SELECT count(*) FROM {table_name}") == 0
