import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from websockets.sync.client import connect

from tests.helpers import get_error
from tests.photos.helpers import PHOTO_URL, ROOM_ID, decode_image
from tests.plan_generation.requests import get_used_count
from tests.processes import wait_until
from tests.production.requests import (
    get_user_directory,
    list_photo_files,
    request_plan,
    upload_photo,
)
from tests.sync.helpers import build_plan, build_room

pytestmark = pytest.mark.integration


def test_main_job_runs_from_the_mailed_code_to_account_deletion(stack):
    client = stack.sign_in()
    user_directory = get_user_directory(stack, client)

    plan = request_plan(client).json()
    assert (plan["title"], get_used_count(client)) == ("One clear shelf", 1)

    records = {"room": [build_room()], "plan": [build_plan(**plan)]}
    client.post("/sync", json={"records": records, "deletedPlanIds": []}).raise_for_status()
    assert client.get("/sync").json()["records"]["plan"] == records["plan"]

    upload_photo(client).raise_for_status()
    assert decode_image(client.get(PHOTO_URL).content).format == "JPEG"
    assert len(list_photo_files(user_directory)) == 2

    assert client.delete(f"/rooms/{ROOM_ID}").status_code == 204
    wait_until(lambda: not list_photo_files(user_directory))

    assert client.delete("/account").status_code == 204
    wait_until(lambda: not user_directory.exists())
    assert get_error(client.get("/account")) == (401, "account_deleted")


def test_exactly_3_of_20_generations_succeed_across_the_workers(stack):
    client = stack.sign_in()

    with ThreadPoolExecutor(20) as executor:
        responses = list(
            executor.map(lambda index: request_plan(client, key=str(index)), range(20))
        )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 17


def test_pro_account_receives_the_speech_server_audio(stack):
    response = stack.sign_in(is_pro=True).post("/voice/clips", json={"text": "Wipe the shelf"})

    assert response.content == stack.speech.replies[0].body


def test_socket_announces_a_revision(stack):
    client = stack.sign_in()

    with connect(f"{stack.api.base_url.replace('http', 'ws')}/sync/updates", proxy=None) as socket:
        socket.send(client.headers["Authorization"].removeprefix("Bearer "))
        for _ in ("revision", "accountChanged"):
            socket.recv(timeout=30)
        client.delete(f"/rooms/{ROOM_ID}")

        assert json.loads(socket.recv(timeout=30)) == {"type": "revision", "revision": 1}
