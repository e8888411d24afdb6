"""The format and lifetime of a sign-in code."""

import re
import secrets
import unicodedata
from datetime import timedelta

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def normalize_code(code: str) -> str:
    """Return the ASCII digits of a typed or pasted `code`, or raise `ValueError`."""
    digits = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))
    if len(digits) != CODE_LENGTH or not (digits.isascii() and digits.isdigit()):
        raise ValueError(f"must be {CODE_LENGTH} digits")
    return digits
