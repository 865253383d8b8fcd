from django.http import HttpRequest, JsonResponse
from django.urls import include, path
from django.views.decorators.http import require_GET

from config import urls as production
from dev.logins import LOGIN_CODE, SEEDED_LOGINS
from dev.subscriptions import LapseSubscriptionView


# A plain Django view, which drf-spectacular leaves out of openapi.yaml.
@require_GET
def list_logins(request: HttpRequest) -> JsonResponse:
    logins = [{"email": login.email, "label": login.label} for login in SEEDED_LOGINS]
    return JsonResponse({"code": LOGIN_CODE, "logins": logins})


urlpatterns = [
    path("dev/logins", list_logins),
    path("dev/subscription/lapse", LapseSubscriptionView.as_view()),
    path("", include(production)),
]

handler400 = production.handler400
handler404 = production.handler404
handler500 = production.handler500
