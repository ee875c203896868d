import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from typing import Any

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult, Envelope, LoginPassword

from fixfinch.errors import MailRejectedError
from fixfinch.mail.languages import choose_language
from fixfinch.mail.mailer import SmtpMailer
from fixfinch.mail.sign_in import TRANSLATIONS, create_sign_in_mail
from fixfinch.settings import SmtpSettings
from tests.support.server import EMAIL, find_code, find_free_port

LIFETIME = timedelta(minutes=10)
MAIL = create_sign_in_mail(EMAIL, "012345", LIFETIME, "ja")


class Inbox:
    def __init__(self, reply: str = "250 OK") -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self._reply = reply

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return self._reply


@contextmanager
def run_smtp_server(inbox: Inbox, **options: Any) -> Iterator[Inbox]:
    controller = Controller(inbox, "127.0.0.1", inbox.port, server_hostname="localhost", **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


async def send_mail(port: int, **options: Any) -> None:
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=port, mail_from="Fixfinch <codes@example.com>", **options
    )
    await SmtpMailer(settings).send_mail(MAIL)


def create_tls_context(authority: trustme.CA) -> ssl.SSLContext:
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    return tls_context


@pytest.fixture
def trusted_tls_context(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> ssl.SSLContext:
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    return create_tls_context(authority)


async def test_smtp_delivers_subject_and_code() -> None:
    with run_smtp_server(Inbox()) as inbox:
        await send_mail(inbox.port, smtp_security="none")

    [message] = inbox.messages
    assert (message["To"], message["Subject"]) == (EMAIL, MAIL.subject)
    assert find_code(message.get_content()) == "012345"


async def test_smtp_authenticates_after_starttls(trusted_tls_context: ssl.SSLContext) -> None:
    def check_login(*arguments: object) -> AuthResult:
        return AuthResult(success=arguments[-1] == LoginPassword(b"ada", b"secret"))

    options = {"require_starttls": True, "auth_required": True, "authenticator": check_login}
    with run_smtp_server(Inbox(), tls_context=trusted_tls_context, **options) as inbox:
        await send_mail(inbox.port, smtp_username="ada", smtp_password="secret")

    assert len(inbox.messages) == 1


async def test_smtp_delivers_over_implicit_tls(trusted_tls_context: ssl.SSLContext) -> None:
    with run_smtp_server(Inbox(), ssl_context=trusted_tls_context) as inbox:
        await send_mail(inbox.port, smtp_security="tls")

    assert len(inbox.messages) == 1


async def test_smtp_refuses_plain_text_by_default() -> None:
    with run_smtp_server(Inbox()) as inbox, pytest.raises(MailRejectedError):
        await send_mail(inbox.port)


async def test_smtp_refuses_an_untrusted_certificate() -> None:
    with (
        run_smtp_server(Inbox(), tls_context=create_tls_context(trustme.CA())) as inbox,
        pytest.raises(MailRejectedError),
    ):
        await send_mail(inbox.port)


async def test_smtp_reports_a_rejected_message() -> None:
    with run_smtp_server(Inbox("554 No")) as inbox, pytest.raises(MailRejectedError):
        await send_mail(inbox.port, smtp_security="none")


@pytest.mark.parametrize("language", TRANSLATIONS)
def test_each_translation_has_the_code_on_its_own_line(language: str) -> None:
    mail = create_sign_in_mail(EMAIL, "012345", LIFETIME, language)

    assert (mail.subject, find_code(mail.body)) == (TRANSLATIONS[language]["subject"], "012345")


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("", "en"),
        ("*", "en"),
        ("sv, nl;q=0.8, en;q=0.5", "nl"),
        ("en;q=0.2, fr-CA", "fr"),
        ("de;q=0", "en"),
        ("de;q=nan, it", "it"),
        ("pt-PT", "pt-BR"),
        ("zh-TW", "zh-Hant"),
        ("zh-Hans-HK", "zh-Hans"),
        ("zh", "zh-Hans"),
    ],
)
def test_choose_language_picks_the_best_supported(header: str, expected_language: str) -> None:
    assert choose_language(header, TRANSLATIONS) == expected_language
