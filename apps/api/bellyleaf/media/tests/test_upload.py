import struct
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image, ImageCms

from bellyleaf.accounts.tests.factories import UserFactory
from tests.support import create_jpeg, get_error


def upload_photo(client, content):
    file = SimpleUploadedFile("meal.jpg", content, "image/jpeg")
    return client.post("/media", {"file": file}, format="multipart")


def get_stored_image(client, content, size="full"):
    photo_key = upload_photo(client, content).json()["photoKey"]
    return Image.open(BytesIO(client.get(f"/media/{photo_key}", {"size": size}).content))


def encode_image(image_format, **save_options):
    output = BytesIO()
    Image.new("RGB", (64, 48), "green").save(output, image_format, **save_options)
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_jpeg(progressive=True), id="progressive"),
        pytest.param(create_jpeg(mode="L"), id="grayscale"),
        pytest.param(create_jpeg(mode="CMYK"), id="CMYK"),
        pytest.param(create_jpeg(icc_profile=b"corrupt"), id="corrupt ICC profile"),
        pytest.param(
            encode_image("MPO", save_all=True, append_images=[Image.new("L", (8, 8))]), id="MPO"
        ),
    ],
)
def test_jpeg_variant_is_stored_as_rgb(api_client, content):
    image = get_stored_image(api_client, content)

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (64, 48))


def test_rotated_photo_is_stored_upright(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert get_stored_image(api_client, create_jpeg(size=(64, 48), exif=exif)).size == (48, 64)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_removed(api_client, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48, 51, 30)}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = create_jpeg(exif=exif, xmp=b"<x:xmpmeta/>", comment="Home", icc_profile=icc_profile)

    image = get_stored_image(api_client, content, size)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(("size", "expected"), [("full", (1280, 640)), ("thumbnail", (480, 240))])
def test_large_photo_is_scaled_down(api_client, size, expected):
    assert get_stored_image(api_client, create_jpeg(size=(4000, 2000)), size).size == expected


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"plain text", id="text"),
        pytest.param(encode_image("PNG"), id="PNG"),
        pytest.param(create_jpeg(size=(640, 480))[:1500], id="truncated"),
    ],
)
def test_file_that_is_not_a_complete_jpeg_is_rejected(api_client, content):
    response = upload_photo(api_client, content)

    assert get_error(response) == (400, "photo_invalid")


def test_file_over_5_mb_is_rejected(api_client):
    response = upload_photo(api_client, create_jpeg() + bytes(5 * 1024 * 1024))

    assert get_error(response) == (413, "photo_too_large")


def test_header_that_declares_over_50_megapixels_is_rejected(api_client):
    content = create_jpeg().replace(struct.pack(">HH", 48, 64), struct.pack(">HH", 60_000, 60_000))

    assert upload_photo(api_client, content).json()["code"] == "photo_too_large"


def test_avatar_can_be_uploaded_before_setup(create_client):
    client = create_client(UserFactory(is_new=True))

    assert upload_photo(client, create_jpeg()).status_code == 201
