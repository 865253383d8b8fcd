from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest
from django.http.response import HttpResponseBase


class SynchronousChainHandler(ASGIHandler):
    """Runs the middleware and the view in one thread call, as under WSGI.

    Every view is synchronous, and ASGIHandler switches threads for each middleware hook. Those
    switches cost about 40% of a small request's CPU time.
    """

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
