openapi: 3.1.0
info:
  title: Stanchion API
  version: 1.1.0
  description: >-
    Values are in psi, mm, kg, meters, seconds and UTC. Status 401 means only
    that the session token is missing, expired or revoked.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: probeHealth
      summary: Run the same check with no body, for the app's connectivity probe
      security: []
      responses:
        '200': { description: The server is ready. }
        default: { $ref: '#/components/responses/Error' }

  /auth/session:
    post:
      operationId: createSession
      summary: Exchange a platform identity token for a session token
      description: A refused identity token is answered with 403 INVALID_IDENTITY_TOKEN.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credential' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSession
      summary: Revoke the session token
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the rider with every record, photo and public copy
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /accounts/{id}/status:
    get:
      operationId: getAccountStatus
      summary: Tell a phone whether to erase its offline copy of an account
      description: It needs no session, because a deleted account has none.
      security: []
      parameters:
        - name: id
          in: path
          required: true
          description: The userId of a session.
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The account's status.
          content:
            application/json:
              schema:
                type: object
                required: [isDeleted]
                properties:
                  isDeleted:
                    type: boolean
                    description: False for an existing account and for an unknown id alike.
        default: { $ref: '#/components/responses/Error' }

  /sync:
    get:
      operationId: pullChanges
      summary: Read up to 500 records that changed after a cursor
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page.
          schema:
            { type: integer, minimum: 0, maximum: 9007199254740991, default: 0 }
      responses:
        '200':
          description: One page of changes, in commit order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pushChanges
      summary: Write up to 500 records
      description: >-
        Each record is validated by itself against the schema of its type, or
        against Tombstone, so one invalid record does not block the others.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [changes]
              properties:
                changes:
                  type: array
                  maxItems: 500
                  items: { $ref: '#/components/schemas/Change' }
      responses:
        '200':
          description: One result per change, in request order.
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results:
                    type: array
                    items: { $ref: '#/components/schemas/PushResult' }
        default: { $ref: '#/components/responses/Error' }

  /factory: { $ref: 'openapi/factory.yaml#/paths/settings' }
  /factory/charts: { $ref: 'openapi/factory.yaml#/paths/charts' }
  /articles: { $ref: 'openapi/articles.yaml#/paths/articles' }
  /ai/suggest: { $ref: 'openapi/ai.yaml#/paths/suggest' }
  /strava/connection: { $ref: 'openapi/strava.yaml#/paths/connection' }
  /strava/authorization: { $ref: 'openapi/strava.yaml#/paths/authorization' }
  /strava/callback: { $ref: 'openapi/strava.yaml#/paths/callback' }
  /strava/imports: { $ref: 'openapi/strava.yaml#/paths/imports' }
  /strava/webhook/{secret}: { $ref: 'openapi/strava.yaml#/paths/webhook' }
  /bikes/{id}/photos: { $ref: 'openapi/photos.yaml#/paths/bikePhotos' }
  /photos/{id}: { $ref: 'openapi/photos.yaml#/paths/photo' }
  /bikes/{id}/sharing: { $ref: 'openapi/explore.yaml#/paths/sharing' }
  /explore: { $ref: 'openapi/explore.yaml#/paths/listings' }
  /explore/{bikeId}: { $ref: 'openapi/explore.yaml#/paths/listing' }
  /explore/{bikeId}/photos/{photoId}:
    { $ref: 'openapi/explore.yaml#/paths/listingPhoto' }
  /explore/{bikeId}/reports: { $ref: 'openapi/explore.yaml#/paths/reports' }
  /blocks: { $ref: 'openapi/explore.yaml#/paths/blocks' }
  /blocks/{id}: { $ref: 'openapi/explore.yaml#/paths/block' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error: { $ref: '#/components/schemas/Problem' }

  schemas:
    Problem:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        details:
          type: array
          items:
            type: object
            required: [path, message]
            properties:
              path: { type: string }
              message: { type: string }

    Id:
      type: string
      pattern: &uuidPattern '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    NullableId:
      type: [string, 'null']
      pattern: *uuidPattern
    Timestamp:
      description: An instant in UTC, in the years 1900 to 2099.
      type: string
      format: date-time
      pattern: '^(19|20)\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,3})?Z$'

    Credential:
      type: object
      required: [provider, identityToken]
      properties:
        provider: { type: string, enum: [apple, google] }
        identityToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          {
            type: string,
            maxLength: 256,
            description: Apple only. The raw nonce.,
          }
        authorizationCode:
          type: string
          maxLength: 1024
          description: Apple only. Exchanged for the grant that account deletion revokes.
    Session:
      type: object
      required: [token, userId]
      properties:
        token: { type: string }
        userId: { $ref: '#/components/schemas/Id' }

    Change:
      type: object
      required: [type, record]
      properties:
        type:
          type: string
          description: profile, bike, setup, feedback, maintenanceTask, ride, historyEntry or photo (pull only).
        record: { type: object, additionalProperties: true }
    PullPage:
      type: object
      required: [changes, cursor, hasMore]
      properties:
        changes:
          type: array
          items: { $ref: '#/components/schemas/Change' }
        cursor: { type: integer }
        hasMore: { type: boolean }
    PushResult:
      type: object
      required: [type, id, status]
      properties:
        type: { type: string }
        id: { type: [string, 'null'] }
        status: { type: string, enum: [applied, stale, rejected] }
        record:
          description: The server's record, when the status is stale.
          type: object
          additionalProperties: true
        error: { $ref: '#/components/schemas/Problem' }

    Tombstone:
      type: object
      additionalProperties: false
      required: [id, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/Timestamp' }

    Profile:
      description: The id is the user's id.
      type: object
      additionalProperties: false
      required: [id, updatedAt, riderWeightKg]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        displayName: { type: string, maxLength: 40, default: '' }
        riderWeightKg: { type: number, minimum: 30, maximum: 160 }
        gearWeightKg: { type: number, minimum: 0, maximum: 20, default: 5 }
        style: { type: string, enum: [trail, enduro, downhill], default: trail }
        pressureUnit: { type: string, enum: [psi, bar], default: psi }
        suspensionPressureUnit:
          description: Null follows pressureUnit.
          type: [string, 'null']
          enum: [psi, bar, null]
          default: null
        lengthUnit: { type: string, enum: [mm, in], default: mm }
        weightUnit: { type: string, enum: [kg, lb], default: kg }
        ignoredGearIds:
          type: array
          maxItems: 200
          items: { type: string, maxLength: 40 }
          default: []
        hasAiConsent: { type: boolean, default: false }
        hasAcceptedCommunityRules: { type: boolean, default: false }

    Bike:
      type: object
      additionalProperties: false
      required: [id, updatedAt, name, type, forkTravelMm]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        name: { type: string, minLength: 1, maxLength: 40 }
        type: { type: string, enum: [mtb, emtb] }
        brand: { type: string, maxLength: 40, default: '' }
        model: { type: string, maxLength: 60, default: '' }
        year:
          {
            type: [integer, 'null'],
            minimum: 1980,
            maximum: 2099,
            default: null,
          }
        forkModel: &partModel { type: string, maxLength: 120, default: '' }
        forkChartId:
          &chartId { type: [string, 'null'], maxLength: 120, default: null }
        forkSpringType: { type: string, enum: [air, coil], default: air }
        forkTravelMm: { type: integer, minimum: 80, maximum: 220 }
        forkMaxPsi:
          &suspensionPsi {
            type: [number, 'null'],
            minimum: 20,
            maximum: 400,
            default: null,
          }
        forkMaxRebound:
          &clickTotal {
            type: [integer, 'null'],
            minimum: 1,
            maximum: 30,
            default: null,
          }
        forkMaxLsc: *clickTotal
        shockModel: *partModel
        shockChartId: *chartId
        shockSpringType: { type: string, enum: [air, coil, none], default: air }
        shockStrokeMm:
          { type: [number, 'null'], minimum: 35, maximum: 75, default: null }
        shockMaxPsi: *suspensionPsi
        shockMaxRebound: *clickTotal
        shockMaxLsc: *clickTotal
        frontTireWidthIn:
          &tireWidth { type: number, minimum: 1.8, maximum: 5, default: 2.4 }
        rearTireWidthIn: *tireWidth
        tubeless: { type: boolean, default: true }
        stravaGearId: { type: [string, 'null'], maxLength: 40, default: null }
        otherStravaGearIds:
          description: Further gears that count for the bike, such as a second wheelset.
          type: array
          maxItems: 200
          items: { type: string, maxLength: 40 }
        activeSetupId:
          { $ref: '#/components/schemas/NullableId', default: null }
        coverPhotoId: { $ref: '#/components/schemas/NullableId', default: null }
        isPublic:
          description: Changes only through the sharing route.
          type: boolean
          default: false

    Setup:
      description: A null value is a dial that the part lacks, or a value that is not known yet.
      type: object
      additionalProperties: false
      required: [id, updatedAt, bikeId, name, source]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        bikeId: { $ref: '#/components/schemas/Id' }
        name: { type: string, minLength: 1, maxLength: 60 }
        source:
          { type: string, enum: [manual, guide, factory, ai, copied, explore] }
        condition: { type: string, enum: [dry, wet], default: dry }
        baseSetupId: { $ref: '#/components/schemas/NullableId', default: null }
        baseValues:
          description: On a wet copy, the dry values that it was calculated from.
          type: [object, 'null']
          maxProperties: 40
          propertyNames: { maxLength: 40 }
          additionalProperties:
            type: [number, string, 'null']
            minimum: -1000
            maximum: 1000
            maxLength: 10
          default: null
        forkPsi: *suspensionPsi
        forkSecondaryPsi: *suspensionPsi
        forkSpringRate:
          &springRate {
            type: [number, 'null'],
            minimum: 20,
            maximum: 900,
            default: null,
          }
        forkSagMm:
          { type: [number, 'null'], minimum: 0, maximum: 220, default: null }
        forkTokens:
          &spacerCount {
            type: [integer, 'null'],
            minimum: 0,
            maximum: 12,
            default: null,
          }
        forkRebound:
          &reboundClicks {
            type: [integer, 'null'],
            minimum: 0,
            maximum: 30,
            default: null,
          }
        forkHsr: *reboundClicks
        forkLsc: &compressionClicks
          description: 0 to 30, or -15 to 15 when counted from the middle.
          type: [integer, 'null']
          minimum: -15
          maximum: 30
          default: null
        forkHsc: *compressionClicks
        forkCompressionOrigin:
          { $ref: '#/components/schemas/CompressionOrigin', default: open }
        shockPsi: *suspensionPsi
        shockSpringRate: *springRate
        shockSagMm:
          { type: [number, 'null'], minimum: 0, maximum: 75, default: null }
        shockTokens: *spacerCount
        shockRebound: *reboundClicks
        shockHsr: *reboundClicks
        shockLsc: *compressionClicks
        shockHsc: *compressionClicks
        shockCompressionOrigin:
          { $ref: '#/components/schemas/CompressionOrigin', default: open }
        frontTirePsi:
          &tirePsi {
            type: [number, 'null'],
            minimum: 5,
            maximum: 65,
            default: null,
          }
        rearTirePsi: *tirePsi
        notes: { type: string, maxLength: 2000, default: '' }
    CompressionOrigin:
      type: string
      enum: [open, middle, closed]

    Feedback:
      type: object
      additionalProperties: false
      required: [id, updatedAt, bikeId, setupId, frontRating, rearRating]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        bikeId: { $ref: '#/components/schemas/Id' }
        setupId: { $ref: '#/components/schemas/Id' }
        frontRating: &rating { type: integer, minimum: 1, maximum: 5 }
        rearRating: *rating
        tags:
          type: array
          maxItems: 8
          items:
            type: string
            enum:
              [
                bottomsOut,
                rimStrikes,
                unusedTravel,
                bouncy,
                packsDown,
                harsh,
                dives,
                lowGrip,
              ]
          default: []
        bracketRunId: { $ref: '#/components/schemas/NullableId', default: null }
        bracketParam:
          description: The name of the setup field that the run tunes.
          type: [string, 'null']
          maxLength: 40
          default: null
        bracketStep:
          { type: [number, 'null'], minimum: -400, maximum: 400, default: null }
        bracketValue:
          description: The value of bracketParam that was ridden.
          type: [number, 'null']
          minimum: -15
          maximum: 400
          default: null
        bracketEnd:
          description: Set on the last feedback of a run that has ended.
          type: [string, 'null']
          enum: [settled, stopped, edited, null]
          default: null

    MaintenanceTask:
      type: object
      additionalProperties: false
      required: [id, updatedAt, bikeId, type, lastDoneAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        bikeId: { $ref: '#/components/schemas/Id' }
        type:
          description: The key of a known task type, or the rider's own text.
          type: string
          minLength: 1
          maxLength: 60
        intervalKind:
          { type: [string, 'null'], enum: [hours, km, null], default: null }
        intervalValue:
          { type: [number, 'null'], minimum: 1, maximum: 100000, default: null }
        intervalDays:
          { type: [integer, 'null'], minimum: 1, maximum: 3650, default: null }
        lastDoneAt: { $ref: '#/components/schemas/Timestamp' }
        initialUsage:
          description: Usage that no ride records, in the unit of intervalKind.
          type: number
          minimum: 0
          maximum: 100000
          default: 0
        manualArticleId:
          { type: [string, 'null'], maxLength: 120, default: null }

    Ride:
      description: A push changes only bikeId and isIgnored of a ride from Strava.
      type: object
      additionalProperties: false
      required: [id, updatedAt, startDate, movingTimeS, distanceM]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        bikeId: { $ref: '#/components/schemas/NullableId', default: null }
        source: { type: string, enum: [strava, manual], default: manual }
        startDate: { $ref: '#/components/schemas/Timestamp' }
        movingTimeS: { type: integer, minimum: 0, maximum: 3600000 }
        distanceM: { type: number, minimum: 0, maximum: 10000000 }
        isIgnored: { type: boolean, default: false }
        stravaActivityId:
          { type: [string, 'null'], maxLength: 40, default: null }
        stravaGearId: { type: [string, 'null'], maxLength: 40, default: null }
        stravaGearName:
          { type: [string, 'null'], maxLength: 120, default: null }
        deviceName:
          description: The recording device, for the attribution that Strava requires.
          type: [string, 'null']
          maxLength: 120
          default: null

    HistoryEntry:
      type: object
      additionalProperties: false
      required: [id, updatedAt, bikeId, kind]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        bikeId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [setup, feedback, ride, maintenance] }
        event:
          type: string
          enum:
            [
              created,
              edited,
              activated,
              undone,
              deleted,
              wetCopySaved,
              trialApplied,
              settled,
              stopped,
              done,
            ]
          default: edited
        refId: { $ref: '#/components/schemas/NullableId', default: null }
        summary:
          description: The setup's name or the task's type at the time.
          type: string
          maxLength: 200
          default: ''
        changes:
          type: array
          maxItems: 40
          items: { $ref: '#/components/schemas/FieldChange' }
          default: []
        setupSource:
          description: The source of a created setup.
          type: string
          maxLength: 20
        sourceName:
          description: The parts, setup or shared bike that a created setup came from.
          type: string
          maxLength: 250
        usage:
          description: The usage at which a task was done, in the unit of usageKind.
          type: number
          minimum: 0
          maximum: 100000000
        usageKind: { type: string, enum: [hours, km, days] }
    FieldChange:
      description: A change of compression clicks carries the origin of each count.
      type: object
      additionalProperties: false
      required: [field, oldValue, newValue]
      properties:
        field: { type: string, maxLength: 40 }
        oldValue: &fieldValue
          type: [number, string, 'null']
          minimum: -100000
          maximum: 100000
          maxLength: 2000
        newValue: *fieldValue
        oldOrigin: { $ref: '#/components/schemas/CompressionOrigin' }
        newOrigin: { $ref: '#/components/schemas/CompressionOrigin' }

    Photo:
      description: Written by the photo routes, never by a push.
      type: object
      additionalProperties: false
      required: [id, createdAt, updatedAt, bikeId, width, height]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { type: 'null', default: null }
        bikeId: { $ref: '#/components/schemas/Id' }
        width: { type: integer }
        height: { type: integer }
