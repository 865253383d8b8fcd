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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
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
          description: service_unavailable
  /export:
    post:
      operationId: createExportLink
      description: Return a link from which a browser downloads the account's data.
      tags:
      - export
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportLink'
          description: ''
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
          description: service_unavailable
  /export/{token}:
    get:
      operationId: downloadExport
      description: Stream a ZIP archive of the account's records and photos.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - export
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
      description: Delete the room with its records and photos, and refuse later ones.
        Idempotent.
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
          description: payload_too_large, photo_too_large, too_many_pixels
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
      - in: query
        name: roomId
        schema:
          type: string
          format: uuid
        description: Records the removal even if the slot is empty, so older uploads
          have no effect.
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
      - in: query
        name: updatedAt
        schema:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        description: Unix time in milliseconds. The request has no effect if the slot's
          version is as late or later. Without it, the request supersedes that version.
      tags:
      - sessions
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
  /sync:
    get:
      operationId: pullChanges
      description: Return the next changes after `cursor`, with the rooms that they
        belong to.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 500
      tags:
      - sync
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullPage'
          description: ''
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    post:
      operationId: pushChanges
      description: Store up to 200 changes. Safe to repeat; a refused record does
        not affect the others.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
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
          description: service_unavailable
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
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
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
    CheckInRecord:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: date
        mood:
          $ref: '#/components/schemas/FivePointScale'
        note:
          type: string
          nullable: true
          maxLength: 280
      required:
      - id
      - mood
      - note
      - updatedAt
    CheckInRecordRequest:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: date
        mood:
          $ref: '#/components/schemas/FivePointScale'
        note:
          type: string
          nullable: true
          maxLength: 280
      required:
      - id
      - mood
      - note
      - updatedAt
    CleanedDateRecord:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: date
      required:
      - id
      - updatedAt
    CleanedDateRecordRequest:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: date
      required:
      - id
      - updatedAt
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
    DeletedIds:
      type: object
      properties:
        room:
          type: array
          items:
            type: string
            format: uuid
        plan:
          type: array
          items:
            type: string
            format: uuid
      required:
      - plan
      - room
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
    EndedSessionState:
      enum:
      - completed
      - abandoned
      type: string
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
    ExportLink:
      type: object
      properties:
        path:
          type: string
          description: Relative to the API address. Valid for 5 minutes.
      required:
      - path
    FivePointScale:
      enum:
      - 1
      - 2
      - 3
      - 4
      - 5
      type: integer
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
        otherSubsteps:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          description: The substeps that the other steps already have, for the safety
            check.
          maxItems: 60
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
    LetterRecord:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          maxLength: 100
        trigger:
          $ref: '#/components/schemas/LetterTrigger'
        templateNumber:
          $ref: '#/components/schemas/TemplateNumber'
        sessionId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 4000
        isRead:
          type: boolean
        deliveredOn:
          type: string
          format: date
          nullable: true
        createdAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
      required:
      - body
      - createdAt
      - deliveredOn
      - id
      - isRead
      - sessionId
      - templateNumber
      - title
      - trigger
      - updatedAt
    LetterRecordRequest:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          minLength: 1
          maxLength: 100
        trigger:
          $ref: '#/components/schemas/LetterTrigger'
        templateNumber:
          $ref: '#/components/schemas/TemplateNumber'
        sessionId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 4000
        isRead:
          type: boolean
        deliveredOn:
          type: string
          format: date
          nullable: true
        createdAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
      required:
      - body
      - createdAt
      - deliveredOn
      - id
      - isRead
      - sessionId
      - templateNumber
      - title
      - trigger
      - updatedAt
    LetterTrigger:
      enum:
      - firstClean
      - comeback
      - streak
      - roomDone
      type: string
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
    PhotoRecord:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        sessionId:
          type: string
          format: uuid
        slot:
          $ref: '#/components/schemas/PhotoSlot'
        key:
          type: string
          format: uuid
          nullable: true
          description: Null after the photo was removed.
      required:
      - key
      - sessionId
      - slot
      - updatedAt
    PhotoSlot:
      enum:
      - before
      - after
      type: string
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
        key:
          type: string
          format: uuid
          description: Identifies the content. The default is a new key.
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The request has no effect if the
            slot's version is as late or later. Without it, the request supersedes
            that version.
      required:
      - file
      - roomId
    PlanOrigin:
      enum:
      - generated
      - manual
      - starter
      type: string
    PlanRecord:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: uuid
        roomId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 60
        sourcePrompt:
          type: string
          maxLength: 300
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepRecord'
          maxItems: 15
          minItems: 1
        origin:
          $ref: '#/components/schemas/PlanOrigin'
        starterId:
          type: string
          nullable: true
          maxLength: 100
        recurrenceDays:
          type: integer
          maximum: 366
          minimum: 1
          nullable: true
        isDraft:
          type: boolean
        createdAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - isDraft
      - origin
      - recurrenceDays
      - roomId
      - sourcePrompt
      - starterId
      - steps
      - title
      - updatedAt
    PlanRecordRequest:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: uuid
        roomId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 60
        sourcePrompt:
          type: string
          minLength: 1
          maxLength: 300
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepRecordRequest'
          maxItems: 15
          minItems: 1
        origin:
          $ref: '#/components/schemas/PlanOrigin'
        starterId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 100
        recurrenceDays:
          type: integer
          maximum: 366
          minimum: 1
          nullable: true
        isDraft:
          type: boolean
        createdAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - isDraft
      - origin
      - recurrenceDays
      - roomId
      - sourcePrompt
      - starterId
      - steps
      - title
      - updatedAt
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
    PullPage:
      type: object
      properties:
        syncEpoch:
          type: string
          format: uuid
          description: When it changes, reset the cursor and push everything again.
        cursor:
          type: integer
          description: The `cursor` of the next request.
        latestRevision:
          type: integer
        hasMore:
          type: boolean
        records:
          $ref: '#/components/schemas/PulledRecords'
        deletedIds:
          $ref: '#/components/schemas/DeletedIds'
      required:
      - cursor
      - deletedIds
      - hasMore
      - latestRevision
      - records
      - syncEpoch
    PulledRecords:
      type: object
      properties:
        room:
          type: array
          items:
            $ref: '#/components/schemas/RoomRecord'
        plan:
          type: array
          items:
            $ref: '#/components/schemas/PlanRecord'
        session:
          type: array
          items:
            $ref: '#/components/schemas/SessionRecord'
        cleanedDate:
          type: array
          items:
            $ref: '#/components/schemas/CleanedDateRecord'
        checkIn:
          type: array
          items:
            $ref: '#/components/schemas/CheckInRecord'
        letter:
          type: array
          items:
            $ref: '#/components/schemas/LetterRecord'
        photo:
          type: array
          items:
            $ref: '#/components/schemas/PhotoRecord'
    PushRequest:
      type: object
      properties:
        records:
          $ref: '#/components/schemas/PushedRecordsRequest'
        deletedPlanIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - deletedPlanIds
      - records
    PushResult:
      type: object
      properties:
        syncEpoch:
          type: string
          format: uuid
          description: When it changes, reset the cursor and push everything again.
        refusals:
          type: array
          items:
            $ref: '#/components/schemas/Refusal'
      required:
      - refusals
      - syncEpoch
    PushedRecordsRequest:
      type: object
      properties:
        room:
          type: array
          items:
            $ref: '#/components/schemas/RoomRecordRequest'
        plan:
          type: array
          items:
            $ref: '#/components/schemas/PlanRecordRequest'
        session:
          type: array
          items:
            $ref: '#/components/schemas/SessionRecordRequest'
        cleanedDate:
          type: array
          items:
            $ref: '#/components/schemas/CleanedDateRecordRequest'
        checkIn:
          type: array
          items:
            $ref: '#/components/schemas/CheckInRecordRequest'
        letter:
          type: array
          items:
            $ref: '#/components/schemas/LetterRecordRequest'
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2048
      required:
      - refreshToken
    Refusal:
      type: object
      properties:
        kind:
          type: string
        id:
          type: string
        code:
          $ref: '#/components/schemas/RefusalCode'
        message:
          type: string
          description: For developers.
      required:
      - code
      - id
      - kind
      - message
    RefusalCode:
      enum:
      - invalid_record
      - room_deleted
      - room_missing
      - record_limit_exceeded
      type: string
    ReportReason:
      enum:
      - unsafe
      - offensive
      - unhelpful
      - other
      type: string
    RoomRecord:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 40
        icon:
          $ref: '#/components/schemas/RoomType'
        createdAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
      required:
      - createdAt
      - icon
      - id
      - name
      - updatedAt
    RoomRecordRequest:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        icon:
          $ref: '#/components/schemas/RoomType'
        createdAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
      required:
      - createdAt
      - icon
      - id
      - name
      - updatedAt
    RoomType:
      enum:
      - kitchen
      - bathroom
      - bedroom
      - living-room
      - office
      - laundry
      - hallway
      - generic
      type: string
    SessionRecord:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: uuid
        roomId:
          type: string
          format: uuid
        planId:
          type: string
          maxLength: 100
        planTitle:
          type: string
          maxLength: 60
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepRecord'
          maxItems: 15
          minItems: 1
        outcomes:
          type: array
          items:
            $ref: '#/components/schemas/StepOutcome'
          maxItems: 15
        substepOutcomes:
          type: array
          items:
            $ref: '#/components/schemas/StepOutcome'
          nullable: true
          maxItems: 4
        state:
          $ref: '#/components/schemas/EndedSessionState'
        audioMode:
          $ref: '#/components/schemas/AudioMode'
        initialHouseState:
          $ref: '#/components/schemas/FivePointScale'
        initialRoomState:
          $ref: '#/components/schemas/FivePointScale'
        activeDurationMs:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        startedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        lastActionAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        endedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        completedOn:
          type: string
          format: date
          nullable: true
      required:
      - activeDurationMs
      - audioMode
      - completedOn
      - endedAt
      - id
      - initialHouseState
      - initialRoomState
      - lastActionAt
      - outcomes
      - planId
      - planTitle
      - roomId
      - startedAt
      - state
      - steps
      - substepOutcomes
      - updatedAt
    SessionRecordRequest:
      type: object
      properties:
        updatedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Unix time in milliseconds. The later version wins.
        id:
          type: string
          format: uuid
        roomId:
          type: string
          format: uuid
        planId:
          type: string
          minLength: 1
          maxLength: 100
        planTitle:
          type: string
          minLength: 1
          maxLength: 60
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepRecordRequest'
          maxItems: 15
          minItems: 1
        outcomes:
          type: array
          items:
            $ref: '#/components/schemas/StepOutcome'
          maxItems: 15
        substepOutcomes:
          type: array
          items:
            $ref: '#/components/schemas/StepOutcome'
          nullable: true
          maxItems: 4
        state:
          $ref: '#/components/schemas/EndedSessionState'
        audioMode:
          $ref: '#/components/schemas/AudioMode'
        initialHouseState:
          $ref: '#/components/schemas/FivePointScale'
        initialRoomState:
          $ref: '#/components/schemas/FivePointScale'
        activeDurationMs:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        startedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        lastActionAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        endedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        completedOn:
          type: string
          format: date
          nullable: true
      required:
      - activeDurationMs
      - audioMode
      - completedOn
      - endedAt
      - id
      - initialHouseState
      - initialRoomState
      - lastActionAt
      - outcomes
      - planId
      - planTitle
      - roomId
      - startedAt
      - state
      - steps
      - substepOutcomes
      - updatedAt
    SignInResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        account:
          $ref: '#/components/schemas/Account'
        hasBackup:
          type: boolean
          readOnly: true
          description: Whether a pull returns anything.
      required:
      - accessToken
      - account
      - hasBackup
      - refreshToken
    StepOutcome:
      enum:
      - done
      - skipped
      type: string
    StepRecord:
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
        substeps:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 4
      required:
      - estMinutes
      - text
    StepRecordRequest:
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
        substeps:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 4
      required:
      - estMinutes
      - text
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
          description: The key of the uploaded content.
      required:
      - key
    TemplateNumber:
      enum:
      - 1
      - 2
      - 3
      - 4
      - 5
      - 6
      type: integer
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
