package matching

import (
	"math"

	"vaiven/internal/geo"
)

const (
	// cellDegrees makes a cell 500 m high, and 500 m wide at the equator.
	cellDegrees = 500 / geo.MetersPerDegree
	// rowStride exceeds the number of cells in a row.
	rowStride = 100_000
)

// CalculateCell returns the grid cell of point. The cells of a row are consecutive numbers, so a
// B-tree finds the drivers of an area with one range scan per row.
func CalculateCell(point geo.Point) int64 {
	return calculateRow(point.Lat)*rowStride + calculateColumn(point.Lng)
}

func calculateRow(lat float64) int64 {
	return int64((lat + 90) / cellDegrees)
}

func calculateColumn(lng float64) int64 {
	return int64((lng + 180) / cellDegrees)
}

// cellRanges holds inclusive ranges of cells as the parallel arrays that the query takes.
type cellRanges struct {
	firstCells, lastCells []int64
}

// calculateCellRanges returns ranges that contain every point within radiusM of center.
func calculateCellRanges(center geo.Point, radiusM float64) cellRanges {
	latRadius := radiusM / geo.MetersPerDegree
	south, north := max(center.Lat-latRadius, -90), min(center.Lat+latRadius, 90)
	lngRadius := latRadius / math.Cos(max(-south, north)*math.Pi/180)

	var ranges cellRanges
	for _, span := range splitAtAntimeridian(center.Lng-lngRadius, center.Lng+lngRadius) {
		for row := calculateRow(south); row <= calculateRow(north); row++ {
			ranges.firstCells = append(ranges.firstCells, row*rowStride+calculateColumn(span.west))
			ranges.lastCells = append(ranges.lastCells, row*rowStride+calculateColumn(span.east))
		}
	}
	return ranges
}

type longitudeSpan struct {
	west, east float64
}

func splitAtAntimeridian(west, east float64) []longitudeSpan {
	switch {
	case east-west >= 180:
		return []longitudeSpan{{-180, 180}}
	case west < -180:
		return []longitudeSpan{{-180, east}, {west + 360, 180}}
	case east > 180:
		return []longitudeSpan{{-180, east - 360}, {west, 180}}
	default:
		return []longitudeSpan{{west, east}}
	}
}
