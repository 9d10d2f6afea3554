// Problems of another product: the one that this purchase replaces, another brand, or one in a story.

<earlier>: old | older | previous | former | prior | last | existing | original | stock | factory | cheap | cheaper
<other-product>: (my | our | his | her) (~1 <earlier> | other) !(review | order | time | straw | purchase | attempt)
  | the (old | older | previous | stock | factory) !(review | order | owner | customer | buyer)
  | (other | another | different | cheaper | competing | competitors) (brand | brands | models | makes)
  | (every | most | many | all the | so many) other | (the | those) (cheap | cheaper | generic) (one | ones) | cheaper ones
  | (the | my) (one | ones | pair) (i | we) (had | used | owned)

ignore-following: ^ (after | when | since | as | once | while)? <other-product>
  example: My old blender smoked, sparked and stopped working.
ignore-clause: <other-product> (~3 ,? (which | that))?
  example: Louder than my previous fan, which stopped working.
ignore-following: unlike | (previously | formerly) (owned | had | used | bought) (a | an | the | another) | used to (have | own | use | buy) | (tired | sick) of | (switched | switching | upgraded | upgrading | coming) from
  example: I was tired of cables that fell apart.
ignore-clause: (to replace | replaces | replacing | replacement for | replaced (my | our | a | an) | (bought | got | purchased | ordered) (this | these | it | them) ~2 (after | when | because | since | as)) (~5 , (which | that))?
  example: I bought this to replace a kettle that stopped working.
ignore-preceding: (so | and) ,? (i | we)? ~2 (bought | got | ordered | purchased | tried | chose | picked up | went with | try | buy | found) (this | these) | (which is | thats) why i (bought | got | ordered) (this | these)
  example: The Acme stopped working, so I bought this one.
weaken-preceding: (so | and) ,? (i | we)? ~1 (needed | was looking | went looking) | (but | whereas | while) (this | these) | this one (is | has | does | works) | not (this | these) (one)? $
  example: The Acme fell apart but this is solid.
weaken-following: (had | owned | tried | bought | through) (a | an | several | many | other | others | two | three | #) ~4 (that | which | before | and (it | they)) | (the | my) (other | others | original | last)
  example: I had an Acme that stopped working.
ignore-sentence: protagonist | narrator | heroine | villain | detective | (main | lead | title) character | the (plot | hero | characters) | in the (story | novel | movie | film)
  example: The detective learns that it is a counterfeit.
