import { getJobListTags, getJobTags, getLiveTags } from './cacheTags';
import type { CacheTag } from './emptyApi';
import { generatedApi } from './generated';
import { isRestoredEntry } from './offlineCache';

const VEHICLE_TAGS: CacheTag[] = ['Vehicle', 'FleetDriver', 'Fleet', 'Driver'];
const MEMBERSHIP_TAGS: CacheTag[] = ['Invite', 'Offer', 'Profile', 'FleetDriver', 'Vehicle'];
const MENU_TAGS: CacheTag[] = ['Menu'];

export const taggedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getConfig: { providesTags: ['Config'], forceRefetch: isRestoredEntry },
    getProfile: { providesTags: ['Profile'], forceRefetch: isRestoredEntry },
    verifyIdentifier: { invalidatesTags: ['Invite'] },

    listSavedAddresses: { providesTags: ['SavedAddress'] },
    createSavedAddress: { invalidatesTags: ['SavedAddress'] },
    updateSavedAddress: { invalidatesTags: ['SavedAddress'] },
    deleteSavedAddress: { invalidatesTags: ['SavedAddress'] },
    listRecentAddresses: { providesTags: ['JobList'] },
    searchAddresses: { providesTags: ['Geo'] },
    getPinAddress: { providesTags: ['Geo'] },
    getRoute: { providesTags: ['Geo'] },
    listNearbyDrivers: { providesTags: ['Geo'], keepUnusedDataFor: 0 },

    listNotifications: { providesTags: ['Notification'] },
    markInboxRead: { invalidatesTags: ['Notification'] },
    markNotificationRead: { invalidatesTags: ['Notification'] },

    getDriverProfile: {
      providesTags: (driver, error) => [
        'Driver',
        ...getLiveTags(driver?.online || driver?.activeJobId !== undefined, error),
      ],
      forceRefetch: isRestoredEntry,
    },
    registerDriver: { invalidatesTags: ['Profile'] },
    setDriverOnline: { invalidatesTags: (_driver, error) => (error ? ['Driver'] : ['Offer']) },
    getOwnEarnings: { providesTags: ['Earnings'] },
    listOwnTrips: { providesTags: ['Earnings'] },
    listOwnInvites: { providesTags: ['Invite'] },
    joinFleet: { invalidatesTags: MEMBERSHIP_TAGS },
    leaveFleet: { invalidatesTags: MEMBERSHIP_TAGS },

    listOffers: { providesTags: ['Offer', 'Live'], keepUnusedDataFor: 0 },
    acceptOffer: { invalidatesTags: ['Offer', 'Driver', 'JobList'] },
    declineOffer: { invalidatesTags: ['Offer'] },

    getQuote: {
      query: (body) => ({ url: '/quotes', method: 'POST', body, idempotencyKey: null }),
      providesTags: ['Quote'],
      keepUnusedDataFor: 0,
    },
    listJobs: {
      providesTags: getJobListTags,
      forceRefetch: isRestoredEntry,
    },
    getJob: {
      providesTags: (job, error, id) => [{ type: 'Job', id }, ...getLiveTags(job?.active, error)],
      forceRefetch: isRestoredEntry,
    },
    createJob: {
      invalidatesTags: (_job, error) =>
        error?.status === 409 ? ['JobList', 'Quote', 'Menu', 'Restaurant'] : ['JobList'],
    },
    markArrived: { invalidatesTags: (_job, _error, id) => getJobTags(id) },
    startRide: { invalidatesTags: (_job, _error, id) => getJobTags(id) },
    pickUpDelivery: { invalidatesTags: (_job, _error, { id }) => getJobTags(id) },
    completeJob: {
      invalidatesTags: (_job, _error, { id }) => [...getJobTags(id), 'Driver', 'Earnings'],
    },
    cancelJob: { invalidatesTags: (_job, _error, { id }) => getJobTags(id) },
    withdrawFromJob: { invalidatesTags: (_job, _error, { id }) => [...getJobTags(id), 'Driver'] },
    markMessagesRead: {
      invalidatesTags: (_result, _error, id) => [...getJobTags(id), 'Notification'],
    },
    createRating: {
      invalidatesTags: (_rating, _error, { id }) => [{ type: 'Job', id }, 'Restaurant'],
    },

    acceptOrder: { invalidatesTags: (_job, _error, jobId) => getJobTags(jobId) },
    rejectOrder: { invalidatesTags: (_job, _error, { jobId }) => getJobTags(jobId) },
    markOrderReady: { invalidatesTags: (_job, _error, jobId) => getJobTags(jobId) },
    dismissOrderAlert: { invalidatesTags: (_job, _error, jobId) => getJobTags(jobId) },
    getRestaurantSummary: { providesTags: ['JobList', 'LiveOrders'] },

    listRestaurants: { providesTags: ['Restaurant'] },
    getRestaurant: { providesTags: ['Restaurant'], forceRefetch: isRestoredEntry },
    createRestaurant: { invalidatesTags: ['Restaurant', 'Profile'] },
    updateRestaurant: { invalidatesTags: ['Restaurant'] },
    getMenu: { providesTags: MENU_TAGS },
    createMenuCategory: { invalidatesTags: MENU_TAGS },
    updateMenuCategory: { invalidatesTags: MENU_TAGS },
    deleteMenuCategory: { invalidatesTags: MENU_TAGS },
    createMenuItem: { invalidatesTags: MENU_TAGS },
    updateMenuItem: { invalidatesTags: MENU_TAGS },
    deleteMenuItem: { invalidatesTags: MENU_TAGS },

    getFleet: { providesTags: ['Fleet'] },
    createFleet: { invalidatesTags: ['Profile'] },
    updateFleet: { invalidatesTags: ['Fleet', 'Driver'] },
    listVehicles: { providesTags: ['Vehicle'] },
    getVehicle: { providesTags: ['Vehicle'] },
    createVehicle: { invalidatesTags: ['Vehicle', 'Fleet'] },
    updateVehicle: { invalidatesTags: VEHICLE_TAGS },
    deleteVehicle: { invalidatesTags: VEHICLE_TAGS },
    listFleetDrivers: { providesTags: ['FleetDriver'] },
    getFleetDriver: { providesTags: ['FleetDriver'] },
    listFleetPositions: { providesTags: ['FleetDriver'] },
    inviteFleetDriver: { invalidatesTags: ['FleetDriver', 'Fleet'] },
    updateFleetDriver: { invalidatesTags: VEHICLE_TAGS },
    removeFleetDriver: { invalidatesTags: VEHICLE_TAGS },
    listFleetTrips: { providesTags: ['Earnings'] },
    getFleetEarnings: { providesTags: ['Earnings'] },
    exportFleetTrips: { keepUnusedDataFor: 0 },
    exportFleetEarnings: { keepUnusedDataFor: 0 },
  },
});
