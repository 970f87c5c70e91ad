# Generated from src/*/openapi.yaml by `npm run generate:api`. Edit those files.
openapi: 3.0.3
info:
  title: Nearwell API
  version: 1.0.0
  description: >
    `x-access` names who may call an operation: `public`, `user` (anyone signed in), `patient`, `clinician` or `admin`.

    A patient reaches only their own record and a clinician only patients who share a care team; any other record is
    404.

    `x-audit` names the audit action recorded when a clinician calls the operation.
servers:
  - url: /api/v1
security:
  - bearerToken: []
paths:
  /patients/{patientId}/appointments:
    parameters:
      - $ref: "#/components/parameters/PatientId"
    post:
      operationId: createAppointment
      summary: Books an appointment. A replay with the same id and values answers 200 with the stored one.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - clinicianId
                - start
                - durationMin
                - mode
              additionalProperties: false
              properties:
                id:
                  $ref: "#/components/schemas/Id"
                clinicianId:
                  $ref: "#/components/schemas/Id"
                start:
                  $ref: "#/components/schemas/Instant"
                durationMin:
                  $ref: "#/components/schemas/AppointmentDuration"
                mode:
                  $ref: "#/components/schemas/AppointmentMode"
                location:
                  $ref: "#/components/schemas/AppointmentLocation"
                notes:
                  $ref: "#/components/schemas/Note"
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        "201":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listAppointments
      summary: The patient's appointments by start; with period past, the latest first.
      x-access: user
      x-audit: appointments.viewed
      parameters:
        - name: period
          in: query
          description: Upcoming appointments are the open ones, and cancelled ones until their start.
          schema:
            type: string
            enum:
              - upcoming
              - past
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of appointments.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Appointment"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/clinicians:
    parameters:
      - $ref: "#/components/parameters/PatientId"
    get:
      operationId: listBookableClinicians
      summary: The active clinicians of the patient's care teams.
      x-access: clinician
      responses:
        "200":
          description: The clinicians, by name.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - displayName
                      additionalProperties: false
                      properties:
                        id:
                          $ref: "#/components/schemas/Id"
                        displayName:
                          type: string
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/clinicians/{clinicianId}/busy-periods:
    parameters:
      - $ref: "#/components/parameters/PatientId"
      - name: clinicianId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: listBusyPeriods
      summary: The times of a bookable clinician's open appointments that overlap a period, at most 500.
      x-access: clinician
      parameters:
        - name: from
          in: query
          required: true
          allowReserved: true
          schema:
            $ref: "#/components/schemas/Instant"
        - name: to
          in: query
          required: true
          allowReserved: true
          schema:
            $ref: "#/components/schemas/Instant"
      responses:
        "200":
          description: The periods, by start.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - appointmentId
                        - start
                        - end
                      additionalProperties: false
                      properties:
                        appointmentId:
                          $ref: "#/components/schemas/Id"
                        start:
                          $ref: "#/components/schemas/Instant"
                        end:
                          $ref: "#/components/schemas/Instant"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}:
    parameters:
      - name: appointmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getAppointment
      summary: One appointment.
      x-access: user
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateAppointment
      summary: Edits an open appointment. A new start or mode answers a reschedule request and resets the status to booked.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                clinicianId:
                  $ref: "#/components/schemas/Id"
                start:
                  $ref: "#/components/schemas/Instant"
                durationMin:
                  $ref: "#/components/schemas/AppointmentDuration"
                mode:
                  $ref: "#/components/schemas/AppointmentMode"
                location:
                  $ref: "#/components/schemas/AppointmentLocation"
                notes:
                  $ref: "#/components/schemas/Note"
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/confirm:
    parameters:
      - name: appointmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: confirmAppointment
      summary: Confirms attendance, and withdraws a reschedule request.
      x-access: patient
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/cancel:
    parameters:
      - name: appointmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: cancelAppointment
      summary: Cancels. After changeDeadlineAt a patient gets 409 change_deadline_passed.
      x-access: user
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/request-reschedule:
    parameters:
      - name: appointmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: requestReschedule
      summary: Asks for another time, until changeDeadlineAt. The original time stands.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              additionalProperties: false
              properties:
                reason:
                  $ref: "#/components/schemas/Reason"
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/decline-reschedule:
    parameters:
      - name: appointmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: declineReschedule
      summary: Declines a reschedule request and restores the earlier status.
      x-access: clinician
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/complete:
    parameters:
      - name: appointmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: completeAppointment
      summary: Marks an appointment completed, including a missed or cancelled one.
      x-access: clinician
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/reminders:
    parameters:
      - name: appointmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    put:
      operationId: setAppointmentReminders
      summary: Replaces the reminder offsets. The phone schedules the notifications.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - offsetsMin
              additionalProperties: false
              properties:
                offsetsMin:
                  $ref: "#/components/schemas/ReminderOffsets"
      responses:
        "200":
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/audit-events:
    get:
      operationId: listAuditEvents
      summary: Who viewed or changed the record, newest first. For the patient and the admins of their teams.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/PatientId"
        - name: excludesPatient
          in: query
          description: Omit the patient's own actions.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of entries. It can have fewer than `limit` and still have a `nextCursor`.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/AuditEntry"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /auth/verify-invitation:
    post:
      operationId: verifyInvitation
      summary: Checks an invitation without consuming it. 410 when it is expired, used or revoked.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - temporaryPassword
              additionalProperties: false
              properties:
                code:
                  $ref: "#/components/schemas/Secret"
                temporaryPassword:
                  $ref: "#/components/schemas/Secret"
                useCookie:
                  $ref: "#/components/schemas/UseCookie"
      responses:
        "204":
          description: The invitation is valid.
        default:
          $ref: "#/components/responses/Error"
  /auth/activate:
    post:
      operationId: activateAccount
      summary: Consumes an invitation, sets the password and starts a login.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - temporaryPassword
                - newPassword
                - termsAccepted
              additionalProperties: false
              properties:
                code:
                  $ref: "#/components/schemas/Secret"
                temporaryPassword:
                  $ref: "#/components/schemas/Secret"
                newPassword:
                  $ref: "#/components/schemas/Secret"
                termsAccepted:
                  type: boolean
                useCookie:
                  $ref: "#/components/schemas/UseCookie"
      responses:
        "200":
          description: The login's tokens and user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Starts a login.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - password
              additionalProperties: false
              properties:
                email:
                  $ref: "#/components/schemas/Email"
                password:
                  $ref: "#/components/schemas/Secret"
                useCookie:
                  $ref: "#/components/schemas/UseCookie"
      responses:
        "200":
          description: The login's tokens and user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the login's tokens.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                refreshToken:
                  $ref: "#/components/schemas/Secret"
                useCookie:
                  $ref: "#/components/schemas/UseCookie"
      responses:
        "200":
          description: The login's tokens and user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the login that the refresh token belongs to.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                refreshToken:
                  $ref: "#/components/schemas/Secret"
                useCookie:
                  $ref: "#/components/schemas/UseCookie"
      responses:
        "204":
          description: The login has ended.
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/join:
    post:
      operationId: joinRoom
      summary: Enters the waiting room. First entry must be within the join window. Replaces the patient's other device.
      x-access: patient
      parameters:
        - name: appointmentId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The room, and the caller's session in it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoomSession"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/admit:
    post:
      operationId: admitPatient
      summary: Starts the visit with a waiting patient, or resumes it on this device. One call per clinician at a time.
      x-access: clinician
      parameters:
        - name: appointmentId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The room, and the caller's session in it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoomSession"
        default:
          $ref: "#/components/responses/Error"
  /appointments/{appointmentId}/presence:
    put:
      operationId: reportPresence
      summary: Keeps a session present for 20 s and returns the room. Changes nothing for a session that has ended.
      x-access: user
      parameters:
        - name: appointmentId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - sessionId
                - camera
                - microphone
              additionalProperties: false
              properties:
                sessionId:
                  $ref: "#/components/schemas/Id"
                camera:
                  $ref: "#/components/schemas/MediaDeviceStatus"
                microphone:
                  $ref: "#/components/schemas/MediaDeviceStatus"
      responses:
        "200":
          description: The room, and the caller's session in it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoomSession"
        default:
          $ref: "#/components/responses/Error"
  /clinic:
    get:
      operationId: getClinic
      summary: Today's video visits across the clinician's teams, by start, and the clinician's own delay.
      x-access: clinician
      responses:
        "200":
          description: The clinic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Clinic"
        default:
          $ref: "#/components/responses/Error"
  /clinic/delay:
    put:
      operationId: setClinicDelay
      summary: Tells the clinician's waiting patients how late the clinic is running, until the end of the day.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - delayMin
              additionalProperties: false
              properties:
                delayMin:
                  type: integer
                  minimum: 0
                  maximum: 240
      responses:
        "200":
          description: The delay.
          content:
            application/json:
              schema:
                type: object
                required:
                  - delayMin
                additionalProperties: false
                properties:
                  delayMin:
                    type: integer
                    minimum: 0
                    maximum: 240
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/export:
    get:
      operationId: exportReadings
      summary: The patient's readings as a file, oldest first, without review notes. Audited for every caller.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/PatientId"
        - name: format
          in: query
          required: true
          schema:
            type: string
            enum:
              - fhir
              - csv
        - name: from
          in: query
          description: The earliest takenAt.
          allowReserved: true
          schema:
            $ref: "#/components/schemas/Instant"
      responses:
        "200":
          description: A FHIR R4 Bundle of type collection, or UTF-8 CSV.
          content:
            application/fhir+json:
              schema:
                type: object
            text/csv:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /teams/{teamId}/files:
    post:
      operationId: uploadFile
      summary: Stores a PDF of up to 10 MB. It is deleted after 24 hours unless a letter or resource attaches it.
      x-access: clinician
      parameters:
        - name: teamId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
        - name: fileName
          in: query
          allowReserved: true
          schema:
            type: string
            maxLength: 255
      requestBody:
        content:
          application/pdf:
            schema:
              type: string
              format: binary
          "*/*":
            schema:
              type: string
              format: binary
              description: The content decides whether it is a PDF.
      responses:
        "201":
          description: The stored file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StoredFile"
        default:
          $ref: "#/components/responses/Error"
  /files/{fileId}:
    get:
      operationId: getUploadedFile
      summary: An upload that is not attached yet, for a preview. An attached file is served by its record.
      x-access: clinician
      parameters:
        - name: fileId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The PDF.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers.
      x-access: public
      security: []
      responses:
        "200":
          description: Healthy.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                    enum:
                      - ok
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/letters:
    parameters:
      - $ref: "#/components/parameters/PatientId"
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
              required:
                - kind
                - title
              additionalProperties: false
              properties:
                id:
                  $ref: "#/components/schemas/Id"
                kind:
                  $ref: "#/components/schemas/LetterKind"
                title:
                  $ref: "#/components/schemas/Name"
                body:
                  $ref: "#/components/schemas/LetterBody"
                fileId:
                  $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The letter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Letter"
        "201":
          description: The letter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Letter"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listLetters
      summary: The patient's letters, newest first. Only clinicians see withdrawn ones.
      x-access: user
      x-audit: letters.viewed
      parameters:
        - name: omitBody
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of letters, and the number of unread letters on all pages.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - unreadCount
                additionalProperties: false
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Letter"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
                  unreadCount:
                    type: integer
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/letter-previews:
    parameters:
      - $ref: "#/components/parameters/PatientId"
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
              required:
                - kind
                - title
                - body
              additionalProperties: false
              properties:
                kind:
                  $ref: "#/components/schemas/LetterKind"
                title:
                  $ref: "#/components/schemas/Name"
                body:
                  $ref: "#/components/schemas/LetterBody"
      responses:
        "200":
          description: The PDF.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /letters/{letterId}:
    parameters:
      - name: letterId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getLetter
      summary: One letter. Fetching it does not mark it read. A patient gets 410 for a withdrawn letter.
      x-access: user
      responses:
        "200":
          description: The letter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Letter"
        default:
          $ref: "#/components/responses/Error"
  /letters/{letterId}/pdf:
    parameters:
      - name: letterId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getLetterPdf
      summary: The attachment, or else the letter on the team's letterhead.
      x-access: user
      responses:
        "200":
          description: The PDF.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /letters/{letterId}/read:
    parameters:
      - name: letterId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: markLetterRead
      summary: Records that the patient opened the letter. A repeat keeps the first time.
      x-access: patient
      responses:
        "200":
          description: The letter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Letter"
        default:
          $ref: "#/components/responses/Error"
  /letters/{letterId}/withdraw:
    parameters:
      - name: letterId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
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
                reason:
                  $ref: "#/components/schemas/Note"
      responses:
        "200":
          description: The letter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Letter"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - pushInterestId
                - platform
              additionalProperties: false
              properties:
                pushInterestId:
                  $ref: "#/components/schemas/Name"
                platform:
                  type: string
                  maxLength: 20
                  pattern: \S
      responses:
        "201":
          description: The device.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Device"
        default:
          $ref: "#/components/responses/Error"
  /measure-types:
    get:
      operationId: listMeasureTypes
      summary: The unit, range and precision of each measure type.
      x-access: clinician
      responses:
        "200":
          description: Every measure type.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/MeasureDefinition"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/measure-assignments:
    parameters:
      - $ref: "#/components/parameters/PatientId"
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
              required:
                - type
                - frequency
              additionalProperties: false
              properties:
                type:
                  $ref: "#/components/schemas/MeasureType"
                frequency:
                  $ref: "#/components/schemas/Frequency"
                label:
                  $ref: "#/components/schemas/Name"
                unit:
                  type: string
                  maxLength: 20
                  pattern: \S
                minValue:
                  $ref: "#/components/schemas/MeasureValue"
                maxValue:
                  $ref: "#/components/schemas/MeasureValue"
                lowAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
                highAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
                diastolicLowAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
                diastolicHighAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
      responses:
        "201":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeasureAssignment"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listMeasureAssignments
      summary: Every assignment of the patient, active ones first, each with its latest readings.
      x-access: user
      x-audit: readings.viewed
      responses:
        "200":
          description: The assignments.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/MeasureAssignment"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /measure-assignments/{assignmentId}:
    patch:
      operationId: updateMeasureAssignment
      summary: Changes thresholds or frequency, or deactivates. Stored readings keep their flags.
      x-access: clinician
      parameters:
        - name: assignmentId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                active:
                  type: boolean
                frequency:
                  $ref: "#/components/schemas/Frequency"
                lowAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
                highAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
                diastolicLowAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
                diastolicHighAlert:
                  $ref: "#/components/schemas/OptionalMeasureValue"
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MeasureAssignment"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/readings:
    parameters:
      - $ref: "#/components/parameters/PatientId"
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
              required:
                - id
                - assignmentId
                - value1
                - takenAt
              additionalProperties: false
              properties:
                id:
                  $ref: "#/components/schemas/Id"
                assignmentId:
                  $ref: "#/components/schemas/Id"
                value1:
                  type: number
                value2:
                  type: number
                  nullable: true
                takenAt:
                  $ref: "#/components/schemas/Instant"
                note:
                  $ref: "#/components/schemas/Note"
                enteredOffline:
                  type: boolean
      responses:
        "200":
          description: The reading.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reading"
        "201":
          description: The reading.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reading"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listReadings
      summary: The patient's readings, latest takenAt first, including those entered in error.
      x-access: user
      x-audit: readings.viewed
      parameters:
        - name: assignmentId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - name: from
          in: query
          allowReserved: true
          schema:
            $ref: "#/components/schemas/Instant"
        - name: to
          in: query
          allowReserved: true
          schema:
            $ref: "#/components/schemas/Instant"
        - name: needsReview
          in: query
          description: Only unreviewed flags.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of readings.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Reading"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/reading-reviews:
    post:
      operationId: reviewReadings
      summary: Marks exactly these readings as reviewed. The patient never receives the note.
      x-access: clinician
      parameters:
        - $ref: "#/components/parameters/PatientId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - readingIds
              additionalProperties: false
              properties:
                readingIds:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    $ref: "#/components/schemas/Id"
                note:
                  $ref: "#/components/schemas/Note"
      responses:
        "200":
          description: A page of readings.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Reading"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /readings/{readingId}/mark-entered-in-error:
    post:
      operationId: markReadingInError
      summary: Removes a reading from charts and due tasks. It stays in the history and its flag still needs review.
      x-access: user
      parameters:
        - name: readingId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reason
              additionalProperties: false
              properties:
                reason:
                  $ref: "#/components/schemas/Reason"
      responses:
        "200":
          description: The reading.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reading"
        default:
          $ref: "#/components/responses/Error"
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Emails an active user a single-use code that is valid for 60 minutes.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
              additionalProperties: false
              properties:
                email:
                  $ref: "#/components/schemas/Email"
      responses:
        "204":
          description: The same response for every email address.
        default:
          $ref: "#/components/responses/Error"
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Sets the password with an emailed code and ends every login of the user.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - code
                - newPassword
              additionalProperties: false
              properties:
                email:
                  $ref: "#/components/schemas/Email"
                code:
                  $ref: "#/components/schemas/Secret"
                newPassword:
                  $ref: "#/components/schemas/Secret"
      responses:
        "204":
          description: The password is set.
        default:
          $ref: "#/components/responses/Error"
  /users/current/change-password:
    post:
      operationId: changePassword
      summary: Sets the password and ends the user's other logins.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - currentPassword
                - newPassword
              additionalProperties: false
              properties:
                currentPassword:
                  $ref: "#/components/schemas/Secret"
                newPassword:
                  $ref: "#/components/schemas/Secret"
      responses:
        "204":
          description: The password is set.
        default:
          $ref: "#/components/responses/Error"
  /users/current/verify-password:
    post:
      operationId: verifyPassword
      summary: Checks the password to unlock the app. 422 when it is wrong.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - password
              additionalProperties: false
              properties:
                password:
                  $ref: "#/components/schemas/Secret"
      responses:
        "204":
          description: The password is correct.
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - displayName
                - dob
                - email
                - patientIdentifier
                - teamId
              additionalProperties: false
              properties:
                displayName:
                  $ref: "#/components/schemas/Name"
                dob:
                  $ref: "#/components/schemas/CalendarDate"
                email:
                  $ref: "#/components/schemas/Email"
                patientIdentifier:
                  type: string
                  maxLength: 40
                teamId:
                  $ref: "#/components/schemas/Id"
                phone:
                  $ref: "#/components/schemas/Phone"
                isRetry:
                  $ref: "#/components/schemas/IsInvitationRetry"
      responses:
        "201":
          description: The patient and the only copy of their invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitedUser"
        default:
          $ref: "#/components/responses/Error"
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
          schema:
            type: string
            maxLength: 200
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/UserStatus"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of patients.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/User"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}:
    get:
      operationId: getPatient
      summary: A patient's details.
      x-access: user
      x-audit: details.viewed
      parameters:
        - $ref: "#/components/parameters/PatientId"
      responses:
        "200":
          description: The patient.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updatePatient
      summary: Corrects a patient's details. A changed email is reported to the previous address and ends an open invitation.
      x-access: clinician
      parameters:
        - $ref: "#/components/parameters/PatientId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                displayName:
                  $ref: "#/components/schemas/Name"
                dob:
                  $ref: "#/components/schemas/CalendarDate"
                email:
                  $ref: "#/components/schemas/Email"
                patientIdentifier:
                  type: string
                  maxLength: 40
                phone:
                  $ref: "#/components/schemas/Phone"
      responses:
        "200":
          description: The patient.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - teamId
                - title
                - scored
                - questions
              additionalProperties: false
              properties:
                teamId:
                  $ref: "#/components/schemas/Id"
                title:
                  $ref: "#/components/schemas/Name"
                scored:
                  type: boolean
                questions:
                  $ref: "#/components/schemas/Questions"
      responses:
        "201":
          description: The questionnaire.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Questionnaire"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listQuestionnaires
      summary: The library of one team, or of all the user's teams, by title and without the questions.
      x-access: clinician
      parameters:
        - name: teamId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of questionnaires.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Questionnaire"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /questionnaires/{questionnaireId}:
    parameters:
      - name: questionnaireId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getQuestionnaire
      summary: One library questionnaire with its questions.
      x-access: clinician
      responses:
        "200":
          description: The questionnaire.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Questionnaire"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - title
                - scored
                - questions
              additionalProperties: false
              properties:
                title:
                  $ref: "#/components/schemas/Name"
                scored:
                  type: boolean
                questions:
                  $ref: "#/components/schemas/Questions"
                version:
                  type: integer
                  minimum: 1
      responses:
        "200":
          description: The questionnaire.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Questionnaire"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeQuestionnaire
      summary: Removes it from the library. Existing assignments are unaffected.
      x-access: admin
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - questions
                - answers
              additionalProperties: false
              properties:
                questions:
                  $ref: "#/components/schemas/Questions"
                answers:
                  $ref: "#/components/schemas/Answers"
      responses:
        "200":
          description: The score.
          content:
            application/json:
              schema:
                type: object
                required:
                  - score
                  - maxScore
                  - points
                additionalProperties: false
                properties:
                  score:
                    type: number
                  maxScore:
                    type: number
                    nullable: true
                  points:
                    type: object
                    additionalProperties:
                      type: number
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/questionnaire-assignments:
    parameters:
      - $ref: "#/components/parameters/PatientId"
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
              required:
                - questionnaireId
                - dueAt
              additionalProperties: false
              properties:
                id:
                  $ref: "#/components/schemas/Id"
                questionnaireId:
                  $ref: "#/components/schemas/Id"
                dueAt:
                  $ref: "#/components/schemas/Instant"
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionnaireAssignment"
        "201":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionnaireAssignment"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listQuestionnaireAssignments
      summary: The patient's assignments, latest first by submittedAt, or by dueAt when not submitted.
      x-access: user
      x-audit: questionnaires.viewed
      parameters:
        - name: isOpen
          in: query
          description: true for pending and draft; false for submitted and expired.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of assignments.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/QuestionnaireAssignment"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/questionnaire-scores:
    parameters:
      - $ref: "#/components/parameters/PatientId"
    get:
      operationId: listQuestionnaireScores
      summary: The score of each submitted, scored assignment, latest first.
      x-access: user
      x-audit: questionnaires.viewed
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of scores.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/QuestionnaireScore"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /questionnaire-assignments/{assignmentId}:
    parameters:
      - name: assignmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getQuestionnaireAssignment
      summary: One assignment. A clinician's view is audited.
      x-access: user
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionnaireAssignment"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: withdrawQuestionnaireAssignment
      summary: Deletes an assignment that has not been submitted, with any draft.
      x-access: clinician
      responses:
        "204":
          description: Withdrawn.
        default:
          $ref: "#/components/responses/Error"
  /questionnaire-assignments/{assignmentId}/draft:
    parameters:
      - name: assignmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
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
              required:
                - answers
              additionalProperties: false
              properties:
                answers:
                  $ref: "#/components/schemas/Answers"
                enteredOffline:
                  type: boolean
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionnaireAssignment"
        default:
          $ref: "#/components/responses/Error"
  /questionnaire-assignments/{assignmentId}/submit:
    parameters:
      - name: assignmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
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
              required:
                - answers
              additionalProperties: false
              properties:
                answers:
                  $ref: "#/components/schemas/Answers"
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionnaireAssignment"
        default:
          $ref: "#/components/responses/Error"
  /questionnaire-assignments/{assignmentId}/mark-read:
    parameters:
      - name: assignmentId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: markQuestionnaireRead
      summary: Takes submitted answers off the worklist. The first reader and time are kept.
      x-access: clinician
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionnaireAssignment"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - teamId
                - procedureName
                - milestones
              additionalProperties: false
              properties:
                teamId:
                  $ref: "#/components/schemas/Id"
                procedureName:
                  $ref: "#/components/schemas/Name"
                milestones:
                  $ref: "#/components/schemas/MilestoneDefinitions"
      responses:
        "201":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryTemplate"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listRecoveryTemplates
      summary: The templates of one team, or of all the user's teams, by name and without the milestones.
      x-access: clinician
      parameters:
        - name: teamId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of templates.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/RecoveryTemplate"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /recovery-templates/{templateId}:
    parameters:
      - name: templateId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getRecoveryTemplate
      summary: One template with its milestones.
      x-access: clinician
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryTemplate"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - procedureName
                - milestones
              additionalProperties: false
              properties:
                procedureName:
                  $ref: "#/components/schemas/Name"
                milestones:
                  $ref: "#/components/schemas/MilestoneDefinitions"
                version:
                  type: integer
                  minimum: 1
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryTemplate"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteRecoveryTemplate
      summary: Deletes the template. Plans made from it are unaffected.
      x-access: admin
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/recovery-plans:
    parameters:
      - $ref: "#/components/parameters/PatientId"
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
              required:
                - templateId
                - procedureDate
              additionalProperties: false
              properties:
                templateId:
                  $ref: "#/components/schemas/Id"
                procedureDate:
                  $ref: "#/components/schemas/ProcedureDate"
      responses:
        "201":
          description: The plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryPlan"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listRecoveryPlans
      summary: The patient's plans, newest first. At most one is active.
      x-access: user
      x-audit: recovery.viewed
      parameters:
        - name: isActive
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of plans.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/RecoveryPlan"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /recovery-plans/{planId}:
    parameters:
      - name: planId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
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
              required:
                - procedureName
                - procedureDate
                - milestones
              additionalProperties: false
              properties:
                procedureName:
                  $ref: "#/components/schemas/Name"
                procedureDate:
                  $ref: "#/components/schemas/ProcedureDate"
                milestones:
                  $ref: "#/components/schemas/MilestoneDefinitions"
                version:
                  type: integer
                  minimum: 1
      responses:
        "200":
          description: The plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryPlan"
        default:
          $ref: "#/components/responses/Error"
  /recovery-plans/{planId}/end:
    parameters:
      - name: planId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: endRecoveryPlan
      summary: Removes the plan from the patient's app and keeps it in the record.
      x-access: clinician
      responses:
        "200":
          description: The plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryPlan"
        default:
          $ref: "#/components/responses/Error"
  /recovery-plans/{planId}/milestones/{milestoneId}/completion:
    parameters:
      - name: planId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
      - name: milestoneId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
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
              required:
                - completedAt
              additionalProperties: false
              properties:
                completedAt:
                  $ref: "#/components/schemas/OptionalInstant"
      responses:
        "200":
          description: The plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryPlan"
        default:
          $ref: "#/components/responses/Error"
  /resources:
    post:
      operationId: createResource
      summary: Adds a resource to a team's library. An article needs `body`, a video `fileUrl` and a PDF `fileId`.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - teamId
                - title
                - kind
              additionalProperties: false
              properties:
                teamId:
                  $ref: "#/components/schemas/Id"
                kind:
                  $ref: "#/components/schemas/ResourceKind"
                title:
                  $ref: "#/components/schemas/Name"
                body:
                  type: string
                  maxLength: 50000
                  nullable: true
                fileUrl:
                  type: string
                  maxLength: 2000
                  nullable: true
                fileId:
                  $ref: "#/components/schemas/Id"
      responses:
        "201":
          description: The resource.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Resource"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listResources
      summary: The library of one team, or of all the user's teams, by title and without `body`.
      x-access: clinician
      parameters:
        - name: teamId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
        - name: search
          in: query
          allowReserved: true
          schema:
            type: string
            maxLength: 200
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A list of resources.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Resource"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /resources/{resourceId}:
    parameters:
      - name: resourceId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getResource
      summary: A resource of the clinician's library, or one assigned to a patient whose record the user can access.
      x-access: user
      parameters:
        - name: version
          in: query
          description: Gives each version its own address for a client's cache. The response is always the latest.
          schema:
            type: integer
      responses:
        "200":
          description: The resource.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Resource"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateResource
      summary: Replaces the content, also for the patients who have it. A stale `version` answers 409.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - title
              additionalProperties: false
              properties:
                title:
                  $ref: "#/components/schemas/Name"
                body:
                  type: string
                  maxLength: 50000
                  nullable: true
                fileUrl:
                  type: string
                  maxLength: 2000
                  nullable: true
                fileId:
                  $ref: "#/components/schemas/Id"
                version:
                  type: integer
                  minimum: 1
      responses:
        "200":
          description: The resource.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Resource"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeResource
      summary: Deletes the resource and its PDF, and withdraws it from every patient.
      x-access: admin
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /resources/{resourceId}/pdf:
    parameters:
      - name: resourceId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: getResourcePdf
      summary: The file of a PDF resource. With `fileId`, a file that has since been replaced answers 404.
      x-access: user
      parameters:
        - name: fileId
          in: query
          schema:
            $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The PDF.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/resources:
    parameters:
      - $ref: "#/components/parameters/PatientId"
    post:
      operationId: assignResources
      summary: Assigns library resources, up to 50 per patient, and returns all of the patient's. Repeats are ignored.
      x-access: clinician
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - resourceIds
              additionalProperties: false
              properties:
                resourceIds:
                  type: array
                  minItems: 1
                  maxItems: 50
                  items:
                    $ref: "#/components/schemas/Id"
      responses:
        "201":
          description: A list of resources.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Resource"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listAssignedResources
      summary: All of the patient's resources without `body`, latest assignment first.
      x-access: user
      x-audit: self_management.viewed
      responses:
        "200":
          description: A list of resources.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Resource"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/resources/{resourceId}:
    parameters:
      - $ref: "#/components/parameters/PatientId"
      - name: resourceId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    delete:
      operationId: unassignResource
      summary: Withdraws the resource from this patient. Idempotent.
      x-access: clinician
      responses:
        "204":
          description: Not assigned any more.
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/resources/{resourceId}/mark-opened:
    parameters:
      - $ref: "#/components/parameters/PatientId"
      - name: resourceId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    post:
      operationId: markResourceOpened
      summary: Sets `openedAt` the first time. Idempotent.
      x-access: patient
      responses:
        "204":
          description: Marked.
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/goals:
    parameters:
      - $ref: "#/components/parameters/PatientId"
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
              required:
                - label
                - target
                - unit
              additionalProperties: false
              properties:
                id:
                  $ref: "#/components/schemas/Id"
                label:
                  $ref: "#/components/schemas/Name"
                target:
                  type: number
                  minimum: 0.01
                  maximum: 1000000
                unit:
                  type: string
                  maxLength: 30
                  pattern: \S
                decimalPlaces:
                  type: integer
                  enum:
                    - 0
                    - 2
                  description: By default 0 for an integer target, otherwise 2.
      responses:
        "200":
          description: The goal.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Goal"
        "201":
          description: The goal.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Goal"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listGoals
      summary: The patient's goals, oldest first. An ended goal is listed only when it has entries.
      x-access: user
      x-audit: self_management.viewed
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of goals.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Goal"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /goals/{goalId}:
    parameters:
      - name: goalId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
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
                label:
                  $ref: "#/components/schemas/Name"
                target:
                  type: number
                  minimum: 0.01
                  maximum: 1000000
                active:
                  type: boolean
      responses:
        "200":
          description: The goal.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Goal"
        default:
          $ref: "#/components/responses/Error"
  /goals/{goalId}/entries:
    parameters:
      - name: goalId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: listGoalEntries
      summary: The goal's entries up to the date `to`, latest first.
      x-access: user
      parameters:
        - name: to
          in: query
          schema:
            $ref: "#/components/schemas/EntryDate"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of entries.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/GoalEntry"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /goals/{goalId}/entries/{date}:
    parameters:
      - name: goalId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
      - name: date
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/EntryDate"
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
              required:
                - value
              additionalProperties: false
              properties:
                value:
                  type: number
                  minimum: 0
                  maximum: 1000000
                enteredOffline:
                  type: boolean
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GoalEntry"
        "201":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GoalEntry"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/diary-entries:
    parameters:
      - $ref: "#/components/parameters/PatientId"
    get:
      operationId: listDiaryEntries
      summary: The symptom diary up to the date `to`, latest first. A clinician also gets the removed entries.
      x-access: user
      x-audit: self_management.viewed
      parameters:
        - name: to
          in: query
          schema:
            $ref: "#/components/schemas/EntryDate"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of entries.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/DiaryEntry"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/diary-entries/{entryId}:
    parameters:
      - $ref: "#/components/parameters/PatientId"
      - name: entryId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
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
              required:
                - date
                - severity
              additionalProperties: false
              properties:
                date:
                  $ref: "#/components/schemas/EntryDate"
                symptoms:
                  type: array
                  maxItems: 20
                  items:
                    $ref: "#/components/schemas/Name"
                severity:
                  type: integer
                  minimum: 0
                  maximum: 10
                text:
                  type: string
                  maxLength: 5000
                enteredOffline:
                  type: boolean
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DiaryEntry"
        "201":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DiaryEntry"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeDiaryEntry
      summary: Hides the entry from the patient and the care team. Idempotent.
      x-access: patient
      responses:
        "204":
          description: Not listed any more.
        default:
          $ref: "#/components/responses/Error"
  /teams:
    get:
      operationId: listTeams
      summary: Every care team, as the possible destinations of a patient.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of teams.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/CareTeam"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /teams/{teamId}:
    patch:
      operationId: updateTeam
      summary: Changes the name, phone number or monitoring hours that the team's patients see.
      x-access: admin
      parameters:
        - name: teamId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                name:
                  $ref: "#/components/schemas/Name"
                phone:
                  type: string
                  maxLength: 40
                  pattern: \S
                monitoringHours:
                  $ref: "#/components/schemas/Name"
      responses:
        "200":
          description: The team.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CareTeam"
        default:
          $ref: "#/components/responses/Error"
  /teams/{teamId}/clinicians:
    parameters:
      - name: teamId
        in: path
        required: true
        schema:
          $ref: "#/components/schemas/Id"
    get:
      operationId: listTeamClinicians
      summary: The team's clinicians, by name.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of clinicians.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/User"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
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
              required:
                - displayName
                - email
              additionalProperties: false
              properties:
                displayName:
                  $ref: "#/components/schemas/Name"
                email:
                  $ref: "#/components/schemas/Email"
                isAdmin:
                  type: boolean
                isRetry:
                  $ref: "#/components/schemas/IsInvitationRetry"
      responses:
        "201":
          description: The clinician and the only copy of their invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitedUser"
        default:
          $ref: "#/components/responses/Error"
  /clinicians/{userId}:
    patch:
      operationId: updateClinician
      summary: Grants or removes the admin flag. A team always keeps one active admin.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/UserId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - isAdmin
              additionalProperties: false
              properties:
                isAdmin:
                  type: boolean
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/teams:
    parameters:
      - $ref: "#/components/parameters/PatientId"
    get:
      operationId: listPatientTeams
      summary: The patient's care teams.
      x-access: user
      responses:
        "200":
          description: A page of teams.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/CareTeam"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: addPatientToTeam
      summary: Shares the patient's record with another team.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - teamId
              additionalProperties: false
              properties:
                teamId:
                  $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /patients/{patientId}/transfer:
    post:
      operationId: transferPatient
      summary: Moves the patient from the admin's teams to another, and cancels appointments with the clinicians they leave.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/PatientId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - teamId
              additionalProperties: false
              properties:
                teamId:
                  $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /users/current:
    get:
      operationId: getCurrentUser
      summary: The signed-in user, with their teams and notification settings.
      x-access: user
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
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
                displayName:
                  $ref: "#/components/schemas/Name"
                phone:
                  $ref: "#/components/schemas/Phone"
                timeZone:
                  type: string
                  maxLength: 100
                notifiesLetters:
                  type: boolean
                notifiesAppointments:
                  type: boolean
                notifiesReminders:
                  type: boolean
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /users/{userId}/resend-invitation:
    post:
      operationId: resendInvitation
      summary: Replaces the invitation of an invited or revoked user. Only an admin may do so for a clinician.
      x-access: clinician
      parameters:
        - $ref: "#/components/parameters/UserId"
      responses:
        "200":
          description: The user and the new invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitedUser"
        default:
          $ref: "#/components/responses/Error"
  /users/{userId}/revoke:
    post:
      operationId: revokeUser
      summary: Ends a user's access at once and keeps their record. Only an admin may revoke a clinician.
      x-access: clinician
      parameters:
        - $ref: "#/components/parameters/UserId"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /worklist:
    get:
      operationId: listWorklistItems
      summary: What needs a clinician's attention across their teams, unreviewed flags first.
      x-access: clinician
      parameters:
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/WorklistKind"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of items.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/WorklistItem"
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
  /worklist/counts:
    get:
      operationId: countWorklistItems
      summary: The total of each kind of worklist item.
      x-access: clinician
      responses:
        "200":
          description: One total for every kind, in the order of the worklist.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                        - count
                      additionalProperties: false
                      properties:
                        kind:
                          $ref: "#/components/schemas/WorklistKind"
                        count:
                          type: integer
                  nextCursor:
                    $ref: "#/components/schemas/NextCursor"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
  parameters:
    PatientId:
      name: patientId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    UserId:
      name: userId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 2000
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 500
        default: 50
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
        - detail
      additionalProperties: false
      properties:
        code:
          type: string
        message:
          type: string
          description: For the app's user.
        detail:
          type: string
          description: Technical.
        fields:
          type: object
          additionalProperties:
            type: string
          description: Messages by body field path.
    Id:
      type: string
      pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
    Instant:
      type: string
      format: date-time
      description: Years 1000 to 2999. With an offset, 1900 to 2099, so that the UTC form is in range too.
      pattern: ^([12]\d{3}(?=.*Z$)|(19|20)\d\d)-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d+)?(Z|[+-]\d\d:\d\d)$
    OptionalInstant:
      type: string
      format: date-time
      nullable: true
    CalendarDate:
      type: string
      format: date
    Name:
      type: string
      maxLength: 200
      pattern: \S
    Note:
      type: string
      maxLength: 1000
      nullable: true
    Reason:
      type: string
      maxLength: 1000
      pattern: \S
    NextCursor:
      type: string
      nullable: true
    AppointmentMode:
      type: string
      enum:
        - in_person
        - video
        - phone
    AppointmentStatus:
      type: string
      enum:
        - booked
        - confirmed
        - reschedule_requested
        - cancelled
        - completed
        - missed
    AppointmentDuration:
      type: integer
      minimum: 1
      maximum: 480
    AppointmentLocation:
      type: string
      maxLength: 200
      nullable: true
    ReminderOffsets:
      type: array
      maxItems: 3
      uniqueItems: true
      items:
        type: integer
        enum:
          - 10080
          - 1440
          - 60
    Appointment:
      type: object
      required:
        - id
        - patientId
        - clinicianId
        - clinicianName
        - start
        - durationMin
        - mode
        - status
        - location
        - notes
        - reminderOffsetsMin
        - confirmedAt
        - rescheduleReason
        - rescheduleRequestedAt
        - rescheduleDeclinedAt
        - cancelledBy
        - changeDeadlineAt
        - joinOpensAt
        - joinClosesAt
        - videoRoom
        - hasJoined
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        clinicianId:
          $ref: "#/components/schemas/Id"
        clinicianName:
          type: string
        start:
          $ref: "#/components/schemas/Instant"
        durationMin:
          $ref: "#/components/schemas/AppointmentDuration"
        mode:
          $ref: "#/components/schemas/AppointmentMode"
        status:
          $ref: "#/components/schemas/AppointmentStatus"
        location:
          $ref: "#/components/schemas/AppointmentLocation"
        notes:
          $ref: "#/components/schemas/Note"
        reminderOffsetsMin:
          $ref: "#/components/schemas/ReminderOffsets"
        confirmedAt:
          $ref: "#/components/schemas/OptionalInstant"
        rescheduleReason:
          $ref: "#/components/schemas/Note"
        rescheduleRequestedAt:
          $ref: "#/components/schemas/OptionalInstant"
        rescheduleDeclinedAt:
          $ref: "#/components/schemas/OptionalInstant"
        cancelledBy:
          type: string
          nullable: true
          enum:
            - patient
            - clinician
            - null
        changeDeadlineAt:
          $ref: "#/components/schemas/Instant"
        joinOpensAt:
          $ref: "#/components/schemas/OptionalInstant"
        joinClosesAt:
          $ref: "#/components/schemas/OptionalInstant"
        videoRoom:
          type: string
          nullable: true
        hasJoined:
          type: boolean
          description: Whether the patient has entered the waiting room.
    AuditEntry:
      type: object
      description: One change, or `count` views of one section by one person from `firstOccurredAt` to `occurredAt`.
      required:
        - id
        - actorId
        - actorName
        - actorRole
        - action
        - occurredAt
        - firstOccurredAt
        - count
      additionalProperties: false
      properties:
        id:
          type: integer
        actorId:
          $ref: "#/components/schemas/Id"
        actorName:
          type: string
        actorRole:
          type: string
          enum:
            - patient
            - clinician
        action:
          type: string
          description: "`<section>.<verb>`, such as `readings.viewed`."
        occurredAt:
          $ref: "#/components/schemas/Instant"
        firstOccurredAt:
          $ref: "#/components/schemas/Instant"
        count:
          type: integer
          minimum: 1
    Secret:
      type: string
      maxLength: 200
    UseCookie:
      type: boolean
      description: Carries the refresh token in an HttpOnly cookie instead of the body. For clinicians in a browser.
    Session:
      type: object
      required:
        - accessToken
        - user
      additionalProperties: false
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/User"
    MediaDeviceStatus:
      type: string
      enum:
        - pending
        - on
        - off
        - paused
        - denied
        - unavailable
    RoomParticipant:
      type: object
      nullable: true
      required:
        - userId
        - displayName
        - sessionId
        - joinedAt
        - presence
        - camera
        - microphone
      additionalProperties: false
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        sessionId:
          $ref: "#/components/schemas/Id"
        joinedAt:
          $ref: "#/components/schemas/Instant"
        presence:
          type: string
          enum:
            - present
            - away
            - left
          description: Away after 20 s without a report.
        camera:
          $ref: "#/components/schemas/MediaDeviceStatus"
        microphone:
          $ref: "#/components/schemas/MediaDeviceStatus"
    Room:
      type: object
      description: The patient is admitted while `clinician` is not null. A moved appointment has an empty room.
      required:
        - appointmentId
        - status
        - clinicianName
        - delayMin
        - patient
        - clinician
      additionalProperties: false
      properties:
        appointmentId:
          $ref: "#/components/schemas/Id"
        status:
          type: string
          enum:
            - open
            - completed
            - cancelled
            - missed
        clinicianName:
          type: string
          description: The booked clinician.
        delayMin:
          type: integer
        patient:
          $ref: "#/components/schemas/RoomParticipant"
        clinician:
          $ref: "#/components/schemas/RoomParticipant"
    RoomSession:
      type: object
      required:
        - sessionId
        - room
        - iceServers
      additionalProperties: false
      properties:
        sessionId:
          $ref: "#/components/schemas/Id"
        room:
          $ref: "#/components/schemas/Room"
        iceServers:
          type: array
          description: Valid for one hour.
          items:
            type: object
            required:
              - urls
              - username
              - credential
            additionalProperties: false
            properties:
              urls:
                type: array
                items:
                  type: string
              username:
                type: string
              credential:
                type: string
    ClinicVisit:
      type: object
      required:
        - id
        - clinicianId
        - start
        - durationMin
        - patient
        - patientPhone
        - room
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        clinicianId:
          $ref: "#/components/schemas/Id"
        start:
          $ref: "#/components/schemas/Instant"
        durationMin:
          type: integer
        patient:
          $ref: "#/components/schemas/PatientSummary"
        patientPhone:
          type: string
          nullable: true
        room:
          $ref: "#/components/schemas/Room"
    Clinic:
      type: object
      required:
        - delayMin
        - visits
      additionalProperties: false
      properties:
        delayMin:
          type: integer
        visits:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/ClinicVisit"
    StoredFile:
      type: object
      required:
        - id
        - fileName
        - byteCount
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        fileName:
          type: string
        byteCount:
          type: integer
    OptionalStoredFile:
      type: object
      nullable: true
      required:
        - id
        - fileName
        - byteCount
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        fileName:
          type: string
        byteCount:
          type: integer
    LetterKind:
      type: string
      enum:
        - letter
        - care_plan
        - update
    LetterBody:
      type: string
      maxLength: 50000
      description: Plain text.
    Letter:
      type: object
      required:
        - id
        - patientId
        - authorId
        - authorName
        - teamName
        - kind
        - title
        - file
        - fileUrl
        - hasAttachment
        - sentAt
        - readAt
        - withdrawnAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        authorId:
          $ref: "#/components/schemas/Id"
        authorName:
          type: string
        teamName:
          type: string
        kind:
          $ref: "#/components/schemas/LetterKind"
        title:
          type: string
        body:
          type: string
          description: Absent with omitBody.
        file:
          $ref: "#/components/schemas/StoredFile"
        fileUrl:
          type: string
          nullable: true
          description: The path of the attachment.
        hasAttachment:
          type: boolean
          description: False when the server rendered `file`.
        sentAt:
          $ref: "#/components/schemas/Instant"
        readAt:
          $ref: "#/components/schemas/OptionalInstant"
        withdrawnAt:
          $ref: "#/components/schemas/OptionalInstant"
        withdrawnByName:
          type: string
          nullable: true
          description: For clinicians.
        withdrawalReason:
          type: string
          nullable: true
          description: For clinicians.
        unreadCount:
          type: integer
          description: From markLetterRead. The patient's remaining unread letters.
    Device:
      type: object
      required:
        - userId
        - pushInterestId
        - platform
      additionalProperties: false
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        pushInterestId:
          type: string
        platform:
          type: string
    MeasureType:
      type: string
      enum:
        - bp
        - weight
        - pain
        - spo2
        - glucose
        - temperature
        - custom
    Frequency:
      type: string
      enum:
        - daily
        - twice_daily
        - weekly
    Flag:
      type: string
      enum:
        - none
        - low
        - high
    MeasureValue:
      type: number
      minimum: -1000000
      maximum: 1000000
    OptionalMeasureValue:
      type: number
      nullable: true
    MeasureDefinition:
      type: object
      required:
        - type
        - decimalPlaces
      additionalProperties: false
      properties:
        type:
          $ref: "#/components/schemas/MeasureType"
        label:
          type: string
        unit:
          type: string
        minValue:
          type: number
        maxValue:
          type: number
        diastolicMinValue:
          type: number
        diastolicMaxValue:
          type: number
        decimalPlaces:
          type: integer
    MeasureAssignment:
      type: object
      required:
        - id
        - patientId
        - type
        - label
        - unit
        - minValue
        - maxValue
        - decimalPlaces
        - frequency
        - active
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        type:
          $ref: "#/components/schemas/MeasureType"
        label:
          type: string
        unit:
          type: string
        minValue:
          type: number
        maxValue:
          type: number
        diastolicMinValue:
          $ref: "#/components/schemas/OptionalMeasureValue"
        diastolicMaxValue:
          $ref: "#/components/schemas/OptionalMeasureValue"
        decimalPlaces:
          type: integer
        frequency:
          $ref: "#/components/schemas/Frequency"
        lowAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        highAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        diastolicLowAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        diastolicHighAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        active:
          type: boolean
        activatedAt:
          $ref: "#/components/schemas/Instant"
        createdAt:
          $ref: "#/components/schemas/Instant"
        unreviewedFlagCount:
          type: integer
          description: Only in the list.
        recentReadings:
          type: array
          description: Only in the list. Up to 8, newest first, without those entered in error.
          items:
            $ref: "#/components/schemas/Reading"
    Reading:
      type: object
      required:
        - id
        - patientId
        - assignmentId
        - value1
        - value2
        - takenAt
        - note
        - flag
        - enteredOffline
        - syncedAt
        - reviewedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        assignmentId:
          $ref: "#/components/schemas/Id"
        value1:
          type: number
        value2:
          $ref: "#/components/schemas/OptionalMeasureValue"
        takenAt:
          $ref: "#/components/schemas/Instant"
        note:
          $ref: "#/components/schemas/Note"
        flag:
          $ref: "#/components/schemas/Flag"
        lowAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        highAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        diastolicLowAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        diastolicHighAlert:
          $ref: "#/components/schemas/OptionalMeasureValue"
        enteredOffline:
          type: boolean
        syncedAt:
          $ref: "#/components/schemas/Instant"
        reviewedAt:
          $ref: "#/components/schemas/OptionalInstant"
        reviewedByName:
          type: string
          nullable: true
        reviewNote:
          type: string
          nullable: true
          description: Only for clinicians.
        enteredInErrorAt:
          $ref: "#/components/schemas/OptionalInstant"
        enteredInErrorReason:
          type: string
          nullable: true
    IsInvitationRetry:
      type: boolean
      description: Set after a lost response. If an invited user has exactly these details, they get a new invitation instead
        of a conflict.
    Question:
      type: object
      required:
        - kind
        - text
      additionalProperties: false
      properties:
        id:
          type: string
          maxLength: 200
          description: Assigned by the server; ignored in a request.
        kind:
          type: string
          enum:
            - single_choice
            - multi_choice
            - scale
            - number
            - text
        text:
          type: string
          maxLength: 1000
          pattern: \S
        hint:
          $ref: "#/components/schemas/Note"
        required:
          type: boolean
          description: true when absent.
        options:
          type: array
          nullable: true
          maxItems: 30
          items:
            $ref: "#/components/schemas/Name"
        optionValues:
          type: array
          nullable: true
          description: One per option. Required in a scored questionnaire.
          maxItems: 30
          items:
            type: number
            minimum: -1000
            maximum: 1000
        min:
          type: number
          nullable: true
          minimum: -1000000
          maximum: 1000000
        max:
          type: number
          nullable: true
          minimum: -1000000
          maximum: 1000000
        decimalPlaces:
          type: integer
          minimum: 0
          maximum: 2
          description: Of a number question; 2 when absent.
        unit:
          type: string
          nullable: true
          maxLength: 20
        weight:
          type: number
          nullable: true
          minimum: -1000
          maximum: 1000
          description: 1 when absent.
    Questions:
      type: array
      minItems: 1
      maxItems: 100
      items:
        $ref: "#/components/schemas/Question"
    Answers:
      type: object
      description: By question id. A choice is an option index, or an array of them; null is no answer.
      maxProperties: 100
      additionalProperties:
        anyOf:
          - type: string
            nullable: true
            description: At most 5,000 characters.
          - type: number
          - type: array
            maxItems: 30
            uniqueItems: true
            items:
              type: integer
    Questionnaire:
      type: object
      required:
        - id
        - teamId
        - title
        - scored
        - questionCount
        - version
        - updatedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        teamId:
          $ref: "#/components/schemas/Id"
        title:
          type: string
        scored:
          type: boolean
        questionCount:
          type: integer
        questions:
          $ref: "#/components/schemas/Questions"
        version:
          type: integer
        updatedAt:
          $ref: "#/components/schemas/Instant"
    QuestionnaireAssignment:
      type: object
      required:
        - id
        - patientId
        - questionnaireId
        - title
        - scored
        - questions
        - dueAt
        - expiresAt
        - status
        - answers
        - score
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        questionnaireId:
          $ref: "#/components/schemas/Id"
        questionnaireVersion:
          type: integer
        title:
          type: string
        scored:
          type: boolean
        questions:
          $ref: "#/components/schemas/Questions"
        dueAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        status:
          type: string
          enum:
            - pending
            - draft
            - submitted
            - expired
          description: A clinician sees a draft as pending, with no answers.
        answers:
          $ref: "#/components/schemas/Answers"
        enteredOffline:
          type: boolean
          description: Whether the latest draft was written offline.
        score:
          type: number
          nullable: true
        maxScore:
          type: number
          nullable: true
          description: null when unscored or unbounded.
        points:
          type: object
          nullable: true
          additionalProperties:
            type: number
          description: By question id.
        submittedAt:
          $ref: "#/components/schemas/OptionalInstant"
        readAt:
          $ref: "#/components/schemas/OptionalInstant"
        readByName:
          type: string
          nullable: true
        createdAt:
          $ref: "#/components/schemas/Instant"
    QuestionnaireScore:
      type: object
      required:
        - id
        - questionnaireId
        - questionnaireVersion
        - title
        - score
        - submittedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        questionnaireId:
          $ref: "#/components/schemas/Id"
        questionnaireVersion:
          type: integer
        title:
          type: string
        score:
          type: number
        submittedAt:
          $ref: "#/components/schemas/Instant"
    ProcedureDate:
      type: string
      format: date
      pattern: ^(19|20)
      description: Day 0 of the plan.
    MilestoneDefinitions:
      type: array
      minItems: 1
      maxItems: 100
      items:
        type: object
        required:
          - dayOffset
          - title
        additionalProperties: false
        properties:
          id:
            $ref: "#/components/schemas/Id"
          dayOffset:
            type: integer
            minimum: -365
            maximum: 1095
            description: Negative before the procedure.
          title:
            $ref: "#/components/schemas/Name"
          guidance:
            type: string
            maxLength: 5000
    Milestone:
      type: object
      required:
        - id
        - dayOffset
        - title
        - guidance
        - completedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        dayOffset:
          type: integer
        title:
          type: string
        guidance:
          type: string
        completedAt:
          $ref: "#/components/schemas/OptionalInstant"
    RecoveryTemplate:
      type: object
      required:
        - id
        - teamId
        - procedureName
        - milestoneCount
        - lastDayOffset
        - version
        - updatedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        teamId:
          $ref: "#/components/schemas/Id"
        procedureName:
          type: string
        milestoneCount:
          type: integer
        lastDayOffset:
          type: integer
        milestones:
          $ref: "#/components/schemas/MilestoneDefinitions"
        version:
          type: integer
        updatedAt:
          $ref: "#/components/schemas/Instant"
    RecoveryPlan:
      type: object
      required:
        - id
        - patientId
        - procedureName
        - procedureDate
        - milestones
        - version
        - createdAt
        - endedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        procedureName:
          type: string
        procedureDate:
          $ref: "#/components/schemas/CalendarDate"
        milestones:
          type: array
          description: In day order.
          items:
            $ref: "#/components/schemas/Milestone"
        version:
          type: integer
        createdAt:
          $ref: "#/components/schemas/Instant"
        endedAt:
          $ref: "#/components/schemas/OptionalInstant"
    ResourceKind:
      type: string
      enum:
        - article
        - video
        - pdf
    Resource:
      type: object
      required:
        - id
        - teamId
        - title
        - kind
        - wordCount
        - fileUrl
        - file
        - version
        - updatedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        teamId:
          $ref: "#/components/schemas/Id"
        title:
          type: string
        kind:
          $ref: "#/components/schemas/ResourceKind"
        body:
          type: string
          nullable: true
          description: An article's text, or the description of a video or PDF.
        wordCount:
          type: integer
          nullable: true
          description: Of `body`.
        fileUrl:
          type: string
          nullable: true
          description: A video's HTTPS address, or the path that serves a PDF.
        file:
          $ref: "#/components/schemas/OptionalStoredFile"
        version:
          type: integer
        updatedAt:
          $ref: "#/components/schemas/Instant"
        assignedAt:
          $ref: "#/components/schemas/Instant"
        openedAt:
          $ref: "#/components/schemas/OptionalInstant"
    EntryDate:
      type: string
      format: date
      pattern: ^2
    Goal:
      type: object
      required:
        - id
        - patientId
        - label
        - target
        - unit
        - decimalPlaces
        - active
        - createdBy
        - createdByName
        - createdAt
        - olderEntriesDate
        - entries
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        label:
          type: string
        target:
          type: number
        unit:
          type: string
        decimalPlaces:
          type: integer
        active:
          type: boolean
        createdBy:
          $ref: "#/components/schemas/Id"
        createdByName:
          type: string
        createdAt:
          $ref: "#/components/schemas/Instant"
        olderEntriesDate:
          type: string
          format: date
          nullable: true
          description: The latest date that `entries` leaves out.
        entries:
          type: array
          description: The latest 90, latest first.
          items:
            $ref: "#/components/schemas/GoalEntry"
    GoalEntry:
      type: object
      required:
        - date
        - value
        - target
        - enteredOffline
      additionalProperties: false
      properties:
        date:
          $ref: "#/components/schemas/CalendarDate"
        value:
          type: number
        target:
          type: number
          description: The target that applied to this date.
        enteredOffline:
          type: boolean
    DiaryEntry:
      type: object
      required:
        - id
        - patientId
        - date
        - symptoms
        - severity
        - text
        - enteredOffline
        - syncedAt
        - editedAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        patientId:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/CalendarDate"
        symptoms:
          type: array
          items:
            type: string
        severity:
          type: integer
        text:
          type: string
        enteredOffline:
          type: boolean
        syncedAt:
          $ref: "#/components/schemas/Instant"
        editedAt:
          $ref: "#/components/schemas/OptionalInstant"
        removedAt:
          $ref: "#/components/schemas/OptionalInstant"
        revisions:
          type: array
          description: The last 10 versions before this one, latest first. Like `removedAt`, only for a clinician.
          items:
            type: object
            required:
              - date
              - symptoms
              - severity
              - text
              - replacedAt
            additionalProperties: false
            properties:
              date:
                $ref: "#/components/schemas/CalendarDate"
              symptoms:
                type: array
                items:
                  type: string
              severity:
                type: integer
              text:
                type: string
              replacedAt:
                $ref: "#/components/schemas/Instant"
    Email:
      type: string
      maxLength: 254
      pattern: ^[^\x00]*$
    Phone:
      type: string
      maxLength: 40
      nullable: true
    UserStatus:
      type: string
      enum:
        - invited
        - active
        - revoked
    CareTeam:
      type: object
      required:
        - id
        - name
        - phone
        - monitoringHours
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        phone:
          type: string
          nullable: true
        monitoringHours:
          type: string
          nullable: true
    User:
      type: object
      required:
        - id
        - role
        - status
        - email
        - displayName
        - dob
        - phone
        - patientIdentifier
        - teamIds
        - isAdmin
        - createdAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        role:
          type: string
          enum:
            - patient
            - clinician
        status:
          $ref: "#/components/schemas/UserStatus"
        email:
          type: string
        displayName:
          type: string
        dob:
          type: string
          format: date
          nullable: true
        phone:
          type: string
          nullable: true
        patientIdentifier:
          type: string
          nullable: true
        teamIds:
          type: array
          items:
            $ref: "#/components/schemas/Id"
        isAdmin:
          type: boolean
        timeZone:
          type: string
          nullable: true
        createdAt:
          $ref: "#/components/schemas/Instant"
        invitationExpiresAt:
          $ref: "#/components/schemas/OptionalInstant"
        invitationEmailStatus:
          type: string
          enum:
            - pending
            - sent
            - failed
            - null
          nullable: true
        teams:
          type: array
          items:
            $ref: "#/components/schemas/CareTeam"
          description: Only on one's own user.
        notifiesLetters:
          type: boolean
        notifiesAppointments:
          type: boolean
        notifiesReminders:
          type: boolean
    PatientSummary:
      type: object
      required:
        - id
        - displayName
        - dob
        - patientIdentifier
        - status
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        dob:
          $ref: "#/components/schemas/CalendarDate"
        patientIdentifier:
          type: string
        status:
          $ref: "#/components/schemas/UserStatus"
    InvitedUser:
      type: object
      required:
        - user
        - invitation
      additionalProperties: false
      properties:
        user:
          $ref: "#/components/schemas/User"
        invitation:
          type: object
          required:
            - code
            - temporaryPassword
            - expiresAt
            - emailStatus
          additionalProperties: false
          properties:
            code:
              type: string
            temporaryPassword:
              type: string
            expiresAt:
              $ref: "#/components/schemas/Instant"
            emailStatus:
              type: string
              enum:
                - pending
                - sent
                - failed
    WorklistKind:
      type: string
      enum:
        - flagged_reading
        - missing_readings
        - unread_answers
        - reschedule_request
    WorklistReading:
      type: object
      nullable: true
      required:
        - id
        - value1
        - value2
        - flag
        - note
        - takenAt
        - syncedAt
        - enteredInErrorAt
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        value1:
          type: number
        value2:
          $ref: "#/components/schemas/OptionalMeasureValue"
        flag:
          $ref: "#/components/schemas/Flag"
        note:
          $ref: "#/components/schemas/Note"
        takenAt:
          $ref: "#/components/schemas/Instant"
        syncedAt:
          $ref: "#/components/schemas/Instant"
        enteredInErrorAt:
          $ref: "#/components/schemas/OptionalInstant"
    WorklistItem:
      type: object
      description: >
        `flagged_reading` has `reading`, `assignment` and `trend`; `missing_readings` has `assignment`, `lastReading`
        and

        `missingDayCount`; `unread_answers` has `questionnaireAssignment`; `reschedule_request` has `appointment`.
      required:
        - id
        - kind
        - patient
      additionalProperties: false
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/WorklistKind"
        patient:
          $ref: "#/components/schemas/PatientSummary"
        reading:
          $ref: "#/components/schemas/WorklistReading"
        lastReading:
          $ref: "#/components/schemas/WorklistReading"
        trend:
          type: array
          description: value1 of the measure's latest readings. Up to 8, oldest first, without those entered in error.
          items:
            type: number
        missingDayCount:
          type: integer
          description: Calendar days in the patient's time zone.
        assignment:
          type: object
          required:
            - id
            - type
            - label
            - unit
            - decimalPlaces
            - frequency
            - active
          additionalProperties: false
          properties:
            id:
              $ref: "#/components/schemas/Id"
            type:
              $ref: "#/components/schemas/MeasureType"
            label:
              type: string
            unit:
              type: string
            decimalPlaces:
              type: integer
            frequency:
              $ref: "#/components/schemas/Frequency"
            active:
              type: boolean
        questionnaireAssignment:
          type: object
          required:
            - id
            - title
            - score
            - submittedAt
          additionalProperties: false
          properties:
            id:
              $ref: "#/components/schemas/Id"
            title:
              type: string
            score:
              type: number
              nullable: true
            submittedAt:
              $ref: "#/components/schemas/Instant"
        appointment:
          type: object
          required:
            - id
            - start
            - rescheduleReason
          additionalProperties: false
          properties:
            id:
              $ref: "#/components/schemas/Id"
            start:
              $ref: "#/components/schemas/Instant"
            rescheduleReason:
              type: string
              nullable: true
