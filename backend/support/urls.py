from django.urls import path

from support import pages, views

urlpatterns = [
    path("plans/report", views.PlanReportView.as_view()),
    *(path(slug, pages.render_page, {"slug": slug}) for slug in pages.PAGE_TITLES),
]
