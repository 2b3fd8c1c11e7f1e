import hashlib
from functools import cache

from django.http import HttpRequest, HttpResponse
from django.utils.decorators import method_decorator
from django.views.decorators.cache import cache_control
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import etag
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.views import APIView

from bellyleaf.ingredients.catalog import load_catalog
from bellyleaf.ingredients.serializers import FoodSerializer


@cache
def _render_catalog() -> bytes:
    foods = list(load_catalog().values())
    return bytes(JSONRenderer().render(FoodSerializer(foods, many=True).data))


def _calculate_catalog_etag(request: HttpRequest) -> str:
    return hashlib.sha256(_render_catalog()).hexdigest()


class IngredientListView(APIView):
    @extend_schema(
        operation_id="listIngredients", responses={200: FoodSerializer(many=True), 304: None}
    )
    @method_decorator(gzip_page)
    @method_decorator(cache_control(private=True, no_cache=True))
    @method_decorator(etag(_calculate_catalog_etag))
    def get(self, request: Request) -> HttpResponse:
        return HttpResponse(_render_catalog(), content_type="application/json")
