from django.urls import path

from bellyleaf.journal_reports import views

urlpatterns = [
    path("reports/summary", views.ReportSummaryView.as_view()),
    path("reports/details", views.ReportDetailsView.as_view()),
]
