// Vocabulary that several topics share. docs/red-flags.md describes the syntax.

// Read by the matcher

// `^` and `$` test for these words, and a clause scope ends at them.
<clause-boundary>: . | , | but | and | so | because | though | although | however | until | then
  | except | unfortunately | sadly
// A `~` gap skips none of these words, so it neither leaves its clause nor hides a negation.
<gap-stop>: . | , | but | and | because | though | although | however | until | then | except
  | not | no | never | without | nothing | none | zero | hardly | rarely | if | might | may | unlike
// A following scope ends here: the sentence returns to the reviewed product.
<subject-change>: but | however | mine | ours | this | these | sure enough | same | new one

// Grammar

<be>: is | are | was | were | its | theyre | thats | be | been | being
<become>: get | gets | got | getting | gotten | become+ | became | went | goes | gone | turn+
<seem>: look+ | seem+ | appear+ | feel | feels | felt
<have>: has | have | had | having
<auxiliary>: <be> | <have> | do | does | did | will | would | can | could
<begin>: start+ | begin | begins | began | begun | beginning
<keep>: keep | keeps | kept
<stop>: stop+ | stoped | quit | quits | quitting | cease+
<not>: <auxiliary>? (not | never | no longer) (even | ever)?
<unable>: (will | would | does | do | did | can | could | is | are | was) not (even | ever)?
  | (refuse+ | fail+ | unable) to | never | no longer
<adverb>: already | all | just | also | both | completely | totally | literally | actually | really
  | very | so | pretty | quite | badly | slightly | partially | partly | severely | extremely
  | simply | suddenly | now | basically | entirely | almost | nearly | super | still | somewhat
  | a (bit | little) | kind of | sort of | kinda | absolutely | immediately | promptly | way
  | constantly | always | randomly | eventually | quickly | heavily | terribly | horribly | rather
  | finally
<adverbs>: <adverb> <adverb>?
<evidently>: clearly | obviously | definitely | evidently | apparently | visibly | certainly
  | probably | likely | surely | undoubtedly
<article>: a | an | the
<determiner>: <article> | my | our | this | these | that | its | their | his | her | your | some
  | any | both | all | each | every
<body-owner>: my | our | his | her | their | your | the
<anymore>: anymore | any more | any longer

// Quantities and time

<count>: # | one | two | three | four | five | six | seven | eight | nine | ten | eleven | twelve
  | fifteen | twenty | thirty | forty | fifty
<quantity>: <count> ((or | to)? <count>)? | a | an | a? (few | couple of? | handful of) | several
  | a single | half (a | an)
<ordinal>: first | second | third | fourth | fifth | next | # (st | nd | rd | th)
<hedge>: only | just | about | around | barely | maybe | like | almost | under | over | roughly
  | approx | approximately | exactly | (less | fewer) than | a (mere | little over) | not even
<hours>: second | seconds | minute | minutes | min | mins | hour | hours | hr | hrs
<days>: day | days | night | nights | week | weeks | wks | weekend | month | months | mo | mos
  | season | summer | winter | semester
<uses>: use | uses | time | times | wash | washes | washing | washings | wear | wears | wearing
  | wearings | try | tries | trip | trips | ride | rides | walk | walks | run | runs | load | loads
  | cycle | cycles | workout | workouts | charge | charges | session | sessions | outing | outings
<period>: <hours> | <days> | <uses> | year
<duration>: <hedge>? <hedge>? <quantity> (short | full | whole)? <period>
<soon>: (after | within | in | inside | inside of) (<duration> | <hedge>? (days | weeks | minutes | hours))
  | (on | after | during | within | in | by | with | upon)? (the | its | my | their)? very? <ordinal> <quantity>? <period>
  | (on | by) (day | week) <count> | <duration> (later | in | after) | right away | immediately
  | (almost | very | pretty | really | so | too | way too)? (quickly | fast | easily | soon | instantly)
  | (shortly | soon | right | just) after | in no time | already | overnight | straight away
  | after (using | wearing | washing | light | minimal | little | normal | moderate)

// The product, its seller and its delivery

<device>: unit | device | machine | appliance | charger | adapter | adaptor | cord | cable | plug
  | motor | battery | batteries | dryer | heater | blender | mixer | microwave | oven | toaster
  | kettle | fan | lamp | bulb | bulbs | light | lights | phone | tablet | laptop | computer
  | camera | speaker | speakers | headphones | headset | earbud | earbuds | bud | mouse | keyboard
  | router | tv | monitor | screen | display | remote | watch | vacuum | pump | printer | drive
  | card | controller | iron | fryer | cooker | maker | drill | compressor | element | sensor
  | fridge | humidifier | trimmer | shaver | toothbrush | flashlight | radio | player | switch
<product>: it | its | they | theyre | this | these | mine | ours | one | ones | thing | things | item
  | items | product | products | pair | set | both | replacement | <device>
<container>: box | boxes | package | packages | packaging | parcel | carton | bag | bags | envelope
  | bottle | bottles | jar | jars | container | containers | tub | tube | can | cans | packet
  | packets | pouch | wrapper | pack | tin | kit | shipment | order
<part>: part | parts | piece | pieces | component | components | screw | screws | bolt | bolts | nut
  | nuts | washer | washers | hardware | bracket | brackets | leg | legs | wheel | wheels | handle
  | handles | lid | lids | cap | caps | strap | straps | clip | clips | knob | knobs | hinge | hinges
  | panel | panels | shelf | pole | poles | rod | rods | blade | blades | button | buttons | cover
  | base | stand | attachment | attachments | accessory | accessories | hose | nozzle | tray
<seller>: seller | sellers | vendor | company | manufacturer | merchant | supplier | brand | amazon
<arrive>: arrive+ | came | come | comes | delivered | showed up | turned up | shipped | got here
<receive>: receive+ | recieve+ | got | sent (me | us)? | shipped (me | us)? | sold (me | us) | gave (me | us)
<on-arrival>: (on | upon | at) (arrival | delivery | receipt | opening | unboxing)
  | (right | straight | fresh)? (out of? | from) the (box | package | packaging | bag)
  | (when | by the time | before) (it | they | mine | the ~1 | my ~1) (was | were)? <arrive>
  | (when | by the time | before) (i | we)? (first | even)? (open+ | receive+ | recieved | got | unpacked | unboxed | unwrapped)
  | (in | during | from) (transit | shipping | shipment | delivery | transport | the (mail | post))
<listing>: listing | description | ad | ads | advert | advertisement | website | product page
  | picture | pictures | photo | photos | pic | pics | image | images | title | specs
