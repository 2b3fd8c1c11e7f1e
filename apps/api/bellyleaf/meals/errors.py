from rest_framework import status

from bellyleaf.common.errors import ApiError


class NoFoodError(ApiError):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "no_food"
    default_detail = "The model's reply has an empty ingredients list."


class ConcurrentAnalysisError(ApiError):
    """Raised with the failure code of the parallel request that made the model call."""

    status_code = status.HTTP_502_BAD_GATEWAY
    default_detail = "The same analysis failed in a parallel request."

    def __init__(self, failure_code: str) -> None:
        self.default_code = failure_code
        super().__init__()


class AnalysisNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "analysis_not_found"
    default_detail = "analysisId does not identify a finished photo analysis of this user."
