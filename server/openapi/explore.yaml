paths:
  sharing: {}
  listings: {}
  listing: {}
  listingPhoto: {}
  reports: {}
  blocks: {}
  block: {}
