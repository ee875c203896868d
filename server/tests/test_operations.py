"""Startup, health, migrations and logging."""

import logging

import pytest
from pydantic import ValidationError

from fixfinch.main import create_app
from tests.support.builders import build_item
from tests.support.device import Device
from tests.support.postgres import run_alembic, run_sql
from tests.support.server import Server, find_code, find_free_port, serve_app


@pytest.mark.parametrize("secret", ["", "too-short-a-secret"])
def test_server_refuses_to_start_without_a_long_secret(
    monkeypatch: pytest.MonkeyPatch, secret: str
) -> None:
    monkeypatch.setenv("DATABASE_URL", "postgresql://ada:password@127.0.0.1/fixfinch")
    monkeypatch.setenv("SESSION_SECRET", secret)

    with pytest.raises(ValidationError, match="session_secret") as raised:
        create_app()

    assert "password" not in str(raised.value)
    assert "too-short-a-secret" not in str(raised.value)


def test_migrations_match_the_tables(database_url: str) -> None:
    assert "No new upgrade operations" in run_alembic(database_url, "check").stdout


async def test_health_is_200_when_the_database_answers(server: Server) -> None:
    assert (await server.client.get("/health")).status_code == 200


async def test_health_is_503_without_the_database(server: Server) -> None:
    settings = server.context.settings
    settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/fixfinch"

    async with serve_app(create_app(settings, server.mailer)) as client:
        assert (await client.get("/health")).status_code == 503


async def test_log_holds_no_code_token_or_record_text(
    server: Server, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.INFO)

    device = await server.sign_in()
    async with device.open_live_socket():
        await device.put_record(build_item(title="Confidential"))
        await device.put_record(build_item(title="Confidential", kind="invalid"))

    assert "PUT /records/item" in caplog.text
    for secret in (f" {find_code(server.mailer.mails[0].body)}", device.token, "Confidential"):
        assert secret not in caplog.text


async def test_database_error_is_logged_without_the_failing_row(
    device: Device, database_url: str, caplog: pytest.LogCaptureFixture
) -> None:
    item = build_item(title="Confidential")
    await run_sql(database_url, "ALTER TABLE records ADD CONSTRAINT rejects_all CHECK (false)")
    try:
        response = await device.put_record(item)
    finally:
        await run_sql(database_url, "ALTER TABLE records DROP CONSTRAINT rejects_all")

    assert response.status_code == 500
    assert "IntegrityError 23514" in caplog.text
    assert "Confidential" not in caplog.text
    assert "Failing row" not in caplog.text
