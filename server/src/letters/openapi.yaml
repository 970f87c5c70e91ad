paths:
  /patients/{patientId}/letters:
    parameters: [$ref: '#/components/parameters/PatientId']
    post:
      operationId: sendLetter
      summary: Sends a letter, which needs `body`, `fileId` or both. With `id`, a replay answers 200 and sends nothing.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, title]
              additionalProperties: false
              properties:
                id: { $ref: '#/components/schemas/Id' }
                kind: { $ref: '#/components/schemas/LetterKind' }
                title: { $ref: '#/components/schemas/Name' }
                body: { $ref: '#/components/schemas/LetterBody' }
                fileId: { $ref: '#/components/schemas/Id' }
      responses:
        '201': &letter
          description: The letter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Letter' }
        '200': *letter
    get:
      operationId: listLetters
      summary: The patient's letters, newest first. Only clinicians see withdrawn ones.
      x-access: user
      x-audit: letters.viewed
      parameters:
        - { name: omitBody, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of letters, and the number of unread letters on all pages.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor, unreadCount]
                additionalProperties: false
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Letter' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
                  unreadCount: { type: integer }
  /patients/{patientId}/letter-previews:
    parameters: [$ref: '#/components/parameters/PatientId']
    post:
      operationId: previewLetter
      summary: Renders the PDF that sending this text would produce. Stores nothing.
      x-access: clinician
      x-audit: details.viewed
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, title, body]
              additionalProperties: false
              properties:
                kind: { $ref: '#/components/schemas/LetterKind' }
                title: { $ref: '#/components/schemas/Name' }
                body: { $ref: '#/components/schemas/LetterBody' }
      responses:
        '200': &pdf
          description: The PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
  /letters/{letterId}:
    parameters: &letterId
      - { name: letterId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getLetter
      summary: One letter. Fetching it does not mark it read. A patient gets 410 for a withdrawn letter.
      x-access: user
      responses:
        '200': *letter
  /letters/{letterId}/pdf:
    parameters: *letterId
    get:
      operationId: getLetterPdf
      summary: The attachment, or else the letter on the team's letterhead.
      x-access: user
      responses:
        '200': *pdf
  /letters/{letterId}/read:
    parameters: *letterId
    post:
      operationId: markLetterRead
      summary: Records that the patient opened the letter. A repeat keeps the first time.
      x-access: patient
      responses:
        '200': *letter
  /letters/{letterId}/withdraw:
    parameters: *letterId
    post:
      operationId: withdrawLetter
      summary: Takes the letter out of the patient's app. The care team keeps it. A repeat changes nothing.
      x-access: clinician
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                reason: { $ref: '#/components/schemas/Note' }
      responses:
        '200': *letter
  /devices:
    post:
      operationId: registerDevice
      summary: Stores the device of this login, replacing an earlier one. It is deleted when the login ends.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pushInterestId, platform]
              additionalProperties: false
              properties:
                pushInterestId: { $ref: '#/components/schemas/Name' }
                platform: { type: string, maxLength: 20, pattern: '\S' }
      responses:
        '201':
          description: The device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
schemas:
  LetterKind: { type: string, enum: [letter, care_plan, update] }
  LetterBody: { type: string, maxLength: 50000, description: Plain text. }
  Letter:
    type: object
    required:
      [
        id,
        patientId,
        authorId,
        authorName,
        teamName,
        kind,
        title,
        file,
        fileUrl,
        hasAttachment,
        sentAt,
        readAt,
        withdrawnAt,
      ]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      authorId: { $ref: '#/components/schemas/Id' }
      authorName: { type: string }
      teamName: { type: string }
      kind: { $ref: '#/components/schemas/LetterKind' }
      title: { type: string }
      body: { type: string, description: Absent with omitBody. }
      file: { $ref: '#/components/schemas/StoredFile' }
      fileUrl: { type: string, nullable: true, description: The path of the attachment. }
      hasAttachment: { type: boolean, description: False when the server rendered `file`. }
      sentAt: { $ref: '#/components/schemas/Instant' }
      readAt: { $ref: '#/components/schemas/OptionalInstant' }
      withdrawnAt: { $ref: '#/components/schemas/OptionalInstant' }
      withdrawnByName: { type: string, nullable: true, description: For clinicians. }
      withdrawalReason: { type: string, nullable: true, description: For clinicians. }
      unreadCount: { type: integer, description: From markLetterRead. The patient's remaining unread letters. }
  Device:
    type: object
    required: [userId, pushInterestId, platform]
    additionalProperties: false
    properties:
      userId: { $ref: '#/components/schemas/Id' }
      pushInterestId: { type: string }
      platform: { type: string }
