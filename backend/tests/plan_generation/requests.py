def request_plan(client, *, key=None, **fields):
    headers = {} if key is None else {"Idempotency-Key": key}
    body = {"text": "wipe stovetop", "roomName": "Kitchen", **fields}
    return client.post("/plans/generate", body, headers=headers)


def get_used_count(client):
    return client.get("/account").json()["aiPlansUsedThisMonth"]
