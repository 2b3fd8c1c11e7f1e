from django.urls import path

from bellyleaf.notifications import views

urlpatterns = [
    path("me/notification-prefs", views.NotificationPrefsView.as_view()),
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read", views.MarkReadView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
]
