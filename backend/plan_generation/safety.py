from collections.abc import Iterable

from plan_generation.generator import InvalidOutputError
from plan_generation.product_mentions import find_used_products
from plan_generation.products import Product

INCOMPATIBLE_PRODUCTS = (
    (Product.BLEACH, Product.AMMONIA),
    (Product.BLEACH, Product.VINEGAR),
    (Product.BLEACH, Product.OTHER_ACID),
    (Product.BLEACH, Product.RUBBING_ALCOHOL),
    (Product.BLEACH, Product.GLASS_CLEANER),
    (Product.BLEACH, Product.TOILET_BOWL_CLEANER),
    (Product.BLEACH, Product.DRAIN_CLEANER),
    (Product.HYDROGEN_PEROXIDE, Product.VINEGAR),
    (Product.DRAIN_CLEANER, Product.SECOND_DRAIN_CLEANER),
)


def check_safety(*, texts: Iterable[str], products: Iterable[Product]) -> None:
    """Raise InvalidOutputError if a plan uses two products that react dangerously.

    Pass the whole plan, since its steps can be skipped or reordered. The declared `products` make
    the check independent of language; the English `texts` catch a product that was not declared.
    """
    used_products = set(products) | find_used_products("\n".join(texts))
    if Product.SECOND_DRAIN_CLEANER in used_products:
        used_products.add(Product.DRAIN_CLEANER)
    for first, second in INCOMPATIBLE_PRODUCTS:
        if first in used_products and second in used_products:
            raise InvalidOutputError(f"Unsafe: {first} and {second} must not share a plan.")
