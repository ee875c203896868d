import asyncio
from uuid import UUID

import pytest
from websockets import ConnectionClosed
from websockets.asyncio.client import ClientConnection

from fixfinch.main import create_app
from tests.support.builders import build_item
from tests.support.device import CHANGED, Device, connect_live_socket
from tests.support.postgres import run_sql
from tests.support.server import OTHER_EMAIL, Server, serve_app

POLICY_VIOLATION = 1008


async def receive_message(socket: ClientConnection) -> str | bytes:
    return await asyncio.wait_for(socket.recv(), 10)


async def receive_close_code(socket: ClientConnection) -> int | None:
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code


async def test_each_write_sends_an_event(device: Device) -> None:
    async with device.open_live_socket() as socket:
        for _ in range(2):
            await device.save_records(build_item())
            assert await receive_message(socket) == CHANGED


async def test_write_on_another_worker_sends_an_event(server: Server, device: Device) -> None:
    other_app = create_app(server.context.settings, server.mailer)
    async with serve_app(other_app) as other_client, device.open_live_socket() as socket:
        await Device(other_client, device.token, device.account_id).save_records(build_item())

        assert await receive_message(socket) == CHANGED


async def test_write_notifies_no_other_account(server: Server, device: Device) -> None:
    other_account_id = UUID((await server.sign_in(OTHER_EMAIL)).account_id)
    async with (
        server.context.change_listener.subscribe(other_account_id) as has_other_changed,
        device.open_live_socket() as socket,
    ):
        await device.save_records(build_item())
        await receive_message(socket)

        assert not has_other_changed.is_set()


@pytest.mark.parametrize("message", ['{"token":"invalid"}', "{", b"\xff"])
async def test_invalid_first_message_closes_the_socket(
    server: Server, message: str | bytes
) -> None:
    async with connect_live_socket(server.client) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == POLICY_VIOLATION


async def test_revoked_session_receives_no_event(server: Server, device: Device) -> None:
    async with device.open_live_socket() as socket:
        await device.send_request("DELETE", "/auth/session")
        await (await server.sign_in()).save_records(build_item())

        assert await receive_close_code(socket) == POLICY_VIOLATION


async def test_account_deletion_closes_the_socket(device: Device) -> None:
    async with device.open_live_socket() as socket:
        await device.send_request("DELETE", "/account")

        assert await receive_close_code(socket) == POLICY_VIOLATION


async def test_reconnected_listener_reports_possibly_missed_changes(
    device: Device, database_url: str
) -> None:
    async with device.open_live_socket() as socket:
        await run_sql(
            database_url,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'fixfinch listener'",
        )
        assert await receive_message(socket) == CHANGED

        await device.save_records(build_item())
        assert await receive_message(socket) == CHANGED
