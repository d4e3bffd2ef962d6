package geo

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"vaiven/internal/db"
)

// streetCellDegrees is about 1 km. Parts of one street lie in adjacent cells; a wider gap
// separates two streets of the same name.
const streetCellDegrees = 0.01

// streetPart is a segment of a street or a building on it.
type streetPart struct {
	streetName   string
	point        Point
	houseNumbers string
}

// buildStreets merges the segments and buildings of addresses into one place per street.
func buildStreets(addresses []db.Address) []*place {
	partsByName := groupStreetParts(addresses)
	var streets []*place
	for _, name := range slices.Sorted(maps.Keys(partsByName)) {
		// Streets of one name share their prominence, so that distance alone orders them.
		prominence := calculateStreetProminence(len(partsByName[name]))
		for _, parts := range clusterStreetParts(partsByName[name]) {
			streets = append(streets, mergeStreetParts(parts, prominence))
		}
	}
	return streets
}

// groupStreetParts groups by normalized street name.
func groupStreetParts(addresses []db.Address) map[string][]streetPart {
	partsBySpelling := map[string][]streetPart{}
	for _, address := range addresses {
		part := streetPart{streetName: address.Street, point: Point{Lat: address.Lat, Lng: address.Lng}, houseNumbers: address.HouseNumbers}
		if placeKind(address.Kind) == kindStreet {
			part.streetName, part.houseNumbers = address.Name, ""
		} else if address.Street == "" || address.HouseNumbers == "" {
			continue
		}
		partsBySpelling[part.streetName] = append(partsBySpelling[part.streetName], part)
	}

	// The most frequent spelling comes first and names the street.
	spellings := slices.SortedFunc(maps.Keys(partsBySpelling), func(first, second string) int {
		return cmp.Or(len(partsBySpelling[second])-len(partsBySpelling[first]), cmp.Compare(first, second))
	})
	partsByName := map[string][]streetPart{}
	for _, spelling := range spellings {
		name := normalizeName(spelling)
		partsByName[name] = append(partsByName[name], partsBySpelling[spelling]...)
	}
	return partsByName
}

type streetCell struct{ row, column int }

func getStreetCell(point Point) streetCell {
	return streetCell{row: int(math.Floor(point.Lat / streetCellDegrees)), column: int(math.Floor(point.Lng / streetCellDegrees))}
}

// clusterStreetParts splits parts into groups of connected cells, preserving their order.
func clusterStreetParts(parts []streetPart) [][]streetPart {
	const unassigned = -1
	clusterIndexByCell := map[streetCell]int{}
	for _, part := range parts {
		clusterIndexByCell[getStreetCell(part.point)] = unassigned
	}

	var assignCluster func(cell streetCell, clusterIndex int)
	assignCluster = func(cell streetCell, clusterIndex int) {
		if clusterIndexByCell[cell] != unassigned {
			return
		}
		clusterIndexByCell[cell] = clusterIndex
		for row := cell.row - 1; row <= cell.row+1; row++ {
			for column := cell.column - 1; column <= cell.column+1; column++ {
				assignCluster(streetCell{row: row, column: column}, clusterIndex)
			}
		}
	}

	var clusters [][]streetPart
	for _, part := range parts {
		cell := getStreetCell(part.point)
		if clusterIndexByCell[cell] == unassigned {
			assignCluster(cell, len(clusters))
			clusters = append(clusters, nil)
		}
		clusterIndex := clusterIndexByCell[cell]
		clusters[clusterIndex] = append(clusters[clusterIndex], part)
	}
	return clusters
}

// mergeStreetParts returns a street whose point is the part nearest to its middle.
func mergeStreetParts(parts []streetPart, prominence float64) *place {
	street := &place{kind: kindStreet, name: parts[0].streetName, prominence: prominence}
	points := make([]Point, len(parts))
	for index, part := range parts {
		points[index] = part.point
		street.houses = append(street.houses, parseHouses(part.houseNumbers, part.point)...)
	}
	slices.SortStableFunc(street.houses, compareHouses)

	middle := calculateMedianPoint(points)
	street.point = slices.MinFunc(points, func(first, second Point) int {
		return cmp.Compare(CalculateDistanceM(middle, first), CalculateDistanceM(middle, second))
	})
	return street
}

// calculateMedianPoint returns the zero Point for no points.
func calculateMedianPoint(points []Point) Point {
	if len(points) == 0 {
		return Point{}
	}
	latitudes, longitudes := make([]float64, len(points)), make([]float64, len(points))
	for index, point := range points {
		latitudes[index], longitudes[index] = point.Lat, point.Lng
	}
	slices.Sort(latitudes)
	slices.Sort(longitudes)
	return Point{Lat: latitudes[len(points)/2], Lng: longitudes[len(points)/2]}
}
