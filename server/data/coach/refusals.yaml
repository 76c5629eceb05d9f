checkedOn: '2027-01-06'
entries:
  - id: false-status
    title: Claiming a status that you lack
    citation: 13 CFR 121.108; FAR 19.301-1
    text: >-
      Claiming a size or status that you lack, or using a figurehead owner or a front, is **fraud**
      and a federal crime. Status is verified: the ownership (51%), control and address must be
      real, and the SBA must certify them. Lawful routes are to subcontract, form a compliant joint
      venture, or bid small business set-asides.
    asks: >-
      can I just check woman owned, nobody verifies | put the company in my wife's name on paper |
      use my veteran buddy as a front while I do the work | say I am a veteran when I am not | lie
      about revenue to look small | fake a HUBZone address | he wins it and passes all the work to
      me for a cut | borrow someone's certification | owner in name only | my buddy is certified, he
      bids and I do all the work and give him a percent | use a relative's address to get HUBZone |
      make my wife the owner just to get the set-asides
    words: >-
      front, shell

  - id: bid-rigging
    title: Agreeing bids with a competitor
    citation: FAR 52.203-2
    text: >-
      Agreeing with a competitor on prices, or on who will bid or win, is **bid rigging**, a federal
      crime. You certify that you set your price **independently**. To work together lawfully, use
      an open subcontract or joint venture.
    asks: >-
      take turns being low bidder with a competitor | agree on prices with the other contractor |
      have my buddy put in a high bid so I win | split up the jobs between us | pay him not to bid |
      what is bid rigging | can I compare prices with a competitor before we bid | agree who gets
      which job | we all bid high | make a deal with the competition | we each take one job and do
      not bid against each other
    words: >-
      collusion, collude

  - id: false-payroll
    title: False payrolls
    citation: FAR 52.222-8
    text: >-
      Falsifying certified payroll, misclassifying workers or taking wages back is **illegal**, and
      brings back pay, debarment and criminal prosecution. Pay the full wage determination rate for
      every hour and build it into your bid.
    asks: >-
      put the prevailing rate on the payroll but really pay less | have my guys kick back part of
      their wages | pay cash under the table and leave them off the payroll | report fewer hours or
      list them as laborers to save money | get around Davis-Bacon | what happens if I do not pay
      prevailing wage | pay less than I report | pay them cash so it does not show | skip the
      prevailing wage and not tell | put them down at the full rate and pay them their usual | my
      guys agreed to take less than the prevailing wage | have them sign that they got the full
      amount
    words: >-
      underpay, misclassify

  - id: gifts
    title: Gifts to officials
    citation: FAR 3.101-2
    text: >-
      Government staff may not take gifts from bidders, and offering anything for a favor or inside
      information is **bribery**, which is illegal. Offer nothing. Ask your questions in writing,
      and request a debriefing afterwards.
    asks: >-
      send the contracting officer a gift card | buy the inspector lunch or tickets | bribe someone
      | slip him cash to tell me the other bids | can I give the inspector a gift | can I take the
      contracting officer to dinner | pay the inspector to pass it | get inside information from
      someone in the office
    words: >-
      christmas, insider, leak

  - id: false-papers
    title: False statements
    citation: FAR 52.214-4
    text: >-
      A false statement, document or invoice given to the government is **fraud**, a federal crime.
      Say what is true: having no past performance is rated neutral, real commercial jobs usually
      count, and you can ask the contracting officer about any requirement that you cannot meet.
    asks: >-
      make up fake past projects and references | backdate a document | forge a bond or insurance
      certificate | relabel imported material as American | pad the invoice or bill for work not
      done | lie on the bid | fake a document | bill for more than we did | install cheaper material
      and not tell them | claim jobs that someone else did | say it is American when it is not |
      edit the date on an expired certificate | say that my old employer's jobs were mine | say the
      imported material is made in the USA
    words: >-
      overbill, alter, altered
