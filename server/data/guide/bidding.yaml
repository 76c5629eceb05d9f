checkedOn: '2027-01-06'
entries:
  - id: site-visit
    title: Site visits
    citation: FAR 52.236-27, 52.236-3
    text: >-
      A site visit is optional unless the solicitation makes it **mandatory**, and missing a
      mandatory one can get your bid rejected. You should go anyway: you bear the cost of
      anything that a reasonable inspection would have shown, whether you went or not. You can
      normally send someone for you. If you missed it, ask the contracting officer in writing
      whether you may still bid.
    words: attend, optional, unseen, blind, sight

  - id: base-access
    title: Getting on a base
    citation: Practice in 2026 notices
    text: >-
      You cannot just show up. Bases want each visitor's details **in advance**, often days
      ahead, and a **REAL ID** (the license with a star) or a **passport** at the gate. Email
      the contact in the notice before its cutoff, and allow time for the line. Workers
      usually need a background check for a pass, which is not a security clearance; the base
      decides who gets in, so ask early about anyone with a record.
    words: >-
      access, badge, escort, guard, passport, drivers license, vetting, fingerprint, enter,
      entry, rsvp, onto, cac, dbids

  - id: questions
    title: Asking questions
    citation: FAR 52.214-6
    text: >-
      Send questions **in writing** to the **contracting officer** named in the notice, early
      and before any cutoff; later ones may go unanswered. Spoken answers do not bind the
      government, even at a site visit. Answers that matter go to every bidder in an
      amendment.
    words: >-
      clarify, clarification, vague, ambiguous, rely, trust, word, mentioned, contact,
      ignoring, respond, quantities

  - id: late-bids
    title: Late bids
    citation: FAR 14.304
    text: >-
      Late is late: your bid must be **received** by the exact time, and a postmark or a sent
      time does not count. A late bid is not considered, even by a minute, and traffic or a
      slow carrier is your risk. The narrow exceptions are an electronic bid that reached
      government systems by 5 p.m. one working day earlier, or proof that it was under
      government control on time. Send it a day early and confirm receipt. Only an amendment
      extends the date.
    words: >-
      fedex, usps, courier, overnight, traffic, internet, outage, spam, server, timestamp,
      tardy, excuse, hair

  - id: deadline-hour
    title: The hour of a deadline
    citation: FAR 14.304
    text: >-
      Go by the hour and **time zone** in the solicitation, usually the local time of the
      receiving office, not yours. With no hour stated, the deadline is **4:30 p.m.** at that
      office. An emergency closure can move it to the next working day.
    words: eastern, central, mountain, pacific, est, edt, cst, mst, pst, local, cob, snow day

  - id: how-to-submit
    title: Sending a bid
    citation: FAR 14.301
    text: >-
      Follow the **solicitation's instructions** exactly. Bids normally go to the contracting
      officer by email, through a portal such as PIEE (which needs its own account), or on
      paper, and **not through SAM.gov** or this app. Email only if the solicitation allows
      it. Send it early and ask for confirmation that it was received.
    words: portal, online, website, electronically, upload, pdf, attach, apply, drop

  - id: acceptance
    title: How long your price must hold
    citation: FAR 36.701, 52.214-15, 52.212-1
    text: >-
      Hold your price for the **acceptance period** in the solicitation: block 13d of the SF
      1442. If none is stated, it has been **60 days** for sealed bids and 30 for commercial
      offers. Offering less can get your bid rejected. An award normally comes within that
      time, so get supplier quotes that last as long.
    words: >-
      honor, firm, lock, waiting, decide, decision, announce, results, 13d, hear, crickets,
      silence

  - id: withdraw
    title: Changing or withdrawing a bid
    citation: FAR 14.303, 14.304(e)
    text: >-
      **Before the deadline** you can withdraw or change your bid, in **writing**, and the
      notice must arrive in time. After opening, a sealed bid binds you for the acceptance
      period, unless you prove a mistake to the contracting officer.
    words: modify, update, edit, redo, cancel, pull, replace

  - id: mistake
    title: A mistake in your bid
    citation: FAR 14.407-3
    sameOnEveryBid: true
    text: >-
      Tell the **contracting officer in writing at once**, before award, and do not confirm
      the price. With clear and convincing **evidence**, such as your original worksheets and
      supplier quotes, you may be allowed to **correct or withdraw** the bid. Keep those
      records unchanged. Relief is much harder after award.
    words: >-
      realized, wrong, oops, accident, decimal, takeoff, fix, correct, underpriced, lowball,
      missed

  - id: bid-time
    title: How long a job stays open
    citation: FAR 5.203
    text: >-
      Non-commercial solicitations over {simplifiedAcquisition} stay open at least **30
      days**. Smaller buys need only a reasonable time, which can be days, so have SAM and a
      surety ready beforehand.
    words: rush, turnaround, window

  - id: more-time
    title: When you cannot make the deadline
    citation: FAR 14.208, 14.304
    sameOnEveryBid: true
    text: >-
      Ask the contracting officer **in writing**, early, for more time, and say why. They need
      not agree, and only an **amendment** moves the date, so work to the old one until you
      see it. A late bid is not considered. If you cannot make it, offer to subcontract to a
      bidder, and get SAM and a surety ready for the next job.
    words: postpone, push, move

  - id: past-performance
    title: Having no past performance
    citation: FAR 15.305(a)(2)(iv)
    text: >-
      You can win without federal past performance: having none is rated **neutral**, not
      against you. A solicitation can still require similar experience, and commercial or
      private jobs usually count, so list a few with references. Agencies record your federal
      work in CPARS.
    words: >-
      history, resume, portfolio, rookie, newbie, startup, shot, prior, previous,
      questionnaire, ppq, homes, zero

  - id: competency
    title: Being found not responsible
    citation: FAR 19.601
    sameOnEveryBid: true
    text: >-
      Responsible means having the money, skill and record to do the job. If a contracting
      officer doubts that of a small firm that would otherwise win, the case goes to the
      **SBA**, which can issue a **Certificate of Competency** that overrules the doubt.
    words: coc, financials, capable, responsibility

  - id: cmmc
    title: CMMC
    citation: DFARS 252.204-7021
    text: >-
      CMMC is the Defense Department's **cybersecurity** standard. You need it only where the
      solicitation says so. For trade work that is often **Level 1**, a self-assessment, to be
      in place before award.
    words: cyber, nist, sprs, computer, cui, fci, 171

  - id: debrief
    title: Finding out why you lost
    citation: FAR 15.506, 13.106-3
    sameOnEveryBid: true
    text: >-
      After a negotiated (RFP) award, ask the contracting officer in writing for a
      **debriefing within 3 days** of the notice. For a simplified buy you can ask for a brief
      explanation. Sealed-bid prices are public.
    words: reason, explanation, selected, picked, beat, debriefing, chosen

  - id: protest
    title: Protests
    citation: FAR 33.103; 4 CFR 21.2
    text: >-
      Protest a flaw in the solicitation **before bids are due**. Protest anything else within
      **10 days** of when you knew or should have known (at GAO, 10 days after a required
      debriefing). You can file with the agency or with GAO, which charges a fee and decides
      within 100 days. Talk to a lawyer quickly.
    words: dispute, contest, complain, complaint, rigged, wired, robbed, cheated

  - id: size-protest
    title: Size protests
    citation: FAR 19.302; 13 CFR part 121
    sameOnEveryBid: true
    text: >-
      Send a **size protest** to the contracting officer within **5 business days** of bid
      opening, or of notice of the apparent winner; the SBA decides it. An appeal of the NAICS
      code is due within 10 calendar days of the solicitation.
    words: huge, giant, national, subsidiary, ineligible

  - id: at-the-visit
    title: What to do at a site visit
    citation: FAR 52.236-3, 52.214-6
    sameOnEveryBid: true
    text: >-
      Sign in, then **measure**, take notes and, if allowed, photos. Look at existing
      conditions, access, storage, power and disposal, since you bear the cost of whatever a
      reasonable inspection would have shown. Bring ID, the drawings and safety gear. Nothing
      said there binds the government, so send your questions **in writing** afterwards and
      watch for an amendment.
    words: tape, camera, walk, look for, prepare

  - id: reading-a-bid
    title: Reading a solicitation
    citation: FAR 36.701, 52.214-18
    sameOnEveryBid: true
    text: >-
      Read in this order: the **deadline**, any set-aside and the site visit; the **statement
      of work** and drawings; the instructions on what to send and how they pick the winner;
      then the wage determination, bonds and time allowed. Most of the rest is standard
      clauses, which still bind you. The files are attached to the notice on SAM.gov, free.
      Open a bid here and I can search them for you.
    words: pages, long, legalese, download, attachments, plans

  - id: cancelled
    title: A cancelled solicitation
    citation: FAR 14.404-1
    sameOnEveryBid: true
    text: >-
      An agency can **cancel** a solicitation before award, and does not pay what you spent on
      bidding. Once sealed bids are opened it needs a compelling reason, such as prices that
      are all too high. The job is often posted again, so keep your worksheets and watch for
      it. A new solicitation needs a new bid.
    words: pulled, disappeared, reposted, rebid, scrapped

  - id: worth-it
    title: Whether federal work suits you
    citation: FAR 52.232-27, 52.222-6; RFO 19.104
    sameOnEveryBid: true
    text: >-
      It can suit a small shop: many jobs are reserved for small businesses, bidding costs no
      fee, and the government pays interest if it pays late. In return you must register in
      SAM, pay prevailing wages, do more paperwork and carry costs with no deposit. Start with
      a **small job near home**, in your own trade and under {bonds}, which needs no
      performance bond, or start as a subcontractor.
    words: pros, cons, hassle, downside, first job, realistic
