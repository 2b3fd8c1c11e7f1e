from django.urls import path

from bellyleaf.gut_records import views

urlpatterns = [
    path("gut-records", views.GutRecordListView.as_view()),
    path("gut-records/<uuid:record_id>", views.GutRecordView.as_view()),
]
