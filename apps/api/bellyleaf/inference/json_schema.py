from typing import Any

from pydantic import BaseModel


def build_inline_schema(reply_model: type[BaseModel]) -> Any:
    """Return the JSON schema of `reply_model` with no `$ref`, which llama.cpp cannot nest."""
    schema = reply_model.model_json_schema()
    definitions = schema.pop("$defs", {})
    return _inline_references(schema, definitions)


def _inline_references(node: Any, definitions: dict[str, Any]) -> Any:
    if isinstance(node, list):
        return [_inline_references(item, definitions) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return _inline_references(definitions[node["$ref"].removeprefix("#/$defs/")], definitions)
    return {key: _inline_references(value, definitions) for key, value in node.items()}
