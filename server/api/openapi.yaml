openapi: '3.0.3'
info:
  title: Vaiven API
  version: '1.0.1'
  description: |
    Every POST, PUT, PATCH and DELETE requires an `Idempotency-Key` header, except operations marked
    `x-idempotency: false`. A repeat returns the first response and has no second effect. The same key
    with another request, or while the first is running, is a 409.

    `Accept-Language` selects English or Spanish user text. Lists have a null `nextCursor` on their last page.
security: [{ bearerAuth: [] }]
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    head:
      operationId: probeHealth
      tags: [system]
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Report that the database is reachable
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /config:
    get:
      operationId: getConfig
      tags: [system]
      summary: Get the host's public settings
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Config' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /ws:
    get:
      operationId: openSocket
      tags: [system]
      summary: Open the event socket
      description: The client offers the subprotocols `vaiven.v1` and `bearer.<jwt>` and sends no messages.
      responses:
        '101':
          description: Each text frame is one event.
          content: { application/json: { schema: { $ref: '#/components/schemas/SocketEvent' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/request-code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Send a sign-in code
      security: []
      x-idempotency: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a code for a token, creating the profile at first sign-in
      security: []
      x-idempotency: false
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Issue a new token for this device
      x-idempotency: false
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke this device's tokens
      x-idempotency: false
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Get the caller's profile
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateProfile
      tags: [profile]
      summary: Change the caller's profile
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteAccount
      tags: [profile]
      summary: Delete the account and anonymise its history
      x-idempotency: false
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/identifiers/request-code:
    post:
      operationId: requestIdentifierCode
      tags: [profile]
      summary: Send a code that confirms a phone or e-mail address
      x-idempotency: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/identifiers/verify:
    post:
      operationId: verifyIdentifier
      tags: [profile]
      summary: Replace the verified phone or e-mail address
      x-idempotency: false
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/addresses:
    get:
      operationId: listSavedAddresses
      tags: [address]
      summary: List all saved addresses, oldest first
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedAddressList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createSavedAddress
      tags: [address]
      summary: Save an address
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SavedAddressInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedAddress' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/addresses/{id}:
    put:
      operationId: updateSavedAddress
      tags: [address]
      summary: Replace a saved address
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SavedAddressInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedAddress' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteSavedAddress
      tags: [address]
      summary: Delete a saved address
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/recent-addresses:
    get:
      operationId: listRecentAddresses
      tags: [address]
      summary: List the distinct drop-offs of the caller's latest jobs
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AddressList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [notification]
      summary: List the inbox, newest first
      parameters:
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/notifications/read:
    post:
      operationId: markInboxRead
      tags: [notification]
      summary: Mark every notification as read
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [notification]
      summary: Mark one notification as read
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/driver:
    get:
      operationId: getDriverProfile
      tags: [driver]
      summary: Get the caller's driver profile
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: registerDriver
      tags: [driver]
      summary: Add the driver or partner role
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DriverRegistration' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/driver/online:
    put:
      operationId: setDriverOnline
      tags: [driver]
      summary: Go online or offline
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OnlineUpdate' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/driver/vehicle:
    put:
      operationId: saveOwnVehicle
      tags: [driver]
      summary: Create or replace the driver's own vehicle
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/driver/earnings:
    get:
      operationId: getOwnEarnings
      tags: [driver]
      summary: Total the caller's final fares by day
      parameters:
        - { $ref: '#/components/parameters/FromParam' }
        - { $ref: '#/components/parameters/ToParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Earnings' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/driver/trips:
    get:
      operationId: listOwnTrips
      tags: [driver]
      summary: List the jobs that the caller completed, newest first
      parameters:
        - { $ref: '#/components/parameters/FromParam' }
        - { $ref: '#/components/parameters/ToParam' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/location:
    post:
      operationId: reportLocation
      tags: [driver]
      summary: Report the driver's position
      x-idempotency: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Position' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /drivers/nearby:
    get:
      operationId: listNearbyDrivers
      tags: [driver]
      summary: List coarse positions of available cars, without identity
      parameters:
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PositionList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/invites:
    get:
      operationId: listOwnInvites
      tags: [membership]
      summary: List open fleet invites for the caller's verified phone
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FleetInviteList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/invites/{id}/accept:
    post:
      operationId: joinFleet
      tags: [membership]
      summary: Join the inviting fleet, leaving the current one
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/driver/fleet:
    delete:
      operationId: leaveFleet
      tags: [membership]
      summary: Leave the fleet
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /geo/search:
    get:
      operationId: searchAddresses
      tags: [geo]
      summary: Search addresses and landmarks
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { $ref: '#/components/parameters/OptionalLatParam' }
        - { $ref: '#/components/parameters/OptionalLngParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AddressList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /geo/reverse:
    get:
      operationId: getPinAddress
      tags: [geo]
      summary: Describe a position
      parameters:
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PinAddress' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /geo/route:
    get:
      operationId: getRoute
      tags: [geo]
      summary: Get the route between two positions
      parameters:
        - name: fromLat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: fromLng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: toLat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: toLng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Route' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /quotes:
    post:
      operationId: getQuote
      tags: [job]
      summary: Price a job without creating it
      x-idempotency: false
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuoteRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs:
    get:
      operationId: listJobs
      tags: [job]
      summary: List the caller's jobs in one role, newest first
      parameters:
        - name: status
          in: query
          description: All jobs when absent.
          schema: { $ref: '#/components/schemas/JobFilter' }
        - name: role
          in: query
          description: customer by default.
          schema: { $ref: '#/components/schemas/Role' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createJob
      tags: [job]
      summary: Request a ride or a parcel delivery, or place a food order
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JobRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}:
    get:
      operationId: getJob
      tags: [job]
      summary: Get a job
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/arrive:
    post:
      operationId: markArrived
      tags: [job]
      summary: Report arrival at the pickup of a ride
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/start:
    post:
      operationId: startRide
      tags: [job]
      summary: Start a ride
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/pick-up:
    post:
      operationId: pickUpDelivery
      tags: [job]
      summary: Report the pickup of a delivery
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PickupRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/complete:
    post:
      operationId: completeJob
      tags: [job]
      summary: Complete a job and record its final fare
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CompletionRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/cancel:
    post:
      operationId: cancelJob
      tags: [job]
      summary: Cancel a job as its customer or restaurant
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CancellationRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/withdraw:
    post:
      operationId: withdrawFromJob
      tags: [job]
      summary: Report that the driver cannot complete the job
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/WithdrawalRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      summary: List the conversation with the current driver, newest first
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createMessage
      tags: [chat]
      summary: Send a chat message
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/messages/read:
    post:
      operationId: markMessagesRead
      tags: [chat]
      summary: Mark the other party's messages as read
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/ratings:
    post:
      operationId: createRating
      tags: [rating]
      summary: Rate a party of a completed job
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Rating' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Rating' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /jobs/{id}/share:
    post:
      operationId: createShareLink
      tags: [share]
      summary: Get the job's public tracking link
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ShareLink' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /share/{token}:
    get:
      operationId: getSharePage
      tags: [share]
      summary: Render the public tracking page
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: OK
          headers:
            Cache-Control: { required: true, schema: { type: string } }
            Content-Security-Policy: { required: true, schema: { type: string } }
          content: { text/html: { schema: { type: string } } }
        '404':
          description: The link is unknown or has expired.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
            Content-Security-Policy: { required: true, schema: { type: string } }
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /offers:
    get:
      operationId: listOffers
      tags: [offer]
      summary: List the caller's pending offer
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OfferList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /offers/{id}/accept:
    post:
      operationId: acceptOffer
      tags: [offer]
      summary: Accept an offer
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /offers/{id}/decline:
    post:
      operationId: declineOffer
      tags: [offer]
      summary: Decline an offer
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /orders/{jobId}/accept:
    post:
      operationId: acceptOrder
      tags: [order]
      summary: Accept an order and start dispatch
      parameters: [{ $ref: '#/components/parameters/JobIdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /orders/{jobId}/reject:
    post:
      operationId: rejectOrder
      tags: [order]
      summary: Reject an order
      parameters: [{ $ref: '#/components/parameters/JobIdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RejectionRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /orders/{jobId}/ready:
    post:
      operationId: markOrderReady
      tags: [order]
      summary: Mark an order as ready
      parameters: [{ $ref: '#/components/parameters/JobIdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /orders/{jobId}/dismiss-alert:
    post:
      operationId: dismissOrderAlert
      tags: [order]
      summary: Dismiss the alert of a cancelled order
      parameters: [{ $ref: '#/components/parameters/JobIdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /restaurants:
    get:
      operationId: listRestaurants
      tags: [restaurant]
      summary: List restaurants within 10 km, open ones first, by distance
      parameters:
        - { $ref: '#/components/parameters/LatParam' }
        - { $ref: '#/components/parameters/LngParam' }
        - { $ref: '#/components/parameters/SearchParam' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RestaurantList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createRestaurant
      tags: [restaurant]
      summary: Register a restaurant and add the role
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RestaurantInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Restaurant' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /restaurants/{id}:
    get:
      operationId: getRestaurant
      tags: [restaurant]
      summary: Get a restaurant
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/OptionalLatParam' }
        - { $ref: '#/components/parameters/OptionalLngParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Restaurant' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateRestaurant
      tags: [restaurant]
      summary: Change, open or close a restaurant
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RestaurantUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Restaurant' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /restaurants/{id}/summary:
    get:
      operationId: getRestaurantSummary
      tags: [order]
      summary: Get today's sales and the cancelled-order alerts
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RestaurantSummary' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /restaurants/{id}/menu:
    get:
      operationId: getMenu
      tags: [menu]
      summary: Get the whole menu
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Menu' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /restaurants/{id}/categories:
    post:
      operationId: createMenuCategory
      tags: [menu]
      summary: Append a category
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MenuCategoryInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/MenuCategory' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /categories/{id}:
    patch:
      operationId: updateMenuCategory
      tags: [menu]
      summary: Rename or move a category
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MenuCategoryUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MenuCategory' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteMenuCategory
      tags: [menu]
      summary: Delete a category and its items
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /categories/{id}/items:
    post:
      operationId: createMenuItem
      tags: [menu]
      summary: Append an item
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MenuItemInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/MenuItem' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /menu-items/{id}:
    patch:
      operationId: updateMenuItem
      tags: [menu]
      summary: Change or move an item
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MenuItemUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MenuItem' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteMenuItem
      tags: [menu]
      summary: Delete an item
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets:
    post:
      operationId: createFleet
      tags: [fleet]
      summary: Register a fleet and add the role
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FleetInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Fleet' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}:
    get:
      operationId: getFleet
      tags: [fleet]
      summary: Get a fleet
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Fleet' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateFleet
      tags: [fleet]
      summary: Rename a fleet
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FleetInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Fleet' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/vehicles:
    get:
      operationId: listVehicles
      tags: [vehicle]
      summary: List vehicles by plate; q matches plate, make, model and driver
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/SearchParam' }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/VehicleFilter' } }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VehicleList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createVehicle
      tags: [vehicle]
      summary: Add a vehicle
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /vehicles/{id}:
    get:
      operationId: getVehicle
      tags: [vehicle]
      summary: Get a vehicle that the caller owns
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateVehicle
      tags: [vehicle]
      summary: Change a vehicle that the caller owns
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteVehicle
      tags: [vehicle]
      summary: Delete a vehicle that has no active job
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/drivers:
    get:
      operationId: listFleetDrivers
      tags: [fleetDriver]
      summary: List invited and member drivers; q matches name and phone
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/SearchParam' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FleetInviteList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: inviteFleetDriver
      tags: [fleetDriver]
      summary: Invite a driver by phone
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FleetInviteInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/FleetInvite' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/drivers/{inviteId}:
    get:
      operationId: getFleetDriver
      tags: [fleetDriver]
      summary: Get a fleet driver
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/InviteIdParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FleetInvite' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateFleetDriver
      tags: [fleetDriver]
      summary: Suspend, reinstate, assign or unassign
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/InviteIdParam' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FleetInviteUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FleetInvite' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: removeFleetDriver
      tags: [fleetDriver]
      summary: Remove a member or withdraw an invite
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/InviteIdParam' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/positions:
    get:
      operationId: listFleetPositions
      tags: [fleetDriver]
      summary: List the positions of all online members
      parameters: [{ $ref: '#/components/parameters/IdParam' }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FleetPositionList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/trips:
    get:
      operationId: listFleetTrips
      tags: [report]
      summary: List completed jobs, newest first
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/FromParam' }
        - { $ref: '#/components/parameters/ToParam' }
        - { $ref: '#/components/parameters/DriverIdParam' }
        - { $ref: '#/components/parameters/CursorParam' }
        - { $ref: '#/components/parameters/LimitParam' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/trips.csv:
    get:
      operationId: exportFleetTrips
      tags: [report]
      summary: Export completed jobs
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/FromParam' }
        - { $ref: '#/components/parameters/ToParam' }
        - { $ref: '#/components/parameters/DriverIdParam' }
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/earnings:
    get:
      operationId: getFleetEarnings
      tags: [report]
      summary: Total final fares by day and by driver
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/FromParam' }
        - { $ref: '#/components/parameters/ToParam' }
        - { $ref: '#/components/parameters/DriverIdParam' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FleetEarnings' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fleets/{id}/earnings.csv:
    get:
      operationId: exportFleetEarnings
      tags: [report]
      summary: Export totals, one row per day and driver
      parameters:
        - { $ref: '#/components/parameters/IdParam' }
        - { $ref: '#/components/parameters/FromParam' }
        - { $ref: '#/components/parameters/ToParam' }
        - { $ref: '#/components/parameters/DriverIdParam' }
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /files:
    post:
      operationId: uploadFile
      tags: [file]
      summary: Upload an image of at most 10 MB and 50 megapixels
      x-idempotency: false
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/UploadedFile' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /files/{name}:
    get:
      operationId: getFile
      tags: [file]
      summary: Download an image; a pickup photo needs the token of one of the job's parties
      parameters:
        - { name: name, in: path, required: true, schema: { type: string, maxLength: 100 } }
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes: { bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT } }
  parameters:
    IdParam: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    JobIdParam: { name: jobId, in: path, required: true, schema: { type: string, format: uuid } }
    InviteIdParam:
      name: inviteId
      in: path
      required: true
      schema: { type: string, format: uuid }
    CursorParam:
      name: cursor
      in: query
      description: nextCursor of the previous page.
      schema: { type: string, maxLength: 500 }
    LimitParam:
      name: limit
      in: query
      description: Page size; 30 by default.
      schema: { type: integer, minimum: 1, maximum: 100 }
    FromParam:
      name: from
      in: query
      description: First day in the host's time zone; six days before `to` by default. A range spans at most 366 days.
      schema: { type: string, format: date }
    ToParam:
      name: to
      in: query
      description: Last day, inclusive; by default today, or `from` if that is later.
      schema: { type: string, format: date }
    DriverIdParam:
      name: driverId
      in: query
      description: A driver's profile id.
      schema: { type: string, format: uuid }
    LatParam:
      name: lat
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Latitude' }
    LngParam:
      name: lng
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Longitude' }
    OptionalLatParam: { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
    OptionalLngParam:
      name: lng
      in: query
      schema: { $ref: '#/components/schemas/Longitude' }
    SearchParam: { name: q, in: query, schema: { type: string, maxLength: 200 } }
  responses:
    ErrorResponse:
      description: |
        400 invalid input; 401 no valid token; 403 missing role or suspended; 404 unknown or someone else's record;
        409 conflict with the current state; 413 body too large; 415 unsupported content; 429 with `Retry-After`.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Amount:
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
      description: Money in minor units of the host's currency.
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Heading:
      type: number
      format: double
      minimum: 0
      maximum: 360
      description: Degrees clockwise from north.
    Phone:
      type: string
      minLength: 1
      maxLength: 32
      description: A phone number in E.164 format.
    Email:
      type: string
      minLength: 1
      maxLength: 254
      description: An e-mail address. The server trims and lower-cases it.
    FileUrl:
      type: string
      minLength: 1
      maxLength: 200
      description: The URL of an upload, relative to the API address.
    Language: { type: string, enum: [en, es] }
    Role: { type: string, enum: [customer, driver, partner, restaurant, fleet] }
    Point:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable snake_case identifier. }
        message: { type: string, description: User text in the language of Accept-Language. }
        details: { $ref: '#/components/schemas/ErrorDetails' }
    ErrorDetails:
      type: object
      properties:
        field:
          type: string
          description: Dotted path of the request field that the error concerns.
        menuItemIds:
          type: array
          items: { type: string, format: uuid }
          description: Unavailable or deleted items.
        total: { $ref: '#/components/schemas/Amount' }
        fee: { $ref: '#/components/schemas/Amount' }
        remainingAttemptCount: { type: integer }
        retryAfterS: { type: integer }
    Config:
      type: object
      required:
        - currency
        - currencySymbol
        - currencyDecimals
        - timeZone
        - phoneRegion
        - mapCenter
        - supportContact
        - signInMethods
      properties:
        currency: { type: string, description: ISO 4217 code. }
        currencySymbol: { type: string }
        currencyDecimals: { type: integer }
        timeZone: { type: string }
        phoneRegion: { type: string }
        mapCenter: { $ref: '#/components/schemas/Point' }
        supportContact: { type: string }
        signInMethods: { type: array, items: { $ref: '#/components/schemas/SignInMethod' } }
    SignInMethod: { type: string, enum: [phone, email] }
    CodeRequest:
      type: object
      description: Exactly one of phone and email.
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/Email' }
    CodeVerification:
      type: object
      description: Exactly one of phone and email, and the code sent to it.
      required: [code]
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 16 }
    Session:
      type: object
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/Profile' }
    Profile:
      type: object
      required:
        - id
        - name
        - phoneVerified
        - emailVerified
        - roles
        - language
        - notificationsEnabled
        - createdAt
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Empty until the user sets it. }
        phone: { type: string }
        email: { type: string }
        phoneVerified: { type: boolean, description: Whether phone equals the verified phone. }
        emailVerified:
          type: boolean
          description: Whether email equals the verified e-mail address.
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        language: { $ref: '#/components/schemas/Language' }
        notificationsEnabled: { type: boolean }
        restaurantId:
          type: string
          format: uuid
          description: The restaurant that the account owns.
        fleetId: { type: string, format: uuid, description: The fleet that the account owns. }
        createdAt: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        phone: { $ref: '#/components/schemas/Phone' }
        email:
          type: string
          maxLength: 254
          description: An empty string removes the contact address.
        language: { $ref: '#/components/schemas/Language' }
        notificationsEnabled: { type: boolean }
    Address:
      type: object
      required: [text, lat, lng]
      properties:
        text: { type: string }
        detail:
          type: string
          description: A second line, such as a landmark's street address.
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceM: { type: integer, description: Distance from the position sent with a search. }
    AddressList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Address' } }
        nextCursor: { type: string, nullable: true }
    PinAddress:
      type: object
      required: [text, lat, lng, matched]
      properties:
        text: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        matched:
          type: boolean
          description: False when no known address is within 200 m; text is then "Pinned location".
    Route:
      type: object
      required: [distanceM, durationS, points]
      properties:
        distanceM: { type: integer }
        durationS: { type: integer }
        points: { type: array, items: { $ref: '#/components/schemas/Point' } }
    SavedAddress:
      type: object
      required: [id, label, text, lat, lng]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        text: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    SavedAddressInput:
      type: object
      required: [label, text, lat, lng]
      properties:
        label: { type: string, minLength: 1, maxLength: 40 }
        text: { type: string, minLength: 1, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    SavedAddressList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedAddress' } }
        nextCursor: { type: string, nullable: true }
    NotificationCategory:
      type: string
      enum: [job, offer, order, message, invite, fleet, vehicle, account]
    Notification:
      type: object
      required: [id, category, title, body, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { type: string }
        body: { type: string }
        jobId: { type: string, format: uuid }
        inviteId: { type: string, format: uuid }
        vehicleId: { type: string, format: uuid }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    RatingSummary:
      type: object
      required: [count]
      properties:
        average: { type: number, format: double, description: Absent when count is 0. }
        count: { type: integer }
    RideClass: { type: string, enum: [economy, comfort, xl, bike] }
    DriverKind: { type: string, enum: [driver, partner] }
    DriverStatus: { type: string, enum: [pending, active, suspended] }
    DriverActivity: { type: string, enum: [offline, online, on_job] }
    DriverRestriction:
      type: string
      enum: [suspended_by_host, suspended_by_fleet, no_vehicle, document_expired]
      description: Why going online is rejected. no_vehicle and document_expired apply to the kind "driver" only.
    DriverRegistration:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/DriverKind' }
        vehicle: { $ref: '#/components/schemas/VehicleInput' }
    DriverProfile:
      type: object
      description: One record serves both driver roles. kind is the role last used online; vehicle is the assigned fleet vehicle, or else ownVehicle.
      required: [profileId, kind, status, online, reportingDevice, rating]
      properties:
        profileId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DriverKind' }
        status: { $ref: '#/components/schemas/DriverStatus' }
        online: { type: boolean }
        reportingDevice:
          type: boolean
          description: Whether the caller's device is the one that last went online.
        restriction: { $ref: '#/components/schemas/DriverRestriction' }
        fleetId: { type: string, format: uuid }
        fleetName: { type: string }
        vehicleId: { type: string, format: uuid }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        ownVehicle: { $ref: '#/components/schemas/Vehicle' }
        activeJobId: { type: string, format: uuid }
        lastLat: { $ref: '#/components/schemas/Latitude' }
        lastLng: { $ref: '#/components/schemas/Longitude' }
        lastSeenAt: { type: string, format: date-time }
        rating: { $ref: '#/components/schemas/RatingSummary' }
    OnlineUpdate:
      type: object
      description: kind, lat and lng are required when online is true.
      required: [online]
      properties:
        online: { type: boolean }
        kind: { $ref: '#/components/schemas/DriverKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heading: { $ref: '#/components/schemas/Heading' }
    PositionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Position' } }
        nextCursor: { type: string, nullable: true }
    DocumentStatus:
      type: string
      enum: [none, valid, expiring, expired]
      description: expiring means within 30 days.
    VehicleInput:
      type: object
      required: [plate, make, model, seats, rideClass]
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 32
          description: '2 to 12 characters after trimming.'
        make: { type: string, minLength: 1, maxLength: 60 }
        model: { type: string, minLength: 1, maxLength: 60 }
        seats: { type: integer, minimum: 1, maximum: 8 }
        rideClass: { $ref: '#/components/schemas/RideClass' }
        docExpiry: { type: string, format: date }
    VehicleUpdate:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 32
          description: '2 to 12 characters after trimming.'
        make: { type: string, minLength: 1, maxLength: 60 }
        model: { type: string, minLength: 1, maxLength: 60 }
        seats: { type: integer, minimum: 1, maximum: 8 }
        rideClass: { $ref: '#/components/schemas/RideClass' }
        docExpiry:
          type: string
          format: date
          nullable: true
          description: null removes the date.
          x-go-type: nullable.Nullable[openapi_types.Date]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    Vehicle:
      type: object
      required: [id, ownerId, plate, make, model, seats, rideClass, docStatus, active]
      properties:
        id: { type: string, format: uuid }
        fleetId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        plate: { type: string }
        make: { type: string }
        model: { type: string }
        seats: { type: integer }
        rideClass: { $ref: '#/components/schemas/RideClass' }
        docExpiry: { type: string, format: date }
        docStatus: { $ref: '#/components/schemas/DocumentStatus' }
        docExpiresInDays:
          type: integer
          description: Days from today in the host's time zone; negative once expired.
        active: { type: boolean, description: False once the document has expired. }
        driver: { $ref: '#/components/schemas/VehicleDriver' }
    VehicleDriver:
      type: object
      required: [inviteId, name, activity]
      properties:
        inviteId: { type: string, format: uuid }
        driverProfileId: { type: string, format: uuid, description: Absent until the driver has joined. }
        name: { type: string }
        activity: { $ref: '#/components/schemas/DriverActivity' }
    VehicleFilter:
      type: string
      enum: [all, unassigned, expiring]
      description: expiring includes expired documents.
    VehicleCounts:
      type: object
      description: Vehicles in the fleet for each filter, ignoring the search text.
      required: [all, unassigned, expiring]
      properties:
        all: { type: integer }
        unassigned: { type: integer }
        expiring: { type: integer }
    VehicleList:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/VehicleCounts' }
    JobType: { type: string, enum: [ride, parcel, food] }
    JobStatus:
      type: string
      enum:
        - placed
        - requested
        - accepted
        - arrived
        - in_progress
        - picked_up
        - completed
        - cancelled
        - no_driver
    JobFilter: { type: string, enum: [active, past] }
    JobAction:
      type: string
      enum:
        - cancel
        - arrive
        - start
        - pick_up
        - complete
        - withdraw
        - report_no_show
        - accept_order
        - reject_order
        - mark_ready
        - dismiss_alert
        - read_messages
        - send_message
        - share
        - rate_driver
        - rate_restaurant
        - rate_customer
    CancelCause:
      type: string
      enum: [customer, driver, no_show, restaurant, restaurant_timeout, inactivity, host]
    ItemType: { type: string, enum: [document, package, groceries, other] }
    ParcelSize: { type: string, enum: [S, M, L] }
    RestaurantStatus: { type: string, enum: [placed, accepted, rejected, ready] }
    ParcelInput:
      type: object
      required: [itemType, size, recipientName, recipientPhone]
      properties:
        itemType: { $ref: '#/components/schemas/ItemType' }
        size: { $ref: '#/components/schemas/ParcelSize' }
        recipientName: { type: string, minLength: 1, maxLength: 100 }
        recipientPhone: { $ref: '#/components/schemas/Phone' }
        note: { type: string, maxLength: 500 }
    OrderLineInput:
      type: object
      required: [menuItemId, qty]
      properties:
        menuItemId: { type: string, format: uuid }
        qty: { type: integer, minimum: 1, maximum: 20 }
    FoodInput:
      type: object
      required: [restaurantId, lines]
      properties:
        restaurantId: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/OrderLineInput' }
        note: { type: string, maxLength: 500 }
    JobRequest:
      type: object
      description: A ride needs rideClass, a parcel needs parcel, and both need the pickup fields. Food needs food and starts at the restaurant. expectedTotal is the total that the customer saw.
      required: [type, dropText, dropLat, dropLng]
      properties:
        type: { $ref: '#/components/schemas/JobType' }
        pickupText: { type: string, minLength: 1, maxLength: 200 }
        pickupLat: { $ref: '#/components/schemas/Latitude' }
        pickupLng: { $ref: '#/components/schemas/Longitude' }
        dropText: { type: string, minLength: 1, maxLength: 200 }
        dropLat: { $ref: '#/components/schemas/Latitude' }
        dropLng: { $ref: '#/components/schemas/Longitude' }
        expectedTotal: { $ref: '#/components/schemas/Amount' }
        rideClass: { $ref: '#/components/schemas/RideClass' }
        parcel: { $ref: '#/components/schemas/ParcelInput' }
        food: { $ref: '#/components/schemas/FoodInput' }
    ParcelQuoteInput:
      type: object
      required: [size]
      properties:
        size: { $ref: '#/components/schemas/ParcelSize' }
    QuoteRequest:
      type: object
      description: The fields of JobRequest that affect the price. A whole JobRequest is accepted.
      required: [type, dropLat, dropLng]
      properties:
        type: { $ref: '#/components/schemas/JobType' }
        pickupLat: { $ref: '#/components/schemas/Latitude' }
        pickupLng: { $ref: '#/components/schemas/Longitude' }
        dropLat: { $ref: '#/components/schemas/Latitude' }
        dropLng: { $ref: '#/components/schemas/Longitude' }
        rideClass: { $ref: '#/components/schemas/RideClass' }
        parcel: { $ref: '#/components/schemas/ParcelQuoteInput' }
        food: { $ref: '#/components/schemas/FoodInput' }
    QuoteOption:
      type: object
      description: total is fareEstimate plus the food subtotal; the app sends it back as expectedTotal.
      required: [fareEstimate, total]
      properties:
        rideClass: { $ref: '#/components/schemas/RideClass' }
        seats: { type: integer }
        fareEstimate: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        pickupEtaS: { type: integer, description: Absent when no eligible driver is nearby. }
    OrderLine:
      type: object
      required: [menuItemId, nameSnapshot, priceSnapshot, qty]
      properties:
        menuItemId: { type: string, format: uuid }
        nameSnapshot: { type: string }
        priceSnapshot: { $ref: '#/components/schemas/Amount' }
        qty: { type: integer }
    FoodQuote:
      type: object
      required: [lines, subtotal, deliveryFee, total]
      properties:
        lines: { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
        subtotal: { $ref: '#/components/schemas/Amount' }
        deliveryFee: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
    Quote:
      type: object
      required: [distanceM, durationS, points, options]
      properties:
        distanceM: { type: integer }
        durationS: { type: integer }
        points:
          type: array
          items: { $ref: '#/components/schemas/Point' }
          description: The route line.
        options: { type: array, items: { $ref: '#/components/schemas/QuoteOption' } }
        food: { $ref: '#/components/schemas/FoodQuote' }
    ParcelDetail:
      type: object
      required: [itemType, size, recipientName]
      properties:
        itemType: { $ref: '#/components/schemas/ItemType' }
        size: { $ref: '#/components/schemas/ParcelSize' }
        recipientName: { type: string }
        recipientPhone: { type: string, description: Only the customer sees it after the job has ended. }
        note: { type: string }
        pickupPhotoUrl: { $ref: '#/components/schemas/FileUrl' }
    FoodOrder:
      type: object
      required:
        - restaurantId
        - restaurantName
        - restaurantStatus
        - lines
        - subtotal
        - deliveryFee
        - total
      properties:
        restaurantId: { type: string, format: uuid }
        restaurantName: { type: string }
        restaurantImageUrl: { $ref: '#/components/schemas/FileUrl' }
        pickupPhotoUrl: { $ref: '#/components/schemas/FileUrl' }
        restaurantStatus: { $ref: '#/components/schemas/RestaurantStatus' }
        acceptWithinMs:
          type: integer
          description: Time left for the restaurant to accept, while the status is placed.
        lines: { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
        note: { type: string }
        subtotal: { $ref: '#/components/schemas/Amount' }
        deliveryFee: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
    JobParty:
      type: object
      required: [name, rating]
      properties:
        name: { type: string, description: Empty after account deletion. }
        phone: { type: string, description: Present only while the job is active. }
        rating: { $ref: '#/components/schemas/RatingSummary' }
        tripCount: { type: integer, description: A driver's completed jobs. }
    JobVehicle:
      type: object
      description: The vehicle as recorded at acceptance.
      required: [plate, make, model, rideClass]
      properties:
        plate: { type: string }
        make: { type: string }
        model: { type: string }
        rideClass: { $ref: '#/components/schemas/RideClass' }
    DriverPosition:
      type: object
      required: [jobId, lat, lng, ageMs]
      properties:
        jobId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heading: { $ref: '#/components/schemas/Heading' }
        ageMs: { type: integer, description: Age of the report when the server sent it. }
        etaS:
          type: integer
          description: 'Time to the next stop: the pickup while accepted, the drop-off once under way.'
    JobEvent:
      type: object
      required: [id, status, at]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/JobStatus' }
        at: { type: string, format: date-time }
    RatingTarget: { type: string, enum: [driver, restaurant, customer] }
    Rating:
      type: object
      required: [target, stars]
      properties:
        target: { $ref: '#/components/schemas/RatingTarget' }
        stars: { type: integer, minimum: 1, maximum: 5 }
        comment: { type: string, maxLength: 500 }
    Job:
      type: object
      description: 'A job as the caller may see it. total is what the customer side pays: the fare plus the food subtotal, or cancellationFee once the job has ended without completion. pendingCancellationFee is the fee if the caller cancelled now.'
      required:
        - id
        - reference
        - type
        - status
        - active
        - viewerRole
        - pickupText
        - pickupLat
        - pickupLng
        - dropText
        - dropLat
        - dropLng
        - distanceM
        - durationS
        - fareEstimate
        - total
        - cancellationFee
        - pendingCancellationFee
        - events
        - allowedActions
        - ratings
        - unreadMessageCount
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        reference:
          type: string
          description: Short code that people quote, such as K7Q2. Not unique.
        type: { $ref: '#/components/schemas/JobType' }
        status: { $ref: '#/components/schemas/JobStatus' }
        active: { type: boolean, description: False once the status is final. }
        viewerRole: { $ref: '#/components/schemas/Role' }
        customerId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        pickupText:
          type: string
          description: Address texts are empty, and coordinates 0, after the account that supplied them is deleted.
        pickupLat: { $ref: '#/components/schemas/Latitude' }
        pickupLng: { $ref: '#/components/schemas/Longitude' }
        dropText: { type: string }
        dropLat: { $ref: '#/components/schemas/Latitude' }
        dropLng: { $ref: '#/components/schemas/Longitude' }
        rideClass: { $ref: '#/components/schemas/RideClass' }
        distanceM: { type: integer }
        durationS: { type: integer }
        finalDistanceM:
          type: integer
          description: Present only when the fare was recomputed at completion.
        fareEstimate: { $ref: '#/components/schemas/Amount' }
        fareFinal: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        cancellationFee: { $ref: '#/components/schemas/Amount' }
        pendingCancellationFee: { $ref: '#/components/schemas/Amount' }
        cancelCause: { $ref: '#/components/schemas/CancelCause' }
        cancelReason: { type: string }
        dropCode: { type: string, description: Sent to the customer only. }
        remainingDropCodeAttemptCount:
          type: integer
          description: For deliveries; 0 means that completion is blocked.
        noShowInMs:
          type: integer
          description: 'While arrived: time until the driver may report a no-show.'
        customer: { $ref: '#/components/schemas/JobParty' }
        driver: { $ref: '#/components/schemas/JobParty' }
        vehicle: { $ref: '#/components/schemas/JobVehicle' }
        driverPosition: { $ref: '#/components/schemas/DriverPosition' }
        parcel: { $ref: '#/components/schemas/ParcelDetail' }
        food: { $ref: '#/components/schemas/FoodOrder' }
        events: { type: array, items: { $ref: '#/components/schemas/JobEvent' } }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/JobAction' } }
        ratings:
          type: array
          items: { $ref: '#/components/schemas/Rating' }
          description: Ratings that the caller gave.
        unreadMessageCount: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
    JobList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Job' } }
        nextCursor: { type: string, nullable: true }
    PickupRequest:
      type: object
      properties:
        pickupPhotoUrl: { $ref: '#/components/schemas/FileUrl' }
    CompletionRequest:
      type: object
      properties:
        dropCode: { type: string, maxLength: 16 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    CancellationRequest:
      type: object
      properties:
        reason: { type: string, maxLength: 500 }
        expectedFee: { $ref: '#/components/schemas/Amount' }
    WithdrawalRequest:
      type: object
      properties:
        reason: { type: string, maxLength: 500 }
        noShow: { type: boolean }
    RejectionRequest: { type: object, properties: { reason: { type: string, maxLength: 500 } } }
    Offer:
      type: object
      description: The driver pays amountToPay at the pickup, collects amountToCollect and earns fareEstimate.
      required:
        - id
        - jobId
        - expiresInMs
        - timeoutMs
        - type
        - pickupText
        - pickupLat
        - pickupLng
        - dropText
        - dropLat
        - dropLng
        - pickupDistanceM
        - pickupEtaS
        - distanceM
        - durationS
        - fareEstimate
        - amountToPay
        - amountToCollect
        - customerRating
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        expiresInMs: { type: integer }
        timeoutMs: { type: integer, description: The full duration of an offer. }
        type: { $ref: '#/components/schemas/JobType' }
        rideClass: { $ref: '#/components/schemas/RideClass' }
        itemType: { $ref: '#/components/schemas/ItemType' }
        size: { $ref: '#/components/schemas/ParcelSize' }
        pickupText: { type: string }
        pickupLat: { $ref: '#/components/schemas/Latitude' }
        pickupLng: { $ref: '#/components/schemas/Longitude' }
        dropText: { type: string }
        dropLat: { $ref: '#/components/schemas/Latitude' }
        dropLng: { $ref: '#/components/schemas/Longitude' }
        pickupDistanceM: { type: integer }
        pickupEtaS: { type: integer }
        distanceM: { type: integer }
        durationS: { type: integer }
        fareEstimate: { $ref: '#/components/schemas/Amount' }
        amountToPay: { $ref: '#/components/schemas/Amount' }
        amountToCollect: { $ref: '#/components/schemas/Amount' }
        customerRating: { $ref: '#/components/schemas/RatingSummary' }
    OfferList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Offer' } }
        nextCursor: { type: string, nullable: true }
    MessageInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
    Message:
      type: object
      required: [id, jobId, senderId, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        idempotencyKey:
          type: string
          description: Only for the sender, who matches it to a request whose response was lost.
        text: { type: string }
        createdAt: { type: string, format: date-time }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    ShareLink: { type: object, required: [url], properties: { url: { type: string } } }
    UploadedFile:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/FileUrl' }
    RestaurantInput:
      type: object
      required: [name, cuisine, addressText, lat, lng]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        cuisine: { type: string, minLength: 1, maxLength: 60 }
        addressText: { type: string, minLength: 1, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        imageUrl: { $ref: '#/components/schemas/FileUrl' }
    RestaurantUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        cuisine: { type: string, minLength: 1, maxLength: 60 }
        addressText: { type: string, minLength: 1, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isOpen: { type: boolean }
        imageUrl:
          type: string
          maxLength: 200
          nullable: true
          description: A URL from POST /files; null removes the image.
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    Restaurant:
      type: object
      description: distanceM is present when the request has a position, and deliveryFee when that position is also within delivery range.
      required: [id, name, cuisine, addressText, lat, lng, isOpen, suspended, rating]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        cuisine: { type: string }
        imageUrl: { $ref: '#/components/schemas/FileUrl' }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isOpen: { type: boolean }
        suspended: { type: boolean }
        rating: { $ref: '#/components/schemas/RatingSummary' }
        distanceM: { type: integer }
        deliveryFee: { $ref: '#/components/schemas/Amount' }
        matchedDish: { type: string, description: A dish that matched the search text. }
    RestaurantList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Restaurant' } }
        nextCursor: { type: string, nullable: true }
    RestaurantSummary:
      type: object
      description: todayTotal sums the subtotals of today's completed orders.
      required: [todayTotal, todayOrderCount, alerts]
      properties:
        todayTotal: { $ref: '#/components/schemas/Amount' }
        todayOrderCount: { type: integer }
        alerts:
          type: array
          items: { $ref: '#/components/schemas/Job' }
          description: Accepted orders that ended as cancelled or no_driver and were not dismissed.
    MenuCategoryInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
    MenuCategoryUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        sort:
          type: integer
          minimum: 0
          maximum: 10000
          description: Moves the record to this zero-based index among its siblings.
    MenuCategory:
      type: object
      required: [id, restaurantId, name, sort, items]
      properties:
        id: { type: string, format: uuid }
        restaurantId: { type: string, format: uuid }
        name: { type: string }
        sort: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/MenuItem' } }
    MenuItemInput:
      type: object
      required: [name, price, available]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        description: { type: string, maxLength: 500 }
        price:
          type: integer
          format: int64
          minimum: 1
          maximum: 100000000000
          description: Minor units; at least one whole unit.
        available: { type: boolean }
        imageUrl: { $ref: '#/components/schemas/FileUrl' }
    MenuItemUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        description: { type: string, maxLength: 500 }
        price:
          type: integer
          format: int64
          minimum: 1
          maximum: 100000000000
          description: Minor units; at least one whole unit.
        available: { type: boolean }
        categoryId: { type: string, format: uuid }
        sort:
          type: integer
          minimum: 0
          maximum: 10000
          description: Moves the record to this zero-based index among its siblings.
        imageUrl:
          type: string
          maxLength: 200
          nullable: true
          description: A URL from POST /files; null removes the image.
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    MenuItem:
      type: object
      required: [id, categoryId, name, price, available, sort]
      properties:
        id: { type: string, format: uuid }
        categoryId: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        price: { $ref: '#/components/schemas/Amount' }
        available: { type: boolean }
        imageUrl: { $ref: '#/components/schemas/FileUrl' }
        sort: { type: integer }
    Menu:
      type: object
      required: [categories]
      properties:
        categories: { type: array, items: { $ref: '#/components/schemas/MenuCategory' } }
    FleetInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
    Fleet:
      type: object
      required: [id, ownerId, name, createdAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }
    InviteStatus: { type: string, enum: [invited, active, suspended] }
    FleetInviteInput:
      type: object
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
    FleetInviteUpdate:
      type: object
      description: status is active or suspended.
      properties:
        status: { $ref: '#/components/schemas/InviteStatus' }
        vehicleId:
          type: string
          format: uuid
          nullable: true
          description: null unassigns the vehicle.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    FleetInvite:
      type: object
      description: A fleet driver. The fields about the person are absent while the status is invited.
      required: [id, fleetId, fleetName, phone, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        fleetId: { type: string, format: uuid }
        fleetName: { type: string }
        phone: { type: string }
        status: { $ref: '#/components/schemas/InviteStatus' }
        driverProfileId: { type: string, format: uuid }
        name: { type: string }
        activity: { $ref: '#/components/schemas/DriverActivity' }
        lastSeenAt: { type: string, format: date-time }
        lastSeenAgeMs: { type: integer }
        rating: { $ref: '#/components/schemas/RatingSummary' }
        vehicleId: { type: string, format: uuid }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        createdAt: { type: string, format: date-time }
    FleetInviteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FleetInvite' } }
        nextCursor: { type: string, nullable: true }
    FleetPosition:
      type: object
      required: [inviteId, name, activity, lat, lng, ageMs]
      properties:
        inviteId: { type: string, format: uuid }
        name: { type: string }
        plate: { type: string }
        kind: { $ref: '#/components/schemas/DriverKind' }
        activity: { $ref: '#/components/schemas/DriverActivity' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heading: { $ref: '#/components/schemas/Heading' }
        ageMs: { type: integer }
    FleetPositionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FleetPosition' } }
        nextCursor: { type: string, nullable: true }
    DayEarnings:
      type: object
      required: [date, total, tripCount]
      properties:
        date: { type: string, format: date }
        total: { $ref: '#/components/schemas/Amount' }
        tripCount: { type: integer }
    DriverEarnings:
      type: object
      required: [name, total, tripCount]
      properties:
        driverId: { type: string, format: uuid, description: Absent for deleted accounts. }
        name: { type: string }
        total: { $ref: '#/components/schemas/Amount' }
        tripCount: { type: integer }
    Earnings:
      type: object
      required: [from, to, total, tripCount, byDay]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        total: { $ref: '#/components/schemas/Amount' }
        tripCount: { type: integer }
        byDay:
          type: array
          items: { $ref: '#/components/schemas/DayEarnings' }
          description: Every day of the range, oldest first.
    FleetEarnings:
      type: object
      required: [from, to, total, tripCount, byDay, byDriver]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        total: { $ref: '#/components/schemas/Amount' }
        tripCount: { type: integer }
        byDay:
          type: array
          items: { $ref: '#/components/schemas/DayEarnings' }
          description: Every day of the range, oldest first.
        byDriver:
          type: array
          items: { $ref: '#/components/schemas/DriverEarnings' }
          description: Highest total first.
    JobUpdate:
      type: object
      required: [jobId, status]
      properties:
        jobId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/JobStatus' }
    JobReference:
      type: object
      required: [jobId]
      properties:
        jobId: { type: string, format: uuid }
    OfferReference:
      type: object
      required: [id, jobId, expiresInMs]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        expiresInMs: { type: integer }
    DriverUpdate: { type: object, required: [online], properties: { online: { type: boolean } } }
    JobUpdateEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['job:update'] }
        data: { $ref: '#/components/schemas/JobUpdate' }
    OfferNewEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['offer:new'] }
        data: { $ref: '#/components/schemas/OfferReference' }
    OfferExpiredEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['offer:expired'] }
        data: { $ref: '#/components/schemas/OfferReference' }
    DriverPositionEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['driver:position'] }
        data: { $ref: '#/components/schemas/DriverPosition' }
    DriverUpdateEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['driver:update'] }
        data: { $ref: '#/components/schemas/DriverUpdate' }
    OrderNewEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['order:new'] }
        data: { $ref: '#/components/schemas/JobReference' }
    MessageNewEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['message:new'] }
        data: { $ref: '#/components/schemas/JobReference' }
    NotificationNewEvent:
      type: object
      required: [type, data]
      properties:
        type: { type: string, enum: ['notification:new'] }
        data: { $ref: '#/components/schemas/Notification' }
    SocketEvent:
      oneOf:
        - { $ref: '#/components/schemas/JobUpdateEvent' }
        - { $ref: '#/components/schemas/OfferNewEvent' }
        - { $ref: '#/components/schemas/OfferExpiredEvent' }
        - { $ref: '#/components/schemas/DriverPositionEvent' }
        - { $ref: '#/components/schemas/DriverUpdateEvent' }
        - { $ref: '#/components/schemas/OrderNewEvent' }
        - { $ref: '#/components/schemas/MessageNewEvent' }
        - { $ref: '#/components/schemas/NotificationNewEvent' }
