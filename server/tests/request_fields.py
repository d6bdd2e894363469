"""Lists the fields of a request from the OpenAPI document, with test values for each.

Values are JSON text, because several of them have no Python form that `json.dumps` accepts.
"""

import json
from collections.abc import Iterator
from copy import deepcopy
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

Schema = dict[str, Any]

VALUE_MARKER = "value-marker"

# No field accepts these, as JSON, as a form field or as a URL parameter.
INVALID_TEXTS = {
    "NUL": "a\x00b",
    "5,000 digits": "9" * 5000,
    "deep nesting": "[" * 5000 + "]" * 5000,
}
INVALID_JSON_VALUES = {
    "NUL": r'"a\u0000b"',
    "lone surrogate": r'"a\ud800b"',
    "oversized text": json.dumps("x" * 300_000),
    "oversized list": json.dumps([{}] * 20_000),
    "NaN": "NaN",
    "infinity": "-1e999",
    "400 digits": "9" * 400,
    "5,000 digits": "9" * 5000,
    "nested lists": "[" * 300 + "]" * 300,
    "deeply nested lists": "[" * 100_000 + "]" * 100_000,
}
VALUES_BY_TYPE = {"object": '{"key": 1}', "array": "[[]]", "boolean": "true", "string": '"text"'}

UNUSUAL_TEXTS = ["", " ", "\r\n", "\u2028\ufeff\uffff", "%s {0} \\ ' \" ; --", "=1+1", "İß"]
UNUSUAL_NUMBERS = [0, -0.0, -1, 5e-324, 0.1 + 0.2, 2**31 - 1, 2**31, 2**63, 1.7e308]
UNUSUAL_TIMESTAMPS = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59Z",
    0,
    "2016-12-31T23:59:60Z",
]
UNUSUAL_KEYS = ["\x00", "\ud800", "{key}", "x" * 100_000]


@dataclass(frozen=True)
class RequestField:
    """`schemas` describes the body, then each segment of `path`. Index 0 stands for any entry."""

    path: tuple[str | int, ...]
    schemas: tuple[Schema, ...]

    def __repr__(self) -> str:
        return ".".join(map(str, ("body", *self.path)))


def resolve_schema(schema: Schema, openapi: Schema) -> Schema:
    """Inline every reference, and replace each nullable type with the type itself."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return resolve_schema(openapi["components"]["schemas"][name], openapi)
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0], openapi)
    resolved = dict(schema)
    if "items" in schema:
        resolved["items"] = resolve_schema(schema["items"], openapi)
    if "properties" in schema:
        resolved["properties"] = {
            name: resolve_schema(child, openapi) for name, child in schema["properties"].items()
        }
    return resolved


def list_fields(body_schema: Schema) -> list[RequestField]:
    def walk_field(field: RequestField) -> Iterator[RequestField]:
        yield field
        schema = field.schemas[-1]
        children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
        for segment, child in children.items():
            yield from walk_field(RequestField((*field.path, segment), (*field.schemas, child)))

    return list(walk_field(RequestField((), (body_schema,))))


def build_minimal_value(schema: Schema) -> Any:
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] == "object":
        properties = schema["properties"]
        return {name: build_minimal_value(properties[name]) for name in schema.get("required", [])}
    if schema["type"] == "string":
        return str(uuid4()) if schema.get("format") == "uuid" else "a" * 64
    return {"array": [], "boolean": False}.get(schema["type"], 1)


def encode_body(valid_body: Any, field: RequestField, value_json: str) -> str:
    """Return `valid_body` as JSON with `field` set, and with any missing parent of it added."""
    root = parent = {"body": deepcopy(valid_body)}
    segments = ("body", *field.path)
    for segment, schema in zip(segments, field.schemas, strict=True):
        if isinstance(parent, list):
            parent[:] = parent or [build_minimal_value(schema)]
        elif parent.get(segment) is None:
            parent[segment] = build_minimal_value(schema)
        container, parent = parent, parent[segment]
    container[segments[-1]] = VALUE_MARKER
    return json.dumps(root["body"]).replace(json.dumps(VALUE_MARKER), value_json)


def get_invalid_values(field: RequestField) -> dict[str, str]:
    schema = field.schemas[-1]
    values = INVALID_JSON_VALUES | {
        type_name: value
        for type_name, value in VALUES_BY_TYPE.items()
        if type_name != schema["type"]
    }
    if "maxLength" in schema:
        values["one character too many"] = json.dumps("x" * (schema["maxLength"] + 1))
    if "maxItems" in schema:
        entries = [build_minimal_value(schema["items"]) for _ in range(schema["maxItems"] + 1)]
        values["one entry too many"] = json.dumps(entries)
    if "maximum" in schema:
        values["above the maximum"] = json.dumps(int(schema["maximum"]) + 1)
    if "minimum" in schema:
        values["below the minimum"] = json.dumps(int(schema["minimum"]) - 1)
    return values


def list_unusual_values(field: RequestField, record_ids: list[str]) -> list[str]:
    """Return values of the right type, which the server may accept or refuse."""
    schema = field.schemas[-1]
    if "enum" in schema:
        values = schema["enum"]
    elif schema.get("format") == "uuid":
        values = record_ids
    elif schema.get("format") == "date-time":
        values = UNUSUAL_TIMESTAMPS
    elif schema["type"] == "string":
        values = [*UNUSUAL_TEXTS, "🚑" * min(schema.get("maxLength", 200), 50_000)]
    elif schema["type"] == "object":
        values = [build_minimal_value(schema) | {key: 1} for key in UNUSUAL_KEYS]
    elif schema["type"] == "array":
        values = [[], [build_minimal_value(schema["items"])] * 2]
    else:
        values = [True, *UNUSUAL_NUMBERS]
    return [json.dumps(value) for value in (None, *values)]
