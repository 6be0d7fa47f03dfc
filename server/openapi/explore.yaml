paths:
  sharing:
    put:
      operationId: startSharing
      summary: List one of the rider's bikes in Explore
      description: >-
        Repeatable. Push the bike and the profile first. Refusals are
        404 BIKE_NOT_FOUND, 409 COMMUNITY_RULES_NOT_ACCEPTED and
        409 DISPLAY_NAME_REQUIRED.
      parameters:
        - $ref: 'photos.yaml#/components/parameters/PathId'
      responses:
        '200': { $ref: '#/components/responses/SharingResult' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }
    delete:
      operationId: stopSharing
      summary: Remove the bike and its photos from Explore
      description: Repeatable. An unknown bike is answered with 404 BIKE_NOT_FOUND.
      parameters:
        - $ref: 'photos.yaml#/components/parameters/PathId'
      responses:
        '200': { $ref: '#/components/responses/SharingResult' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  listings:
    get:
      operationId: searchListings
      summary: Search the public bikes, 20 a page
      description: >-
        Every filter must match, and an empty one is ignored. Text matches the
        start of words, whatever their case, accents and punctuation. The most
        recently listed bike comes first, unless likeBikeId ranks them.
      parameters:
        - name: query
          in: query
          description: Words of the brand or the model.
          allowEmptyValue: true
          allowReserved: true
          schema: &searchText { type: string, maxLength: 100 }
        - name: brand
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: *searchText
        - name: model
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: *searchText
        - name: travel
          in: query
          description: Fork travel in mm, compared to the nearest 10 mm.
          allowEmptyValue: true
          schema: { type: [integer, 'null'], minimum: 80, maximum: 220 }
        - name: type
          in: query
          allowEmptyValue: true
          schema: { type: string, enum: [mtb, emtb, ''] }
        - name: likeBikeId
          in: query
          description: >-
            One of the rider's bikes, which is left out of the results. Ranks by
            same model, then same fork or shock, then close travel. A bike that
            has not been pushed ranks nothing.
          schema: { $ref: '../openapi.yaml#/components/schemas/Id' }
        - name: cursor
          in: query
          description: The nextCursor of the previous page of the same search.
          schema: { type: string, pattern: '^\d-\d{1,15}$' }
      responses:
        '200':
          description: One page of listings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  listing:
    get:
      operationId: getListing
      summary: Read one public bike
      description: A bike that is no longer visible to the rider is answered with 404 LISTING_NOT_FOUND.
      parameters:
        - $ref: '#/components/parameters/PathBikeId'
      responses:
        '200':
          description: The listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  listingPhoto:
    get:
      operationId: getListingPhoto
      summary: Read a photo of a public bike
      description: >-
        Needs no session, so an image view can load the URL. It is answered with
        404 PHOTO_NOT_FOUND as soon as the bike is not public.
      security: []
      parameters:
        - $ref: '#/components/parameters/PathBikeId'
        - name: photoId
          in: path
          required: true
          schema: { $ref: '../openapi.yaml#/components/schemas/Id' }
        - $ref: 'photos.yaml#/components/parameters/PhotoSize'
      responses:
        '200': { $ref: 'photos.yaml#/components/responses/Image' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  reports:
    post:
      operationId: reportListing
      summary: Report a listing to the editors
      description: >-
        The reporter no longer sees the listing, and can still block its owner.
        A second report replaces the first. Refusals are 404 LISTING_NOT_FOUND
        and 409 OWN_LISTING.
      parameters:
        - $ref: '#/components/parameters/PathBikeId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Report' }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  blocks:
    get:
      operationId: listBlocks
      summary: List the riders that this rider has blocked
      responses:
        '200':
          description: The blocks, newest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Block' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }
    post:
      operationId: blockOwner
      summary: Hide every listing of a bike's owner from this rider
      description: Repeatable. Refusals are 404 LISTING_NOT_FOUND and 409 OWN_LISTING.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [bikeId]
              properties:
                bikeId: { $ref: '../openapi.yaml#/components/schemas/Id' }
      responses:
        '201':
          description: The block.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Block' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  block:
    delete:
      operationId: deleteBlock
      summary: Unblock a rider
      description: Repeatable.
      parameters:
        - $ref: 'photos.yaml#/components/parameters/PathId'
      responses:
        '204': { description: The rider has no block with this id. }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

components:
  parameters:
    PathBikeId:
      name: bikeId
      in: path
      required: true
      schema: { $ref: '../openapi.yaml#/components/schemas/Id' }

  responses:
    SharingResult:
      description: The bike record with its new isPublic and an unchanged updatedAt. The next pull holds it too.
      content:
        application/json:
          schema: { $ref: '../openapi.yaml#/components/schemas/Bike' }

  schemas:
    ListingPage:
      type: object
      additionalProperties: false
      required: [listings, nextCursor]
      properties:
        listings:
          type: array
          items: { $ref: '#/components/schemas/Listing' }
        nextCursor:
          description: Null on the last page.
          type: [string, 'null']
    Listing:
      type: object
      additionalProperties: false
      required:
        [bikeId, setupId, ownerDisplayName, isOwn, photoUrls, bike, setup]
      properties:
        bikeId: { $ref: '../openapi.yaml#/components/schemas/Id' }
        setupId: { $ref: '../openapi.yaml#/components/schemas/NullableId' }
        ownerDisplayName:
          description: Empty when the owner has cleared it since sharing.
          type: string
        isOwn:
          description: Whether the bike belongs to the rider who asks.
          type: boolean
        photoUrls:
          description: Paths to append to the API's address, cover first. Add ?size=thumbnail in lists.
          type: array
          items: { type: string }
        bike: { $ref: '#/components/schemas/PublicBike' }
        setup: { $ref: '#/components/schemas/PublicSetup' }
    PublicBike:
      description: The public fields of a Bike.
      type: object
      additionalProperties: false
      required:
        [
          name,
          type,
          brand,
          model,
          year,
          forkModel,
          forkChartId,
          forkSpringType,
          forkTravelMm,
          shockModel,
          shockChartId,
          shockSpringType,
          shockStrokeMm,
          frontTireWidthIn,
          rearTireWidthIn,
          tubeless,
        ]
      properties:
        name: { type: string }
        type: { type: string, enum: [mtb, emtb] }
        brand: { type: string }
        model: { type: string }
        year: { type: [integer, 'null'] }
        forkModel: { type: string }
        forkChartId: { type: [string, 'null'] }
        forkSpringType: { type: string, enum: [air, coil] }
        forkTravelMm: { type: integer }
        shockModel: { type: string }
        shockChartId: { type: [string, 'null'] }
        shockSpringType: { type: string, enum: [air, coil, none] }
        shockStrokeMm: { type: [number, 'null'] }
        frontTireWidthIn: { type: number }
        rearTireWidthIn: { type: number }
        tubeless: { type: boolean }
    PublicSetup:
      description: The public fields of the active Setup. Null when the bike has none.
      type: [object, 'null']
      additionalProperties: false
      required:
        [
          condition,
          forkPsi,
          forkSecondaryPsi,
          forkSpringRate,
          forkSagMm,
          forkTokens,
          forkRebound,
          forkHsr,
          forkLsc,
          forkHsc,
          forkCompressionOrigin,
          shockPsi,
          shockSpringRate,
          shockSagMm,
          shockTokens,
          shockRebound,
          shockHsr,
          shockLsc,
          shockHsc,
          shockCompressionOrigin,
          frontTirePsi,
          rearTirePsi,
        ]
      properties:
        condition: { type: string, enum: [dry, wet] }
        forkPsi: { type: [number, 'null'] }
        forkSecondaryPsi: { type: [number, 'null'] }
        forkSpringRate: { type: [number, 'null'] }
        forkSagMm: { type: [number, 'null'] }
        forkTokens: { type: [integer, 'null'] }
        forkRebound: { type: [integer, 'null'] }
        forkHsr: { type: [integer, 'null'] }
        forkLsc: { type: [integer, 'null'] }
        forkHsc: { type: [integer, 'null'] }
        forkCompressionOrigin:
          { $ref: '../openapi.yaml#/components/schemas/CompressionOrigin' }
        shockPsi: { type: [number, 'null'] }
        shockSpringRate: { type: [number, 'null'] }
        shockSagMm: { type: [number, 'null'] }
        shockTokens: { type: [integer, 'null'] }
        shockRebound: { type: [integer, 'null'] }
        shockHsr: { type: [integer, 'null'] }
        shockLsc: { type: [integer, 'null'] }
        shockHsc: { type: [integer, 'null'] }
        shockCompressionOrigin:
          { $ref: '../openapi.yaml#/components/schemas/CompressionOrigin' }
        frontTirePsi: { type: [number, 'null'] }
        rearTirePsi: { type: [number, 'null'] }
    Report:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason:
          { type: string, enum: [offensive, spam, unsafe, privacy, other] }
        comment: { type: string, maxLength: 500, pattern: '^[^\x00]*$' }
    Block:
      type: object
      additionalProperties: false
      required: [id, displayName, createdAt]
      properties:
        id: { $ref: '../openapi.yaml#/components/schemas/Id' }
        displayName:
          description: The blocked rider's display name at the time of the block.
          type: string
        createdAt: { $ref: '../openapi.yaml#/components/schemas/Timestamp' }
