import json
from base64 import b64encode
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from bellyleaf.billing.tests.support import get_instant

PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/app.bellyleaf/purchases"
)
PURCHASE_TOKEN = "first-purchase-token"
PUSH_AUDIENCE = "https://api.example.com/billing/google-play/notifications"
PUSH_EMAIL = "push@example.com"
SERVICE_ACCOUNT_EMAIL = "server@example.com"
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class MockGoogleApi:
    def __init__(self, router):
        self.router = router
        jwk = RSAAlgorithm.to_jwk(GOOGLE_KEY.public_key(), as_dict=True)
        self.jwks_route = router.get("https://www.googleapis.com/oauth2/v3/certs").respond(
            json={"keys": [{**jwk, "kid": "google-key", "alg": "RS256"}]}
        )
        self.oauth_route = router.post("https://oauth2.googleapis.com/token").respond(
            json={"access_token": "access-token", "expires_in": 3600}
        )
        self.acknowledge_route = router.post(
            url__regex=rf"{PURCHASES_URL}/subscriptions/premium_monthly/tokens/.+:acknowledge"
        ).respond(204)

    def get_purchase_route(self, token=PURCHASE_TOKEN):
        url = f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}"
        return self.router.get(url, headers={"Authorization": "Bearer access-token"})

    def set_purchase(
        self,
        purchaser=None,
        *,
        token=PURCHASE_TOKEN,
        state="ACTIVE",
        acknowledgement="ACKNOWLEDGED",
        expiry_day=30,
        product_id="premium_monthly",
        **fields,
    ):
        line_item = {"productId": product_id, "expiryTime": get_instant(expiry_day).isoformat()}
        if purchaser:
            identifiers = {"obfuscatedExternalAccountId": str(purchaser.id)}
            fields["externalAccountIdentifiers"] = identifiers
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [line_item],
            **fields,
        }
        return self.get_purchase_route(token).respond(json=purchase)


def create_push_token(private_key=GOOGLE_KEY, key_id="google-key", **claim_overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "exp": get_instant(1),
        "email": PUSH_EMAIL,
        "email_verified": True,
        **claim_overrides,
    }
    return jwt.encode(claims, jwt.Key.load(private_key, "RS256"), headers={"kid": key_id})


def post_purchase(client, token=PURCHASE_TOKEN):
    return client.post("/billing/purchases", {"store": "googlePlay", "token": token})


def post_notification(
    client,
    notification_type="subscriptionNotification",
    *,
    token=PURCHASE_TOKEN,
    package_name="app.bellyleaf",
    message_id=None,
    push_token=None,
):
    data = json.dumps({"packageName": package_name, notification_type: {"purchaseToken": token}})
    message = {"messageId": message_id or str(uuid4()), "data": b64encode(data.encode()).decode()}
    return client.post(
        "/billing/google-play/notifications",
        {"message": message},
        headers={"Authorization": f"Bearer {push_token or create_push_token()}"},
    )
