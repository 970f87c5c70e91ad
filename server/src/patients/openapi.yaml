paths:
  /patients:
    post:
      operationId: invitePatient
      summary: Creates a patient and emails their invitation.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName, dob, email, patientIdentifier, teamId]
              additionalProperties: false
              properties:
                displayName: { $ref: '#/components/schemas/Name' }
                dob: { $ref: '#/components/schemas/CalendarDate' }
                email: { $ref: '#/components/schemas/Email' }
                patientIdentifier: { type: string, maxLength: 40 }
                teamId: { $ref: '#/components/schemas/Id' }
                phone: { $ref: '#/components/schemas/Phone' }
                isRetry: { $ref: '#/components/schemas/IsInvitationRetry' }
      responses:
        '201':
          description: The patient and the only copy of their invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitedUser' }
    get:
      operationId: listPatients
      summary: The patients of the clinician's teams, by name.
      x-access: clinician
      parameters:
        - name: search
          in: query
          description: Parts of a name, digits of an identifier, or a date of birth as YYYY-MM-DD.
          allowReserved: true
          allowEmptyValue: true
          schema: { type: string, maxLength: 200 }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/UserStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of patients.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/User' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /patients/{patientId}:
    get:
      operationId: getPatient
      summary: A patient's details.
      x-access: user
      x-audit: details.viewed
      parameters: [$ref: '#/components/parameters/PatientId']
      responses:
        '200': &patient
          description: The patient.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    patch:
      operationId: updatePatient
      summary: Corrects a patient's details. A changed email is reported to the previous address and ends an open invitation.
      x-access: clinician
      parameters: [$ref: '#/components/parameters/PatientId']
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                displayName: { $ref: '#/components/schemas/Name' }
                dob: { $ref: '#/components/schemas/CalendarDate' }
                email: { $ref: '#/components/schemas/Email' }
                patientIdentifier: { type: string, maxLength: 40 }
                phone: { $ref: '#/components/schemas/Phone' }
      responses:
        '200': *patient
schemas:
  IsInvitationRetry:
    type: boolean
    description: >-
      Set after a lost response. If an invited user has exactly these details, they get a new invitation instead of a
      conflict.
