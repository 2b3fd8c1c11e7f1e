import pytest

from bellyleaf.account_data.deletion import purge_user
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.billing.tests.app_store_data import (
    create_notification,
    create_transaction,
    post_notification,
    post_transaction,
)
from bellyleaf.billing.tests.google_play_data import PURCHASE_TOKEN, post_purchase
from bellyleaf.billing.tests.support import get_instant, get_premium_until
from tests.support import get_error, run_in_parallel

pytestmark = pytest.mark.usefixtures("app_store")


@pytest.fixture(params=["before the purge", "after the purge"])
def delete_user(request, api_client, user):
    def delete_account():
        assert api_client.post("/me/deletion", {"handle": user.handle}).status_code == 204
        if request.param == "after the purge":
            purge_user(user.id)

    return delete_account


def test_transaction_of_another_live_purchaser_is_rejected(other_client, user, other_user):
    response = post_transaction(other_client, create_transaction(user))

    assert get_error(response) == (409, "purchase_in_use")
    assert get_premium_until(other_user) is None


def test_google_play_token_of_another_live_purchaser_is_rejected(other_client, user, google_play):
    google_play.set_purchase(user)

    assert get_error(post_purchase(other_client)) == (409, "purchase_in_use")


def test_renewal_of_another_users_subscription_is_rejected(api_client, other_client):
    post_transaction(api_client, create_transaction(transaction_id="1"))

    response = post_transaction(other_client, create_transaction(transaction_id="2"))

    assert get_error(response) == (409, "purchase_in_use")


@pytest.mark.django_db(transaction=True)
def test_parallel_claims_grant_one_account(create_client):
    clients = [create_client(user) for user in UserFactory.create_batch(4)]

    status_codes = run_in_parallel(
        lambda index: post_transaction(clients[index], create_transaction()).status_code, 4
    )

    assert sorted(status_codes) == [200, 409, 409, 409]


def test_resubscription_belongs_to_its_own_purchaser(api_client, user, other_client, other_user):
    post_transaction(api_client, create_transaction(user, signed_day=-40, expiry_day=-10))

    post_transaction(other_client, create_transaction(other_user, transaction_id="2"))

    assert get_premium_until(user) == get_instant(-10)
    assert get_premium_until(other_user) == get_instant(30)


def test_replacement_ends_the_previous_owners_premium(
    api_client, user, other_client, other_user, google_play
):
    google_play.set_purchase(user)
    post_purchase(api_client)
    google_play.set_purchase(other_user, token="second", linkedPurchaseToken=PURCHASE_TOKEN)

    post_purchase(other_client, "second")

    assert get_premium_until(user) is None
    assert get_premium_until(other_user) == get_instant(30)


def test_deleted_users_transaction_can_be_restored(api_client, user, other_client, delete_user):
    post_transaction(api_client, create_transaction(user))
    delete_user()

    response = post_transaction(other_client, create_transaction(user))

    assert response.json()["plan"] == "premium"


def test_deleted_users_google_play_token_can_be_restored(
    api_client, user, other_client, delete_user, google_play
):
    google_play.set_purchase(user)
    post_purchase(api_client)
    delete_user()

    assert post_purchase(other_client).json()["plan"] == "premium"


def test_renewal_after_a_restore_extends_the_new_account(
    anonymous_client, user, other_client, other_user, delete_user
):
    delete_user()
    post_transaction(other_client, create_transaction(user))
    renewal = create_transaction(user, transaction_id="2", expiry_day=60)

    post_notification(anonymous_client, create_notification("DID_RENEW", renewal))

    assert get_premium_until(other_user) == get_instant(60)


def test_restore_transfers_every_period(api_client, user, other_client, other_user, delete_user):
    post_transaction(api_client, create_transaction(user, transaction_id="2", expiry_day=31))
    delete_user()

    post_transaction(other_client, create_transaction(user, transaction_id="1", expiry_day=1))

    assert get_premium_until(other_user) == get_instant(31)


def test_refund_stays_in_effect_on_a_new_account(anonymous_client, user, other_client, delete_user):
    refund = create_notification("REFUND", create_transaction(user, is_revoked=True))
    post_notification(anonymous_client, refund)
    delete_user()

    response = post_transaction(other_client, create_transaction(user, signed_day=-1))

    assert response.json()["plan"] == "free"
