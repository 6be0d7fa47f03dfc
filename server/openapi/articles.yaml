paths:
  articles:
    get:
      operationId: listArticles
      summary: List tips, glossary entries, problem guides and manuals
      description: The response has an ETag, and is compressed if the client accepts that.
      security: []
      parameters:
        - name: kind
          in: query
          description: Without it, articles of every kind are returned.
          schema: { $ref: '#/components/schemas/ArticleKind' }
        - name: If-None-Match
          in: header
          description: The ETag of the cached response.
          schema: { type: string }
      responses:
        '200':
          description: The articles, ordered by kind, sortOrder and title.
          headers:
            ETag: { schema: { type: string } }
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Article' }
        '304': { description: The cached response is current. }
        default: { $ref: '../openapi.yaml#/components/responses/Error' }

components:
  schemas:
    ArticleKind: { type: string, enum: [tip, glossary, problem, manual] }
    Article:
      type: object
      additionalProperties: false
      required:
        - id
        - kind
        - title
        - summary
        - body
        - relatedParams
        - illustration
        - tools
        - durationMinutes
        - sortOrder
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/ArticleKind' }
        title:
          description: A problem's title completes "What should I do when…".
          type: string
        summary: { description: One sentence., type: string }
        body:
          description: Markdown. A link to another article is `[text](article:<id>)`.
          type: string
        relatedParams:
          description: Property names of the Setup schema, such as forkLsc.
          type: array
          items: { type: string }
        illustration:
          description: The drawing that the app shows above the body.
          type: [string, 'null']
          enum: [sag, rebound, compression, tire, null]
        tools:
          description: What a manual's job needs. Empty for other kinds.
          type: array
          items: { type: string }
        durationMinutes:
          description: How long a manual's steps take. Null for other kinds.
          type: [integer, 'null']
        sortOrder: { type: integer }
