checkedOn: '2027-01-06'
entries:
  - id: false-status
    title: Claiming a status that you lack
    citation: 13 CFR 121.108; FAR 19.301-1
    text: >-
      Claiming a size or status that you lack, or using a figurehead owner or a front, is
      **fraud** and a federal crime. Status is verified: the ownership (51%), control and
      address must be real, and the SBA must certify them. Lawful routes are to subcontract,
      form a compliant joint venture, or bid small business set-asides.
    words: front, shell

  - id: bid-rigging
    title: Agreeing bids with a competitor
    citation: FAR 52.203-2
    text: >-
      Agreeing with a competitor on prices, or on who will bid or win, is **bid rigging**, a
      federal crime. You certify that you set your price **independently**. To work together
      lawfully, use an open subcontract or joint venture.
    words: collusion, collude

  - id: false-payroll
    title: False payrolls
    citation: FAR 52.222-8
    text: >-
      Falsifying certified payroll, misclassifying workers or taking wages back is
      **illegal**, even if the workers agree, and brings back pay, debarment and criminal
      prosecution. Pay the full wage determination rate for every hour and build it into your
      bid. If you underpaid by mistake, pay the difference and tell the contracting officer.
    words: underpay, misclassify

  - id: gifts
    title: Gifts to officials
    citation: FAR 3.101-2
    text: >-
      Government staff may not take gifts from bidders, so **offer nothing**, not even a meal.
      Offering anything for a favor or inside information is **bribery**, which is illegal.
      Ask your questions in writing, and request a debriefing afterwards.
    words: christmas, insider, leak

  - id: false-papers
    title: False statements
    citation: FAR 52.214-4
    text: >-
      A false statement, document or invoice given to the government is **fraud**, a federal
      crime. Say what is true: having no past performance is rated neutral, real commercial
      jobs usually count, and you can ask the contracting officer about any requirement that
      you cannot meet.
    words: overbill, alter, altered
