paths:
  bikePhotos: {}
  photo: {}
