checkedOn: '2027-01-06'
entries:
  - id: magnitude
    title: Why you get a range, not a budget
    citation: FAR 36.204
    asks:
      - why is there no budget or price listed
      - what does magnitude of construction mean
      - magnitude between $100k and $250k
      - value says not stated
      - how do I know what the job is worth
      - can I see the government estimate
      - how big is the project
    text: >-
      The government may not reveal its own estimate. Construction notices give a **range**
      instead, called the magnitude, such as $100,000–$250,000. It shows the rough size of
      the job and is not a target price. "Not stated" means that no range was found in the
      text, so look in the attachments. Build your price from your own costs.

  - id: outside-range
    title: Bidding outside the range
    citation: FAR 36.204, 52.228-15
    asks:
      - can I bid over the magnitude range
      - my price is higher than the range
      - is the range a cap or maximum
      - bid below the range
      - range straddles the bond line
    text: >-
      The range is a guide to size, **not a cap**, and you can generally bid above or below
      it. A price far above may exceed the agency's funds or be found unreasonable, so
      recheck your reading of the scope. Your actual contract price, not the range, decides
      whether you need bonds (over {bonds}).

  - id: size-not-value
    title: The size standard is not the job's value
    citation: 13 CFR 121.104, 121.201
    asks:
      - what does size standard $19 million mean
      - is the job really worth $45 million
      - size standard on the listing
      - is the size standard the contract value
    text: >-
      The size standard is **not the value of the job**. It is the most that a firm can
      average in yearly receipts (gross revenue, over five years) and still count as small:
      $19 million for most specialty trades and $45 million for general building. For the
      job's size, look for the magnitude.

  - id: simplified
    title: The simplified acquisition threshold
    citation: FAR 2.101
    asks:
      - what is the simplified acquisition threshold
      - what is the SAT
      - is the threshold still $250k
      - simplified procedures
    text: >-
      The simplified acquisition threshold is **{simplifiedAcquisition}** since October 1,
      2025; older guides still give a lower figure. Up to it, agencies use lighter
      procedures, such as asking for quotes, and usually reserve the work for small
      businesses. Bond and wage rules still apply.

  - id: micro-purchase
    title: Micro-purchases
    citation: FAR 2.101, 4.1102
    asks:
      - what is the micro purchase limit
      - can they just hire me with a government credit card
      - purchase card jobs without bidding
      - direct small jobs with no competition
    text: >-
      Up to the micro-purchase limit an agency can buy without competition, often by card.
      It is **{constructionWages} for construction**, {serviceWages} for services under the
      wage rules, and {microPurchase} for other buys. A micro-purchase paid wholly by
      government card needs no SAM registration.

  - id: small-jobs
    title: Finding jobs, and those not advertised
    citation: sba.gov, How to win contracts
    asks:
      - are all jobs posted on SAM
      - where do I find the small jobs
      - why are there so few bids near me
      - how do I find federal work
      - jobs that are not advertised or listed
    text: >-
      Only buys over **{advertised}** normally have to be advertised on SAM.gov, so smaller
      ones may never appear. For those, introduce yourself to the contracting and small
      business offices of nearby bases and agencies. You can also widen your radius in the
      Bids tab, or look for subcontracts on the SBA's SUBNet.

  - id: overhaul
    title: The FAR and its overhaul
    citation: FAC 2025-06; Executive Order 14275
    asks:
      - what is the FAR
      - what is RFO or the FAR overhaul
      - clause numbers do not match
      - did the rules change recently
      - what does deviation mean
      - DFARS clauses incorporated by reference
    text: >-
      The FAR (Federal Acquisition Regulation) is the rule book for federal buying, and
      clauses listed only by number still bind you. The 2025 overhaul (RFO) rewrote and
      renumbered much of it, so notices mix old and new numbers. Bond and wage thresholds
      did not change. Follow the text that your solicitation cites; acquisition.gov has it.
