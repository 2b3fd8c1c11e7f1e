from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.accounts.models import User
from bellyleaf.accounts.search import search_users
from bellyleaf.common.pagination import CURSOR_PARAMETER, Page, get_page
from bellyleaf.common.serializers import SearchQuerySerializer, validate_input
from bellyleaf.profiles.selectors import (
    get_incoming_follows,
    get_outgoing_follows,
    get_profile,
    get_profile_summaries,
    get_suggested_users,
)
from bellyleaf.profiles.serializers import ProfileSerializer, ProfileSummaryPageSerializer
from bellyleaf.relationships.selectors import get_visible_users


def create_page_response(viewer: User, users: list[User], next_cursor: str | None) -> Response:
    page = Page(get_profile_summaries(viewer, users), next_cursor)
    return Response(ProfileSummaryPageSerializer(page).data)


class UserProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        return Response(ProfileSerializer(get_profile(get_request_user(request), user_id)).data)


class FollowerListView(APIView):
    @extend_schema(
        operation_id="listFollowers",
        parameters=[CURSOR_PARAMETER],
        responses=ProfileSummaryPageSerializer,
    )
    def get(self, request: Request, user_id: UUID) -> Response:
        viewer = get_request_user(request)
        page = get_page(get_incoming_follows(viewer, user_id), request)
        followers = [follow.follower for follow in page.results]
        return create_page_response(viewer, followers, page.next_cursor)


class FollowingListView(APIView):
    @extend_schema(
        operation_id="listFollowing",
        parameters=[CURSOR_PARAMETER],
        responses=ProfileSummaryPageSerializer,
    )
    def get(self, request: Request, user_id: UUID) -> Response:
        viewer = get_request_user(request)
        page = get_page(get_outgoing_follows(viewer, user_id), request)
        followees = [follow.followee for follow in page.results]
        return create_page_response(viewer, followees, page.next_cursor)


class SuggestedUserListView(APIView):
    @extend_schema(operation_id="listSuggestedUsers", responses=ProfileSummaryPageSerializer)
    def get(self, request: Request) -> Response:
        viewer = get_request_user(request)
        return create_page_response(viewer, get_suggested_users(viewer), next_cursor=None)


class UserSearchView(APIView):
    @extend_schema(
        operation_id="searchUsers",
        parameters=[SearchQuerySerializer],
        responses=ProfileSummaryPageSerializer,
    )
    def get(self, request: Request) -> Response:
        viewer = get_request_user(request)
        query = validate_input(SearchQuerySerializer, request.query_params)
        users = search_users(get_visible_users(viewer), query["search"])
        return create_page_response(viewer, users, next_cursor=None)
