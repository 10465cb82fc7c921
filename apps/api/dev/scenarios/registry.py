from importlib import import_module
from pathlib import Path

from fastapi import APIRouter


def list_scenario_routers() -> list[APIRouter]:
    """Return the `router` of each sibling module. End-to-end tests arrange their data there."""
    names = {path.stem for path in Path(__file__).parent.glob("*.py")} - {"__init__", "registry"}
    return [import_module(f"dev.scenarios.{name}").router for name in sorted(names)]
