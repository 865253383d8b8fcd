from django.urls import path

from voice import views

urlpatterns = [
    path("voice/clips", views.VoiceClipView.as_view()),
]
