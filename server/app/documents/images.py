"""Re-encodes an uploaded image. Runs only inside the capped subprocess."""

from pathlib import Path

from PIL import Image, ImageOps, UnidentifiedImageError

from app.documents.limits import MAX_IMAGE_PIXELS, MAX_IMAGE_WIDTH, FileRejectedError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
# Phones cannot draw a taller texture.
MAX_IMAGE_HEIGHT = 8_192
JPEG_QUALITY = 85


def reencode_image(path: Path) -> str:
    """Overwrite `path` with an upright, scaled copy without metadata; return its media type."""
    try:
        with Image.open(path, formats=ACCEPTED_FORMATS) as original:
            if original.width * original.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            is_lossless = original.format == "PNG" or original.has_transparency_data
            ImageOps.exif_transpose(original, in_place=True)
            image = original.convert("RGBA" if original.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise FileRejectedError(
            "image_too_many_pixels", f"image exceeds {MAX_IMAGE_PIXELS} pixels"
        ) from error
    except UnidentifiedImageError as error:
        raise FileRejectedError("not_an_image", "file is not a JPEG, PNG or WebP image") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise FileRejectedError("image_damaged", f"image does not decode: {error}") from error

    image.thumbnail((MAX_IMAGE_WIDTH, MAX_IMAGE_HEIGHT))
    image.info.clear()
    if is_lossless:
        image.save(path, "PNG")
        return "image/png"
    image.save(path, "JPEG", quality=JPEG_QUALITY)
    return "image/jpeg"
