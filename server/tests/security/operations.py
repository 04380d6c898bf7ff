"""The operations of the OpenAPI document, and a valid request for each.

A new route is picked up by itself. A KeyError names a new field or id that needs an example here.
"""

import json
import re
from dataclasses import dataclass
from urllib.parse import quote

from trellis.app import build_api

OPENAPI = build_api().openapi()

EXAMPLE_VALUES = {
    "appVersion": "1.0.0",
    "code": "123456",
    "createdUntil": "2027-01-01T00:00:00Z",
    "days": [1],
    "email": "someone@example.com",
    "end": "07:00",
    "errorType": "TypeError",
    "lanAddress": "192.168.1.2",
    "mac": "00:00:5E:00:53:A1",
    "name": "Example",
    "osName": "ios",
    "osVersion": "18",
    "password": "example-42",
    # The only policy that takes a profileId.
    "policy": "assign",
    "serial": "7Q2K9X41",
    "ssid": "Example",
    "start": "21:00",
    "timeZone": "UTC",
    "tokenHash": "0" * 64,
}


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0])
    return schema


def build_example(name, schema):
    if name in EXAMPLE_VALUES:
        return EXAMPLE_VALUES[name]
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] in ("integer", "number"):
        return int(schema.get("minimum", 1))
    if schema["type"] == "boolean":
        return True
    raise KeyError(f"EXAMPLE_VALUES has no value for {name}")


@dataclass(frozen=True)
class Field:
    location: str
    name: str
    schema: dict
    is_required: bool

    @property
    def is_id(self):
        return self.schema.get("items", self.schema).get("format") == "uuid"

    def select_id(self, ids):
        """Return the field's value from `ids`, in which `deviceId` stands for `deviceIds` too."""
        return [ids[self.name[:-1]]] if self.schema["type"] == "array" else ids[self.name]


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    media_type: str | None
    fields: list[Field]

    @property
    def object_fields(self):
        """The fields that refer to a location's existing object."""
        other_names = ("locationId", "id", "cursor")
        return [field for field in self.fields if field.is_id and field.name not in other_names]

    def has_field(self, name):
        return any(field.name == name for field in self.fields)

    def select_path_values(self, ids):
        return {name: ids[name] for name in re.findall(r"\{(\w+)\}", self.path)}

    def build_values(self, ids):
        values = self.select_path_values(ids)
        values |= {field.name: field.select_id(ids) for field in self.object_fields}
        for field in self.fields:
            if field.is_required and field.name not in values:
                values[field.name] = build_example(field.name, field.schema)
        return values

    def send_request(self, client, ids, **replaced_values):
        values = self.build_values(ids) | replaced_values
        parts = {"path": {}, "query": {}, "body": {}}
        for field in self.fields:
            if field.name in values:
                parts[field.location][field.name] = values[field.name]
        path_values = {name: encode_url_text(value) for name, value in parts["path"].items()}
        query = "&".join(f"{name}={encode_url_text(item)}" for name, item in parts["query"].items())
        url = self.path.format(**path_values) + (f"?{query}" if query else "")
        return client.request(self.method, url, **self._encode_body(parts["body"]))

    def _encode_body(self, body):
        if self.media_type == "multipart/form-data":
            return {"files": {name: (None, encode_text(value)) for name, value in body.items()}}
        if self.media_type:
            return {"content": json.dumps(body), "headers": {"Content-Type": self.media_type}}
        return {}


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def encode_url_text(value):
    return quote(encode_text(value), safe="")


def parse_operation(path, method, definition):
    fields = [
        Field(entry["in"], entry["name"], resolve_schema(entry["schema"]), entry["required"])
        for entry in definition.get("parameters", [])
    ]
    content = definition.get("requestBody", {}).get("content", {})
    media_type = next(iter(content), None)
    if media_type:
        body = resolve_schema(content[media_type]["schema"])
        fields += [
            Field("body", name, resolve_schema(schema), name in body.get("required", []))
            for name, schema in body["properties"].items()
        ]
    return Operation(definition["operationId"], method.upper(), path, media_type, fields)


OPERATIONS = [
    parse_operation(path, method, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
