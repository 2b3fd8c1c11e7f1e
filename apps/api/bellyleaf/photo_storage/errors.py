from rest_framework import status

from bellyleaf.common.errors import ApiError


class InvalidPhotoError(ApiError):
    default_code = "photo_invalid"
    default_detail = "file must be a complete JPEG image."


class PhotoTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "photo_too_large"


class PhotoNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "photo_not_found"
    default_detail = "The caller has no photo with this key."
