from django.urls import path, register_converter
from django.urls.converters import StringConverter

from bellyleaf.posts import views
from bellyleaf.posts.models import ReactionKind


class ReactionKindConverter(StringConverter):
    def to_python(self, value: str) -> ReactionKind:
        return ReactionKind(value)


register_converter(ReactionKindConverter, "reaction_kind")

urlpatterns = [
    path("feed", views.FeedView.as_view()),
    path("posts", views.PostListView.as_view()),
    path("posts/<uuid:post_id>", views.PostView.as_view()),
    path("posts/<uuid:post_id>/comments", views.CommentListView.as_view()),
    path("posts/<uuid:post_id>/reactions/<reaction_kind:kind>", views.ReactionView.as_view()),
    path("comments/<uuid:comment_id>", views.CommentView.as_view()),
    path("meals/<uuid:meal_id>/post", views.MealPostView.as_view()),
    path("users/<uuid:user_id>/posts", views.UserPostListView.as_view()),
]
