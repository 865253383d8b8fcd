from django.urls import path

from subscriptions import views

urlpatterns = [
    path("subscription/confirm", views.ConfirmSubscriptionView.as_view()),
    path("subscription/app-store-notifications", views.AppStoreNotificationView.as_view()),
]
