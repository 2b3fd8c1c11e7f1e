"""Converts an uploaded JPEG to upright sRGB files that carry no metadata."""

from contextlib import suppress
from io import BytesIO
from typing import IO

from PIL import Image, ImageCms, ImageOps

from bellyleaf.photo_storage.errors import InvalidPhotoError, PhotoTooLargeError
from bellyleaf.photo_storage.models import PhotoSize

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 80
LONG_SIDE_PIXELS = {PhotoSize.FULL: 1280, PhotoSize.THUMBNAIL: 480}
SRGB_PROFILE = ImageCms.createProfile("sRGB")


def render_photo_sizes(file: IO[bytes]) -> dict[PhotoSize, bytes]:
    content = file.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"file must be at most {MAX_PHOTO_BYTES} bytes.")
    try:
        image = _convert_to_srgb(_decode_upright_image(content))
        return {size: _encode_jpeg(image, pixels) for size, pixels in LONG_SIDE_PIXELS.items()}
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"file must have at most {MAX_PIXEL_COUNT} pixels.") from error
    except Exception as error:
        # For damaged metadata, Pillow raises many built-in exception types.
        raise InvalidPhotoError from error


def _decode_upright_image(content: bytes) -> Image.Image:
    # The JPEG plugin also reads the first frame of an iPhone's MPO file.
    image = Image.open(BytesIO(content), formats=["JPEG"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # Before the pixels are loaded, thumbnail() makes the decoder itself scale down.
    long_side = LONG_SIDE_PIXELS[PhotoSize.FULL]
    image.thumbnail((long_side, long_side), reducing_gap=1.0)
    return ImageOps.exif_transpose(image)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if icc_profile := image.info.get("icc_profile"):
        # Image viewers ignore an unreadable profile too.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), SRGB_PROFILE, image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image, long_side: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((long_side, long_side))
    # Pillow copies a comment from `info` into the saved file.
    resized_image.info.clear()
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
