export const job = {
 "type": {
  "ride": "Ride",
  "parcel": "Parcel",
  "food": "Food"
 },
 "rideClass": {
  "economy": "Economy",
  "comfort": "Comfort",
  "xl": "XL",
  "bike": "Bike"
 },
 "itemType": {
  "document": "Document",
  "package": "Package",
  "groceries": "Groceries",
  "other": "Other"
 },
 "status": {
  "placed": "Placed",
  "requested": "Requested",
  "preparing": "Preparing",
  "accepted": "Accepted",
  "assigned": "Assigned",
  "arrived": "Arrived",
  "in_progress": "On trip",
  "picked_up": "Picked up",
  "completed": "Completed",
  "delivered": "Delivered",
  "cancelled": "Cancelled",
  "no_driver": "No driver",
  "noCourier": "No courier"
 },
 "ending": {
  "viewer": "You cancelled it.",
  "customer": "The customer cancelled it.",
  "driver": "The driver couldn't complete it.",
  "courier": "The courier couldn't complete it.",
  "no_show": "Nobody came to the pickup point.",
  "restaurant": "The restaurant couldn't take this order.",
  "restaurant_timeout": "The restaurant didn't accept the order in time.",
  "inactivity": "It was cancelled after two hours without activity.",
  "host": "Support cancelled it.",
  "no_driver": "Nobody nearby was available to take it."
 },
 "parcelTitle": "To {{name}}",
 "parcelLabel": "{{itemType}}, size {{size}}",
 "removedAddress": "Address removed",
 "deletedAccount": "Deleted account",
 "itemCount": {
  "one": "{{count}} item",
  "other": "{{count}} items"
 },
 "tripCount": {
  "one": "{{count}} trip",
  "other": "{{count}} trips"
 },
 "quote": "“{{text}}”",
 "call": "Call {{name}}",
 "callFailed": "This device can't make calls. The number is {{phone}}.",
 "chat": "Chat",
 "pickupPhoto": "Pickup photo",
 "marker": {
  "driver": "Driver position",
  "partner": "Courier position",
  "stale": "Last known position",
  "staleCaption": "Last seen here"
 },
 "priceChanged": {
  "title": "The price changed",
  "message": "It is now {{total}}. Nothing was booked: confirm again to continue."
 },
 "amounts": {
  "fare": "Fare",
  "estimate": "Estimated fare",
  "subtotal": "Subtotal",
  "deliveryFee": "Delivery fee",
  "adjustment": "Distance adjustment",
  "cancellationFee": "Cancellation fee",
  "noCharge": "Nothing was charged.",
  "earned": "Earnings"
 },
 "recomputed": {
  "title": "The fare was recalculated",
  "message": "The route was {{finalDistance}} instead of {{distance}}, a difference of over 20%, so {{estimate}} became {{fare}}."
 },
 "notFound": {
  "title": "This is no longer available",
  "message": "It was reassigned, or it belongs to another account."
 },
 "rating": {
  "title": "How was {{name}}?",
  "label": "Rate {{name}}",
  "comment": "Comment (optional)",
  "submit": "Send rating",
  "given": "You rated {{name}}"
 }
} as const;
