package geo

import "vaiven/internal/db"

const (
	reverseRadiusM = 200
	// houseRadiusM is the distance within which a street address is preferred to a nearer name.
	houseRadiusM = 40
)

// reverseIndex describes positions.
type reverseIndex struct {
	houses proximityIndex
	// names holds the streets, landmarks and venues that have no house number.
	names proximityIndex
}

func buildReverseIndex(addresses []db.Address) reverseIndex {
	var houses, names []labeledPoint
	for _, address := range addresses {
		point := Point{Lat: address.Lat, Lng: address.Lng}
		if streetAddress := formatStreetAddress(address); streetAddress != address.Street {
			houses = append(houses, labeledPoint{label: streetAddress, point: point})
		} else if kind := placeKind(address.Kind); kind == kindStreet || kind == kindLandmark || kind == kindVenue {
			names = append(names, labeledPoint{label: address.Name, point: point})
		}
	}
	return reverseIndex{houses: newProximityIndex(houses), names: newProximityIndex(names)}
}

func (r reverseIndex) findNearestAddress(point Point) (Address, bool) {
	nearest, isFound := r.houses.findNearest(point, reverseRadiusM)
	radiusM := float64(reverseRadiusM)
	if isFound {
		radiusM = CalculateDistanceM(point, nearest.point)
	}
	if named, isNearer := r.names.findNearest(point, radiusM); isNearer && radiusM > houseRadiusM {
		nearest, isFound = named, true
	}
	return Address{Text: nearest.label, Point: nearest.point}, isFound
}

// formatStreetAddress returns the street of address with its first house number, if it has one.
func formatStreetAddress(address db.Address) string {
	labels := splitHouseNumbers(address.HouseNumbers)
	if address.Street == "" || len(labels) == 0 {
		return address.Street
	}
	return address.Street + " " + labels[0]
}
