// Failures that are not the product's fault: an accident, or the end of a long life.

ignore-sentence: my (own)? fault | user error
  | (i | we | he | she) accidentally
  | (i | we) (ran | drove) ~1 over
  | (dropped | left | fell) ~2 in the (pool | toilet | lake | sink | ocean | rain | bath)
  example: It stopped working after I dropped it in the pool.
ignore-following: (i | we | he | she) dropped ~8 and broke (the | it | off)
  example: I dropped my phone and broke the plug.
<mishandled>: dropped | (sat | stepped) on | spilled | yanked
weaken-sentence: (i | we | he | she | son | daughter) ~1 <mishandled>
  | (dog | cat | puppy) ~1 chewed
  | abuse | abused
  example: I sat on them and the hinge broke.
weaken-sentence: finally | decade | decades
  | (many | several | few | <count>) (plus | good | long)? (years | yrs) !ago
  | for years | years of
  example: After nine years it finally died.
