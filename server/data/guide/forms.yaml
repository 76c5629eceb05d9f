checkedOn: '2027-01-06'
entries:
  - id: sf-1442
    title: SF 1442
    citation: FAR 36.701, 52.204-7
    sameOnEveryBid: true
    text: >-
      SF 1442 is the solicitation, offer and award form for construction. Read block 11 (time
      allowed), 12 (bonds) and 13 (due time, guarantee). You normally fill in the offer,
      **blocks 14 to 20c**: 14 name, address and UEI; 15 phone; 16 remittance address; 17
      price; 19 every amendment; 20a–c name, signature and date. Leave the award section
      blank.
    words: remittance, signature, section, part

  - id: sf-1449
    title: SF 1449
    citation: FAR 12.204
    sameOnEveryBid: true
    text: >-
      SF 1449 is the form for commercial products and services. You fill in **blocks 12, 17,
      23, 24 and 30**, normally discount terms, your details, unit price, amount and
      signature. Block 8 gives the deadline.
    words: commercial, section, part, price

  - id: sf-18
    title: SF 18 and quotes
    citation: FAR 13.004, 13.307
    text: >-
      SF 18 is a request for quotations (RFQ). A quote is **not a binding offer**: the
      government answers with an order, and the contract forms only when you accept it, in
      writing or by starting work. You normally put prices in block 11 and your details and
      signature in 13–16.
    words: bound, committed, obligated

  - id: sf-33
    title: SF 33
    citation: FAR 53.214
    sameOnEveryBid: true
    text: >-
      SF 33 is the solicitation, offer and award form for supplies and services. You fill in
      **blocks 12 to 18**: acceptance days, discount, amendments, name and address, and the
      signer, signature and date.
    words: section, part, sign

  - id: amendments
    title: Amendments and SF 30
    citation: FAR 52.214-3, 14.405
    text: >-
      An amendment (SF 30) changes the solicitation. **Acknowledge every one before the
      deadline**: sign and return it, list it on your offer form (normally block 19 of the SF
      1442), or send a letter. If you have already bid, acknowledge it and revise your price
      as needed. Missing one can get your bid rejected, unless it is trivial. After award, an
      SF 30 modifies the contract.
    words: acknowledgment, revision, revised, ignore, 0001, 0002, issued

  - id: bond-forms
    title: SF 24, 25, 25A and 28
    citation: FAR 28.106-1, 28.203-1
    text: >-
      **SF 24** is the bid bond, which goes in with your bid. **SF 25** is the performance
      bond and **SF 25A** the payment bond, both due after award and before work starts. Your
      surety normally prepares them and you both sign. SF 28 is an affidavit, needed only from
      an individual surety: a person, not a company, who backs the bond with pledged assets.
    words: aia, affidavit

  - id: sf-1413
    title: SF 1413
    citation: FAR 52.222-11(d)
    text: >-
      On SF 1413 each subcontractor acknowledges the labor clauses, such as Davis-Bacon wages.
      As prime you deliver one per subcontract within **14 days** of award, or of signing a
      later subcontract.
    words: labor clauses

  - id: of-347
    title: OF 347
    citation: FAR 36.701(b), 13.004
    text: >-
      OF 347 is a **purchase order**, used for jobs up to {simplifiedAcquisition}. The
      government fills it in, and you accept in writing or by doing the work. Check that it
      matches your quote, and that it came from a real contracting officer. It is not WH-347,
      the payroll form.
    words: po

  - id: bid-package
    title: What goes in a bid
    citation: FAR 52.214-18, 14.404-2
    text: >-
      Use the government's form (usually SF 1442 or SF 1449), not your own estimate sheet.
      **Sign it**, initial changes, **price every line** that is required, acknowledge every
      amendment, and include any bid guarantee and whatever else the instructions list. Do not
      add your own conditions, such as exclusions or price escalation. That, a blank line or a
      missing signature gets a sealed bid **rejected** as nonresponsive. Get a sub's price for
      work that you don't do.
    words: >-
      quickbooks, format, unsigned, signature, disqualified, tossed, checklist, package,
      packet, disclaimer, caveat, fine print, exclude, note
