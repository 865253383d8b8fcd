from django.urls import path, register_converter
from django.urls.converters import StringConverter

from photos import views
from photos.models import PhotoSlot


class PhotoSlotConverter(StringConverter):
    regex = "|".join(PhotoSlot.values)


register_converter(PhotoSlotConverter, "photo_slot")

urlpatterns = [
    path("sessions/<uuid:session_id>/photos/<photo_slot:slot>", views.PhotoView.as_view()),
    path("rooms/<uuid:room_id>", views.RoomView.as_view()),
]
