from django.urls import path

from bellyleaf.ingredients import views

urlpatterns = [
    path("ingredients", views.IngredientListView.as_view()),
]
