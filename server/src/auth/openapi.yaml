paths:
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
              required: [code, temporaryPassword]
              additionalProperties: false
              properties:
                code: { $ref: '#/components/schemas/Secret' }
                temporaryPassword: { $ref: '#/components/schemas/Secret' }
                useCookie: { $ref: '#/components/schemas/UseCookie' }
      responses:
        '204': { description: The invitation is valid. }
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
              required: [code, temporaryPassword, newPassword, termsAccepted]
              additionalProperties: false
              properties:
                code: { $ref: '#/components/schemas/Secret' }
                temporaryPassword: { $ref: '#/components/schemas/Secret' }
                newPassword: { $ref: '#/components/schemas/Secret' }
                termsAccepted: { type: boolean }
                useCookie: { $ref: '#/components/schemas/UseCookie' }
      responses:
        '200': &session
          description: The login's tokens and user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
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
              required: [email, password]
              additionalProperties: false
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/Secret' }
                useCookie: { $ref: '#/components/schemas/UseCookie' }
      responses:
        '200': *session
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the login's tokens.
      x-access: public
      security: []
      requestBody: &refreshToken
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                refreshToken: { $ref: '#/components/schemas/Secret' }
                useCookie: { $ref: '#/components/schemas/UseCookie' }
      responses:
        '200': *session
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the login that the refresh token belongs to.
      x-access: public
      security: []
      requestBody: *refreshToken
      responses:
        '204': { description: The login has ended. }
schemas:
  Secret: { type: string, maxLength: 200 }
  UseCookie:
    type: boolean
    description: Carries the refresh token in an HttpOnly cookie instead of the body. For clinicians in a browser.
  Session:
    type: object
    required: [accessToken, user]
    additionalProperties: false
    properties:
      accessToken: { type: string }
      refreshToken: { type: string }
      user: { $ref: '#/components/schemas/User' }
