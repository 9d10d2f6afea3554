clear: (arrived|came) ~2 (broken|damaged|cracked|shattered)
  example: It arrived broken.
