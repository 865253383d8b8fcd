{% extends "support/base.html" %}
{% block content %}
<p class="lead">You can leave whenever you like. It can’t be undone, so use “Export my data” in Settings first if you’d like to keep anything.</p>
<p class="note"><strong>Have Pro? Cancel it in the store first.</strong> Deleting your account doesn’t stop the App Store or Google Play from billing you.</p>

<h2>In the app</h2>
<ol>
  <li>Open <strong>Settings</strong>.</li>
  <li>Tap <strong>Delete account</strong>.</li>
  <li>Tap <strong>Delete everything</strong>, while you’re online.</li>
</ol>

<h2>Without the app</h2>
<p>Email us from the address you signed in with. We’ll reply to check that it’s you, then delete the account.</p>
<a class="button" href="mailto:{{ support_email }}?subject=Delete%20my%20Tidytuft%20account">Ask us to delete it</a>

<h2>What goes</h2>
<dl>
  <dt>Straight away</dt>
  <dd>Your email address, settings, rooms, plans, history, streak, check-ins and letters, from our server. The phone you’re using erases all of that and its photos.</dd>
  <dt>Shortly after</dt>
  <dd>Your photo and voice files, and Tidytuft’s link to your Apple Account. Your other phones erase their copy when they next connect.</dd>
</dl>

<h2>What stays</h2>
<dl>
  <dt>A random account ID</dt>
  <dd>With nothing attached. It’s how your other phones know to erase their copy.</dd>
  <dt>A subscription’s reference and dates</dt>
  <dd>No longer linked to your account, so that restores and refunds keep working.</dd>
  <dt>Messages, logs and backups</dt>
  <dd>Emails and plan reports you sent us stay in our inbox unless you ask us to remove them. Server logs and server backups stay until they’re replaced.</dd>
</dl>
{% endblock %}
