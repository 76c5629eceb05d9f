# Questions that a bid's own fields and facts answer. A question, or one clause of it, counts as one
# of these only when nearly all of its words appear in that topic, so narrower ones go to the documents.
deadline: >-
  when is the bid due | what is the deadline | what time and date are quotes due | how many days
  left to bid | how long do I have to submit or respond | when does it close | is it still open | is
  it too late | last day | when is it due | due date | when do they need my price by | when is the
  last day to bid | when is bid opening | how much time is left | how long do I have to get it in |
  when does it have to be in | when do bids close | is there still time to bid | by when do I have
  to reply or answer | has it closed or expired already | how many days remain | what time does
  bidding end
scope: >-
  what is the work | what is the scope of work | what is this job about | summarize this bid | what
  do they want done | summary or overview in plain english | what work is involved or included |
  describe the project | what would I be doing | give me the gist or short version | what kind of
  work is it | what does the job entail | break it down for me | tldr | give me a rundown or recap |
  what are they asking for | what needs doing | sum it up | explain it simply | what are the main
  tasks | what is the government buying
value: >-
  how big is this job | how much is it worth | what is the budget | estimated value or magnitude |
  dollar size or price range of the contract | how much does it pay | what is the value | what is
  the ballpark size | what size job is it | what do they expect to spend | is there a range | how
  much is this contract | how many dollars are we talking | what is the government estimate for it |
  what is the contract amount
place: >-
  where is the site | where is the job site |
  where is the job | location or address of the work site | how far away is it | how many miles to
  drive | where is it located | place of performance | what city or town is it in | what is the
  address | how close is it to me | is it near me | where is the work | what state is it in | which
  base or building is it at | what is the distance | is it local
contact: >-
  who do I contact | who is the contracting officer | point of contact name, email or phone number |
  who do I call or talk to | poc | who is the contact | what is their email address or phone number
  | who do I ask | who is handling or running it | how do I reach them | what is the phone number |
  what is the buyer's email | what is the contracting officer's email | who is in charge | who do I
  contact with questions
siteVisit: >-
  is there a site visit | when and where is the site visit | is the site visit mandatory or optional
  | do I have to attend the site visit | site visit date and time | can I see or visit the site
  first | missed or skip the site visit | when is the site visit | did I miss the site visit | is
  the site visit required | can I go look at it | can I go see the building | can I walk, tour or
  inspect the site | can I come out and measure | is there a showing or meeting before bids
questionsDue: >-
  when are questions due | deadline or last day to ask questions | can I still submit a question |
  where do I email questions | when are RFIs due | is it too late to ask questions | question cutoff
  | how long do I have to ask questions
performance: >-
  how long do I have to finish the work | period of performance | how many calendar days to complete
  the job | how long is the contract | duration or timeline | how much time to get it done | what is
  the POP | how many days do they give to do the work | how long to knock it out | when does the
  work have to be done | what is the completion date | how long will the job last | how many months
  is it | how long is the schedule | when must it be finished
bonds: >-
  do I need a bond for this | are performance and payment bonds required | what bonding does this
  job require | is my bonding capacity enough | how much bond if I bid $1 | bonding requirements |
  do I need to be bonded | will my $1 bonding cover this | do I have enough bonding | what kind of
  bonds | is it a bonded job | can I bond this | is a bond required | do I need a surety | is
  payment protection required | what size bond
bidGuarantee: >-
  do I need a bid bond | how much is the bid guarantee | is a bid guarantee required | what percent
  bid bond if I bid $1
wages: >-
  is this prevailing wage | does Davis-Bacon apply | what wages do I have to pay my crew | which
  wage rules apply | is certified payroll required | is there a wage determination | service
  contract act | do I have to pay prevailing wage | is it a Davis-Bacon job | do I pay scale | are
  there special wage requirements | is it a wage job
liquidatedDamages: >-
  are there liquidated damages | what if I finish late | how much is the penalty per day for running
  late | what happens if I run behind | what is the liquidated damages rate or amount | is there a
  late penalty | do they fine or charge me for being late | is there a daily charge for going over
forms: >-
  which forms do I need | what forms do I fill out, sign and return | what paperwork is required |
  what documents do I submit or include with my bid | which forms do I send | what goes in my bid
  package | what paperwork do they want back | what do I have to turn in | what do I sign | what has
  to be in my bid | which standard form is it | what do I include in the packet
submission: >-
  how do I submit my bid | where do I send my quote | can I email my bid | who do I send it to |
  mail, upload or deliver the bid | how do I turn it in | how do they want the bid submitted | what
  email do I send my bid to | where does the bid go | where do I mail or drop off my bid | is it
  submitted online through a portal | do they take bids by email or hard copy
eligibility: >-
  is this a set-aside | can I bid on this | am I eligible | do I qualify | who is allowed to bid |
  is it small business only | do I need a certification | is it veteran, woman owned, 8(a) or
  HUBZone only | who can bid | is it open to everyone | can I bid if I am not a veteran | can I bid
  now | can a regular small business go for this | do I need to be SDVOSB | is it restricted | who
  is it reserved for | is it only for minorities, women or veterans | can my company bid | am I
  allowed to bid | what is the set-aside type
listing: >-
  what agency is this | who is the customer | what is the solicitation number | when was it posted |
  what is the NAICS code | which NAICS is this under
amendments: >-
  are there any amendments | has anything changed | what changed | was it updated or extended | did
  they push back or move the bid due date | was the deadline extended | is there a new or revised
  version | any news or modifications
nextSteps: >-
  what is next | what should I do next | what are my next steps | how do I bid on this | what do I
  do first | checklist | can I make it in time with my SAM registration | am I ready | what now |
  what are the steps | I am not registered yet, can I make it | what is my first move or step | what
  is the plan | how do I go after or apply for it | what is on my to-do list | walk me through
  bidding it
fit: >-
  should I bid on this | is this a good fit for me | is it worth bidding | what did my scorecard say
  | why is it a no-go | any red flags, risks or catches | what should I watch out for | is it worth
  my time | is it a go | is it too big for me | anything I should worry about | any gotchas,
  concerns or deal breakers | would you bid it | is it right for me | is this a good job for my crew
  | can a small shop like mine handle it | any problems or reasons to pass | is it worth going after
documents: >-
  which documents have you read | what files or attachments are there | did you read the attachments
