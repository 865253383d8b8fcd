from contextlib import suppress
from importlib import import_module

from django.conf import settings

from accounts.apple_client import get_apple_sign_in_client
from common.errors import ApiError
from plan_generation.generator import get_plan_generator
from subscriptions.verifier import get_receipt_verifier
from voice.synthesizer import get_speech_synthesizer


def load_services() -> None:
    """Construct each client, so that an invalid setting or key file stops the process at startup.

    No request then pays for the imports: openai alone takes over a second.
    """
    import_module(settings.ROOT_URLCONF)
    get_plan_generator()
    get_speech_synthesizer()
    # Apple sign-in and the stores are optional; their constructors raise ApiError when unset.
    with suppress(ApiError):
        get_apple_sign_in_client()
    for store in settings.RECEIPT_VERIFIERS:
        with suppress(ApiError):
            get_receipt_verifier(store)
