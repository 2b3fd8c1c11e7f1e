from django.urls import path

from bellyleaf.media import views

urlpatterns = [
    path("media", views.PhotoUploadView.as_view()),
    path("media/<uuid:key>", views.PhotoView.as_view()),
]
