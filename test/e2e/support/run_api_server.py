"""Runs the development server on a temporary database, which is dropped on exit."""

import os
import runpy

from dev.databases import create_temporary_database

with create_temporary_database("fanfare_e2e") as database_url:
    os.environ["DATABASE_URL"] = database_url
    runpy.run_module("dev", run_name="__main__")
