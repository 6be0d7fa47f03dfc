paths:
  settings:
    get:
      operationId: listFactorySettings
      summary: List the makers' settings, ordered by chart and then by weight
      description: No parameters gives the whole catalog. No match gives an empty list.
      security: []
      parameters:
        - name: model
          in: query
          description: >-
            A chart id, or words that must all be in the chart's name. A number
            may also be a travel in mm, as in "Fox 36 160". A model's whole name
            excludes the brand's other models, so "Fox 34" is not a Fox 34 SL.
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - name: weight
          in: query
          description: >-
            In kg, on the chart's weightBasis. Keeps each chart's last row that
            starts at or below it, and no row if it is outside the chart.
          schema: { type: number, minimum: 1, maximum: 500 }
        - &ifNoneMatch
          name: If-None-Match
          in: header
          schema: { type: string }
      responses:
        '200':
          description: The matching rows.
          headers: &cacheHeaders
            ETag: { schema: { type: string } }
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/FactorySetting' }
        '304': &notModified
          description: The catalog still has the ETag in If-None-Match.
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

  charts:
    get:
      operationId: listFactoryCharts
      summary: List the charts with their limits and spacers, ordered by id
      security: []
      parameters: [*ifNoneMatch]
      responses:
        '200':
          description: Every chart.
          headers: *cacheHeaders
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/FactoryChart' }
        '304': *notModified
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

components:
  schemas:
    FactoryChart:
      description: A null year or travel is an open end. Any other null is not published.
      type: object
      additionalProperties: false
      required:
        [
          id,
          kind,
          name,
          brand,
          model,
          variant,
          damper,
          yearFrom,
          yearTo,
          travelFromMm,
          travelToMm,
          maxPsi,
          ebikeOffsetPsi,
          weightBasis,
          psiPerLb,
          secondaryChamber,
          compressionOrigin,
          maxRebound,
          maxHsr,
          maxLsc,
          maxHsc,
          sagFromPercent,
          sagToPercent,
          sourceCount,
          sourceUrl,
          spacers,
        ]
      properties:
        id: { type: string }
        kind: { type: string, enum: [fork, shock] }
        name:
          description: Brand, model, variant and damper, joined by spaces.
          type: string
        brand: { type: string }
        model: { type: string }
        variant: &nullableText { type: [string, 'null'] }
        damper: *nullableText
        yearFrom: &nullableInteger { type: [integer, 'null'] }
        yearTo: *nullableInteger
        travelFromMm: *nullableInteger
        travelToMm: *nullableInteger
        maxPsi: &nullableNumber { type: [number, 'null'] }
        ebikeOffsetPsi: *nullableNumber
        weightBasis: { type: string, enum: [geared, body] }
        psiPerLb:
          description: Set when the chart's rows are a start rule written out.
          type: [number, 'null']
        secondaryChamber: *nullableText
        compressionOrigin:
          { type: [string, 'null'], enum: [open, middle, closed, null] }
        maxRebound: *nullableInteger
        maxHsr: *nullableInteger
        maxLsc: *nullableInteger
        maxHsc: *nullableInteger
        sagFromPercent: *nullableNumber
        sagToPercent: *nullableNumber
        sourceCount: *nullableInteger
        sourceUrl: *nullableText
        spacers:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [travelMm, stockCount, maxCount]
            properties:
              travelMm: { type: integer }
              stockCount: { type: integer }
              maxCount: { type: integer }

    FactorySetting:
      description: >-
        One weight band. A null weight is an open end, and any other null is not
        published. A property that ends in To is the high end of a range.
      type: object
      additionalProperties: false
      required:
        [
          id,
          chartId,
          model,
          weightFromKg,
          weightToKg,
          psi,
          psiTo,
          secondaryPsi,
          secondaryPsiTo,
          rebound,
          reboundTo,
          hsr,
          hsrTo,
          lsc,
          lscTo,
          hsc,
          hscTo,
        ]
      properties:
        id: { type: string }
        chartId: { type: string }
        model: { type: string, description: The chart's name. }
        weightFromKg: *nullableNumber
        weightToKg: *nullableNumber
        psi: { type: number }
        psiTo: *nullableNumber
        secondaryPsi: *nullableNumber
        secondaryPsiTo: *nullableNumber
        rebound: *nullableInteger
        reboundTo: *nullableInteger
        hsr: *nullableInteger
        hsrTo: *nullableInteger
        lsc: *nullableInteger
        lscTo: *nullableInteger
        hsc: *nullableInteger
        hscTo: *nullableInteger
