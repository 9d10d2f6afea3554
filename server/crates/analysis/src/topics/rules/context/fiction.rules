// In a review of a book or film, fires, deaths and breakdowns belong to the story.

ignore-text: protagonist | narrator | heroine | storyline | plot | (main | lead) (character | characters)
  | (this | the | a | his | her) (novel | memoir | thriller) | (the | this) (author | story | movie | ending) | this (film | book)
  example: The house caught fire. A slow novel with a thin plot.
