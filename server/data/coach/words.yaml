# Words that carry no subject.
filler: >-
  a about actually again ago all already also am an and another any anybody anymore anyone anything
  anyway are arent as at be because been being bit both but by came can cant come comes could deal
  did didnt do does doesnt doing dont else even ever exactly explain for from get gets getting give
  go goes going gonna got gotta gotten had has have havent having he heard heck hell her here hes
  him his how hows i if ill im in into is isnt it its ive just keep keeps kind kinda know let like
  little lol look looking many may me mean meaning means might much must my myself need needed needs
  no not now of off oh on one ones only or our out please pls put quick really regarding right said
  same saw say saying says see seeing she should so some somebody someone something still stuff
  supposed sure tell than that thats the their them then there theres these they theyre thing things
  think this tho those though to too trying u um up ur us use using very wanna want wants was way we
  well were weve what whats when whens where wheres whether which while who whos why will with wont
  would wtf yeah yet you your youre

# Subjects of work. They say little about which rule is being asked about.
trades: >-
  roof roofer hvac plumber plumbing electrical electrician paint painter fence fencing floor flooring
  weld welder concrete carpet shingle boiler chiller gutter sidewalk reroof

# Each key stands for the slang, short forms and near synonyms after it.
same:
  government: govt, gov, feds, fed, federal, uncle sam, agency
  sam: sam gov, system for award management
  login: log in, logon, sign in, signin, login gov, password, two factor, 2fa
  register: sign up, signup, signed up, signing up, registration, enroll
  uei: unique entity id, unique entity identifier, unique entity, entity id, unique id
  ein: tin, tax id, taxpayer id, fein, employer id
  ssn: social security number, social security
  officer: contracting officer, contract officer, contract specialist, ko, co, contracting office
  cor: contracting officers representative, cotr
  bidbond: bid bond, bid guarantee, bid guaranty, bid security, bid deposit, offer guarantee
  surety: bonding company, bond company, bond agent, bonding agent, bond guy, underwriter
  capacity: bonding limit, bond limit, bonding line, bonding capacity, single job limit
  denied: turned me down, turned down, turned us down, declined, deny, wont bond, nobody will bond, no one will bond, cannot get bonded, cant get bonded, cant get a bond
  davisbacon: davis bacon, prevailing wage, prevailing rate, dba, dbra, union scale, scale wages
  determination: wage determination, wage decision, wage sheet, wd
  sca: service contract act, scls, service contract labor standards
  maintenance: upkeep, pm, pms, preventive, preventative, tune up, servicing, janitorial, mowing
  crew: guys, workers, employees, men, staff, hands
  sub: subcontractor, subcontract, subcontracting, subbing, subbed, farm out
  prime: gc, general contractor, prime contractor
  job: project, gig
  bid: offer, proposal, bidder, bidding
  solicitation: listing, posting, opportunity
  sitevisit: site visit, walkthrough, walk through, walk thru, walkthru, job walk, site walk, pre bid meeting, prebid, pre bid conference, site tour, site inspection, showing
  base: military base, air force base, afb, army post, navy base, fort, military installation
  setaside: set aside, reserved
  veteran: vet, vets, ex military
  sdvosb: service disabled, disabled veteran, disabled vet, sdvo, sdv
  woman: women, female, wosb, lady
  wife: girlfriend, spouse, mom, mother, sister, daughter
  buddy: friend, cousin, brother in law, brother, uncle, pal
  competitor: competition, other bidders, other guy, other guys, other contractor, other company, rival
  hubzone: hub zone
  8a: 8 a, eight a
  revenue: receipts, gross, sales, turnover
  sourcessought: sources sought, source sought, rfi, request for information
  presolicitation: pre solicitation, presol, pre sol
  ifb: invitation for bid
  rfp: request for proposal
  rfq: request for quote, request for quotation
  quote: quotation
  magnitude: price range, dollar range, value range
  amendment: addendum, addenda, amend
  block: box, boxes, field
  fill: complete, filling
  submit: turn in, hand in, send in, send, sent
  deadline: due date, closing date, cutoff, cut off
  mistake: error, screwed up, messed up, goofed, miscalculated, fat fingered
  forgot: forget, left out, left off, omitted
  withdraw: pull my bid, pull out, take back, retract, cancel my bid
  backout: back out, backing out, walk away, bail
  win: won, winning, awarded
  lost: lose, losing, didnt win, didnt get it
  pay: paid, paying
  cost: fee, charge, expensive
  reimburse: pay me back, pay back, paid back, refund, money back
  upfront: up front, down payment, money down, mobilization
  invoice: bill, billing, pay app
  retainage: retention, holdback, hold back, withhold
  ld: liquidated damages, lds, late fee, late charge
  imported: foreign, overseas, chinese, china, canadian, canada, mexico, mexican, japanese, korean
  american: usa, domestic, us made, america
  scam: legit, rip off, ripoff, phishing, bogus
  expire: lapse, run out, ran out, expiration
  mandatory: required, obligatory
  biweekly: every two weeks, every 2 weeks, every other week, bi weekly, twice a month
  overtime: ot, time and a half
  fake: falsify, fudge, make up, made up, invent, pretend, phony, fabricate, doctor
  gift: present, bottle, whiskey, bourbon, steak, beer, donuts
  spec: specification, specs
  drawing: plans, blueprints, prints
  llc: corporation, incorporated, incorporate
  proprietor: sole prop, sole proprietor, sole proprietorship, self employed
  pobox: po box, p o box, post office box
  conflict: disagree, contradict, dont match, do not match, doesnt match, mismatch
  stuck: stalled, taking forever, sitting
  reps: representations
  certification: cert, certs, certified, certify, certificate
  difference: vs, versus, diff
  howlong: how long, how fast, how soon, how quick, how quickly, how many days, how many weeks
  howmuch: how much
  percent: percentage, pct
  verbal: spoken, orally, over the phone, verbally
  everify: e verify
  ntp: notice to proceed
  scope: statement of work, sow, scope of work, pws
