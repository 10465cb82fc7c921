"""A list of rows that staff add, remove and reorder in a form. rows.js does that in the page."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Any

from pydantic.alias_generators import to_camel
from starlette.datastructures import FormData

from milepost.admin.fields import FormField, read_values


@dataclass(frozen=True)
class RowList:
    """A row has a hidden input `name` holding its id, and inputs named `<name>.<id>.<field>`."""

    name: str
    row_label: str
    fields: Sequence[FormField]
    new_row: Mapping[str, Any]

    def build_field(self, row_id: object, form_field: FormField) -> FormField:
        return replace(form_field, name=f"{self.name}.{row_id}.{form_field.name}")

    def read_rows(self, form_data: FormData) -> dict[str, Any]:
        rows = []
        for row_id in form_data.getlist(self.name):
            row_fields = [self.build_field(row_id, form_field) for form_field in self.fields]
            values = read_values(form_data, row_fields)
            rows.append({name.rpartition(".")[2]: value for name, value in values.items()})
        return {self.name: rows}

    def find_error(self, errors: Mapping[str, str], index: object, field_name: str) -> str | None:
        """Return the first message for the input `field_name` or for a part of its value."""
        # Pydantic reports a missing value under its alias and an invalid one under its name.
        names = (field_name, to_camel(field_name))
        prefixes = tuple(f"{self.name}.{index}.{name}." for name in names)
        messages = (text for path, text in errors.items() if f"{path}.".startswith(prefixes))
        return next(messages, None)
