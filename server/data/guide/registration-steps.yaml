checkedOn: '2027-01-06'
sameOnEveryBid: true
entries:
  - id: sam-gather
    title: What to gather for SAM
    citation: FAR 52.204-7(c)
    step: 1
    text: >-
      Have ready your exact **legal name** and street **address**, start date and state of
      formation, your **EIN** with its IRS letter (CP 575 or 147C), **bank** routing and account
      numbers, NAICS codes, yearly receipts and headcount. State, IRS and bank records must agree.
      Type those numbers only at sam.gov, never here.
    asks: >-
      what do I need before I start SAM | what documents and information to have ready to register |
      step 1 gather business details | what paperwork does SAM ask for | what should I have on hand
      to sign up
    words: >-
      checklist, handy, prepare, info, collect, bring

  - id: sole-proprietor
    title: Sole proprietors
    citation: Published SAM.gov guides
    text: >-
      A **sole proprietor** can register in SAM and bid; you do not need an LLC or a corporation.
      You do need a tax ID that matches IRS records. An EIN is free from the IRS, though a new one
      may take two weeks or more before SAM can match it.
    asks: >-
      do I need an LLC to bid | can a sole proprietor register | do I need an EIN or can I use my
      social | no company, just me, can I register | does my business have to be incorporated | what
      kind of business entity do I need | can I bid without an EIN
    words: >-
      individual, solo, partnership, structure, ssn, one man

  - id: sam-address
    title: Your address in SAM
    citation: Published SAM.gov guides
    text: >-
      SAM needs a **physical street address** and refuses PO boxes. A home address is generally
      fine; a mailbox store is not. It must match your business documents exactly, suite number
      included.
    asks: >-
      can I use a PO box | can I use my home address | I work out of my house | UPS store or virtual
      office address | I have no office or shop, what address do I give | SAM will not take my
      address | does SAM need a physical business address
    words: >-
      mailbox, mailing, garage, apartment, residence, physical

  - id: uei
    title: The Unique Entity ID
    citation: Published SAM.gov guides
    step: 2
    text: >-
      The Unique Entity ID (**UEI**) is your firm's permanent 12-character ID. It is **free** at
      SAM.gov, and replaced the DUNS number in 2022, so you no longer need that. Sign in with
      Login.gov, then confirm your legal name and address. A UEI alone does not let you bid: go on
      to full registration for "All Awards".
    asks: >-
      what is a UEI | how do I get a UEI | do I need a DUNS number | step 2 unique entity ID | is a
      UEI the same as an EIN or DUNS | where do I find my UEI number | what number do I need to bid
      federal jobs, DUNS or UEI
    words: >-
      dun, bradstreet

  - id: validation
    title: When SAM cannot find your business
    citation: Published SAM.gov guides
    text: >-
      If SAM finds no match, upload your formation papers and a **document** under five years old,
      such as a utility bill or bank statement, showing your **exact** legal name and street
      address. Even a suite number that is not on your papers can fail. Review can take days to
      weeks; the Federal Service Desk (fsd.gov) helps free.
    asks: >-
      entity validation failed | SAM cannot find or validate my business name and address | they
      rejected my documents | SAM cannot find my entity | no match for my company | SAM shows my old
      address or the wrong name | what documents prove my business | SAM says that my business name
      does not match
    words: >-
      recognize, verify, utility bill, articles, kicked, duplicate

  - id: login
    title: Login.gov
    citation: Published SAM.gov guides
    step: 3
    text: >-
      Create a free **Login.gov** account first: you need it to sign in to SAM.gov and ask for a
      UEI, so do step 3 before step 2. Use a lasting business email, set up two-factor sign-in and
      keep a backup method. Never share the login; each person needs their own.
    asks: >-
      it wants me to sign in before I can get a UEI | how do I create a login account | what is
      Login.gov | step 3 login | can I share my password with my bookkeeper | locked out of my
      account | which comes first, the login or the UEI | do I do step 3 before step 2 | is
      Login.gov the same as SAM
    words: >-
      authentication, username, credentials, reset

  - id: all-awards
    title: Register for All Awards
    citation: Published SAM.gov guides
    text: >-
      Choose full registration for **All Awards**. "Unique Entity ID only" and financial assistance
      (grants) only do not let you bid on contracts. If you chose one of those, update the
      registration; it is free.
    asks: >-
      all awards or financial assistance only | which purpose of registration do I pick | I chose ID
      only or grants only | which registration type do I choose | full registration or just the ID |
      I picked only a unique ID, was that wrong
    words: >-
      option, select, click, grant

  - id: core-data
    title: Core data and bank details
    citation: FAR 52.204-7(a)
    step: 4
    text: >-
      Core data covers your business details, consent to an IRS tax ID check, and bank details,
      which SAM needs because the government pays by **electronic funds transfer** (direct deposit).
      Use the **ACH** routing number, not the wire one, and your taxpayer name exactly as the IRS
      has it.
    asks: >-
      what is core data | why does SAM want my bank account | which routing number, ACH or wire |
      step 4 core data | is it safe to give SAM my bank information
    words: >-
      eft, banking, checking, direct deposit, executive compensation

  - id: tin-match
    title: A failed IRS match
    citation: Published SAM.gov guides
    text: >-
      The usual cause is a taxpayer **name** that is not **exactly** as the IRS has it. Copy it from
      your EIN letter (CP 575), or ask the IRS for a 147C letter, then correct it and resubmit. A
      new EIN may need two weeks or more before it matches.
    asks: >-
      IRS TIN match failed | my EIN was rejected | taxpayer name mismatch | IRS validation failed |
      SAM says my name does not match the IRS
    words: >-
      147c, 575, consent, kicked

  - id: cage
    title: The CAGE code
    citation: FAR 52.204-7(a)
    text: >-
      You do not apply separately. The Defense Logistics Agency (DLA) **assigns** the five-character
      CAGE code automatically and free, as part of your SAM registration. If DLA emails you a
      question, answer at once, as it may allow only a few days.
    asks: >-
      what is a CAGE code | how do I apply for a CAGE code | DLA emailed me about my CAGE | is a
      CAGE code the same as a UEI | still waiting for my CAGE code | do I need a CAGE code
    words: >-
      defense logistics

  - id: assertions
    title: Assertions and industry codes
    citation: Published SAM.gov guides
    step: 5
    text: >-
      In assertions you list your NAICS codes (several, with one primary), your average yearly
      **receipts** and your headcount, from which SAM works out your size. Enter gross receipts, not
      profit, and include affiliates. Consider adding 236220, since many trade jobs are filed under
      it.
    asks: >-
      what are assertions | step 5 assertions | what do I enter for annual receipts in SAM | what
      goes in the assertions section
    words: >-
      disaster registry, size metrics, dsbs, goods

  - id: reps-certs
    title: Representations and certifications
    citation: FAR 4.1201
    step: 6
    text: >-
      Representations and certifications are **legal statements** about your size, ownership,
      debarment, taxes and banned telecom gear. Answer truthfully, since a false one is a crime, and
      renew them every year. Ticking a status does not certify you for it. You must also fill in
      Points of Contact.
    asks: >-
      what are reps and certs | step 6 representations and certifications | questions about
      debarment, back taxes and telecom equipment | what do I answer in the FAR questions in SAM |
      what is section 889
    words: >-
      huawei, delinquent, questionnaire

  - id: sam-contacts
    title: Points of Contact in SAM
    citation: FAR 52.204-7(a)
    text: >-
      **Points of Contact** is a required section of SAM, and the registration is not complete
      without it. Name people who read their email, since a question that goes unanswered can stall
      the registration.
    asks: >-
      who do I list as points of contact in SAM
    words: >-
      poc
