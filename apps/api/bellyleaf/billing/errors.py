from rest_framework import status

from bellyleaf.common.errors import ApiError


class InvalidStoreDataError(ApiError):
    default_code = "store_data_invalid"


class PurchaseInUseError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "purchase_in_use"
    default_detail = "The purchase belongs to another account."


class StoreNotConfiguredError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "store_not_configured"


class StoreUnreachableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "store_unreachable"
