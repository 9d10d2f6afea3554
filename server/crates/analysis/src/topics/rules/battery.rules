// Battery: drains fast, loses capacity or does not charge.

<battery>: battery | batteries | batt | battery (life | pack | time | performance | backup)
<poor>: terrible | awful | horrible | poor | bad | short | dismal | abysmal | pathetic | lousy | weak
  | disappointing | atrocious | garbage | trash | useless | a joke | crap | junk | worst | subpar
  | mediocre | nonexistent | shot | horrendous | rubbish | defective | faulty | dead | toast
<drains>: drain+ | die | dies | died | dying | deplete+ | discharge+ | (run | runs | ran | running) (out | down | flat)
  | (go | goes | went) (dead | flat | down) | drop+ | (give | gives | gave) out | degrade+
<rapidly>: <soon> | rapidly | like crazy | (faster | quicker) than | by (noon | lunch | lunchtime | midday | morning)
  | (while | when | even) ~3 (off | idle | standby | unused) | on (its | their) own | halfway

clear: (<unable> | barely | hardly | <stop> | not) ((turn on | work) or)? (hold | holds | holding | keep | keeps | keeping | take | takes | taking | retain | retains) (a | the | its | their | any | much)? (full)? charge
  example: It no longer holds a charge.
clear: <battery> ~3 <drains> ~2 <rapidly>
  example: The battery drains really fast.
weak: <battery> ~3 (<drains> | failed | fails | leaked | corroded | went bad | gave up | <stop> working)
  example: The battery died.
clear: <battery> ~2 <be> <adverbs>? (too)? <poor> | <battery> (sucks | stinks) | (<poor> | limited) battery (life | performance | backup)
  example: Battery life is terrible.
weak: <poor> <battery> | <battery> <poor> | <battery> (issue | issues | problem | problems | failure | hog) | (issue | issues | problem | problems) with ~1 <battery> | <battery> ~2 not (very | that | so)? (good | great)
  example: Constant battery problems.
clear: (<battery> | charge) ~2 ((only | barely | hardly) (last+ | holds | gives | gets | makes it) | last+ (only | barely | less than | maybe | just) | <not> last+)
  example: The battery barely lasts an hour.
weak: (<battery> | charge) ~1 last+ for? <hedge>? <quantity> <hours> | (only | barely) (get | got | last+ | run | runs) ~2 <quantity> <hours> *4 (charge | <battery>)
  example: I only get 20 minutes on a full charge.
clear: (<stop> | no longer) (charging | recharging | charges | recharges | charge) | (will | would | does | do | did) not even? (charge | recharge) ($ | <anymore> | at all | past | above | beyond | fully | <soon> | properly | up)
  example: The left bud stopped charging.
weak: <unable> (fully)? (charge | recharge | charging | charged | charges) !(me | you | us | for | extra) | <not> (turn on | work) or charge | (charging | charge) (issue | issues | problem | problems)
  example: It is not charging in the dock.
clear: (eat | eats | ate | eating | chew+ | burn+ | (go | goes | went | going) through | devour+ | guzzle+) (through | up)? ~1 batteries | battery drain
  example: It eats batteries.
weak: (drain+ | kill+ | suck+) <determiner>? ~1 <battery> | (lose | loses | losing | lost) (its | their | the | all)? (charge | battery) | (run | runs | ran) out of (battery | charge | juice | power) <rapidly>
  example: It loses its charge overnight.
weak: (have to | has to | need to | needs to | needs | had to | must | constantly) be? (charge+ | recharge+ | (replace+ | change+) ~1 batteries) ~2 (constantly | every | twice | all the time | <count> times | multiple | several | again)
  example: I have to recharge it twice a day.
weak: (drop+ | goes | went | falls | jumps | drains) from (# | full) percent? to (# | zero | empty | dead) *3 (percent | <hours>) | (dies | dead | shuts (off | down)) ~2 (at | with) # percent
  example: It goes from 100% to 10% in an hour.
weak: (dies | dead | died) ~6 (full charge | fully charged | off the charger | unplugged | unplugging) | (full charge | fully charged) *6 (dies | dead | died) | only (works | runs) (when | while | if) ~1 plugged | (takes | took) (forever | ages) to (charge | recharge)
  example: It only works while plugged in.

// Ordinary battery use

ignore-clause: when | whenever | once | before | every time the
  example: It beeps when the battery is dying.
ignore-overlap: (jump+ | start+ | revive+ | charge+ | rescue+) ~3 dead <battery> | <stop> charging (automatically | when | once | at # | after (it | its | the battery)) | (company | seller | they | amazon) <not> (charge | charged) (me | us | for)
  example: It stops charging automatically at 100%.
