from django.urls import path

from plan_generation.substeps import views

urlpatterns = [
    path("plans/substeps", views.GenerateSubstepsView.as_view()),
]
