"""Copies the files in `data/` into the registry tables."""

import csv
import tomllib
from pathlib import Path
from typing import Any

from django.apps.registry import Apps

from bellyleaf.evidence.models import EvidenceLevel, StudyDesign

DATA_DIRECTORY = Path(__file__).parent / "data"


def grade_evidence(benefit_study_design: str | None) -> EvidenceLevel:
    """Grade an entry by the design of the best study that found a benefit of the food itself."""
    if benefit_study_design in (StudyDesign.META_ANALYSIS, StudyDesign.SYSTEMATIC_REVIEW):
        return EvidenceLevel.STRONG
    if benefit_study_design == StudyDesign.RANDOMIZED_TRIAL:
        return EvidenceLevel.MODERATE
    return EvidenceLevel.LIMITED


def read_entries() -> dict[str, dict[str, Any]]:
    return tomllib.loads((DATA_DIRECTORY / "entries.toml").read_text(encoding="utf-8"))


def load_registry(apps: Apps, schema_editor: object = None) -> None:
    """Make the tables equal to the files. The signature is that of a `RunPython` operation."""
    _load_citations(apps)
    _load_entries(apps)


def _load_citations(apps: Apps) -> None:
    citations = apps.get_model("evidence", "Citation").objects
    with (DATA_DIRECTORY / "citations.csv").open(encoding="utf-8", newline="") as citations_file:
        rows = list(csv.DictReader(citations_file))

    citations.exclude(key__in=[row["key"] for row in rows]).delete()
    for row in rows:
        citations.update_or_create(key=row["key"], defaults=row)


def _load_entries(apps: Apps) -> None:
    entries = apps.get_model("evidence", "EvidenceEntry").objects
    citations = apps.get_model("evidence", "Citation").objects
    study_designs = dict(citations.values_list("key", "study_design"))
    records = read_entries()

    apps.get_model("evidence", "EvidenceIngredient").objects.all().delete()
    entries.exclude(id__in=records).delete()
    for entry_id, record in records.items():
        benefit_study_design = study_designs.get(record.get("benefit_citation", ""))
        entry, _ = entries.update_or_create(
            id=entry_id,
            defaults={
                "name": record["name"],
                "summary": record["summary"],
                "mechanisms": record["mechanisms"],
                "cautions": record["cautions"],
                "evidence_level": grade_evidence(benefit_study_design),
            },
        )
        entry.citations.set(record["citations"])
        for ingredient_key in record["ingredient_keys"]:
            entry.ingredients.create(ingredient_key=ingredient_key)
