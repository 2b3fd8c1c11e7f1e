from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bellyleaf.accounts.serializers import UserSummarySerializer
from bellyleaf.common.pagination import PageSerializer
from bellyleaf.common.serializers import CamelCaseSerializer
from bellyleaf.meals.models import Unit
from bellyleaf.posts.models import (
    MAX_CAPTION_LENGTH,
    MAX_COMMENT_LENGTH,
    Comment,
    ContentStatus,
    ReactionKind,
    Visibility,
)
from bellyleaf.posts.selectors import get_content_status


class PostInputSerializer(CamelCaseSerializer):
    meal_id = serializers.UUIDField()
    caption = serializers.CharField(max_length=MAX_CAPTION_LENGTH, allow_blank=True, default="")
    visibility = serializers.ChoiceField(Visibility.choices)


class UserPostsQuerySerializer(CamelCaseSerializer):
    reaction = serializers.ChoiceField(
        ReactionKind.choices,
        required=False,
        help_text="List the posts that the user gave this reaction, in place of their own posts.",
    )


class PostIngredientSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    amount = serializers.FloatField(allow_null=True)
    unit = serializers.ChoiceField(Unit.choices)
    ingredient_key = serializers.CharField(allow_null=True)
    icon = serializers.CharField(allow_null=True)


class PostCountsSerializer(CamelCaseSerializer):
    comments = serializers.IntegerField()
    saves = serializers.IntegerField()
    wants = serializers.IntegerField()


# Declares the schema only: `rows.serialize_post_row` builds the responses.
class PostSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    author = UserSummarySerializer()
    photo_key = serializers.UUIDField(allow_null=True)
    dish_name = serializers.CharField()
    ingredients = PostIngredientSerializer(many=True)
    caption = serializers.CharField(allow_blank=True)
    visibility = serializers.ChoiceField(Visibility.choices)
    ai_assisted = serializers.BooleanField()
    status = serializers.ChoiceField(ContentStatus.choices)
    counts = PostCountsSerializer()
    is_saved = serializers.BooleanField(help_text="The caller has a `save` reaction.")
    is_wanted = serializers.BooleanField(help_text="The caller has a `want` reaction.")
    created_at = serializers.DateTimeField()


class PostPageSerializer(PageSerializer):
    results = PostSerializer(many=True)


class MealPostSerializer(CamelCaseSerializer):
    post_id = serializers.UUIDField(allow_null=True)


class CommentInputSerializer(CamelCaseSerializer):
    body = serializers.CharField(max_length=MAX_COMMENT_LENGTH)


class CommentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    user_id = serializers.UUIDField(source="author_id")
    author = UserSummarySerializer()
    body = serializers.CharField()
    status = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    @extend_schema_field(serializers.ChoiceField(ContentStatus.choices))
    def get_status(self, comment: Comment) -> str:
        return get_content_status(comment.status, comment.author.hidden_at)


class CommentPageSerializer(PageSerializer):
    results = CommentSerializer(many=True)
