checkedOn: '2027-01-06'
entries:
  - id: bonds-when
    title: When a job needs bonds
    citation: FAR 28.102-1, 28.102-2
    fitTo: price
    text: >-
      On construction, the contract price decides. **Over {bonds}:** a performance bond and a
      payment bond, each for **100%** of the price (the Miller Act). **Over
      {paymentProtection}, up to {bonds}:** payment protection only, such as a payment bond or
      a letter of credit. **{paymentProtection} or less:** no bond, unless the solicitation
      asks for one.
    words: unbonded, under, below, exempt, minimum, kick, trigger, avoid, requirement

  - id: bond-capacity
    title: How much bonding capacity you need
    citation: FAR 28.102-2
    fitTo: price
    text: >-
      Over {bonds}, the performance and payment bonds must each cover **100% of the contract
      price**, so your limit has to cover the full job. A limit of 10% is not enough. If you
      are short, ask your agent about the SBA's bond guarantee, or subcontract to the winner.
    words: aggregate, exceed, full, entire, partial, max

  - id: bond-kinds
    title: Performance and payment bonds
    citation: FAR 28.102-1, 28.102-2
    fitTo: price
    text: >-
      A **performance bond** is a surety company's promise to the government that you will
      finish the work. A **payment bond** promises that you will pay your workers,
      subcontractors and suppliers. Construction over {bonds} needs both, each for 100% of the
      price (the Miller Act). You get them through a surety agent, after award. A bid bond is
      a third kind, which goes in with your bid.
    words: types, purpose

  - id: payment-protection
    title: Payment protection on mid-size jobs
    citation: FAR 28.102-1(b), 52.228-13
    fitTo: price
    text: >-
      Construction over {paymentProtection} and up to {bonds} needs payment protection for
      **100%** of the price, but no performance bond. The solicitation offers at least two of:
      a payment bond, an irrevocable letter of credit, an escrow, certificates of deposit or
      other deposited security. You supply one before starting, and it covers the job plus a
      year.
    words: tripartite, irrevocable, cd, alternative, bank

  - id: bid-guarantee
    title: The bid guarantee
    citation: FAR 28.101-1, 28.101-2
    fitTo: price
    text: >-
      A bid guarantee (usually a bid bond, SF 24) promises that you will sign and deliver
      bonds if you win. It is at least **{bidGuaranteePercent}% of your bid**, capped at
      {bidGuaranteeCap}, and goes in **with the bid**. It is required whenever a performance
      bond is, unless waived, and a solicitation can set it higher. The 5–10% of state and
      private work is not enough.
    words: penal, sum, county, city, maximum

  - id: guarantee-forms
    title: What counts as a bid guarantee
    citation: FAR 52.228-1, 28.101-1
    text: >-
      You can use a bid bond, a certified or **cashier's check**, a postal money order, an
      irrevocable letter of credit or certain US securities, for at least
      {bidGuaranteePercent}% of your bid. A personal or company check does not count. An
      agency may insist on a bid bond, so check the solicitation. Losing bidders get their
      checks back after opening.
    words: cashier, returned

  - id: guarantee-missing
    title: A missing bid guarantee
    citation: FAR 28.101-3, 28.101-4
    text: >-
      A missing or short guarantee gets a sealed bid **rejected** as nonresponsive, with only
      narrow waivers, and you cannot add it after the deadline. If bids are not due yet, send
      it now. The surety agent's signed, dated power of attorney must come with the bond; a
      copy is enough.
    words: poa, missing, afterwards, photocopy, scanned, seal, late

  - id: backing-out
    title: Winning and backing out
    citation: FAR 52.228-1
    sameOnEveryBid: true
    text: >-
      If you win and then fail to sign or deliver bonds (within 10 days, by default), the
      government can terminate you for **default**. You then owe the extra cost of hiring
      someone else, which it can draw from your bid guarantee. Talk to the contracting officer
      at once.
    words: quit, default, decline, busy, penalty, consequence, abandon, changed mind

  - id: bonds-due
    title: When bonds are due
    citation: FAR 28.102-1(c), 52.228-1
    text: >-
      Only the bid guarantee goes in with your bid. Performance and payment bonds are due
      **after award, before you start work**: within 10 days by default, or as block 12 of the
      SF 1442 says. You cannot start without them.

  - id: sureties
    title: Where to get a bond
    citation: FAR 28.202, 28.203-1
    sameOnEveryBid: true
    text: >-
      Go to a surety bond **agent** early: a first approval can take days to weeks. Expect
      questions on your finances, credit and past jobs. The company must be on the Treasury's
      approved list, **Circular 570**. A person can back a bond instead, by pledging eligible
      assets on SF 28. If you are new, ask the agent about the SBA's bond guarantee.
    words: broker, carrier, local, rated, authorized, issue, find, buy

  - id: sba-bond
    title: The SBA's bond guarantee
    citation: 13 CFR part 115
    sameOnEveryBid: true
    text: >-
      Try the **SBA Surety Bond Guarantee**. The SBA backs 80% or 90% of the surety's loss, so
      that it can accept newer firms. It covers contracts up to **{sbaBondGuarantee}** ($14
      million if a federal contracting officer certifies the need), with a short application
      up to $500,000. Apply through a participating agent. Bid bonds carry no SBA fee; final
      bonds cost 0.6% of the contract price.
    words: bankruptcy, score, rejected, refused, quickapp, increase, poor, young

  - id: bond-cost
    title: What bonds cost
    citation: FAR 52.232-5(g)
    sameOnEveryBid: true
    text: >-
      Premiums are commonly about 1–3% of the contract price; a bid bond usually costs little
      or nothing. Your agent gives the real figure. On request, the government **reimburses**
      performance and payment bond premiums in a progress payment, once you prove that you
      paid them. That money comes out of your contract price, so put it in your bid.
    words: ballpark, recover, recoup, expense, pocket, afford, eat

  - id: bond-not-insurance
    title: A bond is not insurance
    citation: FAR 28.102; general surety practice
    sameOnEveryBid: true
    text: >-
      A bond is **not insurance**, and you may need both. Insurance protects you; a bond
      protects the government and your suppliers. If the surety pays a claim or finishes your
      job, you must generally **repay** it, and owners usually sign a personal indemnity,
      which puts their own property at risk.
    words: indemnify, liable, policy, pays out

  - id: service-bonds
    title: Bonds on service contracts
    citation: FAR 28.103-1
    text: >-
      The bond rules for construction do not apply to **service** or supply contracts, such as
      routine maintenance. Those generally need no bonds at any price, though a solicitation
      can still ask. Repairs and replacements count as construction.
    words: annual, recurring, cleaning, supply

  - id: bond-increase
    title: Bonds when the price changes
    citation: FAR 28.102-2
    sameOnEveryBid: true
    text: >-
      The performance and payment bonds must cover **100%** of the price, so they **increase**
      when a modification raises it. Tell your surety agent, who adds the coverage and may
      charge more premium. Put that premium in your price for the change.
    words: rider, consent, change order, grew
