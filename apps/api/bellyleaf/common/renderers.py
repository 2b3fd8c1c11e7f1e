from collections.abc import Mapping
from typing import Any

from pydantic_core import to_json
from rest_framework.renderers import JSONRenderer


class PydanticJSONRenderer(JSONRenderer):
    """Encodes UUIDs and datetimes in native code, where `json` calls back into Python for each."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else to_json(data, inf_nan_mode="null")
