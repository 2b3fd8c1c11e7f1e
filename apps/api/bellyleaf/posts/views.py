from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.pagination import CURSOR_PARAMETER
from bellyleaf.common.serializers import SearchQuerySerializer, validate_input
from bellyleaf.common.timezones import get_timezone_offset
from bellyleaf.posts import services
from bellyleaf.posts.models import ReactionKind
from bellyleaf.posts.pages import (
    get_comment_page,
    get_feed_page,
    get_search_page,
    get_serialized_post,
    get_user_post_page,
)
from bellyleaf.posts.selectors import get_meal_post_id
from bellyleaf.posts.serializers import (
    CommentInputSerializer,
    CommentPageSerializer,
    CommentSerializer,
    MealPostSerializer,
    PostInputSerializer,
    PostPageSerializer,
    PostSerializer,
    UserPostsQuerySerializer,
)

KIND_PARAMETER = OpenApiParameter("kind", str, OpenApiParameter.PATH, enum=ReactionKind.values)


class FeedView(APIView):
    @extend_schema(
        operation_id="getFeed", parameters=[CURSOR_PARAMETER], responses=PostPageSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(get_feed_page(get_request_user(request), request))


class PostListView(APIView):
    @extend_schema(
        operation_id="searchPosts",
        parameters=[SearchQuerySerializer, CURSOR_PARAMETER],
        responses=PostPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(SearchQuerySerializer, request.query_params)
        return Response(get_search_page(get_request_user(request), request, query["search"]))

    @extend_schema(
        operation_id="publishPost",
        description="If the meal has a post, updates its caption and visibility with status 200.",
        request=PostInputSerializer,
        responses={200: PostSerializer, 201: PostSerializer},
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        post, is_created = services.publish_post(
            user,
            timezone_offset=get_timezone_offset(request),
            **validate_input(PostInputSerializer, request.data),
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(get_serialized_post(user, post.id), status=status_code)


class PostView(APIView):
    @extend_schema(operation_id="getPost", responses=PostSerializer)
    def get(self, request: Request, post_id: UUID) -> Response:
        return Response(get_serialized_post(get_request_user(request), post_id))

    @extend_schema(operation_id="deletePost", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        services.delete_post(get_request_user(request), post_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class UserPostListView(APIView):
    @extend_schema(
        operation_id="listUserPosts",
        parameters=[UserPostsQuerySerializer, CURSOR_PARAMETER],
        responses=PostPageSerializer,
    )
    def get(self, request: Request, user_id: UUID) -> Response:
        kind = validate_input(UserPostsQuerySerializer, request.query_params).get("reaction")
        return Response(get_user_post_page(get_request_user(request), request, user_id, kind))


class MealPostView(APIView):
    @extend_schema(
        operation_id="getMealPost",
        description="`postId` is null unless the caller owns the meal and has posted it.",
        responses=MealPostSerializer,
    )
    def get(self, request: Request, meal_id: UUID) -> Response:
        post_id = get_meal_post_id(get_request_user(request), meal_id)
        return Response(MealPostSerializer({"post_id": post_id}).data)


@extend_schema(parameters=[KIND_PARAMETER], request=None, responses={204: None})
class ReactionView(APIView):
    throttle_scope = "reactions"

    @extend_schema(operation_id="addReaction")
    def put(self, request: Request, post_id: UUID, kind: ReactionKind) -> Response:
        services.add_reaction(get_request_user(request), post_id, kind)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="removeReaction")
    def delete(self, request: Request, post_id: UUID, kind: ReactionKind) -> Response:
        services.remove_reaction(get_request_user(request), post_id, kind)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommentListView(APIView):
    throttle_scope = "comments"

    @extend_schema(
        operation_id="listComments",
        description="Newest first.",
        parameters=[CURSOR_PARAMETER],
        responses=CommentPageSerializer,
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        page = get_comment_page(get_request_user(request), request, post_id)
        return Response(CommentPageSerializer(page).data)

    @extend_schema(
        operation_id="createComment",
        request=CommentInputSerializer,
        responses={201: CommentSerializer},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        body = validate_input(CommentInputSerializer, request.data)["body"]
        comment = services.create_comment(get_request_user(request), post_id, body)
        return Response(CommentSerializer(comment).data, status=status.HTTP_201_CREATED)


class CommentView(APIView):
    @extend_schema(operation_id="deleteComment", responses={204: None})
    def delete(self, request: Request, comment_id: UUID) -> Response:
        services.delete_comment(get_request_user(request), comment_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
