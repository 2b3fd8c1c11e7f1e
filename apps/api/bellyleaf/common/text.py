import re
import sys
import unicodedata

MAX_SEARCH_TERM_COUNT = 5

# Unicode decomposition leaves these letters whole.
LETTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "đ": "d", "ł": "l", "\N{LATIN SMALL LETTER DOTLESS I}": "i"}
)


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents and with single spaces, for comparison."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    base_characters = (char for char in decomposed_text if not unicodedata.combining(char))
    return " ".join("".join(base_characters).translate(LETTER_REPLACEMENTS).split())


def split_words(text: str) -> list[str]:
    """Return the distinct normalized words of `text`, in order of first occurrence."""
    return list(dict.fromkeys(re.findall(r"\w+", normalize_text(text))))


def split_search_terms(text: str) -> list[str]:
    return split_words(text)[:MAX_SEARCH_TERM_COUNT]


def get_prefix_range(prefix: str) -> tuple[str, str]:
    """SQLite serves a range from an index, but not the LIKE that `startswith` compiles to."""
    return prefix, prefix + chr(sys.maxunicode)
