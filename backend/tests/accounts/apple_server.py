"""A loopback mock of Apple's JWKS, token and revocation endpoints."""

import json
import time
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from tests.http_server import LoopbackRequestHandler, LoopbackServer

ISSUER = "https://appleid.apple.com"
CLIENT_ID = "test.tidytuft.app"
TEAM_ID = "TEAM123456"
CLIENT_KEY_ID = "KEY1234567"
NONCE = "test-nonce"

SIGNING_KEY = rsa.generate_private_key(65537, 2048)
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())


def sign_identity_token(key=SIGNING_KEY, algorithm="RS256", key_id="signing-key", **overrides):
    """An override of None omits the claim."""
    claims = {
        "iss": ISSUER,
        "aud": CLIENT_ID,
        "exp": int(time.time()) + 600,
        "sub": "apple-subject",
        "nonce": NONCE,
        "email": "sam@example.com",
        "email_verified": True,
        **overrides,
    }
    claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(claims, key and jwt.Key.load(key, algorithm), algorithm, {"kid": key_id})


class AppleServer(LoopbackServer):
    def __init__(self):
        super().__init__(AppleRequestHandler)
        self.subject_by_code = {}
        self.active_refresh_tokens = set()
        self.failure_counts_by_path = {}
        self.byte_intervals_by_path = {}

    def issue_code(self, subject="apple-subject"):
        code = uuid4().hex
        self.subject_by_code[code] = subject
        return code

    def handle_form(self, path, form):
        if self.failure_counts_by_path.get(path):
            self.failure_counts_by_path[path] -= 1
            return 503, None
        if path == "/auth/keys":
            key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
            return 200, {"keys": [{**key, "kid": "signing-key", "use": "sig", "alg": "RS256"}]}
        if not is_client_valid(form):
            return 400, {"error": "invalid_client"}
        if path == "/auth/revoke":
            self.active_refresh_tokens.discard(form["token"])
            return 200, None
        subject = self.subject_by_code.pop(form["code"], None)
        if subject is None or form["grant_type"] != "authorization_code":
            return 400, {"error": "invalid_grant"}
        refresh_token = uuid4().hex
        self.active_refresh_tokens.add(refresh_token)
        return 200, {"id_token": sign_identity_token(sub=subject), "refresh_token": refresh_token}


def is_client_valid(form):
    secret = form["client_secret"]
    try:
        claims = jwt.decode(
            secret,
            jwt.Key.load(CLIENT_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=ISSUER,
            issuer=TEAM_ID,
        )
    except jwt.PyJWTError:
        return False
    key_id = jwt.get_unverified_header(secret)["kid"]
    return (claims["sub"], form["client_id"], key_id) == (CLIENT_ID, CLIENT_ID, CLIENT_KEY_ID)


class AppleRequestHandler(LoopbackRequestHandler):
    def do_POST(self):
        form = dict(parse_qsl(self.read_body()))
        status, body = self.server.handle_form(self.path, form)
        self.send_body(
            status,
            json.dumps(body).encode() if body else b"",
            byte_interval_seconds=self.server.byte_intervals_by_path.get(self.path, 0),
        )

    def do_GET(self):
        self.do_POST()
