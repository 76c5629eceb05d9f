<p>
  <b>Deleting your data does not cancel a subscription.</b> Cancel it in
  <a href="https://apps.apple.com/account/subscriptions">the App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>

<h2>In the app</h2>
<p>
  Open Settings, choose "Delete all data" and confirm. It happens at once and cannot be undone.
  Removing the app alone deletes nothing from our server.
</p>

<h2>Without the app</h2>
<ol>
  <li><a href="./">Open Federal Bid Finder in this browser</a>.</li>
  <li>Choose "Sign in with a linked email" and type the code that we send you.</li>
  <li>Open Settings and choose "Delete all data".</li>
</ol>
{{#operator}}
<p>
  Or <a href="mailto:{{email}}?subject=Delete%20my%20data">ask us to delete it</a>, writing from the
  address that you linked.
</p>
{{/operator}}
<p>
  If you never linked an email, only the app on your phone can show which profile is yours. Delete
  your data there before you remove the app.
</p>

<h2>What is deleted</h2>
<p>
  Your profile and email address, saved bids, Scorecards, checklists, price worksheets, registration
  progress and notes, files that you added, Coach conversations and reports, bookings, updates, mail
  settings and your calendar address. Your booked times open again, and every device is signed out.
</p>

<h2>What remains</h2>
<ul>
  <li>
    The store's reference for a purchase, with its product, state and dates, so that you can restore
    it. Our record no longer names your profile.
  </li>
  <li>
    Counts that limit abuse, under a hash of an email or network address, for about a day at most.
  </li>
  <li>Copies in any backup of our database, until that backup is replaced.</li>
  <li>
    What the services named in the <a href="privacy">privacy policy</a> have already received.
  </li>
</ul>
