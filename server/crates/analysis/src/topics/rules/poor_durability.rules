// Poor durability: the product breaks, tears or wears out in normal use.

<degrade>: break+ | broke | broken | snap+ | crack+ | rip+ | tear+ | tore | torn | split | splits
  | splitting | fray+ | rust+ | chip+ | peel+ | flake+ | unravel+ | unravelled | unravelling | pill+
  | tarnish+ | corrode+ | disintegrate+ | crumble+ | warp+ | separated | separating | shatter+
  | shredded | bent | bends | buckled | collapsed | sagging | sags | deflated | stripped | splinter+
<work-loose>: <fall> | <come> | pop+ | rub | rubs | rubbed | rubbing | <wear> | pull+
<detach>: <work-loose> right? (off | apart) | <come> (undone | loose | unglued | unstitched)
  | let go | <give> way
<deteriorate>: <degrade> | <detach> | <wear> (out | through | thin | down | away) | fade+ | leak+
  | holes | (lost | lose | loses) ~2 (shape | color | stick | elasticity) | stretched out
  | turned green | rusty | <was> shot | destroyed | <go> (dull | flat) | <fall> out | stuffing
  | scratched
<broke>: broke | snapped | cracked | ripped | tore | split | frayed | rusted | unraveled | crumbled
  | disintegrated | gave way
<structure>: <part> | seam | seams | stitching | stitches | zipper | zip | sole | soles | heel
  | buckle | clasp | chain | band | headband | frame | plastic | fabric | material | coating
  | finish | paint | plating | lining | leather | elastic | latch | spring | tip | tips | bristles
  | cord | cable | wire | connector | jack | arm | tab | tabs | hook | glue | pad | pads | foam
  | rubber | binding | spine | pages | mesh | stone | stones | velcro | gear | gears | weld | welds
  | string | strings | metal | print | hem | threads | surface | wood | veneer | nonstick | teeth

clear: (<fall> | came | coming) <adverb>? (apart | to (pieces | bits))
  | <come> (unglued | unstitched)
  example: It fell apart in the wash.
<marred>: broken | shattered | bent | chipped | peeled | tarnished
clear: (<broke> | <marred>) (off | open | on me)? <soon>
  example: The clasp snapped after two days.
weak: <deteriorate> @8 (<after-use> | already)
  | <deteriorate> ~2 <quickly>
  example: Two washes and the hem is full of holes.
clear: <structure> (~3 and)? ~3 <adverb>? (<broke> | peeled)
  example: The zipper broke.
clear: (<pronoun> | one | both) <have>? <adverbs>? (broke | snapped)
  | (broke | snapped | split | ripped) (right | clean)? in (half | two)
  example: Mine snapped in half.
weak: broke | snapped | disintegrated
  | <product> <have>? <adverb>? <broke> ($ | at | when | on | open)
  | tore apart | (break | breaks) in half
  example: Used it gently and the bowl broke.
<breaks>: break | breaks | snaps | cracks | rips | tears | bends | chips | scratches | scratched
clear: <breaks> <very>? <very>? easily
  | <keep> (breaking | snapping | ripping | tearing)
  example: The tips break too easily.
clear: <begin> to? (<degrade> | <detach>)
  | already (<degrade> | <detach>)
  example: The coating started to peel.
weak: <structure> ~3 (<degrade> | <detach>)
  | <begin> to? <deteriorate>
  | (pages | bristles | stone | stones | stuffing | screws) ~2 (<fall> | <come>) out
  example: The paint is flaking.
clear: <wear> (out | through | thin | down) <soon>
  | <structure> ~2 (wore | worn | wears) (out | through)
  example: The soles wore through in a month.
weak: (wore | worn | wears) (out | through)
  | (developed | sprung | sprang) ~2 (hole | holes | crack | leak)
  example: It sprang a leak.
<lifetime>: <me>? for? <hedge>? <quantity> (short | full | whole)? (<days> | <uses> | year)
clear: (only | barely) (lasted | held up | survived) <lifetime>
  | lasted <me>? for? (only | just | barely | less than | all of | under) <lifetime>
  example: These only lasted three weeks.
<survive>: last | lasted | survive | make it
weak: lasted <lifetime> !(so far | and counting)
  | <not> (last | lasted) (<very>? long | that long | $)
  | <not> <survive> (more than | through | past)? (<lifetime> | (the | <quantity>) ~1 <period>)
  example: It didn't even last a month.
clear: <not> (hold | holding | held) up
  | <not> stand up to
  | not (<very> | at all | that)? durable
  | not (built | made) to last
  | (poor | bad | terrible | low | zero | no | lacks | not great) durability $
  | durability <is> (<a> (issue | problem) | poor | terrible | lacking | bad | questionable)
  example: They don't hold up to daily use.
clear: <be> <very>? (flimsy | (cheaply | poorly) made)
  example: The frame is very flimsy.
weak: flimsy | flimsey
  | (cheaply | poorly | shoddily | badly) (made | built | constructed | sewn)
  | (poor | cheap | shoddy | terrible | bad) (build | construction | workmanship | stitching)
  | <very> (fragile | brittle) | made <very>? cheaply
  example: Cheaply made.
weak: (shredded | chewed (through | up | apart)) ~2 <soon>
  example: My puppy chewed through it in ten minutes.

// Other senses

<break-particle>: (me | my ~1)? out | <it>? in ($ | after | quickly | nicely) | up | even
  | (into | down)? !<after-use> <determiner> | things
  | in (fast | well | properly | perfectly | easily)
ignore-overlap: (broke | break+) <break-particle>
  | (broke | break+) <owner> (bank | budget | ice | news | rules | mold | habit)
  | (a | coffee | lunch) break | wear and tear
  example: The cream broke me out.
ignore-overlap: (broke | break+ | tore | ripped) (me | at? <owner> heart)
  | rip+ <me>? off $ | a rip off
  | (<human> | am | <go>) <be>? <adverb>? (broke $ | snapped | <fall> apart | torn)
  example: The ending broke my heart.
<abstraction>: plot | story | ending | argument | marriage | life | family | world | relationship
  | logic | premise | narrative | excuse | characters | meat | pork | roast | things | movie | film
  | novelty | excitement | chapter | friendship | everything
ignore-overlap: <abstraction> ~4 (<deteriorate> | flimsy | <not> hold up)
  | flimsy <abstraction> | flimsy ~2 <outer-box> | <outer-box> ~5 flimsy
  | <body-part> ~3 (peel+ | flake+ | crack+)
  example: The plot falls apart halfway through.
<on-unpacking>: <on-arrival> | <arrive> | <unpack> ~2 <outer-box> | unpacked | unboxed
ignore-overlap: <deteriorate> ~5 <on-arrival>
  | <on-unpacking> *7 <deteriorate> !(~2 <after-use>)
  | <was> already <deteriorate> | brand new *4 already
  example: It broke during shipping.
<into-place>: in ($ | without | with) | in place | into | on | onto | together | shut | closed | a
  | some
ignore-overlap: <come> (apart | off) (easily | easy | for | to (clean | wash) | so | as)
  | (snap+ | pop+) (right | easily)? !<after-use> <into-place>
  | (peel+ | tear+ | separate+) (off | away)? (easily | easy | cleanly)
  | ((easy | hard | have) to | you) (peel | separate | tear)
  example: The blades come apart for cleaning.
<consumable>: battery | batteries | charge | flavor | bottle | supply | effect | curls
ignore-overlap: <consumable> *4 not? (last+ | fade+)
  example: The charge didn't last long.
// What is meant to be used up does not wear out.
ignore-review: scent | scents | fragrance | perfume | cologne | candle | candles | smells
  example: It doesn't last long. Nice scent, though.
