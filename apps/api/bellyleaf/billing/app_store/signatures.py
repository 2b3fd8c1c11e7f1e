from base64 import b64decode
from datetime import datetime
from pathlib import Path
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from django.conf import settings
from pydantic import Field

from bellyleaf.billing.app_store.payloads import SignedPayload
from bellyleaf.billing.errors import InvalidStoreDataError
from bellyleaf.billing.validation import StorePayload, require_settings

# Apple's root also issues certificates to developers. These extensions mark the App Store's own.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class JwsHeader(StorePayload):
    certificates: list[str] = Field(alias="x5c", min_length=3, max_length=3)


def verify_jws(jws: str) -> dict[str, Any]:
    """Return the payload of `jws` if the App Store signed it."""
    root = _load_root_certificate()
    try:
        header = JwsHeader.parse_data(jwt.get_unverified_header(jws))
        payload = SignedPayload.parse_data(jwt.decode(jws, options={"verify_signature": False}))
        public_key = _verify_chain(header.certificates, root, payload.signed_date)
        return jwt.decode(jws, jwt.Key.load(public_key, "ES256"))
    except (
        jwt.PyJWTError,
        ValueError,
        VerificationError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
    ) as error:
        raise InvalidStoreDataError(f"The JWS failed verification: {error}") from error


def _load_root_certificate() -> x509.Certificate:
    require_settings("APP_STORE_ROOT_CERTIFICATE_PATH")
    certificate_path = Path(settings.APP_STORE_ROOT_CERTIFICATE_PATH)
    return x509.load_der_x509_certificate(certificate_path.read_bytes())


def _verify_chain(
    certificates: list[str], root: x509.Certificate, signed_at: datetime
) -> EllipticCurvePublicKey:
    # The third certificate is the sender's copy of the root, which is not trusted.
    leaf, intermediate = (
        x509.load_der_x509_certificate(b64decode(certificate)) for certificate in certificates[:2]
    )
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        # The default policy requires a subjectAltName, which Apple's leaf does not have.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise ValueError("x5c[1] is not the issuer of x5c[0].")
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("x5c[0] does not have an elliptic curve key.")
    return public_key
