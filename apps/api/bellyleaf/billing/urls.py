from django.urls import path

from bellyleaf.billing import views

urlpatterns = [
    path("billing/purchases", views.PurchaseView.as_view()),
    path("billing/app-store/notifications", views.AppStoreNotificationView.as_view()),
    path("billing/google-play/notifications", views.GooglePlayNotificationView.as_view()),
]
