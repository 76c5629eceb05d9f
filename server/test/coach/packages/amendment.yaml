# Model-labelled. The format is in docs/coach-model.md.
title: Construct a microgrid at a reserve center
trade: electrical
posted: '2025-04-23'
files:
  sf30: construction-W912QR25RA023-sf30-amendment.pdf
answerable:
  did they push back the proposal date: sf30 p2 14 May 2025
  when does projnet shut off: sf30 p2 ProjNet will be disabled
  how big is the solar array: sf30 p3 388kW
  is the generator diesel or gas: sf30 p3 natural gas | sf30 p9 natural gas in this case
  who is the power company out there: sf30 p3 CenterPoint
  can i hand deliver a paper copy: sf30 p4 Hard copies | sf30 p4 No paper copies
  what time zone are they in: sf30 p4 Eastern Time Zone
  does price count more than the technical stuff: sf30 p6 approximately equal
  how far back can my example projects go: sf30 p10 six (6) years
  can i list a job that isnt quite finished: sf30 p10 95% | sf30 p10 substantially complete
  how much did i have to self perform on my past jobs: sf30 p11 (15%)
  do i have to acknowledge this amendment: sf30 p2 must acknowledge all | sf30 p1 must acknowledge receipt
  how long can the management plan be: sf30 p13 eight (8) single sided
  do i need to include a gantt chart: sf30 p14 simple bar chart
  do they want to see my financials: sf30 p18 financial statement
  can i use any bonding company: sf30 p18 approved Treasury list
  does our jv need its own sam registration: sf30 p18 legal entity separate
  how many trade references do they ask for: sf30 p19 two (2) credit/trade
  im a small business, do i need a subcontracting plan: sf30 p19 Large business offerors shall | sf30 p6 Large Business Offerors Only | sf30 p17 award to a Large Business
  what margins do i use: sf30 p13 one-half inch | sf30 p14 one-half inch
  are the options counted in the price: sf30 p17 plus all Options
unanswerable:
  - what brand of inverter do they want
  - how deep does the duct bank have to be
  - do we have to take out any trees
  - how long is the warranty on the solar panels
  - is there a battery spec or kwh size
  - what are the working hours on site
  - does the carport need to be galvanized
