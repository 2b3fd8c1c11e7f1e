from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.parsers import DataAndFiles, MultiPartParser

from bellyleaf.photo_storage.errors import PhotoTooLargeError
from bellyleaf.photo_storage.images import MAX_PHOTO_BYTES

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


class PhotoUploadParser(MultiPartParser):
    """Django limits the size of form fields, but not that of files."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> "DataAndFiles[Any, Any]":
        body = stream.read(MAX_UPLOAD_BYTES + 1)
        if len(body) > MAX_UPLOAD_BYTES:
            raise PhotoTooLargeError(f"A multipart body must be at most {MAX_UPLOAD_BYTES} bytes.")
        return super().parse(BytesIO(body), media_type, parser_context)
