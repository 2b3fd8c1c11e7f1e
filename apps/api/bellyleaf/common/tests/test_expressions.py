from threading import Barrier

import pytest

from bellyleaf.accounts.models import User
from bellyleaf.common.expressions import ViewerId, bind_viewer
from tests.support import run_in_parallel

VIEWERS = User.objects.filter(id=ViewerId())


def test_queryset_uses_the_current_binding(user, other_user):
    with bind_viewer(user.id):
        VIEWERS.get()

    with bind_viewer(other_user.id):
        assert VIEWERS.get() == other_user


def test_evaluation_after_the_binding_ends_fails(user):
    with bind_viewer(user.id):
        viewers = VIEWERS.all()

    with pytest.raises(LookupError):
        viewers.get()


@pytest.mark.django_db(transaction=True)
def test_parallel_bindings_are_independent(user, other_user):
    users = [user, other_user]
    barrier = Barrier(len(users))

    def get_bound_viewer(index):
        with bind_viewer(users[index].id):
            barrier.wait()
            return VIEWERS.get()

    assert run_in_parallel(get_bound_viewer, len(users)) == users
