from urllib.parse import quote

from django.conf import settings
from django.db import models

from bellyleaf.common.models import BaseModel

MAX_INGREDIENT_KEY_LENGTH = 100


class EvidenceLevel(models.TextChoices):
    STRONG = "strong"
    MODERATE = "moderate"
    LIMITED = "limited"


class StudyDesign(models.TextChoices):
    META_ANALYSIS = "meta_analysis"
    SYSTEMATIC_REVIEW = "systematic_review"
    RANDOMIZED_TRIAL = "rct"
    CONTROLLED_TRIAL = "controlled_trial"
    UNCONTROLLED_OR_PILOT = "uncontrolled_or_pilot"
    COHORT = "cohort"
    REVIEW = "review"
    CONSENSUS = "consensus"
    COMPOSITION = "composition"
    IN_VITRO = "in_vitro"
    ANIMAL = "animal"


class Citation(models.Model):
    key = models.SlugField(primary_key=True)
    title = models.TextField()
    source = models.TextField()
    year = models.PositiveSmallIntegerField()
    doi = models.TextField(blank=True)
    pmid = models.TextField(blank=True)
    study_design = models.CharField(max_length=32, choices=StudyDesign)

    class Meta:
        ordering = ["-year", "key"]

    @property
    def url(self) -> str | None:
        if self.doi:
            return f"https://doi.org/{quote(self.doi, safe='/()')}"
        if self.pmid:
            return f"https://pubmed.ncbi.nlm.nih.gov/{self.pmid}/"
        return None


class EvidenceEntry(models.Model):
    id = models.SlugField(primary_key=True)
    name = models.TextField()
    summary = models.TextField()
    mechanisms = models.JSONField()
    cautions = models.JSONField()
    evidence_level = models.CharField(max_length=16, choices=EvidenceLevel)
    citations = models.ManyToManyField(Citation, related_name="entries")


class EvidenceIngredient(models.Model):
    """Assigns a catalog food to an entry. Related foods share one entry."""

    ingredient_key = models.SlugField(primary_key=True, max_length=MAX_INGREDIENT_KEY_LENGTH)
    entry = models.ForeignKey(EvidenceEntry, models.CASCADE, related_name="ingredients")


class Explanation(BaseModel):
    """Model text that counts toward the user's quota of `local_date`."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="explanations")
    entry = models.ForeignKey(EvidenceEntry, models.CASCADE, related_name="+")
    ingredient_key = models.CharField(max_length=MAX_INGREDIENT_KEY_LENGTH)
    local_date = models.DateField()
    text = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "entry", "local_date"], name="unique_daily_explanation"
            ),
        ]
