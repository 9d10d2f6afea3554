ignore-next: (not|never|no|without) ~2
  example: It never stopped working.
