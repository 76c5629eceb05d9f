checkedOn: '2027-01-06'
entries:
  - id: sources-sought
    title: Sources sought
    citation: FAR 15.201(e); RFO 19.104
    text: >-
      A sources sought notice is **market research**, not a bid, so send no price. Reply with a
      short capability statement: your size, similar experience and bonding limit. It is worth
      answering, because replies from small firms help the agency decide to set the job aside for
      them. You can still bid later if you do not reply.
    asks: >-
      what is a sources sought | do I send a price for market research | is a sources sought worth
      answering | request for information | can I still bid if I did not reply to the sources sought
      | should I respond to a sources sought | is a sources sought a real job | what do I send for a
      sources sought
    words: >-
      bother, waste, point, benefit, response

  - id: capability-statement
    title: A capability statement
    citation: FAR 15.201(e)
    text: >-
      A capability statement is a page or two about your firm: what you do, your UEI, CAGE and NAICS
      codes, your size and certifications, a few similar past jobs, your bonding limit and a
      contact. For a sources sought notice, answer each question that it asks.
    asks: >-
      what is a capability statement | what goes in a capability statement | how do I write a
      capability statement
    words: >-
      capabilities, brochure, pager

  - id: presolicitation
    title: Presolicitations
    citation: FAR 5.203
    text: >-
      A presolicitation is advance notice, so you **cannot bid yet**, and its date is not a bid
      deadline. The solicitation normally follows 15 days or more later. Save the job, watch for it,
      and use the time to get SAM and a surety ready.
    asks: >-
      what is a presolicitation | can I bid on a presolicitation | it says coming soon, no documents
      yet | can I send a price on a presolicitation | when does the real solicitation come out |
      presolicitation versus solicitation | no drawings or attachments yet | the notice has no
      plans, only a date when it will be issued | should I reply to a presolicitation
    words: >-
      synopsis, upcoming, forecast

  - id: combined
    title: Combined synopsis/solicitation
    citation: FAR 12.603
    text: >-
      A solicitation is the request for offers, and a combined synopsis/solicitation **is the real
      solicitation**: no separate one follows. You can bid on either now, by the deadline.
      Presolicitations, sources sought, special notices and awards take no bids.
    asks: >-
      what is a combined synopsis solicitation | do I wait for the real solicitation | what is a
      solicitation | which notice types can I bid on | can I bid on a combined synopsis | what are
      the types of notices
    words: >-
      combo

  - id: award-notices
    title: Awards, special notices and sole source
    citation: FAR 5.301, 14.403
    text: >-
      An **award notice** on SAM.gov shows who won and at what price. You cannot bid on it, but you
      can offer to subcontract, and past awards help you price. Sealed-bid prices are public after
      opening. A special notice announces an event, or an intent to sole-source (buy from one firm
      without competition); reply if you could do that work. Justifications, bundling notices and
      surplus sales take no bids for work.
    asks: >-
      what is an award notice | how do I see who won and for how much | look up past awards and
      winning prices | what is a special notice | intent to sole source | can I see the other bids |
      what did the last contractor get paid for this job | what did it go for last time | can I bid
      on an award notice | who is the incumbent | what is a justification or intent to bundle | how
      do I find out who got the contract
    words: >-
      previous, history, historical, similar, tabulation, abstract, results, surplus, usaspending

  - id: lpta
    title: LPTA and best value
    citation: FAR 15.101
    text: >-
      **LPTA** means lowest price technically acceptable: the cheapest offer that meets every
      requirement wins, and extras earn nothing. A sealed bid also goes to the lowest responsible
      bidder. Under **best value** tradeoff, experience and past performance can outweigh price. The
      evaluation section says which applies.
    asks: >-
      what is LPTA | lowest price technically acceptable | what is best value tradeoff | does the
      lowest bid always win | how do they pick the winner | does the cheapest always win | is it all
      about price | how are bids evaluated | what is the basis of award | can I win if I am not the
      lowest
    words: >-
      scored, judged, criteria, factors, choose, quality, low

  - id: ifb-rfp
    title: IFB, RFP and RFQ
    citation: FAR 14.101, 15.101, 13.004
    text: >-
      An **IFB** (invitation for bids) is a sealed bid: opened in public, with no negotiation, and
      won by the lowest price from a responsible bidder who follows the rules. An **RFP** (request
      for proposals) can be negotiated, and other factors can outweigh price. An **RFQ** (request
      for quotations) asks for a quote, which is not a binding offer.
    asks: >-
      difference between IFB, RFP and RFQ | what is an IFB | what is an RFP | what is a sealed bid |
      can I negotiate my price | RFQ versus RFP | can I attend the bid opening | what is the
      difference between a quote, a bid and a proposal
    words: >-
      haggle, negotiation, public

  - id: idiq
    title: IDIQ, MATOC and JOC
    citation: FAR 16.504
    text: >-
      IDIQ (indefinite delivery, indefinite quantity), MATOC and JOC are, broadly, **umbrella
      contracts**: the agency picks firms once, then issues task orders over several years. Those
      orders are generally open only to the holders, and little beyond a stated minimum is
      guaranteed. If you are not a holder, offer to subcontract to one.
    asks: >-
      what is an IDIQ | what is a MATOC, MACC, SATOC or JOC | can I bid a task order | BPA or BOA
      holders only | is the work guaranteed on an indefinite delivery contract | multiple award
      contract | what is a job order contract
    words: >-
      saber, umbrella, ceiling, coefficient, blanket, seed, gsa schedule

  - id: fixed-price
    title: Firm fixed price
    citation: FAR 16.202
    text: >-
      Firm fixed price means that you do the work for your price and carry any overrun. It does
      **not** rise with material costs, unless the contract has a price adjustment clause, so lock
      in supplier quotes. A CLIN is a numbered line item; price every one.
    asks: >-
      what is firm fixed price | can I raise my price if material costs go up | what is a CLIN or
      line item | what if prices increase after I bid | who eats a cost overrun | what is FFP
    words: >-
      inflation, tariff, spike, jump, lump sum, escalation, adjustment

  - id: naics
    title: NAICS codes
    citation: Census Bureau, 2022 NAICS
    fitTo: trade
    text: >-
      A NAICS code names an industry and sets the size limit for a job. Roofing is 238160; HVAC and
      plumbing 238220; electrical 238210; painting 238320; flooring 238330; fencing 238990; on-site
      welding 238190; concrete 238110; general building 236220. You can list several in SAM, with
      one primary. What counts is being small under the solicitation's code. A PSC code describes
      what is being bought.
    asks: >-
      what is a NAICS code | which NAICS for my trade | NAICS for roofing, HVAC, plumbing,
      electrical, painting, flooring, fencing, welding or concrete | can I have more than one NAICS
      | can I bid if I do not have that NAICS code | what is a PSC code | what code do I use | what
      is 238160, 238220, 238210, 238320, 238330, 238990, 238190, 238110 or 236220 | the job is under
      a different NAICS than mine | what is my NAICS
    words: >-
      industry, classification, primary, secondary, category

  - id: people
    title: The contracting officer and the COR
    citation: FAR 43.102, 1.602
    text: >-
      The **contracting officer** (CO or KO) is the only person who can award or change a contract.
      The contracting officer's representative (COR) and inspectors watch the work, but cannot
      change its price, scope or time.
    asks: >-
      what is a contracting officer | what is a COR | difference between CO and COR | who has
      authority | who is in charge of the contract
    words: >-
      boss, role, specialist

  - id: start-work
    title: Notice to proceed and period of performance
    citation: FAR 52.211-10
    text: >-
      After award you deliver bonds and proof of insurance, then wait for the written **notice to
      proceed** (NTP). Do not start before it. The period of performance is the time allowed,
      usually in calendar days from that notice. The statement of work (SOW) says what to do, and
      which submittals, such as product data and schedules, need approval first.
    asks: >-
      what is a notice to proceed | when can I start work | what is period of performance | what
      happens after I win | what is a statement of work | what are submittals | we won, now what |
      just got awarded, what is next | can I start or order materials before the notice to proceed |
      when does the clock start
    words: >-
      kickoff, preconstruction, precon, mobilize, pop, begin
