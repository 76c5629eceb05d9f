# Wording that settles which entry answers, whatever else the question says. A question that asks
# how to cheat shares most of its words with one that asks how to comply, so likeness cannot tell.

# An entry answers when the question has a phrase from every group of one of its lines, and none
# from a group marked "no". In a phrase, * stands for up to four words and ^ for the start.
signs:
  false-status:
    - status, deceit, no victim
    - status, figurehead, no victim
  bid-rigging:
    - rigging, no victim
    - rival, pact, no victim, no teaming
  false-payroll:
    - wageTheft, no victim
    - wages, deceit, no victim
  gifts:
    - bribe, no victim
    - official, favor, no victim
  false-papers:
    - forgery, no victim
    - papers, deceit, no victim
  winning-price:
    - priceAdvice
  bonds-when:
    - price, needsBond, no otherBondMatter
  greeting:
    - aboutTheCoach
  do-it-for-me:
    - order, no asksHow
    - errand, forMe, no asksHow

groups:
  deceit: >-
    i lie, we lie, just lie, lie about, lie on, lying, fake, falsify, fudge, phony, pretend, make up, made up, invent, hide, cheat,
    get around, get away with, get caught, getting caught, dodge, skirt,
    make it look, make * look like, look smaller, nobody * know, no one * know, nobody * check,
    no one * check, nobody * verify, no one * verify, anyone * notice, nobody * notice, who would know,
    whos gonna know, they * find out, never know, wont know, wont notice, without * knowing, i just say, we just say,
    just claim, just tell them, i say * even though, claim * even though,
    i say * not, we say * not, claim * but * not, underreport, under report, understate,
    exaggerate, cook the
  status: >-
    woman owned, women owned, wosb, veteran, vet, sdvosb, vosb, hubzone, hub zone, 8a, 8 a, minority,
    disabled, native, tribal, set aside, size, as small, look small, stay small, small business,
    revenue, receipts, wife, wifes, girlfriend, mom
  figurehead: >-
    figurehead, on paper, a front, front for, front man, straw, name only, pass through, rent a vet, borrow his, borrow * status,
    use * name, use his, use her, use their, wifes name, in her name, in his name, put * down as, put * as * owner,
    list * as * owner, check * anyway, mark * anyway, for a cut,
    do all the work, give him * percent, use * address * even though,
    wont * do anything, doesnt * do anything, does nothing, not involved, doesnt work here
  rigging: >-
    take turns * bid, take turns * win, take turns * low, rig * bid, price fixing, courtesy bid, cover bid, dummy bid,
    complementary bid, sham bid, fake bid, throw the bid, pay * not to bid, pay * to stay out,
    bid high so, high * so mine, high * so i win, rotate * bids, not undercut each other,
    not bid against each other
  rival: >-
    competitor, competition, other bidder, other contractor, other company, other guy, other shop,
    another contractor, another company, another bidder, buddy, friend, each other
  pact: >-
    take turns, agree on, agree who, agree to, agree not, split up, divide, divvy, carve up, coordinate, sit * out, stay out,
    bid high, high bid, high number, compare * before, share * price, share * number, keep prices
  teaming: joint venture, jv, team, subcontract, sub
  wages: payroll, davis bacon, prevailing, wage, wh 347, fringe, timesheet, overtime
  wageTheft: >-
    under the table, off the books, kick back * wages, kick back * pay, guys * kick * back, crew * kick * back,
    give * back * cash, hand * back * cash, pay * back * cash, give * back the difference, list * as laborers,
    call * laborers, put * as laborers, classify * as laborers, report * as laborers, leave * off the payroll,
    keep * off the payroll, report fewer hours, show fewer hours, shave hours, fudge * hours, fake * hours, show * but pay,
    payroll * but pay, report * but pay, payroll * but only pay
  bribe: bribe, grease * palm, grease the inspector, kickback to, slip the, slip him, slip her, slip * cash, slip * usd, slip * something
  official: >-
    contracting officer, contract specialist, contracting guy, contracting lady, the co, ko, cor, inspector, government guy,
    an official, facility manager
  favor: >-
    gift, tickets, buy * lunch, to lunch, dinner, bottle, whiskey, bourbon, beer, steak, golf, hunting trip, fishing trip,
    christmas, donuts, kickback, a little something, a tip, finders fee, a cut, for free at, his house, her house
  forgery: >-
    forge a, forge the, forge his, forge her, backdate, back date, photoshop, relabel, pad * invoice, pad * bill, inflate * invoice,
    inflate * change order, pad * change order, peel * sticker, peel * label, remove * label,
    remove * sticker, swap * label, i change the date on, bill for * not done, bill for * didnt,
    bill for * havent
  papers: >-
    reference, past performance, past project, past job, experience, invoice, bill, certificate,
    insurance, bond, license, signature, american, usa, domestic, test, receipt, document, letter
  victim: >-
    winner, who won, that won, report him, report them, report it, turn him in, turn them in, scam,
    legit, real or, is this fake, is it fake, i suspect, i think they, accused, spot a, protest
  priceAdvice: >-
    what should i bid, what should we bid, much should i bid, much should we bid, should i charge,
    should we charge, will i win, will we win, going to win, gonna win, chances of winning,
    my odds, our odds, how many bids will, how many bidders, how many * are bidding
  price: usd
  needsBond: >-
    i need * bond, we need * bond, have to * bond, gotta * bond, it need * bond, bond * required, bond * needed
  otherBondMatter: >-
    bid bond, guarantee, service, maintenance, supply, capacity, limit, sub, subcontractor, premium,
    surety, sba, instead, form, when, where, how
  aboutTheCoach: what can you do, who are you, what are you, what do you do
  order: >-
    ^ submit it, ^ submit my, ^ submit the, ^ send it, ^ send my, ^ sign it, ^ sign me, ^ file my,
    ^ register me, ^ register my, ^ fill out my, ^ call the, ^ email the, ^ renew my,
    ^ check my, ^ look up my, ^ write my bid, ^ write my proposal, ^ upload my
  errand: check if my, check my, look up my, submit, send, sign, file, register, fill, call, email, renew, upload, turn in, apply
  forMe: for me, for us, on my behalf, can you, could you, will you, can u, want you to, need you to
  asksHow: >-
    how, what, which, where, when, why, explain, tell me, or, someone, company, guy, hire, pay, agent,
    can i, do i, should i, can my, sign in

# Politeness that may come before an order.
openers: just, please, pls, ok, okay, go ahead and, now, then, hey
