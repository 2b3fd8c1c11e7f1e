from django.urls import path

from bellyleaf.accounts import views

urlpatterns = [
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/email/request", views.EmailCodeRequestView.as_view()),
    path("auth/email/verify", views.EmailCodeVerificationView.as_view()),
    path("auth/refresh", views.SessionRefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    path("me/profile", views.ProfileView.as_view()),
]
