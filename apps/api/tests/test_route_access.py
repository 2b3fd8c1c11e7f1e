import re
from uuid import uuid4

from django.urls import URLResolver, get_resolver

from bellyleaf.accounts.tests.factories import UserFactory

PUBLIC_ROUTES = {
    "auth/apple",
    "auth/email/request",
    "auth/email/verify",
    "billing/app-store/notifications",
    "billing/google-play/notifications",
    "health",
}
ROUTES_BEFORE_SETUP = {
    "auth/refresh",
    "auth/sign-out",
    "me",
    "me/profile",
    "media",
    "media/<uuid:key>",
}
METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"]


def list_routes(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from (f"{pattern.pattern}{route}" for route in list_routes(pattern.url_patterns))
        else:
            yield str(pattern.pattern)


def build_path(route):
    return "/" + re.sub(r"<uuid:\w+>", str(uuid4()), route).replace("<reaction_kind:kind>", "save")


def find_routes_without_error(get_client, error_code):
    """Return each route on which at least one method does not return `error_code`."""
    return {
        route
        for route in list_routes(get_resolver().url_patterns)
        for method in METHODS
        if f'"code":"{error_code}"' not in get_client().generic(method, build_path(route)).text
    }


def test_only_allowlisted_routes_are_public(anonymous_client):
    assert find_routes_without_error(lambda: anonymous_client, "unauthenticated") == PUBLIC_ROUTES


def test_only_allowlisted_routes_work_before_profile_setup(create_client):
    user = UserFactory(is_new=True)

    # Each request needs a new session, because one of them signs out.
    routes = find_routes_without_error(lambda: create_client(user), "setup_required")

    assert routes == PUBLIC_ROUTES | ROUTES_BEFORE_SETUP


def test_production_process_has_no_dev_route(api_process):
    production_routes = set(list_routes(get_resolver("config.urls").url_patterns))
    dev_routes = set(list_routes(get_resolver("dev.urls").url_patterns)) - production_routes

    responses = [api_process.client.post(build_path(route)) for route in dev_routes]

    assert {response.status_code for response in responses} == {404}
