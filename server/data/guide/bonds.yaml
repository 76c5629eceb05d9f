checkedOn: '2027-01-06'
entries:
  - id: bonds-when
    fitTo: price
    title: When a job needs bonds
    citation: FAR 28.102-1, 28.102-2
    asks:
      - do I need a bond
      - do I have to be bonded to bid federal work
      - at what size job are bonds required
      - what bonds on a $90k job
      - any bonding on a small $10k repair
      - what is the Miller Act
      - bond threshold
      - bid is exactly $150k, need bonds
      - can I bid with no bonding
      - how big is the performance bond on $400k
    text: >-
      On construction, the contract price decides. **Over {bonds}:** a performance bond and
      a payment bond, each for **100%** of the price (the Miller Act). **Over
      {paymentProtection}, up to {bonds}:** payment protection only, such as a payment bond
      or a letter of credit. **{paymentProtection} or less:** no bond, unless the
      solicitation asks for one.

  - id: bond-capacity
    fitTo: price
    title: How much bonding capacity you need
    citation: FAR 28.102-2
    asks:
      - how much bonding capacity do I need
      - is 10 percent bonding enough
      - my bonding limit is $150k, can I bid a $500k job
      - what percent of the contract must the bond cover
      - does the bond cover the whole price
      - I can only bond part of the job
    text: >-
      Over {bonds}, the performance and payment bonds must each cover **100% of the contract
      price**, so your limit has to cover the full job. A limit of 10% is not enough. If you
      are short, ask your agent about the SBA's bond guarantee, or subcontract to the
      winner.

  - id: bond-kinds
    fitTo: price
    title: Performance and payment bonds
    citation: FAR 28.102-1, 28.102-2
    asks:
      - what is a performance bond
      - what is a payment bond
      - performance versus payment bond
      - why two bonds
      - what is a surety bond
      - kinds of bonds explained
    text: >-
      A **performance bond** promises the government that you will finish the work. A
      **payment bond** promises that you will pay your workers, subcontractors and
      suppliers. Construction over {bonds} needs both, each for 100% of the price. A bid
      bond is a third kind, which goes in with your bid.

  - id: payment-protection
    fitTo: price
    title: Payment protection on mid-size jobs
    citation: FAR 28.102-1(b), 52.228-13
    asks:
      - what is payment protection
      - alternatives to a payment bond
      - can I use a letter of credit instead of a bond
      - escrow or certificate of deposit in place of bonds
    text: >-
      Construction over {paymentProtection} and up to {bonds} needs payment protection for
      **100%** of the price, but no performance bond. The solicitation offers at least two
      of: a payment bond, an irrevocable letter of credit, an escrow, certificates of
      deposit or other deposited security. You supply one before starting, and it covers the
      job plus a year.

  - id: bid-guarantee
    fitTo: price
    title: The bid guarantee
    citation: FAR 28.101-1, 28.101-2
    asks:
      - what is a bid guarantee
      - how much is the bid bond
      - what percent is a bid bond
      - is a 5 percent bid bond enough like on state work
      - bid guarantee on a $500k bid
      - do I need a bid bond
      - is there a cap on the bid guarantee
    text: >-
      A bid guarantee (usually a bid bond, SF 24) promises that you will sign and deliver
      bonds if you win. It is at least **{bidGuaranteePercent}% of your bid**, capped at
      {bidGuaranteeCap}, and goes in **with the bid**. It is required whenever a performance
      bond is, unless waived. The 5–10% of state and private work is not enough.

  - id: guarantee-forms
    title: What counts as a bid guarantee
    citation: FAR 52.228-1, 28.101-1
    asks:
      - can I use a cashiers check for the bid bond
      - personal or company check as bid guarantee
      - money order instead of a bid bond
      - do I get my bid deposit back if I lose
    text: >-
      You can use a bid bond, a certified or **cashier's check**, a postal money order, an
      irrevocable letter of credit or certain US securities, for at least
      {bidGuaranteePercent}% of your bid. A personal or company check does not count. An
      agency may insist on a bid bond, so check the solicitation. Losing bidders get their
      checks back after opening.

  - id: guarantee-missing
    title: A missing bid guarantee
    citation: FAR 28.101-3, 28.101-4
    asks:
      - forgot to include the bid bond
      - can I send the bid bond later, after opening
      - bid bond was short
      - power of attorney with the bond, copy or original
    text: >-
      A missing or short guarantee gets a sealed bid **rejected** as nonresponsive, with
      only narrow waivers, and you cannot add it after the deadline. If bids are not due
      yet, send it now. The surety agent's signed, dated power of attorney must come with
      the bond; a copy is enough.

  - id: backing-out
    title: Winning and backing out
    citation: FAR 52.228-1
    asks:
      - what if I win and back out
      - won but cannot get the bonds
      - can I refuse to sign or walk away after award
      - turn down the job after winning
    text: >-
      If you win and then fail to sign or deliver bonds (within 10 days, by default), the
      government can terminate you for **default**. You then owe the extra cost of hiring
      someone else, which it can draw from your bid guarantee. Talk to the contracting
      officer at once.

  - id: bonds-due
    title: When bonds are due
    citation: FAR 28.102-1(c), 52.228-1
    asks:
      - when do I turn in the performance and payment bonds
      - are bonds due with the bid or after award
      - can I start work before the bonds are in
      - how many days to deliver bonds
    text: >-
      Only the bid guarantee goes in with your bid. Performance and payment bonds are due
      **after award, before you start work**: within 10 days by default, or as block 12 of
      the SF 1442 says. You cannot start without them.

  - id: sureties
    title: Where to get a bond
    citation: FAR 28.202, 28.203-1
    asks:
      - where do I get a bond
      - how do I get bonded
      - can I use any bonding company
      - does the surety have to be approved
      - Treasury list Circular 570
      - can a person be my individual surety
      - how long does getting bonded take
    text: >-
      Go to a surety bond agent early: a first approval can take days to weeks. The company
      must be on the Treasury's approved list, **Circular 570**. A person can back a bond
      instead, by pledging eligible assets on SF 28. If you are new, ask the agent about the
      SBA's bond guarantee.

  - id: sba-bond
    title: The SBA's bond guarantee
    citation: 13 CFR part 115
    asks:
      - surety turned me down
      - cannot get bonded, what are my options
      - bad credit or new company and denied a bond
      - SBA surety bond guarantee program
      - how big a contract does the SBA guarantee cover
      - what does the SBA bond program cost
    text: >-
      Try the **SBA Surety Bond Guarantee**. The SBA backs 80% or 90% of the surety's loss,
      so that it can accept newer firms. It covers contracts up to **{sbaBondGuarantee}**
      ($14 million if a federal contracting officer certifies the need), with a short
      application up to $500,000. Apply through a participating agent. Bid bonds carry no
      SBA fee; final bonds cost 0.6% of the contract price.

  - id: bond-cost
    title: What bonds cost
    citation: FAR 52.232-5(g)
    asks:
      - how much does a bond cost
      - bond premium rate
      - who pays for the bond
      - does the government reimburse the bond premium
      - should I put the bond cost in my bid
    text: >-
      Premiums are commonly about 1–3% of the contract price; your agent gives the real
      figure. On request, the government **reimburses** performance and payment bond
      premiums in a progress payment, once you prove that you paid them. That money comes
      out of your contract price, so put it in your bid.

  - id: bond-not-insurance
    title: A bond is not insurance
    citation: FAR 28.102; general surety practice
    asks:
      - is a bond the same as insurance
      - I have liability insurance, does that count as a bond
      - what if there is a claim on my bond
      - personal indemnity for the surety
    text: >-
      A bond is **not insurance**, and you may need both. Insurance protects you; a bond
      protects the government and your suppliers. If the surety pays a claim you must
      generally repay it, and owners usually sign a personal indemnity.

  - id: service-bonds
    title: Bonds on service contracts
    citation: FAR 28.103-1
    asks:
      - do service contracts need bonds
      - bond on a yearly maintenance contract
      - do construction bond rules apply to maintenance or supply work
    text: >-
      The bond rules for construction do not apply to **service** or supply contracts, such
      as routine maintenance. Those generally need no bonds at any price, though a
      solicitation can still ask. Repairs and replacements count as construction.
