import asyncio
from uuid import UUID

import pytest

from fixfinch.records.data.fields import MAX_ASSET_BYTES
from tests.support.builders import create_id
from tests.support.device import Device
from tests.support.server import OTHER_EMAIL, Server

CONTENT = bytes(range(256)) * 5000


@pytest.mark.parametrize("content", [CONTENT, b""], ids=["binary", "empty"])
async def test_download_returns_the_uploaded_bytes(device: Device, content: bytes) -> None:
    response = await device.get_asset(await device.create_asset(content))

    assert response.content == content
    assert response.headers["Content-Length"] == str(len(content))


async def test_uploaded_page_is_served_as_a_download(device: Device) -> None:
    headers = (await device.get_asset(await device.create_asset(b"<html>"))).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["X-Content-Type-Options"] == "nosniff"


async def test_asset_is_not_cacheable(device: Device) -> None:
    response = await device.get_asset(await device.create_asset())

    assert response.headers["Cache-Control"] == "no-store"


async def test_asset_is_immutable(device: Device) -> None:
    asset_id = await device.create_asset(b"first")

    assert (await device.put_asset(asset_id, b"second")).status_code == 204
    assert (await device.get_asset(asset_id)).content == b"first"


async def test_upload_restores_a_missing_file(server: Server, device: Device) -> None:
    asset_id = await device.create_asset(b"first")
    server.context.asset_storage.get_path(UUID(device.account_id), UUID(asset_id)).unlink()
    assert (await device.get_asset(asset_id)).status_code == 404

    await device.put_asset(asset_id, b"first")

    assert (await device.get_asset(asset_id)).content == b"first"


async def test_other_account_cannot_read_an_asset(server: Server, device: Device) -> None:
    other_device = await server.sign_in(OTHER_EMAIL)

    assert (await other_device.get_asset(await device.create_asset())).status_code == 404


async def test_other_account_cannot_occupy_an_asset_id(server: Server, device: Device) -> None:
    asset_id = await (await server.sign_in(OTHER_EMAIL)).create_asset(b"other")

    await device.put_asset(asset_id, b"own")

    assert (await device.get_asset(asset_id)).content == b"own"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413), (100_000, 413)])
async def test_file_size_limit_is_25_megabytes(
    device: Device, excess_bytes: int, expected_status: int
) -> None:
    response = await device.put_asset(create_id(), bytes(MAX_ASSET_BYTES + excess_bytes))

    assert response.status_code == expected_status


@pytest.mark.settings(asset_quota_bytes=10)
async def test_quota_holds_under_parallel_uploads(device: Device) -> None:
    responses = await asyncio.gather(*(device.put_asset(create_id(), b"12345") for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [204, 204, 413, 413]


@pytest.mark.settings(asset_quota_bytes=1)
async def test_refused_upload_leaves_no_file(server: Server, device: Device) -> None:
    await device.put_asset(create_id(), b"12345")

    paths = server.context.settings.asset_directory.rglob("*")
    assert [path for path in paths if path.is_file()] == []


async def test_id_that_is_no_uuid_gets_422(device: Device) -> None:
    assert (await device.get_asset("incoming")).status_code == 422
