package geo

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
)

// placeKind is the value of addresses.kind.
type placeKind string

const (
	kindHouse    placeKind = "house"
	kindStreet   placeKind = "street"
	kindArea     placeKind = "area"
	kindLandmark placeKind = "landmark"
	kindVenue    placeKind = "venue"
	// kindAuxiliary is a bus stop, car park or similar, usually named after something nearby.
	kindAuxiliary placeKind = "auxiliary"
)

// tagSelector maps an OpenStreetMap key to its selected values; nil selects every value.
type tagSelector map[string][]string

var (
	// excludedTags select named features that are not destinations.
	excludedTags = tagSelector{
		"aeroway":  {"runway", "taxiway"},
		"boundary": {"administrative", "maritime", "political", "postal_code", "timezone"},
		"highway":  {"proposed"},
		"natural":  {"coastline"},
		"power":    {"cable", "line"},
		"railway":  {"abandoned", "light_rail", "rail", "subway", "tram"},
		"route":    nil,
		"waterway": {"canal", "ditch", "drain", "river", "stream"},
	}
	auxiliaryTags = tagSelector{
		"amenity":          {"atm", "bench", "bicycle_parking", "bicycle_rental", "parking", "parking_entrance", "taxi"},
		"highway":          {"bus_stop", "crossing", "elevator", "motorway_junction", "platform", "traffic_signals"},
		"public_transport": {"platform", "stop_position"},
		"railway":          {"platform", "stop", "subway_entrance", "tram_stop"},
		"tourism":          {"information"},
	}
	landmarkTags = tagSelector{
		"aeroway":  {"aerodrome", "terminal"},
		"amenity":  {"bus_station", "casino", "ferry_terminal", "hospital", "marketplace", "theatre", "townhall", "university"},
		"historic": {"castle", "fort", "monument"},
		"leisure":  {"park", "stadium"},
		"natural":  {"beach"},
		"place":    {"square"},
		"railway":  {"station"},
		"shop":     {"mall"},
		"tourism":  {"attraction", "museum", "zoo"},
	}
	areaTags   = tagSelector{"place": {"hamlet", "neighbourhood", "quarter", "suburb", "town", "village"}}
	streetTags = tagSelector{"highway": nil}

	alternateNameKeys = []string{"alt_name", "int_name", "loc_name", "official_name", "short_name"}
)

// osmTags are the properties of a feature.
type osmTags map[string]any

// getText returns the value of key on one line, or "" if key is absent.
func (t osmTags) getText(key string) string {
	if t[key] == nil {
		return ""
	}
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(fmt.Sprint(t[key]), isSeparator), " ")
}

func (t osmTags) matchesAny(selector tagSelector) bool {
	for key, values := range selector {
		if value := t.getText(key); value != "" && (values == nil || slices.Contains(values, value)) {
			return true
		}
	}
	return false
}

// classifyPlace returns kindHouse for a feature that can be found only by its street address.
func (t osmTags) classifyPlace() placeKind {
	switch {
	case t.getText("name") == "":
		return kindHouse
	case t.matchesAny(landmarkTags):
		return kindLandmark
	case t.matchesAny(auxiliaryTags):
		return kindAuxiliary
	case t.matchesAny(areaTags):
		return kindArea
	case t.matchesAny(streetTags):
		return kindStreet
	case t.matchesAny(excludedTags):
		return kindHouse
	default:
		return kindVenue
	}
}

// getAlternateNames returns the feature's other names and its translations (name:en, name:zh).
func (t osmTags) getAlternateNames() []string {
	names := []string{}
	for key := range t {
		language, isTranslation := strings.CutPrefix(key, "name:")
		language, _, _ = strings.Cut(language, "-")
		if (isTranslation && len(language) <= 3) || slices.Contains(alternateNameKeys, key) {
			names = append(names, strings.Split(t.getText(key), ";")...)
		}
	}
	slices.Sort(names)
	return slices.Compact(names)
}
