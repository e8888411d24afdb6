"""Accounts and entitlements API for the Fanfare app."""
