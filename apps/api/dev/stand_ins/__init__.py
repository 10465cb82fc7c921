"""Local implementations of the gateway contracts, for development and tests."""
