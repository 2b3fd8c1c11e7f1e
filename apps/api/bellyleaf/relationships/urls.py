from django.urls import path

from bellyleaf.relationships import views

urlpatterns = [
    path("me/blocked-users", views.BlockedUserListView.as_view()),
    path("users/<uuid:user_id>/block", views.BlockView.as_view()),
    path("users/<uuid:user_id>/follow", views.FollowView.as_view()),
]
