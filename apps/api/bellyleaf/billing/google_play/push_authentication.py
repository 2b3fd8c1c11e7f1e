import jwt
from django.conf import settings

from bellyleaf.billing.errors import InvalidStoreDataError, StoreUnreachableError
from bellyleaf.billing.validation import require_settings
from bellyleaf.common.jwks import KeySetUnavailableError, verify_provider_token

GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
GOOGLE_ISSUER = "https://accounts.google.com"


def authenticate_push(authorization_header: str) -> None:
    """Raise unless Google issued the bearer token to the configured Pub/Sub subscription."""
    require_settings("GOOGLE_PLAY_PUSH_AUDIENCE", "GOOGLE_PLAY_PUSH_EMAIL")
    token = authorization_header.removeprefix("Bearer ")
    try:
        claims = verify_provider_token(
            token,
            jwks_url=GOOGLE_JWKS_URL,
            issuer=GOOGLE_ISSUER,
            audience=settings.GOOGLE_PLAY_PUSH_AUDIENCE,
            required_claims=["email", "email_verified"],
        )
    except jwt.PyJWTError as error:
        raise InvalidStoreDataError(f"The bearer token failed verification: {error}") from error
    except KeySetUnavailableError as error:
        raise StoreUnreachableError(str(error)) from error

    # Any Google Cloud project can obtain a token for any audience.
    if claims["email"] != settings.GOOGLE_PLAY_PUSH_EMAIL or claims["email_verified"] is not True:
        raise InvalidStoreDataError("The bearer token is not for GOOGLE_PLAY_PUSH_EMAIL.")
