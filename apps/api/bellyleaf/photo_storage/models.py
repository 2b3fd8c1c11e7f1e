from django.conf import settings
from django.db import models

from bellyleaf.common.models import BaseModel


class PhotoSize(models.TextChoices):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class Photo(BaseModel):
    """A stored JPEG and its thumbnail. `id` is the API's `photoKey`."""

    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="photos")

    def get_file_name(self, size: PhotoSize) -> str:
        return f"{self.id.hex[:2]}/{self.id}-{size}.jpg"
