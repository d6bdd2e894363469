import re
import unicodedata
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.hospitals.models import Hospital

# A shorter code is matched only with its punctuation; otherwise "1#" would forbid every "1".
MIN_BARE_CODE_LENGTH = 3
SEPARATOR_PATTERN = re.compile(r"[\W_]+")


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()


def get_character_class(character: str) -> str:
    return r"\d" if character.isdigit() else r"[^\W\d_]"


def contains_code(normalized_text: str, compact_text: str, code: str) -> bool:
    """Match "4821#" in "4821" and in "4-8-2-1", but not in "148210"."""
    normalized_code = normalize_text(code).strip()
    characters = SEPARATOR_PATTERN.sub("", normalized_code)
    if not normalized_code or characters not in compact_text:
        return False
    if len(characters) < MIN_BARE_CODE_LENGTH:
        pattern = rf"(?<!\w){re.escape(normalized_code)}(?!\w)"
    else:
        pattern = (
            f"(?<!{get_character_class(characters[0])})"
            + r"[\W_]*".join(characters)
            + f"(?!{get_character_class(characters[-1])})"
        )
    return re.search(pattern, normalized_text) is not None


def contains_any_code(text: str, codes: set[str]) -> bool:
    normalized_text = normalize_text(text)
    compact_text = SEPARATOR_PATTERN.sub("", normalized_text)
    return any(contains_code(normalized_text, compact_text, code) for code in codes)


async def load_door_codes(session: AsyncSession, org_id: UUID) -> set[str]:
    door_code_lists = await session.scalars(
        select(Hospital.door_codes).where(Hospital.org_id == org_id)
    )
    return {door_code["code"] for door_codes in door_code_lists for door_code in door_codes}
