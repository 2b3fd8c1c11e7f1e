"""Word-prefix search over handles and display names, ignoring case, accents and punctuation."""

from collections.abc import Sequence

from django.db.models import Exists, OuterRef, QuerySet

from bellyleaf.accounts.models import User, UserSearchWord
from bellyleaf.common.text import get_prefix_range, split_search_terms, split_words

MAX_MATCH_COUNT = 30
MAX_COUNTED_WORDS = 500


def index_users(users: Sequence[User]) -> None:
    """Replace the search words of `users`."""
    UserSearchWord.objects.filter(user__in=users).delete()
    UserSearchWord.objects.bulk_create(word for user in users for word in _build_words(user))


def search_users(users: QuerySet[User], text: str) -> list[User]:
    """Return the first `users` in which every term of `text` starts a word.

    The order equals that of the word index, so the scan ends after `MAX_MATCH_COUNT` matches. It
    puts an exact handle first, then exact words, then longer words.
    """
    terms = split_search_terms(text)
    if not terms:
        return []
    if len(terms) > 1:
        terms.sort(key=lambda term: _get_matching_words(term)[:MAX_COUNTED_WORDS].count())

    rarest_term, *other_terms = terms
    users = users.filter(search_words__word__range=get_prefix_range(rarest_term))
    for term in other_terms:
        users = users.filter(Exists(_get_matching_words(term).filter(user=OuterRef("id"))))
    matches = users.order_by("search_words__word", "-search_words__is_handle")[:MAX_MATCH_COUNT]
    return list(dict.fromkeys(matches))


def _get_matching_words(term: str) -> QuerySet[UserSearchWord]:
    return UserSearchWord.objects.filter(word__range=get_prefix_range(term))


def _build_words(user: User) -> list[UserSearchWord]:
    handle = (user.handle or "").lower()
    words = split_words(f"{handle} {handle.replace('_', ' ')} {user.display_name}")
    return [UserSearchWord(user=user, word=word, is_handle=word == handle) for word in words]
