clear: not as (described|advertised|pictured)
  example: Not as described.
