from django.urls import path
from django.views.decorators.gzip import gzip_page

from sync.export.views import ExportArchiveView, ExportLinkView
from sync.views import SyncView

urlpatterns = [
    path("sync", gzip_page(SyncView.as_view())),
    path("export", ExportLinkView.as_view()),
    path("export/<str:token>", ExportArchiveView.as_view(), name="export-archive"),
]
