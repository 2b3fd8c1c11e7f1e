from datetime import UTC, date, datetime
from functools import cache
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from pydantic.alias_generators import to_camel
from rest_framework import serializers

MIN_TIMEZONE_OFFSET = -720
MAX_TIMEZONE_OFFSET = 840
MIN_ENTRY_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_ENTRY_TIME = datetime(2100, 1, 1, tzinfo=UTC)
MAX_DATE_RANGE_DAYS = 366
MAX_SEARCH_LENGTH = 100

# `get_fields` runs on each request, and `to_camel` applies several regular expressions.
_to_camel_case = cache(to_camel)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Exposes snake_case fields under camelCase names.

    `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
    """

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            camel_case_name = _to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif camel_case_name != name:
                field.source = field.source or name
            renamed_fields[camel_case_name] = field
        return renamed_fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    pass


def validate_input(serializer_class: type[CamelCaseSerializer], data: Any) -> dict[str, Any]:
    """Return `data` validated and keyed in snake_case, or raise `ValidationError`."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class TimezoneOffsetField(serializers.IntegerField):
    """Minutes east of UTC."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=MIN_TIMEZONE_OFFSET, max_value=MAX_TIMEZONE_OFFSET, **kwargs)


class EntryTimeField(serializers.DateTimeField):
    """An instant in a range where date arithmetic cannot overflow."""

    default_validators = [MinValueValidator(MIN_ENTRY_TIME), MaxValueValidator(MAX_ENTRY_TIME)]


class EntryDateField(serializers.DateField):
    default_validators = [
        MinValueValidator(MIN_ENTRY_TIME.date()),
        MaxValueValidator(MAX_ENTRY_TIME.date()),
    ]


class DateRangeQuerySerializer(CamelCaseSerializer):
    start_date = EntryDateField(help_text="First local date, inclusive.")
    end_date = EntryDateField(help_text="Last local date, inclusive.")

    def validate(self, attrs: dict[str, date]) -> dict[str, date]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if not 1 <= day_count <= MAX_DATE_RANGE_DAYS:
            message = f"The range must cover 1 to {MAX_DATE_RANGE_DAYS} days, got {day_count}."
            raise serializers.ValidationError({"endDate": message})
        return attrs


class OptionalDateRangeQuerySerializer(DateRangeQuerySerializer):
    start_date = EntryDateField(required=False, help_text="First local date, inclusive.")
    end_date = EntryDateField(required=False, help_text="Last local date, inclusive.")

    def validate(self, attrs: dict[str, date]) -> dict[str, date]:
        if len(attrs) == 1:
            raise serializers.ValidationError("startDate and endDate must be given together.")
        return super().validate(attrs) if attrs else attrs


class SearchQuerySerializer(CamelCaseSerializer):
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH)
