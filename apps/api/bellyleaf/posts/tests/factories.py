import factory

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.meals.tests.factories import MealLogFactory
from bellyleaf.posts.models import Comment, Post, Reaction, ReactionKind, Visibility
from bellyleaf.posts.search import build_search_text, index_posts


class PostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Post
        skip_postgeneration_save = True

    author = factory.SubFactory(UserFactory)
    meal = factory.SubFactory(MealLogFactory, user=factory.SelfAttribute("..author"))
    dish_name = "Shakshouka"
    visibility = Visibility.PUBLIC
    search_text = factory.LazyAttribute(lambda post: build_search_text([post.dish_name]))
    search_index = factory.PostGeneration(lambda post, *_: index_posts([post]))


class CommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Comment

    post = factory.SubFactory(PostFactory)
    author = factory.SubFactory(UserFactory)
    body = "Making this tonight!"


class ReactionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Reaction

    post = factory.SubFactory(PostFactory)
    user = factory.SubFactory(UserFactory)
    kind = ReactionKind.SAVE
