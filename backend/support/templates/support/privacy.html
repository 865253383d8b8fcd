{% extends "support/base.html" %}
{% block content %}
<p class="lead">You’re letting us into your home, mess and all. Here is what {{ operator_name }} keeps, and why.</p>
<p class="note"><strong>Your photos and check-ins never go to an AI model.</strong> There are no ads or trackers in Tidytuft, and we don’t sell your data.</p>

<h2>What we keep</h2>
<dl>
  <dt>Your account</dt>
  <dd>Your email address, time zone, settings, signed-in devices and how many AI plans you’ve used. With Sign in with Apple, also the identifier and token that Apple gives us.</dd>
  <dt>A backup of your home</dt>
  <dd>Rooms, plans, cleaning history, letters and check-ins, including moods and notes, so that a new phone can bring them back.</dd>
  <dt>Photos you choose to add</dt>
  <dd>They’re backed up once their chore is finished. We remove the location and other hidden details before storing them, and show them to your account alone, unless you tap Share. The app sees only the photos you take or pick, never your whole library.</dd>
  <dt>Your subscription</dt>
  <dd>We check the store’s receipt and keep its reference, dates and status. We never see your card.</dd>
  <dt>Your IP address</dt>
  <dd>It appears in server logs. To prevent abuse we also count some requests for about a day, under a scrambled form of your IP address, email or account ID.</dd>
</dl>

<h2>What goes elsewhere</h2>
<dl>
  <dt>To our AI model server</dt>
  <dd>The chore you typed and the room’s name, when you ask for a plan. With Pro, also a plan’s title and steps when you ask to make a step smaller. Your email and account ID aren’t sent. The app asks first, and you can turn off “Let AI write my plans” in Settings.</dd>
  <dt>To our speech server</dt>
  <dd>With Pro, and only while you use Voice: the text of that plan’s steps, including ones you wrote, so that an AI voice can read them aloud. Your email and account ID aren’t sent. We keep the clips with your account so they play quickly, and delete those that go unused. The app never uses your microphone.</dd>
  <dt>To Apple or Google</dt>
  <dd>What’s needed to confirm a purchase or an Apple sign-in.</dd>
  <dt>To our support inbox</dt>
  <dd>If you report a plan: the plan, the chore text, your reason and comment, your email address and account ID.</dd>
  <dt>To providers that we run on</dt>
  <dd>Those who host our servers, files and email handle this data on our behalf.</dd>
</dl>

<h2>What stays on your phone</h2>
<p>Letters are written and reminders are scheduled on your phone. A reminder names one plan, which can show on your lock screen. Signing out stops reminders and keeps your home on the phone for next time. Deleting your account erases it.</p>

<h2>For how long</h2>
<p>Until you delete it. Deleting a room removes its plans, history and photos from the backup too. Your streak days stay, and so do letters that mention the room. We also hold each AI reply for {{ plan_retention_days }} days, so that a dropped connection doesn’t cost you a plan.</p>

<h2>Your choices</h2>
<p>“Export my data” in Settings gives you your records and photos in one archive. You can edit them in the app, or <a href="/delete-account">delete your account</a>. For any other question or request about your data, write to us.</p>
<a class="button" href="mailto:{{ support_email }}">Ask about your data</a>
{% endblock %}
