# The trades' own terms, in the format of document-words.yaml.

# Heating, cooling and plumbing
- hvac, ac, air conditioning, air conditioner > heating, cooling, mechanical
- air handler, air handling unit, ahu
- rooftop unit, rtu, package unit, packaged unit
- mini split, minisplit, ductless, split system
- vfd, variable frequency drive, variable speed drive
- vav, variable air volume
- test and balance, tab, air balance, balancing, balance
- controls, ddc, bas, bms, building automation, bacnet > direct digital control, emcs
- thermostat, tstat, t stat
- refrigerant, freon
- duct, ductwork, sheet metal
- airflow, air flow, cfm > cubic feet per minute
- tonnage, ton, btu > mbh, capacity
- horsepower, hp
- startup, start up, commissioning
- pipe, piping, water line
- water heater, hot water tank
- sprinkler, fire suppression, fire protection
- backflow, rpz
- sewer, sanitary, wastewater
- pipefitter, pipe fitter, steamfitter

# Electrical
- voltage, volt > vac, kv
- amperage, amp, ampere
- panel, panelboard, breaker box, load center
- wire, wiring, conductor, cable, cabling
- conduit, emt, raceway
- light, lighting, luminaire, light fixture, led
- generator, genset, standby power, backup power

# Roofing
- membrane, single ply > tpo, epdm, pvc, modified bitumen
- mod bit, modified bitumen, torch down, sbs
- built up, bur, tar and gravel
- insulation, iso, polyiso, r value > polyisocyanurate
- deck, decking, sheathing, substrate
- underlayment, felt, ice and water
- shingle, comp roof, three tab
- standing seam, metal roof
- slope, pitch, taper
- gutter, downspout, scupper
- ndl, no dollar limit

# Floors, walls and paint
- lvt, lvp, luxury vinyl, vinyl plank > resilient
- vct, vinyl composition tile
- cove base, baseboard, wall base, rubber base
- glue, adhesive, mastic
- subfloor, floor prep, leveling > underlayment, substrate
- furniture, cubicle, desk > furnishings
- drywall, sheetrock, gypsum, gyp board, wallboard
- ceiling tile, drop ceiling, acoustical ceiling, suspended ceiling
- prep, preparation, surface prep
- pressure wash, power wash
- sandblast, abrasive blast, media blast
- caulk, sealant
- primer, prime coat

# Fences, concrete and steel
- chain link, chainlink, cyclone
- barbed wire, barb wire, razor wire, concertina
- footing, footer, foundation
- rebar, reinforcing, reinforcement, wire mesh
- psi, compressive strength, concrete strength, mix
- sidewalk, walkway
- asphalt, blacktop, paving, pavement
- striping, pavement marking
- dirt, soil, backfill, spoils > earth, geotechnical
- grass, sod, seed, turf, landscaping > vegetation
- crane, hoist, rigging
- scaffold, scissor lift, boom lift, manlift > aerial lift
- ironworker, iron worker
- concrete finisher, cement mason
- tuckpointing, tuck pointing, repointing, pointing > mortar
- block, cmu, cinder block, concrete masonry
- metal, alloy > steel, aluminum, copper, zinc, brass
- galvanized, zinc coated, hot dipped
- handrail, railing, guardrail
- control joint, expansion joint, saw cut > contraction joint

# Finishes and fixtures
- sheen, finish, gloss > eggshell, satin, semi gloss, flat, matte
- coat, coats, coating
- flooring, floor covering, floor finish > floor, carpet, tile, vinyl
- cabinet, casework, millwork, cupboard
- counter, countertop
- stud, framing, metal stud
- spacing, on center, o c, apart
- plaster, stucco, lath
- mural, fresco, artwork, decorative painting
- gold leaf, gilding, gilt
- molding, moulding, trim, cornice
- window, glazing, glass, storefront
- lock, lockset, door hardware, cylinder, core
- sink, lavatory, basin
- commode, water closet
- faucet, tap, spigot, hose bib
- sign, signage
- sound rating, soundproof, stc, acoustic
- fire rating, fire rated, fire resistance
- fire alarm, smoke detector, mass notification
- camera, cctv, surveillance
- solar, pv, photovoltaic
- battery, energy storage, bess
- transformer, xfmr
- transfer switch, ats
- breaker, circuit breaker, disconnect
- outlet, receptacle, plug
- data cable, cat 6, low voltage, fiber, telecom > communications
- boiler, furnace, heater > heating
- chiller, cooling tower, condenser, condensing unit
- fan, blower, exhaust fan
- filter, merv
- curb, roof curb
- drain, drainage, roof drain
- bollard, guard post
- gate operator, gate opener, automatic gate
- gravel, aggregate, base course, crushed stone, road base
- compaction, compact, proctor, density

# Machines
- engine, motor > hp, horsepower, cylinder
- fuel, diesel, gasoline, propane, natural gas
- 4 x 4, 4 wd, four wheel drive, 4 wheel drive, awd
- three point, 3 point, hitch
- stereo, radio
- attachment, accessory, implement
- capacity, rated, rating, lift capacity
