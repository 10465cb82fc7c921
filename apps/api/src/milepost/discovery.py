"""Finds each domain's modules by file name, so that a new domain needs no registration."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).parent


def import_domain_modules(name_suffix: str) -> list[ModuleType]:
    """Import each module under `milepost` whose file name ends in `<name_suffix>.py`."""
    paths = sorted(PACKAGE_DIRECTORY.glob(f"*/**/*{name_suffix}.py"))
    relative_paths = [path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("") for path in paths]
    return [import_module(".".join(path.parts)) for path in relative_paths]
