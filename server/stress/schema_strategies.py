"""Hypothesis strategies for the subset of JSON Schema that the OpenAPI file uses.

hypothesis-jsonschema needs minutes for a few batches, because it resolves the union on each draw.
"""

import json
from typing import Any

from hypothesis import strategies as st

from tests.support.builders import CREATED_AT, Json
from tests.support.postgres import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
# Random digits are almost never a real date, which would stop each request at validation.
TIMESTAMPS = [CREATED_AT, "0001-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z"]
MAX_COLLECTION_SIZE = 3


def create_string_strategy(schema: Json) -> st.SearchStrategy[str]:
    pattern: str = schema.get("pattern", "")
    if schema.get("format") == "uuid" or pattern.startswith("^[0-9a-f]{8}"):
        return st.uuids().map(str)
    if schema.get("format") == "email":
        return st.emails()
    if schema.get("format") == "date-time" or "}T[" in pattern:
        return st.sampled_from(TIMESTAMPS)
    if pattern.startswith("^[0-9]{4}-"):
        return st.sampled_from([timestamp[:10] for timestamp in TIMESTAMPS])
    if pattern and "maxLength" not in schema:
        return st.from_regex(pattern, fullmatch=True)
    return st.text(min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))


def create_strategy(schema: Json) -> st.SearchStrategy[Any]:
    match schema:
        case {"$ref": reference}:
            return create_strategy(DOCUMENT["components"]["schemas"][reference.split("/")[-1]])
        case {"anyOf": variants} | {"oneOf": variants}:
            return st.one_of([create_strategy(variant) for variant in variants])
        case {"const": value}:
            return st.just(value)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"properties": properties}:
            return st.fixed_dictionaries(
                {name: create_strategy(member) for name, member in properties.items()}
            )
        case {"patternProperties": members}:
            [(pattern, member)] = members.items()
            keys = create_string_strategy({"pattern": pattern})
            return st.dictionaries(keys, create_strategy(member), max_size=MAX_COLLECTION_SIZE)
        case {"type": "object"}:
            return st.dictionaries(st.text(), st.text(), max_size=MAX_COLLECTION_SIZE)
        case {"items": item}:
            return st.lists(create_strategy(item), max_size=MAX_COLLECTION_SIZE)
        case {"type": "string"}:
            return create_string_strategy(schema)
        case {"type": "integer"}:
            bounds = [int(schema[key]) if key in schema else None for key in ("minimum", "maximum")]
            return st.integers(*bounds)
        case {"type": "number"}:
            return st.floats()
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "null"}:
            return st.none()
    raise ValueError(f"Unsupported schema: {schema}")
