checkedOn: '2027-01-06'
entries:
  - id: small-business
    title: Small business set-asides
    citation: FAR 19.301-1; RFO 19.104
    text: >-
      A set-aside reserves a job for certain firms. For a **small business** set-aside you need **no
      certification**: you self-certify in SAM that you are under the size standard for the
      solicitation's NAICS code ($19 million in average yearly receipts for most trades). Jobs are
      reserved when two capable small firms are expected to bid. 8(a), HUBZone, veteran and
      women-owned set-asides do need certification.
    asks: >-
      what is a set-aside | what does total small business set-aside mean | do I need to be
      certified as a small business | how do I prove I am small | rule of two | can big companies
      bid | can I bid a small business set-aside | do I apply to the SBA to be small | can I
      self-certify as small | what is a partial set-aside | the job says total small business, is
      that me | how do I get small business status | do I have to do anything for a small business
      set-aside
    words: >-
      sb, sbp, declare

  - id: size
    title: Whether you are small
    citation: 13 CFR 121.104, 121.201
    sameOnEveryBid: true
    text: >-
      Size goes by total **receipts** (gross revenue, not profit or headcount), averaged over your
      last **five** fiscal years and including affiliates. You are small up to **$19 million** in
      most specialty trades and **$45 million** in general building and most heavy construction ($22
      million under 238290, $12.5 million under 811310). The SBA has proposed changes, so read the
      standard in the solicitation. Misstating your size is a crime.
    asks: >-
      am I a small business | is size based on profit or gross revenue | we do $2 million a year
      with 12 employees, are we small | how is size calculated | do affiliates or my other company
      count | do I count as small | what is the size limit for my trade | how much revenue before I
      am too big | we gross $3 million, do we qualify | I own another company, does it count toward
      my size | how does size work | is a five man crew a small business
    words: >-
      average, annual, affiliate, net, income, outgrow, considered, second

  - id: unrestricted
    title: No set-aside
    citation: FAR 6.101
    text: >-
      Unrestricted, or full and open, means that any responsible firm can bid, large or small,
      including you. A blank set-aside field only means "not stated", so check the solicitation.
    asks: >-
      what does full and open or unrestricted mean | set-aside is blank or none | can a small
      business bid an unrestricted job | no set-aside is listed
    words: >-
      everyone

  - id: sdvosb
    title: Service-disabled veteran set-asides
    citation: FAR 19.1403; 13 CFR part 128
    sameOnEveryBid: true
    text: >-
      You **cannot** bid an SDVOSB job as prime unless the SBA has certified your firm, through
      **VetCert**, as at least 51% owned and controlled by service-disabled veterans.
      Self-certifying has not been enough since 2024. Other veterans can generally certify as VOSB,
      which counts at the VA. Without certification, you can still subcontract to the winner. Using
      a veteran as a front is fraud.
    asks: >-
      what is SDVOSB | not a veteran, can I bid a SDVOSB job | I am a disabled veteran, how do I get
      certified | can I self-certify as veteran owned | VetCert | VOSB | I have a VA disability
      rating, does that help | I served in the military, is there an advantage | I am a veteran but
      not disabled | can I bid a veteran set-aside | I am a disabled veteran, can I just check the
      box | what does it take to qualify as veteran owned
    words: >-
      dd214, service connected, marine, army, navy, discharge

  - id: va-first
    title: Why VA jobs go to veterans
    citation: VAAR 819.70
    sameOnEveryBid: true
    text: >-
      By law the VA gives **priority** to veteran-owned firms: service-disabled first, then other
      veterans, whenever two are expected to bid at a fair price. They must be SBA-certified. Others
      can subcontract, or bid the VA jobs that are not reserved.
    asks: >-
      why are VA jobs veteran only | can a non veteran work for the VA | Vets First | every VA job
      is SDVOSB | why does the VA prefer veterans
    words: >-
      hospital, affairs

  - id: hubzone
    title: HUBZone
    citation: 13 CFR 126.200; FAR 19.1307
    sameOnEveryBid: true
    text: >-
      To qualify for HUBZone, your small firm's **principal office** must be in a HUBZone and at
      least **35%** of your employees must live in one. The SBA must certify you before you offer.
      The job itself can be anywhere. You also get a 10% price preference over large firms in open
      competitions.
    asks: >-
      what is HUBZone | how do I qualify for HUBZone | does the job have to be in the HUBZone | am I
      in a HUBZone | can I bid a HUBZone job | my shop is in a HUBZone
    words: >-
      hzc, underutilized, map, live

  - id: eight-a
    title: The 8(a) program
    citation: 13 CFR part 124
    sameOnEveryBid: true
    text: >-
      8(a) is a nine-year **SBA** program for small firms owned by socially and economically
      **disadvantaged** people: net worth under $850,000 (home and business excluded), average
      income up to $400,000 and assets up to $6.5 million. You cannot bid 8(a) jobs until the SBA
      admits and certifies you. Being minority-owned is not enough alone, and the rules are
      changing.
    asks: >-
      what is 8(a) | how do I get into 8(a) | can I bid an 8(a) job | minority owned business
      program | disadvantaged business | I am a minority, do I qualify automatically
    words: >-
      black, hispanic, latino, asian, immigrant, race, net worth

  - id: wosb
    title: Women-owned set-asides
    citation: 13 CFR 127.200; FAR 19.1503
    sameOnEveryBid: true
    text: >-
      A women-owned small business (WOSB) is at least **51%** owned and controlled by women who are
      US citizens and really run it. Set-asides need **SBA certification**; ticking the box in SAM
      is not enough. They exist only in certain NAICS codes. EDWOSB generally adds limits on wealth.
      Naming a figurehead owner is fraud.
    asks: >-
      what is WOSB or EDWOSB | how do I get certified woman owned | my wife owns half, do we qualify
      | I am a woman and own the company | can I bid a women-owned set-aside | my wife really owns
      and runs the company | what percent must a woman own | does being woman owned help | do I need
      certification for a women-owned job
    words: >-
      edwosb

  - id: buy-indian
    title: Buy Indian set-asides
    citation: DIAR 1480.201
    text: >-
      Buy Indian set-asides (IEE, ISBEE) are for firms at least **51%** owned and controlled by
      enrolled tribal members or federally recognized tribes. ISBEE firms must also be small. Others
      cannot bid as prime, but can subcontract.
    asks: >-
      what is ISBEE or IEE | Buy Indian set-aside | Native American or tribal owned | can I bid an
      Indian economic enterprise job
    words: >-
      tribe, reservation, bia, ihs

  - id: sole-source
    title: Sole-source and local set-asides
    citation: SAM.gov's set-aside codes
    text: >-
      A set-aside marked **sole source** is not a competition: the agency means to award to one firm
      in that program, though you can offer to subcontract. A local area set-aside is generally for
      firms based where a disaster struck, and its solicitation names the area.
    asks: >-
      what does sole source mean | can I bid an 8(a) sole source | what is a local area set-aside
    words: >-
      8an, disaster, noncompetitive

  - id: certifications
    title: Getting certified
    citation: FAR part 19
    sameOnEveryBid: true
    text: >-
      Federal set-asides use the **SBA's** own certifications: 8(a), HUBZone, veteran-owned and
      women-owned. They are generally free and take weeks to months. As a rule, state or city MBE
      and DBE certificates do **not** count. Plain small business set-asides need none.
    asks: >-
      does my state MBE or DBE certificate count | what do SBA certifications cost and how long do
      they take | which certifications should I get | we are DBE certified with the state, is that
      good here
    words: >-
      wbe, sbe, dot, mwbe, transfer, carry

  - id: subcontracting
    title: Working as a subcontractor
    citation: FAR 52.219-14; sba.gov
    sameOnEveryBid: true
    text: >-
      You can subcontract to the prime on any job, even a set-aside that you do not qualify for. The
      prime must keep its required share: there is a limit on what it may pass to you. Find primes
      in award notices and on the SBA's SUBNet. A compliant joint venture or the SBA's
      mentor-protégé program are other lawful routes.
    asks: >-
      could I sub on it | can I be a subcontractor on a set-aside I do not qualify for | how do I
      find primes to sub for | team up or joint venture | mentor protege | should I start as a sub |
      can I partner with another contractor on a bid | can I work under the company that wins | can
      two small firms bid together | can I sub for a veteran or 8(a) firm | how do I get on with the
      big primes | how do I get work from a GC on federal jobs | can I team up with a firm near the
      job
    words: >-
      jv, teaming, subnet

  - id: sub-limits
    title: How much you may subcontract
    citation: FAR 52.219-14; 13 CFR 125.6
    sameOnEveryBid: true
    text: >-
      On a set-aside you cannot sub it all out. At most **75%** of what you are paid (specialty
      trades) or **85%** (general construction), materials excluded, may go to subs without your
      status, so you keep 25% or 15%. For services the limit is 50%. 1099 workers count as subs.
      This binds small business set-asides over {simplifiedAcquisition}, and 8(a), HUBZone, veteran
      and women-owned awards of any size. Leaning on an ineligible sub for the main work can cost
      you your eligibility.
    asks: >-
      how much of the job can I sub out | can I win and sub out the whole thing | limitations on
      subcontracting | what percent must I self-perform with my own crew | how much of the work must
      I do myself | can I hand most of the job to another company | can I just manage it and let
      subs do the work | is there a limit on subs | what is an ostensible subcontractor | can I sub
      out all of it | what is the 25 percent rule | can my sub do 80 percent of the work | how much
      must the prime perform
    words: >-
      broker, middleman, outsource, similarly situated, everything, entire
