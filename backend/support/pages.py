from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from accounts.email_codes import CODE_LIFETIME_MINUTES
from accounts.models import FREE_MONTHLY_PLAN_LIMIT, PRO_MONTHLY_PLAN_LIMIT
from plan_generation.quota import RESULT_LIFETIME

PAGE_TITLES = {
    "help": "Help",
    "privacy": "Privacy",
    "terms": "Terms",
    "delete-account": "Delete account",
}
CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"


@require_safe
@cache_control(public=True, max_age=300)
def render_page(request: HttpRequest, slug: str) -> HttpResponse:
    context = {
        "slug": slug,
        "page_titles": PAGE_TITLES,
        "page_title": PAGE_TITLES[slug],
        "operator_name": settings.OPERATOR_NAME,
        "support_email": settings.SUPPORT_EMAIL,
        "free_plan_limit": FREE_MONTHLY_PLAN_LIMIT,
        "pro_plan_limit": PRO_MONTHLY_PLAN_LIMIT,
        "code_lifetime_minutes": CODE_LIFETIME_MINUTES,
        "plan_retention_days": RESULT_LIFETIME.days,
        "photo_storage_limit_bytes": settings.PHOTO_STORAGE_LIMIT_BYTES,
    }
    response = render(request, f"support/{slug}.html", context)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response
