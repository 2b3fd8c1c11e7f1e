import pytest
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.posts.services import hide_post
from bellyleaf.posts.tests.factories import PostFactory, ReactionFactory
from bellyleaf.relationships.models import Block, Follow

ROLES = ["author", "follower", "stranger", "blocked", "blocking"]
ALLOWED_ROLES = {
    ("public", "visible"): {"author", "follower", "stranger"},
    ("followers", "visible"): {"author", "follower"},
    ("public", "hidden"): {"author"},
    ("followers", "hidden"): {"author"},
}


def assign_role(role, author, other_user):
    """Return the viewer that has `role` toward `author`."""
    match role:
        case "author":
            return author
        case "follower":
            Follow.objects.create(follower=other_user, followee=author)
        case "blocked":
            Block.objects.create(blocker=author, blocked=other_user)
        case "blocking":
            Block.objects.create(blocker=other_user, blocked=author)
    return other_user


def get_access_by_route(client, post):
    saving_user = ReactionFactory(post=post, kind="save").user
    post_path = f"/posts/{post.id}"

    def is_listed(path):
        return str(post.id) in client.get(path).text

    return {
        "feed": is_listed("/feed"),
        "search": is_listed(f"/posts?search={post.dish_name}"),
        "profile": is_listed(f"/users/{post.author_id}/posts"),
        "saved list": is_listed(f"/users/{saving_user.id}/posts?reaction=save"),
        "detail": client.get(post_path).status_code == 200,
        "photo": client.get(f"/media/{post.photo_id}").status_code == 200,
        "comment list": client.get(f"{post_path}/comments").status_code == 200,
        "new comment": client.post(f"{post_path}/comments", {"body": "Yum"}).status_code == 201,
        "new reaction": client.put(f"{post_path}/reactions/want").status_code == 204,
    }


def assert_access(client, post, is_allowed):
    access_by_route = get_access_by_route(client, post)
    assert access_by_route == dict.fromkeys(access_by_route, is_allowed)


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize(("visibility", "status"), ALLOWED_ROLES)
def test_every_route_applies_visibility(
    create_client, user, other_user, photo, role, visibility, status
):
    post = PostFactory(author=user, photo=photo, visibility=visibility, status=status)

    viewer = assign_role(role, user, other_user)

    assert_access(create_client(viewer), post, role in ALLOWED_ROLES[visibility, status])


@pytest.mark.parametrize("field_name", ["hidden_at", "deleted_at"])
def test_post_of_inactive_author_is_inaccessible(
    create_client, user, other_user, photo, field_name
):
    post = PostFactory(author=user, photo=photo)
    follower = assign_role("follower", user, other_user)

    User.objects.filter(id=user.id).update(**{field_name: timezone.now()})

    assert_access(create_client(follower), post, is_allowed=False)


def test_unfollowing_ends_access_to_followers_post(create_client, user, other_user, photo):
    post = PostFactory(author=user, photo=photo, visibility="followers")
    client = create_client(assign_role("follower", user, other_user))

    client.delete(f"/users/{user.id}/follow")

    assert_access(client, post, is_allowed=False)


def test_author_sees_status_of_hidden_post(api_client, user):
    post = PostFactory(author=user)

    hide_post(post.id)

    assert api_client.get(f"/posts/{post.id}").json()["status"] == "hidden"


def test_hidden_user_sees_own_post_as_hidden(api_client, user):
    post = PostFactory(author=user)

    User.objects.filter(id=user.id).update(hidden_at=timezone.now())

    assert api_client.get(f"/posts/{post.id}").json()["status"] == "hidden"
