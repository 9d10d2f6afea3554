// Poor durability: the product breaks, tears or wears out in normal use.

<broke>: broke | snapped | cracked | ripped | tore | split | shattered | frayed | bent | rusted
  | chipped | peeled | unraveled | unravelled | disintegrated | crumbled | warped | popped
  | shredded | collapsed | buckled | stripped | separated | deflated
<breaks>: break | breaks | snap | snaps | crack | cracks | rip | rips | tear | tears | fray | frays
  | bend | bends | rust | rusts | chip | chips | peel | peels | scratches | dents | tarnishes | pills
<degrading>: breaking | cracking | ripping | tearing | splitting | fraying | rusting | chipping
  | peeling | flaking | unraveling | unravelling | pilling | sagging | tarnishing | corroding
  | disintegrating | crumbling | warping | separating | leaking | fading | shedding
<degrade>: break | crack | rip | tear | split | fray | rust | chip | peel | flake | unravel | pill | sag
  | tarnish | corrode | disintegrate | crumble | warp | separate | leak | fade
<structure>: <part> | seam | seams | stitching | stitches | zipper | zip | sole | soles | heel | buckle
  | clasp | chain | band | headband | frame | plastic | fabric | material | coating | finish | paint
  | plating | lining | leather | elastic | latch | spring | tip | tips | bristles | cord | cable
  | wire | connector | jack | arm | tab | tabs | hook | glue | pad | pads | foam | rubber | binding
  | spine | pages | mesh | stone | stones | velcro | gear | gears | weld | welds | string | strings
<come>: come | comes | came | coming
<fall>: fall | falls | fell | falling | fallen

clear: (<fall> | <come>) <adverb>? (apart | to (pieces | bits)) | <come> (unglued | unstitched | unsewn)
  example: It fell apart in the wash.
clear: (<broke> | broken | torn | tarnished | faded | pilled) (off | open | apart | in (half | two) | on me)? <soon>
  example: The clasp snapped after two days.
clear: <structure> ~2 <adverb>? (broke | snapped | cracked | ripped | tore | frayed | rusted | unraveled | disintegrated | crumbled | gave way)
  example: The zipper broke.
clear: (it | they | this | these | mine | ours | one | both | thing) <have>? <adverbs>? (broke | snapped | ripped | tore | disintegrated) | (broke | snapped) (right | clean)? (off | in (half | two))
  example: Mine snapped in half.
weak: broke | snapped | disintegrated | (<product> | <structure>) <have>? <adverb>? (<broke> | broken) ($ | at | along | when | while | off | under)
  example: Used it gently and the bowl broke.
clear: <breaks> (off | apart)? (way)? (too | very | so | really | super)? (easily | easy | quickly) | <keep> (breaking | snapping | ripping | tearing)
  example: The tips break too easily.
clear: (<begin> (to <degrade> | <degrading>) | already <degrading>) | <degrading> <soon>
  example: The coating started to peel.
weak: <structure> ~2 (<degrading> | peels | flakes | rusts | frays | cracks | breaks | rips | tears | split | peeled | flaked | chipped | separated)
  example: The paint is flaking.
weak: (<structure> | <product>) ~2 ((<fall> | <come> | popped | rubbed | rubs | wore | wears | peeled | flaked) (right)? off | <come> (undone | loose | unraveled)) | (pages | bristles | stone | stones | stuffing) ~2 (<fall> | <come>) out
  example: A wheel came off.
clear: (wore | worn | wears | wear | wearing) (out | through | thin | down | off) <soon> | <structure> ~2 (wore | worn | wears) (out | through)
  example: The soles wore through in a month.
weak: (wore | worn | wears | wearing) (out | through) | (hole | holes | rust | cracks | tears) ~4 <soon> | (already (has | have | had | got) | developed | sprung | sprang) ~2 (hole | holes | rust | crack | cracks | tear | leak)
  example: There were holes in the toes after three wears.
clear: (only | barely) (lasted | held up | survived) (me | us)? for? <hedge>? <quantity> (<days> | <uses>) | lasted (me | us)? for? (only | just | barely | less than | all of | under) <quantity> (<days> | <uses> | year)
  example: These only lasted three weeks.
weak: lasted (me | us)? for? <hedge>? <quantity> (<days> | <uses> | year) | <not> (last | lasted | survive | make it) ((very | that)? long | $ | <duration> | (more than | through | past) | the (first | week | month | season))
  example: It didn't even last a month.
clear: <not> (hold | holding | held | stand) up ($ | well | to | <soon> | very | at all | over | in) | not (very | at all | that | too)? (durable | (built | made) to last) | (poor | bad | terrible | low | zero | no | lacks) durability
  example: They don't hold up to daily use.
clear: <be> (a (little | bit) | very | too | so | really | extremely | pretty | quite | super)? flimsy
  example: The frame is very flimsy.
weak: flimsy | flimsey | (cheaply | poorly | shoddily | badly) (made | built | constructed | stitched | sewn) | (poor | cheap | shoddy | terrible | bad) (build | construction | workmanship | stitching) | (too | very | extremely | so) (fragile | brittle)
  example: Cheaply made.
weak: (destroyed | shredded | chewed (through | up) | (tore | ripped) ~1 (up | apart)) ~2 <soon>
  example: My puppy destroyed it in ten minutes.

// Other senses

ignore-overlap: (broke | break | breaks | breaking) ((me | my ~1)? out | in $ | (it | them)? in !(half | two | <duration> | the | pieces) | down and | up | even | the (bank | ice | news | rules | mold | habit) | into (a | my | the))
  example: The cream broke me out.
ignore-overlap: (broke | break | breaks | tore | ripped) (me | (at)? (my | your | his | her) heart) | (i | im | we | he | she | am | go | going | went) <be>? <adverb>? (broke | snapped | <fall> apart) | (ripped | rip) (me | us)? off
  example: The ending broke my heart.
ignore-overlap: (plot | story | ending | argument | marriage | life | family | world | relationship | logic | premise | narrative | excuse | characters | meat | pork | roast | things) ~4 (<fall> apart | flimsy | <not> hold up | <begin> to <degrade>) | flimsy (plot | story | excuse | premise | argument | box | packaging)
  example: The plot falls apart halfway through.
ignore-overlap: (<arrive> | was | were) <adverb>? (broke | broken | torn | cracked | ripped) (already | immediately)? <on-arrival> | <arrive> <adverb>? <broke> | <broke> (in | during) (transit | shipping | shipment | delivery)
  example: It broke during shipping.
ignore-overlap: <come> (apart | off) (easily | easy | for | to (clean | wash) | so | with) | (snapped | snap | snaps | popped) (right | easily)? (in $ | into | on | onto | together | shut | a | some | photos | pictures) | (peel | peels | peeled) (off | away)? (easily | easy | cleanly)
  example: The blades come apart for cleaning.
ignore-overlap: (battery | batteries | charge | scent | smell | fragrance | flavor | bottle | bag | supply | effect | curls | perfume | candle | candles) *5 (last | lasted | faded | fading | fade | wore off | wears off)
  example: The scent didn't last long.
