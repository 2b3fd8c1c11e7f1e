from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bellyleaf.common.serializers import CamelCaseSerializer
from bellyleaf.photo_storage.models import PhotoSize


@extend_schema_field(OpenApiTypes.BINARY)
class BinaryFileField(serializers.FileField):
    pass


class PhotoUploadSerializer(CamelCaseSerializer):
    file = BinaryFileField()


class UploadedPhotoSerializer(CamelCaseSerializer):
    photo_key = serializers.UUIDField(source="id")


class PhotoQuerySerializer(CamelCaseSerializer):
    size = serializers.ChoiceField(PhotoSize.choices, default=PhotoSize.FULL)
