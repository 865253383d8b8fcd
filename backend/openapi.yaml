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
    delete:
      operationId: deleteAccount
      description: Delete the account with all its rows and files. A repeat gets `account_deleted`.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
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
  /auth/apple:
    post:
      operationId: signInWithApple
      description: Exchange an Apple credential for tokens, creating the account on
        first sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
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
          description: validation_error, bad_request, invalid_apple_credential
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
          description: apple_not_configured, apple_unavailable, service_unavailable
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
  /plans/report:
    post:
      operationId: reportPlan
      description: Mail a report about a plan to the support address.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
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
  /plans/substeps:
    post:
      operationId: generateSubsteps
      description: Divide one step of a plan into substeps. Pro only; a success counts
        under fair use.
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
              $ref: '#/components/schemas/GenerateSubstepsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeneratedSubsteps'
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
          description: pro_required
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
  /rooms/{room_id}:
    delete:
      operationId: deleteRoom
      description: Delete the room's photos and refuse later uploads for it. Idempotent.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /sessions/{session_id}/photos/{slot}:
    get:
      operationId: downloadPhoto
      description: Return the signed-in user's photo as a JPEG. Supports If-None-Match.
      parameters:
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          default: full
          minLength: 1
      - in: path
        name: slot
        schema:
          type: string
          enum:
          - after
          - before
        required: true
      tags:
      - sessions
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '304':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: storage_unavailable, service_unavailable
    post:
      operationId: uploadPhoto
      description: Store a photo, replacing the one in the slot. Safe to repeat.
      parameters:
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: slot
        schema:
          type: string
          enum:
          - after
          - before
        required: true
      tags:
      - sessions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredPhoto'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, bad_request, invalid_image
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: storage_limit_exceeded
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: room_deleted
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: photo_too_large, too_many_pixels
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: storage_unavailable, service_unavailable
    delete:
      operationId: deletePhoto
      description: Delete the photo in the slot. Idempotent.
      parameters:
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: slot
        schema:
          type: string
          enum:
          - after
          - before
        required: true
      tags:
      - sessions
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, account_deleted
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /subscription/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      description: Receive an App Store Server Notification V2. Apple's signature
        authenticates it.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotificationRequest'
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
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: receipt_invalid
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: store_not_configured, service_unavailable
  /subscription/confirm:
    post:
      operationId: confirmSubscription
      description: Grant Pro for a store receipt. Idempotent. 400 and 422 are final;
        retry other errors.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmSubscriptionRequest'
        required: true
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
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: purchase_pending
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: receipt_invalid, receipt_expired, receipt_revoked, receipt_in_use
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
          description: store_not_configured, store_unavailable, service_unavailable
  /voice/clips:
    post:
      operationId: getVoiceClip
      description: Return `text` as speech. Content-Type names the audio format. Pro
        only.
      tags:
      - voice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoiceClipRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            audio/wav:
              schema:
                type: string
                format: binary
            audio/mpeg:
              schema:
                type: string
                format: binary
            audio/aac:
              schema:
                type: string
                format: binary
            audio/flac:
              schema:
                type: string
                format: binary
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
          description: pro_required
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
          description: speech_unavailable, storage_unavailable, service_unavailable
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
    AppStoreNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
          maxLength: 65536
      required:
      - signedPayload
    AppleSignInRequest:
      type: object
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8192
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 1024
        nonce:
          type: string
          minLength: 1
          description: The value that was passed to Apple.
          maxLength: 256
        timezone:
          type: string
          description: An IANA name; an unknown one is ignored.
      required:
      - authorizationCode
      - identityToken
      - nonce
    AudioMode:
      enum:
      - voice
      - ambient
      - 'off'
      type: string
    ConfirmSubscriptionRequest:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/Store'
        receipt:
          type: string
          minLength: 1
          description: The App Store's signed transaction (JWS), or Google Play's
            purchase token.
          maxLength: 16384
        isRestore:
          type: boolean
          description: True only when the user chose Restore; it moves another account's
            subscription.
      required:
      - isRestore
      - receipt
      - store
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
      - invalid_apple_credential
      - invalid_image
      - not_authenticated
      - account_deleted
      - quota_exceeded
      - pro_required
      - permission_denied
      - storage_limit_exceeded
      - not_found
      - method_not_allowed
      - not_acceptable
      - generation_in_progress
      - room_deleted
      - photo_too_large
      - too_many_pixels
      - purchase_pending
      - payload_too_large
      - unsupported_media_type
      - plan_generation_failed
      - receipt_invalid
      - receipt_expired
      - receipt_revoked
      - receipt_in_use
      - rate_limited
      - fair_use_limit
      - server_error
      - model_unavailable
      - mail_unavailable
      - apple_not_configured
      - apple_unavailable
      - storage_unavailable
      - speech_unavailable
      - store_not_configured
      - store_unavailable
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
    GenerateSubstepsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        steps:
          type: array
          items:
            $ref: '#/components/schemas/GeneratedStepRequest'
          maxItems: 15
          minItems: 1
        stepIndex:
          type: integer
          maximum: 14
          minimum: 0
          description: The zero-based index in `steps` of the step to divide.
      required:
      - stepIndex
      - steps
      - title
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
    GeneratedStepRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 200
        estMinutes:
          type: integer
          maximum: 60
          minimum: 1
      required:
      - estMinutes
      - text
    GeneratedSubsteps:
      type: object
      properties:
        substeps:
          type: array
          items:
            type: string
            maxLength: 200
            minLength: 1
          maxItems: 4
          minItems: 2
      required:
      - substeps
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
    PhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A JPEG, PNG or WebP of at most 10 MB and 50 megapixels.
        roomId:
          type: string
          format: uuid
      required:
      - file
      - roomId
    PlanReportRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        steps:
          type: array
          items:
            $ref: '#/components/schemas/GeneratedStepRequest'
          maxItems: 15
          minItems: 1
        text:
          type: string
          description: The chore text; empty for a plan that has none.
          maxLength: 300
        reason:
          $ref: '#/components/schemas/ReportReason'
        comment:
          type: string
          maxLength: 1000
      required:
      - reason
      - steps
      - text
      - title
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2048
      required:
      - refreshToken
    ReportReason:
      enum:
      - unsafe
      - offensive
      - unhelpful
      - other
      type: string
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
    Store:
      enum:
      - app_store
      - google_play
      type: string
    StoredPhoto:
      type: object
      properties:
        key:
          type: string
          format: uuid
          description: Differs for every upload.
      required:
      - key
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
    VoiceClipRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
