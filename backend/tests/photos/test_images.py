from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms, ImageFile, ImageOps

from common.errors import ApiError, ErrorCode
from photos.images import MAX_STORED_EDGE, MAX_THUMBNAIL_EDGE, normalize_image
from tests.photos.helpers import decode_image, encode_image

RED = (255, 0, 0)
WHITE = (255, 255, 255)
GRAY = (128, 128, 128)
SIZE = (32, 32)


def normalize_content(content):
    return decode_image(normalize_image(BytesIO(content)).full)


def get_error_code(content):
    with pytest.raises(ApiError) as raised:
        normalize_content(content)
    return raised.value.code


def create_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("JPEG", "RGB", RED, RED),
        ("JPEG", "L", 128, GRAY),
        ("JPEG", "CMYK", (0, 255, 255, 0), RED),
        ("PNG", "1", 1, WHITE),
        ("PNG", "P", RED, RED),
        ("PNG", "LA", (0, 0), WHITE),
        ("PNG", "RGBA", (0, 0, 0, 127), GRAY),
        ("PNG", "I;16", 32896, GRAY),
        ("WEBP", "RGB", RED, RED),
        ("WEBP", "RGBA", (0, 0, 0, 0), WHITE),
    ],
)
def test_color_mode_keeps_its_appearance(image_format, mode, color, expected_color):
    image = normalize_content(encode_image(Image.new(mode, SIZE, color), image_format))

    assert image.getpixel((8, 8)) == pytest.approx(expected_color, abs=4)


def test_transparent_palette_entry_becomes_white():
    content = encode_image(Image.new("P", SIZE, RED), "PNG", transparency=0)

    assert normalize_content(content).getpixel((8, 8)) == WHITE


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "MPO"])
def test_multi_frame_image_keeps_its_first_frame(image_format):
    frames = [Image.new("RGB", (64, 48), "blue")]
    content = encode_image(None, image_format, save_all=True, append_images=frames)

    assert normalize_content(content).getpixel((8, 8)) == pytest.approx(RED, abs=4)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_orientation_is_applied(image_format, orientation):
    source = Image.new("L", (64, 32))
    source.paste(255, (0, 0, 16, 16))
    content = encode_image(source, image_format, exif=create_exif(Orientation=orientation))
    expected_image = ImageOps.exif_transpose(decode_image(content))

    def get_marker_box(image):
        return image.convert("L").point(lambda sample: sample > 127).getbbox()

    image = normalize_content(content)

    assert (image.size, get_marker_box(image)) == (
        expected_image.size,
        get_marker_box(expected_image),
    )


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_stripped(image_format):
    exif = create_exif(Artist="private")
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(
        None, image_format, exif=exif, comment="private", xmp=b"private", icc_profile=profile
    )

    normalized = normalize_image(BytesIO(content + b"private"))

    for output in (normalized.full, normalized.thumbnail):
        assert [marker for marker, _ in decode_image(output).applist] == ["APP0"]
        assert b"private" not in output


def test_embedded_color_profile_is_converted_to_srgb():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")
    )

    image = normalize_content(encode_image(icc_profile=swapped_profile))

    assert image.getpixel((8, 8)) == pytest.approx((0, 0, 255), abs=4)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("metadata", [{"exif": b"Exif\0\0broken"}, {"icc_profile": b"broken"}])
def test_malformed_metadata_is_ignored(image_format, metadata):
    assert normalize_content(encode_image(None, image_format, **metadata)).size == (64, 48)


def test_image_of_exactly_50_megapixels_is_scaled_down():
    normalized = normalize_image(BytesIO(encode_image(Image.new("L", (10_000, 5_000)))))

    assert decode_image(normalized.full).size == (MAX_STORED_EDGE, MAX_STORED_EDGE // 2)
    assert decode_image(normalized.thumbnail).size == (MAX_THUMBNAIL_EDGE, MAX_THUMBNAIL_EDGE // 2)


@pytest.mark.parametrize("size", [(1, 1), (5000, 10), (60_000, 1), (1, 60_000)])
def test_narrow_image_keeps_at_least_one_pixel_per_edge(size):
    normalized = normalize_image(BytesIO(encode_image(Image.new("RGB", size), "PNG")))

    assert min(decode_image(normalized.thumbnail).size) == 1


def test_large_16_bit_image_is_scaled_down():
    content = encode_image(Image.new("I;16", (5000, 500), 32896), "PNG")

    assert normalize_content(content).getpixel((0, 0)) == GRAY


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000), (1, 70_000)])
def test_oversized_dimensions_are_refused_before_decoding(size, monkeypatch):
    content = encode_image(Image.new("1", size), "PNG")
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda image: pytest.fail("load was called"))

    assert get_error_code(content) == ErrorCode.TOO_MANY_PIXELS


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "BMP"])
def test_other_image_format_is_refused(image_format):
    assert get_error_code(encode_image(None, image_format)) == ErrorCode.INVALID_IMAGE


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_image_is_refused(image_format):
    content = encode_image(Image.effect_noise((128, 128), 64), image_format)

    assert get_error_code(content[: len(content) // 2]) == ErrorCode.INVALID_IMAGE


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    edits=st.lists(st.tuples(st.integers(0, 800), st.integers(0, 255)), min_size=1, max_size=4),
)
def test_corrupted_file_gives_a_jpeg_or_an_api_error(image_format, edits):
    content = bytearray(encode_image(None, image_format, exif=create_exif(Orientation=6)))
    for index, value in edits:
        content[index % len(content)] = value

    with suppress(ApiError):
        assert normalize_content(content).format == "JPEG"
