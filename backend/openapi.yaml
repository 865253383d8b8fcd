openapi: 3.0.3
info:
  title: Tidytuft API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      description: Return the account with its entitlement, quota and settings.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    patch:
      operationId: updateAccount
      description: Change settings. Read-only fields in the body are ignored.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, bad_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/email/request:
    post:
      operationId: requestEmailCode
      description: Mail a sign-in code. The response is the same whether or not an
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, bad_request
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: mail_unavailable, service_unavailable
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      description: Exchange a code for tokens, creating the account on first sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyEmailRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, bad_request, invalid_code
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: Issue an access token and extend the device's lifetime. The refresh
        token stays valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, bad_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke the device's tokens. Idempotent.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, bad_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /health:
    get:
      operationId: getHealth
      description: Check that the server can query its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /plans/generate:
    post:
      operationId: generatePlan
      description: Generate a plan for a chore. Only a successful generation uses
        quota.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[!-~]{1,128}$
        description: A repeat with the same key returns the stored result and uses
          no quota.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GeneratePlanRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeneratedPlan'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, bad_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: quota_exceeded
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: generation_in_progress
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: plan_generation_failed
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited, fair_use_limit
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: model_unavailable, service_unavailable
components:
  schemas:
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        timezone:
          type: string
          description: An IANA time zone name.
        isPro:
          type: boolean
          readOnly: true
        proExpiresAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        aiPlansUsedThisMonth:
          type: integer
          readOnly: true
        aiPlanLimit:
          type: integer
          readOnly: true
        monthKey:
          type: string
          readOnly: true
        quotaResetsOn:
          type: string
          format: date
          readOnly: true
        audioDefault:
          $ref: '#/components/schemas/AudioMode'
        reminderTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
      required:
      - aiPlanLimit
      - aiPlansUsedThisMonth
      - audioDefault
      - createdAt
      - email
      - id
      - isPro
      - monthKey
      - proExpiresAt
      - quotaResetsOn
      - reminderTime
      - timezone
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers; the app maps `code` to its text.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by field name, for `validation_error`.
      required:
      - code
      - message
    AudioMode:
      enum:
      - voice
      - ambient
      - 'off'
      type: string
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
      required:
      - email
    ErrorCode:
      enum:
      - validation_error
      - bad_request
      - invalid_code
      - not_authenticated
      - account_deleted
      - quota_exceeded
      - permission_denied
      - not_found
      - method_not_allowed
      - not_acceptable
      - generation_in_progress
      - payload_too_large
      - unsupported_media_type
      - plan_generation_failed
      - rate_limited
      - fair_use_limit
      - server_error
      - model_unavailable
      - mail_unavailable
      - service_unavailable
      type: string
    GeneratePlanRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 3
          maxLength: 300
        roomName:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - roomName
      - text
    GeneratedPlan:
      type: object
      properties:
        title:
          type: string
          maxLength: 60
          minLength: 1
        steps:
          type: array
          items:
            $ref: '#/components/schemas/GeneratedStep'
          maxItems: 15
          minItems: 1
      required:
      - steps
      - title
    GeneratedStep:
      type: object
      properties:
        text:
          type: string
          maxLength: 200
          minLength: 1
        estMinutes:
          type: integer
          maximum: 60
          minimum: 1
      required:
      - estMinutes
      - text
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    PatchedAccountRequest:
      type: object
      properties:
        timezone:
          type: string
          minLength: 1
          description: An IANA time zone name.
        audioDefault:
          $ref: '#/components/schemas/AudioMode'
        reminderTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2048
      required:
      - refreshToken
    SignInResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - accessToken
      - account
      - refreshToken
    VerifyEmailRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
        code:
          type: string
          minLength: 1
          description: Six digits; spaces and dashes are ignored.
          maxLength: 32
        timezone:
          type: string
          description: An IANA name; an unknown one is ignored.
      required:
      - code
      - email
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
