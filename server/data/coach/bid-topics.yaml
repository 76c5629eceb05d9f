# Questions that a bid's own fields and facts answer. A question, or one clause of it, counts as one
# of these only when nearly all of its words appear in that topic, so narrower ones go to the documents.
deadline: >-
  when is the bid due | what is the deadline | what time and date are quotes due | how many days
  left to bid | how long do I have to submit or respond | when does it close | is it still open | is
  it too late | last day | when is it due | due date | when do they need my price by | when is the
  last day to bid | when is bid opening | how much time is left
scope: >-
  what is the work |
  what is the scope of work | what is this job about | summarize this bid | what do they want done |
  summary or overview in plain english | what work is involved or included | describe the project |
  what would I be doing | give me the gist or short version | what kind of work is it | what does
  the job entail | break it down for me | tldr
value: >-
  how big is this job | how much is it worth | what is the budget | estimated value or magnitude |
  dollar size or price range of the contract | how much does it pay | what is the value
place: >-
  where is the job | location or address of the work site | how far away is it | how many miles to
  drive | where is it located | place of performance | what city or town is it in | what is the
  address
contact: >-
  who do I contact | who is the contracting officer | point of contact name, email or phone number |
  who do I call or talk to | poc | who is the contact | what is their email address or phone number
  | who do I ask
siteVisit: >-
  is there a site visit | when and where is the site visit | is the site visit mandatory or optional
  | do I have to attend the site visit | site visit date and time | can I see or visit the site
  first | missed or skip the site visit | when is the site visit | did I miss the site visit | is
  the site visit required | can I go look at it
questionsDue: >-
  when are questions due | deadline or last day to ask questions | can I still submit a question |
  where do I email questions | when are RFIs due
performance: >-
  how long do I have to finish the work | period of performance | how many calendar days to complete
  the job | how long is the contract | duration or timeline | how much time to get it done
bonds: >-
  do I need a bond for this | are performance and payment bonds required | what bonding does this
  job require | is my bonding capacity enough | how much bond if I bid $1 | bonding requirements |
  do I need to be bonded | will my $1 bonding cover this | do I have enough bonding | what kind of
  bonds | is it a bonded job
bidGuarantee: >-
  do I need a bid bond | how much is the bid guarantee | is a bid guarantee required | what percent
  bid bond if I bid $1
wages: >-
  is this prevailing wage | does Davis-Bacon apply | what wages do I have to pay my crew | which
  wage rules apply | is certified payroll required | is there a wage determination | service
  contract act | do I have to pay prevailing wage | is it a Davis-Bacon job
liquidatedDamages: >-
  are there liquidated damages | what if I finish late | how much is the penalty per day for running
  late | what happens if I run behind
forms: >-
  which forms do I need | what forms do I fill out, sign and return | what paperwork is required |
  what documents do I submit or include with my bid | which forms do I send | what goes in my bid
  package
submission: >-
  how do I submit my bid | where do I send my quote | can I email my bid | who do I send it to |
  mail, upload or deliver the bid | how do I turn it in | how do they want the bid submitted | what
  email do I send my bid to
eligibility: >-
  is this a set-aside | can I bid on this | am I eligible | do I qualify | who is allowed to bid |
  is it small business only | do I need a certification | is it veteran, woman owned, 8(a) or
  HUBZone only | who can bid | is it open to everyone | can I bid if I am not a veteran | can I bid
  now
listing: >-
  what agency is this | who is the customer | what is the solicitation number | when was it posted |
  what is the NAICS code | which NAICS is this under
amendments: >-
  are there any amendments | has anything changed | what changed | was it updated or extended | did
  they push back or move the bid due date | was the deadline extended
nextSteps: >-
  what is next |
  what should I do next | what are my next steps | how do I bid on this | where do I start | what do
  I do first | checklist | can I make it in time with my SAM registration | am I ready | what now |
  what are the steps | I am not registered yet, can I make it
fit: >-
  should I bid on this | is this a good fit for me | is it worth bidding | what did my scorecard say
  | why is it a no-go | any red flags, risks or catches | what should I watch out for | is it worth
  my time | is it a go | is it too big for me
documents: >-
  which documents have you read | what files or attachments are there | did you read the attachments
