"""Converts the characters that pypdf returns into text that can be stored and searched."""

import re
import unicodedata

REPLACEMENT_CHARACTER = "\ufffd"

# Word processors write code N of a symbolic font as the private-use character U+F000 + N.
SYMBOLIC_FONT_OFFSET = 0xF000
SYMBOL_FONT_CHARACTERS = {
    **{ord(character): character for character in " !#%&()+,-./0123456789:;<=>?[]_{|}"},
    **dict(zip(b"abdgmpDW", "αβδγμπΔΩ", strict=True)),
    **dict(zip(b"\xa3\xb3\xb1\xb0\xb4\xb8\xb9\xbb\xa5", "≤≥±°×÷≠≈∞", strict=True)),
    **dict(zip(b"\xab\xac\xad\xae\xaf\xde", "↔←↑→↓⇒", strict=True)),
    **dict(zip(b"\xb7\xa7\xa8\xd7\xd2\xd3\xd4\xe2\xe3\xe4", "•••·®©™®©™", strict=True)),
}
DINGBAT_FONT_ARROWS = dict(zip(b"\xdf\xe0\xe1\xe2\xe7\xe8\xe9\xea", "←→↑↓←→↑↓", strict=True))

UNSTORABLE_CHARACTER = re.compile("[\x00-\x09\x0b-\x1f\x7f-\x9f\ud800-\uf8ff\ufffe\uffff]")
# Control characters, and the glyph names that pypdf emits for a font with no Unicode mapping.
UNMAPPED_GLYPH = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffd]|/(?:[A-Za-z]{1,5})?\\d+(?=/)")
MAX_UNMAPPED_GLYPH_RATIO = 0.1


def clean_text(text: str, font_name: str = "") -> str:
    """Replace control, surrogate and private-use characters; PostgreSQL rejects NUL."""
    return UNSTORABLE_CHARACTER.sub(lambda match: _convert_character(match[0], font_name), text)


def is_garbled(text: str) -> bool:
    """Return whether `text`, all drawn in one font, holds glyph codes instead of Unicode."""
    unmapped_length = sum(len(glyph) for glyph in UNMAPPED_GLYPH.findall(text))
    visible_length = len(text) - text.count(" ") - text.count("\n")
    return unmapped_length > MAX_UNMAPPED_GLYPH_RATIO * visible_length


def _convert_character(character: str, font_name: str) -> str:
    if unicodedata.category(character) == "Cc":
        return " "
    code = ord(character) - SYMBOLIC_FONT_OFFSET
    if "symbol" in font_name.lower():
        return SYMBOL_FONT_CHARACTERS.get(code, REPLACEMENT_CHARACTER)
    if "ding" in font_name.lower():
        return DINGBAT_FONT_ARROWS.get(code, "•")
    return REPLACEMENT_CHARACTER
