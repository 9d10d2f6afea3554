// Support and warranty: the seller or maker does not answer, help, refund or honor its warranty.

<support>: (customer | tech | technical | product) (service | support | care) | support | warranty (department | service | process | claim)
  | help (desk | line) | helpline | rep | reps | representative | agent
<provider>: <support> | <seller>
<contact>: contact+ | email+ | e (mail | mailed | mails) | call+ | message+ | wrote | written | reach+ out | voicemail | voicemails | ticket | tickets
<reply>: respond+ | reply+ | answer+ | (get | gets | got | gotten) back | (call+ | write | wrote) (me | us)? back | (pick+) up | follow+ up
<unhelpful>: terrible | awful | horrible | poor | bad | worst | useless | unhelpful | rude | nonexistent
  | non existent | a (joke | nightmare) | lousy | pathetic | abysmal | atrocious | unresponsive
  | worthless | incompetent | dismissive | appalling | horrendous | no help | unreachable | clueless
  | disappointing | zero | crappy | dreadful | shocking
<remedy>: refund | replace | replacement | return | exchange | repair | fix | help | cover | honor | honour | reimburse | take ~1 back
<warranty>: warranty | warrantee | warrenty | guarantee

clear: <support> ~3 (<be> | has been) <adverbs>? (the | of | beyond | equally)? <unhelpful> | <support> (sucks | stinks) | <seller> (was | were | is | has been) <adverbs>? (rude | unhelpful | unresponsive | no help | useless | dismissive)
  example: Customer service was useless.
clear: <unhelpful> (customer | tech | technical | after sales | warranty | seller) (service | support | care) | no (customer | tech | technical) (service | support)
  example: Worst customer service ever.
clear: <provider> ~2 (<not> (bother+ to)? <reply> | ignore+ | ghosted | hung up | <stop> (responding | replying | answering))
  example: The seller never replied.
clear: <provider> ~2 (refuse+ to? | declined to | denied | (will | would) not) ~3 (<remedy> | claim | do anything | stand)
  example: The company refused to replace it.
weak: <provider> ~2 (<not> (help | helpful | care | resolve | do anything) | did nothing | blamed | brushed ~1 off | <keep> (transferring | asking | sending))
  example: Support did nothing.
clear: <contact> *16 (no (response | reply | answer | replies) | (never | not) (heard | hear) (back | anything | a (word | thing) | from) | heard nothing | crickets | radio silence | unanswered | ignored | (no one | nobody) ~2 <reply> | never (got | received) (a | an | any) (response | reply | answer))
  example: I emailed three times and never heard back.
weak: no (response | reply | answer | help) from ~2 (<provider> | them) | never heard back | (no one | nobody | they) (ever | never | <not>) <reply> | (no one | nobody) (answers | answered | responds | replies | picks up)
  example: No reply from the manufacturer.
weak: (impossible | no way | unable | (can | could) not | good luck | hard | difficult) to? (reach+ | contact+ | (get | getting) (a hold | ahold | hold | in touch | through)) ~3 (<provider> | anyone | them | someone | a (human | person)) | <provider> ~2 impossible to (reach | contact)
  example: There is no way to contact the seller.
clear: (<unable> | not) (honor+ | honour+ | stand behind | stand by | back up) ~2 (<warranty> | product | products) | <warranty> ~3 (denied | rejected | refused | not (honored | honoured)) | (denied | rejected | refused) ~2 (<warranty> | claim | refund | return)
  example: They won't honor the warranty.
clear: <warranty> ~2 (<be> <adverbs>? (<unhelpful> | a (scam | lie | sham) | meaningless) | means nothing) | (useless | worthless | bogus | so called) ~1 <warranty>
  example: The lifetime warranty is worthless.
weak: not covered (by | under) ~2 <warranty> | <warranty> ~2 (<not> (cover | apply | valid) | void | voided) | (said | told ~1 | says | claimed) ~4 (not covered | out of <warranty>)
  example: The warranty does not cover the motor.
weak: (they | he | she) (refuse+ to | (will | would) not) ~3 <remedy> | (refuse+ | denied) ~2 (refund | replacement | return) | (still | never) (waiting (for | on) | (have | has) not (received | gotten) | got | received | no) ~2 (refund | replacement | money back)
  example: I am still waiting for my refund.
weak: (runaround | run around) $ | on hold for | hung up on | restocking fee | (want+ | made | make | expect+ | had | have | charge+) (me | you | us)? to? (pay | cover) ~4 (shipping | postage)
  example: They made me pay for return shipping.

// Physical support

ignore-overlap: (arch | back | lumbar | ankle | neck | head | bust | knee | wrist | heel | driver | linux | mac | software | app | format) support | support (bar | beam | bracket | leg | rod)
  example: The arch support is terrible.
ignore-sentence: bra | bras | mattress *8 support | (shoe | shoes | insole | insoles | pillow) *8 support
  example: On this bra the support is awful.
