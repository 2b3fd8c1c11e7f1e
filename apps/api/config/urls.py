from django.urls import include, path

urlpatterns = [
    path("", include("bellyleaf.account_data.urls")),
    path("", include("bellyleaf.accounts.urls")),
    path("", include("bellyleaf.billing.urls")),
    path("", include("bellyleaf.common.urls")),
    path("", include("bellyleaf.evidence.urls")),
    path("", include("bellyleaf.gut_records.urls")),
    path("", include("bellyleaf.ingredients.urls")),
    path("", include("bellyleaf.journal_reports.urls")),
    path("", include("bellyleaf.meals.urls")),
    path("", include("bellyleaf.media.urls")),
    path("", include("bellyleaf.moderation.urls")),
    path("", include("bellyleaf.notifications.urls")),
    path("", include("bellyleaf.posts.urls")),
    path("", include("bellyleaf.profiles.urls")),
    path("", include("bellyleaf.quotas.urls")),
    path("", include("bellyleaf.relationships.urls")),
]

handler400 = "bellyleaf.common.error_handlers.handle_bad_request"
handler404 = "bellyleaf.common.error_handlers.handle_not_found"
handler500 = "bellyleaf.common.error_handlers.handle_server_error"
