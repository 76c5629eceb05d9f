# Model-labelled. The format is in docs/coach-model.md.
title: Fabricate anode connector plates
trade: welding
posted: '2026-04-10'
files:
  rfq: supplies-N0017426Q1021-sf18.pdf
answerable:
  how many plates do they want: rfq p3 300 Each | rfq p10 300 EA
  whats the lead time: rfq p6 20 weeks | rfq p10 20 weeks
  can i ship in partial batches: rfq p6 partial deliveries
  do i have to send samples first: rfq p6 (FAT) samples | rfq p6 sample of 12
  does my shop need iso 9001: rfq p7 ISO 9001 | rfq p15 ISO 9001
  do we need to be itar registered: rfq p9 ITAR compliance
  how many can go in one box: rfq p9 shall not exceed 30
  what address do i ship to: rfq p11 4522 McMahon | rfq p18 4522
  who pays for the tooling: rfq p5 necessary tooling
  how long will the navy take to test the samples: rfq p8 within 60 days
  is there a kickoff meeting: rfq p9 within 15 workings days
  what cmmc level do i need: rfq p42 CMMC Level 1
  do my calipers and gauges have to be calibrated: rfq p8 17025
  what drawing revision are we building to: rfq p4 Rev B | rfq p10 7609597 B
  what metal are the anodes made of: rfq p4 Zinc Alloy
  what do i put on the labels: rfq p9 shall label completed parts
  what if the drawing and the spec dont agree: rfq p5 any conflicts between
  should my quote include sales tax: rfq p1 State and local taxes
unanswerable:
  - how much does each anode weigh
  - who had this contract last time
  - do the plates need to be painted or powder coated
  - is there a loading dock or forklift at delivery
  - how thick is the plate
  - do my welders need aws certs
