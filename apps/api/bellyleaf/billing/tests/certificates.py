"""Generates certificate chains with the structure of the App Store's."""

from base64 import b64encode
from dataclasses import dataclass

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from bellyleaf.billing.tests.support import get_instant

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
DER_NULL = b"\x05\x00"


@dataclass
class Signer:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    @property
    def der_bytes(self):
        return self.certificate.public_bytes(Encoding.DER)


def create_key_usage(is_ca):
    return x509.KeyUsage(
        digital_signature=not is_ca,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


def create_signer(common_name, *, is_ca, issuer=None, extension_oid=None):
    private_key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    issuer_key = issuer.private_key if issuer else private_key
    authority_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    subject_key_id = x509.SubjectKeyIdentifier.from_public_key(private_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_instant(-365))
        .not_valid_after(get_instant(365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(create_key_usage(is_ca), critical=True)
        .add_extension(authority_key_id, critical=False)
        .add_extension(subject_key_id, critical=False)
    )
    if extension_oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(extension_oid), DER_NULL)
        builder = builder.add_extension(extension, critical=False)
    return Signer(private_key, builder.sign(issuer_key, hashes.SHA256()))


def create_chain(root, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
    intermediate = create_signer("CA", is_ca=True, issuer=root, extension_oid=intermediate_oid)
    leaf = create_signer("Leaf", is_ca=False, issuer=intermediate, extension_oid=leaf_oid)
    return [leaf, intermediate, root]


TRUSTED_ROOT = create_signer("Root", is_ca=True)
TRUSTED_CHAIN = create_chain(TRUSTED_ROOT)
UNTRUSTED_CHAIN = create_chain(create_signer("Root", is_ca=True))


def sign_payload(payload, chain=TRUSTED_CHAIN, key=None):
    headers = {"x5c": [b64encode(signer.der_bytes).decode() for signer in chain]}
    return jwt.encode(payload, key or jwt.Key.load(chain[0].private_key, "ES256"), headers=headers)
