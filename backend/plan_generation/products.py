from enum import StrEnum


class Product(StrEnum):
    BLEACH = "bleach"
    AMMONIA = "ammonia"
    VINEGAR = "vinegar"
    OTHER_ACID = "other_acid"
    RUBBING_ALCOHOL = "rubbing_alcohol"
    GLASS_CLEANER = "glass_cleaner"
    TOILET_BOWL_CLEANER = "toilet_bowl_cleaner"
    DRAIN_CLEANER = "drain_cleaner"
    SECOND_DRAIN_CLEANER = "second_drain_cleaner"
    HYDROGEN_PEROXIDE = "hydrogen_peroxide"
    DISH_SOAP = "dish_soap"
    ALL_PURPOSE_CLEANER = "all_purpose_cleaner"
    BAKING_SODA = "baking_soda"
    DISINFECTANT = "disinfectant"
    LAUNDRY_DETERGENT = "laundry_detergent"
    OTHER = "other"
