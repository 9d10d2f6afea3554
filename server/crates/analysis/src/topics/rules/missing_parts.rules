clear: missing (parts|pieces|screws) | (parts|pieces|screws) ~1 missing
  example: Two screws were missing.
