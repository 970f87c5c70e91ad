paths:
  /recovery-templates:
    post:
      operationId: createRecoveryTemplate
      summary: Adds a recovery plan template to a team's library.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [teamId, procedureName, milestones]
              additionalProperties: false
              properties:
                teamId: { $ref: '#/components/schemas/Id' }
                procedureName: { $ref: '#/components/schemas/Name' }
                milestones: { $ref: '#/components/schemas/MilestoneDefinitions' }
      responses:
        '201': &template
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecoveryTemplate' } } }
    get:
      operationId: listRecoveryTemplates
      summary: The templates of one team, or of all the user's teams, by name and without the milestones.
      x-access: clinician
      parameters:
        - { name: teamId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of templates.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RecoveryTemplate' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /recovery-templates/{templateId}:
    parameters: [{ name: templateId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }]
    get:
      operationId: getRecoveryTemplate
      summary: One template with its milestones.
      x-access: clinician
      responses:
        '200': *template
    put:
      operationId: updateRecoveryTemplate
      summary: Replaces the content. Plans made from it are unaffected. A stale `version` answers 409.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [procedureName, milestones]
              additionalProperties: false
              properties:
                procedureName: { $ref: '#/components/schemas/Name' }
                milestones: { $ref: '#/components/schemas/MilestoneDefinitions' }
                version: { type: integer, minimum: 1 }
      responses:
        '200': *template
    delete:
      operationId: deleteRecoveryTemplate
      summary: Deletes the template. Plans made from it are unaffected.
      x-access: admin
      responses:
        '204': { description: Deleted. }
  /patients/{patientId}/recovery-plans:
    parameters: [$ref: '#/components/parameters/PatientId']
    post:
      operationId: createRecoveryPlan
      summary: Copies a template. Answers 409 while a plan is active.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [templateId, procedureDate]
              additionalProperties: false
              properties:
                templateId: { $ref: '#/components/schemas/Id' }
                procedureDate: { $ref: '#/components/schemas/ProcedureDate' }
      responses:
        '201': &plan
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecoveryPlan' } } }
    get:
      operationId: listRecoveryPlans
      summary: The patient's plans, newest first. At most one is active.
      x-access: user
      x-audit: recovery.viewed
      parameters:
        - { name: isActive, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of plans.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RecoveryPlan' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /recovery-plans/{planId}:
    parameters: [&planId { name: planId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }]
    put:
      operationId: updateRecoveryPlan
      summary: Replaces the content. A milestone sent with its id keeps its tick. A stale `version` answers 409.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [procedureName, procedureDate, milestones]
              additionalProperties: false
              properties:
                procedureName: { $ref: '#/components/schemas/Name' }
                procedureDate: { $ref: '#/components/schemas/ProcedureDate' }
                milestones: { $ref: '#/components/schemas/MilestoneDefinitions' }
                version: { type: integer, minimum: 1 }
      responses:
        '200': *plan
  /recovery-plans/{planId}/end:
    parameters: [*planId]
    post:
      operationId: endRecoveryPlan
      summary: Removes the plan from the patient's app and keeps it in the record.
      x-access: clinician
      responses:
        '200': *plan
  /recovery-plans/{planId}/milestones/{milestoneId}/completion:
    parameters:
      - *planId
      - { name: milestoneId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: setMilestoneCompletion
      summary: Ticks a milestone, or with null unticks it. Idempotent. An ended plan still accepts a queued tick.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [completedAt]
              additionalProperties: false
              properties:
                completedAt: { $ref: '#/components/schemas/OptionalInstant' }
      responses:
        '200': *plan
schemas:
  ProcedureDate: { type: string, format: date, pattern: '^(19|20)', description: Day 0 of the plan. }
  MilestoneDefinitions:
    type: array
    minItems: 1
    maxItems: 100
    items:
      type: object
      required: [dayOffset, title]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        dayOffset: { type: integer, minimum: -365, maximum: 1095, description: Negative before the procedure. }
        title: { $ref: '#/components/schemas/Name' }
        guidance: { type: string, maxLength: 5000 }
  Milestone:
    type: object
    required: [id, dayOffset, title, guidance, completedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      dayOffset: { type: integer }
      title: { type: string }
      guidance: { type: string }
      completedAt: { $ref: '#/components/schemas/OptionalInstant' }
  RecoveryTemplate:
    type: object
    required: [id, teamId, procedureName, milestoneCount, lastDayOffset, version, updatedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      teamId: { $ref: '#/components/schemas/Id' }
      procedureName: { type: string }
      milestoneCount: { type: integer }
      lastDayOffset: { type: integer }
      milestones: { $ref: '#/components/schemas/MilestoneDefinitions' }
      version: { type: integer }
      updatedAt: { $ref: '#/components/schemas/Instant' }
  RecoveryPlan:
    type: object
    required: [id, patientId, procedureName, procedureDate, milestones, version, createdAt, endedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      procedureName: { type: string }
      procedureDate: { $ref: '#/components/schemas/CalendarDate' }
      milestones: { type: array, description: In day order., items: { $ref: '#/components/schemas/Milestone' } }
      version: { type: integer }
      createdAt: { $ref: '#/components/schemas/Instant' }
      endedAt: { $ref: '#/components/schemas/OptionalInstant' }
