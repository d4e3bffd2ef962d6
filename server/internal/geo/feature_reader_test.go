package geo

import (
	"bytes"
	"compress/gzip"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/db"
)

const pointGeometry = `{"type":"Point","coordinates":[7.42,43.73]}`

var houseLine = formatFeature(pointGeometry, `{"addr:street":"Rue Grimaldi","addr:housenumber":"12"}`)

func formatFeature(geometry, tags string) string {
	return "\x1e" + `{"type":"Feature","geometry":` + geometry + `,"properties":` + tags + "}\n"
}

func readAllAddresses(input []byte) (addresses []db.Address, err error) {
	err = readAddresses(bytes.NewReader(input), func(address db.Address) error {
		addresses = append(addresses, address)
		return nil
	})
	return addresses, err
}

func readSingleAddress(t *testing.T, input string) db.Address {
	t.Helper()
	addresses, err := readAllAddresses([]byte(input))
	require.NoError(t, err)
	require.Len(t, addresses, 1)
	return addresses[0]
}

func compressText(t *testing.T, text string) string {
	t.Helper()
	var compressed strings.Builder
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, text)
	require.NoError(t, errors.Join(err, writer.Close()))
	return compressed.String()
}

func TestReadAddresses_ReadsEquivalentFormsAlike(t *testing.T) {
	expectedAddress := db.Address{Kind: "house", AlternateNames: []string{}, Street: "Rue Grimaldi", HouseNumbers: "12", Lat: 43.73, Lng: 7.42}
	inputs := map[string]string{
		"plain":                houseLine,
		"gzip":                 compressText(t, houseLine),
		"no record separator":  houseLine[1:],
		"byte order mark":      "\ufeff" + houseLine,
		"CRLF and blank lines": "\r\n" + strings.ReplaceAll(houseLine, "\n", "\r\n\r\n"),
		"numeric house number": strings.Replace(houseLine, `"12"`, "12", 1),
		"altitude":             strings.Replace(houseLine, "43.73", "43.73,12", 1),
		"control characters":   strings.Replace(houseLine, "Rue ", ` Rue\u0000\n`, 1),
	}
	for name, input := range inputs {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expectedAddress, readSingleAddress(t, input))
		})
	}
}

func TestReadAddresses_NamesLineOfInvalidFeature(t *testing.T) {
	invalidLines := map[string]string{
		"truncated":             houseLine[:50],
		"not JSON":              "street,number\n",
		"feature collection":    `{"type":"FeatureCollection","features":[]}`,
		"Latin-1":               strings.Replace(houseLine, "Rue", "All\xe9e", 1),
		"projected coordinates": strings.Replace(houseLine, "7.42,43.73", "826000,5424000", 1),
		"one coordinate":        strings.Replace(houseLine, "7.42,43.73", "7.42", 1),
		"null coordinate":       strings.Replace(houseLine, "7.42", "null", 1),
		"empty polygon":         formatFeature(`{"type":"Polygon","coordinates":[[]]}`, `{"name":"Casino"}`),
	}
	for name, invalidLine := range invalidLines {
		t.Run(name, func(t *testing.T) {
			_, err := readAllAddresses([]byte(houseLine + invalidLine))

			assert.ErrorContains(t, err, "line 2:")
		})
	}
}

func TestReadAddresses_RejectsGzipFileTruncatedAfterCompleteLine(t *testing.T) {
	compressed := compressText(t, houseLine)

	_, err := readAllAddresses([]byte(compressed[:len(compressed)-4]))

	assert.EqualError(t, err, "line 2: the compressed file is truncated")
}

func TestReadAddresses_SkipsFeaturesThatAreNotDestinations(t *testing.T) {
	input := formatFeature(pointGeometry, `{"highway":"crossing"}`) +
		formatFeature(pointGeometry, `{"addr:housenumber":"3"}`) +
		formatFeature(pointGeometry, `{"name":"France","boundary":"administrative"}`) +
		formatFeature("null", `{"name":"Casino"}`)

	addresses, err := readAllAddresses([]byte(input))

	require.NoError(t, err)
	assert.Empty(t, addresses)
}

func TestReadAddresses_ClassifiesPlaceByTags(t *testing.T) {
	expectedKinds := map[string]placeKind{
		`"amenity":"theatre"`: kindLandmark, `"highway":"bus_stop"`: kindAuxiliary, `"highway":"primary"`: kindStreet,
		`"place":"suburb"`: kindArea, `"shop":"bakery"`: kindVenue,
	}
	for tag, expectedKind := range expectedKinds {
		assert.EqualValues(t, expectedKind, readSingleAddress(t, formatFeature(pointGeometry, `{"name":"Casino",`+tag+`}`)).Kind)
	}
}

func TestReadAddresses_CollectsAlternateNamesAndTranslations(t *testing.T) {
	tags := `{"name":"Musée","alt_name":"A;B","name:en":"Museum","name:etymology":"C"}`

	assert.Equal(t, []string{"A", "B", "Museum"}, readSingleAddress(t, formatFeature(pointGeometry, tags)).AlternateNames)
}

func TestReadAddresses_LocatesBentStreetOnItsLine(t *testing.T) {
	line := `{"type":"LineString","coordinates":[[7,43],[7,43.03],[7.01,43.03]]}`

	assert.InDelta(t, 7, readSingleAddress(t, formatFeature(line, `{"name":"Rue Grimaldi"}`)).Lng, 1e-9)
}
