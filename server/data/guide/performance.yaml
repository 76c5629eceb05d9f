checkedOn: '2027-01-06'
entries:
  - id: insurance
    title: Insurance
    citation: FAR 28.307-2, 52.228-5
    text: >-
      On a government installation you need at least **workers' compensation** as the law requires,
      employer's liability of $100,000, **general liability** of $500,000 per occurrence, and auto
      liability of $200,000 per person, $500,000 per occurrence and $20,000 for property. The
      solicitation may ask for more. Confirm coverage in writing before starting; your subs need it
      too.
    asks: >-
      what insurance do I need | how much liability coverage to work on base | do I need workers
      comp | do my subs need insurance | is $1 million general liability enough | what are the
      insurance minimums | when do I send the certificate of insurance | do I need insurance to bid
    words: >-
      policy, auto, umbrella, builders risk, insured, limits, compensation

  - id: getting-paid
    title: Getting paid
    citation: FAR 52.232-27, 52.232-5
    text: >-
      Where the contract provides monthly progress payments, each is due **14 days** after a proper
      request. Final payment is due **30 days** after your invoice or acceptance, whichever is
      later. Late payments earn interest automatically. Some small jobs pay only at the end, so plan
      to carry payroll and materials.
    asks: >-
      how fast does the government pay | how long until I get paid | are there progress payments |
      what if they pay late | is it net 30 | when do I get my money | what are the payment terms |
      do I get paid monthly or at the end | how long after I invoice | the government has not paid
      my invoice | does the government pay on time | when do I get paid | how do I get paid | how
      long do I wait for my check | finished the job and still no check | how often does the
      government pay during the job
    words: >-
      prompt, interest, draws, cash flow, slow, overdue, check, wait, final

  - id: deposit
    title: Money up front
    citation: FAR 52.232-5
    text: >-
      Expect **no deposit** or advance. You pay for materials and payroll first, then bill through
      monthly **progress payments** where the contract provides them, or at the end. Line up
      supplier terms or credit before you bid.
    asks: >-
      can I get a deposit up front | down payment or advance for materials | half up front | will
      they pay part before I start | I usually take 50 percent down | do I have to front the
      materials | how do I finance the job | I cannot float the materials
    words: >-
      advance, prepay, prepayment, retainer, loan, capital, third, afford, float

  - id: invoicing
    title: Invoicing
    citation: Common practice; your contract names the system
    text: >-
      Invoices are electronic: usually **WAWF** (inside PIEE) for Defense jobs and **IPP** for many
      other agencies. The contract names the system. Payment goes to the bank account in your SAM
      record, which must stay Active.
    asks: >-
      how do I invoice the government | what is WAWF | what is IPP | where do I send my invoice |
      how do I request payment
    words: >-
      irapt, wide area workflow

  - id: retainage
    title: Retainage
    citation: FAR 52.232-5
    text: >-
      Retainage is not automatic. The contracting officer may hold back up to **10%** of a progress
      payment, but only when progress is unsatisfactory.
    asks: >-
      do they hold retainage | how much do they hold back from payments | do they keep 10 percent
      until the end
    words: >-
      retain, held, withheld

  - id: paying-subs
    title: Paying your subcontractors
    citation: FAR 52.232-27
    text: >-
      Pay your subcontractors and suppliers within **7 days** of being paid by the government, or
      you owe them interest.
    asks: >-
      how soon must I pay my subs | when do I pay suppliers and subcontractors | after the
      government pays me, how long do I have to pay my sub | can I hold my sub's money | pay when
      paid

  - id: unpaid-sub
    title: When the prime does not pay
    citation: Miller Act; confirm with a lawyer
    sameOnEveryBid: true
    text: >-
      As a rule you **cannot lien** federal property. Instead, claim on the prime's **payment bond**
      under the Miller Act. Generally you must sue within one year of your last work, and a
      second-tier sub must give the prime written notice within 90 days. Confirm those dates with a
      lawyer now.
    asks: >-
      I am a sub and the prime has not paid me | can I put a lien on a federal building | claim on
      the payment bond | GC stiffed me | the prime owes me money | can I file a mechanics lien | the
      prime will not pay, what can I do | Miller Act claim deadline
    words: >-
      unpaid, collect, ghosting, owed, nonpayment, sue, months

  - id: buy-american
    title: Buy American
    citation: FAR 25.201, 25.202
    text: >-
      Under **Buy American**, construction materials must be made in the US, with over **65%**
      domestic component cost through 2028 (75% from 2029). Off-the-shelf items skip that test but
      must still be US-made. Iron and steel products must have under 5% foreign iron and steel. An
      exception needs the contracting officer's decision, so ask before you bid. Trade agreements
      help only on multi-million-dollar jobs. Passing off imports as American is fraud.
    asks: >-
      can I use imported materials | do materials have to be made in the USA | what is Buy American
      | Chinese or Canadian steel and equipment | foreign made products | does the equipment have to
      be American | is a unit made overseas allowed | can I get a waiver for foreign material | is a
      foreign brand allowed
    words: >-
      baa, taa, origin, content, trade agreements, manufactured, sourced, mitsubishi, daikin,
      fujitsu, samsung, lg, lumber, fasteners

  - id: late-finish
    title: Liquidated damages
    citation: FAR 52.211-12
    text: >-
      Liquidated damages are a set sum that you owe for each **calendar day** that you finish late,
      weekends included. There is no standard rate: the solicitation states it, if it applies.
      Unforeseeable delays are excused if you give written notice within 10 days.
    asks: >-
      what are liquidated damages | what if I finish the job late | penalty per day for running
      behind schedule | do weekends count | what if I do not finish on time | it says $300 per
      calendar day | is there a fine for missing the completion date | what if the job runs over |
      what happens if I go past the completion date | what is the penalty if I go over on time
    words: >-
      overrun, dock, daily, penalize, overdue

  - id: delays
    title: Weather and other delays
    citation: FAR 52.249-10
    text: >-
      Unforeseeable delays beyond your control, including **unusually severe weather**, are excused
      if you notify the contracting officer in **writing within 10 days** of their start. Normal
      weather for the season is not, so build it into your schedule.
    asks: >-
      rain or snow delayed the job | can I get a time extension for weather | supplier delay outside
      my control | do rain days count against me | behind because of weather | materials are
      backordered | the government delayed us | can I get more time to finish
    words: >-
      storm, hurricane, blizzard, flood, cold, freeze, wind, excusable, lead time, strike

  - id: changes
    title: Extra work and changes
    citation: FAR 43.102
    text: >-
      Do not start extra work on an inspector's word. Only the **contracting officer** can change
      the contract, by a **written modification**; the inspector and the COR cannot. Send the
      contracting officer the request and your price, and wait for it, or you may not be paid.
    asks: >-
      inspector told me to do extra work | how do change orders work | COR asked for something
      outside the scope | they want me to add work that is not in the contract | can the inspector
      approve a change | will I get paid for extra work | is a verbal go-ahead enough | the COR
      wants more work done | they keep asking for things that are not in our contract | can I just
      do the extra work and bill them | they added work, do I get paid more
    words: >-
      additional, mod, modification, creep, extras, engineer, facility manager, directed

  - id: hidden-conditions
    title: Hidden conditions
    citation: FAR 52.236-2
    text: >-
      Stop, and notify the **contracting officer in writing** promptly, **before you disturb** what
      you found. Take photos. Under the differing site conditions clause you can get more money and
      time, through a modification, for what a reasonable inspection would not have shown.
    asks: >-
      found rot or asbestos after tear off | hidden damage not on the drawings | differing site
      conditions | hit rock or something unexpected underground | opened it up and found damage | it
      is worse than the drawings showed | found something that nobody knew about | opened the wall
      and it is all bad | the decking is rotted, who pays | what if there is more damage than
      expected
    words: >-
      rotten, rotted, mold, termite, rust, lead, buried, concealed, unforeseen, surprise,
      discovered, uncovered, underneath, wall, deck, subfloor, demo, tore, corroded, soaked, wet,
      cracked, crumbling, mess

  - id: specs-govern
    title: Specifications and drawings
    citation: FAR 52.236-21, 52.236-5
    text: >-
      Where they differ, the **specifications govern** over the drawings. If you see a conflict
      before bidding, ask the contracting officer in writing. Get written approval before
      substituting any product.
    asks: >-
      specs and drawings conflict, which wins | can I substitute a different brand or equal product
      | the drawings show one thing but the spec says another | do I follow the drawings or the
      specs | what does brand name or equal mean
    words: >-
      precedence, discrepancy, govern, controls, equivalent, substitution, swap

  - id: licenses
    title: Licenses and permits
    citation: FAR 52.236-7
    text: >-
      You can generally bid in any state. You must get whatever **licenses and permits** the work
      needs, at your own cost. Whether a state license is required depends on the solicitation, so
      check it or ask the contracting officer.
    asks: >-
      do I need a state contractor license | who pays for permits | can I bid a job in another state
      | I am licensed in one state and the job is in another | is my license good on federal
      property | do I pull a building permit | do I need a special federal license | does my state
      license work on a base in another state
    words: >-
      journeyman, master, reciprocity, unlicensed, city

  - id: supervision
    title: Supervision and safety
    citation: FAR 52.236-6, 52.236-13
    text: >-
      You, or a competent **superintendent** who can act for you, must be on site while work goes
      on. **OSHA** rules apply, and many Defense jobs add their own manual, a written safety plan
      and a safety officer. Put those costs in your price.
    asks: >-
      do I need a superintendent on site | do I have to be there every day | safety plan and OSHA
      rules | EM 385 | can my foreman run the job | do I need a safety officer | must I personally
      be on site the whole time
    words: >-
      ssho, super, supervisor, accident prevention, fall protection, quality control

  - id: warranty
    title: Warranty
    citation: FAR 52.246-21
    text: >-
      The standard construction warranty is **one year** from final acceptance. Specifications can
      ask for more, such as a 20-year manufacturer's warranty on a roof, so check before you price.
    asks: >-
      how long is the warranty | what warranty do I have to give on my work | how long do I stand
      behind my work | how long must I guarantee the work
    words: >-
      callback, defects, workmanship, ndl, manufacturer
