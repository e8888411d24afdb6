"""The development server and its stand-ins. Production imports nothing from this package."""
