from pydantic import Field, NameEmail, SecretStr

from fanfare.settings import DatabaseSettings, Settings

LOOPBACK_HOST = "127.0.0.1"
DEV_CLIENT_ID = "fanfare-dev"
# Constant, so that tokens survive a restart. ProductionSettings rejects it.
DEV_SESSION_SECRET = "insecure-development-session-secret"


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql://localhost/fanfare_dev"


class DevServerSettings(DevDatabaseSettings):
    api_host: str = LOOPBACK_HOST
    api_port: int = Field(default=8000, ge=0, le=65535)


def build_app_settings(database_url: str, smtp_port: int) -> Settings:
    """Set every field, so that production variables in the environment have no effect."""
    return Settings(
        database_url=database_url,
        session_secret=SecretStr(DEV_SESSION_SECRET),
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_starttls=False,
        smtp_username=None,
        smtp_password=None,
        mail_from=NameEmail("Fanfare", "sign-in@example.com"),
        apple_client_id=DEV_CLIENT_ID,
        google_client_id=DEV_CLIENT_ID,
    )
