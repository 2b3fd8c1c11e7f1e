import unicodedata

# Unicode decomposition leaves these letters whole.
LETTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "đ": "d", "ł": "l", "\N{LATIN SMALL LETTER DOTLESS I}": "i"}
)


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents and with single spaces, for comparison."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    base_characters = (char for char in decomposed_text if not unicodedata.combining(char))
    return " ".join("".join(base_characters).translate(LETTER_REPLACEMENTS).split())
