// In a review of a book or film, fires, deaths and breakdowns belong to the story.

ignore-review: protagonist | protagonists | prose | literature | literary | fiction | themes
  | in the book | narrator | heroine | storyline | plot
  | (main | lead) (character | characters)
  | (this | the | a | his | her) (novel | memoir | thriller)
  | (the | this) (author | story | movie | ending)
  | this (film | book) | acting | actor | actors | actress | pacing | screenplay | sequel | romance
  | the (characters | cast | writing)
  | (first | last | final | opening) (chapter | chapters | scene)
  example: The house caught fire. A slow novel with a thin plot.
