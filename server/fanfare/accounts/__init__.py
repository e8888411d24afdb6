"""User records and account deletion."""
