// Arrived damaged: the item was broken, dented, leaking or spoiled on delivery.

<smashed>: damaged | cracked | shattered | smashed | crushed | dented | chipped | squished
  | squashed | mangled | busted | broken | (banged | beat | beaten) up
  | in ~2 (pieces | bits | shards)
<damaged>: <smashed> | broke | bent | scratched | scuffed | torn | ripped | warped | melted
  | leaking | leaked | spilled | destroyed | ruined | punctured | snapped | split | creased
  | crumpled | dinged | gouged | deformed | spoiled | rotten | soaked | burst | rusty | rusted
  | (caved | bashed | pushed) in | mushed | flattened | scraped | dog eared | waterlogged | nicked
<damage>: damage | crack | cracks | dent | dents | chip | scratch | scratches | scuff | scuffs
  | tear | tears | rip | rips | hole | gouge | gouges | ding | dings | gash | crease | creases
  | shards | rust
<size>: big | huge | large | small | deep
<is-damaged>: (<is> | its | <have> | there <is>) <adverbs>? <a>? <size>?
<delivery>: arrived | arrives | arrival | delivered | delivery | showed up | turned up | received
  | recieved | <on-arrival> | unboxed | unpacked | unwrapped | <unpack> ~2 <container> | brand new
  | (got | came) <it>? (today | yesterday | in the mail)
  | (poorly | badly | loosely) (packed | packaged)
  | (poor | bad | terrible | no) (packaging | packing | padding | bubble wrap) | courier | ups
  | fedex | the (box | carton | parcel) <seem> | got here | from the factory

clear: <arrive> (<adverbs> | to <me> | today | yesterday | late and)? <damaged>
  example: The mirror arrived completely shattered.
clear: (arrived | came | delivered | showed up) ~3 with ~3 (<damaged> | <damage>)
  example: It came with a big dent in the door.
<bad>: terrible | poor | bad | horrible | awful | rough
clear: <arrive> in <a>? <adverb>? <bad> (condition | shape)
  example: The book came in terrible condition.
clear: (<damaged> | <damage>) ~4 <on-arrival>
  example: Two plates were cracked in transit.
clear: <on-arrival> *7 <is-damaged> (<damaged> | <damage>)
  example: When it arrived, the lid was cracked.
clear: <received> (<it> | <a> | <owner> ~1 | item | product)? <adverb>? (<smashed> | leaking)
  example: I received a cracked bowl.
<discover>: find | found | discover+ | see | saw
clear: <unpack> ~3 (to | and | only to) <discover> ~5 (<damaged> | <damage>)
  example: I opened the box to find the glass smashed.
weak: <delivery> @12 (<damaged> | <damage>)
  | came *8 <is-damaged> (<damaged> | <damage>)
  example: It came today and the frame is bent.
clear: <was> already (<smashed> | bent | torn | leaking | scratched | scuffed)
  | (shipping | transit | freight) damage
  example: The handle was already cracked.
<leaked>: leaked | spilled | leaking | exploded | burst
clear: <leaked> ~3 (in | inside | into | over) the ~1 <outer-box>
  example: The shampoo leaked all over the box.
weak: <was> <adverbs>? <smashed>
  | already had ~3 <damage> !<after-use>
  | (shattered | broken) glass
  example: Half of the cookies were crushed.
weak: ^ (damaged | shattered | dented | smashed | crushed) ($ | <product> | <container> | goods)
  | ^ broken ($ | <container> | item | product)
  example: Damaged item.
weak: <not> survive the? (shipping | trip | delivery | journey | transit | mail | post)
  | <not> (arrive | come | make it) ~1 (intact | in one piece)
  | (box | bag) ~4 of (crumbs | shards | broken)
  example: It did not survive shipping.

// Damage that came later, or only to the outer box

<intact>: fine | intact | ok | okay | perfect | unharmed | undamaged | safe | unscathed | protected
  | not (damaged | broken | harmed)
ignore-sentence: <outer-box> *8 (<damaged> | <damage>) *12 <intact>
  | (<damaged> | <damage>) <outer-box> *12 <intact>
  example: The box arrived crushed but the lamp inside was fine.
ignore-overlap: (<damaged> | <damage>) ~3 <after-use>
  | <after-use> *6 (<damaged> | <damage>)
  | <damaged> (in $ | by (my | the <pet>))
  example: It was broken within a week.
<not-goods>: <human> | heart | hair | skin | nails | rules | promises
ignore-overlap: <not-goods> <was> <adverbs>? <damaged>
  | broken (down | up into | english)
  | (seal | seals) ~4 (broken | torn | ripped)
  example: I was crushed.
ignore-overlap: (come | comes) in ~2 pieces
  | <arrive> in <count> pieces *6 (assemble+ | easy | together)
  | (drilled | drainage | mounting | screw | vent | air | drain) hole
  | (memory | micro | sim) chip
  | (<damage> | <damaged>) (resistant | proof | protection | protector)
  example: It came with a drainage hole.
