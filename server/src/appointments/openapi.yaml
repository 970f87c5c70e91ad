paths:
  /patients/{patientId}/appointments:
    parameters: [$ref: '#/components/parameters/PatientId']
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
              required: [clinicianId, start, durationMin, mode]
              additionalProperties: false
              properties:
                id: { $ref: '#/components/schemas/Id' }
                clinicianId: { $ref: '#/components/schemas/Id' }
                start: { $ref: '#/components/schemas/Instant' }
                durationMin: { $ref: '#/components/schemas/AppointmentDuration' }
                mode: { $ref: '#/components/schemas/AppointmentMode' }
                location: { $ref: '#/components/schemas/AppointmentLocation' }
                notes: { $ref: '#/components/schemas/Note' }
      responses:
        '201': &appointment
          description: The appointment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        '200': *appointment
    get:
      operationId: listAppointments
      summary: The patient's appointments by start; with period past, the latest first.
      x-access: user
      x-audit: appointments.viewed
      parameters:
        - name: period
          in: query
          description: Upcoming appointments are the open ones, and cancelled ones until their start.
          schema: { type: string, enum: [upcoming, past] }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of appointments.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Appointment' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /patients/{patientId}/clinicians:
    parameters: [$ref: '#/components/parameters/PatientId']
    get:
      operationId: listBookableClinicians
      summary: The active clinicians of the patient's care teams.
      x-access: clinician
      responses:
        '200':
          description: The clinicians, by name.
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
                      required: [id, displayName]
                      additionalProperties: false
                      properties:
                        id: { $ref: '#/components/schemas/Id' }
                        displayName: { type: string }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /patients/{patientId}/clinicians/{clinicianId}/busy-periods:
    parameters:
      - $ref: '#/components/parameters/PatientId'
      - { name: clinicianId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: listBusyPeriods
      summary: The times of a bookable clinician's open appointments that overlap a period, at most 500.
      x-access: clinician
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            allowReserved: true,
            schema: { $ref: '#/components/schemas/Instant' },
          }
        - { name: to, in: query, required: true, allowReserved: true, schema: { $ref: '#/components/schemas/Instant' } }
      responses:
        '200':
          description: The periods, by start.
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
                      required: [appointmentId, start, end]
                      additionalProperties: false
                      properties:
                        appointmentId: { $ref: '#/components/schemas/Id' }
                        start: { $ref: '#/components/schemas/Instant' }
                        end: { $ref: '#/components/schemas/Instant' }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /appointments/{appointmentId}:
    parameters:
      - &appointmentId { name: appointmentId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getAppointment
      summary: One appointment.
      x-access: user
      responses:
        '200': *appointment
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
                clinicianId: { $ref: '#/components/schemas/Id' }
                start: { $ref: '#/components/schemas/Instant' }
                durationMin: { $ref: '#/components/schemas/AppointmentDuration' }
                mode: { $ref: '#/components/schemas/AppointmentMode' }
                location: { $ref: '#/components/schemas/AppointmentLocation' }
                notes: { $ref: '#/components/schemas/Note' }
      responses:
        '200': *appointment
  /appointments/{appointmentId}/confirm:
    parameters: [*appointmentId]
    post:
      operationId: confirmAppointment
      summary: Confirms attendance, and withdraws a reschedule request.
      x-access: patient
      responses:
        '200': *appointment
  /appointments/{appointmentId}/cancel:
    parameters: [*appointmentId]
    post:
      operationId: cancelAppointment
      summary: Cancels. After changeDeadlineAt a patient gets 409 change_deadline_passed.
      x-access: user
      responses:
        '200': *appointment
  /appointments/{appointmentId}/request-reschedule:
    parameters: [*appointmentId]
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
              required: [reason]
              additionalProperties: false
              properties:
                reason: { $ref: '#/components/schemas/Reason' }
      responses:
        '200': *appointment
  /appointments/{appointmentId}/decline-reschedule:
    parameters: [*appointmentId]
    post:
      operationId: declineReschedule
      summary: Declines a reschedule request and restores the earlier status.
      x-access: clinician
      responses:
        '200': *appointment
  /appointments/{appointmentId}/complete:
    parameters: [*appointmentId]
    post:
      operationId: completeAppointment
      summary: Marks an appointment completed, including a missed or cancelled one.
      x-access: clinician
      responses:
        '200': *appointment
  /appointments/{appointmentId}/reminders:
    parameters: [*appointmentId]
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
              required: [offsetsMin]
              additionalProperties: false
              properties:
                offsetsMin: { $ref: '#/components/schemas/ReminderOffsets' }
      responses:
        '200': *appointment
schemas:
  AppointmentMode: { type: string, enum: [in_person, video, phone] }
  AppointmentStatus: { type: string, enum: [booked, confirmed, reschedule_requested, cancelled, completed, missed] }
  AppointmentDuration: { type: integer, minimum: 1, maximum: 480 }
  AppointmentLocation: { type: string, maxLength: 200, nullable: true }
  ReminderOffsets:
    type: array
    maxItems: 3
    uniqueItems: true
    items: { type: integer, enum: [10080, 1440, 60] }
  Appointment:
    type: object
    required:
      [
        id,
        patientId,
        clinicianId,
        clinicianName,
        start,
        durationMin,
        mode,
        status,
        location,
        notes,
        reminderOffsetsMin,
        confirmedAt,
        rescheduleReason,
        rescheduleRequestedAt,
        rescheduleDeclinedAt,
        cancelledBy,
        changeDeadlineAt,
        joinOpensAt,
        joinClosesAt,
        videoRoom,
        hasJoined,
      ]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      patientId: { $ref: '#/components/schemas/Id' }
      clinicianId: { $ref: '#/components/schemas/Id' }
      clinicianName: { type: string }
      start: { $ref: '#/components/schemas/Instant' }
      durationMin: { $ref: '#/components/schemas/AppointmentDuration' }
      mode: { $ref: '#/components/schemas/AppointmentMode' }
      status: { $ref: '#/components/schemas/AppointmentStatus' }
      location: { $ref: '#/components/schemas/AppointmentLocation' }
      notes: { $ref: '#/components/schemas/Note' }
      reminderOffsetsMin: { $ref: '#/components/schemas/ReminderOffsets' }
      confirmedAt: { $ref: '#/components/schemas/OptionalInstant' }
      rescheduleReason: { $ref: '#/components/schemas/Note' }
      rescheduleRequestedAt: { $ref: '#/components/schemas/OptionalInstant' }
      rescheduleDeclinedAt: { $ref: '#/components/schemas/OptionalInstant' }
      cancelledBy: { type: string, nullable: true, enum: [patient, clinician, null] }
      changeDeadlineAt: { $ref: '#/components/schemas/Instant' }
      joinOpensAt: { $ref: '#/components/schemas/OptionalInstant' }
      joinClosesAt: { $ref: '#/components/schemas/OptionalInstant' }
      videoRoom: { type: string, nullable: true }
      hasJoined: { type: boolean, description: Whether the patient has entered the waiting room. }
