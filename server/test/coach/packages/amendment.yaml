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
unanswerable:
  - what brand of inverter do they want
  - how deep does the duct bank have to be
  - do we have to take out any trees
  - how long is the warranty on the solar panels
