from rest_framework import status

from bellyleaf.common.errors import ApiError


class InvalidCodeError(ApiError):
    default_code = "code_invalid"
    default_detail = "code does not match the latest code sent to email."


class ExpiredCodeError(ApiError):
    default_code = "code_expired"
    default_detail = "email has no active code: it expired, was used or has no attempts left."


class EmailDeliveryError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "email_delivery_failed"


class InvalidAppleTokenError(ApiError):
    default_code = "apple_token_invalid"


class AppleUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "apple_unavailable"


class AccountDeletedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "account_deleted"
    default_detail = "The account was deleted during sign-in. The next sign-in creates a new one."


class HandleTakenError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "handle_taken"


class SetupRequiredError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "setup_required"
    default_detail = "This route requires a profile; call PUT /me/profile first."
