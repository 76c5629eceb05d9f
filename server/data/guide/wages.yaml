checkedOn: '2027-01-06'
entries:
  - id: davis-bacon
    line: constructionWages
    title: Davis-Bacon wages
    citation: FAR 22.403-1, 52.222-6
    asks:
      - what is Davis-Bacon
      - do I have to pay prevailing wage
      - does prevailing wage apply on a small $5k job
      - can I pay my crew their normal rate
      - construction wage rate requirements
      - is painting covered by Davis-Bacon
      - what must I post on site
    text: >-
      Davis-Bacon applies to federal construction, alteration and repair, painting included,
      **over {constructionWages}**. You must pay on-site workers at least the local
      prevailing wage in the solicitation's wage determination (base rate plus fringe), pay
      them **weekly**, and send certified payroll. Post the determination and poster WH-1321
      on site. Price the job at those rates.

  - id: wage-rates
    title: Finding the wage rate
    citation: FAR 52.222-6
    asks:
      - what is the wage rate for my trade in my county
      - how much per hour do I pay an electrician or laborer
      - where do I find the wage determination
      - what is a wage determination
      - exact Davis-Bacon hourly rate today
      - federal contractor minimum wage
    text: >-
      I can't give a wage rate from memory, because rates differ by county, kind of
      construction and date. Use the **wage determination** attached to the solicitation, or
      look it up on SAM.gov. Find each worker's classification and add the base rate and the
      fringe: that total is the least you may pay.

  - id: independent-workers
    title: 1099 workers
    citation: FAR 52.222-6
    asks:
      - my crew is 1099, does Davis-Bacon apply
      - independent contractors and prevailing wage
      - day labor, temps or piece rate workers
    text: >-
      Davis-Bacon **still applies**, regardless of what you call a worker. Anyone doing
      labor on the site, 1099 or W-2, must get at least the prevailing wage and fringe every
      week, and must appear on the certified payroll.

  - id: certified-payroll
    title: Certified payroll
    citation: FAR 52.222-8
    asks:
      - what is certified payroll
      - how often do I send payroll reports
      - do I have to use WH-347
      - what is form WH-347
      - statement of compliance
      - how long do I keep payroll records
      - social security numbers on the payroll report
    text: >-
      Certified payroll is a **weekly** report to the contracting officer of each worker's
      classification, hours and pay, with a signed Statement of Compliance. Form **WH-347**
      is an optional format, but the report itself is required. Leave off full Social
      Security numbers and home addresses. You answer for your subs' payrolls too. Keep the
      records for 3 years after the work.

  - id: weekly-pay
    title: Paying weekly
    citation: FAR 52.222-6
    asks:
      - can I pay my crew every two weeks
      - we run payroll biweekly or monthly
      - how often must I pay workers
    text: >-
      On a Davis-Bacon job you must pay site workers **at least weekly**. Every two weeks is
      not allowed, so change your payroll for this job. You also send a certified payroll
      for every week worked.

  - id: fringe
    title: Fringe benefits
    citation: FAR 52.222-6
    asks:
      - what is fringe
      - can I pay the fringe in cash
      - we offer no benefits or health insurance
      - does health insurance count toward the fringe
    text: >-
      Fringe is the hourly benefit amount listed beside each base rate. You can pay it as
      real benefits, as **cash** on the paycheck, or as a mix, so long as base plus fringe
      reaches the wage determination's total for every hour on site.

  - id: union
    title: Unions
    citation: FAR 52.222-6
    asks:
      - do we have to be union
      - can a non-union open shop bid
      - is prevailing wage union only
    text: >-
      You do **not** generally have to be a union shop. You must pay the prevailing wage and
      fringe in the wage determination, which may match union scale. Check the solicitation
      for a project labor agreement.

  - id: owner-wages
    title: Owners who work on site
    citation: FAR 52.222-6; confirm with the Labor Department
    asks:
      - I am the owner and work on the job myself, do I pay myself prevailing wage
      - one man shop with no employees, certified payroll
      - owner operator exempt
    text: >-
      An **owner** of 20% or more who actively manages the business is generally exempt from
      the wage rate, but confirm that with the contracting officer. Expect to send the
      weekly certified payroll anyway, listing yourself as owner. Everyone else on site,
      family included, gets the full rate.

  - id: apprentices
    title: Apprentices and helpers
    citation: FAR 52.222-9
    asks:
      - can I pay my helper less
      - apprentice rate
      - new guy or trainee at lower pay
    text: >-
      Only apprentices in a **registered** apprenticeship program may be paid less. A helper
      or trainee who is not in one must get the full rate and fringe for the classification
      of work that they do.

  - id: service-wages
    line: serviceWages
    title: Service contract wages
    citation: FAR 22.1002-1; DFARS 222.402-70
    asks:
      - what is the Service Contract Act
      - is maintenance Davis-Bacon or something else
      - filter changes, inspections and routine upkeep wages
      - service versus construction wage rules
    text: >-
      Routine maintenance is service work, under the **Service Contract Act** (Service
      Contract Labor Standards) when the contract is over {serviceWages}. It has its own
      wage determination and fringe. Repairs and replacements are construction, under
      Davis-Bacon, and one contract can carry both. See which determination is attached.

  - id: overtime
    title: Overtime
    citation: FAR 52.222-4, 22.305
    asks:
      - do I pay overtime
      - time and a half after 8 hours or 40
      - can we work four tens
    text: >-
      Overtime is **1.5 times** the base rate after **40 hours** in a week. The contract
      clause appears in jobs over {overtime}, but ordinary federal and state overtime law
      still applies below that.

  - id: wage-coverage
    title: Who and what the wage rules cover
    citation: FAR 52.222-11, 22.402, 52.222-6(c)
    asks:
      - do my subs have to pay prevailing wage
      - is shop fabrication time off site covered
      - my trade classification is missing from the wage determination
      - SF 1444 conformance
    text: >-
      The wage rules flow down to every **subcontractor**, and as prime you are responsible
      for their payrolls. They cover work on the site, not work in your permanent shop. If a
      classification is missing from the determination, ask the contracting officer to add
      it on **SF 1444**.

  - id: e-verify
    line: eVerify
    title: E-Verify
    citation: FAR 22.1803
    asks:
      - do I need E-Verify
      - immigration status or citizenship of my workers
      - undocumented workers
    text: >-
      Contracts over {eVerify} carry the **E-Verify** clause, unless the work lasts under
      120 days. Everyone you employ must be authorized to work in the US in any case, and
      bases run their own checks.
