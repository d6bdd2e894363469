"""Collects what one PDF page draws: positioned text, image coverage and vector curves."""

import math
from dataclasses import dataclass, field
from typing import Any

from pypdf import PageObject, Transformation

CURVE_OPERATORS = {b"c", b"v", b"y"}


@dataclass(frozen=True)
class TextFragment:
    """A run of text in one font. `left` and `top` are points from the displayed top left corner."""

    text: str
    font_name: str
    font_size: float
    left: float
    top: float
    is_horizontal: bool


@dataclass
class PageContent:
    height: float
    fragments: list[TextFragment] = field(default_factory=list)
    image_area_ratio: float = 0
    curve_count: int = 0


@dataclass
class _OpenXObject:
    transformation: Transformation
    is_form: bool = False


def read_page_content(page: PageObject) -> PageContent:
    visitor = _PageVisitor(page)
    page.extract_text(
        visitor_text=visitor.visit_text,
        visitor_operand_before=visitor.enter_operator,
        visitor_operand_after=visitor.leave_operator,
    )
    return visitor.content


class _PageVisitor:
    def __init__(self, page: PageObject) -> None:
        box = page.cropbox
        rotation = Transformation().rotate(-page.rotation)
        x_values, y_values = zip(
            rotation.apply_on((float(box.left), float(box.bottom))),
            rotation.apply_on((float(box.right), float(box.top))),
            strict=True,
        )
        self.page_transformation = rotation.translate(-min(x_values), -max(y_values))
        self.page_area = max(abs(float(box.width * box.height)), 1)
        self.open_xobjects: list[_OpenXObject] = []
        self.content = PageContent(height=max(max(y_values) - min(y_values), 1))

    def enter_operator(self, operator: bytes, _operands: Any, matrix: Any, _text: Any) -> None:
        if self.open_xobjects:
            self.open_xobjects[-1].is_form = True
        if operator in CURVE_OPERATORS:
            self.content.curve_count += 1
        elif operator == b"INLINE IMAGE":
            self._add_image(self._to_display(matrix))
        elif operator == b"Do":
            self.open_xobjects.append(_OpenXObject(self._to_display(matrix)))

    def leave_operator(self, operator: bytes, _operands: Any, _matrix: Any, _text: Any) -> None:
        if operator != b"Do":
            return
        xobject = self.open_xobjects.pop()
        if not xobject.is_form:
            self._add_image(xobject.transformation)
        elif self.content.fragments:
            # pypdf reports a form's text piece by piece and then once more as a whole.
            self.content.fragments.pop()

    def visit_text(self, text: str, matrix: Any, text_matrix: Any, font: Any, size: Any) -> None:
        transformation = Transformation(tuple(text_matrix)).transform(self._to_display(matrix))
        a, b, c, d, x, y = transformation.ctm
        self.content.fragments.append(
            TextFragment(
                text=text,
                font_name=str(font.get("/BaseFont", "")) if font else "",
                font_size=abs(float(size)) * math.hypot(c, d),
                left=x,
                top=-y,
                is_horizontal=abs(b) <= 0.1 * abs(a),
            )
        )

    def _to_display(self, matrix: Any) -> Transformation:
        forms = [xobject for xobject in self.open_xobjects if xobject.is_form]
        parent = forms[-1].transformation if forms else self.page_transformation
        return Transformation(tuple(matrix)).transform(parent)

    def _add_image(self, transformation: Transformation) -> None:
        a, b, c, d, _, _ = transformation.ctm
        self.content.image_area_ratio += abs(a * d - b * c) / self.page_area
