from pydantic import BaseModel

from milepost.core.i18n import format_money

MAX_PROBLEM_COUNT = 200


class Problem(BaseModel):
    """`row_number` and `column` are those that a spreadsheet shows."""

    message: str
    row_number: int | None = None
    column: str | None = None
    value: str | None = None

    def __str__(self) -> str:
        location = [
            self.row_number and f"Row {self.row_number}",
            self.column and f"column {self.column}",
            self.value and f'"{self.value}"',
        ]
        prefix = ", ".join(part for part in location if part)
        return f"{prefix}: {self.message}" if prefix else self.message


class Total(BaseModel):
    """A sum over all rows of the file, and over those that were not imported before."""

    label: str
    is_money: bool
    file_sum: int = 0
    new_sum: int = 0

    def format_sum(self, value: int) -> str:
        return format_money(value) if self.is_money else f"{value:,}"


class ImportReport(BaseModel):
    row_count: int = 0
    new_row_count: int = 0
    totals: list[Total] = []
    ignored_columns: list[str] = []
    problems: list[Problem] = []
    """In row order. Checking stops at `MAX_PROBLEM_COUNT`."""

    @property
    def is_truncated(self) -> bool:
        return len(self.problems) == MAX_PROBLEM_COUNT

    def add_problems(self, problems: list[Problem]) -> None:
        self.problems += sorted(problems, key=lambda problem: problem.row_number or 0)
        del self.problems[MAX_PROBLEM_COUNT:]
