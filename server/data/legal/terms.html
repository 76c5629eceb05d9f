<p>
  Federal Bid Finder helps trade contractors find federal bids and judge them. By using it you agree
  to these terms.
</p>

<h2>We are not the government</h2>
<p>
  We do not represent any government agency. Bids come from <a href="https://sam.gov">SAM.gov</a>,
  the official source. Registering there is free. The app submits no bid and no registration for
  you.
</p>

<h2>Check the solicitation</h2>
<p>
  Deadlines, values, distances and other facts are read automatically. They can be wrong, missing or
  out of date, and the list can miss a job. The solicitation and its amendments on SAM.gov always
  decide.
</p>
<p>
  The Scorecard, the registration guide, the Coach and adviser calls give general information, not
  legal, financial or bonding advice. None of them promises that you will qualify or win.
</p>
{{#aiProvider}}
<p>The Coach's answers are written by AI and can be wrong. You can report any answer in the app.</p>
{{/aiProvider}}

<h2>What is free and what is paid</h2>
<ul>
  <li>
    <b>Free:</b> browsing bids, the Scorecard, the registration guide, {{freeQuestions}} Coach
    questions a day and {{freeBookings}} adviser call a month.
  </li>
  <li><b>Premium,</b> a monthly or yearly subscription, lifts both limits.</li>
  <li><b>The Coach unlock,</b> bought once, lifts the limit on questions only.</li>
</ul>
<p>
  On every plan, calls depend on open times, and limits against overload and automated use still
  apply.
</p>

<h2>Paying, cancelling and refunds</h2>
<ul>
  <li>The App Store or Google Play charges you the price that it shows before you buy.</li>
  <li>
    A subscription renews until you cancel it in
    <a href="https://apps.apple.com/account/subscriptions">the App Store</a> or
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>. Cancel at least
    24 hours before it renews. You keep Premium to the end of the period that you paid for.
  </li>
  <li>Deleting the app or your data does not cancel a subscription.</li>
  <li>Ask the store for a refund. What the purchase gave ends when the store takes it back.</li>
  <li>
    Restore purchases, in Settings, brings a purchase to a new phone or profile. One purchase serves
    the {{profilesPerPurchase}} profiles that used it last. It is for your own use.
  </li>
</ul>

<h2>Adviser calls</h2>
<p>
  A call lasts {{callMinutes}} minutes. You can cancel up to {{cancelHours}} hours before it starts.
  An adviser can cancel too, which shows on the Schedule tab. We send no reminders. A cancelled call
  does not count against your month.
</p>

<h2>The service</h2>
<p>Do not use the app to break the law, reach other people's data or get around its limits.</p>
<p>
  The app is provided as it is, and may be unavailable at times. As far as the law allows, we are
  not liable for a bid that you miss, lose or misprice. Nothing here takes away rights that the law
  gives you.
</p>
