"""Clients for the services outside Milepost: a protocol and its implementation each."""
