"""Session tokens: issuing, authentication and revocation."""
