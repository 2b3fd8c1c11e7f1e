from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import fake_apple, views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/apple/identity-token", fake_apple.IdentityTokenView.as_view()),
    path("dev/apple/keys", fake_apple.KeySetView.as_view()),
    path("dev/model-mode", views.ModelModeView.as_view()),
    path("dev/premium", views.PremiumView.as_view()),
    path("dev/sign-in", views.LoginView.as_view()),
    path("dev/sign-in-code", views.SignInCodeView.as_view()),
    path("dev/usage", views.UsageCountsView.as_view()),
    path("dev/users", views.SampleAccountView.as_view()),
]
