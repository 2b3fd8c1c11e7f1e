from bellyleaf.evidence.models import EvidenceEntry, EvidenceIngredient


def get_evidence_entry(ingredient_key: str) -> EvidenceEntry | None:
    return EvidenceEntry.objects.filter(ingredients__ingredient_key=ingredient_key).first()


def get_registered_ingredient_keys() -> list[str]:
    return sorted(EvidenceIngredient.objects.values_list("ingredient_key", flat=True))
