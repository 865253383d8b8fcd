from channels.routing import URLRouter
from django.urls import path

from sync.consumer import UpdateConsumer

websocket_application = URLRouter([path("sync/updates", UpdateConsumer.as_asgi())])
