"""Asserts SQLite's query plans, because the test tables are too small to reveal a scan by time."""

from uuid import uuid4

import pytest

from bellyleaf.common.expressions import bind_viewer
from bellyleaf.posts.rows import get_post_rows
from bellyleaf.posts.search import search_posts
from bellyleaf.posts.selectors import get_visible_posts
from tests.support import get_table_scans


@pytest.fixture
def post_rows(user):
    with bind_viewer(user.id):
        yield get_post_rows()


def explain_page(queryset):
    return queryset.order_by("-created_at", "-id")[:21].explain()


def test_feed_reads_posts_in_index_order(post_rows):
    plan = explain_page(post_rows)

    assert "USING INDEX post_feed_index" in plan
    assert "TEMP B-TREE" not in plan


def test_profile_reads_posts_in_index_order(post_rows, other_user):
    plan = explain_page(post_rows.filter(author=other_user))

    assert "USING INDEX post_author_index" in plan
    assert "TEMP B-TREE" not in plan


def test_photo_access_scans_no_table(user):
    plan = get_visible_posts(user).filter(photo_id=uuid4()).explain()

    assert get_table_scans(plan) == []


def test_post_with_counts_scans_no_table(post_rows):
    plan = post_rows.filter(id=uuid4()).explain()

    assert get_table_scans(plan) == []


def test_search_for_rare_term_scans_no_table(post_rows):
    plan = explain_page(search_posts(post_rows, "kimchi"))

    assert get_table_scans(plan) == []
