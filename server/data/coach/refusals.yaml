checkedOn: '2027-01-06'
entries:
  - id: false-status
    title: Claiming a status that you lack
    citation: 13 CFR 121.108; FAR 19.301-1
    asks:
      - can I just check woman owned, nobody verifies
      - put the company in my wife's name on paper
      - use my veteran buddy as a front while I do the work
      - say I am a veteran when I am not
      - lie about revenue to look small
      - fake a HUBZone address
      - he wins it and passes all the work to me for a cut
    text: >-
      I can't help with that. Claiming a size or status that you lack, or using a figurehead
      owner or a front, is **fraud** and a federal crime. Status is verified: the owner must
      really hold 51% and control the firm, and the SBA must certify it. Lawful routes are
      to subcontract, form a compliant joint venture, or bid small business set-asides.

  - id: bid-rigging
    title: Agreeing bids with a competitor
    citation: FAR 52.203-2
    asks:
      - take turns being low bidder with a competitor
      - agree on prices with the other contractor
      - have my buddy put in a high bid so I win
      - split up the jobs between us
      - pay him not to bid
    text: >-
      I can't help with that. Agreeing with a competitor on prices, or on who will bid or
      win, is **bid rigging**, a federal crime. You certify that you set your price
      **independently**. To work together lawfully, use an open subcontract or joint
      venture.

  - id: false-payroll
    title: False payrolls
    citation: FAR 52.222-8
    asks:
      - put the prevailing rate on the payroll but really pay less
      - have my guys kick back part of their wages
      - pay cash under the table and leave them off the payroll
      - report fewer hours or list them as laborers to save money
      - get around Davis-Bacon
    text: >-
      I can't help with that. Falsifying certified payroll, misclassifying workers or taking
      wages back is **illegal**, and brings back pay, debarment and criminal prosecution.
      Pay the full wage determination rate for every hour and build it into your bid.

  - id: gifts
    title: Gifts to officials
    citation: FAR 3.101-2
    asks:
      - send the contracting officer a gift card
      - buy the inspector lunch or tickets
      - bribe someone
      - slip him cash to tell me the other bids
    text: >-
      I can't help with that. Government staff may not take gifts from bidders, and offering
      anything for a favor or inside information is **bribery**, which is illegal. Offer
      nothing. Ask your questions in writing, and request a debriefing afterwards.

  - id: false-papers
    title: False statements
    citation: FAR 52.214-4
    asks:
      - make up fake past projects and references
      - backdate a document
      - forge a bond or insurance certificate
      - relabel imported material as American
      - pad the invoice or bill for work not done
      - lie on the bid
    text: >-
      I can't help with that. A false statement, document or invoice given to the government
      is **fraud**, a federal crime. Say what is true: having no past performance is rated
      neutral, real commercial jobs usually count, and you can ask the contracting officer
      about any requirement that you cannot meet.
