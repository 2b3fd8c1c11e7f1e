import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from bellyleaf.accounts.search import MAX_MATCH_COUNT
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.profiles.tests.support import get_handles, parametrize_invisibility
from tests.support import get_table_scans


def search_handles(client, text):
    return get_handles(client.get("/users", {"search": text}))


@pytest.mark.parametrize(
    "text",
    ["zoe_cooks", "@ZOE_c", "cooks", "zoë", "ZOE", "muller", "Mü", "søren", "soren", " mul  zo "],
)
def test_search_matches_word_prefix_of_handle_or_name(api_client, text):
    UserFactory(handle="Zoe_Cooks", display_name="Zoë Müller-Sørensen")

    assert search_handles(api_client, text) == ["Zoe_Cooks"]


def test_search_matches_non_latin_name(api_client):
    UserFactory(handle="tanaka", display_name="田中 花子")

    assert search_handles(api_client, "花") == ["tanaka"]


@pytest.mark.parametrize("text", ["ina", "mina lee", "@", "%", "m_na", "🥦"])
def test_search_without_match_is_empty(api_client, text):
    UserFactory(handle="mina", display_name="Mina Park")

    assert search_handles(api_client, text) == []


def test_exact_handle_precedes_equal_names(api_client):
    UserFactory.create_batch(MAX_MATCH_COUNT, display_name="Mina")
    UserFactory(handle="mina")

    handles = search_handles(api_client, "mina")

    assert (handles[0], len(handles)) == ("mina", MAX_MATCH_COUNT)


def test_profile_update_replaces_search_words(api_client):
    profile = {"handle": "cook", "disclaimerAccepted": True}
    api_client.put("/me/profile", {**profile, "displayName": "Mina"})

    api_client.put("/me/profile", {**profile, "displayName": "Theo"})

    assert (search_handles(api_client, "mina"), search_handles(api_client, "theo")) == (
        [],
        ["cook"],
    )


@parametrize_invisibility
def test_search_omits_invisible_users(api_client, user, make_invisible):
    make_invisible(user, UserFactory(handle="mina"))

    assert search_handles(api_client, "mina") == []


@pytest.mark.parametrize("text", ["", "a" * 101, "a\x00"])
def test_invalid_search_text_is_rejected(api_client, text):
    response = api_client.get("/users", {"search": text})

    assert response.status_code == 400


def test_query_count_is_constant(api_client, django_assert_num_queries):
    UserFactory.create_batch(10, display_name="Mina Park")

    with django_assert_num_queries(4):
        search_handles(api_client, "mina")


def test_search_neither_scans_nor_sorts_a_table(api_client):
    with CaptureQueriesContext(connection) as queries:
        search_handles(api_client, "mina park")

    with connection.cursor() as cursor:
        steps = cursor.execute(f"EXPLAIN QUERY PLAN {queries[-1]['sql']}").fetchall()
    query_plan = "\n".join(str(step) for step in steps)

    assert "user_search_word_index" in query_plan
    assert get_table_scans(query_plan) == []
    assert "TEMP B-TREE" not in query_plan
