// Problems of another product: the one that this one replaces, another brand, or one in a story.

<earlier>: old | older | previous | former | prior | last | existing | original | stock | factory
  | cheap | cheaper
<not-a-product>: review | order | time | straw | purchase | attempt | owner | buyer
<other-product>: (my | our | his | her) (~1 <earlier> | other) !<not-a-product>
  | the (old | older | previous | stock | factory | last (one | pair)) !<not-a-product>
  | (other | another | different | cheaper | competing) (brand | brands | models | makes)
  | (some | most) cheaper | (every | most | many | all the | so many) other
  | (the | those) (cheap | cheaper | generic) (one | ones) | cheaper ones
  | (the | my) (one | ones | pair) (i | we) (had | used | owned)

ignore-following: ^ (after | when | since | as | once | while)? <other-product>
  example: My old blender smoked, sparked and stopped working.
ignore-clause: <other-product> (~3 ,? (which | that))?
  example: Louder than my previous fan, which stopped working.
ignore-following: unlike
  | (previously | formerly) (owned | had | used | bought) (a | an | the | another)
  | used to (have | own | use | buy)
  | (tired | sick) of
  | (switched | switching | upgraded | upgrading | coming) from
  example: I was tired of cables that fell apart.
weaken-clause: (fix+ | repair+ | mend+ | glued) (<a> | my | our | the)
  example: It mended a chair leg that had snapped.
<replaces>: to replace | replaces | replacing | replacement for | replaced (my | our | <a>)
  | (bought | got | purchased | ordered) <it> ~2 (after | when | because | since | as)
ignore-clause: <replaces> (~5 , (which | that))?
  example: I bought this to replace a kettle that stopped working.
<bought>: bought | got | ordered | purchased | tried | chose | picked up | went with | try | buy
  | found
ignore-preceding: (so | and) ,? (i | we)? ~2 <bought> (this | these)
  | (which is | thats) why i (bought | got | ordered) (this | these)
  example: The Acme stopped working, so I bought this one.
weaken-preceding: (on | with) my <earlier>
  | (never | not) (on | with) (this | these)
  | (so | and) ,? (i | we)? ~1 (needed | was looking | went looking)
  | (but | whereas | while) (this | these)
  | this one (is | has | does | works)
  | not (this | these) (one)? $
  example: The Acme fell apart but this is solid.
<relative>: that | which | before | and (it | they)
<some>: a | an | several | many | other | others | two | three | #
weaken-following: (<bought> | had | owned | through) <some> ~4 <relative>
  | (the | my) (other | others | original | last) !<period>
  example: I had an Acme that stopped working.
weaken-following: (after | when | since) (my | our)
  | burned before | usually | in the past
  example: A lifesaver after my laptop port stopped working.
<past-failure>: broke | fell | died | stopped | quit | lasted | fizzled | wore | no longer | <not>
weaken-overlap: (that | which) (<adverb> | only | barely | had)? <past-failure>
  example: Far better than the no-name lights that died after a week.
weaken-following: most (of them | either | others)
  | off brand | the old | <reviewer> replaced
  | when (it | they) &(stop | stops | break | breaks | die | dies | wear | wears | no longer)
  example: Most of them fall apart in a season.
weaken-following: my (sisters | brothers | friends | moms | dads | neighbors)
  | for when
  example: My neighbor's one broke, so I lent her mine.
// A plot summary is in the present tense.
<narrates>: thinks | believes | feels | realizes | learns | discovers | pretends | finds | sees
ignore-following: (he | she) (*6 and)? <narrates>
  example: She discovers that it is a fake.
ignore-following: (the | this | their) (story | movie | film | show | author | script)
  | authors | chapter
  example: The author is misleading.
ignore-sentence: protagonist | narrator | heroine | villain | detective
  | (main | lead | title) character
  | the (plot | hero | acting) | characters | pacing
  | in the (story | novel | movie | film)
  | (movie | film | book | story | show) is about
  example: The detective learns that it is a counterfeit.
