from bellyleaf.common.errors import ApiError


class SelfReportError(ApiError):
    default_code = "self_report"
    default_detail = "targetId must not identify the caller or the caller's own content."
