clear: (stopped|quit) working | (will|would) not (turn|power) (on|up)
  example: It stopped working.
