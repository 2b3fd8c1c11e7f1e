from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bellyleaf.accounts.authentication import get_request_user
from bellyleaf.common.entries import get_entry_page
from bellyleaf.common.pagination import CURSOR_PARAMETER, Page
from bellyleaf.common.serializers import OptionalDateRangeQuerySerializer, validate_input
from bellyleaf.common.timezones import get_timezone_offset
from bellyleaf.meals.analyses import analyze_photo, reanalyze_meal
from bellyleaf.meals.nutrition import calculate_catalog_nutrition
from bellyleaf.meals.selectors import get_frequent_meals, get_meal, get_meals
from bellyleaf.meals.serializers import (
    AnalysisInputSerializer,
    AnalysisSerializer,
    IngredientsInputSerializer,
    MealInputSerializer,
    MealPageSerializer,
    MealSerializer,
    NutritionEstimateSerializer,
)
from bellyleaf.meals.services import MealInput, delete_meal, save_meal


class MealListView(APIView):
    @extend_schema(
        operation_id="listMeals",
        parameters=[OptionalDateRangeQuerySerializer, CURSOR_PARAMETER],
        responses=MealPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = get_entry_page(get_meals(get_request_user(request)), request)
        return Response(MealPageSerializer(page).data)


class FrequentMealListView(APIView):
    @extend_schema(operation_id="listFrequentMeals", responses=MealPageSerializer)
    def get(self, request: Request) -> Response:
        meals = get_frequent_meals(get_request_user(request))
        return Response(MealPageSerializer(Page(meals, next_cursor=None)).data)


class MealView(APIView):
    @extend_schema(operation_id="getMeal", responses=MealSerializer)
    def get(self, request: Request, meal_id: UUID) -> Response:
        return Response(MealSerializer(get_meal(get_request_user(request), meal_id)).data)

    @extend_schema(operation_id="saveMeal", request=MealInputSerializer, responses=MealSerializer)
    def put(self, request: Request, meal_id: UUID) -> Response:
        meal_input = MealInput(**validate_input(MealInputSerializer, request.data))
        meal = save_meal(get_request_user(request), meal_id, meal_input)
        return Response(MealSerializer(meal).data)

    @extend_schema(operation_id="deleteMeal", responses={204: None})
    def delete(self, request: Request, meal_id: UUID) -> Response:
        delete_meal(get_request_user(request), meal_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoAnalysisView(APIView):
    throttle_scope = "analyses"

    @extend_schema(
        operation_id="analyzePhoto", request=AnalysisInputSerializer, responses=AnalysisSerializer
    )
    def post(self, request: Request) -> Response:
        photo_key = validate_input(AnalysisInputSerializer, request.data)["photo_key"]
        analysis = analyze_photo(get_request_user(request), photo_key, get_timezone_offset(request))
        return Response(AnalysisSerializer(analysis).data)


class ReanalysisView(APIView):
    throttle_scope = "analyses"

    @extend_schema(operation_id="reanalyzeMeal", request=None, responses=MealSerializer)
    def post(self, request: Request, meal_id: UUID) -> Response:
        meal = reanalyze_meal(get_request_user(request), meal_id, get_timezone_offset(request))
        return Response(MealSerializer(meal).data)


class CatalogNutritionView(APIView):
    @extend_schema(
        operation_id="calculateNutrition",
        request=IngredientsInputSerializer,
        responses=NutritionEstimateSerializer,
    )
    def post(self, request: Request) -> Response:
        rows = validate_input(IngredientsInputSerializer, request.data)["ingredients"]
        totals = calculate_catalog_nutrition(rows)
        return Response(NutritionEstimateSerializer({"ingredients": rows, **vars(totals)}).data)
