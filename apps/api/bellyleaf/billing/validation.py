"""Checks that both stores share."""

from collections.abc import Collection
from typing import Any, Self

from django.conf import settings
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from bellyleaf.billing.errors import InvalidStoreDataError, StoreNotConfiguredError


class StorePayload(BaseModel):
    """The fields that the server reads from one of a store's camelCase JSON objects."""

    model_config = ConfigDict(alias_generator=to_camel)

    @classmethod
    def parse_data(cls, data: Any) -> Self:
        try:
            return cls.model_validate(data)
        except ValidationError as error:
            # pydantic's own message quotes the input, which can contain a purchase token.
            paths = [".".join(map(str, detail["loc"])) for detail in error.errors()]
            raise InvalidStoreDataError(f"{cls.__name__} has invalid fields: {paths}.") from None


def require_settings(*names: str) -> None:
    if missing_names := [name for name in names if not getattr(settings, name)]:
        raise StoreNotConfiguredError(f"The server has no value for {', '.join(missing_names)}.")


def require_value(name: str, value: object, allowed_values: Collection[object]) -> None:
    if value not in allowed_values:
        raise InvalidStoreDataError(f"{name} must be one of {allowed_values}, got {value!r}.")
