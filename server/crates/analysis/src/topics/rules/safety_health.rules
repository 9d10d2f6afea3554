// Safety: injuries, choking, illness and contamination. Fire and heat are in safety_fire.rules.

<child>: son | daughter | child | children | kid | kids | baby | toddler | grandson | granddaughter
  | (year | month) old | niece | nephew | infant
<person>: <me> | him | her | myself | himself | herself | yourself | someone | somebody | everyone
  | (<owner> | a) ~2 (<child> | <pet> | wife | husband | family | mom | mother | dad)
<victim-part>: (<owner> | <count> | a | both) ~2 <body-part>
<symptom>: rash | rashes | hives | welts | diarrhea | diarrhoea | seizure | seizures | vomiting
  | food poisoning | palpitations | (allergic | skin | severe | bad) reaction | sores | tremors
  | (red | itchy | painful) (bumps | patches | spots | blotches) | dermatitis | anaphylaxis
  | (chemical | degree) (burn | burns) | stomach (cramps | pain | pains) | (eye | skin) infection
<foreign-object>: mold | mould | maggots | worms | worm | larvae | weevils | bugs | insects | insect
  | cockroach | roach | (rat | mouse) droppings | staple | dead (bug | fly | mouse)
  | (metal | plastic) (shard | shards | shavings | fragments | splinters | flakes)
<sliver>: piece | pieces | shard | shards | bit | bits | sliver | chunk
<fragment>: <sliver> of ~1 (glass | metal | plastic)
<food>: food | bit | bite | eat+ | ate | chew+ | swallow+ | drink+ | sauce | treats | kibble
  | cereal | rice | flour | powder | formula | smoothie | soup | snack | eggs | dinner | meal

// Declared danger

clear: (safety | health | choking | strangulation | suffocation | tipping | tripping) <hazard>
  example: The eyes are a choking hazard.
clear: (serious | major | huge | big | real) safety (issue | concern | problem | flaw | defect)
  | (accident | lawsuit | disaster | fire | injury) waiting to happen
  example: This ladder is an accident waiting to happen.
clear: (<product> <is>? <adverbs>? | potentially) (unsafe | hazardous)
  | <device> <is> <adverbs>? dangerous
  example: This heater is downright dangerous.
weak: dangerous | unsafe | hazardous | dangerously | death trap | deathtrap | <a> hazard !warning
  | hazard to
  | safety (issue | issues | concern | concerns | problem | problems)
  example: Flimsy and dangerous.
<for-use>: to (use | ride | eat | leave | wear) | for (a? <child> | <pet> | use | my) | at all
weak: not ~2 safe ($ | <for-use>)
  | not (safe for (toddlers | babies | pets) | feel safe)
  example: It is not safe for toddlers.
clear: (<be> | got) (recalled | under recall)
  | (safety | product) recall | recall notice | (report+ | contact+) ~3 cpsc
  | consumer product safety
  example: This model has been recalled.
<threatens-to>: could | can | will | going to | almost | nearly
weak: <threatens-to> have? (easily | seriously)? (kill+ | hurt) <person>
  | (could have | almost | nearly) (been killed | lost <a> (eye | finger))
  example: This could kill someone.

// Injuries

clear: (burned | burnt | scalded | singed) (<victim-part> | <person>)
  example: The steam scalded my wrist.
weak: (burn | burns | burning | blistered) <victim-part>
  | (<get> | was) badly? (burnt | scalded)
  | (burn | burns | blister | blisters) on <victim-part> @8 (hot | heat | steam)
  | (left | leaving | got | <give> ~2) ~2 (burn | burns) ($ | on | to)
  | (boiling | scalding | hot (oil | water | coffee | soup)) ~4 <victim-part>
  example: It sprayed boiling water on my arm.
<extremity>: finger | fingers | hand | thumb | palm | foot | lip | gums | mouth | tongue
clear: (sliced | gashed | slashed | lacerated | punctured) (open | into)? (<victim-part> | <person>)
  | cut (myself | himself | herself)
  | cut open? <owner> ~1 <extremity>
  example: The rim sliced my thumb.
<cut>: cut | nicked | cuts | stabbed | crushed | trapped | slice
weak: <cut> (<victim-part> | <me> | him | her) !(off | some)
  | (drew | draws | drawing) blood
  | (<body-part> | <human>) ~3 (bleed | bleeding | bled | bloody)
  | (deep | nasty | bad) (cut | gash)
  | (broke | broken | fractured | sprained) <victim-part>
  example: The buckle cut her leg.
<wound>: cut | hurt | injure | slice | poke+ | stab+
weak: (sharp | jagged) *8 <wound> ~1 (<person> | you | <victim-part>)
  | razor sharp (edge | edges | corner | corners | burr | burrs)
  example: It has sharp edges that could cut a child.
<clinic>: er | hospital | emergency | urgent care | vet | vets
clear: (need+ | require+ | got | ended up with) ~1 stitches
  | (needed | required) emergency? surgery
  | (ended up | landed ~2 | wound up | put ~2) (in | at) the <clinic>
  example: I needed four stitches.
weak: (trip | visit | went | go | rushed ~2 | took ~2 | take ~2 | sent ~2) to the? <clinic>
  | paramedics | epipen | poison control | hospitalized | ambulance | concussion | vet bill
  example: We rushed him to the emergency vet.
weak: (<be> | <get> | nearly | almost) (seriously | badly | really)? (injured | hurt) $
  | (injured | injure | injuring | bruised) (<person> | <victim-part>)
  | and <human>? hurt (<person> | <owner> back)
  | (cause+ | serious) ~2 (injury | injuries)
  example: Someone is going to get hurt.
<gave-way>: collapsed | gave (way | out) | buckled | tipped | toppled | flipped over
<let-go>: <gave-way> | snapped | broke | failed | (came | popped) (undone | off | open | loose)
  | unlatched | unbuckled | detached | fell | folded | slipped | shattered
clear: <gave-way> ~1 (under | underneath | beneath | onto | (on | with) !<me>) <person>
  example: The chair collapsed under me.
<fell>: fell | (hit | (ended up | landed) on) the (floor | ground)
<resting>: standing | sitting | hanging
<struck>: hit | hitting | struck | missed | missing | landed on
weak: <let-go> *8 (<human> | <person>) ~1 <fell>
  | <let-go> *6 (with <owner> <child> ~1 (in | on | inside) | (sending | throwing | threw) <me>)
  | <let-go> *5 (on the (highway | freeway) | into traffic | while ~2 (driving | riding | climbing))
  | <let-go> ~2 (while | when | as) (<human> | <person>) <was> <resting> (on | in)
  | (<let-go> | flew) *5 <struck> (<person> | <victim-part>)
  example: The rung snapped and I fell.
weak: (almost | nearly) (hit | (landed | fell) on | caused <a> (accident | crash | wreck))
  | (almost | nearly) ( blinded | crushed | strangled | suffocated)
  | (brake | brakes) ~1 (failed | gave out)
  example: The blade flew off and nearly hit me.

// Choking

clear: (choked | choking) on
  | (almost | nearly | <begin> to?) (choked | choking | choke)
  example: My toddler choked on a wheel.
weak: (could | can | will) easily? (choke | swallow | be swallowed)
  | (<child> | <pet>) ~2 swallowed
  | (stuck | lodged | caught) in <owner> ~1 (throat | windpipe)
  | (wrapped | tangled | caught) around <owner> ~1 neck
  | (<let-go> | loose | magnet | magnets | bead | beads) @10 (in (his | her | <owner> ~1) mouth)
  example: A piece got stuck in his throat.

// Illness and contamination

<caused>: <give> <person> | cause+ | developed | (broke | break | breaks) ~3 out
  | left <person> with
clear: <caused> ~3 <symptom>
  example: It gave me an itchy rash.
weak: (got | <have> | covered in | ended up with) ~3 <symptom>
  | <symptom> @6 after | food poisoning | allergic reaction
  | (chemical | degree) (burn | burns)
  | salmonella
  example: I had hives for a week.
clear: <make> <person> ~2 (violently | seriously | deathly) (sick | ill)
  example: These treats made my dog violently ill.
<fell-ill>: made <person> | got | became | been
<vomited>: threw up | throwing up | vomited | vomiting
weak: <fell-ill> <adverbs>? violently? (sick | ill) !(of | and tired)
  | <was> (violently (sick | ill) | <adverbs>? (sick | ill) (after | for | all))
  | <vomited> @8 (after | later | hours | night | days | blood | <pet>)
  example: We all got sick after eating it.
weak: <victim-part> ~3 (burned | burnt | stung | itchy and | raw | cut open)
  | <body-part> *4 (swelled | swollen | swelling | blistered | closed up | inflamed | <be> burning)
  | broke out in
  | (trouble | difficulty) breathing
  | (could | can) not breathe | passed out
  | (dizzy | nauseous) @6 (fumes | taking)
  | (killed | killing) <owner> <pet>
  | <pet> ~2 died | hair ~2 <fall> out
  example: My lips swelled up.
<found>: found | discovered | contained | full of | (crawling | infested) with | covered (in | with)
  | there <was>
clear: <found> ~3 <foreign-object> (in | inside | on | growing | $)
  example: The bag was full of maggots.
weak: (<foreign-object> | <fragment>) @8 <food>
  | (bugs | insects | worms) ~1 crawling
  | moldy | mouldy | maggots
  | (mold | mould) ~2 (growing | inside | all over)
  | (grew | grows | growing | had) ~1 (mold | mould)
  example: I found a shard of glass in the sauce.
weak: toxic (fumes | chemicals | paint | material | materials)
  | <be> <adverb>? (toxic | poisonous)
  | (contains | positive for | levels of) (lead | arsenic | cadmium | asbestos)
  | lead paint | poisoned | sickened
  example: The paint tested positive for lead.

// Other senses

<adventure>: mission | man | woman | world | game | idea | ideas | journey | place | people
  | territory | waters | job | neighborhood | advice | waste
ignore-overlap: dangerously (close | good | delicious | addictive | addicting | tasty | easy | low)
  | (dangerous | hazardous) ~3 (waistline | diet | wallet | budget)
  | (dangerous | unsafe) <adventure>
  example: The fudge is dangerously good.
ignore-overlap: (dishwasher | microwave | oven | freezer | induction) safe
  | choked up
  | cut (myself | me) (some slack | off | a)
  | (software | app | game | firmware | code) *6 bugs
  example: It is not dishwasher safe.
ignore-overlap: (scent | smell | fragrance | odor) ~4 (toxic | made me ~1 (sick | ill))
  | laugh+ *5 choked
  | made me sick (to | that | how)
  example: The scent made me sick.
ignore-sentence: dangerous @12 (addictive | addicting | delicious | stop eating | whole (bag | box))
  example: These are dangerous, I ate the whole bag.
ignore-sentence: <symptom> *8 (not (help | cure | clear) | did nothing for)
  example: I had a rash and this did not help.
<remedied>: help+ | heal+ | soothe+ | clear+ | relieve+ | cure+ | treat | treating | kill+
weaken-sentence: <remedied> @14 (<symptom> | <foreign-object> | stitches | hospital | <burn> | cut)
  example: I burned my hand cooking and this gel soothed it.
