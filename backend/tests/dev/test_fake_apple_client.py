from tests.helpers import get_error


def sign_in(client, identity_token):
    body = {"identityToken": identity_token, "authorizationCode": "code", "nonce": "nonce"}
    return client.post("/auth/apple", body)


def test_dev_token_signs_in(api_client):
    assert (
        sign_in(api_client, "dev-apple-token").json()["account"]["email"] == "apple@tidytuft.test"
    )


def test_other_token_is_refused(api_client):
    assert get_error(sign_in(api_client, "other")) == (400, "invalid_apple_credential")
