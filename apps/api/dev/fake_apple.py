"""Issues identity tokens in Apple's format, which `POST /auth/apple` verifies like real ones."""

from datetime import timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from bellyleaf.common.serializers import CamelCaseSerializer, validate_input
from bellyleaf.common.views import PublicView

KEY_ID = "fake-apple-key"
TOKEN_LIFETIME = timedelta(minutes=10)


@cache
def get_private_key() -> rsa.RSAPrivateKey:
    """The key exists only in the memory of the development API process."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class IdentityTokenRequestSerializer(CamelCaseSerializer):
    subject = serializers.SlugField()
    nonce_hash = serializers.CharField()


class KeySetView(PublicView):
    def get(self, request: Request) -> Response:
        public_key = RSAAlgorithm.to_jwk(get_private_key().public_key(), as_dict=True)
        return Response({"keys": [{**public_key, "kid": KEY_ID, "alg": "RS256"}]})


class IdentityTokenView(PublicView):
    def post(self, request: Request) -> Response:
        fields = validate_input(IdentityTokenRequestSerializer, request.data)
        claims = {
            "iss": settings.APPLE_ISSUER,
            "aud": settings.APPLE_CLIENT_ID,
            "exp": timezone.now() + TOKEN_LIFETIME,
            "sub": fields["subject"],
            "nonce": fields["nonce_hash"],
            "email": f"{fields['subject']}@example.com",
            "email_verified": "true",
        }
        private_key = jwt.Key.load(get_private_key(), "RS256")
        return Response({"identityToken": jwt.encode(claims, private_key, headers={"kid": KEY_ID})})
