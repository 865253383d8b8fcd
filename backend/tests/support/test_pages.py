import re

import pytest

from support.pages import PAGE_TITLES

pytestmark = pytest.mark.parametrize("slug", PAGE_TITLES)


def test_page_is_public_and_names_the_operator(client, settings, slug):
    settings.OPERATOR_NAME = "<Operator>"
    settings.SUPPORT_EMAIL = "help@example.com"

    response = client.get(f"/{slug}")

    assert response.status_code == 200
    assert "Run by &lt;Operator&gt;" in response.text
    assert "mailto:help@example.com" in response.text


def test_page_has_no_undefined_variable(client, settings, slug):
    settings.TEMPLATES = [{**settings.TEMPLATES[0], "OPTIONS": {"string_if_invalid": "UNDEFINED"}}]

    assert "UNDEFINED" not in client.get(f"/{slug}").text


def test_page_links_to_every_page_and_no_other_path(client, slug):
    assert set(re.findall(r'href="/([^"]*)"', client.get(f"/{slug}").text)) == set(PAGE_TITLES)
