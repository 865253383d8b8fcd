from django.urls import path

from support import views

urlpatterns = [
    path("plans/report", views.PlanReportView.as_view()),
    *(path(slug, views.render_page, {"slug": slug}) for slug in views.PAGE_TITLES),
]
