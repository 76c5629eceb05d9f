checkedOn: '2027-01-06'
entries:
  - id: sam-steps
    fitTo: registration
    title: Registering in SAM
    citation: FAR 52.204-7
    asks:
      - what is SAM
      - how do I register in SAM
      - how do I get started with federal work
      - I am brand new, where do I begin
      - what are the registration steps
    text: >-
      SAM.gov is where the government lists jobs and registers the firms that it pays.
      Registering is **free**. Make a Login.gov account, get a Unique Entity ID, then
      complete core data, assertions, and representations and certifications, and submit.
      Activation usually takes **2–4 weeks**, and you must be Active before you bid. The
      Registration tab walks you through it.

  - id: sam-free
    title: SAM is free
    citation: GSA guidance on SAM.gov
    asks:
      - how much does SAM registration cost
      - is there a fee to register or renew
      - email says pay $500 or my SAM expires, is it legit
      - company called offering to register me for a fee
      - do I need to hire someone to register
      - paid vendor directory
    text: >-
      Registering, updating and renewing in SAM are **free**, and so are the UEI and CAGE
      code. Any email, call or site asking for money is **not the government**: it is a
      private company or a scam, and you do not need to pay it. Go to sam.gov yourself to
      check your expiry date. An APEX Accelerator will help you at no cost.

  - id: fake-orders
    title: Fake orders
    citation: GSA fraud warnings
    asks:
      - got a quote request out of the blue, is it a scam
      - how do I tell if an email or purchase order is real or fake
      - suspicious order from an agency
    text: >-
      Scammers send fake quote requests and purchase orders from look-alike addresses. Check
      that the **reply-to** address really ends in .gov or .mil, find the notice on sam.gov
      yourself, and call the office on a number that you looked up. Send no goods, money or
      bank details until then.

  - id: sam-active
    fitTo: registration
    title: When SAM must be Active
    citation: FAR 52.204-7
    asks:
      - do I have to be registered in SAM to bid
      - can I bid now and register after
      - my SAM is pending or submitted, can I bid
      - bid is due soon and I am not registered
      - is a UEI enough to bid
      - finished all 7 steps, can I bid now
    text: >-
      SAM must show you as **Active when you submit your offer**, and again at award. A UEI
      alone, or a status of Submitted, is not enough. Activation usually takes 2–4 weeks, so
      a bid due sooner is probably out of reach, unless its solicitation allows later
      registration. Registering is free, and you can subcontract meanwhile.

  - id: sam-time
    step: 7
    fitTo: registration
    title: How long registration takes
    citation: Published SAM.gov guides
    asks:
      - how long does SAM registration take
      - how long until I am active
      - can I speed up or expedite registration
    text: >-
      The forms take about 2–4 hours. After you submit, a clean registration takes about
      **10 business days** to turn Active; **2–4 weeks** is usual, and six happens. The IRS
      checks your tax ID, and then a CAGE code is assigned. Paying someone does not speed it
      up; exact names and addresses do.

  - id: sam-gather
    step: 1
    title: What to gather for SAM
    citation: FAR 52.204-7(c)
    asks:
      - what do I need before I start SAM
      - what documents and information to have ready to register
      - step 1 gather business details
    text: >-
      Have ready your exact **legal name** and street **address**, start date and state of
      formation, your **EIN** with its IRS letter (CP 575 or 147C), **bank** routing and
      account numbers, NAICS codes, yearly receipts and headcount. State, IRS and bank
      records must agree. Type those numbers only at sam.gov, never here.

  - id: sole-proprietor
    title: Sole proprietors
    citation: Published SAM.gov guides
    asks:
      - do I need an LLC to bid
      - can a sole proprietor register
      - do I need an EIN or can I use my social
    text: >-
      A **sole proprietor** can register in SAM and bid; you do not need an LLC or a
      corporation. You do need a tax ID that matches IRS records. An EIN is free from the
      IRS, though a new one may take two weeks or more before SAM can match it.

  - id: sam-address
    title: Your address in SAM
    citation: Published SAM.gov guides
    asks:
      - can I use a PO box
      - can I use my home address
      - I work out of my house
      - UPS store or virtual office address
    text: >-
      SAM needs a **physical street address** and refuses PO boxes. A home address is
      generally fine; a mailbox store is not. It must match your business documents exactly,
      suite number included.

  - id: uei
    step: 2
    title: The Unique Entity ID
    citation: Published SAM.gov guides
    asks:
      - what is a UEI
      - how do I get a UEI
      - do I need a DUNS number
      - step 2 unique entity ID
    text: >-
      The Unique Entity ID (**UEI**) is your firm's permanent 12-character ID. It is
      **free** at SAM.gov, and replaced the DUNS number in 2022, so you no longer need that.
      Sign in with Login.gov, then confirm your legal name and address. A UEI alone does not
      let you bid: go on to full registration for "All Awards".

  - id: validation
    title: When SAM cannot find your business
    citation: Published SAM.gov guides
    asks:
      - entity validation failed
      - SAM cannot find or validate my business name and address
      - they rejected my documents
    text: >-
      If SAM finds no match, upload your formation papers and a **document** under five
      years old, such as a utility bill or bank statement, showing your **exact** legal name
      and street address. Even a suite number that is not on your papers can fail. Review
      can take days to weeks; the Federal Service Desk (fsd.gov) helps free.

  - id: login
    step: 3
    title: Login.gov
    citation: Published SAM.gov guides
    asks:
      - it wants me to sign in before I can get a UEI
      - how do I create a login account
      - what is Login.gov
      - step 3 login
      - can I share my password with my bookkeeper
      - locked out of my account
    text: >-
      Create a free **Login.gov** account first: you need it to sign in to SAM.gov and ask
      for a UEI, so do step 3 before step 2. Use a lasting business email, set up two-factor
      sign-in and keep a backup method. Never share the login; each person needs their own.

  - id: all-awards
    title: Register for All Awards
    citation: Published SAM.gov guides
    asks:
      - all awards or financial assistance only
      - which purpose of registration do I pick
      - I chose ID only or grants only
    text: >-
      Choose full registration for **All Awards**. "Unique Entity ID only" and financial
      assistance (grants) only do not let you bid on contracts. If you chose one of those,
      update the registration; it is free.

  - id: core-data
    step: 4
    title: Core data and bank details
    citation: FAR 52.204-7(a)
    asks:
      - what is core data
      - why does SAM want my bank account
      - which routing number, ACH or wire
      - step 4 core data
    text: >-
      Core data covers your business details, consent to an IRS tax ID check, and bank
      details, which SAM needs because the government pays by **electronic funds transfer**
      (direct deposit). Use the **ACH** routing number, not the wire one, and your taxpayer
      name exactly as the IRS has it.

  - id: tin-match
    title: A failed IRS match
    citation: Published SAM.gov guides
    asks:
      - IRS TIN match failed
      - my EIN was rejected
      - taxpayer name mismatch
    text: >-
      The usual cause is a taxpayer **name** that is not **exactly** as the IRS has it. Copy
      it from your EIN letter (CP 575), or ask the IRS for a 147C letter, then correct it
      and resubmit. A new EIN may need two weeks or more before it matches.

  - id: cage
    title: The CAGE code
    citation: FAR 52.204-7(a)
    asks:
      - what is a CAGE code
      - how do I apply for a CAGE code
      - DLA emailed me about my CAGE
    text: >-
      You do not apply separately. The Defense Logistics Agency (DLA) **assigns** the
      five-character CAGE code automatically and free, as part of your SAM registration. If
      DLA emails you a question, answer at once, as it may allow only a few days.

  - id: assertions
    step: 5
    title: Assertions and industry codes
    citation: Published SAM.gov guides
    asks:
      - what are assertions
      - step 5 assertions
      - what do I enter for annual receipts in SAM
    text: >-
      In assertions you list your NAICS codes (several, with one primary), your average
      yearly **receipts** and your headcount, from which SAM works out your size. Enter
      gross receipts, not profit, and include affiliates. Consider adding 236220, since many
      trade jobs are filed under it.

  - id: reps-certs
    step: 6
    title: Representations and certifications
    citation: FAR 4.1201
    asks:
      - what are reps and certs
      - step 6 representations and certifications
      - questions about debarment, back taxes and telecom equipment
    text: >-
      Representations and certifications are **legal statements** about your size,
      ownership, debarment, taxes and banned telecom gear. Answer truthfully, since a false
      one is a crime, and renew them every year. Ticking a status does not certify you for
      it. You must also fill in Points of Contact.

  - id: sam-stuck
    title: A stuck registration
    citation: Published SAM.gov guides
    asks:
      - status still says submitted after weeks
      - who do I call about SAM
      - registration is stuck
      - SAM help desk phone
      - do I need a notarized letter
      - step 7 submit and track activation
    text: >-
      Two to four weeks is usual. First check your email and spam for a message from the IRS
      match or from DLA about your CAGE code, since an unanswered one stalls everything.
      Then contact the **Federal Service Desk** at fsd.gov, which is free. Send a notarized
      letter only if SAM asks for one.

  - id: sam-renew
    title: Renewing SAM
    citation: FAR 52.204-13, 52.204-7
    asks:
      - does SAM expire
      - how often do I renew
      - my registration lapsed or expired after I bid
    text: >-
      A SAM registration expires after **365 days**, so renew every year, starting at least
      45 days early. It is free, and your UEI stays the same. You must be Active when you
      offer, at award and through final payment. A lapse between offer and award no longer
      disqualifies you, but renew at once.

  - id: sam-subs
    title: SAM for subcontractors
    citation: FAR 52.204-7; confirm with the prime
    asks:
      - do subcontractors need to register in SAM
      - do I need SAM if I am only a sub
    text: >-
      Subcontractors generally do **not** need a full SAM registration; only the prime does.
      The prime may ask for your UEI, which is free.

  - id: free-help
    title: Free help
    citation: APEX Accelerators; sba.gov
    asks:
      - who can help me for free
      - is there a real person I can talk to
      - what is an APEX Accelerator or PTAC
      - can someone review my bid
      - should I hire a consultant
    text: >-
      **APEX Accelerators** (formerly PTACs) are government-backed centers that help with
      SAM, certifications and bid reviews, generally **free**. Find yours at
      apexaccelerators.us. For SAM trouble, use the Federal Service Desk at fsd.gov. You can
      also book an adviser call in the Schedule tab.
