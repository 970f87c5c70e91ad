paths:
  /teams:
    get:
      operationId: listTeams
      summary: Every care team, as the possible destinations of a patient.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': &teams
          description: A page of teams.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CareTeam' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /teams/{teamId}:
    patch:
      operationId: updateTeam
      summary: Changes the name, phone number or monitoring hours that the team's patients see.
      x-access: admin
      parameters:
        - &teamId { name: teamId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                name: { $ref: '#/components/schemas/Name' }
                phone: { type: string, maxLength: 40, pattern: '\S' }
                monitoringHours: { $ref: '#/components/schemas/Name' }
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareTeam' }
  /teams/{teamId}/clinicians:
    parameters: [*teamId]
    get:
      operationId: listTeamClinicians
      summary: The team's clinicians, by name.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of clinicians.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/User' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
    post:
      operationId: inviteClinician
      summary: Creates a clinician in the team and emails their invitation.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName, email]
              additionalProperties: false
              properties:
                displayName: { $ref: '#/components/schemas/Name' }
                email: { $ref: '#/components/schemas/Email' }
                isAdmin: { type: boolean }
                isRetry: { $ref: '#/components/schemas/IsInvitationRetry' }
      responses:
        '201':
          description: The clinician and the only copy of their invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitedUser' }
  /clinicians/{userId}:
    patch:
      operationId: updateClinician
      summary: Grants or removes the admin flag. A team always keeps one active admin.
      x-access: admin
      parameters: [$ref: '#/components/parameters/UserId']
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isAdmin]
              additionalProperties: false
              properties:
                isAdmin: { type: boolean }
      responses:
        '200': &user
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /patients/{patientId}/teams:
    parameters: [$ref: '#/components/parameters/PatientId']
    get:
      operationId: listPatientTeams
      summary: The patient's care teams.
      x-access: user
      responses:
        '200': *teams
    post:
      operationId: addPatientToTeam
      summary: Shares the patient's record with another team.
      x-access: admin
      requestBody: &destination
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [teamId]
              additionalProperties: false
              properties:
                teamId: { $ref: '#/components/schemas/Id' }
      responses:
        '200': *user
  /patients/{patientId}/transfer:
    post:
      operationId: transferPatient
      summary: Moves the patient from the admin's teams to another, and cancels appointments with the clinicians they leave.
      x-access: admin
      parameters: [$ref: '#/components/parameters/PatientId']
      requestBody: *destination
      responses:
        '200': *user
