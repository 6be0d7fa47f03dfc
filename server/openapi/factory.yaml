paths:
  settings: {}
  charts: {}
