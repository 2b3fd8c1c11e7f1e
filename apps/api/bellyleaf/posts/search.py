"""Word-prefix search over dish and ingredient names, ignoring case, accents and plurals."""

import re
from collections.abc import Iterable
from typing import Any

from django.db.models import QuerySet

from bellyleaf.common.text import get_prefix_range, split_search_terms, split_words
from bellyleaf.posts.models import Post, PostSearchWord

MAX_INDEXED_MATCH_COUNT = 5000
MAX_CANDIDATE_COUNT = 300
# Without its ending, a term is a prefix of the singular and the plural: berr, tomato, peach, egg.
INFLECTION_PATTERN = re.compile(r"((?<=rr)(y|ies)|(?<=o)es|(?<=[cs]h)es|(?<=\w\w[^s])s)$")


def build_search_text(names: Iterable[str]) -> str:
    """Precede each word with a space, so that a word prefix is a substring match."""
    return "".join(f" {word}" for word in split_words(" ".join(names)))


def index_posts(posts: Iterable[Post]) -> None:
    PostSearchWord.objects.bulk_create(
        PostSearchWord(post=post, word=word) for post in posts for word in post.search_text.split()
    )


def search_posts(posts: QuerySet[Post, Any], text: str) -> QuerySet[Post, Any]:
    """Keep the posts in which every term of `text` starts a word.

    Frequent matches fill a page after a short newest-first scan. Rare matches would need a scan of
    every post, so the word index supplies their few candidates instead.
    """
    terms = [INFLECTION_PATTERN.sub("", term) for term in split_search_terms(text)]
    if not terms:
        return posts.none()

    for term in terms:
        posts = posts.filter(search_text__contains=f" {term}")
    candidate_ids = _find_candidate_ids(terms)
    return posts if candidate_ids is None else posts.filter(id__in=candidate_ids)


def _find_candidate_ids(terms: list[str]) -> QuerySet[PostSearchWord, Any] | None:
    """Return the posts that match every infrequent term, or None if they are too many to sort."""
    term_matches = [
        PostSearchWord.objects.filter(word__range=get_prefix_range(term)).values("post_id")
        for term in terms
    ]
    infrequent_matches = [ids for ids in term_matches if not ids[MAX_INDEXED_MATCH_COUNT:].exists()]
    if not infrequent_matches:
        return None
    candidate_ids = infrequent_matches[0].intersection(*infrequent_matches[1:])
    return candidate_ids if candidate_ids.count() <= MAX_CANDIDATE_COUNT else None
