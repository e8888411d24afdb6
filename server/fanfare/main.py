"""Production entry point: `uvicorn fanfare.main:app`."""

import logging
import sys

from uvicorn.config import STARTUP_FAILURE

from fanfare.app import create_app
from fanfare.entitlements.purchases import reject_purchase
from fanfare.platform_auth.verifier import create_remote_jwks_client
from fanfare.settings import ProductionSettings, load_settings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

try:
    settings = load_settings(ProductionSettings)
except SystemExit as error:
    print(error, file=sys.stderr)
    # Uvicorn restarts a worker that exits with any other status, without limit.
    sys.exit(STARTUP_FAILURE)

app = create_app(
    settings, create_jwks_client=create_remote_jwks_client, verify_purchase=reject_purchase
)
