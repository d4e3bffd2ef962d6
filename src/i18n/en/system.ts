export const system = {
  sessionExpired: 'Your session has ended. Please sign in again.',
  backToHome: 'Back to home',
  error: {
    timeout: 'This is taking too long. Please try again.',
    network: "We couldn't reach Vaiven. Check your connection.",
    server: 'Something went wrong on our side. Please try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Your trips and orders are safe.',
  },
  jobLink: {
    title: 'Trip or order',
    notFoundTitle: "We can't open this one",
    notFoundMessage: "It belongs to another account, or it's no longer assigned to you.",
  },
  location: {
    purpose: {
      driver: 'Vaiven needs your location to send you requests nearby.',
      customer: 'You can type your address instead.',
    },
    denied: {
      title: 'Location access is off',
      remedy: 'Allow access the next time we ask, or in Settings.',
    },
    blocked: {
      title: 'Location access is blocked',
      remedy: 'To use your location, allow it for Vaiven in Settings.',
    },
    approximate: {
      title: 'Precise location is off',
      remedy: 'To use your location, turn on precise location for Vaiven in Settings.',
    },
    servicesOff: {
      title: "Your phone's location is off",
      remedy: 'To use it, turn on location services in Settings.',
    },
  },
  tracking: {
    title: "You're online on Vaiven",
    body: 'Your location is shared until you go offline.',
  },
  channel: {
    offers: 'Ride and delivery requests',
    orders: 'Restaurant orders',
    updates: 'Updates',
  },
  offerNotification: { title: 'New request', body: 'Open Vaiven to accept it before it expires.' },
  device: {
    callFailed: "This device can't make calls. The number is {{phone}}.",
    supportFailed: 'You can reach support at {{contact}}.',
    navigationFailed: "We couldn't open a maps app. Install one and try again.",
    shareFailed: "We couldn't share this. Please try again.",
  },
  photo: {
    camera: 'Take photo',
    library: 'Choose photo',
    uploading: 'Uploading photo…',
    retry: 'Retry upload',
    remove: 'Remove photo',
    unreadable: "We couldn't open that photo. Try another one.",
    cameraDenied: 'Camera access is off. Allow it in Settings, or choose a photo you already have.',
  },
} as const;
