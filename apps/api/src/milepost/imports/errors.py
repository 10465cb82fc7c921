class InvalidFileError(Exception):
    """The file as a whole cannot be read. The message is for staff."""

    def __init__(self, message: str, row_number: int | None = None) -> None:
        super().__init__(message)
        self.row_number = row_number


class InvalidCellError(Exception):
    """The cell of `field_name` conflicts with its row or with the database."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name
