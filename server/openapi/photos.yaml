paths:
  bikePhotos:
    post:
      operationId: uploadPhoto
      summary: Add a photo to one of the rider's bikes
      description: >-
        Refusals are 404 BIKE_NOT_FOUND (not pushed yet, deleted or another
        rider's), 409 PHOTO_LIMIT_REACHED (5 a bike), 409 PHOTO_ID_CONFLICT,
        409 RECORD_LIMIT_REACHED, 410 PHOTO_DELETED, 413 PHOTO_TOO_LARGE,
        422 INVALID_IMAGE and 422 TOO_MANY_PIXELS.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [photo]
              properties:
                photo:
                  description: JPEG, PNG or WebP of at most 1,048,576 bytes and 25 megapixels.
                  type: string
                  format: binary
                id:
                  description: A client-made photo id. Repeating an upload with it stores one photo.
                  $ref: '../openapi.yaml#/components/schemas/Id'
      responses:
        '201':
          description: The photo record, also for a repeated upload. The next pull holds it too.
          content:
            application/json:
              schema: { $ref: '../openapi.yaml#/components/schemas/Photo' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  photo:
    get:
      operationId: getPhoto
      summary: Read one of the rider's own photos
      description: Any other id is answered with 404 PHOTO_NOT_FOUND.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/PhotoSize'
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }
    delete:
      operationId: deletePhoto
      summary: Delete one of the rider's own photos
      description: >-
        Repeatable. It also leaves a tombstone for an id that has not been
        uploaded, so an upload that is still in flight is refused.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The photo record is a tombstone. }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

components:
  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: '../openapi.yaml#/components/schemas/Id' }
    PhotoSize:
      name: size
      in: query
      description: The longer edge is at most 2,048 px (full) or 800 px (thumbnail).
      schema: { type: string, enum: [full, thumbnail], default: full }

  responses:
    Image:
      description: An upright JPEG without metadata.
      content:
        image/jpeg:
          schema: { type: string, format: binary }
