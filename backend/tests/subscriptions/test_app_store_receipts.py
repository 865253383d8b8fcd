import jwt
import pytest

from tests.helpers import get_error
from tests.subscriptions.app_store_signer import AppStoreSigner
from tests.subscriptions.requests import NOW, add_days, confirm_receipt, get_pro_expiry, is_pro


def assert_invalid(user, receipt):
    assert get_error(confirm_receipt(user, receipt)) == (422, "receipt_invalid")
    assert not is_pro(user)


@pytest.mark.parametrize("period", ["weekly", "monthly", "yearly"])
def test_signed_transaction_grants_pro_until_its_expiry(signer, user, period):
    confirm_receipt(user, signer.sign_transaction(productId=f"tidytuft.pro.{period}"))

    assert get_pro_expiry(user) == add_days(29)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"expiresDate": NOW}, "receipt_expired"),
        ({"revocationDate": NOW}, "receipt_revoked"),
        ({"bundleId": "test.other.app"}, "receipt_invalid"),
        ({"productId": "tidytuft.other"}, "receipt_invalid"),
        ({"environment": "Sandbox"}, "receipt_invalid"),
        ({"expiresDate": None}, "receipt_invalid"),
        ({"signedDate": None}, "receipt_invalid"),
        ({"originalTransactionId": None}, "receipt_invalid"),
    ],
)
def test_unacceptable_transaction_grants_nothing(signer, user, fields, expected_code):
    response = confirm_receipt(user, signer.sign_transaction(**fields))

    assert get_error(response) == (422, expected_code)
    assert not is_pro(user)


def test_settings_can_accept_the_sandbox(signer, user, settings):
    settings.APP_STORE_ENVIRONMENTS = ["Production", "Sandbox"]

    confirm_receipt(user, signer.sign_transaction(environment="Sandbox"))

    assert is_pro(user)


def test_chain_of_another_root_is_invalid(signer, user):
    assert_invalid(user, AppStoreSigner().sign_transaction())


def test_foreign_chain_that_ends_with_the_trusted_root_is_invalid(signer, user):
    other_signer = AppStoreSigner()
    other_signer.chain[2] = signer.chain[2]

    assert_invalid(user, other_signer.sign_transaction())


@pytest.mark.parametrize(
    "options",
    [
        {"leaf_options": {"oid": None}},
        {"leaf_options": {"expires_at": add_days(-2)}},
        {"intermediate_options": {"oid": None}},
        {"intermediate_options": {"is_ca": False}},
    ],
)
def test_defective_chain_under_the_trusted_root_is_invalid(signer, user, options):
    assert_invalid(user, AppStoreSigner(root=signer.root, **options).sign_transaction())


def test_leaf_that_bypasses_the_intermediate_is_invalid(signer, user):
    other_signer = AppStoreSigner(root=signer.root, leaf_options={"issuer": signer.root})

    assert_invalid(user, other_signer.sign_transaction())


def test_chain_is_validated_at_the_signing_date(signer, user):
    old_signer = AppStoreSigner(root=signer.root, leaf_options={"expires_at": add_days(-2)})

    confirm_receipt(user, old_signer.sign_transaction(signedDate=add_days(-3)))

    assert is_pro(user)


def test_modified_payload_is_invalid(signer, user):
    header, _, signature = signer.sign_transaction().split(".")
    payload = signer.sign_transaction(expiresDate=add_days(900)).split(".")[1]

    assert_invalid(user, f"{header}.{payload}.{signature}")


def test_unsigned_token_is_invalid(signer, user):
    payload = jwt.decode(signer.sign_transaction(), options={"verify_signature": False})

    assert_invalid(user, jwt.encode(payload, None, "none", headers={"x5c": signer.chain}))


def test_chain_of_two_certificates_is_invalid(signer, user):
    signer.chain.pop()

    assert_invalid(user, signer.sign_transaction())


@pytest.mark.parametrize("chain", [None, "abc", [1, 2, 3], ["AAAA"] * 3, ["é"] * 3])
def test_malformed_chain_is_invalid(signer, user, chain):
    signer.chain = chain

    assert_invalid(user, signer.sign_transaction())


@pytest.mark.parametrize("receipt", ["a.b.c", "🧽", "e30.e30.", "W10.W10."])
def test_malformed_token_is_invalid(signer, user, receipt):
    assert_invalid(user, receipt)
