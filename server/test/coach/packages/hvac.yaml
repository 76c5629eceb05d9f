# Model-labelled. The format is in docs/coach-model.md.
title: Repair air handling unit, Building 1171
trade: hvac
posted: '2026-04-08'
files:
  form: hvac-FA251726Q0024-sf1449.pdf
  evaluation: hvac-FA251726Q0024-evaluation.pdf
answerable:
  do they just go with the cheapest bid: evaluation p1 Lowest Price | evaluation p2 lowest price and
  will it hurt me that i have no past performance: evaluation p1 neutral
  are we replacing the bearings too: form p4 fan bearings
  is this firm fixed price: evaluation p1 firm-fixed | form p3 Firm Fixed
unanswerable:
  - is there asbestos in the mechanical room
  - how many horsepower is the fan motor
  - will we need a crane
  - where do we park our trucks
  - what size are the filters
  - is there a walk thru
