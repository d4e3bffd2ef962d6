import { emptyApi as api } from './emptyApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/healthz` }),
    }),
    probeHealth: build.mutation<ProbeHealthApiResponse, ProbeHealthApiArg>({
      query: () => ({ url: `/healthz`, method: 'HEAD' }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/readyz` }),
    }),
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/ws` }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
      query: () => ({ url: `/auth/refresh`, method: 'POST' }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    requestIdentifierCode: build.mutation<
      RequestIdentifierCodeApiResponse,
      RequestIdentifierCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/me/identifiers/request-code`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    verifyIdentifier: build.mutation<VerifyIdentifierApiResponse, VerifyIdentifierApiArg>({
      query: (queryArg) => ({
        url: `/me/identifiers/verify`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    listSavedAddresses: build.query<ListSavedAddressesApiResponse, ListSavedAddressesApiArg>({
      query: () => ({ url: `/me/addresses` }),
    }),
    createSavedAddress: build.mutation<CreateSavedAddressApiResponse, CreateSavedAddressApiArg>({
      query: (queryArg) => ({
        url: `/me/addresses`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    updateSavedAddress: build.mutation<UpdateSavedAddressApiResponse, UpdateSavedAddressApiArg>({
      query: (queryArg) => ({
        url: `/me/addresses/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.savedAddressInput,
      }),
    }),
    deleteSavedAddress: build.mutation<DeleteSavedAddressApiResponse, DeleteSavedAddressApiArg>({
      query: (queryArg) => ({
        url: `/me/addresses/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    listRecentAddresses: build.query<ListRecentAddressesApiResponse, ListRecentAddressesApiArg>({
      query: () => ({ url: `/me/recent-addresses` }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/me/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markInboxRead: build.mutation<MarkInboxReadApiResponse, MarkInboxReadApiArg>({
      query: () => ({ url: `/me/notifications/read`, method: 'POST' }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notifications/${encodeURIComponent(String(queryArg))}/read`,
        method: 'POST',
      }),
    }),
    getDriverProfile: build.query<GetDriverProfileApiResponse, GetDriverProfileApiArg>({
      query: () => ({ url: `/me/driver` }),
    }),
    registerDriver: build.mutation<RegisterDriverApiResponse, RegisterDriverApiArg>({
      query: (queryArg) => ({
        url: `/me/driver`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    setDriverOnline: build.mutation<SetDriverOnlineApiResponse, SetDriverOnlineApiArg>({
      query: (queryArg) => ({
        url: `/me/driver/online`,
        method: 'PUT',
        body: queryArg,
      }),
    }),
    saveOwnVehicle: build.mutation<SaveOwnVehicleApiResponse, SaveOwnVehicleApiArg>({
      query: (queryArg) => ({
        url: `/me/driver/vehicle`,
        method: 'PUT',
        body: queryArg,
      }),
    }),
    getOwnEarnings: build.query<GetOwnEarningsApiResponse, GetOwnEarningsApiArg>({
      query: (queryArg) => ({
        url: `/me/driver/earnings`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    listOwnTrips: build.query<ListOwnTripsApiResponse, ListOwnTripsApiArg>({
      query: (queryArg) => ({
        url: `/me/driver/trips`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    reportLocation: build.mutation<ReportLocationApiResponse, ReportLocationApiArg>({
      query: (queryArg) => ({
        url: `/me/location`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    listNearbyDrivers: build.query<ListNearbyDriversApiResponse, ListNearbyDriversApiArg>({
      query: (queryArg) => ({
        url: `/drivers/nearby`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    listOwnInvites: build.query<ListOwnInvitesApiResponse, ListOwnInvitesApiArg>({
      query: () => ({ url: `/me/invites` }),
    }),
    joinFleet: build.mutation<JoinFleetApiResponse, JoinFleetApiArg>({
      query: (queryArg) => ({
        url: `/me/invites/${encodeURIComponent(String(queryArg))}/accept`,
        method: 'POST',
      }),
    }),
    leaveFleet: build.mutation<LeaveFleetApiResponse, LeaveFleetApiArg>({
      query: () => ({ url: `/me/driver/fleet`, method: 'DELETE' }),
    }),
    searchAddresses: build.query<SearchAddressesApiResponse, SearchAddressesApiArg>({
      query: (queryArg) => ({
        url: `/geo/search`,
        params: {
          q: queryArg.q,
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    getPinAddress: build.query<GetPinAddressApiResponse, GetPinAddressApiArg>({
      query: (queryArg) => ({
        url: `/geo/reverse`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
      query: (queryArg) => ({
        url: `/geo/route`,
        params: {
          fromLat: queryArg.fromLat,
          fromLng: queryArg.fromLng,
          toLat: queryArg.toLat,
          toLng: queryArg.toLng,
        },
      }),
    }),
    getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
      query: (queryArg) => ({ url: `/quotes`, method: 'POST', body: queryArg }),
    }),
    listJobs: build.query<ListJobsApiResponse, ListJobsApiArg>({
      query: (queryArg) => ({
        url: `/jobs`,
        params: {
          status: queryArg.status,
          role: queryArg.role,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
      query: (queryArg) => ({ url: `/jobs`, method: 'POST', body: queryArg }),
    }),
    getJob: build.query<GetJobApiResponse, GetJobApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    markArrived: build.mutation<MarkArrivedApiResponse, MarkArrivedApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg))}/arrive`,
        method: 'POST',
      }),
    }),
    startRide: build.mutation<StartRideApiResponse, StartRideApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg))}/start`,
        method: 'POST',
      }),
    }),
    pickUpDelivery: build.mutation<PickUpDeliveryApiResponse, PickUpDeliveryApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/pick-up`,
        method: 'POST',
        body: queryArg.pickupRequest,
      }),
    }),
    completeJob: build.mutation<CompleteJobApiResponse, CompleteJobApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/complete`,
        method: 'POST',
        body: queryArg.completionRequest,
      }),
    }),
    cancelJob: build.mutation<CancelJobApiResponse, CancelJobApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
        body: queryArg.cancellationRequest,
      }),
    }),
    withdrawFromJob: build.mutation<WithdrawFromJobApiResponse, WithdrawFromJobApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/withdraw`,
        method: 'POST',
        body: queryArg.withdrawalRequest,
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createMessage: build.mutation<CreateMessageApiResponse, CreateMessageApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/messages`,
        method: 'POST',
        body: queryArg.messageInput,
      }),
    }),
    markMessagesRead: build.mutation<MarkMessagesReadApiResponse, MarkMessagesReadApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg))}/messages/read`,
        method: 'POST',
      }),
    }),
    createRating: build.mutation<CreateRatingApiResponse, CreateRatingApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/ratings`,
        method: 'POST',
        body: queryArg.rating,
      }),
    }),
    createShareLink: build.mutation<CreateShareLinkApiResponse, CreateShareLinkApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg))}/share`,
        method: 'POST',
      }),
    }),
    getSharePage: build.query<GetSharePageApiResponse, GetSharePageApiArg>({
      query: (queryArg) => ({
        url: `/share/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
      query: () => ({ url: `/offers` }),
    }),
    acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg))}/accept`,
        method: 'POST',
      }),
    }),
    declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg))}/decline`,
        method: 'POST',
      }),
    }),
    acceptOrder: build.mutation<AcceptOrderApiResponse, AcceptOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg))}/accept`,
        method: 'POST',
      }),
    }),
    rejectOrder: build.mutation<RejectOrderApiResponse, RejectOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.jobId))}/reject`,
        method: 'POST',
        body: queryArg.rejectionRequest,
      }),
    }),
    markOrderReady: build.mutation<MarkOrderReadyApiResponse, MarkOrderReadyApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg))}/ready`,
        method: 'POST',
      }),
    }),
    dismissOrderAlert: build.mutation<DismissOrderAlertApiResponse, DismissOrderAlertApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg))}/dismiss-alert`,
        method: 'POST',
      }),
    }),
    listRestaurants: build.query<ListRestaurantsApiResponse, ListRestaurantsApiArg>({
      query: (queryArg) => ({
        url: `/restaurants`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          q: queryArg.q,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createRestaurant: build.mutation<CreateRestaurantApiResponse, CreateRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/restaurants`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    getRestaurant: build.query<GetRestaurantApiResponse, GetRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/restaurants/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    updateRestaurant: build.mutation<UpdateRestaurantApiResponse, UpdateRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/restaurants/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.restaurantUpdate,
      }),
    }),
    getRestaurantSummary: build.query<GetRestaurantSummaryApiResponse, GetRestaurantSummaryApiArg>({
      query: (queryArg) => ({
        url: `/restaurants/${encodeURIComponent(String(queryArg))}/summary`,
      }),
    }),
    getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
      query: (queryArg) => ({
        url: `/restaurants/${encodeURIComponent(String(queryArg))}/menu`,
      }),
    }),
    createMenuCategory: build.mutation<CreateMenuCategoryApiResponse, CreateMenuCategoryApiArg>({
      query: (queryArg) => ({
        url: `/restaurants/${encodeURIComponent(String(queryArg.id))}/categories`,
        method: 'POST',
        body: queryArg.menuCategoryInput,
      }),
    }),
    updateMenuCategory: build.mutation<UpdateMenuCategoryApiResponse, UpdateMenuCategoryApiArg>({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.menuCategoryUpdate,
      }),
    }),
    deleteMenuCategory: build.mutation<DeleteMenuCategoryApiResponse, DeleteMenuCategoryApiArg>({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    createMenuItem: build.mutation<CreateMenuItemApiResponse, CreateMenuItemApiArg>({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}/items`,
        method: 'POST',
        body: queryArg.menuItemInput,
      }),
    }),
    updateMenuItem: build.mutation<UpdateMenuItemApiResponse, UpdateMenuItemApiArg>({
      query: (queryArg) => ({
        url: `/menu-items/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.menuItemUpdate,
      }),
    }),
    deleteMenuItem: build.mutation<DeleteMenuItemApiResponse, DeleteMenuItemApiArg>({
      query: (queryArg) => ({
        url: `/menu-items/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    createFleet: build.mutation<CreateFleetApiResponse, CreateFleetApiArg>({
      query: (queryArg) => ({ url: `/fleets`, method: 'POST', body: queryArg }),
    }),
    getFleet: build.query<GetFleetApiResponse, GetFleetApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    updateFleet: build.mutation<UpdateFleetApiResponse, UpdateFleetApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.fleetInput,
      }),
    }),
    listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/vehicles`,
        params: {
          q: queryArg.q,
          filter: queryArg.filter,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createVehicle: build.mutation<CreateVehicleApiResponse, CreateVehicleApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/vehicles`,
        method: 'POST',
        body: queryArg.vehicleInput,
      }),
    }),
    getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    updateVehicle: build.mutation<UpdateVehicleApiResponse, UpdateVehicleApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.vehicleUpdate,
      }),
    }),
    deleteVehicle: build.mutation<DeleteVehicleApiResponse, DeleteVehicleApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    listFleetDrivers: build.query<ListFleetDriversApiResponse, ListFleetDriversApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/drivers`,
        params: {
          q: queryArg.q,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    inviteFleetDriver: build.mutation<InviteFleetDriverApiResponse, InviteFleetDriverApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/drivers`,
        method: 'POST',
        body: queryArg.fleetInviteInput,
      }),
    }),
    getFleetDriver: build.query<GetFleetDriverApiResponse, GetFleetDriverApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/drivers/${encodeURIComponent(String(queryArg.inviteId))}`,
      }),
    }),
    updateFleetDriver: build.mutation<UpdateFleetDriverApiResponse, UpdateFleetDriverApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/drivers/${encodeURIComponent(String(queryArg.inviteId))}`,
        method: 'PATCH',
        body: queryArg.fleetInviteUpdate,
      }),
    }),
    removeFleetDriver: build.mutation<RemoveFleetDriverApiResponse, RemoveFleetDriverApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/drivers/${encodeURIComponent(String(queryArg.inviteId))}`,
        method: 'DELETE',
      }),
    }),
    listFleetPositions: build.query<ListFleetPositionsApiResponse, ListFleetPositionsApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg))}/positions`,
      }),
    }),
    listFleetTrips: build.query<ListFleetTripsApiResponse, ListFleetTripsApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/trips`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          driverId: queryArg.driverId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    exportFleetTrips: build.query<ExportFleetTripsApiResponse, ExportFleetTripsApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/trips.csv`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          driverId: queryArg.driverId,
        },
      }),
    }),
    getFleetEarnings: build.query<GetFleetEarningsApiResponse, GetFleetEarningsApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/earnings`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          driverId: queryArg.driverId,
        },
      }),
    }),
    exportFleetEarnings: build.query<ExportFleetEarningsApiResponse, ExportFleetEarningsApiArg>({
      query: (queryArg) => ({
        url: `/fleets/${encodeURIComponent(String(queryArg.id))}/earnings.csv`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          driverId: queryArg.driverId,
        },
      }),
    }),
    uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
      query: (queryArg) => ({ url: `/files`, method: 'POST', body: queryArg }),
    }),
    getFile: build.query<GetFileApiResponse, GetFileApiArg>({
      query: (queryArg) => ({
        url: `/files/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type ProbeHealthApiResponse = unknown;
export type ProbeHealthApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type GetConfigApiResponse = /** status 200 OK */ Config;
export type GetConfigApiArg = void;
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = CodeRequest;
export type VerifySignInCodeApiResponse = /** status 200 OK */ Session;
export type VerifySignInCodeApiArg = CodeVerification;
export type RefreshSessionApiResponse = /** status 200 OK */ Session;
export type RefreshSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ Profile;
export type UpdateProfileApiArg = ProfileUpdate;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type RequestIdentifierCodeApiResponse = unknown;
export type RequestIdentifierCodeApiArg = CodeRequest;
export type VerifyIdentifierApiResponse = /** status 200 OK */ Profile;
export type VerifyIdentifierApiArg = CodeVerification;
export type ListSavedAddressesApiResponse = /** status 200 OK */ SavedAddressList;
export type ListSavedAddressesApiArg = void;
export type CreateSavedAddressApiResponse = /** status 201 Created */ SavedAddress;
export type CreateSavedAddressApiArg = SavedAddressInput;
export type UpdateSavedAddressApiResponse = /** status 200 OK */ SavedAddress;
export type UpdateSavedAddressApiArg = {
  id: string;
  savedAddressInput: SavedAddressInput;
};
export type DeleteSavedAddressApiResponse = unknown;
export type DeleteSavedAddressApiArg = string;
export type ListRecentAddressesApiResponse = /** status 200 OK */ AddressList;
export type ListRecentAddressesApiArg = void;
export type ListNotificationsApiResponse = /** status 200 OK */ NotificationList;
export type ListNotificationsApiArg = {
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type MarkInboxReadApiResponse = unknown;
export type MarkInboxReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = string;
export type GetDriverProfileApiResponse = /** status 200 OK */ DriverProfile;
export type GetDriverProfileApiArg = void;
export type RegisterDriverApiResponse = /** status 201 Created */ DriverProfile;
export type RegisterDriverApiArg = DriverRegistration;
export type SetDriverOnlineApiResponse = /** status 200 OK */ DriverProfile;
export type SetDriverOnlineApiArg = OnlineUpdate;
export type SaveOwnVehicleApiResponse = /** status 200 OK */ DriverProfile;
export type SaveOwnVehicleApiArg = VehicleInput;
export type GetOwnEarningsApiResponse = /** status 200 OK */ Earnings;
export type GetOwnEarningsApiArg = {
  /** First day in the host's time zone; six days before `to` by default. A range spans at most 366 days. */
  from?: string;
  /** Last day, inclusive; by default today, or `from` if that is later. */
  to?: string;
};
export type ListOwnTripsApiResponse = /** status 200 OK */ JobList;
export type ListOwnTripsApiArg = {
  /** First day in the host's time zone; six days before `to` by default. A range spans at most 366 days. */
  from?: string;
  /** Last day, inclusive; by default today, or `from` if that is later. */
  to?: string;
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type ReportLocationApiResponse = unknown;
export type ReportLocationApiArg = Position;
export type ListNearbyDriversApiResponse = /** status 200 OK */ PositionList;
export type ListNearbyDriversApiArg = {
  lat: Latitude;
  lng: Longitude;
};
export type ListOwnInvitesApiResponse = /** status 200 OK */ FleetInviteList;
export type ListOwnInvitesApiArg = void;
export type JoinFleetApiResponse = /** status 200 OK */ DriverProfile;
export type JoinFleetApiArg = string;
export type LeaveFleetApiResponse = /** status 200 OK */ DriverProfile;
export type LeaveFleetApiArg = void;
export type SearchAddressesApiResponse = /** status 200 OK */ AddressList;
export type SearchAddressesApiArg = {
  q: string;
  lat?: Latitude;
  lng?: Longitude;
};
export type GetPinAddressApiResponse = /** status 200 OK */ PinAddress;
export type GetPinAddressApiArg = {
  lat: Latitude;
  lng: Longitude;
};
export type GetRouteApiResponse = /** status 200 OK */ Route;
export type GetRouteApiArg = {
  fromLat: Latitude;
  fromLng: Longitude;
  toLat: Latitude;
  toLng: Longitude;
};
export type GetQuoteApiResponse = /** status 200 OK */ Quote;
export type GetQuoteApiArg = QuoteRequest;
export type ListJobsApiResponse = /** status 200 OK */ JobList;
export type ListJobsApiArg = {
  /** All jobs when absent. */
  status?: JobFilter;
  /** customer by default. */
  role?: Role;
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type CreateJobApiResponse = /** status 201 Created */ Job;
export type CreateJobApiArg = JobRequest;
export type GetJobApiResponse = /** status 200 OK */ Job;
export type GetJobApiArg = string;
export type MarkArrivedApiResponse = /** status 200 OK */ Job;
export type MarkArrivedApiArg = string;
export type StartRideApiResponse = /** status 200 OK */ Job;
export type StartRideApiArg = string;
export type PickUpDeliveryApiResponse = /** status 200 OK */ Job;
export type PickUpDeliveryApiArg = {
  id: string;
  pickupRequest: PickupRequest;
};
export type CompleteJobApiResponse = /** status 200 OK */ Job;
export type CompleteJobApiArg = {
  id: string;
  completionRequest: CompletionRequest;
};
export type CancelJobApiResponse = /** status 200 OK */ Job;
export type CancelJobApiArg = {
  id: string;
  cancellationRequest: CancellationRequest;
};
export type WithdrawFromJobApiResponse = /** status 200 OK */ Job;
export type WithdrawFromJobApiArg = {
  id: string;
  withdrawalRequest: WithdrawalRequest;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessageList;
export type ListMessagesApiArg = {
  id: string;
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type CreateMessageApiResponse = /** status 201 Created */ Message;
export type CreateMessageApiArg = {
  id: string;
  messageInput: MessageInput;
};
export type MarkMessagesReadApiResponse = unknown;
export type MarkMessagesReadApiArg = string;
export type CreateRatingApiResponse = /** status 201 Created */ Rating;
export type CreateRatingApiArg = {
  id: string;
  rating: Rating;
};
export type CreateShareLinkApiResponse = /** status 201 Created */ ShareLink;
export type CreateShareLinkApiArg = string;
export type GetSharePageApiResponse = /** status 200 OK */ string;
export type GetSharePageApiArg = string;
export type ListOffersApiResponse = /** status 200 OK */ OfferList;
export type ListOffersApiArg = void;
export type AcceptOfferApiResponse = /** status 200 OK */ Job;
export type AcceptOfferApiArg = string;
export type DeclineOfferApiResponse = unknown;
export type DeclineOfferApiArg = string;
export type AcceptOrderApiResponse = /** status 200 OK */ Job;
export type AcceptOrderApiArg = string;
export type RejectOrderApiResponse = /** status 200 OK */ Job;
export type RejectOrderApiArg = {
  jobId: string;
  rejectionRequest: RejectionRequest;
};
export type MarkOrderReadyApiResponse = /** status 200 OK */ Job;
export type MarkOrderReadyApiArg = string;
export type DismissOrderAlertApiResponse = /** status 200 OK */ Job;
export type DismissOrderAlertApiArg = string;
export type ListRestaurantsApiResponse = /** status 200 OK */ RestaurantList;
export type ListRestaurantsApiArg = {
  lat: Latitude;
  lng: Longitude;
  q?: string;
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type CreateRestaurantApiResponse = /** status 201 Created */ Restaurant;
export type CreateRestaurantApiArg = RestaurantInput;
export type GetRestaurantApiResponse = /** status 200 OK */ Restaurant;
export type GetRestaurantApiArg = {
  id: string;
  lat?: Latitude;
  lng?: Longitude;
};
export type UpdateRestaurantApiResponse = /** status 200 OK */ Restaurant;
export type UpdateRestaurantApiArg = {
  id: string;
  restaurantUpdate: RestaurantUpdate;
};
export type GetRestaurantSummaryApiResponse = /** status 200 OK */ RestaurantSummary;
export type GetRestaurantSummaryApiArg = string;
export type GetMenuApiResponse = /** status 200 OK */ Menu;
export type GetMenuApiArg = string;
export type CreateMenuCategoryApiResponse = /** status 201 Created */ MenuCategory;
export type CreateMenuCategoryApiArg = {
  id: string;
  menuCategoryInput: MenuCategoryInput;
};
export type UpdateMenuCategoryApiResponse = /** status 200 OK */ MenuCategory;
export type UpdateMenuCategoryApiArg = {
  id: string;
  menuCategoryUpdate: MenuCategoryUpdate;
};
export type DeleteMenuCategoryApiResponse = unknown;
export type DeleteMenuCategoryApiArg = string;
export type CreateMenuItemApiResponse = /** status 201 Created */ MenuItem;
export type CreateMenuItemApiArg = {
  id: string;
  menuItemInput: MenuItemInput;
};
export type UpdateMenuItemApiResponse = /** status 200 OK */ MenuItem;
export type UpdateMenuItemApiArg = {
  id: string;
  menuItemUpdate: MenuItemUpdate;
};
export type DeleteMenuItemApiResponse = unknown;
export type DeleteMenuItemApiArg = string;
export type CreateFleetApiResponse = /** status 201 Created */ Fleet;
export type CreateFleetApiArg = FleetInput;
export type GetFleetApiResponse = /** status 200 OK */ Fleet;
export type GetFleetApiArg = string;
export type UpdateFleetApiResponse = /** status 200 OK */ Fleet;
export type UpdateFleetApiArg = {
  id: string;
  fleetInput: FleetInput;
};
export type ListVehiclesApiResponse = /** status 200 OK */ VehicleList;
export type ListVehiclesApiArg = {
  id: string;
  q?: string;
  filter?: VehicleFilter;
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type CreateVehicleApiResponse = /** status 201 Created */ Vehicle;
export type CreateVehicleApiArg = {
  id: string;
  vehicleInput: VehicleInput;
};
export type GetVehicleApiResponse = /** status 200 OK */ Vehicle;
export type GetVehicleApiArg = string;
export type UpdateVehicleApiResponse = /** status 200 OK */ Vehicle;
export type UpdateVehicleApiArg = {
  id: string;
  vehicleUpdate: VehicleUpdate;
};
export type DeleteVehicleApiResponse = unknown;
export type DeleteVehicleApiArg = string;
export type ListFleetDriversApiResponse = /** status 200 OK */ FleetInviteList;
export type ListFleetDriversApiArg = {
  id: string;
  q?: string;
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type InviteFleetDriverApiResponse = /** status 201 Created */ FleetInvite;
export type InviteFleetDriverApiArg = {
  id: string;
  fleetInviteInput: FleetInviteInput;
};
export type GetFleetDriverApiResponse = /** status 200 OK */ FleetInvite;
export type GetFleetDriverApiArg = {
  id: string;
  inviteId: string;
};
export type UpdateFleetDriverApiResponse = /** status 200 OK */ FleetInvite;
export type UpdateFleetDriverApiArg = {
  id: string;
  inviteId: string;
  fleetInviteUpdate: FleetInviteUpdate;
};
export type RemoveFleetDriverApiResponse = unknown;
export type RemoveFleetDriverApiArg = {
  id: string;
  inviteId: string;
};
export type ListFleetPositionsApiResponse = /** status 200 OK */ FleetPositionList;
export type ListFleetPositionsApiArg = string;
export type ListFleetTripsApiResponse = /** status 200 OK */ JobList;
export type ListFleetTripsApiArg = {
  id: string;
  /** First day in the host's time zone; six days before `to` by default. A range spans at most 366 days. */
  from?: string;
  /** Last day, inclusive; by default today, or `from` if that is later. */
  to?: string;
  /** A driver's profile id. */
  driverId?: string;
  /** nextCursor of the previous page. */
  cursor?: string;
  /** Page size; 30 by default. */
  limit?: number;
};
export type ExportFleetTripsApiResponse = /** status 200 OK */ string;
export type ExportFleetTripsApiArg = {
  id: string;
  /** First day in the host's time zone; six days before `to` by default. A range spans at most 366 days. */
  from?: string;
  /** Last day, inclusive; by default today, or `from` if that is later. */
  to?: string;
  /** A driver's profile id. */
  driverId?: string;
};
export type GetFleetEarningsApiResponse = /** status 200 OK */ FleetEarnings;
export type GetFleetEarningsApiArg = {
  id: string;
  /** First day in the host's time zone; six days before `to` by default. A range spans at most 366 days. */
  from?: string;
  /** Last day, inclusive; by default today, or `from` if that is later. */
  to?: string;
  /** A driver's profile id. */
  driverId?: string;
};
export type ExportFleetEarningsApiResponse = /** status 200 OK */ string;
export type ExportFleetEarningsApiArg = {
  id: string;
  /** First day in the host's time zone; six days before `to` by default. A range spans at most 366 days. */
  from?: string;
  /** Last day, inclusive; by default today, or `from` if that is later. */
  to?: string;
  /** A driver's profile id. */
  driverId?: string;
};
export type UploadFileApiResponse = /** status 201 Created */ UploadedFile;
export type UploadFileApiArg = {
  file: Blob;
};
export type GetFileApiResponse = /** status 200 OK */ Blob;
export type GetFileApiArg = string;
export type Amount = number;
export type ErrorDetails = {
  /** Dotted path of the request field that the error concerns. */
  field?: string;
  /** Unavailable or deleted items. */
  menuItemIds?: string[];
  total?: Amount;
  fee?: Amount;
  remainingAttemptCount?: number;
  retryAfterS?: number;
};
export type Error = {
  /** Stable snake_case identifier. */
  code: string;
  /** User text in the language of Accept-Language. */
  message: string;
  details?: ErrorDetails;
};
export type Latitude = number;
export type Longitude = number;
export type Point = {
  lat: Latitude;
  lng: Longitude;
};
export type SignInMethod = 'phone' | 'email';
export type Config = {
  /** ISO 4217 code. */
  currency: string;
  currencySymbol: string;
  currencyDecimals: number;
  timeZone: string;
  phoneRegion: string;
  mapCenter: Point;
  supportContact: string;
  signInMethods: SignInMethod[];
};
export type JobStatus =
  | 'placed'
  | 'requested'
  | 'accepted'
  | 'arrived'
  | 'in_progress'
  | 'picked_up'
  | 'completed'
  | 'cancelled'
  | 'no_driver';
export type JobUpdate = {
  jobId: string;
  status: JobStatus;
};
export type JobUpdateEvent = {
  type: 'job:update';
  data: JobUpdate;
};
export type OfferReference = {
  id: string;
  jobId: string;
  expiresInMs: number;
};
export type OfferNewEvent = {
  type: 'offer:new';
  data: OfferReference;
};
export type OfferExpiredEvent = {
  type: 'offer:expired';
  data: OfferReference;
};
export type Heading = number;
export type DriverPosition = {
  jobId: string;
  lat: Latitude;
  lng: Longitude;
  heading?: Heading;
  /** Age of the report when the server sent it. */
  ageMs: number;
  /** Time to the next stop: the pickup while accepted, the drop-off once under way. */
  etaS?: number;
};
export type DriverPositionEvent = {
  type: 'driver:position';
  data: DriverPosition;
};
export type DriverUpdate = {
  online: boolean;
};
export type DriverUpdateEvent = {
  type: 'driver:update';
  data: DriverUpdate;
};
export type JobReference = {
  jobId: string;
};
export type OrderNewEvent = {
  type: 'order:new';
  data: JobReference;
};
export type MessageNewEvent = {
  type: 'message:new';
  data: JobReference;
};
export type NotificationCategory =
  'job' | 'offer' | 'order' | 'message' | 'invite' | 'fleet' | 'vehicle' | 'account';
export type Notification = {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  jobId?: string;
  inviteId?: string;
  vehicleId?: string;
  read: boolean;
  createdAt: string;
};
export type NotificationNewEvent = {
  type: 'notification:new';
  data: Notification;
};
export type SocketEvent =
  | JobUpdateEvent
  | OfferNewEvent
  | OfferExpiredEvent
  | DriverPositionEvent
  | DriverUpdateEvent
  | OrderNewEvent
  | MessageNewEvent
  | NotificationNewEvent;
export type Phone = string;
export type Email = string;
export type CodeRequest = {
  phone?: Phone;
  email?: Email;
};
export type Role = 'customer' | 'driver' | 'partner' | 'restaurant' | 'fleet';
export type Language = 'en' | 'es';
export type Profile = {
  id: string;
  /** Empty until the user sets it. */
  name: string;
  phone?: string;
  email?: string;
  /** Whether phone equals the verified phone. */
  phoneVerified: boolean;
  /** Whether email equals the verified e-mail address. */
  emailVerified: boolean;
  roles: Role[];
  language: Language;
  notificationsEnabled: boolean;
  /** The restaurant that the account owns. */
  restaurantId?: string;
  /** The fleet that the account owns. */
  fleetId?: string;
  createdAt: string;
};
export type Session = {
  token: string;
  profile: Profile;
};
export type CodeVerification = {
  phone?: Phone;
  email?: Email;
  code: string;
};
export type ProfileUpdate = {
  name?: string;
  phone?: Phone;
  /** An empty string removes the contact address. */
  email?: string;
  language?: Language;
  notificationsEnabled?: boolean;
};
export type SavedAddress = {
  id: string;
  label: string;
  text: string;
  lat: Latitude;
  lng: Longitude;
};
export type SavedAddressList = {
  items: SavedAddress[];
  nextCursor: string | null;
};
export type SavedAddressInput = {
  label: string;
  text: string;
  lat: Latitude;
  lng: Longitude;
};
export type Address = {
  text: string;
  /** A second line, such as a landmark's street address. */
  detail?: string;
  lat: Latitude;
  lng: Longitude;
  /** Distance from the position sent with a search. */
  distanceM?: number;
};
export type AddressList = {
  items: Address[];
  nextCursor: string | null;
};
export type NotificationList = {
  items: Notification[];
  nextCursor: string | null;
  unreadCount: number;
};
export type DriverKind = 'driver' | 'partner';
export type DriverStatus = 'pending' | 'active' | 'suspended';
export type DriverRestriction =
  'suspended_by_host' | 'suspended_by_fleet' | 'no_vehicle' | 'document_expired';
export type RideClass = 'economy' | 'comfort' | 'xl' | 'bike';
export type DocumentStatus = 'none' | 'valid' | 'expiring' | 'expired';
export type DriverActivity = 'offline' | 'online' | 'on_job';
export type VehicleDriver = {
  inviteId: string;
  /** Absent until the driver has joined. */
  driverProfileId?: string;
  name: string;
  activity: DriverActivity;
};
export type Vehicle = {
  id: string;
  fleetId?: string;
  ownerId: string;
  plate: string;
  make: string;
  model: string;
  seats: number;
  rideClass: RideClass;
  docExpiry?: string;
  docStatus: DocumentStatus;
  /** Days from today in the host's time zone; negative once expired. */
  docExpiresInDays?: number;
  /** False once the document has expired. */
  active: boolean;
  driver?: VehicleDriver;
};
export type RatingSummary = {
  /** Absent when count is 0. */
  average?: number;
  count: number;
};
export type DriverProfile = {
  profileId: string;
  kind: DriverKind;
  status: DriverStatus;
  online: boolean;
  /** Whether the caller's device is the one that last went online. */
  reportingDevice: boolean;
  restriction?: DriverRestriction;
  fleetId?: string;
  fleetName?: string;
  vehicleId?: string;
  vehicle?: Vehicle;
  ownVehicle?: Vehicle;
  activeJobId?: string;
  lastLat?: Latitude;
  lastLng?: Longitude;
  lastSeenAt?: string;
  rating: RatingSummary;
};
export type VehicleInput = {
  /** 2 to 12 characters after trimming. */
  plate: string;
  make: string;
  model: string;
  seats: number;
  rideClass: RideClass;
  docExpiry?: string;
};
export type DriverRegistration = {
  kind: DriverKind;
  vehicle?: VehicleInput;
};
export type OnlineUpdate = {
  online: boolean;
  kind?: DriverKind;
  lat?: Latitude;
  lng?: Longitude;
};
export type DayEarnings = {
  date: string;
  total: Amount;
  tripCount: number;
};
export type Earnings = {
  from: string;
  to: string;
  total: Amount;
  tripCount: number;
  /** Every day of the range, oldest first. */
  byDay: DayEarnings[];
};
export type JobType = 'ride' | 'parcel' | 'food';
export type CancelCause =
  'customer' | 'driver' | 'no_show' | 'restaurant' | 'restaurant_timeout' | 'inactivity' | 'host';
export type JobParty = {
  /** Empty after account deletion. */
  name: string;
  /** Present only while the job is active. */
  phone?: string;
  rating: RatingSummary;
  /** A driver's completed jobs. */
  tripCount?: number;
};
export type JobVehicle = {
  plate: string;
  make: string;
  model: string;
  rideClass: RideClass;
};
export type ItemType = 'document' | 'package' | 'groceries' | 'other';
export type ParcelSize = 'S' | 'M' | 'L';
export type FileUrl = string;
export type ParcelDetail = {
  itemType: ItemType;
  size: ParcelSize;
  recipientName: string;
  /** Only the customer sees it after the job has ended. */
  recipientPhone?: string;
  note?: string;
  pickupPhotoUrl?: FileUrl;
};
export type RestaurantStatus = 'placed' | 'accepted' | 'rejected' | 'ready';
export type OrderLine = {
  menuItemId: string;
  nameSnapshot: string;
  priceSnapshot: Amount;
  qty: number;
};
export type FoodOrder = {
  restaurantId: string;
  restaurantName: string;
  restaurantImageUrl?: FileUrl;
  pickupPhotoUrl?: FileUrl;
  restaurantStatus: RestaurantStatus;
  /** Time left for the restaurant to accept, while the status is placed. */
  acceptWithinMs?: number;
  lines: OrderLine[];
  note?: string;
  subtotal: Amount;
  deliveryFee: Amount;
  total: Amount;
};
export type JobEvent = {
  id: string;
  status: JobStatus;
  at: string;
};
export type JobAction =
  | 'cancel'
  | 'arrive'
  | 'start'
  | 'pick_up'
  | 'complete'
  | 'withdraw'
  | 'report_no_show'
  | 'accept_order'
  | 'reject_order'
  | 'mark_ready'
  | 'dismiss_alert'
  | 'read_messages'
  | 'send_message'
  | 'share'
  | 'rate_driver'
  | 'rate_restaurant'
  | 'rate_customer';
export type RatingTarget = 'driver' | 'restaurant' | 'customer';
export type Rating = {
  target: RatingTarget;
  stars: number;
  comment?: string;
};
export type Job = {
  id: string;
  /** Short code that people quote, such as K7Q2. Not unique. */
  reference: string;
  type: JobType;
  status: JobStatus;
  /** False once the status is final. */
  active: boolean;
  viewerRole: Role;
  customerId?: string;
  driverId?: string;
  /** Address texts are empty, and coordinates 0, after the account that supplied them is deleted. */
  pickupText: string;
  pickupLat: Latitude;
  pickupLng: Longitude;
  dropText: string;
  dropLat: Latitude;
  dropLng: Longitude;
  rideClass?: RideClass;
  distanceM: number;
  durationS: number;
  /** Present only when the fare was recomputed at completion. */
  finalDistanceM?: number;
  fareEstimate: Amount;
  fareFinal?: Amount;
  total: Amount;
  cancellationFee: Amount;
  pendingCancellationFee: Amount;
  cancelCause?: CancelCause;
  cancelReason?: string;
  /** Sent to the customer only. */
  dropCode?: string;
  /** For deliveries; 0 means that completion is blocked. */
  remainingDropCodeAttemptCount?: number;
  /** While arrived: time until the driver may report a no-show. */
  noShowInMs?: number;
  customer?: JobParty;
  driver?: JobParty;
  vehicle?: JobVehicle;
  driverPosition?: DriverPosition;
  parcel?: ParcelDetail;
  food?: FoodOrder;
  events: JobEvent[];
  allowedActions: JobAction[];
  /** Ratings that the caller gave. */
  ratings: Rating[];
  unreadMessageCount: number;
  createdAt: string;
  updatedAt: string;
  completedAt?: string;
};
export type JobList = {
  items: Job[];
  nextCursor: string | null;
};
export type Position = {
  lat: Latitude;
  lng: Longitude;
  heading?: Heading;
};
export type PositionList = {
  items: Position[];
  nextCursor: string | null;
};
export type InviteStatus = 'invited' | 'active' | 'suspended';
export type FleetInvite = {
  id: string;
  fleetId: string;
  fleetName: string;
  phone: string;
  status: InviteStatus;
  driverProfileId?: string;
  name?: string;
  activity?: DriverActivity;
  lastSeenAt?: string;
  lastSeenAgeMs?: number;
  rating?: RatingSummary;
  vehicleId?: string;
  vehicle?: Vehicle;
  createdAt: string;
};
export type FleetInviteList = {
  items: FleetInvite[];
  nextCursor: string | null;
};
export type PinAddress = {
  text: string;
  lat: Latitude;
  lng: Longitude;
  /** False when no known address is within 200 m; text is then "Pinned location". */
  matched: boolean;
};
export type Route = {
  distanceM: number;
  durationS: number;
  points: Point[];
};
export type QuoteOption = {
  rideClass?: RideClass;
  seats?: number;
  fareEstimate: Amount;
  total: Amount;
  /** Absent when no eligible driver is nearby. */
  pickupEtaS?: number;
};
export type FoodQuote = {
  lines: OrderLine[];
  subtotal: Amount;
  deliveryFee: Amount;
  total: Amount;
};
export type Quote = {
  distanceM: number;
  durationS: number;
  /** The route line. */
  points: Point[];
  options: QuoteOption[];
  food?: FoodQuote;
};
export type ParcelQuoteInput = {
  size: ParcelSize;
};
export type OrderLineInput = {
  menuItemId: string;
  qty: number;
};
export type FoodInput = {
  restaurantId: string;
  lines: OrderLineInput[];
  note?: string;
};
export type QuoteRequest = {
  type: JobType;
  pickupLat?: Latitude;
  pickupLng?: Longitude;
  dropLat: Latitude;
  dropLng: Longitude;
  rideClass?: RideClass;
  parcel?: ParcelQuoteInput;
  food?: FoodInput;
};
export type JobFilter = 'active' | 'past';
export type ParcelInput = {
  itemType: ItemType;
  size: ParcelSize;
  recipientName: string;
  recipientPhone: Phone;
  note?: string;
};
export type JobRequest = {
  type: JobType;
  pickupText?: string;
  pickupLat?: Latitude;
  pickupLng?: Longitude;
  dropText: string;
  dropLat: Latitude;
  dropLng: Longitude;
  expectedTotal?: Amount;
  rideClass?: RideClass;
  parcel?: ParcelInput;
  food?: FoodInput;
};
export type PickupRequest = {
  pickupPhotoUrl?: FileUrl;
};
export type CompletionRequest = {
  dropCode?: string;
  lat?: Latitude;
  lng?: Longitude;
};
export type CancellationRequest = {
  reason?: string;
  expectedFee?: Amount;
};
export type WithdrawalRequest = {
  reason?: string;
  noShow?: boolean;
};
export type Message = {
  id: string;
  jobId: string;
  senderId: string;
  /** Only for the sender, who matches it to a request whose response was lost. */
  idempotencyKey?: string;
  text: string;
  createdAt: string;
};
export type MessageList = {
  items: Message[];
  nextCursor: string | null;
};
export type MessageInput = {
  text: string;
};
export type ShareLink = {
  url: string;
};
export type Offer = {
  id: string;
  jobId: string;
  expiresInMs: number;
  /** The full duration of an offer. */
  timeoutMs: number;
  type: JobType;
  rideClass?: RideClass;
  itemType?: ItemType;
  size?: ParcelSize;
  pickupText: string;
  pickupLat: Latitude;
  pickupLng: Longitude;
  dropText: string;
  dropLat: Latitude;
  dropLng: Longitude;
  pickupDistanceM: number;
  pickupEtaS: number;
  distanceM: number;
  durationS: number;
  fareEstimate: Amount;
  amountToPay: Amount;
  amountToCollect: Amount;
  customerRating: RatingSummary;
};
export type OfferList = {
  items: Offer[];
  nextCursor: string | null;
};
export type RejectionRequest = {
  reason?: string;
};
export type Restaurant = {
  id: string;
  name: string;
  cuisine: string;
  imageUrl?: FileUrl;
  addressText: string;
  lat: Latitude;
  lng: Longitude;
  isOpen: boolean;
  suspended: boolean;
  rating: RatingSummary;
  distanceM?: number;
  deliveryFee?: Amount;
  /** A dish that matched the search text. */
  matchedDish?: string;
};
export type RestaurantList = {
  items: Restaurant[];
  nextCursor: string | null;
};
export type RestaurantInput = {
  name: string;
  cuisine: string;
  addressText: string;
  lat: Latitude;
  lng: Longitude;
  imageUrl?: FileUrl;
};
export type RestaurantUpdate = {
  name?: string;
  cuisine?: string;
  addressText?: string;
  lat?: Latitude;
  lng?: Longitude;
  isOpen?: boolean;
  /** A URL from POST /files; null removes the image. */
  imageUrl?: string | null;
};
export type RestaurantSummary = {
  todayTotal: Amount;
  todayOrderCount: number;
  /** Accepted orders that ended as cancelled or no_driver and were not dismissed. */
  alerts: Job[];
};
export type MenuItem = {
  id: string;
  categoryId: string;
  name: string;
  description?: string;
  price: Amount;
  available: boolean;
  imageUrl?: FileUrl;
  sort: number;
};
export type MenuCategory = {
  id: string;
  restaurantId: string;
  name: string;
  sort: number;
  items: MenuItem[];
};
export type Menu = {
  categories: MenuCategory[];
};
export type MenuCategoryInput = {
  name: string;
};
export type MenuCategoryUpdate = {
  name?: string;
  /** Moves the record to this zero-based index among its siblings. */
  sort?: number;
};
export type MenuItemInput = {
  name: string;
  description?: string;
  /** Minor units; at least one whole unit. */
  price: number;
  available: boolean;
  imageUrl?: FileUrl;
};
export type MenuItemUpdate = {
  name?: string;
  description?: string;
  /** Minor units; at least one whole unit. */
  price?: number;
  available?: boolean;
  categoryId?: string;
  /** Moves the record to this zero-based index among its siblings. */
  sort?: number;
  /** A URL from POST /files; null removes the image. */
  imageUrl?: string | null;
};
export type Fleet = {
  id: string;
  ownerId: string;
  name: string;
  createdAt: string;
};
export type FleetInput = {
  name: string;
};
export type VehicleCounts = {
  all: number;
  unassigned: number;
  expiring: number;
};
export type VehicleList = {
  items: Vehicle[];
  nextCursor: string | null;
  counts: VehicleCounts;
};
export type VehicleFilter = 'all' | 'unassigned' | 'expiring';
export type VehicleUpdate = {
  /** 2 to 12 characters after trimming. */
  plate?: string;
  make?: string;
  model?: string;
  seats?: number;
  rideClass?: RideClass;
  /** null removes the date. */
  docExpiry?: string | null;
};
export type FleetInviteInput = {
  phone: Phone;
};
export type FleetInviteUpdate = {
  status?: InviteStatus;
  /** null unassigns the vehicle. */
  vehicleId?: string | null;
};
export type FleetPosition = {
  inviteId: string;
  name: string;
  plate?: string;
  kind?: DriverKind;
  activity: DriverActivity;
  lat: Latitude;
  lng: Longitude;
  heading?: Heading;
  ageMs: number;
};
export type FleetPositionList = {
  items: FleetPosition[];
  nextCursor: string | null;
};
export type DriverEarnings = {
  /** Absent for deleted accounts. */
  driverId?: string;
  name: string;
  total: Amount;
  tripCount: number;
};
export type FleetEarnings = {
  from: string;
  to: string;
  total: Amount;
  tripCount: number;
  /** Every day of the range, oldest first. */
  byDay: DayEarnings[];
  /** Highest total first. */
  byDriver: DriverEarnings[];
};
export type UploadedFile = {
  url: FileUrl;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useProbeHealthMutation,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useGetConfigQuery,
  useLazyGetConfigQuery,
  useOpenSocketQuery,
  useLazyOpenSocketQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useRequestIdentifierCodeMutation,
  useVerifyIdentifierMutation,
  useListSavedAddressesQuery,
  useLazyListSavedAddressesQuery,
  useCreateSavedAddressMutation,
  useUpdateSavedAddressMutation,
  useDeleteSavedAddressMutation,
  useListRecentAddressesQuery,
  useLazyListRecentAddressesQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkInboxReadMutation,
  useMarkNotificationReadMutation,
  useGetDriverProfileQuery,
  useLazyGetDriverProfileQuery,
  useRegisterDriverMutation,
  useSetDriverOnlineMutation,
  useSaveOwnVehicleMutation,
  useGetOwnEarningsQuery,
  useLazyGetOwnEarningsQuery,
  useListOwnTripsQuery,
  useLazyListOwnTripsQuery,
  useReportLocationMutation,
  useListNearbyDriversQuery,
  useLazyListNearbyDriversQuery,
  useListOwnInvitesQuery,
  useLazyListOwnInvitesQuery,
  useJoinFleetMutation,
  useLeaveFleetMutation,
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useGetPinAddressQuery,
  useLazyGetPinAddressQuery,
  useGetRouteQuery,
  useLazyGetRouteQuery,
  useGetQuoteQuery,
  useLazyGetQuoteQuery,
  useListJobsQuery,
  useLazyListJobsQuery,
  useCreateJobMutation,
  useGetJobQuery,
  useLazyGetJobQuery,
  useMarkArrivedMutation,
  useStartRideMutation,
  usePickUpDeliveryMutation,
  useCompleteJobMutation,
  useCancelJobMutation,
  useWithdrawFromJobMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useCreateMessageMutation,
  useMarkMessagesReadMutation,
  useCreateRatingMutation,
  useCreateShareLinkMutation,
  useGetSharePageQuery,
  useLazyGetSharePageQuery,
  useListOffersQuery,
  useLazyListOffersQuery,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useAcceptOrderMutation,
  useRejectOrderMutation,
  useMarkOrderReadyMutation,
  useDismissOrderAlertMutation,
  useListRestaurantsQuery,
  useLazyListRestaurantsQuery,
  useCreateRestaurantMutation,
  useGetRestaurantQuery,
  useLazyGetRestaurantQuery,
  useUpdateRestaurantMutation,
  useGetRestaurantSummaryQuery,
  useLazyGetRestaurantSummaryQuery,
  useGetMenuQuery,
  useLazyGetMenuQuery,
  useCreateMenuCategoryMutation,
  useUpdateMenuCategoryMutation,
  useDeleteMenuCategoryMutation,
  useCreateMenuItemMutation,
  useUpdateMenuItemMutation,
  useDeleteMenuItemMutation,
  useCreateFleetMutation,
  useGetFleetQuery,
  useLazyGetFleetQuery,
  useUpdateFleetMutation,
  useListVehiclesQuery,
  useLazyListVehiclesQuery,
  useCreateVehicleMutation,
  useGetVehicleQuery,
  useLazyGetVehicleQuery,
  useUpdateVehicleMutation,
  useDeleteVehicleMutation,
  useListFleetDriversQuery,
  useLazyListFleetDriversQuery,
  useInviteFleetDriverMutation,
  useGetFleetDriverQuery,
  useLazyGetFleetDriverQuery,
  useUpdateFleetDriverMutation,
  useRemoveFleetDriverMutation,
  useListFleetPositionsQuery,
  useLazyListFleetPositionsQuery,
  useListFleetTripsQuery,
  useLazyListFleetTripsQuery,
  useExportFleetTripsQuery,
  useLazyExportFleetTripsQuery,
  useGetFleetEarningsQuery,
  useLazyGetFleetEarningsQuery,
  useExportFleetEarningsQuery,
  useLazyExportFleetEarningsQuery,
  useUploadFileMutation,
  useGetFileQuery,
  useLazyGetFileQuery,
} = injectedRtkApi;
