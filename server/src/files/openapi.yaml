paths:
  /teams/{teamId}/files:
    post:
      operationId: uploadFile
      summary: Stores a PDF of up to 10 MB. It is deleted after 24 hours unless a letter or resource attaches it.
      x-access: clinician
      parameters:
        - { name: teamId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: fileName, in: query, allowReserved: true, schema: { type: string, maxLength: 255 } }
      requestBody:
        content:
          application/pdf:
            schema: { type: string, format: binary }
          '*/*':
            schema: { type: string, format: binary, description: The content decides whether it is a PDF. }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
  /files/{fileId}:
    get:
      operationId: getUploadedFile
      summary: An upload that is not attached yet, for a preview. An attached file is served by its record.
      x-access: clinician
      parameters:
        - { name: fileId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
schemas:
  StoredFile:
    type: object
    required: [id, fileName, byteCount]
    additionalProperties: false
    properties: &fileProperties
      id: { $ref: '#/components/schemas/Id' }
      fileName: { type: string }
      byteCount: { type: integer }
  OptionalStoredFile:
    type: object
    nullable: true
    required: [id, fileName, byteCount]
    additionalProperties: false
    properties: *fileProperties
