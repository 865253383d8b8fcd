import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from common.errors import ApiError, ErrorCode
from plan_generation.models import Generation
from plan_generation.quota import reserve_quota, run_with_quota
from plan_generation.tasks import delete_expired_generations
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error, run_concurrently
from tests.model_server import Reply, build_completion
from tests.plan_generation.outputs import build_output
from tests.plan_generation.requests import get_used_count, request_plan

pytestmark = pytest.mark.django_db

QUOTA_EXCEEDED = (402, "quota_exceeded")


def create_client(**attributes):
    return create_authenticated_client(UserFactory(**attributes))


def run_generation(user, generate=dict, operation="plan"):
    return run_with_quota(user=user, operation=operation, idempotency_key="key", generate=generate)


def test_fourth_free_generation_is_refused_without_a_model_call(model_server):
    client = create_client(ai_plan_count=3)

    assert get_error(request_plan(client)) == QUOTA_EXCEEDED
    assert model_server.requests == []


def test_new_month_resets_the_count():
    client = create_client(month_key="2020-01", ai_plan_count=3)

    request_plan(client)

    assert get_used_count(client) == 1


def test_pro_user_has_200_generations_a_month():
    client = create_client(pro=True, ai_plan_count=199)

    assert request_plan(client).status_code == 200
    assert get_error(request_plan(client)) == (429, "fair_use_limit")


def test_generation_that_spans_midnight_costs_the_new_month_nothing(time_machine):
    time_machine.move_to("2027-01-31T23:59:55Z")
    user = UserFactory(ai_plan_count=2)

    run_generation(user, lambda: time_machine.shift(10) or {})

    user.refresh_from_db()
    assert (user.month_key, user.ai_plans_used_this_month) == ("2027-02", 0)


def test_failed_attempts_are_capped_per_hour(authenticated_client, model_server):
    model_server.replies = [Reply(status=400)]

    errors = [get_error(request_plan(authenticated_client)) for _ in range(21)]

    assert errors == [(503, "model_unavailable")] * 20 + [(429, "rate_limited")]


def test_unexpected_exception_releases_the_reservation(user):
    with pytest.raises(ZeroDivisionError):
        run_generation(user, lambda: 1 / 0)

    assert not Generation.objects.exists()


def test_database_outage_at_the_confirmation_costs_no_quota(authenticated_client):
    with patch("plan_generation.quota._confirm_quota", side_effect=OperationalError):
        response = request_plan(authenticated_client)

    assert get_error(response) == (503, "service_unavailable")
    assert get_used_count(authenticated_client) == 0


def test_reservation_of_a_dead_process_expires(time_machine):
    time_machine.move_to("2027-01-10T12:00Z")
    user = UserFactory(ai_plan_count=2)
    client = create_authenticated_client(user)
    reserve_quota(user=user, operation="plan", idempotency_key="key")
    assert get_error(request_plan(client, key="other")) == QUOTA_EXCEEDED

    time_machine.shift(61)

    assert request_plan(client, key="key").status_code == 200


def test_account_deleted_during_generation_is_reported(user):
    with pytest.raises(ApiError) as raised:
        run_generation(user, lambda: type(user).objects.all().delete() and {})

    assert raised.value.code == ErrorCode.ACCOUNT_DELETED


def test_repeat_at_the_limit_returns_the_same_plan_at_no_cost(model_server):
    client = create_client(ai_plan_count=2)
    expected = request_plan(client, key="key").json()

    assert request_plan(client, key="key").json() == expected
    assert len(model_server.requests) == 1
    assert get_used_count(client) == 3


def test_repeat_after_a_failure_calls_the_model_again(authenticated_client, model_server):
    model_server.replies.insert(0, Reply(status=400))

    statuses = [request_plan(authenticated_client, key="key").status_code for _ in range(2)]

    assert statuses == [503, 200]


def test_key_is_scoped_to_its_user():
    request_plan(create_client(), key="key")

    response = request_plan(create_client(), key="key", text="make the bed")

    assert response.json()["title"] == "Make the bed"


def test_key_is_scoped_to_its_operation(user):
    run_generation(user, lambda: {"value": 1})

    assert run_generation(user, lambda: {"value": 2}, operation="other") == {"value": 2}


def test_request_without_a_key_stores_no_plan(authenticated_client):
    request_plan(authenticated_client)

    assert not Generation.objects.exists()


@pytest.mark.parametrize(("days", "expected_count"), [(34, 1), (36, 0)])
def test_cleanup_keeps_a_result_for_35_days(user, time_machine, days, expected_count):
    time_machine.move_to("2027-01-10T12:00Z")
    run_generation(user)
    time_machine.shift(timedelta(days=days))

    delete_expired_generations()

    assert Generation.objects.count() == expected_count


@pytest.mark.django_db(transaction=True)
def test_model_call_holds_no_database_connection(user):
    result = run_generation(user, lambda: {"isReleased": connection.connection is None})

    assert result == {"isReleased": True}


@pytest.mark.django_db(transaction=True)
def test_repeat_during_generation_is_a_conflict(user, model_server):
    release = threading.Event()
    model_server.replies = [build_completion(build_output(), release=release)]
    first_client, second_client = (create_authenticated_client(user) for _ in range(2))

    with ThreadPoolExecutor(1) as executor:
        executor.submit(run_concurrently, lambda _: request_plan(first_client, key="key"), 1)
        assert model_server.request_received.wait(timeout=30)
        response = request_plan(second_client, key="key")
        release.set()

    assert get_error(response) == (409, "generation_in_progress")


@pytest.mark.django_db(transaction=True)
def test_exactly_3_of_20_concurrent_requests_succeed(user, model_server):
    clients = [create_authenticated_client(user) for _ in range(20)]

    statuses = run_concurrently(
        lambda index: request_plan(clients[index], key=f"key-{index}").status_code, 20
    )

    assert sorted(statuses) == [200] * 3 + [402] * 17
    assert len(model_server.requests) == 3
    assert get_used_count(clients[0]) == 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_key_generate_once(user, model_server):
    clients = [create_authenticated_client(user) for _ in range(10)]

    run_concurrently(lambda index: request_plan(clients[index], key="key"), 10)

    assert len(model_server.requests) == 1
    assert get_used_count(clients[0]) == 1
