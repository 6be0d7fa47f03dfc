paths:
  connection:
    get:
      operationId: getStravaConnection
      summary: Read the state of the rider's Strava connection and imports
      description: >-
        The app reads this after any result of the browser session, and polls
        it while importStatus is importing. Rides arrive through GET /sync.
      responses:
        '200': { $ref: '#/components/responses/StravaConnection' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }
    post:
      operationId: confirmStravaConnection
      summary: Complete the rider's connection attempt
      description: >-
        Exchanges Strava's code, and reports the result in lastOutcome. A
        confirmation that is unknown, used or from another rider's attempt
        changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [confirmation]
              properties:
                confirmation:
                  description: From the redirect of GET /strava/callback.
                  type: string
                  maxLength: 512
      responses:
        '200': { $ref: '#/components/responses/StravaConnection' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }
    delete:
      operationId: deleteStravaConnection
      summary: Revoke the grant and delete the imported rides
      description: >-
        Succeeds while Strava is down, when the revocation is retried in the
        background, and when there is no connection.
      responses:
        '204': { description: The rider is disconnected. }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  authorization:
    post:
      operationId: createStravaAuthorization
      summary: Start a connection attempt
      description: >-
        The URL is valid for one attempt within 10 minutes. Resets lastOutcome
        to null. Answers 409 STRAVA_NOT_CONFIGURED when the state is unavailable.
      responses:
        '200':
          description: The consent page to open in the browser.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  callback:
    get:
      operationId: receiveStravaCallback
      summary: Receive the browser back from Strava's consent page
      security: []
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: state
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema:
            &asciiText { type: string, maxLength: 512, pattern: '^[ -~]*$' }
        - name: code
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: *asciiText
        - name: scope
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: *asciiText
        - name: error
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: *asciiText
      responses:
        '302':
          description: >-
            A redirect to stanchion://strava?confirmation=, with a single-use
            value for POST /strava/connection. After a failure, a redirect to
            stanchion://strava?outcome=, with a StravaOutcome.
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  imports:
    post:
      operationId: createStravaImport
      summary: Queue a read of the last 30 days, for pull-to-refresh
      description: >-
        Answers 409 STRAVA_NOT_CONNECTED unless the state is connected, and 429
        RATE_LIMITED past 10 requests in a quarter hour. Older rides that a
        maintenance task needs are imported when the task is pushed.
      responses:
        '202': { $ref: '#/components/responses/StravaConnection' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  webhook:
    parameters:
      - name: secret
        in: path
        required: true
        description: STRAVA_WEBHOOK_SECRET. Any other value is answered with 404.
        schema: { type: string, maxLength: 512 }
    get:
      operationId: verifyStravaWebhook
      summary: Answer Strava's challenge when the subscription is created
      security: []
      parameters:
        - name: hub.mode
          in: query
          required: true
          allowReserved: true
          schema: *asciiText
        - name: hub.challenge
          in: query
          required: true
          allowReserved: true
          schema: *asciiText
        - name: hub.verify_token
          in: query
          required: true
          allowReserved: true
          schema: *asciiText
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                type: object
                required: [hub.challenge]
                properties:
                  hub.challenge: { type: string }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }
    post:
      operationId: receiveStravaEvent
      summary: Queue an import for an activity or athlete event
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StravaEvent' }
      responses:
        '200': { description: The event is queued or ignored. }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

components:
  responses:
    StravaConnection:
      description: The connection.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/StravaConnection' }

  schemas:
    StravaConnection:
      type: object
      additionalProperties: false
      required:
        - state
        - hasPartialScopes
        - lastOutcome
        - importStatus
        - importResumesAt
        - importedRideCount
        - lastImportAt
      properties:
        state:
          description: >-
            unavailable: the server has no Strava credentials. revoked: the
            rider withdrew access on Strava, and the imported rides are deleted.
          type: string
          enum: [unavailable, disconnected, connected, revoked]
        hasPartialScopes:
          description: Connected without activity:read_all, so rides visible to "Only You" are not imported.
          type: boolean
        lastOutcome: { $ref: '#/components/schemas/StravaOutcome' }
        importStatus:
          description: >-
            importing: a read is queued or running. rateLimited: it waits until
            importResumesAt. unreachable: it failed and will be retried.
          type: string
          enum: [idle, importing, rateLimited, unreachable]
        importResumesAt:
          description: Set while importStatus is rateLimited.
          type: [string, 'null']
          format: date-time
        importedRideCount:
          description: The stored rides from Strava. It grows page by page during an import.
          type: integer
        lastImportAt:
          description: When the last complete read ended. Null until the first one has.
          type: [string, 'null']
          format: date-time

    StravaOutcome:
      description: >-
        How the latest connection attempt ended, or null if it has not (the
        rider closed the browser, or the app has not confirmed it).
        declined: canceled on the consent page.
        missingScope: no access to activities was granted. athleteLinked: the
        athlete belongs to another account. expired: the attempt took over 10
        minutes or was used before. unreachable: the code exchange failed.
        A failed attempt leaves an existing connection in place.
      type: [string, 'null']
      enum:
        [
          connected,
          declined,
          missingScope,
          athleteLinked,
          expired,
          unreachable,
          null,
        ]

    StravaEvent:
      type: object
      required: [object_type, aspect_type, object_id, owner_id, subscription_id]
      properties:
        object_type: { type: string, enum: [activity, athlete] }
        aspect_type: { type: string, enum: [create, update, delete] }
        object_id: &numericId { type: integer, minimum: 0 }
        object_id_str: &textId { type: string, pattern: '^\d{1,20}$' }
        owner_id: *numericId
        owner_id_str: *textId
        subscription_id: *numericId
        event_time: { type: integer }
        updates: { type: object, additionalProperties: true }
