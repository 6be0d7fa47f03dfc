paths:
  connection: {}
  authorization: {}
  callback: {}
  imports: {}
  webhook: {}
