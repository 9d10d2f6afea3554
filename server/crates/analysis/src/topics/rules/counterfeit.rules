clear: is a? (counterfeit|fake|knockoff) | not (genuine|authentic)
  example: This is a counterfeit.
