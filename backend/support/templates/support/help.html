{% extends "support/base.html" %}
{% block content %}
<p class="lead">Pick one small thing, and Tuft takes you through it a step at a time. That’s the whole idea.</p>

<h2>Cleaning</h2>
<details>
  <summary>I don’t know where to start</summary>
  <p>Home always offers one chore. Tap Start and you’re on step one. If a step feels too big, tap “Make it smaller”.</p>
</details>
<details>
  <summary>Can I stop halfway?</summary>
  <p>Of course. Pause, and come back within 12 hours. Or, once you’ve done a step, choose “That’s enough for today”. It still counts.</p>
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
  <p>Yes. Saved and starter plans, photos, check-ins and letters all do. Making an AI plan needs a connection, and so does the first time Tuft reads a plan aloud.</p>
</details>

<h2>Plans and Pro</h2>
<details>
  <summary>What’s free?</summary>
  <p>{{ free_plan_limit }} AI plans a month, and as many saved, starter and self-written plans as you like. Pro adds Tuft’s voice and unlimited AI plans, with fair use set at {{ pro_plan_limit }} a month.</p>
</details>
<details>
  <summary>A plan looks wrong or unsafe</summary>
  <p>Trust yourself and skip it. You can edit any step, and “Report this plan” sends it to us. Never mix cleaning products.</p>
</details>
<details>
  <summary>How do I cancel or restore Pro?</summary>
  <p>To cancel, open the subscription in Settings, which takes you to the App Store or Google Play. To bring a purchase to this account, tap Restore on the Pro screen.</p>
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
  <p>It’s still on your phone. Open the chore in your room’s history and tap Retry when you have a good connection.</p>
</details>
<details>
  <summary>Reminders aren’t showing up</summary>
  <p>Choose a time in Settings, and allow notifications for Tidytuft in your phone’s settings. Tuft skips days when you’ve already cleaned, and checks in less often when you’ve been away.</p>
</details>

<h2>Something else?</h2>
<p class="lead">Tell us what happened. A line or two is plenty.</p>
<a class="button" href="mailto:{{ support_email }}">Email us</a>
{% endblock %}
