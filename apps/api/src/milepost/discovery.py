"""Finds each domain's modules by file name, so that a new domain needs no registration."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).parent


def import_domain_modules(name_suffix: str) -> list[ModuleType]:
    """Import each module under `milepost` named `<name_suffix>` or `*_<name_suffix>`."""
    paths = sorted(
        path
        for path in PACKAGE_DIRECTORY.glob("*/**/*.py")
        if path.stem.split("_")[-1] == name_suffix
    )
    relative_paths = [path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("") for path in paths]
    return [import_module(".".join(path.parts)) for path in relative_paths]
