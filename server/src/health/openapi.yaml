paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers.
      x-access: public
      security: []
      responses:
        '200':
          description: Healthy.
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { type: string, enum: [ok] } } }
