from django.urls import path

from plan_generation import views

urlpatterns = [
    path("plans/generate", views.GeneratePlanView.as_view()),
]
