paths:
  articles: {}
