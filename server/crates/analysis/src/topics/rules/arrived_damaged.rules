// Arrived damaged: the item was broken, dented, leaking or spoiled on delivery.

<damaged>: broken | broke | damaged | cracked | shattered | smashed | crushed | dented | bent | chipped
  | scratched | scuffed | torn | ripped | busted | warped | melted | leaking | leaked | spilled
  | squished | squashed | mangled | destroyed | ruined | punctured | snapped | split | creased
  | crumpled | dinged | gouged | deformed | (banged | beat | beaten) up | in ~2 pieces | in shards
  | spoiled | rotten | soaked | burst
<damage>: damage | crack | cracks | dent | dents | chip | scratch | scratches | scuff | scuffs | tear
  | tears | rip | rips | hole | holes | gouge | gouges | ding | dings | gash | crease | creases
<unpack>: opened | opening | open | unpacked | unboxed | unwrapped | (took | pulled) ~2 out

clear: <arrive> (<adverbs> | to (me | us) | today | yesterday | late and)? <damaged>
  example: The mirror arrived completely shattered.
clear: <arrive> ~3 with ~3 (<damaged> | <damage>) !(resistant | proof | protection | protector | for)
  example: It came with a big dent in the door.
clear: <arrive> in (a | an)? <adverb>? (terrible | poor | bad | horrible | awful | rough | damaged) (condition | shape | state)
  example: The book came in terrible condition.
clear: (<damaged> | <damage>) ~4 <on-arrival>
  example: Two plates were cracked in transit.
clear: <on-arrival> *7 (was | were | had | is | are) <adverbs>? (a | an)? (big | huge | large | small | deep)? (<damaged> | <damage>)
  example: When it arrived, the lid was cracked.
clear: (received | recieved | sent (me | us)?) (it | them | this | mine | a | an | the ~1 | my ~1 | one | item | product)? <adverb>? (broken | damaged | cracked | shattered | dented | smashed | crushed | chipped | leaking)
  example: I received a cracked bowl.
weak: (<arrive> | received | recieved) *8 (was | were | is | are | had | has | its) <adverbs>? (a | an)? (big | huge | large | small | deep)? (<damaged> | <damage>) !<soon>
  example: It came today and the frame is bent.
clear: <unpack> ~3 (to | and | only to) (find | found | discover+ | see | saw) ~5 (<damaged> | <damage>)
  example: I opened the box to find the glass smashed.
weak: <unpack> ~2 <container> *7 (<damaged> | <damage> | shards)
  example: Opened the package, glass shards everywhere.
clear: (was | were) already (broken | cracked | damaged | shattered | dented | bent | chipped | torn | leaking) | (shipping | transit | freight) damage
  example: The handle was already cracked.
clear: (leaked | spilled | leaking | exploded | burst) ~3 (in | inside | into | (all)? over | through | throughout) the ~1 (box | package | packaging | envelope | parcel | mailer)
  example: The shampoo leaked all over the box.
weak: (was | were) <adverbs>? (shattered | smashed | crushed | dented | chipped | damaged | cracked | squished | mangled | busted | broken | (banged | beat) up | in ~2 pieces)
  example: Half of the cookies were crushed.
weak: ^ (damaged | shattered | dented | smashed | crushed) ($ | <product> | <container> | goods | glass) | ^ broken ($ | glass | jar | <container> | item | product)
  example: Damaged item.
weak: <not> survive (the)? (shipping | trip | delivery | journey | transit | mail | post) | <not> (arrive | come | make it) ~1 (intact | in one piece) | (box | bag) of (crumbs | shards | broken)
  example: It did not survive shipping.

// Damage that came later, or only to the outer box

ignore-sentence: (<damaged> | <damage>) *8 but *7 (fine | intact | ok | okay | perfect | unharmed | undamaged | safe | unscathed | protected | not (damaged | broken | harmed))
  example: The box arrived crushed but the lamp inside was fine.
ignore-overlap: (was | were) <adverbs>? <damaged> (<soon> | in $ | by (my | the (dog | cat | kids))) | (i | we | he | she | heart | hair | skin | nails) (was | were) <adverbs>? <damaged>
  example: It was broken within a week.
ignore-overlap: <soon> ,? (it | they | the ~2) (was | were) <adverbs>? <damaged> | (come | comes | came) in ~2 pieces (that | which | and (you | is | are) | so | for | to) | broken (in $ | down | up into | english)
  example: After a month the strap was broken.
ignore-overlap: (come | comes) (in ~2 pieces | with ~3 (hole | holes | chip | tear)) | (drilled | drainage | mounting | screw | vent | air | drain) (hole | holes) | (came | arrived) in <count> (separate)? pieces ,? (and)? easy
  example: It comes with drainage holes.
