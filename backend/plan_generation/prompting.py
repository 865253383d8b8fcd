from pathlib import Path
from typing import Any

from plan_generation import limits
from plan_generation.products import Product

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"


def load_prompt(file_name: str, **values: object) -> str:
    return (PROMPT_DIRECTORY / file_name).read_text(encoding="utf-8").format(**values).strip()


def build_object_schema(properties: dict[str, Any]) -> dict[str, Any]:
    """Strict structured output requires every property and forbids additional ones."""
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


SAFETY_RULES = load_prompt("safety.txt", products=", ".join(Product))

# llama.cpp does not show the schema to the model, so the prompt repeats its limits.
PLAN_PROMPT = load_prompt(
    "plan.txt",
    safety_rules=SAFETY_RULES,
    max_title_length=limits.MAX_TITLE_LENGTH,
    max_step_count=limits.MAX_STEP_COUNT,
    max_step_text_length=limits.MAX_STEP_TEXT_LENGTH,
    min_step_minutes=limits.MIN_STEP_MINUTES,
    max_step_minutes=limits.MAX_STEP_MINUTES,
    max_first_step_minutes=limits.MAX_FIRST_STEP_MINUTES,
)

PRODUCTS_SCHEMA = {"type": "array", "items": {"type": "string", "enum": list(Product)}}
STEP_TEXT_SCHEMA = {"type": "string", "minLength": 1, "maxLength": limits.MAX_STEP_TEXT_LENGTH}
STEP_SCHEMA = build_object_schema(
    {
        "text": STEP_TEXT_SCHEMA,
        "estMinutes": {
            "type": "integer",
            "minimum": limits.MIN_STEP_MINUTES,
            "maximum": limits.MAX_STEP_MINUTES,
        },
    }
)
# products comes last, so that the model lists what the steps that it has written use.
PLAN_SCHEMA = build_object_schema(
    {
        "title": {"type": "string", "minLength": 1, "maxLength": limits.MAX_TITLE_LENGTH},
        "steps": {
            "type": "array",
            "minItems": 1,
            "maxItems": limits.MAX_STEP_COUNT,
            "items": STEP_SCHEMA,
        },
        "products": PRODUCTS_SCHEMA,
    }
)
