{% extends "support/base.html" %}
{% block content %}
<p class="lead">Using Tidytuft means that you and {{ operator_name }} agree to these terms. We’ve kept them short.</p>

<h2>Clean safely</h2>
<p>AI plans can be wrong. We check them for some dangerous product mixes, but we can’t see your home. Read product labels, and skip any step that doesn’t feel safe.</p>
<p class="note"><strong>Never mix cleaning products,</strong> especially with bleach. Sewage and large patches of mold need a professional.</p>
<p>Tidytuft helps you get started on chores. It isn’t medical advice or a treatment for ADHD.</p>

<h2>Free and Pro</h2>
<dl>
  <dt>Free</dt>
  <dd>{{ free_plan_limit }} AI plans each calendar month. Saved, starter and self-written plans are always free.</dd>
  <dt>Pro</dt>
  <dd>Tuft’s voice and unlimited AI plans. Fair use is {{ pro_plan_limit }} AI requests a month, counting plans and smaller steps.</dd>
  <dt>Paying</dt>
  <dd>Pro is billed weekly, monthly or yearly by the App Store or Google Play, at the price shown before you buy. It renews until you cancel.</dd>
  <dt>Canceling</dt>
  <dd>Cancel in the store at least 24 hours before renewal, and keep Pro until the paid period ends. The store handles refunds. Deleting the app or your account doesn’t cancel Pro.</dd>
</dl>

<h2>What you add is yours</h2>
<p>You let us store and process your plans, notes and photos only to run Tidytuft for you, as the <a href="/privacy">privacy page</a> describes. Each account can back up {{ photo_storage_limit_bytes|filesizeformat }} of photos.</p>

<h2>Fair play</h2>
<p>Add only what you have the right to add. Don’t use Tidytuft to break the law, reach other people’s accounts or overload the service. We may close an account that does.</p>

<h2>What we can promise</h2>
<p>Tidytuft is provided as it is, and may sometimes be unavailable or change. As far as the law allows, we aren’t liable for loss or damage from using it. Nothing here takes away your rights as a consumer.</p>
<p>If these terms change, this page will show the new ones. You can <a href="/delete-account">leave at any time</a>.</p>
{% endblock %}
