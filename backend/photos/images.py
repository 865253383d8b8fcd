"""Converts an uploaded image to upright sRGB JPEGs without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from threading import BoundedSemaphore
from typing import IO

from PIL import ExifTags, Image, ImageCms

from common.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
# Pillow allocates a pointer per row, so a 1-pixel-wide image can exhaust memory too.
MAX_SOURCE_EDGE = 65_535
MAX_STORED_EDGE = 2048
MAX_THUMBNAIL_EDGE = 400
JPEG_QUALITY = 85

# Pillow's decoders report malformed data with any of these.
DECODE_ERRORS = (OSError, ValueError, SyntaxError, EOFError, IndexError, TypeError, struct.error)

# ImageOps.exif_transpose also serializes the EXIF block again, which fails on malformed tags.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# A decoded image of MAX_PIXEL_COUNT pixels takes 200 MB, so each process decodes few at once.
_decode_semaphore = BoundedSemaphore(2)


@dataclass(frozen=True)
class NormalizedImage:
    full: bytes
    thumbnail: bytes


def normalize_image(file: IO[bytes]) -> NormalizedImage:
    """Raise `invalid_image` or `too_many_pixels` for a refused file. Animations keep frame 0."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            _check_dimensions(source)
            with _decode_semaphore:
                image = _decode_image(source)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.TOO_MANY_PIXELS) from error
    except DECODE_ERRORS as error:
        raise ApiError(ErrorCode.INVALID_IMAGE) from error
    thumbnail = _scale_down(image, MAX_THUMBNAIL_EDGE)
    return NormalizedImage(full=_encode_jpeg(image), thumbnail=_encode_jpeg(thumbnail))


def _check_dimensions(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SOURCE_EDGE:
        raise ApiError(ErrorCode.TOO_MANY_PIXELS)


def _decode_image(source: Image.Image) -> Image.Image:
    # A JPEG then decodes at a reduced scale.
    source.draft(None, (MAX_STORED_EDGE, MAX_STORED_EDGE))
    image = _scale_down(_convert_to_resizable_mode(source), MAX_STORED_EDGE)
    transpose = _get_transpose(source)
    image = _convert_to_srgb(_flatten_alpha(image), source.info.get("icc_profile"))
    return image if transpose is None else image.transpose(transpose)


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert alone clips 16-bit samples at 255 instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("L")
    if image.mode in ("RGB", "L", "CMYK") and not image.has_transparency_data:
        return image
    return image if image.mode == "RGBA" else image.convert("RGBA")


def _scale_down(image: Image.Image, max_edge: int) -> Image.Image:
    scale = min(1, max_edge / max(image.size))
    # Image.thumbnail can round the short edge of a narrow image to 0.
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height), reducing_gap=2)


def _get_transpose(image: Image.Image) -> Image.Transpose | None:
    with suppress(*DECODE_ERRORS):
        return TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return None


def _flatten_alpha(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # A malformed profile is ignored, as image viewers do.
        with suppress(ImageCms.PyCMSError):
            converted = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), outputMode="RGB"
            )
            image = converted or image
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    # save copies the comment and XMP from info.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
