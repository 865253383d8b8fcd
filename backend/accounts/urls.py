from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/email/request", views.RequestEmailCodeView.as_view()),
    path("auth/email/verify", views.VerifyEmailCodeView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
