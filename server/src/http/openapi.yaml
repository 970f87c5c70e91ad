openapi: 3.0.3
info:
  title: Nearwell API
  version: 1.0.0
  description: |
    `x-access` names who may call an operation: `public`, `user` (anyone signed in), `patient`, `clinician` or `admin`.
    A patient reaches only their own record and a clinician only patients who share a care team; any other record is 404.
    `x-audit` names the audit action recorded when a clinician calls the operation.
servers:
  - url: /api/v1
security:
  - bearerToken: []
paths: {}
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    PatientId: { name: patientId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    UserId: { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 50 } }
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message, detail]
      additionalProperties: false
      properties:
        code: { type: string }
        message: { type: string, description: For the app's user. }
        detail: { type: string, description: Technical. }
        fields: { type: object, additionalProperties: { type: string }, description: Messages by body field path. }
    Id: { type: string, pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
    Instant:
      type: string
      format: date-time
      description: Years 1000 to 2999. With an offset, 1900 to 2099, so that the UTC form is in range too.
      pattern: '^([12]\d{3}(?=.*Z$)|(19|20)\d\d)-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d+)?(Z|[+-]\d\d:\d\d)$'
    OptionalInstant: { type: string, format: date-time, nullable: true }
    CalendarDate: { type: string, format: date }
    Name: { type: string, maxLength: 200, pattern: '\S' }
    Note: { type: string, maxLength: 1000, nullable: true }
    Reason: { type: string, maxLength: 1000, pattern: '\S' }
    NextCursor: { type: string, nullable: true }
