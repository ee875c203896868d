"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print the secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    session_secret: Annotated[SecretStr, Field(min_length=32)]
    asset_directory: Path
    asset_quota_bytes: PositiveInt = 2 * 1024**3
    auth_code_hourly_limit_per_ip: PositiveInt = 30
    sync_epoch: PositiveInt = 1
    allowed_emails: Annotated[frozenset[str] | None, NoDecode] = None

    @field_validator("allowed_emails", mode="before")
    @classmethod
    def split_allowed_emails(cls, value: object) -> object:
        if isinstance(value, str):
            return {email.strip().lower() for email in value.split(",")}
        return value


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
