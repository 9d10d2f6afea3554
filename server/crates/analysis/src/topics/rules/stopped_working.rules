// Stopped working: the product lost its function, or never had it.

<functioning>: working | functioning | operating | responding | running | heating | cooling | spinning
  | turning on | powering (on | up) | switching on | coming on | lighting up | booting | connecting
  | pairing | syncing | reading | printing | pumping | blowing | playing | recording | brewing
  | draining | spraying | vibrating | oscillating | registering | suctioning | inflating | misting
  | being (recognized | detected) | (making | producing) (ice | sound | heat | steam | coffee)
<power-on>: (turn | turns | turning | power | powers | powering | switch | switches | come | comes | coming) back? on
  | (power | powers | powering | start | starts | fire | light | lights | wake) back? up | boot+
<function>: work | works | function | functions | operate | operates | respond | responds | run | runs
  | heat | heats | cool | cools | spin | spins | connect | connects | pair | pairs | sync | syncs
  | read | reads | print | prints | pump | pumps | blow | blows | play | plays | start | starts
  | spray | sprays | brew | brews | drain | drains | register | registers | light | lights | <power-on>
<broke-down>: died | conked out | crapped out | pooped out | gave up the ghost | bit the dust
  | kicked the bucket | went (dead | kaput | belly up | haywire) | packed (up | in) | bricked
  | (burned | burnt) out | broke down | gave out | croaked | seized up
<worked-well>: (worked | works | ran | was working) ~2 | (great | fine | good | perfect | ok | okay)

clear: <stop> <adverb>? (working | functioning | operating | responding | turning on | powering (on | up) | to (work | function))
  example: It stopped working after a week.
clear: (<product> | <part> | side | <adverb> | then | and) <have>? <stop> <functioning>
  example: The drum just quit spinning.
weak: <stop> <functioning> | <product> <have>? <adverb>? (stopped | quit | quits) ($ | <soon> | on me | altogether | completely)
  example: Stopped heating in March.
clear: (will | would | does | do | did) not even? <power-on> <anymore>? | (refuse+ | fail+) to <power-on>
  example: It won't power up any more.
weak: <unable> (turn | power | switch) (it | them) back? (on | up) | <not> <power-on> | <unable> get ~2 to (<power-on> | work again | start) | (will | would) not start $
  example: I can't get it to turn on.
clear: no longer (<function> | working | functioning | functional | usable | operational) | <not> (<function> | working) ~2 <anymore>
  example: The pump doesn't run anymore.
clear: (it | they | this | these | mine | ours | thing | unit) <have>? <adverbs>? <broke-down> | <broke-down> <adverb>? <soon> | <broke-down> on (me | us)
  example: It conked out after two months.
weak: (<product> | side | then | and | <adverb>) <have>? <broke-down> | ^ <broke-down> | (dies | failed | fails) <adverb>? <soon>
  example: Then the motor gave out.
weak: <product> <have>? <adverbs>? (failed | went (out | bad) | gave up | blew | fried) ($ | <soon> | on me | completely)
  example: The compressor failed.
clear: dead on arrival | doa | <arrive> <adverb>? dead | dead <on-arrival> | (<product> | now) (is | are | was | were | its)? (completely | totally | stone | just) dead
  example: Dead right out of the box.
weak: (<product> | side | now) (is | are | was | were | its)? <adverb>? dead | dead (<soon> | as a) | ^ dead $ | no (sign | signs) of life
  example: Now the left side is dead.
weak: (<not> (work | worked | function | working) | defective | faulty) (at all)? (<on-arrival> | from (day one | the (start | beginning | get go))) | never (worked | turned on | powered (on | up))
  example: It did not work out of the box.
weak: defective | faulty | malfunction+ | inoperable | nonfunctional | non (functional | functioning | working) | kaput | unresponsive
  example: The unit is defective.
weak: (<device> | <part> | side | key | keys | port | ports) (<not> (work | works | working | function | respond)) (at all)? $
  example: The power button doesn't work.
weak: (now | suddenly | then) ~3 <not> (<function> | working | do anything) | <not> (work | working) <soon>
  example: Now it won't connect to anything.
weak: <worked-well> (for <duration> | once | twice | at first | until) *4 (then | now) ,? ~2 (nothing | stopped | quit | dead | died | no (power | sound | heat | more))
  example: Worked for a week, then nothing.
weak: only (worked | ran) (for? <duration> | once | twice) | worked (for (only | just) <duration> | (only | exactly | just)? (once | twice) $)
  example: It only worked for three days.
weak: (screen | display | monitor | picture) ~1 (went | goes | gone | turned | stays | stayed) <adverb>? (black | blank | dark | dead)
  example: The screen went black.
weak: (lost | loses) all? (power | suction | sound | audio) | no (sound | audio) ~3 (left | right | one) | (side | ear | earbud | channel | speaker) ~1 (went | gone | goes | cut | cuts) (out | silent)
  example: No sound from the left ear.
weak: (shut | shuts | turns | turned | switches | powers) (itself (off | down) | (off | down) (by itself | on its own | randomly | for good)) | <keep> (shutting | turning | cutting) (off | down | out)
  example: It keeps shutting off.
weak: (expensive | a | an | glorified | useless) (paperweight | paper weight | doorstop) | (now | become+ | became | turned into) ~1 a brick | nothing happens when
  example: Now it is an expensive paperweight.
weak: only (one | the ~2 | half ~3) (side | earbud | speaker | setting)? (still)? works | <stop> <anymore> | never (came | turned) (back on | on again)
  example: Only one side works now.

// Other subjects and senses

ignore-overlap: (i | we | he | she | you | to) <adverb>? <stop> (working | running | reading | playing) | <stop> working (out | on (my | the | a) | at (the | a | my) | from home)
  example: I stopped reading halfway through.
ignore-overlap: (battery | batteries) ~2 (<broke-down> | dead | dies | failed) | (dog | cat | plant | plants | fish | mother | father | mom | dad | husband | wife | he | she | who | i) ~1 (died | dead)
  example: The battery died after an hour.
ignore-overlap: died (down | laughing | of | from | for) | dead (on !arrival | simple | easy | center | quiet | silent | skin | wrong | weight | spot | spots | zone | zones) | (wick | wicks | candle | candles | flame | scent | smell) ~3 (<broke-down> | dies)
  example: The flame died after a minute.
ignore-overlap: <power-on> (until | unless | without | by accident | accidentally | automatically | by itself | in (my | your) (pocket | bag)) | come on (too | strong)
  example: It won't turn on unless the lid is locked.
ignore-overlap: (<stop> | no longer) ~2 (when | once | as soon as) (you | the (lid | door | tank | timer)) | (automatically | to) <stop> <functioning>
  example: It stops running when the tank is full.
ignore-sentence: candle | candles | wick | wicks | seeds | seedlings
  example: The candle was fine at first, then died.
