export const address = {
 "title": {
  "ridePickup": "Where from?",
  "rideDrop": "Where to?",
  "parcelPickup": "Pick up from",
  "parcelDrop": "Deliver to",
  "foodDrop": "Delivery address",
  "restaurant": "Restaurant address",
  "savedAddress": "Choose an address"
 },
 "search": "Search a street or place",
 "saved": "Saved",
 "recent": "Recent",
 "currentLocation": "Use my location",
 "locating": "Finding your location…",
 "setOnMap": "Set on the map",
 "hint": {
  "title": "Find any address",
  "message": "Type a street and number, or the name of a place."
 },
 "noResults": {
  "title": "No matching addresses",
  "message": "Check the spelling, or drop a pin right where you mean."
 },
 "credit": "Addresses © OpenStreetMap contributors",
 "pickup": "Pickup",
 "drop": "Drop-off",
 "choosePickup": "Enter a pickup address",
 "chooseDrop": "Where to?",
 "pin": {
  "hint": "Move the map to place the pin.",
  "description": "Address or description",
  "unmatched": "No address here. Describe the spot so it is easy to find.",
  "failed": "We couldn't look up this spot. Type a description.",
  "confirm": "Confirm location"
 },
 "recenter": "Recentre the map"
} as const;
