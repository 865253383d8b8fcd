from functools import cache
from urllib.parse import urlsplit

import openai
from django.core.exceptions import ImproperlyConfigured


@cache
def get_openai_client(*, base_url: str, api_key: str, setting_name: str) -> openai.AsyncOpenAI:
    """Cached, so that a process shares one connection pool and TLS context for each server."""
    address = urlsplit(base_url)
    if address.scheme not in ("http", "https") or not address.hostname:
        raise ImproperlyConfigured(f"{setting_name} must be an http:// or https:// address")
    # The library requires a key; a server without authentication ignores it.
    return openai.AsyncOpenAI(base_url=base_url, api_key=api_key or "none", max_retries=0)
