clear: (already|previously|clearly) (open|opened|used)
  example: The seal was already open.
