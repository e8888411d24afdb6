"""Settings read from environment variables."""

from typing import Self, TypeVar

from pydantic import Field, NameEmail, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from fanfare.validation import get_error_message

IMPLICIT_TLS_PORT = 465
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "insecure", "password", "replace", "secret")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        message = "must have the form postgresql://user:password@host:port/database"
        try:
            url = make_url(database_url)
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if url.drivername not in {"postgresql", "postgres"} or not url.database:
            raise ValueError(message)
        return database_url


class Settings(DatabaseSettings):
    session_secret: SecretStr
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail
    apple_client_id: str | None = None
    google_client_id: str | None = None

    @property
    def smtp_implicit_tls(self) -> bool:
        return self.smtp_port == IMPLICIT_TLS_PORT

    @model_validator(mode="after")
    def validate_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_password and not (self.smtp_starttls or self.smtp_implicit_tls):
            raise ValueError("SMTP_PASSWORD requires SMTP_STARTTLS=true or SMTP_PORT=465")
        return self


class ProductionSettings(Settings):
    @field_validator("session_secret")
    @classmethod
    def reject_weak_secret(cls, session_secret: SecretStr) -> SecretStr:
        value = session_secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return session_secret


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = ["Invalid settings:"]
        for details in error.errors():
            prefix = f"{str(details['loc'][0]).upper()}: " if details["loc"] else ""
            lines.append(f"  {prefix}{get_error_message(details)}")
        raise SystemExit("\n".join(lines)) from None
