from typing import Any

from rest_framework import serializers

# The characters of JavaScript's String.prototype.trim. str.strip has a different set, with which
# the app and the server would disagree about a length.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


class TrimmedTextField(serializers.CharField):
    """A string whose `min_length` and `max_length` count code points after trimming."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if isinstance(data, str):
            data = data.strip(TRIMMED_CHARACTERS)
        return super().run_validation(data)

    def to_internal_value(self, data: Any) -> str:
        # CharField converts numbers to strings.
        if not isinstance(data, str):
            self.fail("invalid")
        return data
