"""Mail delivery."""

import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from fixfinch.errors import MailRejectedError
from fixfinch.settings import SmtpSettings

# Below the app's request timeout of 10 seconds, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 8

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raises `MailRejectedError` when the mail was not accepted."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        try:
            await asyncio.wait_for(self._deliver_mail(mail), SMTP_TIMEOUT_SECONDS)
        except (aiosmtplib.SMTPException, OSError) as error:
            # The SMTP server's reply can quote the recipient or the message.
            logger.error("SMTP failed: %s %s", type(error).__name__, getattr(error, "code", ""))
            raise MailRejectedError("The SMTP server did not accept the mail") from None

    async def _deliver_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        await aiosmtplib.send(
            self._create_message(mail),
            recipients=[mail.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )

    def _create_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.mail_from)
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        return message
