"""A loopback mock of Google's token endpoint and the Android Publisher API."""

import json
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.http_server import LoopbackRequestHandler, LoopbackServer
from tests.subscriptions.requests import MONTHLY_PRODUCT_ID, add_days

PACKAGE_NAME = "test.tidytuft.app"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
ACCESS_TOKEN = "test-access-token"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)


def build_purchase(state="ACTIVE", *, expires_at=None, product_id=MONTHLY_PRODUCT_ID, **fields):
    expiry_time = f"{expires_at or add_days(30):%Y-%m-%dT%H:%M:%S}.000000000Z"
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [{"productId": product_id, "expiryTime": expiry_time}],
        **fields,
    }


class GooglePlayRequestHandler(LoopbackRequestHandler):
    def do_GET(self):
        self.server.query_count += 1
        token = self.path.removeprefix(f"{PURCHASES_PATH}/subscriptionsv2/tokens/")
        if self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            self.send_json(401, {})
        elif self.server.query_failure:
            self.send_json(*self.server.query_failure)
        elif token in self.server.purchases:
            self.send_json(200, self.server.purchases[token])
        else:
            self.send_json(400, {"error": {"message": "Invalid Value"}})

    def do_POST(self):
        body = self.read_body()
        if self.path == "/token":
            self.server.token_claims = jwt.decode(
                parse_qs(body)["assertion"][0],
                jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
                ["RS256"],
                audience="https://oauth2.googleapis.com/token",
            )
            token = {"access_token": ACCESS_TOKEN, "expires_in": 3600}
            self.send_json(self.server.token_status, token)
        else:
            self.server.acknowledged_paths.append(self.path.removeprefix(PURCHASES_PATH))
            self.send_json(self.server.acknowledge_status, {})

    def send_json(self, status, body):
        self.send_body(
            status,
            json.dumps(body).encode(),
            byte_interval_seconds=self.server.byte_interval_seconds,
        )


class GooglePlayServer(LoopbackServer):
    def __init__(self):
        super().__init__(GooglePlayRequestHandler)
        self.purchases = {}
        self.query_count = 0
        self.byte_interval_seconds = 0
        # A (status, body) pair.
        self.query_failure = None
        self.token_status = 200
        self.acknowledge_status = 200
        self.acknowledged_paths = []

    def build_service_account(self):
        private_key = SERVICE_ACCOUNT_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        return {
            "client_email": "server@tidytuft.test",
            "private_key": private_key.decode(),
            "token_uri": f"{self.origin}/token",
        }
