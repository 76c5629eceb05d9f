# Model-labelled. The format is in docs/coach-model.md.
title: Renovate second floor area, Building 3001
trade: general
posted: '2026-05-14'
files:
  form: renovation-FA813726R0033-sf1442.txt
  sow: renovation-FA813726R0033-sow.txt
answerable:
  any asbestos or lead paint in there: sow asbestos containing
  what hours can we work: sow 0700
  how many years experience does my super need: sow Superintendent must have a minimum
  can my qc guy also be the safety officer: sow QCM may serve
  will people be in the building while we work: sow remain occupied
  where do we pick up badges: sow Bldg. 6611
  do they hold back retainage: sow final 10%
  how often are progress reports due: sow progress reports weekly
  can i substitute a different brand: sow as a substitution | sow proposed substitutions
  do i have to provide o&m manuals: sow manuals are not required
  is the job phased: sow construction phasing
  when do i have to turn in the baseline schedule: sow baseline design/construction schedule to the COR
  what cad format do they want the drawings in: sow AutoCAD (.dwg) | sow submitted in .dwg
  how many sub quotes do i need: form at least two vendors | form minimum of two (2)
  is the money there for this job: form Funds are not presently
  how long do i have to hold my price: form Government acceptance after | form acceptance period
  how big a bid bond: form minimum of 20%
  is the government supplying any equipment: sow no Government Furnished Property
unanswerable:
  - how many square feet is the space
  - is there a freight elevator we can use
  - what color carpet do they want
  - is there mold from the flood
  - do my workers need a drug test
  - how high are the ceilings
