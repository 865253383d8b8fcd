import gc
import os

import django
from channels.routing import ProtocolTypeRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This must precede the imports that load models.
django.setup(set_prefix=False)

from config.body_limit import BodyLimitMiddleware  # noqa: E402
from config.http_handler import SynchronousChainHandler  # noqa: E402
from config.startup import load_services  # noqa: E402
from sync.routing import websocket_application  # noqa: E402

load_services()
# A full collection would otherwise traverse every imported module, and stall all requests.
gc.freeze()

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(SynchronousChainHandler()), "websocket": websocket_application}
)
