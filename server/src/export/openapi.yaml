paths:
  /patients/{patientId}/export:
    get:
      operationId: exportReadings
      summary: The patient's readings as a file, oldest first, without review notes. Audited for every caller.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/PatientId'
        - { name: format, in: query, required: true, schema: { type: string, enum: [fhir, csv] } }
        - name: from
          in: query
          description: The earliest takenAt.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: A FHIR R4 Bundle of type collection, or UTF-8 CSV.
          content:
            application/fhir+json:
              schema: { type: object }
            text/csv:
              schema: { type: string }
