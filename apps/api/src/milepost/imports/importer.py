from abc import ABC, abstractmethod
from collections.abc import Hashable, Mapping, Sequence
from typing import ClassVar, Generic

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.imports.columns import RowT


class Importer(ABC, Generic[RowT]):
    """The rules of one kind of file. The engine calls `load_batch`, `is_new` for each row, and
    `write_batch` with the new rows. A dry run takes no locks and never reaches `write_batch`.
    """

    row_type: type[RowT]
    key_field: ClassVar[str]
    """The field at which a repeated key is reported."""
    total_labels: ClassVar[tuple[str, ...]]
    money_labels: ClassVar[tuple[str, ...]] = ()

    def __init__(self, session: AsyncSession, *, default_time_zone: str, is_dry_run: bool) -> None:
        self.session = session
        self.default_time_zone = default_time_zone
        self.is_dry_run = is_dry_run

    @abstractmethod
    def build_key(self, row: RowT) -> Hashable:
        """Return what no two rows of a file may share."""

    @abstractmethod
    async def load_batch(self, rows: Sequence[RowT]) -> None:
        """Load what the other methods need for `rows`, in a fixed number of statements."""

    @abstractmethod
    def is_new(self, row: RowT) -> bool:
        """Return False if `row` was imported before. Raises `InvalidCellError`."""

    @abstractmethod
    def measure_row(self, row: RowT) -> Mapping[str, int]:
        """Return what `row` adds to each of `total_labels` and `money_labels`."""

    @abstractmethod
    async def write_batch(self, rows: Sequence[RowT]) -> None: ...
