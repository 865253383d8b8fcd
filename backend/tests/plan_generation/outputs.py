def build_step(text="Wipe the shelf", minutes=1):
    return {"text": text, "estMinutes": minutes}


def build_output(**overrides):
    return {"title": "One clear shelf", "steps": [build_step()], "products": [], **overrides}
