// Safety: fire, heat, electricity and explosions. Health and injuries are in safety_health.rules.
// "Burn", "flame" and "smoke" never count alone: candles and grills are meant to do that.

<catch>: catch | catches | catching | caught
<emit>: shoot | shoots | shooting | shot | throw | throws | throwing | threw | spit | spits | spat
  | spitting | emit | emits | emitted | emitting | (<give> | let) (off | out)
<burnt>: burned | burnt | scorched | charred | singed | melted | blackened
<wiring>: plug | plugs | cord | cable | wire | wires | wiring | outlet | socket | prong | prongs
  | charger | adapter | port | connector | motor | insulation | power (supply | strip | brick)
<wires>: wire | wires | wiring | copper
<property>: house | home | apartment | kitchen | garage | room | place | table | counter | bedding
  | countertop | carpet | rug | couch | sofa | bed | mattress | sheets | comforter | desk | wall
  | floor | nightstand | dresser | furniture | curtain | curtains | mantle | mantel | pillow
<odor>: smell+ | smelt | odor | odour | stink+ | stench | reek+

// Fire

clear: <catch> (on | a)? fire | <catch> ~3 on fire | <catch> alight | set fire to
  example: The base caught on fire.
clear: (burst+ | went up | goes up | erupt+ | engulfed) (in | into) (flame | flames | smoke | fire)
  example: It went up in flames on the counter.
clear: (<device> | almost | nearly | could have) ~1 (start+ | cause+ | sparked) <a> ~1 fire
  example: This charger started a fire.
weak: (start+ | cause+ | sparked) <a> ~1 fire !(pit | in the (pit | fireplace | stove))
  | cause+ ~1 (fire | fires)
  example: It will cause house fires.
clear: (fire | burn | shock | electrical | electrocution | explosion) <hazard>
  example: A real fire hazard.
weak: (risk | danger) of (fire | burns | shock | electrocution | explosion | injury)
  example: There is a risk of fire with this plug.
clear: (almost | nearly | could have) (burned | burnt | set) ~3 (down | on fire | alight)
  example: It nearly burned my house down.
weak: <burn> down ~2 <property> | <burn> ~2 <property> down
  | set ~2 <property> (on fire | alight)
  example: This will burn your house down.
weak: <be> <adverb>? on fire
  | (house | electrical | small) fire
  | fire (department | brigade | extinguisher | crew | fighters)
  | (put out | putting out) the fire
  | the fire ~2 (burned | spread)
  | (set | sets | setting) off ~2 (smoke | fire) (alarm | detector)
  example: The whole jar was on fire.
weak: flames ~2 (<emit> | <come>) (out | from)
  | <device> @4 flames
  example: Flames shot out of the back.
clear: <emit> out? (flames | fire | sparks | a spark)
  example: It was spitting sparks.
weak: (flame | flames) ~3 (dangerously | out of control | <very> (high | big | large | tall))
  example: The flame got way too high.
weak: <burnt> (through | into)? <owner> ~1 <property>
  | <burnt> a hole
  | (scorch | burn | char | singe) (mark | marks)
  example: It scorched my countertop.

// Sparks and smoke

<sparking>: sparking | arcing | smoldering | smouldering
// What follows a verb without an object, unlike "sparked a debate".
<intransitive>: !so <clause-boundary> | when | whenever | while | as | at | in | inside | on | from
  | every | after | once | twice | like | overnight | regardless | again | near | out
clear: (<begin> to? (spark | arc | smolder | smoulder) | <sparking>) &<intransitive>
  | (<begin> | <keep>) <sparking>
  | <product> <adverb>? (sparked | sparks | arced | arcs) &<intransitive>
  example: The cord began to spark.
weak: (sparks | sparked) (&<intransitive> | flew | <go> | <come> | <emit> | flying)
  | (saw | big | huge | blue | there was) a? spark
  | blue flash
  example: I saw a spark inside.
<billow>: <come> | pour+ | billow+ | rising | rose
clear: smoke ~3 <billow> (out of | from) ~2 (<device> | vents | back)
  example: Smoke was pouring out of the vents.
clear: (<device> | it | thing) <adverb>? <begin> to? (smoke | smoking)
  example: The motor started smoking.
<smoke>: smoke !(alarm | detector | led) | smoked | smokes | smoking
weak: <begin> to? (smoke | smoking)
  | <be> smoking $
  | (puff | cloud | wisp | wisps) of smoke
  | smoke ~3 <billow> | fill+ ~3 with smoke
  | <smoke> @8 (<device> | <wiring> | plugged | pop | popped | bang)
  example: There was a bang and a lot of smoke.
<synthetic>: plastic | rubber | <wires> | electronics
clear: <odor> ~1 (of | like)? (<burnt> | burning | melting) <synthetic>
  example: It smells like burning plastic.
weak: (burning | electrical) (plastic | rubber | electrical | wire)? (smell | odor | odour)
  | <odor> (like | of)? (its | it is | something ~1)? (burning | on fire | electrical) $
  | <odor> (burnt | smoke) @8 <device>
  | <odor> something (hot | burning)
  example: There is a burning smell.
weak: <odor> (gas | propane)
  | (gas | propane | fuel) (leak | leaks)
  | carbon monoxide poisoning
  | leak+ (gas | propane | fuel | acid | gasoline)
  example: The valve leaks propane.

// Heat

clear: overheat+ | over heat+
  example: It overheats within minutes.
clear: (too | to | so) hot to (the? touch | hold | handle | pick up | wear | keep ~2 on)
  | <become> (dangerously | scalding | scorching | alarmingly | frighteningly | scary) hot
  example: The lid was soon too hot to hold.
<heat-effect>: <burn> | melt+ | blister+ | scorch+ | smoke+ | scare+ | unplug+ | fry | <become> soft
  | warp+ | deform+ | hurt+ | painful | afraid
  | (can | could) (not | barely | hardly) even? (touch | hold | pick)
clear: <wiring> ~2 <become> <very> hot
  example: The plug gets very hot.
clear: (so (hot | warm) | hot enough) *6 <heat-effect>
  example: It gets so hot that I can't hold it.
weak: (<become> | run | runs | ran) (<very> <very>? | burning | red | boiling | unbearably) hot
  | (dangerously | scalding | scorching | burning) hot
  | glow+ bright? (red | orange)
  example: The brick gets extremely hot.
clear: <wiring> ~3 (melted | melting | melts | scorched | charred | blackened)
  | (melted | scorched | charred) <determiner>? ~1 <wiring>
  example: The plug melted into the socket.
weak: (melt+ | <burnt> | fused | (turned | was) black | sizzle+ | crackling | scalding) @6 <wiring>
  | <wiring> ~2 <become> ~2 hot
  | (plastic | housing | casing | handle | <device>) ~3 melt+
  example: The housing started to melt.

// Electricity

<shock>: shock | shocks | jolt | zap | tingle
clear: (electric | electrical) <shock>
  | electrocute+
  example: I got an electric shock from the frame.
clear: (<get> | <give> ~2 | received | felt) <a> ~1 <shock> &<intransitive>
  example: It gave my wife a nasty shock.
clear: (<device> | <keep>) <adverb>? (shock+ | zap+) (<me> | you | him | her | my ~1)
  example: The lamp zapped me twice.
weak: (<get> | been) (shocked | zapped)
  | (shocks | shocked | zaps | zapped) (<me> | you | my)
  | (<shock> | shocked | current | electricity) @8 touch+
  example: I feel a current when I touch the case.
weak: (exposed | exposing | bare | live) ~1 <wires>
  | <wires> ~3 (exposed | bare)
  example: The wires are exposed at the base.
weak: short circuited | shorted out
  | (trip+ | blew | blows | blown | popped) ~3 (breaker | breakers | fuse | fuses | gfci)
  example: It tripped the breaker.

// Explosions

<vessel>: glass | <container> | candle | lid | door | tire | dish | pot | pan | tank | mug | carafe
<swollen>: swell+ | swollen | bulge+ | bloated | puffed | puffy | ballooned | expanded
clear: (<product> | <vessel>) <adverb>? (exploded | explodes | blew up | blows up | blew apart)
  example: The glass door exploded.
weak: (exploded | explodes | exploding | blew up) &<intransitive>
  | (small | loud | mini) explosion
  example: Exploded in my hand.
clear: (battery | batteries | cell | cells | power bank) ~4 <swollen>
  | <swollen> (battery | batteries)
  example: The battery swelled and split the case.
<fractured>: shattered | cracked | burst | broke
weak: <vessel> ~2 <fractured> ~4 (while | when | as) ~3 (burning | lit | hot)
  | (shattered | burst) *8 (glass | shards) ~2 (flying | flew | everywhere) *4 (oven | stove | food)
  | (shattered | burst) ~7 (on the stove | in the (oven | microwave) | in my (hand | hands | face))
  | <vessel> ~1 burst (while | when | in)
  | glass ~1 (flew | flying | went everywhere)
  | (spontaneously | randomly) (shattered | burst | combusted)
  example: The jar cracked while it was burning.

// Other senses

<inspiration>: joy | interest | curiosity | imagination | creativity | conversation | conversations
  | debate | ideas | memories | romance | chemistry
ignore-overlap: <sparking> (in | on)? ~2 <inspiration>
  | <inspiration> *6 sparks | sparks *6 <inspiration>
  example: There is no chemistry, though sparks flew once.
<sensation>: flavor | flavors | taste | head | brain | mind | popularity
ignore-overlap: <sensation> ~2 (explode+ | blew up)
  example: My head nearly exploded.
ignore-overlap: (mouth | tongue | lips | throat) ~2 on fire
  | (wick | wood | logs) ~1 <catch> ~1 fire
  example: My mouth was on fire.
ignore-overlap: overheat+ (protection | shutoff | shut off | sensor | circuit | alarm)
  | (<human> | baby | dog | <make> me) ~3 overheat+
  | <get> overheated and sweaty
  example: I overheat at night under any blanket.
ignore-overlap: (shocked | shocks) <me>? (how | that | at | by | to (see | find | learn))
  | <shock> when ~1 (saw | opened | looked | read)
  | static (shock | shocks | electricity)
  example: I got a shock when I saw the price.
ignore-overlap: (<odor> | scent) like ~6 (on fire | overheat+)
  | (when | while | once) (its | it is)? burning
  example: It smells like a pine forest is on fire.
ignore-overlap: (<device> | itself) ~5 (burned | burnt) out
  example: The motor burned out.
ignore-sentence: kindling | tinder | campfire | firewood | charcoal | ferro | flint | fireworks
  | fire (starter | starters)
  | (easy | easier | hard | great | good | perfect) (to | for) start+ a fire
  example: The kindling caught fire slowly.
<smoke-source>: soot | sooty | wick | wicks | candle | smoker | incense | blew
ignore-sentence: <smoke-source> @14 (smoking | smoke | smokes)
  example: The wick is long, so it started smoking.
weaken-sentence: (alarm | detector | extinguisher) *6 (saved | warned | alerted | woke | put out)
  example: The alarm woke us when the stove caught fire.
weaken-sentence: (coffee | tea | soup | water | drink | drinks | food | shower) @6 hot
  example: The coffee comes out too hot to hold.
