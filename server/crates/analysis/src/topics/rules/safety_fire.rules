// Safety: fire, heat, electricity and explosions. Health and injuries are in safety_health.rules.
// "Burn", "flame" and "smoke" never count alone: candles and grills are meant to do that.

<catch>: catch | catches | catching | caught | catched
<emit>: shoot | shoots | shooting | shot | throw | throws | throwing | threw | spit | spits | spat
  | spitting | emit | emits | emitted | emitting | (give | gives | gave | giving | let) (off | out)
<burnt>: burning | burnt | burned | scorched | melting | melted | hot | fried
<wiring>: plug | plugs | cord | cable | wire | wires | wiring | outlet | socket | prong | prongs
  | charger | adapter | port | connector | motor | insulation | power (supply | strip | brick)
<property>: house | home | apartment | kitchen | garage | room | place | table | counter
  | countertop | carpet | rug | couch | sofa | bed | mattress | sheets | desk | wall | floor
  | nightstand | dresser | furniture | curtain | curtains | outlet | mantle | mantel

// Fire

clear: <catch> (on | a)? fire | <catch> ~3 on fire | <catch> alight
  example: The base caught on fire.
clear: (burst+ | went up | goes up | erupt+ | engulfed | exploded | broke out) (in | into) (flame | flames | smoke | fire)
  example: It went up in flames on the counter.
clear: (start+ | cause+ | sparked) (a | an)? (small | little | house | electrical | kitchen | huge)? (fire | fires) !(pit | in the (pit | fireplace | stove))
  example: This charger started a fire.
clear: (fire | burn | shock | electrical | electrocution | explosion) (hazard | hazards | hazzard | risk | danger | trap)
  example: A real fire hazard.
clear: (risk | danger) of (fire | burns | shock | electrocution | explosion | injury)
  example: There is a risk of fire with this plug.
clear: (almost | nearly | could have | about) (burned | burnt | set) (down | ~3 (down | on fire | alight))
  example: It nearly burned my house down.
weak: (burn+ | burnt) (down ~2 <property> | ~2 <property> down) | set ~3 (on fire | alight)
  example: This will burn your house down.
weak: <be> <adverb>? on fire | ignited | the fire ~2 (burned | spread) | (house | electrical) fire | fire (department | brigade | extinguisher | crew | fighters)
  example: The whole jar was on fire.
clear: flames ~2 (<emit> | came | coming | come) (out | from) | <emit> out? (flames | fire | sparks | smoke from)
  example: Flames shot out of the back.
weak: (flame | flames) ~3 (dangerously | out of control | (too | so | very | really | extremely) (high | big | large | tall))
  example: The flame got way too high.
weak: (scorched | singed | charred | (burned | burnt | melted) (a hole (in | through | into) | through)?) <determiner> ~1 <property>
  example: It scorched my countertop.
weak: (scorch | burn | char) (mark | marks) | (burned | burnt | melted) a hole
  example: It left a scorch mark behind.

// Sparks and smoke

clear: (<begin> to? | <keep>) (spark+ | arc+ | smolder+ | smoulder+) | sparking | arcing
  example: The cord began to spark.
clear: <product> <adverb>? (sparked | sparks | arced | arcs) | sparks ~2 (flew | fly | flying | came | coming | shot | shooting)
  example: The plug sparked when I pulled it out.
weak: spark | sparks | sparked | blue flash
  example: I saw a spark inside.
clear: smoke ~3 (came | coming | come | comes | pour+ | billow+ | rising | rose) (out | from)
  example: Smoke was pouring out of the vents.
clear: (<device> | it | thing) <adverb>? (<begin> to? (smoke | smoking) | (was | is) smoking !(hot | fast | good))
  example: The motor started smoking.
weak: <begin> to? (smoke | smoking) | <device> <adverb>? (smoked | smokes) | (puff | cloud) of smoke | fill+ ~3 with smoke
  example: Plugged it in and started smoking.
clear: (smell+ | smelt | odor | odour | stink+ | stench | reek+) ~1 (of | like)? (<burnt> (plastic | rubber | wire | wires | wiring | electronics) | electrical)
  example: It smells like burning plastic.
weak: (burning | electrical) (plastic | rubber | electrical | wire)? (smell | odor | odour) | (smell+ | smelt) (like | of)? (something | it | its) (is | was)? (burning | on fire)
  example: There is a burning smell.
weak: (smell+ | smelt) (smoke | gas | propane) | (gas | propane | fuel) (leak | leaks) | leak+ (gas | propane | fuel | acid) | carbon monoxide
  example: The valve leaks propane.

// Heat

clear: overheat+ | over heat+
  example: It overheats within minutes.
clear: (too | so) hot to (the? touch | hold | handle | pick up | wear | keep ~2 on) | (dangerously | scalding | scorching | alarmingly | frighteningly | scary) hot
  example: The left cup got too hot to touch.
clear: (so hot | hot enough) *5 (burn+ | burnt | melt+ | blister+ | scorch+ | smok+ | (can | could) (not | barely | hardly) even? (touch | hold | pick))
  example: It gets so hot that I can't hold it.
weak: (<become> | run | runs | ran) <adverb>? (extremely | insanely | burning | red | incredibly | crazy | unbearably | super | way too | very very | boiling) hot
  example: The brick gets extremely hot.
weak: glow+ (bright)? (red | orange)
  example: The coils glowed red.
clear: <wiring> ~3 (melted | melting | melts | scorched | charred | blackened | (burned | burnt) (up | through)?) | (melted | scorched | charred) <determiner>? ~1 <wiring>
  example: The plug melted into the socket.
weak: (plastic | housing | casing | handle | <device>) ~2 (melted | melting | melts | <begin> to melt)
  example: The housing started to melt.

// Electricity

clear: (electric | electrical) (shock | shocks | jolt) | electrocute+
  example: I got an electric shock from the frame.
clear: (got | get | gave ~2 | gives ~2 | received | felt) (a | an) ~1 (shock | shocks | jolt | zap) ($ | when | from | every | each | off | while | if)
  example: It gave my wife a nasty shock.
clear: (<product> | <keep>) <adverb>? (shock+ | zap+) (me | you | us | him | her | my ~1) !(how | that | with | by | at) | (got | get | getting) (shocked | zapped) !(how | that | at)
  example: The lamp zapped me twice.
clear: (exposed | bare | live) (copper | electrical)? (wire | wires | wiring) | (wire | wires | wiring) ~3 (exposed | bare)
  example: The wires are exposed at the base.
weak: short circuit+ | shorted out? | (trip+ | blew | blows | blown | popped) ~3 (breaker | breakers | fuse | fuses | gfci)
  example: It tripped the breaker.

// Explosions

clear: (<product> | glass | <container> | candle | lid | door | tire | dish | pot) <adverb>? (exploded | explodes | blew up | blows up | blew apart)
  example: The glass door exploded.
weak: explode+ | explosion | blew up
  example: Exploded in my hand.
clear: (battery | batteries | cell | cells | power bank) ~4 (swell+ | swollen | bulge+ | bloated | puffed | ballooned | expanded) | (swollen | bulging | bloated) (battery | batteries)
  example: The battery swelled and split the case.
weak: (glass | jar) ~2 (shattered | cracked | burst | broke) ~4 (while | when | as | during) ~3 (burning | lit | hot | cooking | heating | baking | use)
  example: The jar cracked while it was burning.

// Other senses

ignore-overlap: spark+ ~2 (joy | interest | curiosity | imagination | creativity | conversation | conversations | debate | ideas | memories | romance)
  example: It never really worked as a way to spark my interest.
ignore-overlap: spark (plug | plugs | between | of) | sparking (water | wine | clean) | (lack+ | lost | missing | creative | romantic) ~2 spark
  example: The spark plug is the wrong thread.
ignore-overlap: (explode+ | explosion) (with | of) | (flavor | flavors | taste | head | brain | mind | popularity | market) ~2 (explode+ | explosion | blew up) | exploded (view | diagram)
  example: It is hardly an explosion of flavor.
ignore-overlap: (mouth | tongue | lips | throat) ~2 on fire | (overheat+ | hot) (protection | shutoff | sensor | warning)
  example: My mouth was on fire.
ignore-overlap: (i | we | you | he | she | who | baby | dog) ~3 overheat+ | sparking joy
  example: I overheat at night under any blanket.
ignore-sentence: kindling | tinder | campfire | firewood | charcoal | ferro | flint | fire (starter | starters) | fireworks | (easy | easier | hard | great | good | perfect) (to | for) start+ a? (fire | fires)
  example: The kindling caught fire slowly.
ignore-sentence: (soot | sooty | wick | wicks | smoker | brisket | incense) *12 (smoking | smoke) | (smoking | smoke) *12 (soot | sooty | wick | wicks | blow | blew | blown)
  example: The wick is long, so it started smoking.
weaken-sentence: (smell+ | scent) *6 (wood | fireplace) | (coffee | tea | soup | water | drink | drinks | food) *6 hot
  example: It keeps my coffee scalding hot.
