clear: fell apart | (broke|snapped|ripped) (after|within)
  example: It fell apart.
