// Safety: injuries, choking, illness and contamination. Fire and heat are in safety_fire.rules.

<body-part>: hand | hands | finger | fingers | thumb | palm | wrist | arm | arms | leg | legs | foot
  | feet | toe | ankle | knee | skin | scalp | face | forehead | cheek | neck | ear | ears | eye
  | eyes | lip | lips | mouth | tongue | gums | head | back | chest | thigh | shin | paw | nose
<person>: me | us | him | her | myself | himself | herself | yourself | someone | everyone
  | <body-owner> (whole | entire | little | # (year | month) old)? (son | daughter | child | children | kid | kids | baby | toddler | wife | husband | family | dog | dogs | cat | cats | puppy | mom | mother | dad | grandson | granddaughter)
<victim-part>: <body-owner> ~2 <body-part>
<symptom>: rash | rashes | hives | blisters | welts | diarrhea | diarrhoea | seizure | seizures
  | infection | food poisoning | palpitations | (allergic | skin | severe | bad) reaction
  | (chemical | degree) (burn | burns) | stomach (cramps | pain | pains) | vomiting
<contaminant>: mold | mould | maggots | worms | larvae | weevils | bugs | insects | cockroach | roach
  | (rat | mouse) droppings | (metal | glass) (shard | shards | shavings | fragments | splinters)
  | (piece | pieces | shard | shards | bit | bits | sliver | chunk) of (glass | metal | plastic | wire)

// Declared danger

clear: (safety | health | choking | strangulation | suffocation | tipping | tripping | laceration) (hazard | hazards | hazzard | risk | danger)
  example: The eyes are a choking hazard.
clear: (serious | major | huge | big | real) safety (issue | concern | problem | flaw | defect) | death trap | deathtrap | (accident | lawsuit | disaster | fire) waiting to happen
  example: This ladder is an accident waiting to happen.
clear: <product> (is | are | was | were | its)? (<adverbs> | downright | seriously)? (dangerous | unsafe | hazardous) !(to have | for my)
  example: This heater is downright dangerous.
weak: dangerous | unsafe | hazardous | dangerously | safety (issue | issues | concern | concerns | problem)
  example: Flimsy and dangerous.
weak: not ~2 safe ($ | to | for (kids | children | babies | a | use | toddlers | dogs | pets | my) | at all | around) | not feel safe
  example: It is not safe for toddlers.
clear: (<be> | got) (recalled | under recall) | (safety | product) recall | recall notice | cpsc | consumer product safety
  example: This model has been recalled.

// Injuries

clear: (burned | burnt | scalded | blistered | singed) (<victim-part> | <person>)
  example: The steam scalded my wrist.
weak: (burn | burns | burning) <victim-part> | (got | get | was) (badly)? (burnt | scalded) | (left | leaving | got | gave ~2) ~2 (burn | burns) (on | to)
  example: It burns my scalp.
clear: (sliced | gashed | slashed | lacerated | punctured) open? (<victim-part> | <person>) | cut (myself | himself | herself) | cut open? <body-owner> ~1 (finger | fingers | hand | thumb | palm | foot | lip | gums | mouth | tongue)
  example: The rim sliced my thumb.
weak: (cut | cuts | stabbed | crushed | pinched | trapped) (<victim-part> | <person>) !(off | some) | (drew | draws | drawing) blood | <victim-part> ~2 (bleed | bleeding | bled)
  example: The buckle cut her leg.
weak: (razor | dangerously) sharp (edge | edges | corner | corners | burr | burrs) | (sharp | jagged) (metal | plastic)? (edge | edges | shards | pieces | wire | wires) *6 (cut | hurt | injure | poke+ | stick+)
  example: It has sharp edges that could cut a child.
clear: (needed | required | got | get | needing | requiring | ended up with) ~1 stitches | (ended up | landed ~2 | wound up | put ~2) (in | at) the (er | hospital | emergency | vet | vets)
  example: I needed four stitches.
weak: (trip | visit | went | go | rushed ~2 | took ~2 | take ~2 | sent ~2) to the? (er | hospital | emergency | urgent care | vet) | poison control
  example: We rushed him to the emergency vet.
weak: injured | injure | injuring | (cause+ | serious) ~2 (injury | injuries) | (got | get | getting | been | was) (seriously | badly | really)? hurt
  example: Someone is going to get hurt.
clear: (collapsed | gave way | gave out | buckled | tipped over | toppled) ~1 (under | underneath | beneath | on | onto | with) <person>
  example: The chair collapsed under me.
weak: (collapsed | gave way | buckled | snapped | broke | tipped | toppled | failed) *8 (i | he | she | son | daughter | baby | child) ~1 (fell | hit the (floor | ground))
  example: The rung snapped and I fell.
weak: (almost | nearly) (hit | killed | blinded | took out | crushed | strangled | suffocated) | (brake | brakes) ~1 failed | (flew | flying) (off | out) *5 (hit | face | eye)
  example: The blade flew off and nearly hit me.

// Choking

clear: (choked | choking | gagged) on | (almost | nearly | <begin> to?) (choked | choking | choke)
  example: My toddler choked on a wheel.
weak: (could | can | will) easily? (choke | swallow | be swallowed) | (stuck | lodged | caught) in <body-owner> ~1 (throat | windpipe) | (wrapped | tangled | caught) around <body-owner> ~1 neck
  example: A piece got stuck in his throat.

// Illness and contamination

clear: (gave <person> | gives <person> | cause+ <person>? | developed | (broke | break | breaks) <person>? out (in | with) | ended up with | left <person> with) ~3 <symptom>
  example: It gave me an itchy rash.
weak: (got | had | have | has | covered in) ~3 <symptom> | food poisoning | allergic reaction | (chemical | degree) (burn | burns) | salmonella
  example: I had hives for a week.
clear: (made | makes | making) <person> ~2 (violently | very | really | extremely | so) (sick | ill) | (made | makes) <person> (vomit | throw up) *3 (hours | night | days)
  example: These treats made my dog violently ill.
weak: (made <person> | got | became | been) (both | all | very | really | so | violently)? (sick | ill) !(of | and tired) | (threw up | throwing up | vomited | vomiting) *4 (after | hours | night | days | blood)
  example: We all got sick after eating it.
weak: (face | lips | eyes | throat | tongue | eyelids) ~2 (swelled | swollen | closed up) | (trouble | difficulty) breathing | hair ~2 (fall | falling | fell) out
  example: My lips swelled up.
clear: (found | discovered | contained | full of | crawling with | infested with | covered (in | with) | there (was | were)) ~3 <contaminant> (in | inside | on | growing | $)
  example: I found a shard of glass in the sauce.
weak: moldy | mouldy | maggots | (mold | mould) ~2 (growing | inside | all over) | (grew | grows | growing | had) ~1 (mold | mould)
  example: The bread was moldy.
weak: toxic (fumes | chemicals | paint | material | materials) | <be> <adverb>? (toxic | poisonous) | (contains | positive for | levels of) (lead | arsenic | cadmium | asbestos) | lead paint
  example: The paint tested positive for lead.

// Other senses

ignore-overlap: dangerously (close | good | delicious | addictive | addicting | tasty | easy | low) | (dangerous | hazardous) ~2 (waistline | diet | wallet | budget)
  example: It came dangerously close to boring me.
ignore-overlap: (dangerous | unsafe | hazardous) (mission | man | woman | world | game | idea | ideas | journey | place | people | territory | waters | job | neighborhood | advice | waste)
  example: He takes on a dangerous mission.
ignore-overlap: (dishwasher | microwave | oven | freezer | induction) safe | choked up | cut (myself | me) (some slack | off | a) | (software | app | game | firmware | code) *6 bugs
  example: It is not dishwasher safe.
ignore-sentence: (dangerous | hazardous) *12 (addictive | addicting | delicious | stop eating | whole (bag | box))
  example: These are dangerous, I ate the whole bag.
weaken-sentence: (help+ | heal+ | soothe+ | clear+ | relieve+ | cure+ | treat+) *10 (<symptom> | burn | cut) | (<symptom> | stitches | hospital | burned | burnt | cut) *14 (help+ | heal+ | soothe+ | cleared | relieve+ | cured)
  example: I burned my hand cooking and this gel soothed it.
