paths:
  /appointments/{appointmentId}/join:
    post:
      operationId: joinRoom
      summary: Enters the waiting room. First entry must be within the join window. Replaces the patient's other device.
      x-access: patient
      parameters: &appointmentId
        - { name: appointmentId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200': &roomSession
          description: The room, and the caller's session in it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomSession' }
  /appointments/{appointmentId}/admit:
    post:
      operationId: admitPatient
      summary: Starts the visit with a waiting patient, or resumes it on this device. One call per clinician at a time.
      x-access: clinician
      parameters: *appointmentId
      responses:
        '200': *roomSession
  /appointments/{appointmentId}/presence:
    put:
      operationId: reportPresence
      summary: Keeps a session present for 20 s and returns the room. Changes nothing for a session that has ended.
      x-access: user
      parameters: *appointmentId
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [sessionId, camera, microphone]
              additionalProperties: false
              properties:
                sessionId: { $ref: '#/components/schemas/Id' }
                camera: { $ref: '#/components/schemas/MediaDeviceStatus' }
                microphone: { $ref: '#/components/schemas/MediaDeviceStatus' }
      responses:
        '200': *roomSession
  /clinic:
    get:
      operationId: getClinic
      summary: Today's video visits across the clinician's teams, by start, and the clinician's own delay.
      x-access: clinician
      responses:
        '200':
          description: The clinic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Clinic' }
  /clinic/delay:
    put:
      operationId: setClinicDelay
      summary: Tells the clinician's waiting patients how late the clinic is running, until the end of the day.
      x-access: clinician
      requestBody:
        required: true
        content: &delay
          application/json:
            schema:
              type: object
              required: [delayMin]
              additionalProperties: false
              properties:
                delayMin: { type: integer, minimum: 0, maximum: 240 }
      responses:
        '200':
          description: The delay.
          content: *delay
schemas:
  MediaDeviceStatus: { type: string, enum: [pending, 'on', 'off', paused, denied, unavailable] }
  RoomParticipant:
    type: object
    nullable: true
    required: [userId, displayName, sessionId, joinedAt, presence, camera, microphone]
    additionalProperties: false
    properties:
      userId: { $ref: '#/components/schemas/Id' }
      displayName: { type: string }
      sessionId: { $ref: '#/components/schemas/Id' }
      joinedAt: { $ref: '#/components/schemas/Instant' }
      presence: { type: string, enum: [present, away, left], description: Away after 20 s without a report. }
      camera: { $ref: '#/components/schemas/MediaDeviceStatus' }
      microphone: { $ref: '#/components/schemas/MediaDeviceStatus' }
  Room:
    type: object
    description: The patient is admitted while `clinician` is not null. A moved appointment has an empty room.
    required: [appointmentId, status, clinicianName, delayMin, patient, clinician]
    additionalProperties: false
    properties:
      appointmentId: { $ref: '#/components/schemas/Id' }
      status: { type: string, enum: [open, completed, cancelled, missed] }
      clinicianName: { type: string, description: The booked clinician. }
      delayMin: { type: integer }
      patient: { $ref: '#/components/schemas/RoomParticipant' }
      clinician: { $ref: '#/components/schemas/RoomParticipant' }
  RoomSession:
    type: object
    required: [sessionId, room, iceServers]
    additionalProperties: false
    properties:
      sessionId: { $ref: '#/components/schemas/Id' }
      room: { $ref: '#/components/schemas/Room' }
      iceServers:
        type: array
        description: Valid for one hour.
        items:
          type: object
          required: [urls, username, credential]
          additionalProperties: false
          properties:
            urls: { type: array, items: { type: string } }
            username: { type: string }
            credential: { type: string }
  ClinicVisit:
    type: object
    required: [id, clinicianId, start, durationMin, patient, patientPhone, room]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      clinicianId: { $ref: '#/components/schemas/Id' }
      start: { $ref: '#/components/schemas/Instant' }
      durationMin: { type: integer }
      patient: { $ref: '#/components/schemas/PatientSummary' }
      patientPhone: { type: string, nullable: true }
      room: { $ref: '#/components/schemas/Room' }
  Clinic:
    type: object
    required: [delayMin, visits]
    additionalProperties: false
    properties:
      delayMin: { type: integer }
      visits: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ClinicVisit' } }
