package geo

import "regexp"

const (
	// maxCornerGapM is the largest distance between the closest houses of two streets that meet.
	maxCornerGapM = 60
	// maxCornerStreetCount limits the streets that are tried on each side of a connector.
	maxCornerStreetCount = 2
	maxConnectorCount    = 2
)

var connectorPattern = regexp.MustCompile(`(?i)[\s\pZ](and|e|esq|esquina|et|y)[\s\pZ]|\besq\.|&`)

// findCorners resolves a query such as "18 de julio y ejido".
func (s *searchIndex) findCorners(query string, origin Point) []match {
	var corners []match
	for _, connector := range connectorPattern.FindAllStringIndex(query, maxConnectorCount) {
		crossStreets := s.findStreets(query[connector[1]:], origin)
		for _, street := range s.findStreets(query[:connector[0]], origin) {
			for _, crossStreet := range crossStreets {
				if point, isFound := locateCorner(street, crossStreet); isFound && street != crossStreet {
					corner := &place{kind: kindStreet, name: street.name + " & " + crossStreet.name, point: point}
					corners = append(corners, match{place: corner})
				}
			}
		}
	}
	return corners
}

// findStreets returns no street for a query with a house number, which is more exact than a corner.
func (s *searchIndex) findStreets(query string, origin Point) []*place {
	var streets []*place
	for _, candidate := range s.findMatches(query, origin) {
		if candidate.house != nil || len(streets) == maxCornerStreetCount {
			break
		}
		if len(candidate.place.houses) > 0 {
			streets = append(streets, candidate.place)
		}
	}
	return streets
}

// locateCorner returns the position of the house of street that is closest to crossStreet's houses.
func locateCorner(street, crossStreet *place) (corner Point, isFound bool) {
	entries := make([]labeledPoint, len(street.houses))
	for index, building := range street.houses {
		entries[index].point = building.point
	}
	houses := newProximityIndex(entries)

	gapM := float64(maxCornerGapM)
	for _, building := range crossStreet.houses {
		if nearest, isNearer := houses.findNearest(building.point, gapM); isNearer {
			corner, gapM, isFound = nearest.point, CalculateDistanceM(nearest.point, building.point), true
		}
	}
	return corner, isFound
}
