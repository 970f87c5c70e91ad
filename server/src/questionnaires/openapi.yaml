paths:
  /questionnaires:
    post:
      operationId: createQuestionnaire
      summary: Adds a questionnaire to a team's library. The server assigns the question ids.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [teamId, title, scored, questions]
              additionalProperties: false
              properties:
                teamId: { $ref: '#/components/schemas/Id' }
                title: { $ref: '#/components/schemas/Name' }
                scored: { type: boolean }
                questions: { $ref: '#/components/schemas/Questions' }
      responses:
        '201': &questionnaire
          description: The questionnaire.
          content: { application/json: { schema: { $ref: '#/components/schemas/Questionnaire' } } }
    get:
      operationId: listQuestionnaires
      summary: The library of one team, or of all the user's teams, by title and without the questions.
      x-access: clinician
      parameters:
        - { name: teamId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of questionnaires.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Questionnaire' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /questionnaires/{questionnaireId}:
    parameters: [{ name: questionnaireId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }]
    get:
      operationId: getQuestionnaire
      summary: One library questionnaire with its questions.
      x-access: clinician
      responses:
        '200': *questionnaire
    put:
      operationId: updateQuestionnaire
      summary: Replaces the content. Existing assignments keep theirs. A stale `version` answers 409.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [title, scored, questions]
              additionalProperties: false
              properties:
                title: { $ref: '#/components/schemas/Name' }
                scored: { type: boolean }
                questions: { $ref: '#/components/schemas/Questions' }
                version: { type: integer, minimum: 1 }
      responses:
        '200': *questionnaire
    delete:
      operationId: removeQuestionnaire
      summary: Removes it from the library. Existing assignments are unaffected.
      x-access: admin
      responses:
        '204': { description: Removed. }
  /questionnaire-score-previews:
    post:
      operationId: previewQuestionnaireScore
      summary: Scores trial answers without storing anything. `answers` and `points` are keyed by question index.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [questions, answers]
              additionalProperties: false
              properties:
                questions: { $ref: '#/components/schemas/Questions' }
                answers: { $ref: '#/components/schemas/Answers' }
      responses:
        '200':
          description: The score.
          content:
            application/json:
              schema:
                type: object
                required: [score, maxScore, points]
                additionalProperties: false
                properties:
                  score: { type: number }
                  maxScore: { type: number, nullable: true }
                  points: { type: object, additionalProperties: { type: number } }
  /patients/{patientId}/questionnaire-assignments:
    parameters: [$ref: '#/components/parameters/PatientId']
    post:
      operationId: createQuestionnaireAssignment
      summary: Assigns a snapshot of a library questionnaire. With a client-made `id`, a replay answers 200.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [questionnaireId, dueAt]
              additionalProperties: false
              properties:
                id: { $ref: '#/components/schemas/Id' }
                questionnaireId: { $ref: '#/components/schemas/Id' }
                dueAt: { $ref: '#/components/schemas/Instant' }
      responses:
        '201': &assignment
          description: The assignment.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuestionnaireAssignment' } } }
        '200': *assignment
    get:
      operationId: listQuestionnaireAssignments
      summary: The patient's assignments, latest first by submittedAt, or by dueAt when not submitted.
      x-access: user
      x-audit: questionnaires.viewed
      parameters:
        - name: isOpen
          in: query
          description: true for pending and draft; false for submitted and expired.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of assignments.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/QuestionnaireAssignment' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /patients/{patientId}/questionnaire-scores:
    parameters: [$ref: '#/components/parameters/PatientId']
    get:
      operationId: listQuestionnaireScores
      summary: The score of each submitted, scored assignment, latest first.
      x-access: user
      x-audit: questionnaires.viewed
      parameters: [$ref: '#/components/parameters/Cursor', $ref: '#/components/parameters/Limit']
      responses:
        '200':
          description: A page of scores.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/QuestionnaireScore' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /questionnaire-assignments/{assignmentId}:
    parameters: &assignmentId
      - { name: assignmentId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getQuestionnaireAssignment
      summary: One assignment. A clinician's view is audited.
      x-access: user
      responses:
        '200': *assignment
    delete:
      operationId: withdrawQuestionnaireAssignment
      summary: Deletes an assignment that has not been submitted, with any draft.
      x-access: clinician
      responses:
        '204': { description: Withdrawn. }
  /questionnaire-assignments/{assignmentId}/draft:
    parameters: *assignmentId
    put:
      operationId: saveQuestionnaireDraft
      summary: Replaces the draft, where a number may be text as typed. Answers 409 once submitted or expired.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [answers]
              additionalProperties: false
              properties:
                answers: { $ref: '#/components/schemas/Answers' }
                enteredOffline: { type: boolean }
      responses:
        '200': *assignment
  /questionnaire-assignments/{assignmentId}/submit:
    parameters: *assignmentId
    post:
      operationId: submitQuestionnaire
      summary: Scores and locks the answers. A replay answers 200 with the stored assignment; other answers get 409.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [answers]
              additionalProperties: false
              properties:
                answers: { $ref: '#/components/schemas/Answers' }
      responses:
        '200': *assignment
  /questionnaire-assignments/{assignmentId}/mark-read:
    parameters: *assignmentId
    post:
      operationId: markQuestionnaireRead
      summary: Takes submitted answers off the worklist. The first reader and time are kept.
      x-access: clinician
      responses:
        '200': *assignment
schemas:
  Question:
    type: object
    required: [kind, text]
    additionalProperties: false
    properties:
      id: { type: string, maxLength: 200, description: Assigned by the server; ignored in a request. }
      kind: { type: string, enum: [single_choice, multi_choice, scale, number, text] }
      text: { type: string, maxLength: 1000, pattern: '\S' }
      hint: { $ref: '#/components/schemas/Note' }
      required: { type: boolean, description: true when absent. }
      options: { type: array, nullable: true, maxItems: 30, items: { $ref: '#/components/schemas/Name' } }
      optionValues:
        type: array
        nullable: true
        description: One per option. Required in a scored questionnaire.
        maxItems: 30
        items: { type: number, minimum: -1000, maximum: 1000 }
      min: { type: number, nullable: true, minimum: -1000000, maximum: 1000000 }
      max: { type: number, nullable: true, minimum: -1000000, maximum: 1000000 }
      decimalPlaces: { type: integer, minimum: 0, maximum: 2, description: Of a number question; 2 when absent. }
      unit: { type: string, nullable: true, maxLength: 20 }
      weight: { type: number, nullable: true, minimum: -1000, maximum: 1000, description: 1 when absent. }
  Questions: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/Question' } }
  Answers:
    type: object
    description: By question id. A choice is an option index, or an array of them; null is no answer.
    maxProperties: 100
    additionalProperties:
      anyOf:
        - { type: string, nullable: true, description: 'At most 5,000 characters.' }
        - { type: number }
        - { type: array, maxItems: 30, uniqueItems: true, items: { type: integer } }
  Questionnaire:
    type: object
    required: [id, teamId, title, scored, questionCount, version, updatedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      teamId: { $ref: '#/components/schemas/Id' }
      title: { type: string }
      scored: { type: boolean }
      questionCount: { type: integer }
      questions: { $ref: '#/components/schemas/Questions' }
      version: { type: integer }
      updatedAt: { $ref: '#/components/schemas/Instant' }
  QuestionnaireAssignment:
    type: object
    required: [id, patientId, questionnaireId, title, scored, questions, dueAt, expiresAt, status, answers, score]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      questionnaireId: { $ref: '#/components/schemas/Id' }
      questionnaireVersion: { type: integer }
      title: { type: string }
      scored: { type: boolean }
      questions: { $ref: '#/components/schemas/Questions' }
      dueAt: { type: string, format: date-time }
      expiresAt: { type: string, format: date-time }
      status:
        type: string
        enum: [pending, draft, submitted, expired]
        description: A clinician sees a draft as pending, with no answers.
      answers: { $ref: '#/components/schemas/Answers' }
      enteredOffline: { type: boolean, description: Whether the latest draft was written offline. }
      score: { type: number, nullable: true }
      maxScore: { type: number, nullable: true, description: null when unscored or unbounded. }
      points: { type: object, nullable: true, additionalProperties: { type: number }, description: By question id. }
      submittedAt: { $ref: '#/components/schemas/OptionalInstant' }
      readAt: { $ref: '#/components/schemas/OptionalInstant' }
      readByName: { type: string, nullable: true }
      createdAt: { $ref: '#/components/schemas/Instant' }
  QuestionnaireScore:
    type: object
    required: [id, questionnaireId, questionnaireVersion, title, score, submittedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      questionnaireId: { $ref: '#/components/schemas/Id' }
      questionnaireVersion: { type: integer }
      title: { type: string }
      score: { type: number }
      submittedAt: { $ref: '#/components/schemas/Instant' }
