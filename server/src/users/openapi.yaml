paths:
  /users/current:
    get:
      operationId: getCurrentUser
      summary: The signed-in user, with their teams and notification settings.
      x-access: user
      responses:
        '200': &user
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    patch:
      operationId: updateCurrentUser
      summary: Changes the signed-in user's own details.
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
                displayName: { $ref: '#/components/schemas/Name' }
                phone: { $ref: '#/components/schemas/Phone' }
                timeZone: { type: string, maxLength: 100 }
                notifiesLetters: { type: boolean }
                notifiesAppointments: { type: boolean }
                notifiesReminders: { type: boolean }
      responses:
        '200': *user
  /users/{userId}/resend-invitation:
    post:
      operationId: resendInvitation
      summary: Replaces the invitation of an invited or revoked user. Only an admin may do so for a clinician.
      x-access: clinician
      parameters: [$ref: '#/components/parameters/UserId']
      responses:
        '200':
          description: The user and the new invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitedUser' }
  /users/{userId}/revoke:
    post:
      operationId: revokeUser
      summary: Ends a user's access at once and keeps their record. Only an admin may revoke a clinician.
      x-access: clinician
      parameters: [$ref: '#/components/parameters/UserId']
      responses:
        '200': *user
schemas:
  Email: { type: string, maxLength: 254, pattern: '^[^\x00]*$' }
  Phone: { type: string, maxLength: 40, nullable: true }
  UserStatus: { type: string, enum: [invited, active, revoked] }
  CareTeam:
    type: object
    required: [id, name, phone, monitoringHours]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      name: { type: string }
      phone: { type: string, nullable: true }
      monitoringHours: { type: string, nullable: true }
  User:
    type: object
    required: [id, role, status, email, displayName, dob, phone, patientIdentifier, teamIds, isAdmin, createdAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      role: { type: string, enum: [patient, clinician] }
      status: { $ref: '#/components/schemas/UserStatus' }
      email: { type: string }
      displayName: { type: string }
      dob: { type: string, format: date, nullable: true }
      phone: { type: string, nullable: true }
      patientIdentifier: { type: string, nullable: true }
      teamIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
      isAdmin: { type: boolean }
      timeZone: { type: string, nullable: true }
      createdAt: { $ref: '#/components/schemas/Instant' }
      invitationExpiresAt: { $ref: '#/components/schemas/OptionalInstant' }
      invitationEmailStatus: { type: string, enum: [pending, sent, failed, null], nullable: true }
      teams: { type: array, items: { $ref: '#/components/schemas/CareTeam' }, description: Only on one's own user. }
      notifiesLetters: { type: boolean }
      notifiesAppointments: { type: boolean }
      notifiesReminders: { type: boolean }
  PatientSummary:
    type: object
    required: [id, displayName, dob, patientIdentifier, status]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      displayName: { type: string }
      dob: { $ref: '#/components/schemas/CalendarDate' }
      patientIdentifier: { type: string }
      status: { $ref: '#/components/schemas/UserStatus' }
  InvitedUser:
    type: object
    required: [user, invitation]
    additionalProperties: false
    properties:
      user: { $ref: '#/components/schemas/User' }
      invitation:
        type: object
        required: [code, temporaryPassword, expiresAt, emailStatus]
        additionalProperties: false
        properties:
          code: { type: string }
          temporaryPassword: { type: string }
          expiresAt: { $ref: '#/components/schemas/Instant' }
          emailStatus: { type: string, enum: [pending, sent, failed] }
