import asyncio

import pytest

from fixfinch.auth.codes import get_rate_limit_key
from tests.support.postgres import run_sql
from tests.support.server import EMAIL, OTHER_EMAIL, Server


async def test_verify_returns_token_account_and_epoch(server: Server) -> None:
    response = await server.verify_code(await server.receive_code())

    assert response.status_code == 200
    assert response.json().keys() == {"token", "accountId", "epoch"}


async def test_address_is_trimmed_and_case_insensitive(server: Server) -> None:
    first_device = await server.sign_in("ada@example.com")
    second_device = await server.sign_in("  Ada@Example.COM ")

    assert first_device.account_id == second_device.account_id


@pytest.mark.parametrize("email", ["ada", "ada@example.com\r\nBcc: eve@example.com", "a\0@b.com"])
async def test_invalid_address_gets_422(server: Server, email: str) -> None:
    assert (await server.request_code(email)).status_code == 422


async def test_code_is_used_once_under_parallel_requests(server: Server) -> None:
    code = await server.receive_code()

    responses = await asyncio.gather(*(server.verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_code_expires_after_ten_minutes(server: Server) -> None:
    code = await server.receive_code()
    server.clock.advance(minutes=10)

    assert (await server.verify_code(code)).status_code == 401


async def test_code_is_bound_to_its_address(server: Server) -> None:
    assert (await server.verify_code(await server.receive_code(), OTHER_EMAIL)).status_code == 401


async def test_new_code_voids_the_attempts_of_the_previous_one(server: Server) -> None:
    first_code = await server.receive_code()
    await server.sign_in()

    assert (await server.verify_code(first_code)).status_code == 401


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_is_void_after_five_parallel_wrong_attempts(
    server: Server, wrong_count: int, expected_status: int
) -> None:
    code = await server.receive_code()
    await asyncio.gather(*(server.verify_code("wrong") for _ in range(wrong_count)))

    assert (await server.verify_code(code)).status_code == expected_status


async def test_code_is_stored_as_a_hash(server: Server, database_url: str) -> None:
    code = await server.receive_code()

    assert code.encode() not in await run_sql(database_url, "SELECT code_hash FROM sign_in_codes")


async def test_address_gets_five_codes_an_hour_under_parallel_requests(server: Server) -> None:
    responses = await asyncio.gather(*(server.request_code() for _ in range(7)))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 2


async def test_address_gets_ten_codes_a_day(server: Server) -> None:
    for _ in range(10):
        await server.receive_code()
        server.clock.advance(hours=1)

    response = await server.request_code()

    assert (response.status_code, response.headers["Retry-After"]) == (429, str(14 * 3600))


@pytest.mark.settings(auth_code_hourly_limit_per_ip=1)
async def test_ip_limit_spans_addresses(server: Server) -> None:
    await server.receive_code(EMAIL)

    assert (await server.request_code(OTHER_EMAIL)).status_code == 429


@pytest.mark.parametrize(
    ("client_host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1:2:3:4", "2001:db8::/64"),
        ("", ""),
    ],
)
def test_ip_limit_groups_ipv6_by_prefix(client_host: str, expected_key: str) -> None:
    assert get_rate_limit_key(client_host) == expected_key


async def test_rejected_mails_get_503_and_spare_the_address_limit(server: Server) -> None:
    server.mailer.is_rejecting = True

    assert [(await server.request_code()).status_code for _ in range(6)] == [503] * 6


async def test_rejected_mail_keeps_the_previous_code_valid(server: Server) -> None:
    code = await server.receive_code()
    server.mailer.is_rejecting = True
    await server.request_code()

    assert (await server.verify_code(code)).status_code == 200


@pytest.mark.settings(allowed_emails="Ada@example.com, lin@example.com")
async def test_private_server_mails_only_allowed_addresses(server: Server) -> None:
    responses = [await server.request_code(email) for email in (EMAIL, OTHER_EMAIL)]

    assert [response.status_code for response in responses] == [204, 204]
    assert [mail.recipient for mail in server.mailer.mails] == [EMAIL]


async def test_mail_language_follows_accept_language(server: Server) -> None:
    await server.request_code(EMAIL, **{"Accept-Language": "de-CH"})

    assert server.mailer.mails[0].subject == "Dein Anmeldecode für Fixfinch"
