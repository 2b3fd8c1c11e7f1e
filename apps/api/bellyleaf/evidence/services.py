from dataclasses import dataclass

from django.db import models, transaction
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.common.timezones import to_local_date
from bellyleaf.evidence.generation import generate_explanation_text
from bellyleaf.evidence.models import EvidenceEntry
from bellyleaf.evidence.selectors import get_evidence_entry
from bellyleaf.quotas.models import LimitType
from bellyleaf.quotas.services import commit_reservation, reserve_usage


class TextSource(models.TextChoices):
    MODEL = "model"
    REGISTRY = "registry"


@dataclass(frozen=True)
class ExplanationResult:
    text: str | None
    text_source: TextSource | None
    evidence: EvidenceEntry | None


def explain_ingredient(user: User, ingredient_key: str, timezone_offset: int) -> ExplanationResult:
    """Increment usage only for new model text. Raise `QuotaExceededError` at the limit."""
    entry = get_evidence_entry(ingredient_key)
    if entry is None:
        return ExplanationResult(text=None, text_source=None, evidence=None)

    local_date = to_local_date(timezone.now(), timezone_offset)
    explanation = user.explanations.filter(entry=entry, local_date=local_date).first()
    if explanation:
        return ExplanationResult(explanation.text, TextSource.MODEL, entry)

    with reserve_usage(user, LimitType.EXPLANATIONS, timezone_offset) as reservation:
        text = generate_explanation_text(entry)
        if text is None:
            return ExplanationResult(entry.summary, TextSource.REGISTRY, entry)

        with transaction.atomic():
            # A parallel request may have stored and counted this explanation meanwhile.
            explanation, is_created = user.explanations.get_or_create(
                entry=entry,
                local_date=local_date,
                defaults={"ingredient_key": ingredient_key, "text": text},
            )
            if is_created:
                commit_reservation(reservation)
    return ExplanationResult(explanation.text, TextSource.MODEL, entry)
