// Support and warranty: the seller or maker does not answer, help, refund or honor its warranty.

<support-team>: (customer | tech | technical | product | after sales) (service | support | care)
  | warranty (department | service | process) | help (desk | line) | helpline | hotline
<support>: <support-team> | support | rep | reps | representative | agent | agents
<provider>: <support> | <seller>
<reply>: respond+ | reply+ | answer+ | <get> back | (call+ | write | wrote) <me>? back | pick+ up
  | follow+ up | return+ (my | our) (call | calls | emails | messages)
<response>: response | responses | reply | replies | answer | answers | word
<silence>: (no | zero | not (one | a single) | without (a | any)) <response> | crickets | silence
  | (never | not | yet to) (heard | hear) (back | anything | a (word | thing) | from)
  | heard nothing | (no one | nobody) ~2 <reply>
  | (never | not) (<get> | <received>) (<a> | any) <response> | unanswered | ignore+ | ghosted
  | (went | gone) (silent | quiet) | disappeared | vanished | still (waiting | nothing)
  | nothing (happened | has happened) | got nowhere | to no avail
<unhelpful>: terrible | awful | horrible | poor | bad | worst | useless | unhelpful | rude
  | nonexistent | non existent | joke | nightmare | lousy | pathetic | abysmal | atrocious
  | unresponsive | worthless | incompetent | dismissive | appalling | horrendous | no help
  | unreachable | clueless | disappointing | zero | crappy | dreadful | shocking | condescending
  | worse
<stonewalling>: canned | scripted | automated | runaround | run around | excuses | in circles
  | blame+ | bounced | transferred | transferring | <be> disconnected | hung up | brushed ~1 off
  | did nothing | out of luck | too bad | my problem | nothing (they | he | she) (can | could) do
  | hoops | bot | no clue | (my | our) fault | just rings | voicemail | <not> <reply> | lied to <me>
  | nowhere | dead end | tough luck | took (forever | weeks) to <reply> | slow to <reply>
  | drag+ their feet | mess | hassle
<remedy>: refund | replace | replacement | return | exchange | repair | fix | help | cover | honor
  | honour | reimburse | take ~1 back | money back | claim | do anything
<refuse>: refuse+ to? | declined to? | denied | rejected | (will | would) not
<warranty>: warranty | warrantee | warrenty | guarantee

clear: <support> ~3 (<be> | has been) <adverbs>? ~2 <unhelpful>
  | <support> (sucks | stinks)
  | <seller> <be> <adverbs>? (rude | unhelpful | unresponsive | no help)
  example: Customer service was useless.
clear: (<unhelpful> | no) <support-team>
  | ^ <unhelpful> support $
  example: Worst customer service ever.
clear: <provider> ~2 (<not> (bother+ to)? <reply> | ignore+ | ghosted | hung up | <stop> <reply>)
  example: The seller never replied.
clear: <provider> ~2 <refuse> ~3 <remedy>
  example: The company refused to replace it.
weak: <provider> ~2 <not> (help+ | helpful | care | resolve | <remedy> | stand)
  | <provider> *8 no help
  | (<provider> | <contact> | <warranty> | on the phone) @10 <stonewalling>
  | <support-team> @6 <unhelpful>
  example: Support did nothing.
clear: <contact> *16 (no <response> | never heard back | unanswered)
  example: I emailed three times and never heard back.
weak: (<contact> | <provider>) *14 <silence>
  | <silence> ~3 (<provider> | from them)
  | never heard back
  | ((no one | nobody) ~4 | they <not>) <reply>
  | no help from
  | (have | has | still) not heard (back | a (word | thing) | anything (back | since))
  example: No reply from the manufacturer.
<reach>: reach+ | contact+ | <get> (a hold | ahold | hold | in touch | through) | (talk | speak) to
<futile>: impossible | no way | unable | (can | could) not | good luck | hard | difficult
clear: <futile> to? <reach> ~1 <support-team>
  example: Good luck reaching customer service.
<assistance>: anyone | someone | a ~1 (human | person | <response> | refund) | help | support
weak: <futile> to? <reach> ~3 (<provider> | anyone | them | someone | a ~1 (human | person))
  | <futile> to? <get> <assistance>
  | <provider> ~2 impossible to <reach>
  example: There is no way to contact the seller.
<honor>: honor+ | honour+ | stand (behind | by) | back up
clear: <unable> <honor> ~2 (<warranty> | warranties | product | products)
  | <warranty> ~3 (denied | rejected | refused | declined | turned down | not (honored | honoured))
  | (denied | rejected | refused) ~2 (<warranty> | claim | refund | return)
  example: They won't honor the warranty.
<sham>: <unhelpful> | scam | lie | sham | meaningless
clear: <warranty> ~2 (<be> <adverbs>? a? <sham> | means nothing)
  | (useless | worthless | bogus | so called) ~1 <warranty>
  example: The lifetime warranty is worthless.
<uncovered>: not covered | out of <warranty> | no <warranty> | <warranty> ~1 expired
weak: not covered (by | under) ~2 <warranty>
  | <warranty> ~2 (<not> (cover | apply | valid) | void | voided)
  | (said | told | says | claimed) ~5 <uncovered>
  example: The warranty does not cover the motor.
<awaiting>: (still | been) waiting <duration>? (for | on) | still no
  | (not | never) (<received> | <get> | seen)
weak: (they | he | she) <refuse> ~3 <remedy>
  | (refuse+ | denied) ~2 (refund | replacement | return)
  | <awaiting> ~2 (refund | replacement | money back)
  | (they | he | she) (said | told) *8 <stonewalling>
  | no (phone number | contact (info | information))
  | (refund | replacement) ~1 never (came | arrived | showed)
  example: I am still waiting for my refund.
weak: the (runaround | run around) | on hold (for | <duration>) | hung up on <me>
  | (charged | a | percent) restocking fee
  | (want+ | <make> | expect+ | require+) <me>? to? (pay | cover) ~4 (shipping | postage | ship)
  example: They made me pay for return shipping.

// Other kinds of support

<supported>: arch | back | lumbar | ankle | neck | head | bust | knee | wrist | heel | driver
  | linux | mac | software | app | format | to | not
ignore-overlap: <supported> support
  | support (bar | beam | bracket | leg | rod)
  example: The arch support is terrible.
ignore-sentence: (bra | bras | mattress | shoe | shoes | insole | insoles | pillow) @8 support !team
  example: On this bra the support is awful.
