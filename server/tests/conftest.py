"""The tests reach a real uvicorn server, PostgreSQL database and SMTP server over loopback."""

from contextlib import ExitStack
from datetime import UTC, datetime

import hypothesis
import pytest
import time_machine

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.identity_issuer import IdentityIssuer
from dev.settings import build_app_settings
from dev.smtp_server import Inbox, run_smtp_server
from tests.support.api import OTHER_EMAIL, ApiClient
from tests.support.database import delete_all_rows
from tests.support.servers import serve_in_thread

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    max_examples=50,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url():
    with ExitStack() as stack:
        try:
            database_url = stack.enter_context(create_temporary_database("fanfare_test"))
        except SystemExit as error:
            pytest.exit(str(error), returncode=1)
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    delete_all_rows(migrated_database_url)
    return migrated_database_url


@pytest.fixture(scope="session")
def inbox():
    return Inbox()


@pytest.fixture(scope="session")
def issuer():
    return IdentityIssuer()


@pytest.fixture(scope="session")
def settings(migrated_database_url, inbox):
    with run_smtp_server(inbox) as smtp_port:
        yield build_app_settings(migrated_database_url, smtp_port)


@pytest.fixture(scope="session")
def server_url(settings, inbox, issuer):
    with serve_in_thread(create_dev_app(settings, inbox, issuer)) as base_url:
        yield base_url


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(server_url, database_url, inbox, exit_stack):
    inbox.latest_messages.clear()
    return lambda base_url=server_url: exit_stack.enter_context(ApiClient(base_url, inbox))


@pytest.fixture
def start_server(settings, inbox, issuer, create_client, exit_stack):
    """Start another server on the same database with changed settings, and return its client."""

    def start_with_settings(**changes):
        app = create_dev_app(settings.model_copy(update=changes), inbox, issuer)
        return create_client(exit_stack.enter_context(serve_in_thread(app)))

    return start_with_settings


@pytest.fixture
def client(create_client):
    """A device that has not signed in."""
    return create_client()


@pytest.fixture
def device(create_client):
    """A device signed in as EMAIL."""
    client = create_client()
    client.sign_in()
    return client


@pytest.fixture
def second_device(create_client, device):
    """Another device signed in as EMAIL."""
    client = create_client()
    client.reset_rate_limits()
    client.sign_in()
    return client


@pytest.fixture
def other_user_device(create_client):
    client = create_client()
    client.sign_in(OTHER_EMAIL)
    return client


@pytest.fixture
def clock(server_url):
    """Freeze the wall clock of this process, including its servers, at 2030-01-01T00:00:00Z."""
    with time_machine.travel(datetime(2030, 1, 1, tzinfo=UTC), tick=False) as traveller:
        yield traveller
