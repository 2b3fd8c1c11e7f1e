from rest_framework import serializers

from bellyleaf.common.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from bellyleaf.evidence.models import MAX_INGREDIENT_KEY_LENGTH, Citation, EvidenceLevel
from bellyleaf.evidence.services import TextSource


class ExplanationRequestSerializer(CamelCaseSerializer):
    ingredient_key = serializers.CharField(max_length=MAX_INGREDIENT_KEY_LENGTH)


class CitationSerializer(CamelCaseModelSerializer):
    url = serializers.URLField(allow_null=True)

    class Meta:
        model = Citation
        fields = ["key", "title", "source", "year", "study_design", "url"]


class EvidenceSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    summary = serializers.CharField()
    mechanisms = serializers.ListField(child=serializers.CharField())
    cautions = serializers.ListField(child=serializers.CharField())
    evidence_level = serializers.ChoiceField(EvidenceLevel.choices)
    citations = CitationSerializer(many=True)


class ExplanationSerializer(CamelCaseSerializer):
    """Every field is null when the ingredient has no registry entry."""

    text = serializers.CharField(allow_null=True)
    text_source = serializers.ChoiceField(TextSource.choices, allow_null=True)
    evidence = EvidenceSerializer(allow_null=True)


class EvidenceIngredientKeysSerializer(CamelCaseSerializer):
    ingredient_keys = serializers.ListField(child=serializers.CharField())
