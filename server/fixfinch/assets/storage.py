"""Asset files. A file is written under `incoming/` and renamed once it is complete."""

import asyncio
import fcntl
import os
import shutil
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

CHUNK_BYTES = 256 * 1024


def flush_directory(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def delete_unlocked_file(path: Path) -> None:
    with suppress(FileNotFoundError, BlockingIOError), path.open("r+b") as file:
        fcntl.flock(file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        path.unlink()


async def delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


class AssetStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._incoming_directory = directory / "incoming"
        self._incoming_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    def get_path(self, account_id: UUID, asset_id: UUID) -> Path:
        return self._directory / str(account_id) / str(asset_id)

    async def has_file(self, account_id: UUID, asset_id: UUID) -> bool:
        return await aiofiles.os.path.exists(self.get_path(account_id, asset_id))

    @asynccontextmanager
    async def stage_upload(self, upload: UploadFile) -> AsyncIterator[Path]:
        """Yields a durable copy of `upload`, and deletes it unless it was published."""
        staged_path = self._incoming_directory / str(uuid4())
        try:
            async with aiofiles.open(staged_path, "xb") as staged_file:
                # The lock ends with the process, which marks the file as abandoned.
                await asyncio.to_thread(fcntl.flock, staged_file, fcntl.LOCK_EX)
                while chunk := await upload.read(CHUNK_BYTES):
                    await staged_file.write(chunk)
                await staged_file.flush()
                await asyncio.to_thread(os.fsync, staged_file)
                yield staged_path
        finally:
            await delete_file(staged_path)

    async def publish_file(self, staged_path: Path, account_id: UUID, asset_id: UUID) -> None:
        path = self.get_path(account_id, asset_id)
        await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
        await aiofiles.os.replace(staged_path, path)
        for directory in (path.parent, self._directory):
            await asyncio.to_thread(flush_directory, directory)

    async def delete_files(self, account_id: UUID, asset_ids: Iterable[UUID]) -> None:
        for asset_id in asset_ids:
            await delete_file(self.get_path(account_id, asset_id))

    async def delete_account_files(self, account_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / str(account_id))

    async def delete_abandoned_uploads(self) -> None:
        """Removes what a killed worker left under `incoming/`."""
        for file_name in await aiofiles.os.listdir(self._incoming_directory):
            await asyncio.to_thread(delete_unlocked_file, self._incoming_directory / file_name)
