// Conditions, worries, expectations and prevention: the problem did not happen.
// <links> is defined in negation.rules.

<worry>: afraid | worried | worry | worrying | worries | concerned | nervous | scared | fear
  | feared | fearing | skeptical | sceptical | hesitant | wary | leery | paranoid | anxious

ignore-clause: if | unless | in case | whether | in the event
  | should (it | they | anything | this)
  example: If it stops working I will update this review.
<hope>: hope | hoped | hoping | hopefully | fingers crossed | wonder+ | see how long
ignore-clause: (<worry> | <hope>) !(to say | i (have | must))
  example: I was afraid it would fall apart.
<worry-object>: that | about | of | it | they | this | these | the | because | since
ignore-following: (was | were | been | initially | first | bit | little) <worry> <worry-object>
  example: I was worried that it would be cheap and fall apart.
<expected>: bracing | expect+ | thought | assumed | figured | feared
ignore-clause: <expected> ~4 &(would | to | might | was | were | had | id | itd)
  | expect+ (a | an | some)
  example: I expected it to be a knockoff.
ignore-next: (might | may | supposed to | designed to | meant to | made to) <links>?
  example: It might overheat in summer.
<modal>: will | would | may | might | can | could
ignore-clause: (or | otherwise | or else) (it | they | you | the ~1) &<modal>
  example: Seat it firmly or it will not charge.
ignore-clause: prevent+
  | protect+ (~3 (from | against))?
  | (to | help | helps) (avoid | stop | reduce | eliminate)
  | (keep | keeps | keeping | kept | stops | save+) ~3 from
  | guard+ against | eliminate+
  | (reduces | less | lower | low) (the)? (risk | chance)
  example: The fan keeps my laptop from overheating.
ignore-clause: (make | making | made) sure | careful not to | instead of | rather than
  example: Check the seal to make sure it is genuine rather than a knockoff.
weaken-next: would have <links>?
  example: Any other pan would have fallen apart.
weaken-clause: (so | so that) (it | they | you | i | the ~1) &((will | would | does | do) not)
  example: The switch locks so it won't turn on.
weaken-clause: (can | could | will | would | should) !not
  | before (it | they) | in the past
  example: Any heater can overheat.
