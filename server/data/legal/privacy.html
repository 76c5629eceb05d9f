<p>
  You need no account, and the app asks for no phone permissions. It shows no ads and does not track
  you across other apps or sites. We do not sell your data.
</p>

<h2>What we keep, and why</h2>
<ul>
  <li>
    <b>Your profile,</b> to match bids: a random id, your trades, your search radius, and the ZIP
    that you typed, with its city, state, time zone and center point. Also your crew size, bonding
    capacity and certifications, if you give them.
  </li>
  <li>
    <b>Your work,</b> so that you can come back to it: saved bids, Scorecards, checklists, price
    worksheets, registration progress and notes.
  </li>
  <li>
    <b>Coach conversations,</b> the day's count of questions, and whether you allowed AI. We remove
    what looks like a tax or bank number from a question, but can miss one. Do not type them in
    questions or notes.
  </li>
  <li>
    <b>Files that you add to a bid,</b> with their text and the facts that we read in them. They are
    read on our own server, and no other contractor or adviser can open them. A file stays until you
    remove it, or until we drop the bid, 90 days after it leaves SAM.gov's list if nobody has saved
    it or worked on it.
  </li>
  <li><b>Bookings:</b> the time, and the name and topic that you give.</li>
  <li>
    <b>Your email address,</b> only if you link one. We use it to send sign-in codes, and to tell
    you when an adviser cancels your call or the address is changed. If you ask for updates by mail,
    we also send at most one a day. Each has a link that stops them, and none tracks whether you
    open it.
  </li>
  <li>
    <b>Updates,</b> for {{updateDays}} days: which ones you got, and whether they were seen or
    mailed. Also the day your SAM registration became active and your calendar address, if you set
    them.
  </li>
  <li>
    <b>Purchases:</b> the store's reference, the product, its state and its end date. We never see
    your card.
  </li>
  <li>
    <b>A hash of your network address,</b> to limit abuse. It is kept for about two hours, or with a
    free booking until the call is cancelled or has begun. The count of codes sent to an email
    address is kept under a hash for about a day.
  </li>
</ul>
<p>
  Your device holds a sign-in token, your drafts, and copies of bids and your work. The app's server
  logs hold ids and errors, and nothing that you typed.
</p>

<h2>Who else sees it</h2>
<ul>
  <li>
    <b>Our advisers</b> see a booking's name and topic, with your trade, ZIP, city, state and the
    number of registration steps done. If you report a Coach answer, they see it with your question
    and the bid's title, but not who you are. We ask you again first when the answer may quote a
    file that you added.
  </li>
  {{#aiProvider}}
  <li>
    <b>{{aiProvider}}</b> runs the AI that writes Coach answers, and gets nothing until you allow
    it. It then gets your question, the last 10 messages of that conversation, and your trade, ZIP,
    state, crew size, bonding capacity and registration progress, and when you ask about them your
    certifications, saved bids and nearest jobs. For a bid it also gets the bid's details, passages
    of its documents and of any files that you added to it, its distance from you and your Scorecard
    answers. It does not get your email or registration notes. You can withdraw your consent in
    Settings.
  </li>
  {{/aiProvider}} {{^aiProvider}}
  <li><b>No AI service.</b> The Coach answers on our own server.</li>
  {{/aiProvider}}
  <li>
    <b>Apple or Google</b> takes your payment and gets your profile's random id, so that a purchase
    finds its profile.
  </li>
  <li>
    <b>Bugsnag</b> may get a report when the phone app fails. A report holds where the code failed,
    technical details of the app and the phone, and your profile's random id.
  </li>
  <li>
    <b>Our mail provider</b> gets your email address and each message that we send you. Updates by
    mail name new jobs near you and bids that you saved or scored Go.
  </li>
  <li>
    <b>Your calendar service,</b> and anyone else who has your calendar address, sees the dates of
    your saved bids and your calls with their links. You can replace or end the address in Settings.
  </li>
</ul>
<p>A link to SAM.gov or to a video call opens another site, under its own privacy policy.</p>

<h2>Your choices</h2>
<p>
  We keep your profile and work until you delete them. You can change your profile in Settings, and
  delete single conversations, Scorecards and saved bids. You can also
  <a href="delete-data">delete everything</a> at any time. For a copy of your data, or any question,
  <a href="#contact">contact us</a>.
</p>
<p>The app is for businesses and is not meant for children.</p>
