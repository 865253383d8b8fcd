"""A client for the chat completions endpoint of an OpenAI-compatible server."""

import json
from typing import Any

import openai
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from common.openai_client import get_openai_client
from common.outbound import run_with_timeout
from plan_generation.generator import InvalidOutputError, ModelUnavailableError

MAX_OUTPUT_TOKENS = 2048
TEMPERATURE = 0.6


class ModelClient:
    def __init__(self) -> None:
        client = get_openai_client(
            base_url=settings.MODEL_BASE_URL,
            api_key=settings.MODEL_API_KEY,
            setting_name="MODEL_BASE_URL",
        )
        if not settings.MODEL_NAME:
            raise ImproperlyConfigured("MODEL_NAME must not be empty")
        self._completions = client.chat.completions.with_raw_response

    def request_json(
        self,
        *,
        system_prompt: str,
        user_data: dict[str, Any],
        schema_name: str,
        schema: dict[str, Any],
        timeout_seconds: float,
        rejection_reason: str | None,
    ) -> object:
        """Return the reply's JSON object, unvalidated: servers silently skip schema keywords."""
        if rejection_reason:
            system_prompt += f"\n\nYour previous reply was rejected. Fix this: {rejection_reason}"
        request = self._completions.create(
            model=settings.MODEL_NAME,
            messages=[
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": json.dumps(user_data, ensure_ascii=False)},
            ],
            response_format={
                "type": "json_schema",
                "json_schema": {"name": schema_name, "strict": True, "schema": schema},
            },
            max_tokens=MAX_OUTPUT_TOKENS,
            temperature=TEMPERATURE,
        )
        # An error body can quote the user's text, so the messages below omit it.
        try:
            response = run_with_timeout(request, timeout_seconds=timeout_seconds)
        except TimeoutError as error:
            raise ModelUnavailableError("Deadline exceeded.", is_transient=False) from error
        except openai.APIConnectionError as error:
            raise ModelUnavailableError("Connection failed.", is_transient=True) from error
        except openai.APIStatusError as error:
            status = error.status_code
            is_transient = status in (408, 429) or status >= 500
            raise ModelUnavailableError(f"HTTP {status}.", is_transient=is_transient) from error
        return _parse_json_object(_get_message_content(response.http_response.content))


def _get_message_content(response_body: bytes) -> str:
    try:
        content = json.loads(response_body)["choices"][0]["message"]["content"]
    except (ValueError, LookupError, TypeError) as error:
        message = "The response is not a chat completion."
        raise ModelUnavailableError(message, is_transient=True) from error
    if not isinstance(content, str):
        raise InvalidOutputError("The reply has no text content.")
    return content


def _parse_json_object(content: str) -> object:
    # A server that ignores response_format passes on reasoning, prose and Markdown fences.
    answer = content.rpartition("</think>")[2]
    try:
        value, _ = json.JSONDecoder().raw_decode(answer, answer.index("{"))
    except (ValueError, RecursionError) as error:
        raise InvalidOutputError("The reply is not a complete JSON object.") from error
    return value
