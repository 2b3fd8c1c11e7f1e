from rest_framework import status

from bellyleaf.common.errors import ApiError


class InferenceError(ApiError):
    status_code: int = status.HTTP_502_BAD_GATEWAY


class ModelTimeoutError(InferenceError):
    status_code = status.HTTP_504_GATEWAY_TIMEOUT
    default_code = "model_timeout"


class ModelUnreachableError(InferenceError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "model_unreachable"


class ModelRefusedError(InferenceError):
    default_code = "model_refused"


class MalformedReplyError(InferenceError):
    default_code = "model_reply_malformed"
