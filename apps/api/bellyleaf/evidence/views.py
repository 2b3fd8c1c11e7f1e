from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.serializers import validate_input
from bellyleaf.common.timezones import get_timezone_offset
from bellyleaf.evidence.models import Citation
from bellyleaf.evidence.selectors import get_registered_ingredient_keys
from bellyleaf.evidence.serializers import (
    CitationSerializer,
    EvidenceIngredientKeysSerializer,
    ExplanationRequestSerializer,
    ExplanationSerializer,
)
from bellyleaf.evidence.services import explain_ingredient


class ExplanationView(APIView):
    throttle_scope = "explanations"

    @extend_schema(
        operation_id="createExplanation",
        request=ExplanationRequestSerializer,
        responses=ExplanationSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(ExplanationRequestSerializer, request.data)
        explanation = explain_ingredient(
            get_request_user(request), fields["ingredient_key"], get_timezone_offset(request)
        )
        return Response(ExplanationSerializer(explanation).data)


class CitationListView(APIView):
    @extend_schema(operation_id="listCitations", responses=CitationSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CitationSerializer(Citation.objects.all(), many=True).data)


class EvidenceIngredientKeysView(APIView):
    @extend_schema(
        operation_id="getEvidenceIngredientKeys", responses=EvidenceIngredientKeysSerializer
    )
    def get(self, request: Request) -> Response:
        registered_keys = {"ingredient_keys": get_registered_ingredient_keys()}
        return Response(EvidenceIngredientKeysSerializer(registered_keys).data)
