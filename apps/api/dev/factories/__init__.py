"""Builds rows for the seed, the end-to-end scenarios and the tests."""
