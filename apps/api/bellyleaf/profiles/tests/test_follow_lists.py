import pytest

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.common.pagination import PAGE_SIZE
from bellyleaf.profiles.tests.support import get_handles, parametrize_invisibility
from bellyleaf.relationships.tests.factories import FollowFactory


@pytest.fixture(params=["followers", "following"])
def list_path(request, other_user):
    return f"/users/{other_user.id}/{request.param}"


@pytest.fixture
def create_members(list_path, other_user):
    """Return a function that adds users to the list and returns them in list order."""

    def create_list_members(member_count):
        members = UserFactory.create_batch(member_count)
        for member in reversed(members):
            if list_path.endswith("/followers"):
                FollowFactory(follower=member, followee=other_user)
            else:
                FollowFactory(follower=other_user, followee=member)
        return members

    return create_list_members


def test_pages_list_latest_follow_first(api_client, list_path, create_members):
    expected_handles = [member.handle for member in create_members(PAGE_SIZE + 1)]

    first_page = api_client.get(list_path)
    second_page = api_client.get(list_path, {"cursor": first_page.json()["nextCursor"]})

    assert get_handles(first_page) + get_handles(second_page) == expected_handles


def test_rows_have_only_public_fields(api_client, list_path, create_members):
    create_members(1)

    [row] = api_client.get(list_path).json()["results"]

    assert set(row) == {"id", "handle", "displayName", "avatarKey", "isFollowing"}


def test_rows_report_follows_of_viewer(api_client, user, list_path, create_members):
    followed_member, _ = create_members(2)
    FollowFactory(follower=user, followee=followed_member)

    rows = api_client.get(list_path).json()["results"]

    assert [row["isFollowing"] for row in rows] == [True, False]


@parametrize_invisibility
def test_list_omits_invisible_users(api_client, user, list_path, create_members, make_invisible):
    visible_member, invisible_member = create_members(2)
    make_invisible(user, invisible_member)

    response = api_client.get(list_path)

    assert get_handles(response) == [visible_member.handle]


def test_query_count_is_constant(api_client, list_path, create_members, django_assert_num_queries):
    create_members(PAGE_SIZE)

    with django_assert_num_queries(5):
        api_client.get(list_path)
