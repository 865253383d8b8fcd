import os
from importlib import import_module

from django.conf import settings
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = get_asgi_application()

# Django imports the views on the first request, and the openai package takes over a second.
import_module(settings.ROOT_URLCONF)
