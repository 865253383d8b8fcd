"""A certificate chain shaped like Apple's, and the JWS payloads that it signs."""

import base64

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tests.subscriptions.requests import MONTHLY_PRODUCT_ID, NOW, add_days, convert_to_milliseconds

BUNDLE_ID = "test.tidytuft.app"


def issue_certificate(name, *, issuer=None, is_ca=True, oid=None, expires_at=None):
    """Return (key, certificate). `issuer` is such a pair; without one, it is self-signed."""
    key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer[1].subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(add_days(-1000))
        .not_valid_after(expires_at or add_days(1000))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    return key, builder.sign(issuer[0] if issuer else key, hashes.SHA384())


class AppStoreSigner:
    def __init__(self, *, root=None, intermediate_options=None, leaf_options=None):
        self.root = root or issue_certificate("Root")
        intermediate = issue_certificate(
            "Intermediate",
            issuer=self.root,
            **{"oid": "1.2.840.113635.100.6.2.1", **(intermediate_options or {})},
        )
        self.key, leaf = issue_certificate(
            "Leaf",
            **{
                "issuer": intermediate,
                "is_ca": False,
                "oid": "1.2.840.113635.100.6.11.1",
                **(leaf_options or {}),
            },
        )
        self.chain = [
            base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in (leaf, intermediate[1], self.root[1])
        ]

    def sign_payload(self, **fields):
        payload = {
            name: convert_to_milliseconds(value) if name.endswith("Date") else value
            for name, value in {"signedDate": NOW, **fields}.items()
            if value is not None
        }
        return jwt.encode(
            payload, jwt.Key.load(self.key, "ES256"), "ES256", headers={"x5c": self.chain}
        )

    def sign_transaction(self, **overrides):
        fields = {
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": MONTHLY_PRODUCT_ID,
            "originalTransactionId": "1000",
            "purchaseDate": add_days(-1),
            "expiresDate": add_days(29),
        }
        return self.sign_payload(**{**fields, **overrides})

    def sign_notification(self, transaction, *, grace_expires_at=None):
        renewal_info = self.sign_payload(gracePeriodExpiresDate=grace_expires_at)
        return self.sign_payload(
            data={"signedTransactionInfo": transaction, "signedRenewalInfo": renewal_info}
        )
