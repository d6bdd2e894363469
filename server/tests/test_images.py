import io
import os
from collections.abc import Callable
from pathlib import Path
from typing import Any

import psycopg
import pytest
from PIL import ExifTags, Image

from app.documents.images import reencode_image
from app.documents.jobs import delete_unused_images
from app.documents.limits import FileRejectedError
from tests.builders import Account, read_json
from tests.content_builders import (
    create_item,
    fetch_changes,
    put_pending_change,
)

Database = psycopg.Connection[Any]


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


class TestImages:
    def test_stores_an_image_upright_scaled_and_without_metadata(self, admin: Account) -> None:
        exif = Image.Exif()
        exif[ExifTags.Base.Orientation] = 6
        exif[ExifTags.Base.Make] = "Phone"
        data = encode_image(Image.new("RGB", (1000, 3200)), "JPEG", exif=exif)

        document = read_json(admin.post("/images", files={"file": ("step.jpg", data)}))

        stored = Image.open(io.BytesIO(admin.get(f"/documents/{document['id']}/file").content))
        assert (stored.size, dict(stored.getexif())) == ((1600, 500), {})

    def test_cleans_up_only_the_old_images_that_nothing_shows(
        self, admin: Account, database: Database, run_job: Callable[..., Any]
    ) -> None:
        file = ("step.png", encode_image(Image.new("RGB", (4, 4)), "PNG"))
        shown_id, pending_id, unused_id = (
            read_json(admin.post("/images", files={"file": file}))["id"] for _ in range(3)
        )
        item = create_item(admin, type="procedure", steps=[{"text": "Cut", "imageDocId": shown_id}])
        read_json(
            put_pending_change(admin, item, steps=[{"text": "Cut", "imageDocId": pending_id}])
        )
        database.execute("UPDATE documents SET updated_at = now() - interval '8 days'")
        before = fetch_changes(admin)

        run_job(delete_unused_images)

        assert fetch_changes(admin, before)["deletedIds"] == [unused_id]

    @pytest.mark.parametrize(
        ("build_file", "code"),
        [
            (lambda: encode_image(Image.new("RGB", (4, 4)), "GIF"), "not_an_image"),
            (lambda: encode_image(Image.new("1", (8001, 8000)), "PNG"), "image_too_many_pixels"),
            (
                lambda: encode_image(Image.frombytes("L", (64, 64), os.urandom(4096)), "PNG")[:999],
                "image_damaged",
            ),
        ],
    )
    def test_names_why_an_image_is_rejected(
        self, tmp_path: Path, build_file: Callable[[], bytes], code: str
    ) -> None:
        path = tmp_path / "image"
        path.write_bytes(build_file())

        with pytest.raises(FileRejectedError) as error:
            reencode_image(path)

        assert error.value.code == code
