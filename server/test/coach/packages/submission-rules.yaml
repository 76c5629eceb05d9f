# Model-labelled. The format is in docs/coach-model.md.
title: Construct a power generation microgrid
trade: electrical
posted: '2026-01-15'
files:
  rules: construction-submission-requirements.pdf
  wages: wage-determination-CO130001.txt
answerable:
  is there a page limit: rules p2 Management Approach 1 20
  what font do they want: rules p2 Times New Roman
  does the cover letter count toward the pages: rules p2 cover letters
  whats the biggest file i can upload: rules p1 1.9 GB
  how should i name my files: rules p1 naming convention | rules p2 Each file name
  my customer wont send back the questionnaire, what now: rules p5 unable to obtain a completed PPQ
  do they want resumes: rules p6 names or resumes
  do i need a union agreement: rules p7 Project Labor Agreements (PLAs)
  how large do my past projects need to be: rules p4 $50,000,000
  can i use my parent companys experience: rules p9 parent company
  what percent has to go to small business: rules p13 20% for Small | rules p6 20% of the Total
  what if my upload finishes a few minutes after the deadline: rules p2 late submissions | rules p2 upload completion/delivery time
  what do i have to pay an electrician: wages 32.10
  whats the fringe for sheet metal workers: wages 13.13
  what county is the wage determination for: wages Adams County
unanswerable:
  - what is the wage rate for roofers
  - is there an oral presentation or interview
  - do they pay a stipend to the losing bidders
  - what safety emr do i need
  - how much liability insurance do i need
