"""Issues and redeems sign-in codes."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from fixfinch.auth.repository import CodeRepository
from fixfinch.context import Context
from fixfinch.errors import MailRejectedError, RateLimitError, UnauthorizedError
from fixfinch.mail.sign_in import create_sign_in_mail

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
HOURLY_LIMIT_PER_EMAIL = 5
DAILY_LIMIT_PER_EMAIL = 10
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def compute_keyed_hash(context: Context, *parts: str) -> bytes:
    secret = context.settings.session_secret.get_secret_value()
    return hmac.digest(secret.encode(), "\n".join(parts).encode(), "sha256")


def get_rate_limit_key(client_host: str) -> str:
    """Groups IPv6 addresses by /64, the prefix that one subscriber controls."""
    try:
        address = ip_address(client_host)
    except ValueError:
        return client_host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))
    return client_host


def compute_retry_delay(
    request_times: Sequence[datetime], limit: int, window: timedelta, current_time: datetime
) -> timedelta:
    """`request_times` is sorted newest first. A delay of zero or less allows the request."""
    if len(request_times) < limit:
        return timedelta(0)
    return request_times[limit - 1] + window - current_time


async def record_code_request(context: Context, email: str, client_host: str) -> int:
    email_hash = compute_keyed_hash(context, "email", email)
    ip_hash = compute_keyed_hash(context, "ip", get_rate_limit_key(client_host))
    ip_limit = context.settings.auth_code_hourly_limit_per_ip
    async with context.database.begin() as connection:
        repository = CodeRepository(connection)
        ip_request_times = await repository.lock_requests_by_ip(ip_hash)
        email_request_times = await repository.lock_requests_by_email(email_hash)
        current_time = context.get_current_time()
        retry_delay = max(
            compute_retry_delay(ip_request_times, ip_limit, HOUR, current_time),
            compute_retry_delay(email_request_times, HOURLY_LIMIT_PER_EMAIL, HOUR, current_time),
            compute_retry_delay(email_request_times, DAILY_LIMIT_PER_EMAIL, DAY, current_time),
        )
        if retry_delay > timedelta(0):
            raise RateLimitError(retry_delay)
        return await repository.insert_request(email_hash, ip_hash, current_time)


async def send_code(context: Context, email: str, client_host: str, accept_language: str) -> None:
    code_id = await record_code_request(context, email, client_host)
    allowed_emails = context.settings.allowed_emails
    if allowed_emails is not None and email not in allowed_emails:
        return

    code = f"{secrets.randbelow(1_000_000):06}"
    mail = create_sign_in_mail(email, code, CODE_LIFETIME, accept_language)
    try:
        await context.mailer.send_mail(mail)
    except MailRejectedError:
        async with context.database.connect() as connection:
            await CodeRepository(connection).update_code(code_id, email_hash=None)
        raise
    # Activated only now, so that a rejected mail grants no attempts and voids no earlier code.
    async with context.database.connect() as connection:
        await CodeRepository(connection).update_code(
            code_id,
            code_hash=compute_keyed_hash(context, "code", email, code),
            remaining_attempt_count=MAX_ATTEMPT_COUNT,
        )


async def redeem_code(context: Context, email: str, code: str) -> None:
    """Consumes the latest code of `email`, or counts a wrong attempt and raises."""
    is_valid = False
    async with context.database.begin() as connection:
        repository = CodeRepository(connection)
        stored_code = await repository.lock_latest_code(
            compute_keyed_hash(context, "email", email),
            created_after=context.get_current_time() - CODE_LIFETIME,
        )
        if stored_code and stored_code.remaining_attempt_count > 0:
            code_hash = compute_keyed_hash(context, "code", email, code)
            is_valid = hmac.compare_digest(stored_code.code_hash, code_hash)
            remaining_count = 0 if is_valid else stored_code.remaining_attempt_count - 1
            await repository.update_code(stored_code.id, remaining_attempt_count=remaining_count)
    # Raised after the commit, which a wrong attempt's count must survive.
    if not is_valid:
        raise UnauthorizedError("The code is wrong, expired or already used")


async def delete_expired_codes(context: Context) -> None:
    async with context.database.connect() as connection:
        await CodeRepository(connection).delete_codes(context.get_current_time() - DAY)
