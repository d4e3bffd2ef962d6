package geo

import (
	"cmp"
	"math"
	"slices"
)

type labeledPoint struct {
	label string
	point Point
}

// proximityIndex holds points in order of latitude, so that a lookup scans one narrow band.
type proximityIndex []labeledPoint

func newProximityIndex(entries []labeledPoint) proximityIndex {
	slices.SortFunc(entries, func(first, second labeledPoint) int { return cmp.Compare(first.point.Lat, second.point.Lat) })
	return entries
}

// findNearest returns the entry nearest to origin, or false if none is within radiusM.
func (p proximityIndex) findNearest(origin Point, radiusM float64) (nearest labeledPoint, isFound bool) {
	latitudeSpan := radiusM / MetersPerDegree
	longitudeSpan := latitudeSpan / math.Cos(origin.Lat*math.Pi/180)
	startIndex, _ := slices.BinarySearchFunc(p, origin.Lat-latitudeSpan, func(entry labeledPoint, latitude float64) int {
		return cmp.Compare(entry.point.Lat, latitude)
	})

	nearestDistanceM := radiusM
	for _, entry := range p[startIndex:] {
		if entry.point.Lat > origin.Lat+latitudeSpan {
			break
		}
		if math.Abs(entry.point.Lng-origin.Lng) > longitudeSpan {
			continue
		}
		if distanceM := CalculateDistanceM(origin, entry.point); distanceM <= nearestDistanceM {
			nearest, nearestDistanceM, isFound = entry, distanceM, true
		}
	}
	return nearest, isFound
}
