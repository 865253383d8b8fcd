from typing import Any

from django.db import models


class ErrorCode(models.TextChoices):
    """Every `code` that the API returns. The label is the default `message`."""

    VALIDATION_ERROR = "validation_error", "The request has invalid fields."
    BAD_REQUEST = "bad_request", "The request is malformed."
    INVALID_CODE = "invalid_code", "The code is wrong or expired."
    INVALID_APPLE_CREDENTIAL = "invalid_apple_credential", "The Apple credential is invalid."
    INVALID_IMAGE = "invalid_image", "The file is not a complete JPEG, PNG or WebP image."
    NOT_AUTHENTICATED = "not_authenticated", "The token is missing, invalid, expired or revoked."
    ACCOUNT_DELETED = "account_deleted", "The account of this token was deleted."
    QUOTA_EXCEEDED = "quota_exceeded", "The free plan quota of this month is used."
    PRO_REQUIRED = "pro_required", "The request needs an active Pro subscription."
    PERMISSION_DENIED = "permission_denied", "The account lacks permission for this request."
    STORAGE_LIMIT_EXCEEDED = "storage_limit_exceeded", "The account's photo storage is full."
    NOT_FOUND = "not_found", "The resource does not exist."
    METHOD_NOT_ALLOWED = "method_not_allowed", "The path does not support this method."
    NOT_ACCEPTABLE = "not_acceptable", "No media type in the Accept header is available."
    GENERATION_IN_PROGRESS = (
        "generation_in_progress",
        "A request with this Idempotency-Key is still running.",
    )
    ROOM_DELETED = "room_deleted", "The room was deleted."
    PHOTO_TOO_LARGE = "photo_too_large", "The file exceeds 10 MB."
    TOO_MANY_PIXELS = "too_many_pixels", "The image exceeds 50 megapixels or 65,535 pixels a side."
    PURCHASE_PENDING = "purchase_pending", "The store has not received the payment yet."
    PAYLOAD_TOO_LARGE = "payload_too_large", "The request body exceeds the size limit."
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", "The Content-Type is not supported."
    PLAN_GENERATION_FAILED = "plan_generation_failed", "The model output was invalid or unsafe."
    RECEIPT_INVALID = "receipt_invalid", "The receipt is not authentic or not for this app."
    RECEIPT_EXPIRED = "receipt_expired", "The receipt's subscription period has ended."
    RECEIPT_REVOKED = "receipt_revoked", "The purchase was refunded, revoked or replaced."
    RECEIPT_IN_USE = "receipt_in_use", "The subscription belongs to another account."
    RATE_LIMITED = "rate_limited", "The rate limit is exceeded."
    FAIR_USE_LIMIT = "fair_use_limit", "The fair-use limit of this month is reached."
    SERVER_ERROR = "server_error", "An unexpected server error occurred."
    MODEL_UNAVAILABLE = "model_unavailable", "The model failed to respond before the deadline."
    MAIL_UNAVAILABLE = "mail_unavailable", "The mail server is unavailable."
    APPLE_NOT_CONFIGURED = "apple_not_configured", "APPLE_CLIENT_ID is not set on the server."
    APPLE_UNAVAILABLE = "apple_unavailable", "The request to Apple failed."
    STORAGE_UNAVAILABLE = "storage_unavailable", "The file storage is unavailable."
    SPEECH_UNAVAILABLE = "speech_unavailable", "The speech synthesizer is unavailable."
    STORE_NOT_CONFIGURED = "store_not_configured", "The server has no settings for this store."
    STORE_UNAVAILABLE = "store_unavailable", "The request to the store failed."
    SERVICE_UNAVAILABLE = "service_unavailable", "The database is unavailable."


STATUS_BY_ERROR_CODE = {
    ErrorCode.VALIDATION_ERROR: 400,
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_APPLE_CREDENTIAL: 400,
    ErrorCode.INVALID_IMAGE: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.QUOTA_EXCEEDED: 402,
    ErrorCode.PRO_REQUIRED: 402,
    ErrorCode.PERMISSION_DENIED: 403,
    ErrorCode.STORAGE_LIMIT_EXCEEDED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.NOT_ACCEPTABLE: 406,
    ErrorCode.GENERATION_IN_PROGRESS: 409,
    ErrorCode.PURCHASE_PENDING: 409,
    ErrorCode.ROOM_DELETED: 409,
    ErrorCode.PHOTO_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_PIXELS: 413,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.PLAN_GENERATION_FAILED: 422,
    ErrorCode.RECEIPT_INVALID: 422,
    ErrorCode.RECEIPT_EXPIRED: 422,
    ErrorCode.RECEIPT_REVOKED: 422,
    ErrorCode.RECEIPT_IN_USE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.FAIR_USE_LIMIT: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.MODEL_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.APPLE_NOT_CONFIGURED: 503,
    ErrorCode.APPLE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.SPEECH_UNAVAILABLE: 503,
    ErrorCode.STORE_NOT_CONFIGURED: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """Ends a request with the status of `code` and the body `{code, message, fields?}`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        fields: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        self.code = code
        self.message = message or str(code.label)
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds
        super().__init__(self.message)

    @property
    def status(self) -> int:
        return STATUS_BY_ERROR_CODE[self.code]

    @property
    def body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code.value, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body

    @property
    def headers(self) -> dict[str, str]:
        headers = {}
        if self.status == 401:
            headers["WWW-Authenticate"] = "Bearer"
        if self.retry_after_seconds is not None:
            headers["Retry-After"] = str(self.retry_after_seconds)
        return headers
