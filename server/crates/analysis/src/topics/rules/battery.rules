clear: battery ~2 (drains|dies) | not hold a charge
  example: The battery drains overnight.
