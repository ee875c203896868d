import asyncio
import time
from contextlib import AsyncExitStack
from pathlib import Path

from websockets.asyncio.client import ClientConnection

from stress.server_process import run_server_process
from tests.support.builders import build_item
from tests.support.device import Device
from tests.support.server import create_client

ACCOUNT_COUNT = 50
DEVICES_PER_ACCOUNT = 4
RECORDS_PER_DEVICE = 20


async def sync_device(device: Device, socket: ClientConnection) -> int:
    """Pushes once, then pulls on live events only. Returns the count of distinct records."""
    response = await device.push_batch([build_item() for _ in range(RECORDS_PER_DEVICE)])
    response.raise_for_status()
    record_ids: set[str] = set()
    parameters: dict[str, str] = {}
    while len(record_ids) < DEVICES_PER_ACCOUNT * RECORDS_PER_DEVICE:
        await socket.recv()
        page = await device.pull_page(**parameters)
        record_ids.update(record["id"] for record in page["records"])
        parameters = {"since": page["nextCursor"]}
    return len(record_ids)


async def test_200_devices_with_open_sockets_converge(database_url: str, tmp_path: Path) -> None:
    emails = [f"user{index}@example.com" for index in range(ACCOUNT_COUNT)] * DEVICES_PER_ACCOUNT
    async with AsyncExitStack() as stack:
        server = await stack.enter_async_context(
            run_server_process(database_url, tmp_path, worker_count=2)
        )
        devices = await server.create_devices(emails)
        for device in devices:
            device.client = await stack.enter_async_context(create_client(server.port))
        sockets = [await stack.enter_async_context(device.open_live_socket()) for device in devices]

        start_time = time.perf_counter()
        async with asyncio.timeout(60):
            record_counts = await asyncio.gather(*map(sync_device, devices, sockets))
        print(f"\n200 devices converged in {time.perf_counter() - start_time:.1f} s")

    assert record_counts == [DEVICES_PER_ACCOUNT * RECORDS_PER_DEVICE] * 200
