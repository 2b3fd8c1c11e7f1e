from django.urls import path

from bellyleaf.quotas import views

urlpatterns = [
    path("me/usage", views.UsageView.as_view()),
    path("plans", views.PlansView.as_view()),
]
