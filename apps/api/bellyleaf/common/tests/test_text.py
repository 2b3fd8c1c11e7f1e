import pytest

from bellyleaf.common.text import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Crème\N{NO-BREAK SPACE} FRAÎCHE ", "creme fraiche"),
        ("Rago\N{COMBINING GRAVE ACCENT}", "rago"),
        ("Smørrebrød", "smorrebrod"),
        ("Weißkohl", "weisskohl"),
    ],
)
def test_normalization_ignores_case_accents_and_spacing(text, expected):
    assert normalize_text(text) == expected
