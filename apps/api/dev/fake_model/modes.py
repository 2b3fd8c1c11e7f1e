"""The fake model server's behavior, stored in a file that the API process writes."""

from enum import StrEnum
from pathlib import Path

from django.conf import settings


class ModelMode(StrEnum):
    NORMAL = "normal"
    SLOW = "slow"
    UNREACHABLE = "unreachable"
    REFUSING = "refusing"
    MALFORMED = "malformed"
    NO_FOOD = "noFood"


def get_model_mode() -> ModelMode:
    mode_path = _get_mode_path()
    return ModelMode(mode_path.read_text()) if mode_path.exists() else ModelMode.NORMAL


def set_model_mode(mode: str) -> None:
    _get_mode_path().write_text(mode)


def _get_mode_path() -> Path:
    return settings.DATA_DIRECTORY / "model-mode"
