paths:
  suggest:
    post:
      operationId: suggestSettings
      summary: Ask the AI model for a starting point
      description: >-
        Errors: 409 AI_NOT_CONFIGURED when the server has no AI provider; 429
        AI_QUOTA_EXCEEDED after the rider's daily quota, which resets at
        midnight UTC; 422 NO_RELIABLE_SUGGESTION when the provider fails, times
        out or refuses, or its answer is truncated, malformed, or outside 30 to
        350 psi, 0 to 30 clicks or a position's limits.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AiSuggestionRequest' }
      responses:
        '200':
          description: The suggested values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AiSuggestion' }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

components:
  schemas:
    AiSuggestionRequest:
      description: All that reaches the AI provider, beside the factory rows of each chartId.
      type: object
      additionalProperties: false
      required: [riderWeightKg, gearWeightKg, style, bikeType, fork]
      properties:
        riderWeightKg: { type: number, minimum: 30, maximum: 160 }
        gearWeightKg: { type: number, minimum: 0, maximum: 20 }
        style: { type: string, enum: [trail, enduro, downhill] }
        bikeType: { type: string, enum: [mtb, emtb] }
        fork: { $ref: '#/components/schemas/AiPosition' }
        shock: { $ref: '#/components/schemas/AiPosition' }
    AiPosition:
      description: A fork or a shock. A hardtail's request has no shock.
      type: object
      additionalProperties: false
      required:
        [model, chartId, springType, travelMm, compressionOrigin, limits]
      properties:
        model: { type: string, maxLength: 120 }
        chartId: { type: [string, 'null'], maxLength: 120 }
        springType: { type: string, enum: [air, coil] }
        travelMm:
          description: The fork's travel or the shock's stroke.
          type: [number, 'null']
          minimum: 35
          maximum: 220
        compressionOrigin:
          { $ref: '../openapi.yaml#/components/schemas/CompressionOrigin' }
        limits:
          description: No suggested value passes a limit. Null is an unknown limit.
          type: object
          additionalProperties: false
          required: [maxPsi, maxRebound, maxLsc]
          properties:
            maxPsi: { type: [number, 'null'], minimum: 20, maximum: 400 }
            maxRebound:
              &clickLimit { type: [integer, 'null'], minimum: 0, maximum: 100 }
            maxLsc: *clickLimit
    AiSuggestion:
      description: >-
        Rebound is counted from closed, and compression from the position's
        compressionOrigin. A value is null when it was not asked for (a coil's
        pressure, compression counted from the middle, a hardtail's shock).
        Compression is also null when the model knows of no such dial.
      type: object
      additionalProperties: false
      required:
        [forkPsi, forkRebound, forkLsc, shockPsi, shockRebound, shockLsc]
      properties:
        forkPsi: &psi { type: [integer, 'null'], minimum: 30, maximum: 350 }
        forkRebound:
          &clicks { type: [integer, 'null'], minimum: 0, maximum: 30 }
        forkLsc: *clicks
        shockPsi: *psi
        shockRebound: *clicks
        shockLsc: *clicks
