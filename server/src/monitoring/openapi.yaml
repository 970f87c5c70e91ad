paths:
  /measure-types:
    get:
      operationId: listMeasureTypes
      summary: The unit, range and precision of each measure type.
      x-access: clinician
      responses:
        '200':
          description: Every measure type.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/MeasureDefinition' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /patients/{patientId}/measure-assignments:
    parameters: [$ref: '#/components/parameters/PatientId']
    post:
      operationId: createMeasureAssignment
      summary: Assigns a measure. Type custom requires label, unit, minValue and maxValue.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [type, frequency]
              additionalProperties: false
              properties:
                type: { $ref: '#/components/schemas/MeasureType' }
                frequency: { $ref: '#/components/schemas/Frequency' }
                label: { $ref: '#/components/schemas/Name' }
                unit: { type: string, maxLength: 20, pattern: '\S' }
                minValue: { $ref: '#/components/schemas/MeasureValue' }
                maxValue: { $ref: '#/components/schemas/MeasureValue' }
                lowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
                highAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
                diastolicLowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
                diastolicHighAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      responses:
        '201': &assignment
          description: The assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeasureAssignment' }
    get:
      operationId: listMeasureAssignments
      summary: Every assignment of the patient, active ones first, each with its latest readings.
      x-access: user
      x-audit: readings.viewed
      responses:
        '200':
          description: The assignments.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/MeasureAssignment' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /measure-assignments/{assignmentId}:
    patch:
      operationId: updateMeasureAssignment
      summary: Changes thresholds or frequency, or deactivates. Stored readings keep their flags.
      x-access: clinician
      parameters:
        - { name: assignmentId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                active: { type: boolean }
                frequency: { $ref: '#/components/schemas/Frequency' }
                lowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
                highAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
                diastolicLowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
                diastolicHighAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      responses:
        '200': *assignment
  /patients/{patientId}/readings:
    parameters: [$ref: '#/components/parameters/PatientId']
    post:
      operationId: createReading
      summary: Stores and flags a reading. `id` is the idempotency key; a replay answers 200 with the stored reading.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, assignmentId, value1, takenAt]
              additionalProperties: false
              properties:
                id: { $ref: '#/components/schemas/Id' }
                assignmentId: { $ref: '#/components/schemas/Id' }
                value1: { type: number }
                value2: { type: number, nullable: true }
                takenAt: { $ref: '#/components/schemas/Instant' }
                note: { $ref: '#/components/schemas/Note' }
                enteredOffline: { type: boolean }
      responses:
        '201': &reading
          description: The reading.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reading' }
        '200': *reading
    get:
      operationId: listReadings
      summary: The patient's readings, latest takenAt first, including those entered in error.
      x-access: user
      x-audit: readings.viewed
      parameters:
        - { name: assignmentId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: from, in: query, allowReserved: true, schema: { $ref: '#/components/schemas/Instant' } }
        - { name: to, in: query, allowReserved: true, schema: { $ref: '#/components/schemas/Instant' } }
        - { name: needsReview, in: query, description: Only unreviewed flags., schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': &readings
          description: A page of readings.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Reading' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /patients/{patientId}/reading-reviews:
    post:
      operationId: reviewReadings
      summary: Marks exactly these readings as reviewed. The patient never receives the note.
      x-access: clinician
      parameters: [$ref: '#/components/parameters/PatientId']
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [readingIds]
              additionalProperties: false
              properties:
                readingIds: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Id' } }
                note: { $ref: '#/components/schemas/Note' }
      responses:
        '200': *readings
  /readings/{readingId}/mark-entered-in-error:
    post:
      operationId: markReadingInError
      summary: Removes a reading from charts and due tasks. It stays in the history and its flag still needs review.
      x-access: user
      parameters:
        - { name: readingId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              additionalProperties: false
              properties:
                reason: { $ref: '#/components/schemas/Reason' }
      responses:
        '200': *reading
schemas:
  MeasureType: { type: string, enum: [bp, weight, pain, spo2, glucose, temperature, custom] }
  Frequency: { type: string, enum: [daily, twice_daily, weekly] }
  Flag: { type: string, enum: [none, low, high] }
  MeasureValue: { type: number, minimum: -1000000, maximum: 1000000 }
  OptionalMeasureValue: { type: number, nullable: true }
  MeasureDefinition:
    type: object
    required: [type, decimalPlaces]
    additionalProperties: false
    properties:
      type: { $ref: '#/components/schemas/MeasureType' }
      label: { type: string }
      unit: { type: string }
      minValue: { type: number }
      maxValue: { type: number }
      diastolicMinValue: { type: number }
      diastolicMaxValue: { type: number }
      decimalPlaces: { type: integer }
  MeasureAssignment:
    type: object
    required: [id, patientId, type, label, unit, minValue, maxValue, decimalPlaces, frequency, active]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      type: { $ref: '#/components/schemas/MeasureType' }
      label: { type: string }
      unit: { type: string }
      minValue: { type: number }
      maxValue: { type: number }
      diastolicMinValue: { $ref: '#/components/schemas/OptionalMeasureValue' }
      diastolicMaxValue: { $ref: '#/components/schemas/OptionalMeasureValue' }
      decimalPlaces: { type: integer }
      frequency: { $ref: '#/components/schemas/Frequency' }
      lowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      highAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      diastolicLowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      diastolicHighAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      active: { type: boolean }
      activatedAt: { $ref: '#/components/schemas/Instant' }
      createdAt: { $ref: '#/components/schemas/Instant' }
      unreviewedFlagCount: { type: integer, description: Only in the list. }
      recentReadings:
        type: array
        description: Only in the list. Up to 8, newest first, without those entered in error.
        items: { $ref: '#/components/schemas/Reading' }
  Reading:
    type: object
    required: [id, patientId, assignmentId, value1, value2, takenAt, note, flag, enteredOffline, syncedAt, reviewedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      assignmentId: { $ref: '#/components/schemas/Id' }
      value1: { type: number }
      value2: { $ref: '#/components/schemas/OptionalMeasureValue' }
      takenAt: { $ref: '#/components/schemas/Instant' }
      note: { $ref: '#/components/schemas/Note' }
      flag: { $ref: '#/components/schemas/Flag' }
      lowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      highAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      diastolicLowAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      diastolicHighAlert: { $ref: '#/components/schemas/OptionalMeasureValue' }
      enteredOffline: { type: boolean }
      syncedAt: { $ref: '#/components/schemas/Instant' }
      reviewedAt: { $ref: '#/components/schemas/OptionalInstant' }
      reviewedByName: { type: string, nullable: true }
      reviewNote: { type: string, nullable: true, description: Only for clinicians. }
      enteredInErrorAt: { $ref: '#/components/schemas/OptionalInstant' }
      enteredInErrorReason: { type: string, nullable: true }
