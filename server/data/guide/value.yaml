checkedOn: '2027-01-06'
entries:
  - id: magnitude
    title: Why you get a range, not a budget
    citation: FAR 36.204
    text: >-
      The government may not reveal its own estimate, and I can't know it. Construction
      notices give a **range** instead, called the magnitude, such as $100,000–$250,000. It
      shows the rough size of the job and is not a target price. "Not stated" means that no
      range was found in the text, so look in the attachments. Build your price from your own
      costs.
    words: bracket, hidden, secret, spend, ballpark

  - id: magnitude-ranges
    title: The standard magnitude ranges
    citation: FAR 36.204; DFARS 236.204; VAAR 836.204
    text: >-
      The standard ranges break at $25,000, $100,000, $250,000, $500,000, $1 million, $5
      million and $10 million. Defense and the VA add more steps for large jobs, and some
      notices use ranges of their own. A range stands in for the government's estimate, which
      stays secret.
    words: tiers, categories

  - id: outside-range
    title: Bidding outside the range
    citation: FAR 36.204, 52.228-15
    text: >-
      The range is a guide to size, **not a cap**, and you can generally bid above or below
      it. A price far above may exceed the agency's funds or be found unreasonable, so recheck
      your reading of the scope. Your actual contract price, not the range, decides whether
      you need bonds (over {bonds}).
    words: exceed, outside, within, ceiling, max, takeoff

  - id: size-not-value
    title: The size standard is not the job's value
    citation: 13 CFR 121.104, 121.201
    text: >-
      The size standard is **not the value of the job**. It is the most that a firm can
      average in yearly receipts (gross revenue, over five years) and still count as small:
      $19 million for most specialty trades and $45 million for general building. For the
      job's size, look for the magnitude.

  - id: simplified
    title: The simplified acquisition threshold
    citation: FAR 2.101
    sameOnEveryBid: true
    text: >-
      The simplified acquisition threshold is **{simplifiedAcquisition}** since October 1,
      2025; older guides still give a lower figure. Up to it, agencies use lighter procedures,
      such as asking for quotes, and usually reserve the work for small businesses. Bond and
      wage rules still apply.
    words: sap

  - id: micro-purchase
    title: Micro-purchases
    citation: FAR 2.101, 4.1102
    sameOnEveryBid: true
    text: >-
      Up to the micro-purchase limit an agency can buy without competition, often by card. It
      is **{constructionWages} for construction**, {serviceWages} for services under the wage
      rules, and {microPurchase} for other buys. A micro-purchase paid wholly by government
      card needs no SAM registration.
    words: swipe, directly

  - id: small-jobs
    title: Small jobs that are not advertised
    citation: sba.gov, How to win contracts
    sameOnEveryBid: true
    text: >-
      Only buys over **{advertised}** normally have to be advertised on SAM.gov, so smaller
      ones may never appear. For those, introduce yourself to the contracting and small
      business offices of nearby bases and agencies, with a capability statement. You can also
      widen your radius in the Bids tab, or look for subcontracts on the SBA's SUBNet.
    words: unadvertised, tiny, search, leads, empty, nearby, local, published

  - id: overhaul
    title: The FAR and its overhaul
    citation: FAC 2025-06; Executive Order 14275
    text: >-
      The FAR (Federal Acquisition Regulation) is the rule book for federal buying, and
      clauses listed only by number still bind you. The 2025 overhaul (RFO) rewrote and
      renumbered much of it, so notices mix old and new numbers: magnitude moved from 36.204
      to 36.101-3, and small business set-asides from 19.502-2 to 19.104-1. I do not know
      whether it has become final. Bond and wage thresholds did not change. Follow the text
      that your solicitation cites; acquisition.gov has it.
    words: revolutionary, rewrite, regulation, 2025, 2026, outdated

  - id: finding-jobs
    opens: bids
    title: Where federal jobs are posted
    citation: sba.gov, How to win contracts
    sameOnEveryBid: true
    text: >-
      Federal jobs over {advertised} are posted on **SAM.gov**, under Contract Opportunities,
      where anyone can search them free, with no invitation. The **Bids tab** here shows those
      notices for your trade, by distance from your ZIP. You must be registered in SAM before
      you bid on one. Smaller jobs may never be advertised, so also introduce yourself to
      nearby bases and agencies.
    words: leads, hear, find, advertised, website, listings
