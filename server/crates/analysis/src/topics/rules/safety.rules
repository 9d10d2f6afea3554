clear: (caught|catches) on? fire | too hot to touch | (fire|safety|choking) hazard | overheat+
  example: It caught fire.
