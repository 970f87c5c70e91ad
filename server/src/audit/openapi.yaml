paths:
  /patients/{patientId}/audit-events:
    get:
      operationId: listAuditEvents
      summary: Who viewed or changed the record, newest first. For the patient and the admins of their teams.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/PatientId'
        - { name: excludesPatient, in: query, description: Omit the patient's own actions., schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries. It can have fewer than `limit` and still have a `nextCursor`.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
schemas:
  AuditEntry:
    type: object
    description: One change, or `count` views of one section by one person from `firstOccurredAt` to `occurredAt`.
    required: [id, actorId, actorName, actorRole, action, occurredAt, firstOccurredAt, count]
    additionalProperties: false
    properties:
      id: { type: integer }
      actorId: { $ref: '#/components/schemas/Id' }
      actorName: { type: string }
      actorRole: { type: string, enum: [patient, clinician] }
      action: { type: string, description: '`<section>.<verb>`, such as `readings.viewed`.' }
      occurredAt: { $ref: '#/components/schemas/Instant' }
      firstOccurredAt: { $ref: '#/components/schemas/Instant' }
      count: { type: integer, minimum: 1 }
