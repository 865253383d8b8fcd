from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class StorePayload(BaseModel):
    """A store's camelCase JSON. A datetime field accepts RFC 3339 and epoch milliseconds."""

    model_config = ConfigDict(alias_generator=to_camel)
