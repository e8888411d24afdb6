"""Sign-in with a single-use code sent by email."""
