export const ride = {
 "home": {
  "tab": "Home",
  "greeting": {
   "morning": "Good morning, {{name}}",
   "afternoon": "Good afternoon, {{name}}",
   "evening": "Good evening, {{name}}"
  },
  "title": "Where to today?",
  "search": "Search a destination",
  "switchRole": "Switch role",
  "tiles": {
   "ride": {
    "title": "Ride",
    "subtitle": "Get picked up"
   },
   "parcel": {
    "title": "Send",
    "subtitle": "Parcels, documents"
   },
   "food": {
    "title": "Food",
    "subtitle": "From nearby kitchens"
   },
   "activity": {
    "title": "Activity",
    "subtitle": "Trips and orders"
   }
  },
  "rideTo": "Ride to {{label}}",
  "saveAddress": {
   "title": "Save an address",
   "subtitle": "Get there in two taps"
  },
  "arrivesIn": "{{name}} arrives in {{duration}}",
  "loadFailed": "We couldn't load your trips and saved addresses."
 },
 "booking": {
  "title": "Book a ride",
  "options": "Ride options",
  "seats": {
   "one": "{{count}} seat",
   "other": "{{count}} seats"
  },
  "pickupEta": "{{duration}} away",
  "noDrivers": "No drivers nearby",
  "nearbyCar": "Nearby car",
  "cash": "Cash",
  "cashHint": "Pay at the end",
  "request": "Request",
  "requestOption": "Request {{option}} · {{price}}",
  "blocked": {
   "offline": "Connect to the internet to request a ride.",
   "pickup": "Enter a pickup address to see fares.",
   "drop": "Choose a destination to see fares."
  }
 },
 "tracking": {
  "title": "Live tracking",
  "findingDriver": "Finding your driver",
  "findingCourier": "Finding a courier",
  "searchingNear": "Looking near {{address}}",
  "onTheWay": "{{name}} is on the way",
  "arrived": "{{name}} has arrived",
  "meetAt": "Meet at {{address}}",
  "readyAt": "Have it ready at {{address}}",
  "underWay": {
   "ride": "You're on your way",
   "parcel": "Your parcel is on its way",
   "food": "Your order is on its way"
  },
  "headingTo": "To {{address}}",
  "orderSent": "Order sent",
  "awaitingRestaurant": "Waiting for {{name}} to accept",
  "preparing": "Preparing your order",
  "ready": "Your order is ready",
  "headingToRestaurant": "{{name}} is heading to the restaurant",
  "minuteUnit": "min",
  "eta": "Arrives in {{duration}}",
  "reconnecting": "Reconnecting…",
  "payment": {
   "ride": "pay in cash",
   "parcel": "the recipient pays",
   "food": "pay in cash"
  },
  "shareTrip": "Share trip",
  "shareMessage": "Follow it live on Vaiven: {{url}}",
  "dropCode": {
   "title": "Drop-off code",
   "parcel": "The recipient gives it to the courier.",
   "food": "Give it to the courier on delivery.",
   "share": "Share code",
   "shareMessage": "Your Vaiven drop-off code is {{code}}. Give it to the courier on delivery."
  }
 },
 "cancel": {
  "action": {
   "ride": "Cancel ride",
   "parcel": "Cancel delivery",
   "food": "Cancel order"
  },
  "title": {
   "ride": "Cancel this ride?",
   "parcel": "Cancel this delivery?",
   "food": "Cancel this order?"
  },
  "free": "Cancelling now is free.",
  "withFee": "Someone is already on the way, so a fee of {{fee}} applies.",
  "feeChanged": "The fee changed while you were deciding. Nothing has been cancelled yet.",
  "confirm": "Yes, cancel",
  "confirmWithFee": "Cancel and pay {{fee}}",
  "keep": "Keep it"
 },
 "outcome": {
  "completed": {
   "ride": "You've arrived",
   "parcel": "Parcel delivered",
   "food": "Enjoy your meal"
  },
  "cancelled": {
   "ride": "Ride cancelled",
   "parcel": "Delivery cancelled",
   "food": "Order cancelled"
  },
  "noDriver": "No drivers nearby, try again",
  "cash": {
   "ride": "Pay in cash",
   "parcel": "Paid by the recipient",
   "food": "Paid in cash"
  },
  "tryAgain": "Try again",
  "viewReceipt": "View receipt"
 },
 "activity": {
  "title": "Activity",
  "eyebrow": "Rides, parcels and orders",
  "active": "Active",
  "past": "Past",
  "empty": {
   "title": "No trips yet",
   "message": "Your rides, parcels and food orders will show up here."
  },
  "noActive": {
   "title": "Nothing under way",
   "message": "Rides, parcels and orders in progress show up here."
  }
 },
 "receipt": {
  "title": "Receipt",
  "order": "Order",
  "payment": "Payment",
  "timeline": "Timeline",
  "bookAgain": "Book again",
  "sendAgain": "Send again"
 }
} as const;
