# Model-labelled. The format is in docs/coach-model.md.
title: Repair air handling unit, Building 1171
trade: hvac
posted: '2026-04-08'
files:
  form: hvac-FA251726Q0024-sf1449.pdf
  sow: hvac-FA251726Q0024-sow.pdf
  evaluation: hvac-FA251726Q0024-evaluation.pdf
answerable:
  what brand is the existing air handler: sow p3 Trane | form p4 Trane
  can we work saturdays: sow p5 Monday through Friday
  how much notice to shut off the power: sow p4 14 days in advance
  do i need a permit to braze: sow p4 Hot work shall
  how do my guys get on base: sow p5 Visitor Request
  one of my techs has a felony, is that a problem: sow p5 background check
  what warranty do they want: sow p6 standard warranty
  can i use their dumpster: sow p6 hauled from the site | sow p6 outside the limits
  do they just go with the cheapest bid: evaluation p1 Lowest Price | evaluation p2 lowest price and
  will it hurt me that i have no past performance: evaluation p1 neutral
  are we replacing the bearings too: sow p3 fan bearings | form p4 fan bearings
  is a test and balance required: sow p3 test and balance
  where can we stage our materials: sow p2 shall be staged
  do they want freeze stats: sow p3 Freeze stats
  what paperwork for chemicals we bring on site: sow p4 Form 3952
  who pays if we break something: sow p5 repair the damage
  what happens at final inspection: sow p6 final inspection
  is this firm fixed price: evaluation p1 firm-fixed | form p3 Firm Fixed
unanswerable:
  - is there asbestos in the mechanical room
  - how many horsepower is the fan motor
  - will we need a crane
  - where do we park our trucks
  - what size are the filters
  - is there a walk thru
