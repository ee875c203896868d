"""No acknowledged write is lost when the server or PostgreSQL dies under load."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import pytest
from httpx import TransportError

from fixfinch.records.data.fields import MAX_ASSET_BYTES
from stress.postgres_cluster import run_postgres_cluster
from stress.server_process import ServerProcess, run_server_process, wait_until
from tests.support.builders import build_item, create_id
from tests.support.device import CHANGED, Device
from tests.support.postgres import create_scratch_database
from tests.support.server import EMAIL, OTHER_EMAIL

BATCH_SIZE = 100
WRITER_COUNT = 4


class BatchLoad:
    """Pushes batches in parallel. Each record's title names its batch."""

    def __init__(self, device: Device) -> None:
        self._device = device
        self._acknowledged_titles: set[str] = set()
        self.status_codes: set[int] = set()

    async def _push_forever(self) -> None:
        while True:
            title = create_id()
            with suppress(TransportError):
                items = [build_item(title=title) for _ in range(BATCH_SIZE)]
                response = await self._device.push_batch(items)
                self.status_codes.add(response.status_code)
                if response.is_success:
                    self._acknowledged_titles.add(title)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            tasks = [task_group.create_task(self._push_forever()) for _ in range(WRITER_COUNT)]
            yield
            for task in tasks:
                task.cancel()

    async def wait_for_batches(self) -> None:
        expected_count = len(self._acknowledged_titles) + 10

        async def has_progressed() -> bool:
            return len(self._acknowledged_titles) >= expected_count

        await wait_until(has_progressed)

    async def assert_batches_are_durable_and_atomic(self) -> None:
        counts = Counter(record["data"]["title"] for record in await self._device.pull_records())
        assert self._acknowledged_titles <= counts.keys()
        assert set(counts.values()) == {BATCH_SIZE}


def list_files(directory: Path) -> list[Path]:
    return [path for path in directory.rglob("*") if path.is_file()]


async def test_server_killed_during_batches_loses_no_acknowledged_write(
    server: ServerProcess, device: Device
) -> None:
    load = BatchLoad(device)
    for _ in range(3):
        async with load.run():
            await load.wait_for_batches()
            await server.kill()
        await server.start()

    await load.assert_batches_are_durable_and_atomic()


async def test_server_killed_while_receiving_an_upload_leaves_no_file(
    server: ServerProcess, device: Device
) -> None:
    async def generate_body() -> AsyncIterator[bytes]:
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        yield bytes(20 * 1024**2)
        await server.kill()

    with pytest.raises(TransportError):
        await device.send_request(
            "PUT",
            f"/assets/{create_id()}",
            content=generate_body(),
            headers={"Content-Type": "multipart/form-data; boundary=x"},
        )

    assert list_files(server.asset_directory) == []


async def test_server_killed_while_writing_an_upload_leaves_no_file_after_restart(
    server: ServerProcess, device: Device
) -> None:
    async def has_staged_file() -> bool:
        return bool(list_files(server.asset_directory))

    asset_id = create_id()
    upload = asyncio.create_task(device.put_asset(asset_id, bytes(MAX_ASSET_BYTES)))
    await wait_until(has_staged_file)
    await server.kill()
    with pytest.raises(TransportError):
        await upload
    await server.start()

    assert (await device.get_asset(asset_id)).status_code == 404
    assert list_files(server.asset_directory) == []


@pytest.mark.parametrize("stop_mode", ["fast", "immediate"])
async def test_postgres_restart_loses_no_write_and_live_updates_resume(
    tmp_path: Path, stop_mode: str
) -> None:
    with run_postgres_cluster() as cluster:
        async with (
            create_scratch_database(cluster.url) as database_url,
            run_server_process(database_url, tmp_path, worker_count=2) as server,
        ):
            writing_device, idle_device = await server.create_devices([EMAIL, OTHER_EMAIL])
            load = BatchLoad(writing_device)
            async with idle_device.open_live_socket() as socket, asyncio.timeout(120):
                async with load.run():
                    await load.wait_for_batches()
                    await asyncio.to_thread(cluster.stop, stop_mode)
                    await asyncio.to_thread(cluster.start)
                    await load.wait_for_batches()
                    # The listener's reconnect is reported as a change.
                    assert await socket.recv() == CHANGED
                await idle_device.save_records(build_item())
                assert await socket.recv() == CHANGED

            assert load.status_codes == {200, 503}
            await load.assert_batches_are_durable_and_atomic()
