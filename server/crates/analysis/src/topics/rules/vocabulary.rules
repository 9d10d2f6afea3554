// Vocabulary that several topics share. docs/red-flags.md describes the syntax.

// Read by the matcher

// `^` and `$` test for these words, and a clause scope ends at them.
<clause-boundary>: . | , | but | and | so | because | though | although | however | until | then
  | except | unfortunately | sadly
// No gap skips these words, so none leaves its sentence or hides a negation or a condition.
<sentence-gap-stop>: . | not | no | never | without | nothing | none | zero | hardly | rarely | if
  | might | may | unlike
<clause-gap-stop>: <sentence-gap-stop> | , | but | and | because | though | although | however
  | until | then | except
// A following scope ends here: the sentence returns to the reviewed product.
<subject-change>: but | however | mine | ours | this | these | sure enough | same | new one

// Grammar

<be>: is | are | was | were | its | theyre | thats | be | been | being
<is>: is | are | was | were
<was>: was | were
<become>: get | gets | got | getting | gotten | become+ | became | went | goes | gone | turn+
<seem>: look+ | seem+ | appear+ | feel | feels | felt
<have>: has | have | had | having
<do>: do | does | did | will | would
<auxiliary>: <be> | <have> | <do> | can | could
<begin>: start+ | begin | begins | began | begun | beginning
<keep>: keep | keeps | kept
<stop>: stop+ | stoped | quit | quits | quitting | cease+
<come>: come | comes | came | coming
<go>: go | goes | went | gone | going
<fall>: fall | falls | fell | falling | fallen
<give>: give | gives | gave | giving | given
<get>: get | gets | got | getting | gotten
<send>: send | sends | sent | sending
<burn>: burn+ | burnt
<wear>: wear | wears | wore | worn | wearing
<make>: make | makes | made | making
<negator>: not | no | never | without | nothing | neither | nor | zero | hardly | rarely
<not>: <auxiliary>? (not | never | no longer) (even | ever)?
<unable>: <not> | (refuse+ | fail+ | unable) to
<very>: very | so | too | really | extremely | super | pretty | quite | incredibly | insanely | way
  | terribly | horribly | worryingly | noticeably | seriously | downright | crazy | ridiculously
  | a (bit | little)
<adverb>: <very> | already | all | just | also | both | completely | totally | literally | actually
  | badly | slightly | partially | partly | severely | simply | suddenly | now | basically | rather
  | entirely | almost | nearly | still | somewhat | (kind | sort) of | kinda | absolutely | finally
  | immediately | promptly | constantly | always | randomly | eventually | quickly | heavily
  | practically | honestly | utterly
<adverbs>: <adverb> <adverb>?
<evidently>: clearly | obviously | definitely | evidently | apparently | visibly | certainly
  | probably | likely | surely | undoubtedly | # percent
<a>: a | an
<article>: a | an | the
<owner>: my | our | his | her | their | your | the
<determiner>: <a> | <owner> | this | these | that | its | some | any | both | all | each | every
<reviewer>: i | we | im | ive | id | weve
<human>: <reviewer> | he | she | you | youre | who
<me>: me | us
<it>: it | them | this | these | mine | one
<pronoun>: it | they | this | these | mine | ours | thing
<anymore>: anymore | any more | any longer
<contrast>: but | however | yet | actually | really | in (reality | person | fact) | instead
  | (turns | turned) out

// Quantities and time

<count>: # | one | two | three | four | five | six | seven | eight | nine | ten | eleven | twelve
  | fifteen | twenty | thirty | forty | fifty
<quantity>: <count> ((or | to)? <count>)? | <a> | a? (few | couple of? | handful of) | several
  | a single | half <a>
<ordinal>: first | second | third | fourth | fifth | next | # (st | nd | rd | th)
<hedge>: only | just | about | around | barely | maybe | like | almost | under | over | roughly
  | approx | approximately | exactly | (less | fewer) than | a (mere | little over) | not even
<hours>: second | seconds | minute | minutes | min | mins | hour | hours | hr | hrs
<days>: day | days | night | nights | week | weeks | wks | weekend | month | months | mo | mos
  | season | summer | winter | semester | afternoon
<uses>: use | uses | time | times | wash | washes | washing | washings | wear | wears | wearing
  | wearings | try | tries | trip | trips | ride | rides | walk | walks | run | runs | load | loads
  | cycle | cycles | workout | workouts | charge | charges | session | sessions | outing | outings
  | hike | hikes | game | games | round | rain | storm | shower | showers | cleaning | miles
<period>: <hours> | <days> | <uses> | year
<duration>: <hedge>? <hedge>? <quantity> (short | full | whole | gentle | light)? <period>
<during>: on | after | during | within | in | by | with | upon
<after-use>: (after | within | with in | in | inside of?) <duration>
  | (after | within | in) <hedge>? (days | weeks | months | minutes | hours)
  | after <hedge>? <count> ~2 | <during>? <owner>? very? <ordinal> <quantity>? ~1 <period>
  | (on | by | in | after) (day | week | month) <count>
  | <duration> (later | in $ | after | of (use | wear))
  | after (using | wearing | washing | ~3 for <duration>)
  | (light | minimal | normal | moderate | regular) (use | wear)
  | (used | wore | worn | washed) <it>? (once | twice | for? <duration>) | <quantity> <uses> and
  | over time
<quickly>: <very>? <very>? (quickly | fast | quick | easily | soon | instantly | rapidly)
  | right away | immediately | in no time | overnight | straight away | (shortly | soon) after
<soon>: <after-use> | <quickly> | already

// The product, its seller and its delivery

<device>: unit | units | device | machine | appliance | charger | adapter | adaptor | cord | cable
  | plug | motor | battery | batteries | dryer | heater | blender | mixer | microwave | oven
  | toaster | kettle | fan | lamp | bulb | bulbs | light | lights | led | leds | phone | tablet
  | laptop | computer | camera | speaker | speakers | headphones | headset | earbud | earbuds | bud
  | mouse | keyboard | router | tv | monitor | screen | touchscreen | display | remote | watch
  | vacuum | pump | printer | drive | card | controller | iron | fryer | cooker | maker | drill
  | compressor | element | sensor | fridge | humidifier | trimmer | shaver | toothbrush | radio
  | flashlight | player | switch | mic | microphone | bluetooth | wifi | timer | clock | scale | toy
  | engine | board | port | ports | backlight | thermostat | hub | console | grinder | power bank
<product>: it | its | they | theyre | this | these | mine | ours | one | ones | thing | things
  | item | items | product | products | pair | set | both | replacement | <device>
<container>: box | boxes | package | packages | packaging | parcel | carton | bag | bags | envelope
  | bottle | bottles | jar | jars | container | containers | tub | tube | cans | packet | packets
  | pouch | wrapper | pack | tin | kit | shipment | order
<outer-box>: box | package | packaging | envelope | parcel | mailer | carton | shipping bag
<part>: part | parts | piece | pieces | component | components | screw | screws | bolt | bolts | nut
  | nuts | washer | washers | hardware | bracket | brackets | leg | legs | wheel | wheels | handle
  | handles | lid | lids | cap | caps | strap | straps | clip | clips | knob | knobs | hinge
  | hinges | panel | panels | shelf | shelves | pole | poles | rod | rods | blade | blades | button
  | buttons | cover | covers | base | stand | attachment | attachments | accessory | accessories
  | hose | nozzle | tray
<seller>: seller | sellers | vendor | company | manufacturer | maker | merchant | supplier | amazon
<contact>: contact+ | email+ | e (mail | mailed | mails) | call+ | message+ | wrote | reach+ out
  | voicemail | voicemails | ticket | tickets | chat
<arrive>: arrive+ | reached <me> | came | come | comes | delivered | showed up | turned up | shipped
  | got here
<received>: receive+ | recieve+ | (sent | shipped | delivered | mailed) <me>? | (sold | gave) <me>
<receive>: <received> | got
<unpack>: open+ | unpack+ | unbox+ | unwrap+ | (took | pulled) ~2 out
<on-arrival>: (on | upon | at) (arrival | delivery | receipt | opening | unboxing)
  | (right | straight | fresh)? (out of? | from) (the | its) (box | package | packaging | carton)
  | before <reviewer> (even | ever | could) ~1 (put | use+ | install+ | assemble+ | wore | touch+)
  | (when | by the time | before) (it | they | mine | <owner> ~1) <was>? <arrive>
  | (when | by the time | before | as soon as) <reviewer>? (first | even)? (<unpack> | <receive>)
  | (in | during | from) (transit | shipping | shipment | delivery | transport | the (mail | post))
<listing>: listing | description | ad | ads | advert | advertisement | website | product page
  | picture | pictures | photo | photos | pic | pics | image | images | title | specs

// Harm, and who suffers it

<hazard>: hazard | hazards | hazzard | risk | danger | trap
<pet>: dog | dogs | cat | cats | puppy | pup | kitten
<body-part>: hand | hands | finger | fingers | thumb | palm | wrist | arm | arms | leg | legs | foot
  | feet | toe | ankle | knee | skin | scalp | face | forehead | cheek | neck | ear | ears | eye
  | eyes | eyelids | lip | lips | mouth | tongue | gums | throat | chest | thigh | shin | paw | chin
