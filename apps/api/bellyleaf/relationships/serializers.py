from bellyleaf.accounts.serializers import UserSummarySerializer
from bellyleaf.common.pagination import PageSerializer


class BlockedUserPageSerializer(PageSerializer):
    results = UserSummarySerializer(many=True)
