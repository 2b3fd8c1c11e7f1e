from typing import Any

from rest_framework import serializers

from bellyleaf.billing.models import Store
from bellyleaf.common.serializers import CamelCaseSerializer

MAX_PURCHASE_TOKEN_LENGTH = 16_000


class PurchaseInputSerializer(CamelCaseSerializer):
    store = serializers.ChoiceField(Store.choices)
    token = serializers.RegexField(
        r"^[!-~]+$",
        max_length=MAX_PURCHASE_TOKEN_LENGTH,
        help_text="The App Store's signed transaction, or Google Play's purchase token.",
    )


class AppStoreNotificationSerializer(CamelCaseSerializer):
    signed_payload = serializers.CharField()


class PubSubMessageSerializer(CamelCaseSerializer):
    message_id = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # As a class attribute, this field would conflict with the type of `Serializer.data`.
        return {**super().get_fields(), "data": serializers.CharField()}


class GooglePlayNotificationSerializer(CamelCaseSerializer):
    message = PubSubMessageSerializer()
