from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.accounts.views import SetupView
from bellyleaf.common.serializers import validate_input
from bellyleaf.media.parsers import PhotoUploadParser
from bellyleaf.media.selectors import get_visible_photo
from bellyleaf.media.serializers import (
    PhotoQuerySerializer,
    PhotoUploadSerializer,
    UploadedPhotoSerializer,
)
from bellyleaf.photo_storage.selectors import read_photo
from bellyleaf.photo_storage.services import store_photo

# A key's content never changes. `Vary` keeps one account's cached copy from the next account.
PHOTO_HEADERS = {"Cache-Control": "private, max-age=2592000, immutable", "Vary": "Authorization"}


class PhotoUploadView(SetupView):
    parser_classes = (PhotoUploadParser,)
    throttle_scope = "uploads"

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={201: UploadedPhotoSerializer},
    )
    def post(self, request: Request) -> Response:
        upload = validate_input(PhotoUploadSerializer, request.data)
        photo = store_photo(get_request_user(request).id, upload["file"])
        return Response(UploadedPhotoSerializer(photo).data, status=status.HTTP_201_CREATED)


class PhotoView(SetupView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # Native image loaders send `Accept: image/*`, which no DRF renderer matches.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getPhoto",
        parameters=[PhotoQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, key: UUID) -> HttpResponse:
        query = validate_input(PhotoQuerySerializer, request.query_params)
        photo = get_visible_photo(get_request_user(request), key)
        content = read_photo(photo, query["size"])
        return HttpResponse(content, content_type="image/jpeg", headers=PHOTO_HEADERS)
