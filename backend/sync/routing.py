from channels.routing import URLRouter
from django.urls import path

from sync.consumer import UpdateConsumer

# The stubs of `path` describe only HTTP views.
websocket_application = URLRouter(
    [path("sync/updates", UpdateConsumer.as_asgi())]  # type: ignore[arg-type, list-item]
)
