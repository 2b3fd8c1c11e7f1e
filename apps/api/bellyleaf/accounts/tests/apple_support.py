import time
from hashlib import sha256
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

CLIENT_ID = "app.bellyleaf.test"
SIGNING_KEY_ID = "signing-key"
SUBJECT = "001234.abcdef.5678"
EMAIL = "robin@example.com"
REFRESH_TOKEN = "apple-refresh-token"


def generate_rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


SIGNING_KEY = generate_rsa_key()
CLIENT_SECRET_KEY = ec.generate_private_key(ec.SECP256R1())


def create_credential(*, key=SIGNING_KEY, algorithm="RS256", key_id=SIGNING_KEY_ID, **overrides):
    """Return a body for POST /auth/apple. `overrides` replace claims, and None removes one."""
    nonce = str(uuid4())
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": CLIENT_ID,
        "exp": int(time.time()) + 600,
        "sub": SUBJECT,
        "nonce": sha256(nonce.encode()).hexdigest(),
        "email": EMAIL,
        "email_verified": True,
        **overrides,
    }
    identity_token = jwt.encode(
        {name: value for name, value in claims.items() if value is not None},
        jwt.Key.load(key, algorithm),
        headers={"kid": key_id},
    )
    return {"identityToken": identity_token, "authorizationCode": "apple-code", "nonce": nonce}


def send_credential(client, credential, **fields):
    return client.post("/auth/apple", credential | fields)


def sign_in(client, **claims):
    """Return the user of a successful sign-in."""
    return send_credential(client, create_credential(**claims)).json()["user"]


def get_last_form(route):
    return dict(parse_qsl(route.calls.last.request.content.decode()))
