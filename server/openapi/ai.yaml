paths:
  suggest: {}
