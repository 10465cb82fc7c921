"""Builds a valid request for any operation of the OpenAPI schema."""

from dataclasses import dataclass
from uuid import uuid4

from dev.factories.documents import build_sample_image
from milepost.main import create_api

SCHEMA = create_api().openapi()
MULTIPART = "multipart/form-data"

# For fields that need a particular value to pass validation.
EXAMPLE_BY_NAME = {
    "amountCents": 1_000,
    "answers": {"signature": "Jordan Sample"},
    "docType": "other",
    "enabled": True,
    "expectedFeeCents": 5_000,
    "file": build_sample_image(),
}


def find_id(ids, path, name):
    """Return the id that `name` means under `path`, or None."""
    return ids.get((f"/{path.split('/')[1]}", name), ids.get(name))


def resolve_schema(schema):
    """Follow references, and take the first alternative of a union or an optional value."""
    if "$ref" in schema:
        return resolve_schema(SCHEMA["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def is_id(schema):
    return resolve_schema(schema).get("format") == "uuid"


def build_example(name, schema):
    schema = resolve_schema(schema)
    if name in EXAMPLE_BY_NAME:
        return EXAMPLE_BY_NAME[name]
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] == "integer":
        return int(schema.get("minimum", 1))
    return {"string": str(uuid4()), "array": [], "boolean": False}[schema["type"]]


@dataclass(frozen=True)
class Input:
    location: str
    name: str
    schema: dict
    is_required: bool


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def list_inputs(self):
        for parameter in self.definition.get("parameters", []):
            name, is_required = parameter["name"], parameter["required"]
            yield Input(parameter["in"], name, parameter["schema"], is_required)
        for media_type, media in self.definition.get("requestBody", {}).get("content", {}).items():
            body = resolve_schema(media["schema"])
            for name, schema in body["properties"].items():
                yield Input(media_type, name, schema, name in body.get("required", []))

    def list_id_names(self):
        return [item.name for item in self.list_inputs() if is_id(item.schema)]

    async def send_request(self, client, ids):
        """Send the required inputs, and each id input with its value in `ids`, by name."""
        values = {"path": {}, "query": {}, "header": {}, "application/json": {}, MULTIPART: {}}
        for item in self.list_inputs():
            if is_id(item.schema):
                values[item.location][item.name] = str(ids[item.name])
            elif item.is_required:
                values[item.location][item.name] = build_example(item.name, item.schema)
        parts = {
            name: (name if isinstance(value, bytes) else None, value)
            for name, value in values[MULTIPART].items()
        }
        return await client.request(
            self.method,
            self.path.format(**values["path"]),
            params=values["query"],
            headers=values["header"],
            json=values["application/json"] or None,
            files=parts or None,
        )


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in SCHEMA["paths"].items()
    for method, definition in definitions.items()
]
