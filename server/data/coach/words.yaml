# Words that carry no subject.
filler: >-
  a about actually again ago all already also am an and another any anybody anymore anyone anything
  anyway are arent as at be because been being bit both but by came can cant come comes could deal
  did didnt do does doesnt doing dont else even ever exactly explain for from get gets getting give
  go goes going gonna got gotta gotten had has have havent having he heard heck hell her here hes
  him his how hows i if ill im in into is isnt it its ive just keep keeps kind kinda know let like
  little lol look looking many may me mean meaning means might much must my need needed needs
  no not now of off oh on one ones only or our out please pls put quick really regarding right said
  same saw say saying says see seeing she should so some somebody someone something still stuff
  supposed sure tell than that thats the their them then there theres these they theyre thing things
  think this tho those though to too trying u um up ur us use using very wanna want wants was way we
  well were weve what whats when whens where wheres whether which while who whos why will with wont
  approx approximately basically beforehand dude honestly remind roughly sorry specifically
  abt bout cuz idk plz r
  wat wen wonder wondering wut would wtf yeah yet you your youre

# Each key stands for the slang, short forms and near synonyms after it.
same:
  government: govt, gov, feds, fed, federal, uncle sam, agency
  sam: sam gov, system for award management
  login: log in, logon, sign in, signin, login gov, password, two factor, 2fa
  register: sign up, signup, signed up, signing up, registration, enroll
  uei: unique entity id, unique entity identifier, unique entity, entity id, unique id
  ein: tin, tax id, taxpayer id, fein, employer id
  ssn: social security number, social security
  ko: contracting officer, contract officer, contract specialist, contracting guy, contracting lady, co, contracting office
  cor: contracting officers representative, cotr
  bidbond: bid bond, bid guarantee, bid guaranty, bid security, bid deposit, offer guarantee
  surety: bonding company, bond company, bond agent, bonding agent, bond guy, underwriter, bonding co, bond co, do i get bonded, do i get a bond, how to get bonded, how to get a bond
  capacity: bonding limit, bond limit, bonding line, bonding capacity, single job limit, my limit, our limit
  denied: turned me down, turned down, turned us down, declined, deny, wont bond, nobody will bond, no one will bond, cannot get bonded, cant get bonded, cant get a bond
  davisbacon: davis bacon, prevailing wage, prevailing rate, dba, dbra, union scale, scale wages, pay scale
  determination: wage determination, wage decision, wage sheet, wd
  sca: service contract act, scls, service contract labor standards
  maintenance: upkeep, pm contract, pm work, preventive, preventative, tune up, janitorial, mowing
  crew: my guys, our guys, workers, employees, men, staff, my people, my boys
  sub: subcontractor, subcontract, subcontracting, subbing, subbed, farm out
  prime: gc, general contractor, prime contractor
  job: project, gig
  bid: offer, proposal, bidder, bidding
  solicitation: listing, posting, opportunity
  sitevisit: site visit, walkthrough, walk through, walk thru, walkthru, job walk, site walk, pre bid meeting, prebid, pre bid conference, site tour, site inspection
  base: military base, air force base, afb, army post, navy base, fort, military installation, on post, garrison, barracks
  setaside: set aside, reserved
  veteran: vet, vets, ex military
  sdvosb: service disabled, disabled veteran, disabled vet, sdvo, sdv
  woman: women, female, wosb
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
  finish: complete, completion, wrap up
  submit: turn in, hand in, send in, send, sent
  deadline: due date, closing date, cutoff, cut off
  mistake: error, screwed up, messed up, goofed, miscalculated, fat fingered
  forgot: forget, left out, left off, omitted
  withdraw: pull my bid, pull out, take back, retract, cancel my bid
  backout: back out, backing out, walk away, bail
  win: won, got awarded, was awarded
  lost: lose, losing, didnt win, didnt get it
  pay: paid, paying
  cost: fee, charge, expensive
  reimburse: pay me back, pay back, paid back, refund, money back
  upfront: up front, down payment, money down, mobilization, percent down, half down, third down
  invoice: bill, billing, pay app
  retainage: retention, holdback, hold back, withhold
  ld: liquidated damages, lds, late fee, late charge
  american: usa, domestic, us made, america
  scam: legit, rip off, ripoff, phishing, bogus
  expire: lapse, run out, ran out, expiration
  mandatory: obligatory, compulsory
  biweekly: every two weeks, every 2 weeks, every other week, bi weekly, twice a month, semi monthly
  overtime: ot, time and a half
  fake: falsify, fudge, make up, made up, invent, pretend, phony
  spec: specification, specs
  drawing: plans, blueprints, prints
  llc: corporation, incorporated, incorporate
  proprietor: sole prop, sole proprietor, sole proprietorship, self employed
  pobox: po box, p o box, post office box
  conflict: disagree, contradict, dont match, do not match, doesnt match, mismatch
  stuck: stalled, taking forever, sitting
  reps: representations
  certification: cert, certs, certified, certify, certificate
  difference: vs, versus, diff, differ
  howlong: how long, how fast, how soon, how quick, how quickly, how many days, how many weeks, how much longer, how much time
  howmuch: how much
  percent: percentage, pct
  verbal: spoken, orally, over the phone, verbally
  everify: e verify
  ntp: notice to proceed
  scope: statement of work, sow, scope of work, pws
  not: no, dont, doesnt, didnt, cant, cannot, wont, isnt, havent, hasnt, arent
  micropurchase: micro purchase, purchase card, p card, pcard, gpc, government card, government credit card
  capability: cape statement, cap statement
  liability: gl, cgl
  insurance: coi
  price: my number, our number, pricing
  hour: hr, hrs, hourly
  year: yr, yrs
  week: wk, wks
  minute: min, mins
  business: biz
  without: w o
  lowest: cheapest
  reject: thrown out, throw out, tossed, disqualify, kicked out, dq
  estimate: igce, ige
  shouldbid: should i bid, should we bid, should i go for, should we go for, should i go after, should go for it, should bid this, should bid on
  solo: just me, by myself, only me, one man
  big: bigger, large, larger
  threshold: kick in
  nonunion: non union, open shop
  getpaid: get paid, got paid, be paid, pay me, pay us, paid me, paid us, my money, our money
  sf: standard form
  site: onsite, jobsite
  nogo: no go
  next: what now, now what, where do i start, where to start, where do i begin, to do to bid
  thanks: that helps
  summary: sum it up, sum up

# Kinds of thing, so that what is learned of one word holds for the rest of its kind.
kinds:
  abroad: imported, import, foreign, overseas, abroad, offshore, china, chinese, canada, canadian, mexico, mexican, japan, japanese, korea, korean, taiwan, vietnam, india, germany, german, italy, italian, thailand, europe, european, asia, asian, spain, brazil, brazilian, france, french, turkey, turkish, poland, russia, russian, malaysia, indonesia, cambodia, portugal, sweden, swedish, israel, chile, ukraine, england, australia, alibaba, out of the country
  kinswoman: wife, girlfriend, spouse, mom, mother, sister, daughter, aunt, grandma, fiancee, missus, old lady
  kinsman: buddy, friend, cousin, brother in law, brother, uncle, pal, father in law, dad, father, neighbor, grandpa, husband
  learner: kid, teenager, trainee, helper, apprentice, greenhorn, green, rookie, intern, student, learning, beginner, new guy, new hire, high school, stepson, nephew, gofer
  treat: gift, bottle, whiskey, bourbon, wine, steak, beer, donuts, coffee, lunch, dinner, tickets, ham, basket, golf, cigars, cookies, gift card, hunting trip, fishing trip, christmas, tip
  record: felony, dui, dwi, felon, conviction, convicted, arrested, misdemeanor, probation, parole, rap sheet, did time, criminal, warrant, priors, ex con
  official: inspector, cor, facility manager, facilities, building manager, site guy, government guy, engineer, colonel, sergeant, captain, ranger, postmaster, tenant, maintenance chief, superintendent of the park
  installation: base, fort, post, air station, navy yard, shipyard, depot, arsenal, garrison, barracks, hangar, armory, afb, camp
  checkpoint: gate, guard, checkpoint, visitor center, badge, pass, escort, real id, passport, mp
  federalSite: courthouse, post office, national park, forest service, dam, clinic, hospital, cemetery, ranger station, federal building, prison, coast guard, corps, national guard, border station
  trade: roof, roofer, reroof, hvac, plumber, plumbing, electrical, electrician, paint, painter, fence, fencing, floor, flooring, weld, welder, concrete, carpenter, mason, drywall, paving, landscaping, handyman, flatwork, remodel
  material: steel, rebar, lumber, plywood, pipe, wire, copper, shingle, tile, membrane, fastener, screw, bolt, fixture, panel, valve, pump, unit, compressor, cement, conduit, mesh, fabric, carpet, aluminum, material, fitting
  decay: rot, rotten, rotted, mold, termite, rust, rusted, corroded, asbestos, soaked, crumbling, buried, rock, sinkhole, groundwater, contaminated, water damage, unmarked
  uncover: tore off, tear off, pulled up, opened up, dug, dig, trench, demo, uncovered, underneath, behind the wall, cut into, ripped out, excavating
  weather: rain, snow, storm, hurricane, blizzard, flood, freeze, ice, wind, weather, tornado, monsoon, wildfire, hail, cold
  carrier: fedex, ups, usps, courier, overnight, postmark, mailed, outbox, bounced, traffic, flat tire
  caller: called me, calling, phoned, robocall, voicemail, salesman, telemarketer, cold call, mailer, postcard, flyer, text says, email says, got an email, got a letter
  served: army, navy, marine, marines, air force, served, deployed, iraq, afghanistan, combat, dd 214, disability rating, discharged, tours, purple heart
  benefit: health insurance, medical, dental, 401 k, pension, retirement, vacation, pto, benefits
  homeWork: residential, homeowner, houses, homes, private, commercial, builders, apartments
  newcomer: newbie, noob, brand new, new to, never done, first time, clueless, from scratch, no idea, get started, get into, break into, just starting
  sneak: without getting caught, get caught, nobody checks, no one will know, who would know, wont notice, nobody notices, off the books, under the table, on paper, make it look, look the other way, hide, fake, phony, bogus, forge, photoshop, doctor, backdate, falsify, fudge, pretend, lie, invent, make up, dummy
  lawful: legal, legally, illegal, allowed, legit, legitimate, honest, honestly, right way, against the rules, by the book, above board, in trouble, penalty, lawful, properly, really, truly
  newSubject: unrelated, different question, different thing, another question, another thing, separate question, new question, btw, by the way, anyway, switching gears, moving on, one more thing, on another job, other job, never mind, side note
  refersBack: that one, those, them, for that, for it, about that, with that, do it, do that, get one, get it, on that, of that
  pastime: football, baseball, basketball, nfl, nba, hockey, playoffs, super bowl, movie, song, recipe, restaurant, joke, poem, vacation spot, fishing, bitcoin, crypto, stock market, election, lottery, netflix, dog, cat, birthday, tacos, pizza, bbq
  money: usd, bucks, dollars, cash, money, dime, penny, funds
  weeksAgo: weeks ago, months ago, days ago, month ago, last month, since last, still no, still waiting, still nothing, still havent, crickets
