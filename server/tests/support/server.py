"""The application on a loopback port in the test's event loop, with its mailer and clock."""

import asyncio
import re
import socket
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import uvicorn
from fastapi import FastAPI
from httpx import AsyncClient, Response

from fixfinch.context import Context
from fixfinch.errors import MailRejectedError
from fixfinch.mail.mailer import Mail
from tests.support.device import Device

EMAIL = "ada@example.com"
OTHER_EMAIL = "grace@example.com"
# Shared, because httpx would load the certificate store for each client.
TLS_CONTEXT = ssl.create_default_context()


def find_code(text: str) -> str:
    [code] = re.findall(r"^[0-9]{6}(?=\r?$)", text, re.MULTILINE)
    return str(code)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def create_client(port: int) -> AsyncClient:
    base_url = f"http://127.0.0.1:{port}"
    return AsyncClient(base_url=base_url, timeout=30, trust_env=False, verify=TLS_CONTEXT)


@dataclass
class FakeMailer:
    mails: list[Mail] = field(default_factory=list)
    is_rejecting: bool = False

    async def send_mail(self, mail: Mail) -> None:
        if self.is_rejecting:
            raise MailRejectedError
        self.mails.append(mail)


@dataclass
class FakeClock:
    current_time: datetime = field(default_factory=lambda: datetime.now(UTC))

    def advance(self, **duration: float) -> None:
        self.current_time += timedelta(**duration)


@dataclass
class Server:
    client: AsyncClient
    context: Context
    mailer: FakeMailer
    clock: FakeClock

    async def request_code(self, email: str = EMAIL, **headers: str) -> Response:
        return await self.client.post("/auth/code", json={"email": email}, headers=headers)

    async def receive_code(self, email: str = EMAIL) -> str:
        (await self.request_code(email)).raise_for_status()
        return find_code(self.mailer.mails[-1].body)

    async def verify_code(self, code: str, email: str = EMAIL) -> Response:
        return await self.client.post("/auth/verify", json={"email": email, "code": code})

    async def sign_in(self, email: str = EMAIL) -> Device:
        response = await self.verify_code(await self.receive_code(email), email)
        body = response.raise_for_status().json()
        return Device(self.client, body["token"], body["accountId"])


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[AsyncClient]:
    # At the default of 5 seconds, uvicorn can close an idle connection just as httpx reuses it.
    uvicorn_server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=60))
    # The socket queues connections until uvicorn accepts them.
    listener = socket.create_server(("127.0.0.1", 0))
    task = asyncio.create_task(uvicorn_server.serve([listener]))
    try:
        async with create_client(listener.getsockname()[1]) as client:
            yield client
    finally:
        uvicorn_server.should_exit = True
        await task
