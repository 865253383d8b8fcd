import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This sets Django up, so it must precede the import of the consumer's models.
http_application = get_asgi_application()
websocket_application = import_string("sync.routing.websocket_application")

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})

# Loaded at startup, so that no request pays for it: importing openai takes over a second.
import_module(settings.ROOT_URLCONF)
import_string(settings.PLAN_GENERATOR)()
