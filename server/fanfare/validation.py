from pydantic_core import ErrorDetails


def get_error_message(details: ErrorDetails) -> str:
    """Return the message of a validation error without Pydantic's prefix for `ValueError`."""
    return details["msg"].removeprefix("Value error, ")
