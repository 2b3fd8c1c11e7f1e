from rest_framework import status

from bellyleaf.common.errors import ApiError


class PremiumRequiredError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "premium_required"
    default_detail = "The detailed report requires plan premium."
