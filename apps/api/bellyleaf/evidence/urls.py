from django.urls import path

from bellyleaf.evidence import views

urlpatterns = [
    path("explanations", views.ExplanationView.as_view()),
    path("evidence/citations", views.CitationListView.as_view()),
    path("evidence/ingredient-keys", views.EvidenceIngredientKeysView.as_view()),
]
