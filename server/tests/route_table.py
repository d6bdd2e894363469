"""Every route of the OpenAPI file, with who may call it and a valid request for it."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property
from io import BytesIO
from typing import Any
from uuid import uuid4

from PIL import Image

from tests.builders import (
    PASSWORD,
    Account,
    build_registration,
    create_account,
    create_admin,
    create_member,
    get_invite_code,
    request_magic_token,
)
from tests.content_builders import (
    Json,
    build_item,
    create_hospital,
    create_item,
    put_pending_change,
)
from tests.document_builders import build_pdf, upload_pdf

# Part of the name of each of the organization's records, to detect a leak in any reply.
PRIVATE_TEXT = "Confidential"


class Access(Enum):
    PUBLIC = auto()
    USER = auto()
    JOINING_USER = auto()
    # These act on the caller's own organization.
    MEMBER = auto()
    ADMIN = auto()
    # These name a record, which another organization must not reach.
    MEMBER_OF_OWNER = auto()
    ADMIN_OF_OWNER = auto()


@dataclass
class Records:
    """The records of `admin`'s organization. Each is created when a request first needs it."""

    admin: Account
    sent_mails: list[Any]

    @cached_property
    def item(self) -> Json:
        publication = {"changeNote": PRIVATE_TEXT, "requiresAcknowledgement": True}
        return create_item(self.admin, title=PRIVATE_TEXT, publication=publication)

    @cached_property
    def hospital(self) -> Json:
        return create_hospital(self.admin, name=PRIVATE_TEXT)

    @cached_property
    def document(self) -> Json:
        return upload_pdf(self.admin, title=PRIVATE_TEXT, status="published")

    @cached_property
    def user(self) -> Account:
        return create_account(self.admin.client)

    def get_path_parameter(self, name: str) -> object:
        return {
            "org_id": lambda: self.admin.org_id,
            "member_id": lambda: create_member(self.admin).member_id,
            "item_id": lambda: self.item["id"],
            "version": lambda: self.item["version"],
            "hospital_id": lambda: self.hospital["id"],
            "document_id": lambda: self.document["id"],
            "replacement_id": lambda: upload_pdf(
                self.admin, build_pdf("New edition"), replacesDocumentId=self.document["id"]
            )["id"],
            "pin_id": uuid4,
        }[name]()


# Returns the keyword arguments of the request.
RequestBuilder = Callable[[Records], Json]


def send_nothing(records: Records) -> Json:
    return {}


def send_json(body: Json | Callable[[Records], Json]) -> RequestBuilder:
    return lambda records: {"json": body(records) if callable(body) else body}


def send_file(content: bytes) -> RequestBuilder:
    return lambda records: {"files": {"file": ("upload", content)}}


def build_png() -> bytes:
    output = BytesIO()
    Image.new("RGB", (1, 1)).save(output, "PNG")
    return output.getvalue()


def prepare_pending_change(records: Records) -> Json:
    put_pending_change(records.admin, records.item, title="Revised").raise_for_status()
    return {}


def build_magic_token(records: Records) -> Json:
    user = records.user
    return {"token": request_magic_token(user.client, user.email, records.sent_mails)}


def build_pin(records: Records) -> Json:
    return {
        "mode": "medical",
        "targetType": "content",
        "targetId": records.item["id"],
        "position": 0,
    }


def build_split(records: Records) -> Json:
    page_range = {"title": "Chest trauma", "firstPage": 1, "lastPage": 1}
    return {"sha256": records.document["sha256"], "type": "protocol", "ranges": [page_range]}


def build_document_update(records: Records) -> Json:
    return {"files": {"version": (None, str(records.document["version"])), "title": (None, "New")}}


send_refresh_token = send_json(
    lambda records: {"refreshToken": records.user.tokens["refreshToken"]}
)
send_item = send_json(lambda records: records.item | {"title": "Revised"})
MEDICATION_SHEET = b"Medication,Population,Route,Unit,Dose per kg\nMidazolam,pediatric,IM,mg,0.2\n"

ROUTES: dict[Access, dict[str, RequestBuilder]] = {
    Access.PUBLIC: {
        "GET /health": send_nothing,
        "GET /open": send_nothing,
        "POST /auth/register": send_json(lambda records: build_registration()),
        "POST /auth/login": send_json(
            lambda records: {"email": records.user.email, "password": PASSWORD}
        ),
        "POST /auth/magic": send_json({"email": "nobody@example.com"}),
        "POST /auth/magic/verify": send_json(build_magic_token),
        "POST /auth/refresh": send_refresh_token,
        "POST /auth/logout": send_refresh_token,
    },
    Access.USER: {
        "GET /account": send_nothing,
        "PUT /account": send_json({"displayName": "Lee Park"}),
        "PUT /account/password": send_json({"currentPassword": PASSWORD, "newPassword": "x" * 8}),
        "DELETE /account": lambda records: {"params": {"deletesOrganization": True}},
        "PUT /push-token": send_json({"token": "token", "platform": "ios"}),
    },
    Access.JOINING_USER: {
        "POST /organizations": send_json({"name": "Ridge Fire"}),
        "POST /join": send_json(
            lambda records: {"inviteCode": get_invite_code(create_admin(records.admin.client))}
        ),
    },
    Access.MEMBER: {
        "GET /me": send_nothing,
        "GET /sync": send_nothing,
        "POST /leave": lambda records: {"params": {"deletesOrganization": True}},
        "DELETE /pins/{pin_id}": send_nothing,
    },
    Access.MEMBER_OF_OWNER: {
        "GET /content/{item_id}": send_nothing,
        "PUT /content/{item_id}/acknowledgements/{version}": send_nothing,
        "PUT /pins/{pin_id}": send_json(build_pin),
        "GET /documents/{document_id}": send_nothing,
        "GET /documents/{document_id}/file": send_nothing,
    },
    Access.ADMIN: {
        "GET /members": send_nothing,
        "POST /members": send_json({"email": "recruit@example.com"}),
        "POST /notifications": send_json({"title": "Road closed"}),
        "POST /content": send_json(build_item()),
        "GET /content/deleted": send_nothing,
        "POST /hospitals": send_json({"name": "Mercy General"}),
        "POST /documents": send_file(build_pdf()),
        "POST /images": send_file(build_png()),
        "POST /imports/medications": send_file(MEDICATION_SHEET),
        "POST /imports/hospitals": send_file(b"Name,Address\nMercy General,1 Main Street\n"),
        "GET /exports/medications": send_nothing,
        "GET /exports/hospitals": send_nothing,
    },
    Access.ADMIN_OF_OWNER: {
        "PUT /organizations/{org_id}": send_json({"name": "Renamed"}),
        "POST /organizations/{org_id}/invite-code": send_nothing,
        "PUT /members/{member_id}": send_json({"role": "admin"}),
        "DELETE /members/{member_id}": send_nothing,
        "PUT /content/{item_id}": send_item,
        "DELETE /content/{item_id}": send_nothing,
        "POST /content/bulk": send_json(
            lambda records: {"action": "unpublish", "items": [records.item]}
        ),
        "GET /content/{item_id}/revisions": send_nothing,
        "POST /content/{item_id}/revisions/{version}/restore": send_json({"version": 1}),
        "PUT /content/{item_id}/pending-change": send_item,
        "DELETE /content/{item_id}/pending-change": prepare_pending_change,
        "POST /content/{item_id}/pending-change/publish": prepare_pending_change,
        "GET /content/{item_id}/acknowledgements/{version}": send_nothing,
        "GET /content/{item_id}/acknowledgements/{version}/csv": send_nothing,
        "POST /content/{item_id}/acknowledgements/{version}/reminders": send_nothing,
        "PUT /hospitals/{hospital_id}": send_json(lambda records: records.hospital),
        "DELETE /hospitals/{hospital_id}": send_nothing,
        "PUT /documents/{document_id}": build_document_update,
        "DELETE /documents/{document_id}": send_nothing,
        "GET /documents/{document_id}/split": send_nothing,
        "POST /documents/{document_id}/split": send_json(build_split),
        "GET /documents/{document_id}/replacements/{replacement_id}": send_nothing,
        "POST /documents/{document_id}/replacements/{replacement_id}": send_json(
            lambda records: {"version": records.document["version"], "ranges": []}
        ),
    },
}
