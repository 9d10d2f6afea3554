// Missing parts: something that belongs in the box was not there.

<content>: <part> | manual | instructions | directions | charger | cable | cables | cord | adapter
  | remote | battery | batteries | key | keys | tool | tools | wrench | case | filter | filters
  | item | items | pages | page | disc | disk | cd | card | cards | label | tip | tips | pump | mount
  | stakes | anchors | covers | dowels | gasket | scoop | straw | brush | bulb | bulbs | drawer | insert
<absent>: missing | not (included | there | in (the | my) <container> | inside | enclosed | supplied) | left out | nowhere to be (found | seen) | absent

clear: <content> ~3 (was | were | is | are)? <adverb>? missing
  example: Two of the screws were missing.
clear: missing ~3 <content>
  example: The kit is missing a bracket.
clear: <arrive> ~1 missing | missing (from | in | out of) (the | my) <container> | missing <on-arrival>
  example: The topper was missing from the box.
weak: (was | were) <adverb>? missing | missing (<count> | half | several | a (few | couple))
  example: The ladle was missing.
weak: <content> ~2 (was | were) <absent> | (was | were) not (in | inside) the <container> | nowhere to be (found | seen)
  example: The remote was not in the box.
clear: (arrived | came | shipped | delivered | showed up) without (<determiner> ~2 | ~1 <content>)
  example: It arrived without the power cord.
weak: (arrived | came) with no ~1 <content> | (did not | never) (come with | include | receive | get | send) (the | all | any | its) ~2 <content> | there (was | were) no ~1 <content>
  example: Mine did not come with the wrench.
weak: no ~2 <content> ~2 (included | in the <container> | inside | was included) | no ~2 in the (box | package)
  example: No bolts in the package.
clear: (supposed to (come with | include | have | be | get) | should (have (come with | included | been) | include | be)) *10 (only (got | received | had | came | <count>) | (there (was | were) | got | received) (none | only) | <absent> | (mine | it) did not)
  example: It was supposed to come with six, but I only got four.
clear: (ordered | paid for | bought | (pack | set | box) of | says) ~2 <count> *7 only (got | received | recieved | sent | came | contained | had)? <count> !(<days> | <hours> | star | stars | work | works | worked)
  example: I paid for 12 and only received 9.
weak: only (received | recieved | sent | contained | included | came with) <count> | (received | got | contained) only <count> !<period> | only <count> ~3 (in the <container> | (was | were) (included | sent | delivered) | arrived)
  example: Only three pegs in the bag.
weak: only got <count> ~3 (in the <container> | of the | instead) | <count> ~1 short $ | short (by)? <count> ~1 <content> | shorted (me | us)
  example: We were two bolts short.
weak: (box | package | envelope | bag | case | carton) (was | arrived | came) <adverb>? empty | (received | got | sent ~1 | arrived) an empty | (<arrive> | <be>) incomplete | incomplete (set | kit | order | package | <product>)
  example: The box was empty.
weak: (forgot | failed | neglected) to (include | pack | send | put in) | left out (the | a | all) ~1 <content> | not enough (screws | bolts | hardware | nuts | parts | pieces)
  example: They forgot to include the hardware.

// Other senses

ignore-overlap: (i | im | we | you | youre | he | she | am) ~2 missing | missing (out | the (point | mark) | link | persons | person | girl | child) | (go | goes | went | gone) missing
  example: Maybe I was missing a step.
ignore-overlap: (something | spark | magic | flavor | scent | smell | bass | depth | emotion | feature | features | what) ~2 missing | missing ~2 (something | spark | feature | features | depth | flavor)
  example: Something was missing from the sound.
ignore-overlap: (replace+ | replacement for | find) ~3 missing | missing piece (of | to | in) (my | our) | only (thing | piece) ~1 missing | without (a | any) (scratch | problem | problems | issue | issues | damage | hitch | delay | dent)
  example: It arrived without a scratch.
