paths:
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
              required: [teamId, title, kind]
              additionalProperties: false
              properties:
                teamId: { $ref: '#/components/schemas/Id' }
                kind: { $ref: '#/components/schemas/ResourceKind' }
                title: { $ref: '#/components/schemas/Name' }
                body: &body { type: string, maxLength: 50000, nullable: true }
                fileUrl: &fileUrl { type: string, maxLength: 2000, nullable: true }
                fileId: { $ref: '#/components/schemas/Id' }
      responses:
        '201': &resource
          description: The resource.
          content: { application/json: { schema: { $ref: '#/components/schemas/Resource' } } }
    get:
      operationId: listResources
      summary: The library of one team, or of all the user's teams, by title and without `body`.
      x-access: clinician
      parameters:
        - { name: teamId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: search, in: query, allowReserved: true, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': &resourceList
          description: A list of resources.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Resource' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
  /resources/{resourceId}:
    parameters:
      [&resourceId { name: resourceId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }]
    get:
      operationId: getResource
      summary: A resource of the clinician's library, or one assigned to a patient whose record the user can access.
      x-access: user
      parameters:
        - name: version
          in: query
          description: Gives each version its own address for a client's cache. The response is always the latest.
          schema: { type: integer }
      responses:
        '200': *resource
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
              required: [title]
              additionalProperties: false
              properties:
                title: { $ref: '#/components/schemas/Name' }
                body: *body
                fileUrl: *fileUrl
                fileId: { $ref: '#/components/schemas/Id' }
                version: { type: integer, minimum: 1 }
      responses:
        '200': *resource
    delete:
      operationId: removeResource
      summary: Deletes the resource and its PDF, and withdraws it from every patient.
      x-access: admin
      responses:
        '204': { description: Deleted. }
  /resources/{resourceId}/pdf:
    parameters: [*resourceId]
    get:
      operationId: getResourcePdf
      summary: The file of a PDF resource. With `fileId`, a file that has since been replaced answers 404.
      x-access: user
      parameters: [{ name: fileId, in: query, schema: { $ref: '#/components/schemas/Id' } }]
      responses:
        '200':
          description: The PDF.
          content: { application/pdf: { schema: { type: string, format: binary } } }
  /patients/{patientId}/resources:
    parameters: [$ref: '#/components/parameters/PatientId']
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
              required: [resourceIds]
              additionalProperties: false
              properties:
                resourceIds: { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '201': *resourceList
    get:
      operationId: listAssignedResources
      summary: All of the patient's resources without `body`, latest assignment first.
      x-access: user
      x-audit: self_management.viewed
      responses:
        '200': *resourceList
  /patients/{patientId}/resources/{resourceId}:
    parameters: [$ref: '#/components/parameters/PatientId', *resourceId]
    delete:
      operationId: unassignResource
      summary: Withdraws the resource from this patient. Idempotent.
      x-access: clinician
      responses:
        '204': { description: Not assigned any more. }
  /patients/{patientId}/resources/{resourceId}/mark-opened:
    parameters: [$ref: '#/components/parameters/PatientId', *resourceId]
    post:
      operationId: markResourceOpened
      summary: Sets `openedAt` the first time. Idempotent.
      x-access: patient
      responses:
        '204': { description: Marked. }
schemas:
  ResourceKind: { type: string, enum: [article, video, pdf] }
  Resource:
    type: object
    required: [id, teamId, title, kind, wordCount, fileUrl, file, version, updatedAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      teamId: { $ref: '#/components/schemas/Id' }
      title: { type: string }
      kind: { $ref: '#/components/schemas/ResourceKind' }
      body: { type: string, nullable: true, description: "An article's text, or the description of a video or PDF." }
      wordCount: { type: integer, nullable: true, description: 'Of `body`.' }
      fileUrl: { type: string, nullable: true, description: "A video's HTTPS address, or the path that serves a PDF." }
      file: { $ref: '#/components/schemas/OptionalStoredFile' }
      version: { type: integer }
      updatedAt: { $ref: '#/components/schemas/Instant' }
      assignedAt: { $ref: '#/components/schemas/Instant' }
      openedAt: { $ref: '#/components/schemas/OptionalInstant' }
