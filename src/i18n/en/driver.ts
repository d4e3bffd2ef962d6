export const driver = {
  tabs: { home: 'Home' },
  form: {
    title: { driver: 'Become a driver', partner: 'Become a partner' },
    introTitle: 'Earn on your own schedule',
    introMessage:
      'Go online when it suits you, see the fare before you accept and get paid in cash.',
    kindLabel: 'What would you like to do?',
    kind: { driver: 'Drive', partner: 'Deliver' },
    kindDescription: { driver: 'Taxi rides', partner: 'Parcels and food' },
    hasVehicle: 'I have my own vehicle',
    vehicleHint: {
      driver: "You can add it later or use a fleet's.",
      partner: "You don't need one to deliver.",
    },
    submit: { driver: 'Start driving', partner: 'Start delivering' },
  },
  status: {
    toggle: 'Online',
    online: "You're online",
    offline: "You're offline",
    noPosition: "We can't find your location, so you can't go online yet.",
    goOnline: 'Go online',
  },
  offline: {
    title: { driver: 'Ready to drive?', partner: 'Ready to deliver?' },
    message: {
      driver: 'Go online to get ride requests near you.',
      partner: 'Go online to get parcels and food orders near you.',
    },
  },
  searching: {
    title: { driver: 'Looking for rides', partner: 'Looking for deliveries' },
    message: 'Your phone will ring when a request comes in.',
  },
  ownPosition: 'Your position',
  blocker: {
    suspended_by_host: {
      title: 'Your account is suspended',
      message: "You can't go online for now. Support can tell you why and what to do next.",
      action: 'Contact support',
    },
    suspended_by_fleet: {
      title: 'Your fleet suspended you',
      message: "You can't go online until the fleet reinstates you or you leave it.",
      action: 'View fleet',
    },
    no_vehicle: {
      title: 'You need a car for rides',
      message: 'Add your own, or ask your fleet to assign you one. Bikes are for deliveries only.',
      action: 'Add my vehicle',
    },
    own_document_expired: {
      title: 'Vehicle document expired',
      message: 'Renew it, then enter the new expiry date to go online again.',
      action: 'Update expiry date',
    },
    fleet_document_expired: {
      title: 'Vehicle document expired',
      message: 'Ask your fleet to renew it or to assign you another vehicle.',
      action: 'View fleet',
    },
    other_device: {
      title: "You're online on another phone",
      message: 'Requests follow the location of that phone.',
      action: 'Use this phone',
    },
    online_as_driver: {
      title: "You're online for rides",
      message: 'You can take rides or deliveries, one at a time.',
      action: 'Switch to deliveries',
    },
    online_as_partner: {
      title: "You're online for deliveries",
      message: 'You can take rides or deliveries, one at a time.',
      action: 'Switch to rides',
    },
  },
  membership: {
    summary: 'Sees your trips and online position',
    subtitle: 'What your fleet can see',
    position: 'Your position',
    positionDetail: 'Only while you are online',
    trips: 'Your trips and fares',
    tripsDetail: 'Only those you accept as a member',
    identity: 'Your name, phone and rating',
    identityDetail: 'And when you were last online',
    leave: 'Leave fleet',
    leaveTitle: 'Leave {{fleet}}?',
    leaveMessage:
      'You lose any vehicle it assigned to you and go offline. It keeps the trips you have already made. You need a new invite to join again.',
    leaveConfirm: 'Leave',
    stay: 'Stay in fleet',
    left: 'You left {{fleet}}.',
  },
  ownVehicle: {
    title: 'My vehicle',
    none: 'None added yet',
    fleetVehicleNotice:
      'You are driving {{vehicle}} from {{fleet}}. Your own vehicle is used when none is assigned to you.',
  },
  earnings: {
    eyebrow: 'Paid to you in cash',
    emptyMessage: 'Go online and complete a trip to see it here.',
    emptyAction: 'Go to Home',
  },
} as const;
