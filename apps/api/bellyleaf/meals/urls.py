from django.urls import path

from bellyleaf.meals import views

urlpatterns = [
    path("meals", views.MealListView.as_view()),
    path("meals/analyze", views.PhotoAnalysisView.as_view()),
    path("meals/frequent", views.FrequentMealListView.as_view()),
    path("meals/nutrition", views.CatalogNutritionView.as_view()),
    path("meals/<uuid:meal_id>", views.MealView.as_view()),
    path("meals/<uuid:meal_id>/reanalyze", views.ReanalysisView.as_view()),
]
