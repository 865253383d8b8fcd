from typing import Any

from rest_framework import serializers


class ExportLinkSerializer(serializers.Serializer[Any]):
    path = serializers.CharField(help_text="Relative to the API address. Valid for 5 minutes.")
