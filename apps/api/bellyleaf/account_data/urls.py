from django.urls import path

from bellyleaf.account_data import views

urlpatterns = [
    path("me/deletion", views.AccountDeletionView.as_view()),
    path("me/export", views.AccountExportView.as_view()),
]
