"""Canonical forms of email and IP addresses."""

from ipaddress import IPv4Address, IPv6Network, ip_address

from email_validator import validate_email

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def normalize_email(email: str) -> str:
    """Return `email` trimmed, in lowercase and with an ASCII domain, or raise `ValueError`."""
    validated = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    # Mail software decodes an RFC 2047 encoded word, which would change the To header.
    if "=?" in validated.local_part:
        raise ValueError('The part before the @-sign cannot contain "=?".')
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


def normalize_client_host(client_host: str) -> str:
    """Return an IPv4 address, or the /64 network of an IPv6 one, which one subscriber controls."""
    try:
        address = ip_address(client_host)
    except ValueError:
        # A Unix socket has no peer address, and a proxy may forward an opaque identifier.
        return client_host
    if isinstance(address, IPv4Address):
        return str(address)
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
