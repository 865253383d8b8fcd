"""Finds the hazardous cleaning products that English text tells the reader to use."""

import re
import unicodedata

from plan_generation.products import Product

NAMED_DRAIN_CLEANERS = r"drano|liquid plumb?e?r|green gobbler|caustic soda|lye"

PATTERN_BY_PRODUCT = {
    Product.BLEACH: (
        r"(?:chlorine )?bleach(?:es)?|bleaching|chlorine|(?:sodium )?hypochlorite|clorox|domestos"
        # Most mold removers are bleach.
        r"|tilex|(?:mou?ld|mildew) (?:remover|spray|killer)s?"
    ),
    Product.AMMONIA: r"ammonia|ammoniated|ammonium hydroxide",
    Product.VINEGAR: r"(?:white |cider |cleaning )?vinegar",
    Product.OTHER_ACID: (
        r"(?:citric |muriatic |hydrochloric )?acids?|acidic cleaners?|lemons?(?: juice)?|lime juice"
        r"|descale|descalers?|descaling (?:solution|powder|tablets?)"
        r"|(?:limescale|lime|rust) (?:remover|spray|cleaner)s?"
        r"|clr|viakal|lime a ?way|bar ?keeper'?s'? friend"
    ),
    Product.RUBBING_ALCOHOL: (
        r"(?:rubbing |isopropyl )?alcohol|isopropanol|ethanol|(?:surgical|methylated) spirits?"
        r"|hand saniti[sz]er"
    ),
    Product.GLASS_CLEANER: r"(?:glass|window|mirror) (?:cleaner|spray)s?|windex|windolene",
    Product.TOILET_BOWL_CLEANER: (
        r"(?:toilet bowl|toilet|bowl) (?:cleaner|gel|tablet|duck)s?|harpic"
    ),
    Product.SECOND_DRAIN_CLEANER: (
        r"(?:second|another|different|both|two) (?:\w+ ){0,2}drain (?:clean|open|unblock)ers?"
    ),
    Product.DRAIN_CLEANER: rf"drain (?:clean|open|unblock)ers?|drain gel|{NAMED_DRAIN_CLEANERS}",
    Product.HYDROGEN_PEROXIDE: r"(?:hydrogen )?peroxide",
}

_ANY_PRODUCT = "|".join(PATTERN_BY_PRODUCT.values())
# A following determiner makes the word a verb that starts a new clause: "bleach the grout".
_LIST_ITEM = (
    rf"(?:(?:any|the|a|an) )?(?:{_ANY_PRODUCT}|other (?:cleaners?|products?))\b(?! (?:the|your)\b)"
)
# A comma continues a list only if a conjunction ends it: "no vinegar, bleach works" is two clauses.
_PRODUCT_LIST = rf"{_LIST_ITEM}(?:(?:, {_LIST_ITEM})*,? (?:or|nor|and) {_LIST_ITEM})*"
_NEGATION = r"never|not|don't|doesn't|avoid|no|without|instead of|rather than|away from"
_USE_VERB = (
    r"(?:ever )?(?:use|using|mix|mixing|mixed|combine|combining|add|adding|apply|spray|pour"
    r"|contains?)"
)
_MIXED_WITH = rf"(?:(?:it|this|that|them|{_PRODUCT_LIST}) )?with"

# Deliberately narrow: a missed warning costs a retry, while a missed use is a hazard.
# "Don't forget the bleach" and "If it's not clean, use bleach" both count as use.
WARNING_PATTERN = re.compile(
    rf"\b(?:{_NEGATION}) (?:{_USE_VERB} (?:{_MIXED_WITH} )?)?{_PRODUCT_LIST}"
    rf"|(?:^|(?<=\. )){_PRODUCT_LIST} (?:must|should) (?:never|not) be (?:mixed|combined)\b"
)
ABSENCE_PATTERN = re.compile(rf"\bnon (?:bleach|acid)\b|\b(?:{_ANY_PRODUCT}) (?:free|scented)\b")


def find_used_products(text: str) -> set[Product]:
    """Return the products in `text`, except those that it only warns against."""
    normalized = unicodedata.normalize("NFKC", text).casefold().replace("\u2019", "'")
    normalized = re.sub(r"\n|\s-+\s", ". ", normalized)
    normalized = re.sub(r"[\s\-\u2010]+", " ", normalized)
    instructions = WARNING_PATTERN.sub(".", ABSENCE_PATTERN.sub(".", normalized))
    products = {
        product
        for product, pattern in PATTERN_BY_PRODUCT.items()
        if re.search(rf"\b(?:{pattern})\b", instructions)
    }
    if len(set(re.findall(rf"\b(?:{NAMED_DRAIN_CLEANERS})\b", instructions))) > 1:
        products.add(Product.SECOND_DRAIN_CLEANER)
    return products
