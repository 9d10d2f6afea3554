// Stopped working: the product lost its function, or never had it.

<work>: work+ | function+ | operate+ | functional | operational
<power-on>: (turn+ | power+ | switch+ | <come>) back? on | boot+
  | (power+ | start+ | fire+ | light+ | wake+) back? up
<perform>: <work> | <power-on> | respond+ | run | runs | running | heat+ | cool+ | spin | spins
  | spinning | connect+ | pair+ | sync+ | read+ | print+ | pump+ | blow+ | play+ | start+ | spray+
  | brew+ | drain+ | register+ | light+ | record+ | vibrate+ | oscillate+ | inflate+ | mist+ | turn+
  | ignite+ | dispense+ | scan | focus+ | suck+ | move+ | being? (recognize+ | recognise+ | detect+)
  | (<make> | produce+) any? (ice | sound | heat | steam | coffee) | do (anything | a thing)
  | pick+ up | hold+ (air | pressure) | <keep> time | <get> (hot | warm | cold | power) | stay+ on
  | restart+ | reset | show+ up | kick+ (in | on)
<broke-down>: died | (conked | crapped | pooped | burned | burnt | gave | fizzled) out | croaked
  | gave up the ghost | bit the dust | kicked the bucket | bricked | broke down | seized
  | went (dead | kaput | belly up | haywire)
<failed>: <broke-down> | dies | dying | failed | fails | quit | quits | stopped | <give> up | blew
  | blown | fried | <go> (out | bad | dark | silent | blank) | packed (up | in) | (burn | burns) out
<dead>: dead | kaput | toast | fried | unresponsive | inoperable | lifeless | bricked
<component>: <device> | burner | burners | setting | settings | function | <part> | side | key
  | keys | channel | ear | sound | audio | power | heat
<changed>: now | suddenly | since | <anymore> | already | one (day | morning | night) | <after-use>
  | all of a sudden | out of (nowhere | the blue) | this morning | today | yesterday | again
<worked>: worked | works | ran | lit up | turned on | working
  | <was> (great | fine | good | perfect | ok | okay)

clear: <stop> <adverb>? (working | functioning | operating | responding | <power-on>)
  | <stop> to (work | function)
  example: It stopped working after a week.
clear: (<product> | <component> | <adverb> | then | and) <have>? (stopped | quit) <perform>
  example: The drum just quit spinning.
weak: (stopped | stops | quit | quits) <perform>
  example: Stopped heating in March.
clear: <do> not even? <power-on> <anymore>?
  | (refuse+ | fail+) to <power-on>
  example: It won't power up any more.
weak: <unable> (turn | power | switch) <it> back? (on | up) !with
  | <unable> (start | restart | respond | do anything) ($ | when | at all)
  | (<do> not | can not | never | not) <power-on>
  | <unable> get ~2 to (<power-on> | work again | start)
  | not power+ $
  example: I can't get it to turn on.
clear: no longer (<work> | <power-on> | respond+ | heat+)
  | <not> (<work> | respond+ | heat+) ~2 <anymore>
  example: The pump doesn't work anymore.
weak: no longer <perform> | <not> <perform> ~4 <anymore>
  | (<unable> <perform>) @6 <changed>
  example: Now it won't connect to anything.
clear: (<pronoun> | the <component>) <have>? <adverbs>? <broke-down>
  | <broke-down> <adverb>? <soon>
  | (<broke-down> | quit) on <me>
  example: It conked out after two months.
<failure-detail>: <soon> | on | in | too | again | the same
<failing-subject>: <product> | <component> | then | and | <adverb>
weak: <broke-down>
  | <keep> (dying | failing | stopping)
  | <failing-subject> <have>? <adverbs>? <failed> ($ | <failure-detail>)
  | <component> ~2 <failed>
  | (failed | fails | dies | quit | quits) <adverb>? <soon>
  | (has | have) failed ($ | in)
  example: Then the compressor failed.
clear: dead on arrival | doa | <arrive> <adverb>? dead | dead <on-arrival>
  | (<product> | now) <be>? (completely | totally | stone | just) dead
  example: Dead right out of the box.
weak: (<product> | <component> | now | still) (<be> | <become>)? <adverbs>? <dead>
  | ^ <adverbs>? dead $ | <device> (is | are) shot | dead (<soon> | as a)
  | no (sign | signs) of life
  example: Now the left side is dead.
<from-the-start>: from (day one | the (start | beginning | get go | moment | first))
weak: (<not> <work>) (at all)? (<on-arrival> | <from-the-start>)
  | never (worked ($ | at all | right | properly | again | once) | turned on | powered (on | up))
  | <arrive> ~1 <not> <work>
  example: It did not work out of the box.
weak: defective | faulty | malfunction+ | nonfunctional | non <work> | <a> (dud | lemon) $
  example: The unit is defective.
<no-change>: nothing | no go | still (nothing | <not> <perform>)
weak: <component> <not> (<work> | respond+) (at all)? $
  | (is | are | its | still) not working (at all)? $
  | (new | fresh | changed ~3) (battery | batteries) *5 <no-change>
  | (replacement | <count> of (them | the ~2)) <not> <work> $
  example: The power button doesn't work.
<outcome>: nothing | <failed> | <dead> | no <component> | useless | junk | not
weak: <worked> *10 (then | now | until | before) ,? ~5 <outcome>
  | <worked> (once | twice | for <duration>) *2 (never again | that was (it | that))
  example: Worked for a week, then nothing.
weak: used to work
  | <worked> ~2 (at first | initially | for a (while | bit)) *8 (<not> <perform> | <failed>)
  example: It ran at first, but it will not spin.
weak: only (worked | ran) (for? <duration> | once | twice)
  | worked <hedge>? (once | twice | <count> (time | times)) $
  | worked ~1 for <duration> &.
  example: It only worked for three days.
weak: (screen | display | monitor | picture) ~1 (<become> | stay+) <adverb>? (black | blank | dark)
  | (screen | display | monitor) *6 (shows | displays) nothing
  | never (came | turned | powered) back
  | never (recovered | woke up) | boot loop
  | <keep> (rebooting | restarting)
  example: The screen went black.
weak: (lost | loses) all? (power | suction | sound | audio)
  | no (sound | audio) @3 (left | right | one)
  | no (power | sound | audio | heat | picture | suction) ~2 (<anymore> | at all | whatsoever | now)
  | no (power | lights | sound | heat | display) , (no | nothing)
  | <component> ~1 (cut | cuts) out
  example: No sound from the left ear.
<switch-off>: (shut | shuts | shutting | turn+ | switch+ | power+ | cutting)
<unprompted>: by itself | on its own | randomly | for good
weak: <switch-off> (itself (off | down) | (off | down) <unprompted>)
  | (suddenly | randomly | just) (shut | shuts | turned | turns) (off | down) $
  | <keep> <switch-off> (off | down | out)
  example: It keeps shutting off.
weak: paperweight | paper weight | doorstop
  | (now | <become> into?) ~1 a brick
  example: Now it is an expensive paperweight.
<activate>: press+ | push+ | plug+ | plugged | button | switch
weak: (<activate> | <changed>) @8 (does nothing | nothing (happens | happened))
  | nothing (lights | turns | comes | works | powers)
  | nothing (happens | happened) when
  | (plugged | (turned | switched) <it> on) *5 nothing $
  example: I press the button and nothing happens.
weak: only (one | the ~2 | half ~3) ~1 still? works
  example: Only one side works now.

// Other subjects and senses

<living>: <human> | <pet> | plant | plants | fish | mother | father | mom | dad | husband | wife
ignore-overlap: (<human> | to) <adverb>? (<stop> | no longer)
  | <stop> working (out | from home)
  | stopping power
  | <living> ~1 (<failed> | dead | <not> (read+ | play+ | run | start+ | move+ | connect+))
  | <human> (did | do) not turn on
  example: I stopped reading halfway through.
ignore-overlap: (battery | batteries | charge | fire | seam | <seller>) ~3 (<failed> | <dead>)
  | <failed> ~5 (off the charger | full charge)
  example: The battery died after an hour.
<dead-idiom>: on !arrival | simple | easy | center | quiet | skin | wrong | weight | spot | spots
  | zone
ignore-overlap: died (down | laughing | of | from | for)
  | failed to !<perform> | gave up on | dead <dead-idiom>
  | come on (too | strong | time | the)
  | <go> out (of | to | with)
  example: The noise died down.
ignore-overlap: <perform> (until | unless | without | by accident | accidentally | automatically)
  | <power-on> in (my | your) (bag | pocket)
  | <work> ~1 (for | on) (<me> | my (hair | skin | <pet>))
  | <work> (as | well | with | out !of)
  example: It won't turn on unless the lid is locked.
<interlock>: you | the (lid | door | tank | timer)
ignore-overlap: (<stop> | no longer) ~2 (when | once | as soon as) <interlock>
  example: It stops running when the tank is full.
ignore-review: candle | candles | wick | wicks | seeds | seedlings
  example: It was fine at first, then died. Poor candle.
