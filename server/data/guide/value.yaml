checkedOn: '2027-01-06'
entries:
  - id: magnitude
    title: Why you get a range, not a budget
    citation: FAR 36.204
    text: >-
      The government may not reveal its own estimate, and I can't know it. Construction notices give
      a **range** instead, called the magnitude, such as $100,000–$250,000. It shows the rough size
      of the job and is not a target price. "Not stated" means that no range was found in the text,
      so look in the attachments. Build your price from your own costs.
    asks: >-
      why is there no budget or price listed | what does magnitude of construction mean | magnitude
      between $100k and $250k | value says not stated | how do I know what the job is worth | can I
      see the government estimate | how big is the project | why will they not say what the job pays
      | it says between $250k and $500k | no dollar amount on the listing | where do I find the
      budget | there is no price anywhere | how do I know if the job is my size | it never says how
      much money the job is | how much is the job worth
    words: >-
      bracket, hidden, secret, spend, ballpark

  - id: magnitude-ranges
    title: The standard magnitude ranges
    citation: FAR 36.204; DFARS 236.204; VAAR 836.204
    text: >-
      The standard ranges break at $25,000, $100,000, $250,000, $500,000, $1 million, $5 million and
      $10 million. Defense and the VA add more steps for large jobs, and some notices use ranges of
      their own. A range stands in for the government's estimate, which stays secret.
    asks: >-
      what are the standard magnitude ranges | list the magnitude brackets
    words: >-
      tiers, categories

  - id: outside-range
    title: Bidding outside the range
    citation: FAR 36.204, 52.228-15
    text: >-
      The range is a guide to size, **not a cap**, and you can generally bid above or below it. A
      price far above may exceed the agency's funds or be found unreasonable, so recheck your
      reading of the scope. Your actual contract price, not the range, decides whether you need
      bonds (over {bonds}).
    asks: >-
      can I bid over the magnitude range | my price is higher than the range | is the range a cap or
      maximum | bid below the range | range straddles the bond line | my estimate is above the top
      of the magnitude | do I have to bid inside the range | will I be rejected for bidding more
      than the range | my number came in under the magnitude | they say under $25k but it is a $40k
      job | the range is too low for the work
    words: >-
      exceed, outside, within, ceiling, max, takeoff

  - id: size-not-value
    title: The size standard is not the job's value
    citation: 13 CFR 121.104, 121.201
    text: >-
      The size standard is **not the value of the job**. It is the most that a firm can average in
      yearly receipts (gross revenue, over five years) and still count as small: $19 million for
      most specialty trades and $45 million for general building. For the job's size, look for the
      magnitude.
    asks: >-
      what does size standard $19 million mean | is the job really worth $45 million | size standard
      on the listing | is the size standard the contract value | it says $19 million for a small
      repair | why does it list $45 million | what is the $19 million beside the NAICS code

  - id: simplified
    title: The simplified acquisition threshold
    citation: FAR 2.101
    sameOnEveryBid: true
    text: >-
      The simplified acquisition threshold is **{simplifiedAcquisition}** since October 1, 2025;
      older guides still give a lower figure. Up to it, agencies use lighter procedures, such as
      asking for quotes, and usually reserve the work for small businesses. Bond and wage rules
      still apply.
    asks: >-
      what is the simplified acquisition threshold | what is the SAT | is the threshold still $250k
      | simplified procedures | what is simplified acquisition
    words: >-
      sap

  - id: micro-purchase
    title: Micro-purchases
    citation: FAR 2.101, 4.1102
    sameOnEveryBid: true
    text: >-
      Up to the micro-purchase limit an agency can buy without competition, often by card. It is
      **{constructionWages} for construction**, {serviceWages} for services under the wage rules,
      and {microPurchase} for other buys. A micro-purchase paid wholly by government card needs no
      SAM registration.
    asks: >-
      what is the micro purchase limit | can they just hire me with a government credit card |
      purchase card jobs without bidding | direct small jobs with no competition | how much can they
      put on the card | micro-purchase threshold | can they give me a small job without bids | can
      they hand me a $5k repair with no bidding | no-bid job | what is the most that they can buy
      without getting quotes
    words: >-
      swipe, directly

  - id: small-jobs
    title: Finding jobs, and those not advertised
    citation: sba.gov, How to win contracts
    sameOnEveryBid: true
    text: >-
      Only buys over **{advertised}** normally have to be advertised on SAM.gov, so smaller ones may
      never appear. For those, introduce yourself to the contracting and small business offices of
      nearby bases and agencies. You can also widen your radius in the Bids tab, or look for
      subcontracts on the SBA's SUBNet.
    asks: >-
      are all jobs posted on SAM | where do I find the small jobs | why are there so few bids near
      me | how do I find federal work | jobs that are not advertised or listed | how do I get the
      little jobs under $25k | where are federal jobs posted | nothing in my area | I only want
      little $5k jobs, where are they
    words: >-
      unadvertised, tiny, search, leads, empty, nearby, local, published

  - id: overhaul
    title: The FAR and its overhaul
    citation: FAC 2025-06; Executive Order 14275
    text: >-
      The FAR (Federal Acquisition Regulation) is the rule book for federal buying, and clauses
      listed only by number still bind you. The 2025 overhaul (RFO) rewrote and renumbered much of
      it, so notices mix old and new numbers: magnitude moved from 36.204 to 36.101-3, and small
      business set-asides from 19.502-2 to 19.104-1. I do not know whether it has become final. Bond
      and wage thresholds did not change. Follow the text that your solicitation cites;
      acquisition.gov has it.
    asks: >-
      what is the FAR | what is RFO or the FAR overhaul | clause numbers do not match | did the
      rules change recently | what does deviation mean | DFARS clauses incorporated by reference |
      cannot find the clause number that it cites | what is new in the rules | were the FAR parts
      renumbered
    words: >-
      revolutionary, rewrite, regulation, 2025, 2026, outdated
