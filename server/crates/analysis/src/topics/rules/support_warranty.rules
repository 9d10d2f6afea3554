clear: (support|service|seller) never (replied|responded) | not honor the warranty
  example: Support never replied.
