openapi: 3.0.3
info:
  title: Netloft API
  version: 1.0.0
  description: |
    Accounts and synchronisation for the Netloft app. Every write to a farm's records is an
    operation sent to /outbox, and every read is a page of /sync.

    Ids are lower-case version 4 UUIDs. Every date lies in the years 1970 to 2100. Text lengths
    count code points. Optional fields with no value are omitted.
security:
  - accessToken: []

paths:
  /auth/email-codes:
    post:
      operationId: requestEmailCode
      summary: Mail a verification code for registration or a password reset
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '202':
          description: Accepted, whether or not the account exists.
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/register:
    post:
      operationId: register
      summary: Create an account with no organisation
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/accept-invitation:
    post:
      operationId: acceptInvitation
      summary: Join an organisation with an invitation code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a new password and revoke earlier tokens
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/login:
    post:
      operationId: login
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/refresh:
    post:
      operationId: refreshAccessToken
      summary: Issue a new access token; the refresh token does not rotate
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: A new access token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefreshResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/logout:
    post:
      operationId: logout
      summary: Revoke a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204':
          description: Revoked, or already unknown.
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /organisations:
    post:
      operationId: createOrganisation
      summary: Create an organisation and its first site, with the caller as manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /invitations:
    post:
      operationId: createInvitation
      summary: Mail an invitation, replacing any pending one for that email
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationRequest' }
      responses:
        '201':
          description: Created; the mail is queued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      summary: Revoke a pending invitation
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204':
          description: Revoked.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /me/push-token:
    put:
      operationId: setPushToken
      summary: Store the caller's push token, or clear it with null
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204':
          description: Stored.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /sync:
    get:
      operationId: getSyncPage
      summary: Read the records that changed after a cursor
      parameters:
        - name: since
          in: query
          description: The previous page's cursor. Omit it for the first page.
          schema: { type: string }
        - name: limit
          in: query
          description: The number of revisions in the page. Omit it for the maximum.
          schema: { type: integer, minimum: 1, maximum: 5000 }
      responses:
        '200':
          description: One page, which can be empty.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /sync/notifications:
    get:
      operationId: subscribeToChanges
      summary: WebSocket that announces changes to the caller's organisation
      description: |
        The client's first message is `{"accessToken": "…"}`. The server sends `{"type": "changed"}`
        once the token is accepted and after changes, at most every 100 ms; the client then pulls. It
        closes with 4401 when the token is late, invalid, expired or revoked, or the member is deactivated
        or has no organisation. It closes with 1013 when the database is unavailable, and 1001 at shutdown.
      security: []
      responses:
        '101':
          description: Switching protocols.
        '400': { $ref: '#/components/responses/BadRequest' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /outbox:
    post:
      operationId: applyOperation
      summary: Apply one operation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Operation' }
      responses:
        '200':
          description: Accepted. `records` is omitted when the operation id was applied before.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperationResponse' }
        '409':
          description: The operation's `version` is stale. Nothing is stored, and `net` is the current record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /outbox/batch:
    post:
      operationId: applyOperationBatch
      summary: Apply operations in order in one transaction, stopping after the first 409
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BatchRequest' }
      responses:
        '200':
          description: One result for each operation that was reached, in the same order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/ContentTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /healthz:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: Healthy.
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    BadRequest:
      description: The body is not JSON, or the cursor is malformed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Unauthorized:
      description: The token or the credentials are invalid.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Forbidden:
      description: The member is deactivated or lacks the role, or registration is closed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    NotFound:
      description: No such record in the caller's organisation.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    ContentTooLarge:
      description: The body exceeds the limit that `message` names.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    UnprocessableContent:
      description: A field is invalid, or a rule refuses the request. No record is changed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    TooManyRequests:
      description: Throttled by account or by client address.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    InternalError:
      description: A fault in the server. The transaction is rolled back.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    ServiceUnavailable:
      description: The database is unreachable, a lock timed out, or the body did not arrive in full. Retry later.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }

  schemas:
    # Values. The app's forms take their limits from these schemas.
    Id:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'
    Timestamp: { type: string, format: date-time }
    CalendarDate: { type: string, format: date }
    Email: { type: string, minLength: 3, maxLength: 254 }
    Password:
      description: At least 8 characters, and at most 72 bytes in UTF-8.
      type: string
      minLength: 8
      maxLength: 72
    VerificationCode: { type: string, pattern: '^[0-9]{8}$' }
    NetCode: { type: string, minLength: 1, maxLength: 40, pattern: '^\s*[^\s\x00][^\x00]*$' }
    Name: { type: string, minLength: 1, maxLength: 100, pattern: '^\s*[^\s\x00][^\x00]*$' }
    Reason: { type: string, minLength: 1, maxLength: 2000, pattern: '^\s*[^\s\x00][^\x00]*$' }
    TagUid:
      description: 4 to 10 bytes in hexadecimal. Stored in upper case.
      type: string
      pattern: '^([0-9A-Fa-f]{2}){4,10}$'
    StrengthKg: { type: number, minimum: 0, maximum: 100000 }
    HoleCount: { type: integer, minimum: 0, maximum: 10000 }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Version: { type: integer, minimum: 1, maximum: 2147483647 }

    # Values that an operation can clear with null. Text is trimmed, and blank text equals null.
    OptionalText: { type: string, nullable: true, maxLength: 100, pattern: '^[^\x00]*$' }
    OptionalNote: { type: string, nullable: true, maxLength: 2000, pattern: '^[^\x00]*$' }
    OptionalTimestamp: { type: string, format: date-time, nullable: true }
    OptionalCalendarDate: { type: string, format: date, nullable: true }
    OptionalStrengthKg: { type: number, nullable: true, minimum: 0, maximum: 100000 }
    OptionalMeshMm: { type: number, nullable: true, minimum: 0.1, maximum: 1000 }
    OptionalCircumferenceM: { type: number, nullable: true, minimum: 0.1, maximum: 2000 }
    OptionalDepthM: { type: number, nullable: true, minimum: 0.1, maximum: 500 }
    IntervalDays:
      description: Null means that the net never needs this work.
      type: integer
      nullable: true
      minimum: 1
      maximum: 3650

    Role: { type: string, enum: [manager, diver, workshop, logistics] }
    LocationKind: { type: string, enum: [cage, warehouse, washing_station] }
    NetStatus: { type: string, enum: [deployed, clean, dirty, in_repair, storage] }
    EventType:
      type: string
      enum: [wash, treatment, repair, inspection, strength_test, move, status_change, scan]
    StatusAction:
      type: string
      enum: [deploy, recover, mark_dirty, move_to_storage, retrieve_clean, retrieve_dirty]
    TaskType: { type: string, enum: [wash, inspection] }
    TaskStatus: { type: string, enum: [open, in_progress, done, cancelled] }
    AlertKind: { type: string, enum: [due_summary, task_assigned, test_failed, event_not_applied] }
    ErrorCode:
      type: string
      enum:
        # Any request
        - malformed_request
        - validation_failed
        - request_too_large
        - unauthorized
        - forbidden
        - member_deactivated
        - organisation_required
        - not_found
        - method_not_allowed
        - rate_limited
        - internal_error
        - service_unavailable
        - invalid_cursor
        # Accounts
        - invalid_credentials
        - invalid_verification_code
        - registration_closed
        - email_taken
        - already_in_organisation
        # Operations
        - version_conflict
        - duplicate_id
        - duplicate_code
        - duplicate_tag
        - random_tag_uid
        - site_not_found
        - location_not_found
        - net_not_found
        - event_not_found
        - task_not_found
        - shift_not_found
        - member_not_found
        - site_has_nets
        - location_has_nets
        - net_archived
        - net_not_archived
        - net_deployed
        - invalid_transition
        - cage_required
        - warehouse_required
        - failed_test
        - event_not_voidable
        - invalid_assignee
        - task_closed
        - shift_already_open
        - shift_already_closed
        - last_manager

    # Records
    Organisation:
      type: object
      required: [id, name, timeZone, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        timeZone: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Member:
      type: object
      required: [id, orgId, name, email, role, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        pushToken:
          description: Present only on the caller's own record.
          type: string
    Invitation:
      description: Sent to managers only. An accepted, replaced or revoked invitation is `deleted`.
      type: object
      required: [id, email, role, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    Site:
      type: object
      required: [id, orgId, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        licenceNumber: { type: string }
        deleted: { type: boolean }
    SiteLocation:
      type: object
      required: [id, siteId, name, kind]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/LocationKind' }
        deleted: { type: boolean }
    Net:
      type: object
      required:
        [
          id,
          orgId,
          code,
          status,
          siteId,
          locationId,
          testIntervalDays,
          treatmentIntervalDays,
          minimumStrengthKg,
          archived,
          version,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        tagUid: { type: string }
        name: { type: string }
        material: { type: string }
        meshMm: { type: number }
        circumferenceM: { type: number }
        depthM: { type: number }
        manufacturer: { type: string }
        supplier: { type: string }
        serialNumber: { type: string }
        purchaseDate: { $ref: '#/components/schemas/CalendarDate' }
        note: { type: string }
        status: { $ref: '#/components/schemas/NetStatus' }
        statusChangedAt: { $ref: '#/components/schemas/Timestamp' }
        siteId: { $ref: '#/components/schemas/Id' }
        locationId: { $ref: '#/components/schemas/Id' }
        locationChangedAt: { $ref: '#/components/schemas/Timestamp' }
        testIntervalDays: { $ref: '#/components/schemas/IntervalDays' }
        treatmentIntervalDays: { $ref: '#/components/schemas/IntervalDays' }
        minimumStrengthKg: { type: number }
        initialTestAt: { $ref: '#/components/schemas/Timestamp' }
        initialTestResultKg: { type: number }
        initialTreatmentAt: { $ref: '#/components/schemas/Timestamp' }
        lastTestAt: { $ref: '#/components/schemas/Timestamp' }
        testResultKg: { type: number }
        testPassed: { type: boolean }
        lastTreatmentAt: { $ref: '#/components/schemas/Timestamp' }
        archived: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }
        # The server's time at net.create. Backdated and offline events can be earlier.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    NetEvent:
      type: object
      required: [id, orgId, netId, type, byMemberId, at, receivedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/EventType' }
        byMemberId: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Timestamp' }
        receivedAt: { $ref: '#/components/schemas/Timestamp' }
        netVersion:
          description: The net version that this event produced, which orders a net's events by arrival. Omitted when the event did not raise the version.
          type: integer
        statusAction: { $ref: '#/components/schemas/StatusAction' }
        fromStatus: { $ref: '#/components/schemas/NetStatus' }
        toStatus: { $ref: '#/components/schemas/NetStatus' }
        fromLocationId: { $ref: '#/components/schemas/Id' }
        toLocationId: { $ref: '#/components/schemas/Id' }
        chemical: { type: string }
        dosage: { type: string }
        repairNote: { type: string }
        holesFound: { type: integer }
        repairFinished: { type: boolean }
        breakingStrengthKg: { type: number }
        minimumStrengthKg:
          description: The net's minimum when the test was recorded.
          type: number
        passed: { type: boolean }
        note: { type: string }
        isHistoryOnly:
          description: True when the event changed nothing, because it was late or lost a conflict. Otherwise omitted.
          type: boolean
        isFailedTestOverride:
          description: True when a manager deployed a net whose latest test had failed. Otherwise omitted.
          type: boolean
        voidedAt: { $ref: '#/components/schemas/Timestamp' }
        voidedBy: { $ref: '#/components/schemas/Id' }
        voidReason: { type: string }
    Task:
      type: object
      required: [id, orgId, netId, type, assigneeId, createdBy, createdAt, dueDate, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/TaskType' }
        assigneeId: { $ref: '#/components/schemas/Id' }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        note: { type: string }
        doneEventId: { $ref: '#/components/schemas/Id' }
    Shift:
      description: Managers receive every shift, and other members only their own.
      type: object
      required: [id, memberId, inAt, locationDenied]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        memberId: { $ref: '#/components/schemas/Id' }
        inAt: { $ref: '#/components/schemas/Timestamp' }
        inLat: { type: number }
        inLon: { type: number }
        outAt: { $ref: '#/components/schemas/Timestamp' }
        outLat: { type: number }
        outLon: { type: number }
        locationDenied:
          description: True when location permission was denied at clock-in or at clock-out.
          type: boolean
        originalInAt: { $ref: '#/components/schemas/Timestamp' }
        originalOutAt: { $ref: '#/components/schemas/Timestamp' }
        correctedAt: { $ref: '#/components/schemas/Timestamp' }
        correctedBy: { $ref: '#/components/schemas/Id' }
        correctionReason: { type: string }
    AlertRecord:
      description: Sent only to `memberId`.
      type: object
      required: [id, memberId, kind, at, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        memberId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AlertKind' }
        at: { $ref: '#/components/schemas/Timestamp' }
        text: { type: string }
    Records:
      type: object
      required:
        [organisations, members, invitations, sites, locations, nets, events, tasks, shifts, alerts]
      properties:
        organisations: { type: array, items: { $ref: '#/components/schemas/Organisation' } }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        sites: { type: array, items: { $ref: '#/components/schemas/Site' } }
        locations: { type: array, items: { $ref: '#/components/schemas/SiteLocation' } }
        nets: { type: array, items: { $ref: '#/components/schemas/Net' } }
        events: { type: array, items: { $ref: '#/components/schemas/NetEvent' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        shifts: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        alerts: { type: array, items: { $ref: '#/components/schemas/AlertRecord' } }

    # Requests
    EmailCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    RegistrationRequest:
      type: object
      additionalProperties: false
      required: [email, verificationCode, name, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        verificationCode: { $ref: '#/components/schemas/VerificationCode' }
        name: { $ref: '#/components/schemas/Name' }
        password: { $ref: '#/components/schemas/Password' }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email, verificationCode, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        verificationCode: { $ref: '#/components/schemas/VerificationCode' }
        password: { $ref: '#/components/schemas/Password' }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password:
          type: string
          minLength: 1
          maxLength: 72
    RefreshTokenRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 200
    OrganisationRequest:
      type: object
      additionalProperties: false
      required: [name, siteName, timeZone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        siteName: { $ref: '#/components/schemas/Name' }
        timeZone:
          description: An IANA name, such as Europe/Oslo.
          type: string
    InvitationRequest:
      type: object
      additionalProperties: false
      required: [email, role]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
    PushTokenRequest:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken:
          type: string
          nullable: true
          minLength: 1
          maxLength: 4096
    BatchRequest:
      type: object
      additionalProperties: false
      required: [operations]
      properties:
        operations:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Operation' }

    # Responses
    Tokens:
      type: object
      required: [accessToken, refreshToken, memberId]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        memberId: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
    RefreshResponse:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string }
    SyncPage:
      type: object
      required: [cursor, hasMore, isCacheReset, serverTime, records]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        isCacheReset:
          description: True when `since` no longer applies. This is then a first page, and the client replaces its cache.
          type: boolean
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        records: { $ref: '#/components/schemas/Records' }
    OperationResponse:
      type: object
      properties:
        records: { $ref: '#/components/schemas/Records' }
    BatchResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/OperationResult' } }
    OperationResult:
      description: With any status but 200, the other fields are those of ErrorResponse.
      type: object
      required: [status]
      properties:
        status:
          type: integer
          enum: [200, 403, 409, 422]
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fieldErrors: { $ref: '#/components/schemas/FieldErrors' }
        net: { $ref: '#/components/schemas/Net' }
    ErrorResponse:
      type: object
      required: [errorCode, message]
      properties:
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical text. The app shows its own words for `errorCode`.
          type: string
        fieldErrors: { $ref: '#/components/schemas/FieldErrors' }
        net: { $ref: '#/components/schemas/Net' }
    FieldErrors:
      description: A technical message for each invalid field, keyed by its JSON name, such as `meshMm`.
      type: object
      additionalProperties: { type: string }

    # Operation payloads. An update carries only the changed fields.
    IdPayload:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
    SiteCreatePayload:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        licenceNumber: { $ref: '#/components/schemas/OptionalText' }
    SiteUpdatePayload:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        licenceNumber: { $ref: '#/components/schemas/OptionalText' }
    LocationCreatePayload:
      type: object
      additionalProperties: false
      required: [id, siteId, name, kind]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/LocationKind' }
    LocationUpdatePayload:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/LocationKind' }
    NetCreatePayload:
      description: |
        When omitted, `status` is clean, the intervals are 365 and 180 days, and the minimum is 0.
        `initialTestAt` and `initialTreatmentAt` are clamped to the operation's `createdAt`, also in an update.
      type: object
      additionalProperties: false
      required: [id, code, locationId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { $ref: '#/components/schemas/NetCode' }
        locationId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/NetStatus' }
        name: { $ref: '#/components/schemas/OptionalText' }
        material: { $ref: '#/components/schemas/OptionalText' }
        meshMm: { $ref: '#/components/schemas/OptionalMeshMm' }
        circumferenceM: { $ref: '#/components/schemas/OptionalCircumferenceM' }
        depthM: { $ref: '#/components/schemas/OptionalDepthM' }
        testIntervalDays: { $ref: '#/components/schemas/IntervalDays' }
        treatmentIntervalDays: { $ref: '#/components/schemas/IntervalDays' }
        minimumStrengthKg: { $ref: '#/components/schemas/StrengthKg' }
        initialTestAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        initialTestResultKg: { $ref: '#/components/schemas/OptionalStrengthKg' }
        initialTreatmentAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        manufacturer: { $ref: '#/components/schemas/OptionalText' }
        supplier: { $ref: '#/components/schemas/OptionalText' }
        serialNumber: { $ref: '#/components/schemas/OptionalText' }
        purchaseDate: { $ref: '#/components/schemas/OptionalCalendarDate' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    NetUpdatePayload:
      description: |
        A new `locationId` records a move, with the operation's `id` and `createdAt`. While the last test
        is a logged failure, a later `initialTestAt` is refused with `failed_test`.
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { $ref: '#/components/schemas/NetCode' }
        locationId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/OptionalText' }
        material: { $ref: '#/components/schemas/OptionalText' }
        meshMm: { $ref: '#/components/schemas/OptionalMeshMm' }
        circumferenceM: { $ref: '#/components/schemas/OptionalCircumferenceM' }
        depthM: { $ref: '#/components/schemas/OptionalDepthM' }
        testIntervalDays: { $ref: '#/components/schemas/IntervalDays' }
        treatmentIntervalDays: { $ref: '#/components/schemas/IntervalDays' }
        minimumStrengthKg: { $ref: '#/components/schemas/StrengthKg' }
        initialTestAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        initialTestResultKg: { $ref: '#/components/schemas/OptionalStrengthKg' }
        initialTreatmentAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        manufacturer: { $ref: '#/components/schemas/OptionalText' }
        supplier: { $ref: '#/components/schemas/OptionalText' }
        serialNumber: { $ref: '#/components/schemas/OptionalText' }
        purchaseDate: { $ref: '#/components/schemas/OptionalCalendarDate' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    NetLinkTagPayload:
      type: object
      additionalProperties: false
      required: [id, tagUid]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        tagUid: { $ref: '#/components/schemas/TagUid' }
    EventPayload:
      oneOf:
        - $ref: '#/components/schemas/WashPayload'
        - $ref: '#/components/schemas/TreatmentPayload'
        - $ref: '#/components/schemas/RepairPayload'
        - $ref: '#/components/schemas/InspectionPayload'
        - $ref: '#/components/schemas/StrengthTestPayload'
        - $ref: '#/components/schemas/MovePayload'
        - $ref: '#/components/schemas/StatusChangePayload'
        - $ref: '#/components/schemas/ScanPayload'
      discriminator:
        propertyName: type
        mapping:
          wash: '#/components/schemas/WashPayload'
          treatment: '#/components/schemas/TreatmentPayload'
          repair: '#/components/schemas/RepairPayload'
          inspection: '#/components/schemas/InspectionPayload'
          strength_test: '#/components/schemas/StrengthTestPayload'
          move: '#/components/schemas/MovePayload'
          status_change: '#/components/schemas/StatusChangePayload'
          scan: '#/components/schemas/ScanPayload'
    WashPayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [wash] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
        note: { $ref: '#/components/schemas/OptionalNote' }
    TreatmentPayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at, chemical]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [treatment] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
        chemical: { $ref: '#/components/schemas/Name' }
        dosage: { $ref: '#/components/schemas/OptionalText' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    RepairPayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [repair] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
        repairNote: { $ref: '#/components/schemas/OptionalNote' }
        holesFound: { $ref: '#/components/schemas/HoleCount' }
        repairFinished: { type: boolean }
        note: { $ref: '#/components/schemas/OptionalNote' }
    InspectionPayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [inspection] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
        repairNote: { $ref: '#/components/schemas/OptionalNote' }
        holesFound: { $ref: '#/components/schemas/HoleCount' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    StrengthTestPayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at, breakingStrengthKg]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [strength_test] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
        breakingStrengthKg: { $ref: '#/components/schemas/StrengthKg' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    MovePayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at, toLocationId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [move] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
        toLocationId: { $ref: '#/components/schemas/Id' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    StatusChangePayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at, statusAction]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [status_change] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
        statusAction: { $ref: '#/components/schemas/StatusAction' }
        toLocationId: { $ref: '#/components/schemas/Id' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    ScanPayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [scan] }
        at: { $ref: '#/components/schemas/Timestamp' }
        isHistoryOnly: { type: boolean }
    EventVoidPayload:
      type: object
      additionalProperties: false
      required: [id, voidReason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        voidReason: { $ref: '#/components/schemas/Reason' }
    TaskCreatePayload:
      type: object
      additionalProperties: false
      required: [id, netId, type, assigneeId, dueDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        netId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/TaskType' }
        assigneeId: { $ref: '#/components/schemas/Id' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        note: { $ref: '#/components/schemas/OptionalNote' }
    TaskUpdatePayload:
      description: Only an event sets `status` to done.
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [open, in_progress, cancelled] }
        assigneeId: { $ref: '#/components/schemas/Id' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
    ClockPayload:
      description: '`lat` and `lon` come together, and never with `locationDenied`.'
      type: object
      additionalProperties: false
      required: [id, at, locationDenied]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Timestamp' }
        locationDenied: { type: boolean }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    ShiftCorrectPayload:
      description: Without `outAt`, the shift keeps its finish time or stays open.
      type: object
      additionalProperties: false
      required: [id, inAt, correctionReason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        inAt: { $ref: '#/components/schemas/Timestamp' }
        outAt: { $ref: '#/components/schemas/Timestamp' }
        correctionReason: { $ref: '#/components/schemas/Reason' }
    MemberUpdatePayload:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }

    # Operations
    Operation:
      description: |
        `id` is the idempotency key: a repeat returns the stored outcome. `version` is the net's version
        as the user saw it. Scans, inspections, events sent with `isHistoryOnly` and operations on other
        records neither check nor raise it.
      oneOf:
        - $ref: '#/components/schemas/SiteCreateOperation'
        - $ref: '#/components/schemas/SiteUpdateOperation'
        - $ref: '#/components/schemas/SiteDeleteOperation'
        - $ref: '#/components/schemas/LocationCreateOperation'
        - $ref: '#/components/schemas/LocationUpdateOperation'
        - $ref: '#/components/schemas/LocationDeleteOperation'
        - $ref: '#/components/schemas/NetCreateOperation'
        - $ref: '#/components/schemas/NetUpdateOperation'
        - $ref: '#/components/schemas/NetLinkTagOperation'
        - $ref: '#/components/schemas/NetUnlinkTagOperation'
        - $ref: '#/components/schemas/NetArchiveOperation'
        - $ref: '#/components/schemas/NetRestoreOperation'
        - $ref: '#/components/schemas/EventCreateOperation'
        - $ref: '#/components/schemas/EventVoidOperation'
        - $ref: '#/components/schemas/TaskCreateOperation'
        - $ref: '#/components/schemas/TaskUpdateOperation'
        - $ref: '#/components/schemas/ShiftClockInOperation'
        - $ref: '#/components/schemas/ShiftClockOutOperation'
        - $ref: '#/components/schemas/ShiftCorrectOperation'
        - $ref: '#/components/schemas/MemberUpdateOperation'
      discriminator:
        propertyName: op
        mapping:
          site.create: '#/components/schemas/SiteCreateOperation'
          site.update: '#/components/schemas/SiteUpdateOperation'
          site.delete: '#/components/schemas/SiteDeleteOperation'
          location.create: '#/components/schemas/LocationCreateOperation'
          location.update: '#/components/schemas/LocationUpdateOperation'
          location.delete: '#/components/schemas/LocationDeleteOperation'
          net.create: '#/components/schemas/NetCreateOperation'
          net.update: '#/components/schemas/NetUpdateOperation'
          net.link_tag: '#/components/schemas/NetLinkTagOperation'
          net.unlink_tag: '#/components/schemas/NetUnlinkTagOperation'
          net.archive: '#/components/schemas/NetArchiveOperation'
          net.restore: '#/components/schemas/NetRestoreOperation'
          event.create: '#/components/schemas/EventCreateOperation'
          event.void: '#/components/schemas/EventVoidOperation'
          task.create: '#/components/schemas/TaskCreateOperation'
          task.update: '#/components/schemas/TaskUpdateOperation'
          shift.clock_in: '#/components/schemas/ShiftClockInOperation'
          shift.clock_out: '#/components/schemas/ShiftClockOutOperation'
          shift.correct: '#/components/schemas/ShiftCorrectOperation'
          member.update: '#/components/schemas/MemberUpdateOperation'
    SiteCreateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [site.create] }
        payload: { $ref: '#/components/schemas/SiteCreatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    SiteUpdateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [site.update] }
        payload: { $ref: '#/components/schemas/SiteUpdatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    SiteDeleteOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [site.delete] }
        payload: { $ref: '#/components/schemas/IdPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    LocationCreateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [location.create] }
        payload: { $ref: '#/components/schemas/LocationCreatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    LocationUpdateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [location.update] }
        payload: { $ref: '#/components/schemas/LocationUpdatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    LocationDeleteOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [location.delete] }
        payload: { $ref: '#/components/schemas/IdPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    NetCreateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [net.create] }
        payload: { $ref: '#/components/schemas/NetCreatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    NetUpdateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [net.update] }
        payload: { $ref: '#/components/schemas/NetUpdatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    NetLinkTagOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [net.link_tag] }
        payload: { $ref: '#/components/schemas/NetLinkTagPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    NetUnlinkTagOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [net.unlink_tag] }
        payload: { $ref: '#/components/schemas/IdPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    NetArchiveOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [net.archive] }
        payload: { $ref: '#/components/schemas/IdPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    NetRestoreOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [net.restore] }
        payload: { $ref: '#/components/schemas/IdPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    EventCreateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [event.create] }
        payload: { $ref: '#/components/schemas/EventPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    EventVoidOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [event.void] }
        payload: { $ref: '#/components/schemas/EventVoidPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    TaskCreateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [task.create] }
        payload: { $ref: '#/components/schemas/TaskCreatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    TaskUpdateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [task.update] }
        payload: { $ref: '#/components/schemas/TaskUpdatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    ShiftClockInOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [shift.clock_in] }
        payload: { $ref: '#/components/schemas/ClockPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    ShiftClockOutOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [shift.clock_out] }
        payload: { $ref: '#/components/schemas/ClockPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    ShiftCorrectOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [shift.correct] }
        payload: { $ref: '#/components/schemas/ShiftCorrectPayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
    MemberUpdateOperation:
      type: object
      additionalProperties: false
      required: [id, op, payload, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [member.update] }
        payload: { $ref: '#/components/schemas/MemberUpdatePayload' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }
