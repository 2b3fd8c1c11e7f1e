"""Asserts SQLite's query plans, because the test tables are too small to reveal a scan by time."""

from uuid import uuid4

from bellyleaf.posts.search import search_posts
from bellyleaf.posts.selectors import get_visible_posts


def explain_page(queryset):
    return queryset.order_by("-created_at", "-id")[:21].explain()


def test_feed_reads_posts_in_index_order(user):
    plan = explain_page(get_visible_posts(user))

    assert "USING INDEX post_feed_index" in plan
    assert "TEMP B-TREE" not in plan


def test_profile_reads_posts_in_index_order(user, other_user):
    plan = explain_page(get_visible_posts(user).filter(author=other_user))

    assert "USING INDEX post_author_index" in plan
    assert "TEMP B-TREE" not in plan


def test_photo_access_scans_no_table(user):
    plan = get_visible_posts(user).filter(photo_id=uuid4()).explain()

    assert "SCAN" not in plan


def test_search_for_rare_term_scans_no_table(user):
    plan = explain_page(search_posts(get_visible_posts(user), "kimchi"))

    assert "SCAN" not in plan
