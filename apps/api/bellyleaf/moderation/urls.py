from django.urls import path

from bellyleaf.moderation import views

urlpatterns = [
    path("content-reports", views.ContentReportView.as_view()),
    path("moderation/content-reports", views.OpenReportListView.as_view()),
    path("moderation/content-reports/<uuid:report_id>/hide", views.HideTargetView.as_view()),
    path("moderation/content-reports/<uuid:report_id>/dismiss", views.DismissReportView.as_view()),
]
