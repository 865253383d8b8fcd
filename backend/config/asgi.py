import gc
import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This sets Django up, so it must precede the imports that load models.
django_application = get_asgi_application()

from config.body_limit import BodyLimitMiddleware  # noqa: E402
from config.startup import load_services  # noqa: E402
from sync.routing import websocket_application  # noqa: E402

load_services()
# A full collection would otherwise traverse every imported module, and stall all requests.
gc.freeze()

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(django_application), "websocket": websocket_application}
)
