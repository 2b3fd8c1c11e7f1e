"""Maps a free-text ingredient name to a catalog food, without partial or fuzzy matching."""

import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from bellyleaf.ingredients.catalog import Food, load_catalog
from bellyleaf.ingredients.names import STATE_BY_WORD, normalize_name, parse_name

SEGMENT_SEPARATOR_PATTERN = re.compile(r"[,(]")


@dataclass(frozen=True)
class Candidate:
    """A food under one of its catalog names: "dried lentils" requires the modifier "dried"."""

    food: Food
    required_modifiers: frozenset[str]


def resolve_food(name: str) -> Food | None:
    """Return the food that accounts for every word of `name`, or None."""
    segments = SEGMENT_SEPARATOR_PATTERN.split(name)
    # "Rice, brown" and "rice (brown)" mean "brown rice".
    inverted_name = " ".join(reversed(segments))
    return _find_food(inverted_name) or _find_food(name) or _find_food_by_synonyms(segments)


def _find_food_by_synonyms(names: list[str]) -> Food | None:
    foods = {_find_food(name) for name in names}
    return foods.pop() if len(foods) == 1 else None


def _find_food(name: str) -> Food | None:
    return _build_name_index().get(normalize_name(name)) or _find_modified_food(name)


def _find_modified_food(name: str) -> Food | None:
    parsed_name = parse_name(name)
    candidates = [
        candidate
        for candidate in _build_base_index().get(parsed_name.base, [])
        if _accepts_modifiers(candidate, parsed_name.modifiers)
    ]
    if not candidates:
        return None
    return max(candidates, key=lambda candidate: len(candidate.required_modifiers)).food


def _accepts_modifiers(candidate: Candidate, modifiers: frozenset[str]) -> bool:
    requested_states = _get_states(modifiers)
    accepted_states = candidate.food.states | _get_states(candidate.required_modifiers)
    has_required_modifiers = candidate.required_modifiers <= modifiers | requested_states
    return has_required_modifiers and requested_states <= accepted_states


def _get_states(modifiers: frozenset[str]) -> set[str]:
    return {STATE_BY_WORD[word] for word in modifiers if word in STATE_BY_WORD}


@cache
def _build_name_index() -> dict[str, Food]:
    return {normalize_name(name): food for name, food in _list_catalog_names()}


@cache
def _build_base_index() -> dict[str, list[Candidate]]:
    candidates_by_base = defaultdict(list)
    for name, food in _list_catalog_names():
        parsed_name = parse_name(name)
        candidates_by_base[parsed_name.base].append(Candidate(food, parsed_name.modifiers))
    return dict(candidates_by_base)


def _list_catalog_names() -> list[tuple[str, Food]]:
    return [(name, food) for food in load_catalog().values() for name in (food.name, *food.aliases)]
