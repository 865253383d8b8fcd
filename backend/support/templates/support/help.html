{% extends "support/base.html" %}
{% block content %}
<p class="lead">Pick one small thing, and Tuft takes you through it a step at a time. That’s the whole idea.</p>

<h2>Cleaning</h2>
<details>
  <summary>I don’t know where to start</summary>
  <p>Once you’ve added a room, Home always offers one chore. Tap Start and you’re on step one. If a step feels too big, tap “Make it smaller”.</p>
</details>
<details>
  <summary>Can I stop halfway?</summary>
  <p>Of course. Pause, and come back within 12 hours. After that, Home offers the steps you have left. Or, once you’ve done a step, pause and choose “That’s enough for today”. It still counts.</p>
</details>
<details>
  <summary>Why did my house get messier?</summary>
  <p>It gathers a little clutter as the days go by, like any home. Finish one chore, however small, and it sparkles again.</p>
</details>
<details>
  <summary>How does the streak work?</summary>
  <p>One finished chore, any time from Monday to Sunday, counts for that week. Your best streak is yours to keep.</p>
</details>
<details>
  <summary>Does it work offline?</summary>
  <p>Yes. Saved and starter plans, photos, check-ins and letters all do. Making an AI plan needs a connection, and so does the first time Tuft reads a plan aloud, or the first look at a photo from another phone.</p>
</details>
<details>
  <summary>When does Tuft write to me?</summary>
  <p>After your first chore, when your streak reaches two, four or eight weeks, and when you clean a room that has waited two weeks or more. You get one letter a day at most, and the others follow on the next days.</p>
</details>
<details>
  <summary>Can I add or change a photo later?</summary>
  <p>Yes. Open the room, tap the chore under History, then tap the before or after photo. If the camera won’t open, allow it for Tidytuft in your phone’s settings.</p>
</details>

<h2>Plans and Pro</h2>
<details>
  <summary>What’s free?</summary>
  <p>{{ free_plan_limit }} AI plans a month, and as many saved, starter and self-written plans as you like. Pro adds Tuft’s voice and unlimited AI plans, with fair use set at {{ pro_plan_limit }} a month.</p>
</details>
<details>
  <summary>A plan looks wrong or unsafe</summary>
  <p>Trust yourself and skip it. You can edit any step, and “Report this plan” in the plan’s menu sends it to us. Never mix cleaning products.</p>
</details>
<details>
  <summary>How do I cancel or restore Pro?</summary>
  <p>Both are in Settings. “Manage or cancel” takes you to the App Store or Google Play. “Restore purchase” brings your subscription to this account.</p>
</details>
<details>
  <summary>I was charged, but Pro isn’t on</summary>
  <p>Don’t buy it again. While you’re online, tap “Restore purchase” in Settings. If that doesn’t do it, email us the store’s receipt.</p>
</details>

<h2>Your account</h2>
<details>
  <summary>My sign-in code hasn’t come</summary>
  <p>Check your spam folder, then ask for another. Use the newest one. It works for {{ code_lifetime_minutes }} minutes.</p>
</details>
<details>
  <summary>I have a new phone</summary>
  <p>Sign in the same way as before and your backed-up house, plans and photos come back. If you hid your email from us with Apple, use the Apple button again.</p>
</details>
<details>
  <summary>A photo says “Not backed up”</summary>
  <p>It’s still on your phone. When you have a good connection, tap Retry under Backup in Settings. If it keeps happening, your backup may have reached its {{ photo_storage_limit_bytes|filesizeformat }} of photos. Removing some makes room.</p>
</details>
<details>
  <summary>Reminders aren’t showing up</summary>
  <p>Turn on “Daily reminder” in Settings, and allow notifications for Tidytuft in your phone’s settings. Tuft stays quiet while the app is open and on days when you’ve already cleaned. If you don’t open the app for two weeks, reminders come weekly, and after eight of those they stop until you do. Android may deliver one a little late to save battery.</p>
</details>

<h2>Something else?</h2>
<p class="lead">Tell us what happened. A line or two is plenty.</p>
<a class="button" href="mailto:{{ support_email }}">Email us</a>
{% endblock %}
