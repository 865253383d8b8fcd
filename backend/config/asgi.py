import os
from importlib import import_module

from django.conf import settings
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = get_asgi_application()

# Loaded at startup, so that no request pays for it: importing openai takes over a second.
import_module(settings.ROOT_URLCONF)
import_string(settings.PLAN_GENERATOR)()
