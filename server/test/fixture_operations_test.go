package test

// accessRule says who may call an operation.
type accessRule int

const (
	// public needs no token.
	public accessRule = iota
	// anyAccount acts on the caller's own records or on shared data.
	anyAccount
	// driversOnly needs the driver or partner role.
	driversOnly
	// partiesOnly names a record that only its owner or its job's parties may use.
	partiesOnly
)

// operationCase is a valid request for one operation. A $name in path or body is a variable of the
// operationScenario, and caller names the scenario's account that may send the request.
type operationCase struct {
	operationID string
	access      accessRule
	caller      string
	path        string
	body        string
}

const (
	positionQuery    = "lat=-34.9075&lng=-56.199"
	savedAddressBody = `{"label": "Home", "text": "Sarandí 600", "lat": -34.907, "lng": -56.203}`
	vehicleBody      = `{"plate": "SBA 9876", "make": "Fiat", "model": "Cronos", "seats": 4, "rideClass": "economy", "docExpiry": "2035-01-01"}`
	restaurantBody   = `{"name": "El Fogón", "cuisine": "Grill", "addressText": "San José 1080", "lat": -34.907, "lng": -56.193}`
	menuItemBody     = `{"name": "Flan", "price": 15000, "available": true}`
	parcelJobBody    = `{"type": "parcel", "pickupText": "Sarandí 600", "pickupLat": -34.907, "pickupLng": -56.203,
		"dropText": "Rivera 2400", "dropLat": -34.902, "dropLng": -56.161,
		"parcel": {"itemType": "package", "size": "S", "recipientName": "Rosa Méndez", "recipientPhone": "+12025550199"}}`
	foodJobBody = `{"type": "food", "dropText": "Rivera 2400", "dropLat": -34.902, "dropLng": -56.161,
		"food": {"restaurantId": "$restaurant", "lines": [{"menuItemId": "$item", "qty": 1}], "note": "No caramel"}}`
)

// operationCases has one entry per operation of openapi.yaml. Requests that remove a record come last.
var operationCases = []operationCase{
	{"getHealth", public, "customer", "/healthz", ""},
	{"probeHealth", public, "customer", "/healthz", ""},
	{"getReadiness", public, "customer", "/readyz", ""},
	{"getConfig", public, "customer", "/config", ""},
	{"verifySignInCode", public, "customer", "/auth/verify", `{"phone": "+12025550142", "code": "$signInCode"}`},
	{"requestSignInCode", public, "customer", "/auth/request-code", `{"phone": "+12025550143"}`},
	{"getSharePage", public, "customer", "$sharePath", ""},

	{"openSocket", anyAccount, "customer", "/ws", ""},
	{"refreshSession", anyAccount, "customer", "/auth/refresh", ""},
	{"getProfile", anyAccount, "customer", "/me", ""},
	{"updateProfile", anyAccount, "customer", "/me", `{"name": "Ana Pereira"}`},
	{"verifyIdentifier", anyAccount, "customer", "/me/identifiers/verify", `{"email": "ana@example.com", "code": "$emailCode"}`},
	{"requestIdentifierCode", anyAccount, "customer", "/me/identifiers/request-code", `{"email": "eva@example.com"}`},
	{"listSavedAddresses", anyAccount, "customer", "/me/addresses", ""},
	{"createSavedAddress", anyAccount, "customer", "/me/addresses", savedAddressBody},
	{"updateSavedAddress", partiesOnly, "customer", "/me/addresses/$address", savedAddressBody},
	{"listRecentAddresses", anyAccount, "customer", "/me/recent-addresses", ""},
	{"listNotifications", anyAccount, "customer", "/me/notifications", ""},
	{"markInboxRead", anyAccount, "customer", "/me/notifications/read", ""},
	{"markNotificationRead", partiesOnly, "customer", "/me/notifications/$notification/read", ""},
	{"uploadFile", anyAccount, "customer", "/files", ""},
	{"getFile", partiesOnly, "customer", "$filePath", ""},

	{"searchAddresses", anyAccount, "customer", "/geo/search?q=Yaguaron+1414&" + positionQuery, ""},
	{"getPinAddress", anyAccount, "customer", "/geo/reverse?" + positionQuery, ""},
	{"getRoute", anyAccount, "customer", "/geo/route?fromLat=-34.907&fromLng=-56.203&toLat=-34.902&toLng=-56.161", ""},
	{"listNearbyDrivers", anyAccount, "customer", "/drivers/nearby?" + positionQuery, ""},

	{"getDriverProfile", driversOnly, "driver", "/me/driver", ""},
	{"setDriverOnline", driversOnly, "driver", "/me/driver/online", `{"online": true, "kind": "driver", "lat": -34.9, "lng": -56.2}`},
	{"saveOwnVehicle", driversOnly, "driver", "/me/driver/vehicle", vehicleBody},
	{"getOwnEarnings", driversOnly, "driver", "/me/driver/earnings", ""},
	{"listOwnTrips", driversOnly, "driver", "/me/driver/trips", ""},
	{"registerDriver", anyAccount, "invitee", "/me/driver", `{"kind": "driver", "vehicle": ` + vehicleBody + `}`},
	{"reportLocation", anyAccount, "driver", "/me/location", `{"lat": -34.9, "lng": -56.2}`},
	{"listOffers", anyAccount, "partner", "/offers", ""},
	{"acceptOffer", partiesOnly, "partner", "/offers/$offer/accept", ""},
	{"declineOffer", partiesOnly, "partner", "/offers/$offer/decline", ""},

	{"getQuote", anyAccount, "customer", "/quotes", foodJobBody},
	{"createJob", anyAccount, "customer", "/jobs", parcelJobBody},
	{"listJobs", anyAccount, "customer", "/jobs", ""},
	{"getJob", partiesOnly, "customer", "/jobs/$ride", ""},
	{"createMessage", partiesOnly, "customer", "/jobs/$ride/messages", `{"text": "I am at the green door"}`},
	{"listMessages", partiesOnly, "driver", "/jobs/$ride/messages", ""},
	{"markMessagesRead", partiesOnly, "driver", "/jobs/$ride/messages/read", ""},
	{"createShareLink", partiesOnly, "customer", "/jobs/$ride/share", ""},
	{"markArrived", partiesOnly, "driver", "/jobs/$ride/arrive", ""},
	{"startRide", partiesOnly, "driver", "/jobs/$ride/start", ""},
	{"completeJob", partiesOnly, "driver", "/jobs/$ride/complete", `{"lat": -34.8625, "lng": -56.199}`},
	{"createRating", partiesOnly, "customer", "/jobs/$ride/ratings", `{"target": "driver", "stars": 5, "comment": "Smooth ride"}`},
	{"pickUpDelivery", partiesOnly, "partner", "/jobs/$parcel/pick-up", `{}`},
	{"withdrawFromJob", partiesOnly, "partner", "/jobs/$parcel/withdraw", `{"reason": "Flat tyre"}`},
	{"acceptOrder", partiesOnly, "restaurantOwner", "/orders/$order/accept", ""},
	{"markOrderReady", partiesOnly, "restaurantOwner", "/orders/$order/ready", ""},
	{"rejectOrder", partiesOnly, "restaurantOwner", "/orders/$order/reject", `{}`},
	{"cancelJob", partiesOnly, "customer", "/jobs/$order/cancel", `{}`},
	{"dismissOrderAlert", partiesOnly, "restaurantOwner", "/orders/$order/dismiss-alert", ""},

	{"listRestaurants", anyAccount, "customer", "/restaurants?" + positionQuery, ""},
	{"getRestaurant", anyAccount, "customer", "/restaurants/$restaurant?" + positionQuery, ""},
	{"getMenu", anyAccount, "customer", "/restaurants/$restaurant/menu", ""},
	{"createRestaurant", anyAccount, "invitee", "/restaurants", `{"name": "Bambú", "cuisine": "Thai", "addressText": "Colonia 900", "lat": -34.9, "lng": -56.2}`},
	{"updateRestaurant", partiesOnly, "restaurantOwner", "/restaurants/$restaurant", restaurantBody},
	{"getRestaurantSummary", partiesOnly, "restaurantOwner", "/restaurants/$restaurant/summary", ""},
	{"createMenuCategory", partiesOnly, "restaurantOwner", "/restaurants/$restaurant/categories", `{"name": "Desserts"}`},
	{"updateMenuCategory", partiesOnly, "restaurantOwner", "/categories/$category", `{"name": "Grill"}`},
	{"createMenuItem", partiesOnly, "restaurantOwner", "/categories/$category/items", menuItemBody},
	{"updateMenuItem", partiesOnly, "restaurantOwner", "/menu-items/$item", menuItemBody},

	{"createFleet", anyAccount, "invitee", "/fleets", `{"name": "Taxis del Este"}`},
	{"getFleet", partiesOnly, "operator", "/fleets/$fleet", ""},
	{"updateFleet", partiesOnly, "operator", "/fleets/$fleet", `{"name": "Taxis del Sur"}`},
	{"listVehicles", partiesOnly, "operator", "/fleets/$fleet/vehicles", ""},
	{"createVehicle", partiesOnly, "operator", "/fleets/$fleet/vehicles", vehicleBody},
	{"getVehicle", partiesOnly, "operator", "/vehicles/$vehicle", ""},
	{"updateVehicle", partiesOnly, "operator", "/vehicles/$vehicle", `{"seats": 3}`},
	{"listFleetDrivers", partiesOnly, "operator", "/fleets/$fleet/drivers", ""},
	{"inviteFleetDriver", partiesOnly, "operator", "/fleets/$fleet/drivers", `{"phone": "+12025550144"}`},
	{"listOwnInvites", anyAccount, "invitee", "/me/invites", ""},
	{"joinFleet", partiesOnly, "invitee", "/me/invites/$invite/accept", ""},
	{"getFleetDriver", partiesOnly, "operator", "/fleets/$fleet/drivers/$invite", ""},
	{"updateFleetDriver", partiesOnly, "operator", "/fleets/$fleet/drivers/$invite", `{"vehicleId": "$vehicle"}`},
	{"listFleetPositions", partiesOnly, "operator", "/fleets/$fleet/positions", ""},
	{"listFleetTrips", partiesOnly, "operator", "/fleets/$fleet/trips", ""},
	{"exportFleetTrips", partiesOnly, "operator", "/fleets/$fleet/trips.csv", ""},
	{"getFleetEarnings", partiesOnly, "operator", "/fleets/$fleet/earnings", ""},
	{"exportFleetEarnings", partiesOnly, "operator", "/fleets/$fleet/earnings.csv", ""},

	{"removeFleetDriver", partiesOnly, "operator", "/fleets/$fleet/drivers/$pendingInvite", ""},
	{"leaveFleet", driversOnly, "invitee", "/me/driver/fleet", ""},
	{"deleteVehicle", partiesOnly, "operator", "/vehicles/$vehicle", ""},
	{"deleteMenuItem", partiesOnly, "restaurantOwner", "/menu-items/$item", ""},
	{"deleteMenuCategory", partiesOnly, "restaurantOwner", "/categories/$category", ""},
	{"deleteSavedAddress", partiesOnly, "customer", "/me/addresses/$address", ""},
	{"deleteAccount", anyAccount, "invitee", "/me", ""},
	{"signOut", anyAccount, "customer", "/auth/sign-out", ""},
}
