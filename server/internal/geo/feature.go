package geo

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
	"github.com/segmentio/encoding/json" // Parses a city about twice as fast as encoding/json.

	"vaiven/internal/db"
)

const expectedFormat = "expected one complete GeoJSON Feature per line, as written by `osmium export -f geojsonseq`"

type feature struct {
	Type     string    `json:"type"`
	Geometry *geometry `json:"geometry"`
	Tags     osmTags   `json:"properties"`
}

// geometry keeps its coordinates unparsed, because most features of an extract are skipped.
type geometry struct {
	Type        string          `json:"type"`
	Coordinates json.RawMessage `json:"coordinates"`
}

// parseFeature converts one line of input. isUsable is false for a valid feature that has
// neither a searchable name nor a street address.
func parseFeature(line []byte) (address db.Address, isUsable bool, err error) {
	if !utf8.Valid(line) {
		return address, false, errors.New("invalid UTF-8; " + expectedFormat)
	}
	parsed := feature{Tags: osmTags{}}
	if err := json.Unmarshal(line, &parsed); err != nil {
		// The message is quoted because it repeats input bytes, which may be binary.
		return address, false, fmt.Errorf("invalid or truncated JSON (%q); %s", err.Error(), expectedFormat)
	}
	if parsed.Type != "Feature" {
		return address, false, fmt.Errorf("type is %q; %s", parsed.Type, expectedFormat)
	}

	kind := parsed.Tags.classifyPlace()
	address = db.Address{
		Kind:           string(kind),
		AlternateNames: []string{},
		Street:         cmp.Or(parsed.Tags.getText("addr:street"), parsed.Tags.getText("addr:place")),
		HouseNumbers:   parsed.Tags.getText("addr:housenumber"),
	}
	if kind != kindHouse {
		address.Name = parsed.Tags.getText("name")
		address.AlternateNames = parsed.Tags.getAlternateNames()
	}
	if parsed.Geometry == nil || (address.Name == "" && (address.Street == "" || address.HouseNumbers == "")) {
		return address, false, nil
	}

	shape, err := parsed.Geometry.parseShape()
	if err != nil {
		return address, false, fmt.Errorf("invalid geometry of type %q: %w", parsed.Geometry.Type, err)
	}
	point := findRepresentativePoint(shape)
	if !point.IsValid() {
		return address, false, fmt.Errorf("coordinates [%g, %g] are not a WGS 84 longitude and latitude", point.Lng, point.Lat)
	}
	address.Lat, address.Lng = point.Lat, point.Lng
	return address, true, nil
}

func (g geometry) parseShape() (orb.Geometry, error) {
	// A null or omitted number would be decoded as 0 and move the feature.
	if bytes.Contains(g.Coordinates, []byte("null")) || !bytes.ContainsRune(g.Coordinates, ',') {
		return nil, errors.New("each position needs a longitude and a latitude")
	}
	switch g.Type {
	case "Point":
		return parseCoordinates[orb.Point](g.Coordinates)
	case "MultiPoint":
		return parseCoordinates[orb.MultiPoint](g.Coordinates)
	case "LineString":
		return parseCoordinates[orb.LineString](g.Coordinates)
	case "MultiLineString":
		return parseCoordinates[orb.MultiLineString](g.Coordinates)
	case "Polygon":
		return parseCoordinates[orb.Polygon](g.Coordinates)
	case "MultiPolygon":
		return parseCoordinates[orb.MultiPolygon](g.Coordinates)
	default:
		return nil, errors.ErrUnsupported
	}
}

func parseCoordinates[Shape orb.Geometry](coordinates []byte) (shape Shape, err error) {
	err = json.Unmarshal(coordinates, &shape)
	return shape, err
}

// findRepresentativePoint returns the midpoint of an open line, or else the centroid.
func findRepresentativePoint(shape orb.Geometry) Point {
	point, _ := planar.CentroidArea(shape)
	if line, isLine := shape.(orb.LineString); isLine && len(line) > 1 && !orb.Ring(line).Closed() {
		point, _ = orbgeo.PointAtDistanceAlongLine(line, orbgeo.LengthHaversine(line)/2)
	}
	return Point{Lat: point.Lat(), Lng: point.Lon()}
}
