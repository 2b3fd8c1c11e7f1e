from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.pagination import CURSOR_PARAMETER, Page, get_page
from bellyleaf.relationships.selectors import get_outgoing_blocks
from bellyleaf.relationships.serializers import BlockedUserPageSerializer
from bellyleaf.relationships.services import block_user, follow_user, unblock_user, unfollow_user


class FollowView(APIView):
    throttle_scope = "follows"

    @extend_schema(operation_id="followUser", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        follow_user(get_request_user(request), user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unfollowUser", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        unfollow_user(get_request_user(request), user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BlockView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        block_user(get_request_user(request), user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        unblock_user(get_request_user(request), user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BlockedUserListView(APIView):
    @extend_schema(
        operation_id="listBlockedUsers",
        parameters=[CURSOR_PARAMETER],
        responses=BlockedUserPageSerializer,
    )
    def get(self, request: Request) -> Response:
        block_page = get_page(get_outgoing_blocks(get_request_user(request)), request)
        users = [block.blocked for block in block_page.results]
        return Response(BlockedUserPageSerializer(Page(users, block_page.next_cursor)).data)
