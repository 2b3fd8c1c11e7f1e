from django.urls import path

from bellyleaf.common import views

urlpatterns = [path("health", views.HealthView.as_view())]
