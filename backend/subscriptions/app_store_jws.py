"""Verifies the JWS format of App Store transactions and server notifications."""

import base64
from datetime import datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime

from common.errors import ApiError, ErrorCode
from subscriptions.payloads import StorePayload

CHAIN_LENGTH = 3
# Apple's root also certifies developers' keys; only these extensions mark the App Store's own.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# Apple's certificates are not for TLS, so the Web PKI's extension rules do not apply.
CA_POLICY = verification.ExtensionPolicy.permit_all().require_present(
    x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
)
LEAF_POLICY = verification.ExtensionPolicy.permit_all()


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


def verify_jws(token: str, *, root_certificate: x509.Certificate) -> dict[str, Any]:
    """Return the payload of `token`, or raise `receipt_invalid`."""
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        public_key = _verify_chain(unverified["header"].get("x5c"), root_certificate, signed_at)
        return jwt.decode(token, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
    except (
        ValueError,
        TypeError,
        OverflowError,
        jwt.PyJWTError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        verification.VerificationError,
    ) as error:
        message = "The JWS is malformed or lacks a valid App Store signature."
        raise ApiError(ErrorCode.RECEIPT_INVALID, message) from error


def _verify_chain(
    encoded_chain: object, root_certificate: x509.Certificate, signed_at: datetime
) -> EllipticCurvePublicKey:
    if not isinstance(encoded_chain, list) or len(encoded_chain) != CHAIN_LENGTH:
        raise ValueError(f"x5c must have {CHAIN_LENGTH} certificates")
    # The third certificate is the sender's copy of the root, which proves nothing.
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(value)) for value in encoded_chain[:2]
    )
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root_certificate]))
        .time(signed_at)
        .extension_policies(ca_policy=CA_POLICY, ee_policy=LEAF_POLICY)
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root_certificate]:
        raise ValueError("The leaf must chain to the root through the x5c intermediate")
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("The leaf must have an elliptic curve key")
    return public_key
