paths:
  /worklist:
    get:
      operationId: listWorklistItems
      summary: What needs a clinician's attention across their teams, unreviewed flags first.
      x-access: clinician
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/WorklistKind' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of items.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/WorklistItem' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /worklist/counts:
    get:
      operationId: countWorklistItems
      summary: The total of each kind of worklist item.
      x-access: clinician
      responses:
        '200':
          description: One total for every kind, in the order of the worklist.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required: [kind, count]
                      additionalProperties: false
                      properties:
                        kind: { $ref: '#/components/schemas/WorklistKind' }
                        count: { type: integer }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
schemas:
  WorklistKind: { type: string, enum: [flagged_reading, missing_readings, unread_answers, reschedule_request] }
  WorklistReading:
    type: object
    nullable: true
    required: [id, value1, value2, flag, note, takenAt, syncedAt, enteredInErrorAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      value1: { type: number }
      value2: { $ref: '#/components/schemas/OptionalMeasureValue' }
      flag: { $ref: '#/components/schemas/Flag' }
      note: { $ref: '#/components/schemas/Note' }
      takenAt: { $ref: '#/components/schemas/Instant' }
      syncedAt: { $ref: '#/components/schemas/Instant' }
      enteredInErrorAt: { $ref: '#/components/schemas/OptionalInstant' }
  WorklistItem:
    type: object
    description: |
      `flagged_reading` has `reading`, `assignment` and `trend`; `missing_readings` has `assignment`, `lastReading` and
      `missingDayCount`; `unread_answers` has `questionnaireAssignment`; `reschedule_request` has `appointment`.
    required: [id, kind, patient]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      kind: { $ref: '#/components/schemas/WorklistKind' }
      patient: { $ref: '#/components/schemas/PatientSummary' }
      reading: { $ref: '#/components/schemas/WorklistReading' }
      lastReading: { $ref: '#/components/schemas/WorklistReading' }
      trend:
        type: array
        description: value1 of the measure's latest readings. Up to 8, oldest first, without those entered in error.
        items: { type: number }
      missingDayCount: { type: integer, description: Calendar days in the patient's time zone. }
      assignment:
        type: object
        required: [id, type, label, unit, decimalPlaces, frequency, active]
        additionalProperties: false
        properties:
          id: { $ref: '#/components/schemas/Id' }
          type: { $ref: '#/components/schemas/MeasureType' }
          label: { type: string }
          unit: { type: string }
          decimalPlaces: { type: integer }
          frequency: { $ref: '#/components/schemas/Frequency' }
          active: { type: boolean }
      questionnaireAssignment:
        type: object
        required: [id, title, score, submittedAt]
        additionalProperties: false
        properties:
          id: { $ref: '#/components/schemas/Id' }
          title: { type: string }
          score: { type: number, nullable: true }
          submittedAt: { $ref: '#/components/schemas/Instant' }
      appointment:
        type: object
        required: [id, start, rescheduleReason]
        additionalProperties: false
        properties:
          id: { $ref: '#/components/schemas/Id' }
          start: { $ref: '#/components/schemas/Instant' }
          rescheduleReason: { type: string, nullable: true }
