"""Splits an ingredient name into the food it names and the words that modify it."""

import re
from dataclasses import dataclass

from bellyleaf.common.text import normalize_text

CUT_WORD_PATTERN = re.compile(r"half|halves|(chunk|cube|ring|round|segment|slice|strip|wedge)s?")

# Words that do not change a food's nutrients per 100 g.
NEUTRAL_WORD_PATTERN = re.compile(
    r"fresh|frozen|organic|homemade|plain|ripe|salted|unsalted|baby|small|medium|large"
    r"|chopped|crumbled|crushed|cubed|diced|grated|halved|julienned|mashed|melted|minced|quartered"
    r"|shaved|shredded|sliced|slivered|torn|drained|peeled|pitted|rinsed|shelled|trimmed"
    r"|boneless|seedless|skinless|coarsely|finely|freshly|lightly|roughly|thinly|garnish|of"
    r"|beaten|sifted|smashed|softened|chilled|cold|lukewarm|warm|assorted|coarse|fine|sized"
    r"|cored|deseeded|deveined|hulled|seeded|unpeeled|pureed|marinated|seasoned|jumbo"
    r"|leftover|cooled|reheated|thawed|drizzle|crumbles"
    rf"|(fill?et|floret|piece|ribbon|spear|sprig|stalk)s?|{CUT_WORD_PATTERN.pattern}"
)

# Words that can change the nutrients. A food accepts one only if it lists the word's state.
STATE_WORDS = {
    "raw": "raw uncooked",
    "cooked": "cooked baked blanched boiled braised broiled charred grilled poached roast roasted"
    " barbecued sauteed seared simmered steamed stewed wilted",
    "toasted": "toasted",
    "fried": "fried",
    "dried": "dried dry dehydrated",
    "ground": "ground",
    "canned": "canned tinned",
}
STATE_BY_WORD = {word: state for state, words in STATE_WORDS.items() for word in words.split()}

PHRASE_REPLACEMENTS = {
    "deep fried": "fried",
    "stir fried": "sauteed",
    "pan fried": "sauteed",
    "air fried": "baked",
    "pan seared": "seared",
    "oven baked": "baked",
    "oven roasted": "roasted",
    "free range": "",
    "grass fed": "",
    "wild caught": "wild",
    "extra large": "large",
    "low sodium": "",
    "reduced sodium": "",
    "no salt added": "",
}

# Each rule gives a singular and its plural one stem: berry and berries, cookie and cookies.
STEM_RULES = [
    (re.compile(r"leaves$"), "leaf"),
    (re.compile(r"(ie|y|i)s?$"), "i"),
    (re.compile(r"(o|ch|sh|x|ss)es?$"), r"\1"),
    (re.compile(r"(?<!s)s$"), ""),
]

# On their own, these plurals do not mean the same as their singulars.
DISTINCT_PLURALS = {"peppers", "greens"}


@dataclass(frozen=True)
class ParsedName:
    base: str
    modifiers: frozenset[str]


def parse_name(name: str) -> ParsedName:
    words = _split_words(name)
    modifiers = frozenset(word for word in words if _is_modifier(word))
    return ParsedName(_join_stems([word for word in words if word not in modifiers]), modifiers)


def normalize_name(name: str) -> str:
    """Return `name` without case, accents, punctuation, spacing and plural endings."""
    return _join_stems(_split_words(name))


def has_cut_word(name: str) -> bool:
    """Return whether `name` refers to cut parts of a food, as "apple slices" does."""
    return any(CUT_WORD_PATTERN.fullmatch(word) for word in _split_words(name))


def _split_words(name: str) -> list[str]:
    text = " ".join(re.findall(r"[^\W_]+", normalize_text(name).replace("&", " and ")))
    for phrase, replacement in PHRASE_REPLACEMENTS.items():
        text = text.replace(phrase, replacement)
    return text.split()


def _is_modifier(word: str) -> bool:
    return word in STATE_BY_WORD or NEUTRAL_WORD_PATTERN.fullmatch(word) is not None


def _join_stems(words: list[str]) -> str:
    if " ".join(words) in DISTINCT_PLURALS:
        return words[0]
    # A final "y" stems to "i". Replacing the others too keeps "soy beans" equal to "soybeans".
    return "".join(_get_stem(word) for word in words).replace("y", "i")


def _get_stem(word: str) -> str:
    for pattern, replacement in STEM_RULES:
        if pattern.search(word):
            return pattern.sub(replacement, word)
    return word
