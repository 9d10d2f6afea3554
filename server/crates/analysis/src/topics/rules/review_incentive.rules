clear: (gift card|in exchange|dollars #) for ~3 (review|stars)
  example: They offer $10 for five stars.
