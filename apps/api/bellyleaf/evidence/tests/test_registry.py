import pytest
from django.apps import apps

from bellyleaf.evidence.claims import contains_medical_claim
from bellyleaf.evidence.models import EvidenceEntry
from bellyleaf.evidence.registry import grade_evidence, load_registry, read_entries
from bellyleaf.evidence.selectors import get_evidence_entry, get_registered_ingredient_keys
from bellyleaf.ingredients.catalog import load_catalog
from bellyleaf.ingredients.resolver import resolve_food

pytestmark = pytest.mark.django_db


def test_migrations_load_at_least_50_entries():
    assert EvidenceEntry.objects.count() >= 50


def test_every_entry_has_a_citation():
    assert list(EvidenceEntry.objects.filter(citations=None)) == []


def test_every_entry_has_a_food():
    assert list(EvidenceEntry.objects.filter(ingredients=None)) == []


def test_every_registered_food_is_in_the_catalog():
    assert set(get_registered_ingredient_keys()) - set(load_catalog()) == set()


def test_every_entry_has_a_mechanism():
    assert [entry.id for entry in EvidenceEntry.objects.all() if not entry.mechanisms] == []


def test_no_summary_makes_a_medical_claim():
    entries = EvidenceEntry.objects.all()

    assert [entry.id for entry in entries if contains_medical_claim(entry.summary)] == []


def test_every_grade_refers_to_a_citation_of_its_entry():
    graded_records = [record for record in read_entries().values() if "benefit_citation" in record]

    assert all(record["benefit_citation"] in record["citations"] for record in graded_records)


@pytest.mark.parametrize(
    ("benefit_study_design", "expected_level"),
    [
        ("meta_analysis", "strong"),
        ("systematic_review", "strong"),
        ("rct", "moderate"),
        ("controlled_trial", "limited"),
        ("review", "limited"),
        (None, "limited"),
    ],
)
def test_level_follows_the_study_that_found_a_benefit(benefit_study_design, expected_level):
    assert grade_evidence(benefit_study_design) == expected_level


def test_related_foods_share_an_entry():
    entries = {get_evidence_entry(resolve_food(name).key) for name in ("rolled oats", "oatmeal")}

    assert [entry.id for entry in entries] == ["oats"]


def test_loading_again_restores_a_changed_entry():
    EvidenceEntry.objects.filter(id="kiwi").update(evidence_level="limited")

    load_registry(apps)

    assert get_evidence_entry("kiwi").evidence_level == "strong"


def test_loading_again_deletes_an_entry_that_is_not_in_the_file():
    EvidenceEntry.objects.create(id="withdrawn", mechanisms=[], cautions=[])

    load_registry(apps)

    assert not EvidenceEntry.objects.filter(id="withdrawn").exists()
