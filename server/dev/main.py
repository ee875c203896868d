"""The development entry: a fixed secret, and sign-in codes on the console instead of by mail."""

from pathlib import Path

from fastapi import FastAPI
from pydantic import SecretStr

from fixfinch.mail.mailer import Mail
from fixfinch.main import create_app
from fixfinch.settings import Settings


class DevelopmentSettings(Settings):
    session_secret: SecretStr = SecretStr("fixfinch-development-secret-not-for-hosting")
    asset_directory: Path = Path(__file__).parents[1] / ".assets"


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {' '.join(mail.body.split())}", flush=True)


def create_development_app() -> FastAPI:
    return create_app(DevelopmentSettings(), ConsoleMailer())
