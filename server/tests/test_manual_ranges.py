from pathlib import Path

import pytest

from app.documents.manuals.heading_text import parse_heading
from app.documents.manuals.matching import EditionMatcher
from app.documents.manuals.proposal import propose_ranges
from app.documents.manuals.schemas import PageRange
from tests.manual_builders import Page, extract_manual

SEIZURE = Page("Seizure", "M-1", "seizure")
BURNS = Page("Burns", "T-2", "burn")
STROKE = Page("Stroke", "M-3", "stroke")
SEPSIS = Page("Sepsis", "M-4", "sepsis")


def propose(directory: Path, *pages: Page) -> list[tuple[str, int, int]]:
    ranges = propose_ranges(extract_manual(directory, *pages), "Manual").ranges
    return [
        (entry.title, entry.first_page, entry.last_page) for entry in ranges if not entry.is_skipped
    ]


def match(directory: Path, new_pages: list[Page], first: int, last: int) -> tuple[int, int] | None:
    matcher = EditionMatcher(
        extract_manual(directory, SEIZURE, BURNS, STROKE, SEPSIS),
        extract_manual(directory, *new_pages),
    )
    pages = matcher.match_range(PageRange(first_page=first, last_page=last))
    return pages and (pages.first_page, pages.last_page)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Bradycardia (ACAR-02)", ("Bradycardia", "ACAR-02")),
        ("Policy 204 Background Checks Rev: 2/18", ("Background Checks", "204")),
        ("SUBJECT: Chest Pain Date: 07/01/2027", ("Chest Pain", None)),
        ("Airway Obstruction (101)", ("Airway Obstruction", "101")),
        ("Trauma Guidelines 705.01", ("Trauma Guidelines", "705.01")),
        ("Page 2 of 3", ("", None)),
        ("Suspected COVID-19", ("Suspected COVID-19", None)),
        ("12 Lead ECG", ("12 Lead ECG", None)),
    ],
)
def test_separates_a_heading_into_title_and_code(
    text: str, expected: tuple[str, str | None]
) -> None:
    heading = parse_heading(text)

    assert (heading.title, heading.code) == expected


def test_starts_a_range_where_the_code_changes(tmp_path: Path) -> None:
    ranges = propose(tmp_path, SEIZURE, Page("Seizure treatment", "M-1"), BURNS, Page(), STROKE)

    assert ranges == [("Seizure", 1, 2), ("Burns", 3, 4), ("Stroke", 5, 5)]


def test_shares_a_page_between_sections_that_run_on(tmp_path: Path) -> None:
    ranges = propose(tmp_path, Page("Driving"), Page(lower_title="Backing"), Page(), Page("Rehab"))

    assert ranges == [("Driving", 1, 2), ("Backing", 2, 3), ("Rehab", 4, 4)]


def test_ignores_a_subheading_that_recurs_in_every_section(tmp_path: Path) -> None:
    titles = ["Driving", "Backing", "Rehab", "Mayday"]
    pages = [page for title in titles for page in (Page(title), Page(lower_title="Notes"))]

    assert [title for title, _, _ in propose(tmp_path, *pages)] == titles


def test_marks_the_sections_after_a_pediatric_divider(tmp_path: Path) -> None:
    divider = Page("Pediatric Care", topic="")

    ranges = propose(tmp_path, SEIZURE, BURNS, divider, Page("Seizure", "P-1"))

    assert ranges == [("Seizure", 1, 1), ("Burns", 2, 2), ("Seizure (Pediatric)", 4, 4)]


def test_takes_the_protocols_of_a_chapter_from_the_outline(tmp_path: Path) -> None:
    ranges = propose(
        tmp_path,
        Page("Bradycardia", bookmarks=((0, "Cardiac"), (1, "Bradycardia"))),
        Page("Tachycardia", bookmarks=((1, "Tachycardia"),)),
        Page(bookmarks=((0, "Glossary"),)),
        Page(),
    )

    assert ranges == [("Bradycardia", 1, 1), ("Tachycardia", 2, 2), ("Glossary", 3, 4)]


def test_replaces_bookmarks_that_are_file_names_with_headings(tmp_path: Path) -> None:
    pages = [Page(title, bookmarks=((0, f"scan_{title[0]}.pdf"),)) for title in ("Burns", "Rehab")]

    ranges = propose(tmp_path, pages[0], Page(), pages[1], Page())

    assert ranges == [("Burns", 1, 2), ("Rehab", 3, 4)]


def test_proposes_the_whole_manual_when_it_has_no_headings(tmp_path: Path) -> None:
    assert propose(tmp_path, *[Page()] * 4) == [("Manual", 1, 4)]


def test_follows_a_section_that_moved_and_grew(tmp_path: Path) -> None:
    assert match(tmp_path, [STROKE, SEIZURE, BURNS, Page(), SEPSIS], 2, 2) == (3, 4)


def test_finds_a_renamed_section_by_its_text(tmp_path: Path) -> None:
    assert match(
        tmp_path, [Page("Thermal injury", "T-9", "burn"), SEIZURE, STROKE, SEPSIS], 2, 2
    ) == (1, 1)


def test_proposes_no_pages_for_a_removed_section(tmp_path: Path) -> None:
    assert match(tmp_path, [SEIZURE, STROKE, SEPSIS, Page("Pain", "M-5", "pain")], 2, 2) is None
