// Negation. A phrase that contains its own negation ("won't turn on") begins at or before the
// negator, so these cues do not reach it.

// Words that carry a negation on to the next one: "has NOT yet shown any signs of FRAYING".
<link>: <be> | <have> | <become> | <seem> | <begin> | <arrive> | a | an | the | any | one | single
  | it | them | ever | yet | even | once | at all | too | so | very | overly | really | that | to
  | of | going | gonna | like | as | some | more | sign | signs | hint | trace | show+ | shown
  | cheap | easily | cause+ | make | give | me | you | my | your | will | would | did | does
  | actually | all | real | major | weird | strange | bad | notice+ | seen | experience+ | known
  | prone | likely
<links>: <link> <link>? <link>? <link>? <link>?

ignore-next: <negator> <links>?
  example: It has never once overheated.
ignore-next: (no | without | zero) ~1
  example: There is no obvious fire hazard.
ignore-next: <negator> ~5 (, ~2)? (, ~2)? ,? (or | nor) <links>?
  example: It doesn't wobble or fall apart.
ignore-next: (no | without | not | never) ~2 , (~2 ,)? &(~2 ,? (or | nor))
  example: No noise, overheating or rattling.
ignore-clause: (none | neither | not one | not a single) (of)?
  | nothing ~3 &(<be> | <have> | <arrive>)
  | no ~2 (was | were | have | has)
  example: None of the plates arrived broken.
<problem>: problem | problems | issue | issues | trouble | complaints | worries | sign | signs
  | risk | fear | chance | danger
<encounter>: <have> | experience+ | notice+ | seen | encounter+ | run into
ignore-clause: (no | zero | without | <not> <encounter>) (any | a | an | the)? <problem>
  example: I have had no problems with the battery draining fast.
<observed>: see | imagine | had | have | experienced | noticed | seen | felt | found
ignore-clause: (not | never) (once | ever | yet)? <observed>
  | yet to | far from | anything but
  | not (say | saying | call | think | consider)
  | (do | did) not believe
  example: I have yet to see the handle come apart.
ignore-preceding: (not | never) (been | was | is)? (a | an) (problem | issue | concern)
  | (is | was) not the case | not true
  example: Overheating has not been an issue.
