import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from config import settings as production_settings
from tests.http_server import run_server
from tests.subscriptions.app_store_signer import BUNDLE_ID, AppStoreSigner
from tests.subscriptions.google_play_server import PACKAGE_NAME, GooglePlayServer
from tests.subscriptions.requests import NOW


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def production_verifiers(settings):
    settings.RECEIPT_VERIFIERS = production_settings.RECEIPT_VERIFIERS


@pytest.fixture
def signer(production_verifiers, settings, tmp_path):
    """Configures the App Store verifier to trust the returned signer's root."""
    signer = AppStoreSigner()
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(signer.root[1].public_bytes(Encoding.DER))
    settings.APP_STORE_ROOT_CERTIFICATE_FILE = str(root_path)
    settings.APP_STORE_BUNDLE_ID = BUNDLE_ID
    return signer


@pytest.fixture
def google_play(production_verifiers, settings, tmp_path):
    with run_server(GooglePlayServer()) as server:
        account_path = tmp_path / "service-account.json"
        account_path.write_text(json.dumps(server.build_service_account()))
        settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = str(account_path)
        settings.GOOGLE_PLAY_PACKAGE_NAME = PACKAGE_NAME
        settings.GOOGLE_PLAY_BASE_URL = server.origin
        yield server
