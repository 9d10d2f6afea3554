// Battery: drains fast, loses capacity or does not charge.
// <failed> is defined in stopped_working.rules.

<battery>: (battery | batteries | batt) (life | pack | time | performance | backup)? | runtime
  | run time
<poor>: terrible | awful | horrible | poor | bad | short | dismal | abysmal | pathetic | lousy
  | weak | disappointing | atrocious | garbage | trash | useless | a joke | crap | junk | worst
  | subpar | mediocre | nonexistent | shot | horrendous | rubbish | defective | faulty | toast
  | laughable
<drains>: drain+ | die | dies | died | dying | deplete+ | discharge+ | drop+ | degrade+ | plummet+
  | (run | runs | ran | running | <wear>) (out | down | flat | low) | <go> (dead | flat | down)
  | <give> out | <be> (dead | gone | empty | flat)
<rapidly>: <soon> | like crazy | (faster | quicker) than
  | by (noon | lunch | lunchtime | midday | morning)
  | (while | when | even) ~3 (off | idle | standby | unused) | on (its | their) own | halfway
<recharge>: charge+ | recharge+
<a-charge>: (<a> | the | its | their | any | much | per | each | one) (full | single)? charge
<short-time>: <quantity> (minutes | mins | min) | (an | one) hour | (two | a couple of?) hours
<often>: constantly | every | twice | all the time | <count> times | multiple | several | daily

<retain>: hold+ | <keep> | take+ | retain+
<struggles-to>: <unable> | barely | hardly | <stop>
clear: <struggles-to> ((turn on | work) or)? <retain> (<a-charge> | charge)
  example: It no longer holds a charge.
clear: <battery> ~3 <drains> ~2 <rapidly>
  | how (fast | quickly) the <battery> <drains>
  example: The battery drains really fast.
weak: <battery> ~4 (<drains> | <failed> | leaked | corroded | dead | <stop> working)
  | charge ~1 <drains>
  example: The battery died.
clear: <battery> ~2 <be> <adverbs>? <poor>
  | <battery> (sucks | stinks)
  | (<poor> | limited) battery (life | performance | backup)
  | (the | a | its) <poor> battery $
  example: Battery life is terrible.
clear: <battery> ~1 (could | should) be ~2 (better | longer)
  | wish the <battery> ~2 (longer | better)
  | <battery> leaves ~3 to be desired
  example: Battery life could be better.
weak: <poor> <battery>
  | <battery> ~3 (<poor> | worse | nowhere near | <be> (half | less than | a fraction))
  | <battery> @2 (issue | issues | problem | problems | failure | hog)
  | <battery> ~2 not ~2 (good | great | enough | close | near | long)
  example: Constant battery problems.
<falls-short>: last+ (only | barely | less than | maybe) | <not> really? (last+ | make it | hold)
clear: (<battery> | charge) ~2 (only | barely | hardly) (last+ | holds | gives | gets | makes it)
  | (<battery> | charge) ~2 <falls-short>
  example: The battery barely lasts an hour.
weak: (<battery> | <a-charge> | fully charged | of charge | <recharge> all night) @8 <short-time>
  | (only | barely | lucky to) ~3 <quantity> <hours> ~3 (<battery> | <a-charge>)
  | (<battery> | <a-charge>) *8 (only | barely | maybe | less than | under) ~2 <quantity> ~1
  example: I get 20 minutes on a full charge.
<to-capacity>: <anymore> | at all | past | above | beyond | fully | properly | up
clear: (<stop> | no longer) <recharge>
  | <do> not even? <recharge> ($ | <to-capacity>)
  example: The left bud stopped charging.
<charge-level>: zero | # percent | dead | empty
weak: <unable> fully? <recharge>
  | <not> (turn on | work) or charge
  | (charging | charge) (issue | issues | problem | problems)
  | (charger | <recharge>) *8 (still | stuck | stays) (at | on | shows | says)? <charge-level>
  example: It is not charging in the dock.
clear: (eat+ | ate | chew+ | <burn> | <go> through | devour+ | guzzle+) (through | up)? ~3 batteries
  | battery drain
  example: It eats batteries.
weak: (drain+ | kill+ | suck+) <determiner>? ~1 <battery>
  | (lose+ | lost) ~2 (charge | battery | # percent)
  | (run | runs | ran) out of (battery | charge | juice)
  | (run | runs | ran) out of power <rapidly>
  example: It loses its charge overnight.
weak: (<have> to | need+ to? | must) be? <recharge> ~2 <often>
  | constantly <recharge>
  | (replace+ | change+ | new | fresh | swap+) ~1 <battery> ~1 <often>
  example: I have to recharge it twice a day.
weak: (drop+ | <go> | <fall> | jumps | drains) from (# percent | full) to (# | zero | empty | dead)
  | ^ from # to (# | zero) in <duration>
  | (dies | dead | shuts (off | down)) ~2 (at | with) # percent
  example: It goes from 100% to 10% in an hour.
weak: (dies | dead | died) @12 (full charge | charged | off the charger | unplug+ | unplugged)
  | only (works | runs) (when | while | if) ~1 plugged
  | (drains | discharges) (overnight | by? itself | even (when | while))
  | <keep> <it> plugged in *5 (or | all the time | constantly)
  | (takes | took) (forever | ages) to <recharge>
  example: It only works while plugged in.

// Ordinary battery use, and other senses

ignore-next: (when | whenever | once | every time) <owner>?
  example: It beeps when the battery is dying.
weaken-next: (before | until) <owner>?
  example: It runs until the battery dies after six hours.
ignore-overlap: (jump+ | start+ | revive+ | rescue+) ~3 dead <battery>
  | <stop> charging (automatically | when | once | at #)
  | <recharge> (<me> | you | for ~1 (shipping | it) | extra | as fast)
  example: It stops charging automatically at 100%.
<good>: great | good | excellent | amazing | fine | decent | solid | impressive
ignore-overlap: <battery> ~3 <good>
  | (great | good | excellent | amazing | decent | solid | long) <battery>
  | <battery> (cover | door)
  | <battery> <recharge> (quickly | fast | in)
  | awful long
  example: The battery is good for an hour of heavy use.
