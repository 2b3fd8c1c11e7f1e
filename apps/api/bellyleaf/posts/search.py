"""Word-prefix search over dish and ingredient names, ignoring case and accents."""

from collections.abc import Iterable
from typing import Any

from django.db.models import QuerySet

from bellyleaf.common.text import get_prefix_range, split_search_terms, split_words
from bellyleaf.posts.models import Post, PostSearchWord

RARE_TERM_MATCH_LIMIT = 500


def build_search_text(names: Iterable[str]) -> str:
    """Precede each word with a space, so that a word prefix is a substring match."""
    return "".join(f" {word}" for word in split_words(" ".join(names)))


def index_posts(posts: Iterable[Post]) -> None:
    PostSearchWord.objects.bulk_create(
        PostSearchWord(post=post, word=word) for post in posts for word in post.search_text.split()
    )


def search_posts(posts: QuerySet[Post, Any], text: str) -> QuerySet[Post, Any]:
    """Keep the posts in which every term of `text` starts a word.

    A frequent term fills a page after a short newest-first scan. A rare term would scan the whole
    table, so the word index supplies its few candidates instead.
    """
    terms = split_search_terms(text)
    if not terms:
        return posts.none()

    for term in terms:
        posts = posts.filter(search_text__contains=f" {term}")
        matches = PostSearchWord.objects.filter(word__range=get_prefix_range(term))
        if not matches[RARE_TERM_MATCH_LIMIT:].exists():
            posts = posts.filter(id__in=matches.values("post_id"))
    return posts
