"""`export-openapi`: regenerates server/openapi.json."""

import json
from pathlib import Path

from fanfare.app import create_api

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


def main() -> None:
    OPENAPI_PATH.write_text(render_openapi())
    print(f"Wrote {OPENAPI_PATH}")
