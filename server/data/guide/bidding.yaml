checkedOn: '2027-01-06'
entries:
  - id: site-visit
    title: Site visits
    citation: FAR 52.236-27, 52.236-3
    text: >-
      A site visit is optional unless the solicitation makes it **mandatory**, and missing a
      mandatory one can get your bid rejected. You should go anyway: you bear the cost of anything
      that a reasonable inspection would have shown. If you missed it, ask the contracting officer
      in writing whether you may still bid.
    asks: >-
      do I have to go to the site visit | is the walkthrough mandatory | I missed the site visit,
      can I still bid | can I bid without seeing the site | can I skip the site visit | cannot
      attend the site visit | is the site visit worth going to | can I send someone else to the site
      visit | what if I do not go to the walkthrough | what happens at a site visit
    words: >-
      attend, optional, unseen, blind, sight

  - id: base-access
    title: Getting on a base
    citation: Practice in 2026 notices
    text: >-
      You cannot just show up. Bases want each visitor's details **in advance**, often days ahead,
      and a **REAL ID** or passport at the gate. Email the contact in the notice before its cutoff.
      Workers usually need a background check for a pass, which is not a security clearance; the
      base decides who gets in.
    asks: >-
      do I just show up at the military base | how do I get on base | what ID do I need at the gate
      | background checks and badges for my crew | worker with a felony record | do I need a
      security clearance | will they let my worker on base | what do I bring to get through the gate
      | visitor pass | worker with a criminal record | do I need a REAL ID | how do I get on base
      for the site visit | the site visit is on a base, what do I bring | how does my crew get
      badges
    words: >-
      access, badge, escort, guard, passport, drivers license, vetting, fingerprint, enter, entry,
      rsvp, onto, cac, dbids

  - id: questions
    title: Asking questions
    citation: FAR 52.214-6
    text: >-
      Send questions **in writing** to the **contracting officer** named in the notice, early and
      before any cutoff; later ones may go unanswered. Spoken answers do not bind the government,
      even at a site visit. Answers that matter go to every bidder in an amendment.
    asks: >-
      who do I ask about the drawings or specs | the plans are unclear or do not make sense | can I
      call the contracting officer with a question | they told me something verbally at the site
      visit, can I rely on it | missed the question deadline | who do I ask a question | how do I
      send an RFI about the scope | the scope is confusing | he said at the site visit that we can
      skip part of the work | is a verbal answer binding | the contracting officer is not answering
      | will other bidders see my question | how do I contact the contracting officer | I found an
      error in the drawings
    words: >-
      clarify, clarification, vague, ambiguous, rely, trust, word, mentioned, contact, ignoring,
      respond, quantities

  - id: late-bids
    title: Late bids
    citation: FAR 14.304
    text: >-
      Late is late: your bid must be **received** by the exact time, and a postmark or a sent time
      does not count. A late bid is not considered, even by a minute. The narrow exceptions are an
      electronic bid that reached government systems by 5 p.m. one working day earlier, or proof
      that it was under government control on time. Send it a day early and confirm receipt. Only an
      amendment extends the date.
    asks: >-
      does a postmark by the due date count | my bid was a few minutes late | will they accept a
      late bid | I emailed it before the deadline but it arrived after | missed the deadline | my
      bid arrived after the deadline | it got there minutes past the deadline | the carrier
      delivered my bid late | email bounced or was delayed | is there a grace period | can I mail it
      on the due date | can I still submit after it closed | I hit send in time but they got it
      after | sent at 1:58 and received at 2:02 | it was due at 2:00 and I was late | will they
      still take it
    words: >-
      fedex, usps, courier, overnight, traffic, internet, outage, spam, server, timestamp, tardy,
      excuse, hair

  - id: deadline-hour
    title: The hour of a deadline
    citation: FAR 14.304
    text: >-
      Go by the hour and **time zone** in the solicitation, usually the local time of the receiving
      office, not yours. With no hour stated, the deadline is **4:30 p.m.** at that office. An
      emergency closure can move it to the next working day.
    asks: >-
      what time zone is the deadline in | no time listed on the due date | office is closed on the
      due date | is the due time my time or theirs | what time of day are bids due | is it due at
      midnight or close of business | deadline falls on a holiday or shutdown | the deadline says
      1400 EST and I am in another zone
    words: >-
      eastern, central, mountain, pacific, est, edt, cst, mst, pst, local, cob, snow day

  - id: how-to-submit
    title: Sending a bid
    citation: FAR 14.301
    text: >-
      Follow the **solicitation's instructions** exactly. Bids normally go to the contracting
      officer by email, through a portal such as PIEE (which needs its own account), or on paper,
      and **not through SAM.gov** or this app. Email only if the solicitation allows it. Send it
      early and ask for confirmation that it was received.
    asks: >-
      how do I submit my bid | do I upload the bid on SAM.gov | can I email my bid | where do I send
      my quote | what is PIEE | where is the button to submit on SAM | do I mail it or deliver it by
      hand | can I fax my bid | do I bid through this app | who do I send my price to | how do I
      actually bid | where does my bid go
    words: >-
      portal, online, website, electronically, upload, pdf, attach, apply, drop

  - id: acceptance
    title: How long your price must hold
    citation: FAR 36.701, 52.214-15, 52.212-1
    text: >-
      Hold your price for the **acceptance period** in the solicitation: block 13d of the SF 1442.
      If none is stated, it has been **60 days** for sealed bids and 30 for commercial offers.
      Offering less can get your bid rejected. An award normally comes within that time, so get
      supplier quotes that last as long.
    asks: >-
      how long do I have to hold my price | how long is my bid good for | what is the acceptance
      period | when will I hear back who won | how long must my quote stay valid | my supplier only
      holds prices 30 days | how long until they award | no word since I submitted my bid | they
      asked me to extend my bid | it has been weeks since bids were due and I heard nothing | how
      long am I locked into my price | they want my price good for 90 days
    words: >-
      honor, firm, lock, waiting, decide, decision, announce, results, 13d, hear, crickets, silence

  - id: withdraw
    title: Changing or withdrawing a bid
    citation: FAR 14.303, 14.304(e)
    text: >-
      **Before the deadline** you can withdraw or change your bid, in **writing**, and the notice
      must arrive in time. After opening, a sealed bid binds you for the acceptance period, unless
      you prove a mistake to the contracting officer.
    asks: >-
      can I withdraw my bid | can I change my price after I submitted | revise my bid before the
      deadline | already submitted, want to lower or raise my price | can I resubmit before it is
      due | changed my mind before bid opening | I found a mistake before bids are due | can I back
      out before they open bids | can I send a corrected quote
    words: >-
      modify, update, edit, redo, cancel, pull, replace

  - id: mistake
    title: A mistake in your bid
    citation: FAR 14.407-3
    sameOnEveryBid: true
    text: >-
      Tell the **contracting officer in writing at once**, before award, and do not confirm the
      price. With clear and convincing **evidence**, such as your original worksheets and supplier
      quotes, you may be allowed to **correct or withdraw** the bid. Keep those records unchanged.
      Relief is much harder after award.
    asks: >-
      I made a mistake in my bid | left material out of my price and I am low bidder | math error or
      typo, I underbid | they asked me to verify my bid | my price is way too low | forgot to
      include something in my price | bids opened and I am far below everyone | transposed a number
      or dropped a zero | forgot to price prevailing wage | typed the wrong price and they already
      opened the bids | I am far under the next bidder | my estimator missed part of the job | am I
      stuck with my price
    words: >-
      realized, wrong, oops, accident, decimal, takeoff, fix, correct, underpriced, lowball, missed

  - id: bid-time
    title: How long a job stays open
    citation: FAR 5.203
    text: >-
      Non-commercial solicitations over {simplifiedAcquisition} stay open at least **30 days**.
      Smaller buys need only a reasonable time, which can be days, so have SAM and a surety ready
      beforehand.
    asks: >-
      how much time do they have to give to bid | why is the deadline so short | minimum time a
      solicitation must be posted | only gave us a week to bid
    words: >-
      rush, turnaround, window

  - id: more-time
    title: When you cannot make the deadline
    citation: FAR 14.208, 14.304
    sameOnEveryBid: true
    text: >-
      Ask the contracting officer **in writing**, early, for more time, and say why. They need not
      agree, and only an **amendment** moves the date, so work to the old one until you see it. A
      late bid is not considered. If you cannot make it, offer to subcontract to a bidder, and get
      SAM and a surety ready for the next job.
    asks: >-
      can I get the due date extended | I need more time to bid | can I ask for an extension of the
      deadline | I cannot make the deadline
    words: >-
      postpone, push, move

  - id: past-performance
    title: Having no past performance
    citation: FAR 15.305(a)(2)(iv)
    text: >-
      You can win without federal past performance: having none is rated **neutral**, not against
      you. A solicitation can still require similar experience, and commercial or private jobs
      usually count, so list a few with references. Agencies record your federal work in CPARS.
    asks: >-
      I have no federal past performance, can I win | never done a government job before | does
      commercial or residential experience count | do I need references | what is CPARS | we have
      only done houses and private work | new company with no track record | how do I get experience
      if nobody gives me a first job | do we have a chance with no government experience | does
      state or city work count | only been in business a few months | how many years in business do
      I need | will they consider a brand new company | this is my first federal bid, will that hurt
      me
    words: >-
      history, resume, portfolio, rookie, newbie, startup, shot, prior, previous, questionnaire,
      ppq, homes, zero

  - id: competency
    title: Being found not responsible
    citation: FAR 19.601
    sameOnEveryBid: true
    text: >-
      Responsible means having the money, skill and record to do the job. If a contracting officer
      doubts that of a small firm that would otherwise win, the case goes to the **SBA**, which can
      issue a **Certificate of Competency** that overrules the doubt.
    asks: >-
      they found me not responsible | what is a certificate of competency | responsible bidder |
      they say I am nonresponsible | they doubt that I can do the job | low bidder but they think we
      are too small to handle it | pre-award survey
    words: >-
      coc, financials, capable, responsibility

  - id: cmmc
    title: CMMC
    citation: DFARS 252.204-7021
    text: >-
      CMMC is the Defense Department's **cybersecurity** standard. You need it only where the
      solicitation says so. For trade work that is often **Level 1**, a self-assessment, to be in
      place before award.
    asks: >-
      what is CMMC | do I need cybersecurity certification | do I need CMMC level 1
    words: >-
      cyber, nist, sprs, computer, cui, fci, 171

  - id: debrief
    title: Finding out why you lost
    citation: FAR 15.506, 13.106-3
    sameOnEveryBid: true
    text: >-
      After a negotiated (RFP) award, ask the contracting officer in writing for a **debriefing
      within 3 days** of the notice. For a simplified buy you can ask for a brief explanation.
      Sealed-bid prices are public.
    asks: >-
      I lost, can I find out why | what is a debrief | why did I not win | can I get feedback on my
      losing bid | someone else got the job, why | got an unsuccessful offeror letter | how long do
      I have to request a debrief | what was wrong with my proposal | how do I find out why we were
      not picked
    words: >-
      reason, explanation, selected, picked, beat, debriefing, chosen

  - id: protest
    title: Protests
    citation: FAR 33.103; 4 CFR 21.2
    text: >-
      Protest a flaw in the solicitation **before bids are due**. Protest anything else within **10
      days** of when you knew or should have known (at GAO, 10 days after a required debriefing).
      You can file with the agency or with GAO, which charges a fee and decides within 100 days.
      Talk to a lawyer quickly.
    asks: >-
      how long do I have to protest | how do I protest an award | the award was unfair, can I
      challenge it | GAO protest cost | the spec is written for one brand | can I appeal or fight
      the award | I was lowest and they gave it to someone else | deadline to file a protest
    words: >-
      dispute, contest, complain, complaint, rigged, wired, robbed, cheated

  - id: size-protest
    title: Size protests
    citation: FAR 19.302; 13 CFR part 121
    sameOnEveryBid: true
    text: >-
      Send a **size protest** to the contracting officer within **5 business days** of bid opening,
      or of notice of the apparent winner; the SBA decides it. An appeal of the NAICS code is due
      within 10 calendar days of the solicitation.
    asks: >-
      the winner is not really a small business | size protest | appeal the wrong NAICS code | a big
      company won the small business set-aside | the winner is too large to qualify | the winner
      lied about its status, how do I report it | challenge the winner's size
    words: >-
      huge, giant, national, subsidiary, ineligible
