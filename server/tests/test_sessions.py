import jwt

from fixfinch.main import create_api
from tests.support.builders import build_item
from tests.support.device import Device
from tests.support.postgres import run_sql
from tests.support.server import OTHER_EMAIL, Server

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/health"}


async def get_sync_status(device: Device) -> int:
    return (await device.send_request("GET", "/sync")).status_code


async def test_every_other_operation_needs_a_token(server: Server) -> None:
    status_codes = {
        (await server.client.request(method, path)).status_code
        for path, operations in create_api().openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    }

    assert status_codes == {401}


async def test_token_is_checked_before_the_body(server: Server) -> None:
    device = Device(server.client, "invalid", "")

    assert (await device.send_json_text("POST", "/records/batch", "{")).status_code == 401


async def test_token_signed_with_another_secret_gets_401(device: Device) -> None:
    claims = jwt.decode(device.token, options={"verify_signature": False})
    device.token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    assert await get_sync_status(device) == 401


async def test_response_with_a_token_is_not_cacheable(server: Server) -> None:
    response = await server.verify_code(await server.receive_code())

    assert response.headers["Cache-Control"] == "no-store"


async def test_session_expires_after_a_year(server: Server, device: Device) -> None:
    server.clock.advance(days=365)

    assert await get_sync_status(device) == 401


async def test_sign_out_revokes_only_its_token(server: Server, device: Device) -> None:
    other_device = await server.sign_in()

    assert (await device.send_request("DELETE", "/auth/session")).status_code == 204
    assert [await get_sync_status(device), await get_sync_status(other_device)] == [401, 200]


async def test_account_deletion_removes_rows_and_files(
    server: Server, device: Device, database_url: str
) -> None:
    await device.save_records(build_item())
    await device.create_asset()

    assert (await device.send_request("DELETE", "/account")).status_code == 204
    for table_name in ("accounts", "sessions", "records", "assets"):
        assert await run_sql(database_url, f"SELECT count(*) FROM {table_name}") == 0
    assert not (server.context.settings.asset_directory / device.account_id).exists()


async def test_account_deletion_spares_other_accounts(server: Server, device: Device) -> None:
    item = build_item()
    await device.save_records(item)
    asset_id = await device.create_asset()

    await (await server.sign_in(OTHER_EMAIL)).send_request("DELETE", "/account")

    assert await device.pull_records() == [item]
    assert (await device.get_asset(asset_id)).status_code == 200
