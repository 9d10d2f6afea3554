// What other people reported. "As other reviewers said, it broke" agrees with them, so a report
// counts as hearsay only where it begins a clause.

<which-reviewers>: other | some | many | several | a (few | lot of | couple of?) | lots of | the
  | those | previous | negative | bad | one | another
<reviewers>: review | reviews | reviewer | reviewers | people | buyers | customers | users | folks
  | comments
<others>: <which-reviewers> (of the)? (other | negative | bad | # star | one star)? <reviewers>
  | others | reviews | reviewers | people | someone | some
<report>: say | says | said | saying | mention+ | complain+ | report+ | claim+ | warn+ | state+
  | note+ | wrote | talk+ | suggest+ | reviewed

ignore-following: ^ (i (know | see | noticed) that? | while | yes)? <others> ~2 <report>
  example: Other reviews say it stopped working.
<rumor>: that | about | of | <report> | stories | reviews | they | it | these | this
ignore-following: (i | ive | id | we | after) ~2 (read | reading | heard | hearing) ~4 <rumor>
  | (saw | seen | seeing) ~2 (reviews | reports | complaints | comments)
  example: I read that these can catch fire.
<despite>: despite | in spite of | unlike | contrary to | ignore
  | not (understand | get | know why | sure why | believe)
ignore-following: <despite> ~3 (<others> | complaints | warnings | reports)
  example: Despite the reviews about missing parts, all was there.
<reports>: reviews | reports | complaints | stories | warnings | rumors
ignore-following: <reports> (of | about | that | saying | claiming | mentioning | regarding)
  | (people | those | reviewers | others | anyone) (who | whos | whose | that)
  example: The complaints about overheating seem overblown.
weaken-following: everyones
  | (everyone | everybody) elses? <report>
  | <others> ~2 (<report> | had | have | got | received | experienced)
  example: It seems that others had one that stopped working.
