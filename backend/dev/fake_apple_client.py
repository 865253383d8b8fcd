from accounts.apple_client import AppleGrant
from common.errors import ApiError, ErrorCode
from dev.logins import LOGIN_DOMAIN

IDENTITY_TOKEN = "dev-apple-token"


class FakeAppleSignInClient:
    """Accepts IDENTITY_TOKEN with any code and nonce, and makes no request."""

    def authenticate(
        self, *, identity_token: str, authorization_code: str, nonce: str
    ) -> AppleGrant:
        if identity_token != IDENTITY_TOKEN:
            raise ApiError(ErrorCode.INVALID_APPLE_CREDENTIAL)
        return AppleGrant("dev-apple-subject", f"apple@{LOGIN_DOMAIN}", "dev-apple-refresh-token")

    def revoke_token(self, *, refresh_token: str) -> None:
        """The fake holds no grant to revoke."""
