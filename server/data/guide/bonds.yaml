checkedOn: '2027-01-06'
entries:
  - id: bonds-when
    title: When a job needs bonds
    citation: FAR 28.102-1, 28.102-2
    fitTo: price
    text: >-
      On construction, the contract price decides. **Over {bonds}:** a performance bond and a
      payment bond, each for **100%** of the price (the Miller Act). **Over {paymentProtection}, up
      to {bonds}:** payment protection only, such as a payment bond or a letter of credit.
      **{paymentProtection} or less:** no bond, unless the solicitation asks for one.
    asks: >-
      do I need a bond | do I have to be bonded to bid federal work | at what size job are bonds
      required | what bonds on a $90k job | any bonding on a small $10k repair | what is the Miller
      Act | bond threshold | bid is exactly $150k, need bonds | can I bid with no bonding | how big
      is the performance bond on $400k | do I have to bond a $60k job | will they make me get a bond
      | need a bond for $200k | what is the biggest job that I can do without a bond | at what price
      do bonds start | bonds on a job of $100k to $250k | do I need a performance bond at $120k |
      are there jobs that need no bond | what bonds do I tell my agent that I need for $300k | is
      bonding required on every job | is $140k under the bond limit | the job is $200k, what do I
      need for bonds | does the bond rule go by my price or their range
    words: >-
      unbonded, under, below, exempt, minimum, kick, trigger, avoid, requirement

  - id: bond-capacity
    title: How much bonding capacity you need
    citation: FAR 28.102-2
    fitTo: price
    text: >-
      Over {bonds}, the performance and payment bonds must each cover **100% of the contract
      price**, so your limit has to cover the full job. A limit of 10% is not enough. If you are
      short, ask your agent about the SBA's bond guarantee, or subcontract to the winner.
    asks: >-
      how much bonding capacity do I need | is 10 percent bonding enough | my bonding limit is
      $150k, can I bid a $500k job | what percent of the contract must the bond cover | does the
      bond cover the whole price | I can only bond part of the job | is my bonding capacity enough
      for a $300k job | the job is bigger than my bonding limit | the scorecard says 10 percent
      capacity | I can bond $100k, how big a job can I bid | is the performance bond 100 percent |
      the surety will only go to $100k and the job is $300k | my agent can only get us $200k single
      | do I only need to bond 10 percent of the job
    words: >-
      aggregate, exceed, full, entire, partial, max

  - id: bond-kinds
    title: Performance and payment bonds
    citation: FAR 28.102-1, 28.102-2
    fitTo: price
    text: >-
      A **performance bond** promises the government that you will finish the work. A **payment
      bond** promises that you will pay your workers, subcontractors and suppliers. Construction
      over {bonds} needs both, each for 100% of the price, and they grow if the price does. A bid
      bond is a third kind, which goes in with your bid.
    asks: >-
      what is a performance bond | what is a payment bond | performance versus payment bond | why
      two bonds | what is a surety bond | kinds of bonds explained | do I need both bonds | what
      does the payment bond protect | how do bonds work | what does bonded mean | does the bond go
      up with a change order
    words: >-
      types, purpose

  - id: payment-protection
    title: Payment protection on mid-size jobs
    citation: FAR 28.102-1(b), 52.228-13
    fitTo: price
    text: >-
      Construction over {paymentProtection} and up to {bonds} needs payment protection for **100%**
      of the price, but no performance bond. The solicitation offers at least two of: a payment
      bond, an irrevocable letter of credit, an escrow, certificates of deposit or other deposited
      security. You supply one before starting, and it covers the job plus a year.
    asks: >-
      what is payment protection | alternatives to a payment bond | can I use a letter of credit
      instead of a bond | escrow or certificate of deposit in place of bonds | what can I use
      instead of a bond | can I put up cash or collateral in place of a bond | what is an ILC
    words: >-
      tripartite, irrevocable, cd, alternative, bank

  - id: bid-guarantee
    title: The bid guarantee
    citation: FAR 28.101-1, 28.101-2
    fitTo: price
    text: >-
      A bid guarantee (usually a bid bond, SF 24) promises that you will sign and deliver bonds if
      you win. It is at least **{bidGuaranteePercent}% of your bid**, capped at {bidGuaranteeCap},
      and goes in **with the bid**. It is required whenever a performance bond is, unless waived,
      and a solicitation can set it higher. The 5–10% of state and private work is not enough.
    asks: >-
      what is a bid guarantee | how much is the bid bond | what percent is a bid bond | is a 5
      percent bid bond enough like on state work | bid guarantee on a $500k bid | do I need a bid
      bond | is there a cap on the bid guarantee | bid bond amount on $200k | is the bid bond 10 or
      20 percent | how do I calculate the bid bond | bid bond versus performance bond | do I need a
      bid bond on a small $50k job | when is a bid bond required
    words: >-
      penal, sum, county, city, maximum

  - id: guarantee-forms
    title: What counts as a bid guarantee
    citation: FAR 52.228-1, 28.101-1
    text: >-
      You can use a bid bond, a certified or **cashier's check**, a postal money order, an
      irrevocable letter of credit or certain US securities, for at least {bidGuaranteePercent}% of
      your bid. A personal or company check does not count. An agency may insist on a bid bond, so
      check the solicitation. Losing bidders get their checks back after opening.
    asks: >-
      can I use a cashiers check for the bid bond | personal or company check as bid guarantee |
      money order instead of a bid bond | do I get my bid deposit back if I lose | will they take a
      check instead of a bid bond | certified or bank check for the guarantee | cash or a letter of
      credit as the bid guarantee | alternative to a bid bond | can I put up a certified check | I
      have no surety yet, what else works as the guarantee
    words: >-
      cashier, returned

  - id: guarantee-missing
    title: A missing bid guarantee
    citation: FAR 28.101-3, 28.101-4
    text: >-
      A missing or short guarantee gets a sealed bid **rejected** as nonresponsive, with only narrow
      waivers, and you cannot add it after the deadline. If bids are not due yet, send it now. The
      surety agent's signed, dated power of attorney must come with the bond; a copy is enough.
    asks: >-
      forgot to include the bid bond | can I send the bid bond later, after opening | bid bond was
      short | power of attorney with the bond, copy or original | submitted without the bid bond |
      what if I have no bid bond at opening | bid bond will not be ready in time | bid bond for the
      wrong amount | my bid bond was less than they wanted, can I fix it | will they reject me over
      the bid bond | left the bid bond out of the envelope
    words: >-
      poa, missing, afterwards, photocopy, scanned, seal, late

  - id: backing-out
    title: Winning and backing out
    citation: FAR 52.228-1
    sameOnEveryBid: true
    text: >-
      If you win and then fail to sign or deliver bonds (within 10 days, by default), the government
      can terminate you for **default**. You then owe the extra cost of hiring someone else, which
      it can draw from your bid guarantee. Talk to the contracting officer at once.
    asks: >-
      what if I win and back out | won but cannot get the bonds | can I refuse to sign or walk away
      after award | turn down the job after winning | won but do not want the job anymore | can I
      get out of it after I win | what if I cannot do the job after award | do I forfeit the bid
      bond | I am low bidder but cannot do the job | took other work and cannot take the award
    words: >-
      quit, default, decline, busy, penalty, consequence, abandon, changed mind

  - id: bonds-due
    title: When bonds are due
    citation: FAR 28.102-1(c), 52.228-1
    text: >-
      Only the bid guarantee goes in with your bid. Performance and payment bonds are due **after
      award, before you start work**: within 10 days by default, or as block 12 of the SF 1442 says.
      You cannot start without them.
    asks: >-
      when do I turn in the performance and payment bonds | are bonds due with the bid or after
      award | can I start work before the bonds are in | how many days to deliver bonds | do I have
      to buy the performance bond just to bid | do I need the bonds before I win

  - id: sureties
    title: Where to get a bond
    citation: FAR 28.202, 28.203-1
    sameOnEveryBid: true
    text: >-
      Go to a surety bond agent early: a first approval can take days to weeks. The company must be
      on the Treasury's approved list, **Circular 570**. A person can back a bond instead, by
      pledging eligible assets on SF 28. If you are new, ask the agent about the SBA's bond
      guarantee.
    asks: >-
      where do I get a bond | how do I get bonded | can I use any bonding company | does the surety
      have to be approved | Treasury list Circular 570 | can a person be my individual surety | how
      long does getting bonded take | who can write a federal bond | can my insurance agent write
      the bond | is my bonding company acceptable | what is a T-listed surety | what does a surety
      need from me | will they accept a bond from my surety
    words: >-
      broker, carrier, local, rated, authorized, issue, find, buy

  - id: sba-bond
    title: The SBA's bond guarantee
    citation: 13 CFR part 115
    sameOnEveryBid: true
    text: >-
      Try the **SBA Surety Bond Guarantee**. The SBA backs 80% or 90% of the surety's loss, so that
      it can accept newer firms. It covers contracts up to **{sbaBondGuarantee}** ($14 million if a
      federal contracting officer certifies the need), with a short application up to $500,000.
      Apply through a participating agent. Bid bonds carry no SBA fee; final bonds cost 0.6% of the
      contract price.
    asks: >-
      surety turned me down | cannot get bonded, what are my options | bad credit or new company and
      denied a bond | SBA surety bond guarantee program | how big a contract does the SBA guarantee
      cover | what does the SBA bond program cost | is there a program to help me get bonded | no
      one will write me a bond | can I get bonded with bad credit | how do I raise my bonding limit
      | how do I apply for the SBA bond program | SBA bond limit | new company with no financials,
      how do I get a bond | need a bond but do not qualify
    words: >-
      bankruptcy, score, rejected, refused, quickapp, increase, poor, young

  - id: bond-cost
    title: What bonds cost
    citation: FAR 52.232-5(g)
    sameOnEveryBid: true
    text: >-
      Premiums are commonly about 1–3% of the contract price; a bid bond usually costs little or
      nothing. Your agent gives the real figure. On request, the government **reimburses**
      performance and payment bond premiums in a progress payment, once you prove that you paid
      them. That money comes out of your contract price, so put it in your bid.
    asks: >-
      how much does a bond cost | bond premium rate | who pays for the bond | does the government
      reimburse the bond premium | should I put the bond cost in my bid | what does bonding run |
      price of a bond on a $300k job | what will the surety charge me | does a bid bond cost
      anything | can I bill them for the bond
    words: >-
      ballpark, recover, recoup, expense, pocket, afford, eat

  - id: bond-not-insurance
    title: A bond is not insurance
    citation: FAR 28.102; general surety practice
    sameOnEveryBid: true
    text: >-
      A bond is **not insurance** in the usual sense, and you may need both. Insurance protects you;
      a bond protects the government and your suppliers. If the surety pays a claim you must
      generally repay it, and owners usually sign a personal indemnity.
    asks: >-
      is a bond the same as insurance | I have liability insurance, does that count as a bond | what
      if there is a claim on my bond | personal indemnity for the surety | I am insured, does that
      mean bonded | bond versus insurance | do I have to repay the surety | can the surety take my
      house
    words: >-
      indemnify, liable, policy, pays out

  - id: service-bonds
    title: Bonds on service contracts
    citation: FAR 28.103-1
    text: >-
      The bond rules for construction do not apply to **service** or supply contracts, such as
      routine maintenance. Those generally need no bonds at any price, though a solicitation can
      still ask. Repairs and replacements count as construction.
    asks: >-
      do service contracts need bonds | bond on a yearly maintenance contract | do construction bond
      rules apply to maintenance or supply work | bond on a $200k service contract | do I need a
      bond for maintenance work
    words: >-
      annual, recurring, cleaning, supply
