from bellyleaf.common.errors import ApiError


class SelfRelationshipError(ApiError):
    default_code = "self_relationship"
    default_detail = "user_id must differ from the id of the authenticated user."
