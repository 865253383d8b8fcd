from django.urls import path
from django.views.decorators.gzip import gzip_page

from sync import views

urlpatterns = [
    path("sync", gzip_page(views.SyncView.as_view())),
    path("export", views.ExportLinkView.as_view()),
    path("export/<str:token>", views.ExportArchiveView.as_view(), name="export-archive"),
]
