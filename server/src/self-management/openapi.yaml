paths:
  /patients/{patientId}/goals:
    parameters: [$ref: '#/components/parameters/PatientId']
    post:
      operationId: createGoal
      summary: Creates a goal with a daily target. A replay with the same `id` returns the stored goal.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [label, target, unit]
              additionalProperties: false
              properties:
                id: { $ref: '#/components/schemas/Id' }
                label: { $ref: '#/components/schemas/Name' }
                target: &target { type: number, minimum: 0.01, maximum: 1000000 }
                unit: { type: string, maxLength: 30, pattern: '\S' }
                decimalPlaces:
                  type: integer
                  enum: [0, 2]
                  description: By default 0 for an integer target, otherwise 2.
      responses:
        '200': &goal
          description: The goal.
          content: { application/json: { schema: { $ref: '#/components/schemas/Goal' } } }
        '201': *goal
    get:
      operationId: listGoals
      summary: The patient's goals, oldest first. An ended goal is listed only when it has entries.
      x-access: user
      x-audit: self_management.viewed
      parameters: [$ref: '#/components/parameters/Cursor', $ref: '#/components/parameters/Limit']
      responses:
        '200':
          description: A page of goals.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Goal' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /goals/{goalId}:
    parameters: [&goalId { name: goalId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }]
    patch:
      operationId: updateGoal
      summary: Changes, ends or restarts a goal. A patient may change only a goal that they created.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                label: { $ref: '#/components/schemas/Name' }
                target: *target
                active: { type: boolean }
      responses:
        '200': *goal
  /goals/{goalId}/entries:
    parameters: [*goalId]
    get:
      operationId: listGoalEntries
      summary: The goal's entries up to the date `to`, latest first.
      x-access: user
      parameters: &entryFilters
        - { name: to, in: query, schema: { $ref: '#/components/schemas/EntryDate' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/GoalEntry' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /goals/{goalId}/entries/{date}:
    parameters:
      - *goalId
      - { name: date, in: path, required: true, schema: { $ref: '#/components/schemas/EntryDate' } }
    put:
      operationId: saveGoalEntry
      summary: Stores or replaces the total of one date. Idempotent.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [value]
              additionalProperties: false
              properties:
                value: { type: number, minimum: 0, maximum: 1000000 }
                enteredOffline: { type: boolean }
      responses:
        '200': &goalEntry
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/GoalEntry' } } }
        '201': *goalEntry
  /patients/{patientId}/diary-entries:
    parameters: [$ref: '#/components/parameters/PatientId']
    get:
      operationId: listDiaryEntries
      summary: The symptom diary up to the date `to`, latest first. A clinician also gets the removed entries.
      x-access: user
      x-audit: self_management.viewed
      parameters: *entryFilters
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DiaryEntry' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /patients/{patientId}/diary-entries/{entryId}:
    parameters:
      - $ref: '#/components/parameters/PatientId'
      - { name: entryId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: saveDiaryEntry
      summary: Stores or replaces the entry with this client-made id. Idempotent.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [date, severity]
              additionalProperties: false
              properties:
                date: { $ref: '#/components/schemas/EntryDate' }
                symptoms: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Name' } }
                severity: { type: integer, minimum: 0, maximum: 10 }
                text: { type: string, maxLength: 5000 }
                enteredOffline: { type: boolean }
      responses:
        '200': &diaryEntry
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/DiaryEntry' } } }
        '201': *diaryEntry
    delete:
      operationId: removeDiaryEntry
      summary: Hides the entry from the patient and the care team. Idempotent.
      x-access: patient
      responses:
        '204': { description: Not listed any more. }
schemas:
  EntryDate: { type: string, format: date, pattern: '^2' }
  Goal:
    type: object
    required:
      [
        id,
        patientId,
        label,
        target,
        unit,
        decimalPlaces,
        active,
        createdBy,
        createdByName,
        createdAt,
        olderEntriesDate,
        entries,
      ]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      label: { type: string }
      target: { type: number }
      unit: { type: string }
      decimalPlaces: { type: integer }
      active: { type: boolean }
      createdBy: { $ref: '#/components/schemas/Id' }
      createdByName: { type: string }
      createdAt: { $ref: '#/components/schemas/Instant' }
      olderEntriesDate:
        { type: string, format: date, nullable: true, description: The latest date that `entries` leaves out. }
      entries:
        type: array
        description: The latest 90, latest first.
        items: { $ref: '#/components/schemas/GoalEntry' }
  GoalEntry:
    type: object
    required: [date, value, target, enteredOffline]
    additionalProperties: false
    properties:
      date: { $ref: '#/components/schemas/CalendarDate' }
      value: { type: number }
      target: { type: number, description: The target that applied to this date. }
      enteredOffline: { type: boolean }
  DiaryEntry:
    type: object
    required: [id, patientId, date, symptoms, severity, text, enteredOffline, syncedAt, editedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      date: { $ref: '#/components/schemas/CalendarDate' }
      symptoms: { type: array, items: { type: string } }
      severity: { type: integer }
      text: { type: string }
      enteredOffline: { type: boolean }
      syncedAt: { $ref: '#/components/schemas/Instant' }
      editedAt: { $ref: '#/components/schemas/OptionalInstant' }
      removedAt: { $ref: '#/components/schemas/OptionalInstant' }
      revisions:
        type: array
        description: The last 10 versions before this one, latest first. Like `removedAt`, only for a clinician.
        items:
          type: object
          required: [date, symptoms, severity, text, replacedAt]
          additionalProperties: false
          properties:
            date: { $ref: '#/components/schemas/CalendarDate' }
            symptoms: { type: array, items: { type: string } }
            severity: { type: integer }
            text: { type: string }
            replacedAt: { $ref: '#/components/schemas/Instant' }
