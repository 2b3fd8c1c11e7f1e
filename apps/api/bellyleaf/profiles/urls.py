from django.urls import path

from bellyleaf.profiles import views

urlpatterns = [
    path("me/suggested-users", views.SuggestedUserListView.as_view()),
    path("users", views.UserSearchView.as_view()),
    path("users/<uuid:user_id>", views.UserProfileView.as_view()),
    path("users/<uuid:user_id>/followers", views.FollowerListView.as_view()),
    path("users/<uuid:user_id>/following", views.FollowingListView.as_view()),
]
