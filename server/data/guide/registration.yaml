checkedOn: '2027-01-06'
sameOnEveryBid: true
entries:
  - id: sam-steps
    title: Registering in SAM
    citation: FAR 52.204-7
    fitTo: registration
    text: >-
      SAM.gov is where the government lists jobs and registers the firms that it pays. Registering
      is **free**. Make a Login.gov account, get a Unique Entity ID, then complete core data,
      assertions, and representations and certifications, and submit. Activation usually takes **2–4
      weeks**, and you must be Active before you bid. The Registration tab walks you through it.
    asks: >-
      what is SAM | how do I register in SAM | how do I get started with federal work | I am brand
      new, where do I begin | what are the registration steps | how do I become a government
      contractor | how does federal bidding work | how do I sign up to bid | never done any of this,
      where do I start | what is the first step
    words: >-
      beginner, process, overview, setup, first time

  - id: sam-free
    title: SAM is free
    citation: GSA guidance on SAM.gov
    text: >-
      Registering, updating and renewing in SAM are **free**, and so are the UEI and CAGE code. Any
      email, call or site asking for money is **not the government**: it is a private company or a
      scam, and you do not need to pay it. Go to sam.gov yourself to check your expiry date. An APEX
      Accelerator will help you at no cost.
    asks: >-
      how much does SAM registration cost | is there a fee to register or renew | email says pay
      $500 or my SAM expires, is it legit | company called offering to register me for a fee | do I
      need to hire someone to register | paid vendor directory | is SAM free | do I have to pay for
      a UEI or CAGE code | got a letter or invoice to renew SAM | a website wants $600 to register
      me | is this renewal call a scam | someone wants money to get me registered | calls since I
      signed up say my account has errors and they will fix it for $600
    words: >-
      third party, telemarketer, spam, official, price, credit card, ringing, suspended

  - id: fake-orders
    title: Fake orders
    citation: GSA fraud warnings
    text: >-
      Scammers send fake quote requests and purchase orders from look-alike addresses. Check that
      the **reply-to** address really ends in .gov or .mil, find the notice on sam.gov yourself, and
      call the office on a number that you looked up. Send no goods, money or bank details until
      then.
    asks: >-
      got a quote request out of the blue, is it a scam | how do I tell if an email or purchase
      order is real or fake | suspicious order from an agency | the order came from a gmail address
      | someone claiming to be a contracting officer wants goods shipped
    words: >-
      spoof, sketchy, fishy, unsolicited, random, imposter, genuine, po

  - id: sam-active
    title: When SAM must be Active
    citation: FAR 52.204-7
    fitTo: registration
    text: >-
      SAM must show you as **Active when you submit your offer**, and again at award. A UEI alone,
      or a status of Submitted, is not enough. Activation usually takes 2–4 weeks, so a bid due
      sooner is probably out of reach, unless its solicitation allows later registration.
      Registering is free, and you can subcontract meanwhile. I can't see your record, so check it
      at sam.gov.
    asks: >-
      do I have to be registered in SAM to bid | can I bid now and register after | my SAM is
      pending or submitted, can I bid | bid is due soon and I am not registered | is a UEI enough to
      bid | finished all 7 steps, can I bid now | can I bid while SAM is processing | I have my UEI,
      can I bid now | does SAM need to be active at bid or at award | not in SAM yet and the job
      closes in days, can we make it | can I bid without SAM | the app says 7/7, am I all set | what
      does Active mean | when do I need to be registered by | do I need SAM just to send a quote |
      can I bid first and sign up later if I win
    words: >-
      inactive, progress, waiting

  - id: sam-time
    title: How long registration takes
    citation: Published SAM.gov guides
    fitTo: registration
    step: 7
    text: >-
      The forms take about 2–4 hours. After you submit, a clean registration takes about **10
      business days** to turn Active; **2–4 weeks** is usual, and six happens. The IRS checks your
      tax ID, and then a CAGE code is assigned. Paying someone does not speed it up; exact names and
      addresses do.
    asks: >-
      how long does SAM registration take | how long until I am active | can I speed up or expedite
      registration | how long does it take to get approved | how long is the wait for SAM | if I
      start SAM today, when can I bid | how many days to get a UEI | when will my SAM be approved
    words: >-
      timeline, rush, faster, turnaround, processing, activation

  - id: sam-stuck
    title: A stuck registration
    citation: Published SAM.gov guides
    text: >-
      Activation usually takes 2–4 weeks. First check your email and spam for a message from the IRS
      match or from DLA about your CAGE code, since an unanswered one stalls everything. Then
      contact the **Federal Service Desk** at fsd.gov, which is free. Send a notarized letter only
      if SAM asks for one.
    asks: >-
      status still says submitted after weeks | who do I call about SAM | registration is stuck |
      SAM help desk phone | do I need a notarized letter | step 7 submit and track activation | SAM
      is still pending after a month | why is my registration not active yet | how do I reach SAM
      support | it has been weeks and SAM is still not active
    words: >-
      fsd, hotline, ticket, customer service, progress, processing, limbo, notary, nothing

  - id: sam-renew
    title: Renewing SAM
    citation: FAR 52.204-13, 52.204-7
    text: >-
      A SAM registration expires after **365 days**, so renew every year, starting at least 45 days
      early; reminders come at 60, 30 and 15 days. It is free, and your UEI stays the same. You must
      be Active when you offer, at award and through final payment. A lapse between offer and award
      no longer disqualifies you, but renew at once.
    asks: >-
      does SAM expire | how often do I renew | my registration lapsed or expired after I bid | how
      long is my registration good for | is SAM a one time thing | do I have to redo SAM every year
      | when should I renew | do I have to keep SAM up to date
    words: >-
      annual, yearly, renewal, reactivate, inactive, forever, reminder

  - id: sam-subs
    title: SAM for subcontractors
    citation: FAR 52.204-7; confirm with the prime
    text: >-
      Subcontractors generally do **not** need a full SAM registration; only the prime does. The
      prime may ask for your UEI, which is free.
    asks: >-
      do subcontractors need to register in SAM | do I need SAM if I am only a sub | does my sub
      need SAM or a UEI | working under a prime, must I register

  - id: free-help
    title: Free help
    citation: APEX Accelerators; sba.gov
    text: >-
      **APEX Accelerators** (formerly PTACs) are government-backed centers that help with SAM,
      certifications and bid reviews, generally **free**. Find yours at apexaccelerators.us. For SAM
      trouble, use the Federal Service Desk at fsd.gov. You can also book an adviser call in the
      Schedule tab.
    asks: >-
      who can help me for free | is there a real person I can talk to | what is an APEX Accelerator
      or PTAC | can someone review my bid | should I hire a consultant | where can I get help | can
      someone walk me through this | I want to talk to a human | I am lost and overwhelmed | is
      there free help near me | who can look over my bid before I send it | I am in over my head,
      who can I call
    words: >-
      counselor, adviser, advisor, advice, sbdc, class, training, workshop, local, assistance,
      mentor, expert
