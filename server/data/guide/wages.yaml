checkedOn: '2027-01-06'
entries:
  - id: davis-bacon
    title: Davis-Bacon wages
    citation: FAR 22.403-1, 52.222-6
    line: constructionWages
    text: >-
      Davis-Bacon applies to federal construction, alteration and repair, painting included, **over
      {constructionWages}**. You must pay on-site workers at least the local prevailing wage in the
      solicitation's wage determination (base rate plus fringe), pay them **weekly**, and send
      certified payroll. Post the determination and poster WH-1321 on site. Price the job at those
      rates.
    asks: >-
      what is Davis-Bacon | do I have to pay prevailing wage | does prevailing wage apply on a small
      $5k job | can I pay my crew their normal rate | construction wage rate requirements | is
      painting covered by Davis-Bacon | what must I post on site | can I pay my guys what I pay now
      | do I have to pay more on a federal job | when does Davis-Bacon kick in | what do I have to
      pay my crew | is there a minimum job size for prevailing wage | is it prevailing wage on a
      repair | what wages apply to a roof replacement | what dollar amount triggers Davis-Bacon |
      the job is only $3k, do wage rules apply
    words: >-
      regular, usual, hour, poster, 1321, threshold, wages, labor

  - id: wage-rates
    title: Finding the wage rate
    citation: FAR 52.222-6
    text: >-
      I can't give a wage rate from memory, because rates differ by county, kind of construction and
      date. Use the **wage determination** attached to the solicitation, or look it up on SAM.gov.
      Find each worker's classification and add the base rate and the fringe: that total is the
      least you may pay.
    asks: >-
      what is the wage rate for my trade in my county | how much per hour do I pay an electrician or
      laborer | where do I find the wage determination | what is a wage determination | exact
      Davis-Bacon hourly rate today | federal contractor minimum wage | what is the prevailing wage
      for a roofer here | where do I look up what to pay my crew | how do I read the wage
      determination | which wage determination applies
    words: >-
      journeyman, current, heavy, highway, residential

  - id: independent-workers
    title: 1099 workers
    citation: FAR 52.222-6
    sameOnEveryBid: true
    text: >-
      Davis-Bacon **still applies**, regardless of what you call a worker. Anyone doing labor on the
      site, 1099 or W-2, must get at least the prevailing wage and fringe every week, and must
      appear on the certified payroll.
    asks: >-
      my crew is 1099, does Davis-Bacon apply | independent contractors and prevailing wage | day
      labor, temps or piece rate workers | can I use 1099 guys | do 1099s go on the certified
      payroll | can I pay by the square or a day rate | if I call my workers subcontractors do the
      wage rules apply
    words: >-
      freelance, w2, staffing, piecework

  - id: certified-payroll
    title: Certified payroll
    citation: FAR 52.222-8
    text: >-
      Certified payroll is a **weekly** report to the contracting officer of each worker's
      classification, hours and pay, with a signed Statement of Compliance. Form **WH-347** (revised
      in January 2025) is an optional format, but the report itself is required, generally within 7
      days of payday. Leave off full Social Security numbers and home addresses. You answer for your
      subs' payrolls too. Keep the records for 3 years after the work. A false payroll can bring
      criminal prosecution.
    asks: >-
      what is certified payroll | how often do I send payroll reports | do I have to use WH-347 |
      what is form WH-347 | statement of compliance | how long do I keep payroll records | social
      security numbers on the payroll report | what paperwork comes with Davis-Bacon | how do I
      report wages | when is certified payroll due | do I send a payroll for a week with no work |
      how do I fill out the WH-347 | who gets the certified payroll | do I have to send in payroll
    words: >-
      timesheet, reporting, prove, software, lcptracker, file

  - id: weekly-pay
    title: Paying weekly
    citation: FAR 52.222-6
    text: >-
      On a Davis-Bacon job you must pay site workers **at least weekly**. Every two weeks is not
      allowed, so change your payroll for this job. You also send a certified payroll for every week
      worked.
    asks: >-
      can I pay my crew every two weeks | we run payroll biweekly or monthly | how often must I pay
      workers | do I have to pay weekly | payday is the 1st and 15th | can I keep my pay schedule |
      must I pay every week | does Davis-Bacon make me pay weekly
    words: >-
      paycheck, semimonthly, frequency, cycle, period

  - id: fringe
    title: Fringe benefits
    citation: FAR 52.222-6
    text: >-
      Fringe is the hourly benefit amount listed beside each base rate. You can pay it as real
      benefits, as **cash** on the paycheck, or as a mix, so long as base plus fringe reaches the
      wage determination's total for every hour on site.
    asks: >-
      what is fringe | can I pay the fringe in cash | we offer no benefits or health insurance |
      does health insurance count toward the fringe | what is the second number beside the wage rate
      | is fringe on top of the base rate | the wage determination shows two numbers | rate plus
      fringe
    words: >-
      401k, pension, vacation, welfare, retirement, column

  - id: union
    title: Unions
    citation: FAR 52.222-6
    text: >-
      You do **not** generally have to be a union shop. You must pay the prevailing wage and fringe
      in the wage determination, which may match union scale. Check the solicitation for a project
      labor agreement.
    asks: >-
      do we have to be union | can a non-union open shop bid | is prevailing wage union only | do I
      have to hire union labor or join one
    words: >-
      nonunion, merit, pla, dues, hall

  - id: owner-wages
    title: Owners who work on site
    citation: FAR 52.222-6; confirm with the Labor Department
    sameOnEveryBid: true
    text: >-
      An **owner** of 20% or more who actively manages the business is generally exempt from the
      wage rate, but confirm that with the contracting officer. Expect to send the weekly certified
      payroll anyway, listing yourself as owner. Everyone else on site, family included, gets the
      full rate.
    asks: >-
      I am the owner and work on the job myself, do I pay myself prevailing wage | one man shop with
      no employees, certified payroll | owner operator exempt | do wage rules apply to me as the
      owner | it is just me doing the work | do I list myself on the certified payroll | does my
      family get prevailing wage | sole proprietor with no employees, do I send certified payroll |
      do I pay myself Davis-Bacon when I work alongside my crew
    words: >-
      solo, partner, tools, alone, son

  - id: apprentices
    title: Apprentices and helpers
    citation: FAR 52.222-9
    text: >-
      Only apprentices in a **registered** apprenticeship program may be paid less. A helper or
      trainee who is not in one must get the full rate and fringe for the classification of work
      that they do.
    asks: >-
      can I pay my helper less | apprentice rate | new guy or trainee at lower pay | can I pay
      someone who is learning less | does my helper get the full rate | can I use apprentices | what
      do I pay a helper on a Davis-Bacon job
    words: >-
      green, kid, student, summer, rookie, unskilled, ratio, teenager

  - id: service-wages
    title: Service contract wages
    citation: FAR 22.1002-1; DFARS 222.402-70
    line: serviceWages
    text: >-
      Routine maintenance is service work, under the **Service Contract Act** (Service Contract
      Labor Standards) when the contract is over {serviceWages}. It has its own wage determination
      and fringe, and generally no weekly certified payroll. Repairs and replacements are
      construction, under Davis-Bacon, and one contract can carry both. See which determination is
      attached.
    asks: >-
      what is the Service Contract Act | is maintenance Davis-Bacon or something else | filter
      changes, inspections and routine upkeep wages | service versus construction wage rules | which
      wages apply on a maintenance contract | Service Contract Act versus Davis-Bacon | certified
      payroll on a service contract
    words: >-
      cleaning, recurring, calls

  - id: overtime
    title: Overtime
    citation: FAR 52.222-4, 22.305
    text: >-
      Overtime is **1.5 times** the base rate after **40 hours** in a week. The contract clause
      appears in jobs over {overtime}, but ordinary federal and state overtime law still applies
      below that.
    asks: >-
      do I pay overtime | time and a half after 8 hours or 40 | can we work four tens | my crew will
      work 50 hours a week | is fringe paid on overtime | extra pay for weekends or long days | how
      is overtime figured with Davis-Bacon
    words: >-
      45, 60, saturday, double, shift

  - id: wage-coverage
    title: Who and what the wage rules cover
    citation: FAR 52.222-11, 22.402, 52.222-6(c)
    text: >-
      The wage rules flow down to every **subcontractor**, and as prime you are responsible for
      their payrolls. They cover work on the site, not work in your permanent shop. If a
      classification is missing from the determination, ask the contracting officer to add it on
      **SF 1444**.
    asks: >-
      do my subs have to pay prevailing wage | is shop fabrication time off site covered | my trade
      classification is missing from the wage determination | SF 1444 conformance | am I responsible
      if my sub underpays his crew | does prevailing wage apply in my shop | is drive time covered |
      my job class is not listed | my trade is not on the wage determination | there is no rate
      listed for my classification
    words: >-
      fab, prefab, offsite, travel, liable, hook

  - id: e-verify
    title: E-Verify
    citation: FAR 22.1803
    line: eVerify
    text: >-
      Contracts over {eVerify} carry the **E-Verify** clause, unless the work lasts under 120 days.
      Everyone you employ must be authorized to work in the US in any case, and bases run their own
      checks.
    asks: >-
      do I need E-Verify | immigration status or citizenship of my workers | undocumented workers |
      my guys have no papers | do my workers have to be citizens
    words: >-
      visa, green card, immigrant, illegal, i9, daca, authorized, itin
