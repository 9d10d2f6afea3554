// Missing parts: something that belongs in the box was not there.

<content>: <part> | manual | instructions | charger | cable | cables | cord | adapter | remote | key
  | keys | tool | tools | wrench | case | filter | filters | item | items | pages | page | disc
  | disk | cd | card | cards | label | tip | tips | pump | mount | stakes | anchors | dowels
  | gasket | scoop | straw | brush | bulb | bulbs | drawer | insert | battery | pegs | fasteners
  | fittings | order
<in-the-box>: (in | inside | from) (the | my) <container>
<not-supplied>: <was> not there
  | <not> (included | inside | enclosed | supplied | packed | sent | <in-the-box>) | left out
  | nowhere (to be (found | seen) | in) | absent
<arrived>: arrived | came | shipped | delivered | showed up
<counted-content>: a? <count> | <a> ~1 <content>
<promised>: supposed to (come with | include | contain | (have | be | get) &<counted-content>)
  | should (have (come with | included | been) | include | be | come with)
  | (says | said | shows | states | claims | lists) ~2 (includes | comes with | contains | included)
<order-of>: ordered | paid for | bought | (pack | set | box) of | says | advertised as
<ordered-count>: <order-of> ~2 <count>
<shortfall>: <count> !(<period> | star | stars | work+ | of them work+ | percent | inches | feet)

clear: <content> ~3 <is>? <adverb>? missing
  example: Two of the screws were missing.
clear: missing ~3 <content>
  | (mine | ours | copy | set | <container>) (was | came) missing
  example: The kit is missing a bracket.
clear: <arrive> ~1 missing
  | missing (<in-the-box> | <on-arrival>)
  example: The topper was missing from the box.
weak: <is> <adverb>? missing
  | missing (<count> | half | several | a (few | couple))
  | <count> ~2 missing
  example: The ladle was missing.
clear: <content> <was> <adverb>? <not-supplied>
  example: The remote was not in the box.
weak: <content> ~5 <not-supplied> | <was> not <in-the-box>
  | <content> ~2 never (came | arrived)
  example: The wrench is nowhere to be found.
clear: (arrived | shipped | showed up | mine came) without (~3 <content> | (the | its) ~2 $)
  example: It arrived without the power cord.
<include>: come with | came with | include+ | contain+ | <received> | <send>
weak: <arrived> (without | with no | minus | lacking | sans) (~2 <content> | <determiner> ~2 $)
  | there <was> no ~2 <content>
  | (did not | never) <include> ~3 <content>
  | (did not | never) <get> <determiner> ~2 <content>
  | (did not | never) <receive> the (<ordinal> | other | rest)
  example: Mine did not come with the wrench.
weak: (no | there <was> not) ~3 (<in-the-box> | <was>? (included | supplied | provided) | came)
  | (<receive> | <arrived> | <container> (had | contained)) ~4 but (no | not the) ~2 $
  | no ~2 <content> ~2 inside | where <is> the ~1 <content>
  | <unpack> ~2 <container> *5 no ~2 <content>
  example: No bolts in the package.
<got-fewer>: only ~1 <shortfall> | (there <was> | <receive>) (none | only) | <not-supplied>
<counted>: had | has | <was> | <receive> | counted
clear: <promised> *10 <got-fewer>
  | <promised> *10 (mine | it | there) (did not | <was> (no | not))
  | <promised> <count> *5 (mine | it | there | <reviewer>) <counted> <count>
  example: It was supposed to come with six, but I only got four.
<only-got>: only (<receive> | came | contained | had)? | <receive> (only | just)
clear: <ordered-count> *7 <only-got> <shortfall>
  | <ordered-count> *7 <receive> a single
  example: I paid for 12 and only received 9.
weak: <ordered-count> *5 (<receive> <shortfall> | <count> <arrived> $)
  example: Ordered four, received three.
<were-supplied>: <in-the-box> | <content> $ | <was>? (included | <arrived>)
weak: only (<received> | contained | included | came with) (<shortfall> | half | part)
  | (<receive> | contained | came with) only <shortfall>
  | only (got | <received>) the ~1 $
  | only got <shortfall> !(# | into | through)
  | only (had | has | found)? <count> ~3 <were-supplied>
  | <count> of the <count> ~1 <was>? (<arrived> $ | included | <in-the-box>)
  example: Only three pegs in the bag.
clear: (<be> | came up) short by? <quantity> ~2 <content>
  example: The kit was short two dowels.
weak: <count> (~1 <content>)? short $
  | (<be> | came up) short by? (<count> | several)
  | shorted <me>
  example: We were two bolts short.
weak: (<container> | case) (was | <arrived>) <adverb>? empty
  | (<receive> | arrived) an empty
  | (<arrive> | (<product> | <container>) <be>) incomplete
  | incomplete (set | <container> | <product>)
  example: The box was empty.
weak: (forgot | failed | neglected) to (include | pack | send | put in)
  | (left out | they forgot) ~2 <content>
  | not (include | come with)? enough (screws | bolts | hardware | nuts | parts | pieces)
  example: They forgot to include the hardware.

// Other senses

<intangible>: something | spark | magic | flavor | scent | smell | bass | depth | emotion | feature
  | features | information | detail | details | step | steps | option | fun | charm | ability | info
  | wit
ignore-overlap: <human> am? ~1 missing !(<quantity> ~1 <content>)
  | <go> missing
  | missing (out | the (point | mark) | link | persons | person | girl | child)
  example: Maybe I was missing a step.
ignore-overlap: (<intangible> | what | seal) ~2 missing
  | missing ~2 <intangible>
  | only (thing | piece | part) ~1 missing
  example: Something was missing from the sound.
<mishap>: scratch | chip | problem | problems | issue | issues | damage | hitch | delay | dent
ignore-overlap: (replace+ | for | find) ~3 missing
  | missing piece (of | to | in) (my | our)
  | without (a | any) single? <mishap>
  example: It arrived without a scratch.
ignore-overlap: (battery | batteries) <is>? not included
  | no (broken | damaged | padding | packing | bubble | protection | cushioning)
  | no batteries included | gift card
  example: The battery is not included.
