paths:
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
              required: [email]
              additionalProperties: false
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '204': { description: The same response for every email address. }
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
              required: [email, code, newPassword]
              additionalProperties: false
              properties:
                email: { $ref: '#/components/schemas/Email' }
                code: { $ref: '#/components/schemas/Secret' }
                newPassword: { $ref: '#/components/schemas/Secret' }
      responses:
        '204': { description: The password is set. }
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
              required: [currentPassword, newPassword]
              additionalProperties: false
              properties:
                currentPassword: { $ref: '#/components/schemas/Secret' }
                newPassword: { $ref: '#/components/schemas/Secret' }
      responses:
        '204': { description: The password is set. }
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
              required: [password]
              additionalProperties: false
              properties:
                password: { $ref: '#/components/schemas/Secret' }
      responses:
        '204': { description: The password is correct. }
