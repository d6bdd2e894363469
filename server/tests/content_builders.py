"""Builders for content, hospitals and pins, and a reader of /sync."""

from typing import Any
from uuid import uuid4

from httpx2 import Response

from tests.builders import Account, read_json

Json = dict[str, Any]


def build_dose_row(**overrides: Any) -> Json:
    return {
        "id": str(uuid4()),
        "population": "pediatric",
        "route": "IM",
        "dosePerKg": 0.2,
        "maxDose": 10,
        "concentrationPerMl": 5,
    } | overrides


def build_item(**overrides: Any) -> Json:
    fields = {"type": "protocol", "mode": "medical", "status": "published", "title": "Seizure"}
    return fields | overrides


def build_medication(**overrides: Any) -> Json:
    fields = {"type": "medication", "title": "Midazolam", "doseRows": [build_dose_row()]}
    return build_item(**fields | overrides)


def build_link(medication: Json, **overrides: Any) -> Json:
    return {
        "medicationId": medication["id"],
        "doseRowId": medication["doseRows"][0]["id"],
    } | overrides


def create_item(admin: Account, **overrides: Any) -> Json:
    return read_json(admin.post("/content", json=build_item(**overrides)))


def create_medication(admin: Account, **overrides: Any) -> Json:
    return create_item(admin, **build_medication(**overrides))


def get_item(account: Account, item: Json) -> Json:
    return read_json(account.get(f"/content/{item['id']}"))


def put_item(admin: Account, item: Json, **changes: Any) -> Response:
    return admin.put(f"/content/{item['id']}", json=item | changes)


def update_item(admin: Account, item: Json, **changes: Any) -> Json:
    return read_json(put_item(admin, item, **changes))


def delete_item(admin: Account, item: Json) -> None:
    read_json(admin.delete(f"/content/{item['id']}"))


def change_dose(medication: Json, **changes: Any) -> Json:
    return medication | {"doseRows": [medication["doseRows"][0] | changes]}


def create_hospital(admin: Account, **overrides: Any) -> Json:
    return read_json(admin.post("/hospitals", json={"name": "Mercy General"} | overrides))


def put_pin(account: Account, target_id: str, pin_id: str | None = None, **fields: Any) -> Response:
    pin = {"mode": "medical", "targetType": "content", "targetId": target_id, "position": 0}
    return account.put(f"/pins/{pin_id or uuid4()}", json=pin | fields)


def fetch_changes(account: Account, previous: Json | None = None) -> Json:
    """Sync with the cursor of the `previous` response, or from the start."""
    parameters = {"since": previous["syncedAt"]} if previous else {}
    return read_json(account.get("/sync", params=parameters))


def get_ids(records: list[Json]) -> set[str]:
    return {record["id"] for record in records}


def read_invalid_fields(response: Response) -> set[str]:
    assert response.status_code == 422, response.text
    return set(response.json()["fields"])


def list_revisions(admin: Account, item: Json) -> list[Json]:
    return read_json(admin.get(f"/content/{item['id']}/revisions"))


def post_restore(admin: Account, item: Json, revision_version: int, **request: Any) -> Response:
    path = f"/content/{item['id']}/revisions/{revision_version}/restore"
    return admin.post(path, json={"version": item["version"]} | request)


def put_pending_change(admin: Account, item: Json, **changes: Any) -> Response:
    return admin.put(f"/content/{item['id']}/pending-change", json=item | changes)


def get_doses(items: list[Json]) -> list[float]:
    return [row["dosePerKg"] for item in items for row in item["doseRows"]]
