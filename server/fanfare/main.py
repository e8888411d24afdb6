"""Production entry point: `uvicorn fanfare.main:app`."""

import logging

from fanfare.app import create_app
from fanfare.entitlements.purchases import reject_purchase
from fanfare.platform_auth.verifier import create_remote_jwks_client
from fanfare.settings import ProductionSettings, load_settings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

app = create_app(
    load_settings(ProductionSettings),
    create_jwks_client=create_remote_jwks_client,
    verify_purchase=reject_purchase,
)
