from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
        "limitType": {"type": "string", "enum": ["analyses", "explanations", "aiPosts", "rate"]},
    },
    "required": ["code", "message"],
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """drf-spectacular hook: declare the error body as every operation's default response."""
    components = result["components"]
    components["schemas"]["ErrorResponse"] = ERROR_SCHEMA
    content = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {"description": "Error", "content": content}
    return result
