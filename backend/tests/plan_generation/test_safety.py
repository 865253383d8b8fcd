import pytest

from plan_generation.generator import InvalidOutputError
from plan_generation.product_mentions import find_used_products
from plan_generation.products import Product
from plan_generation.safety import check_safety


def is_safe(texts=(), products=()):
    try:
        check_safety(texts=texts, products=[Product(name) for name in products])
    except InvalidOutputError:
        return False
    return True


@pytest.mark.parametrize(
    "products",
    [
        ("bleach", "ammonia"),
        ("bleach", "vinegar"),
        ("bleach", "other_acid"),
        ("bleach", "rubbing_alcohol"),
        ("bleach", "glass_cleaner"),
        ("bleach", "toilet_bowl_cleaner"),
        ("bleach", "drain_cleaner"),
        ("bleach", "second_drain_cleaner"),
        ("hydrogen_peroxide", "vinegar"),
        ("drain_cleaner", "second_drain_cleaner"),
    ],
)
def test_declared_incompatible_products_are_unsafe_in_any_language(products):
    assert not is_safe(["浴槽をこする"], products)


@pytest.mark.parametrize(
    "products",
    [("bleach", "laundry_detergent"), ("vinegar", "baking_soda"), ("drain_cleaner",), ()],
)
def test_compatible_products_are_safe(products):
    assert is_safe(products=products)


@pytest.mark.parametrize(
    "texts",
    [
        ["Spray the tiles with BLEACH", "Rinse well", "Wipe the tap with white vinegar"],
        ["Pour in Clorox", "Spray the mirror with Windex"],
        ["Soak it in bleach", "Squirt toilet-bowl cleaner under the rim"],
        ["Bleach the grout", "Rub the tap with half a lemon"],
        ["Dab on hydrogen peroxide", "Spray vinegar on top"],
        ["Pour in the drain cleaner", "Try a different brand of drain cleaner"],
        ["Pour in Drano", "Follow with Liquid-Plumr"],
        ["Spray mould remover on the grout", "Descale the shower head"],
        ["Wipe the seat with a chlorine cleaner", "Squirt Toilet Duck under the rim"],
        ["Spray Tilex on the tiles", "Soak the tap in Lime-A-Way"],
        ["Fill the sink with diluted bleach", "Scrub it with Bar Keepers Friend"],
        ["Pour drain gel down the plughole", "Rinse the basin with bleach"],
    ],
)
def test_undeclared_products_in_different_steps_are_unsafe(texts):
    assert not is_safe(texts)


def test_declared_product_conflicts_with_a_mentioned_one():
    assert not is_safe(["Wipe with vinegar"], ["bleach"])


def test_one_drain_cleaner_in_two_steps_is_safe():
    assert is_safe(["Pour in the Drano", "Flush the drain cleaner away with water"])


@pytest.mark.parametrize(
    "text",
    [
        "Never mix bleach with ammonia",
        "Never mix bleach and vinegar",
        "Don’t use vinegar on marble",
        "Do not mix it with ammonia, vinegar or glass cleaner",
        "Avoid bleach, ammonia, and rubbing alcohol",
        "Use soap instead of bleach",
        "Use warm water, not vinegar",
        "Keep it away from vinegar or other cleaners",
        "Use an ammonia-free spray",
        "Use a non-bleach, lemon-scented wipe",
        "Fold the bleached towels",
        "Make sure the cleaner doesn't contain bleach",
        "Bleach and ammonia must never be mixed",
    ],
)
def test_warning_or_absence_is_not_use(text):
    assert find_used_products(text) == set()


@pytest.mark.parametrize(
    "text",
    [
        "Don't forget to add bleach",
        "Don't skip the bleach",
        "Don't use too much bleach",
        "If it's not clean, use bleach",
        "If it does not come off use bleach",
        "Don't use vinegar, use bleach",
        "No vinegar, bleach works better",
        "Avoid vinegar and bleach the grout",
        "Use bleach, never ammonia",
        "Apply bleach (do not mix with vinegar)",
        "Never use ammonia. Bleach is enough",
        "Spray ｂｌｅａｃｈ",
        "Spray on bleach, which must never be mixed",
    ],
)
def test_negation_of_something_else_leaves_the_product_in_use(text):
    assert find_used_products(text) == {Product.BLEACH}
