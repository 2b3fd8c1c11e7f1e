from bellyleaf.common.errors import ApiError


class HandleMismatchError(ApiError):
    default_code = "handle_mismatch"
    default_detail = "handle must equal the handle of the signed-in user."
