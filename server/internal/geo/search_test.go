package geo

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/db"
)

var cityCenter = Point{Lat: -34.9, Lng: -56.2}

func offsetNorth(distanceM float64) Point {
	return OffsetPoint(cityCenter, 0, distanceM)
}

func buildPlace(kind placeKind, name string, point Point) db.Address {
	return db.Address{Kind: string(kind), Name: name, Lat: point.Lat, Lng: point.Lng}
}

func buildHouse(street, houseNumbers string, point Point) db.Address {
	return db.Address{Kind: string(kindHouse), Street: street, HouseNumbers: houseNumbers, Lat: point.Lat, Lng: point.Lng}
}

func searchAmong(query string, addresses ...db.Address) []Address {
	return buildSearchIndex(addresses).searchAddresses(query, cityCenter)
}

func findFirstResult(t *testing.T, query string, addresses ...db.Address) Address {
	t.Helper()
	results := searchAmong(query, addresses...)
	require.NotEmpty(t, results, query)
	return results[0]
}

func TestSearchAddresses_WorksInAnyScript(t *testing.T) {
	expectedTexts := map[string]string{
		"ТВЕРСКАЯ 12":      "Тверская улица 12",
		"οδος ερμου 12":    "Οδός Ερμού 12",
		"التحرير ١٢":       "شارع التحرير 12",
		"南京12":             "南京东路 12",
		"สุขุมวิท 12":      "ถนนสุขุมวิท 12",
		"테헤라 12":           "테헤란로 12",
		"जनपथ १२":          "जनपथ मार्ग 12",
		"hauptstrasse 12":  "Hauptstraße 12",
		"ISTIKLAL 12":      "İstiklal Caddesi 12",
		"marszalkowska 12": "Marszałkowska 12",
	}
	var addresses []db.Address
	for _, text := range expectedTexts {
		addresses = append(addresses, buildHouse(strings.TrimSuffix(text, " 12"), "12", cityCenter))
	}

	for query, expectedText := range expectedTexts {
		assert.Equal(t, expectedText, findFirstResult(t, query, addresses...).Text)
	}
}

func TestSearchAddresses_FindsEachNumberOfList(t *testing.T) {
	building := buildHouse("Durazno", "10, 12;12 BIS", cityCenter)
	expectedTexts := map[string]string{"durazno 12": "Durazno 12", "durazno 12 bis": "Durazno 12 BIS", "12bis durazno": "Durazno 12 BIS"}

	for query, expectedText := range expectedTexts {
		assert.Equal(t, expectedText, findFirstResult(t, query, building).Text)
	}
}

func TestSearchAddresses_ReplacesUnknownNumberWithNearestOne(t *testing.T) {
	buildings := []db.Address{buildHouse("Durazno", "100", cityCenter), buildHouse("Durazno", "200", offsetNorth(100))}
	expectedTexts := map[string]string{
		"durazno 1": "Durazno 100", "durazno 149": "Durazno 100", "durazno 151": "Durazno 200", "durazno 9999": "Durazno 200",
	}

	for query, expectedText := range expectedTexts {
		assert.Equal(t, expectedText, findFirstResult(t, query, buildings...).Text)
	}
}

func TestSearchAddresses_RanksLandmarkAboveItsNearerBusStop(t *testing.T) {
	busStop := buildPlace(kindAuxiliary, "Teatro Solís", cityCenter)
	theatre := buildPlace(kindLandmark, "Teatro Solís", offsetNorth(500))

	assert.Equal(t, offsetNorth(500), findFirstResult(t, "teatro solis", busStop, theatre).Point)
}

func TestSearchAddresses_ListsLandmarkAndItsEntranceOnce(t *testing.T) {
	entrance := buildPlace(kindAuxiliary, "Teatro Solis", cityCenter)
	theatre := buildPlace(kindLandmark, "Teatro Solís", offsetNorth(80))

	assert.Len(t, searchAmong("teatro solis", entrance, theatre), 1)
}

func TestSearchAddresses_RanksNearBranchAboveFarOne(t *testing.T) {
	far, near := buildPlace(kindVenue, "Farmashop", offsetNorth(3000)), buildPlace(kindVenue, "Farmashop", offsetNorth(1000))

	assert.Equal(t, offsetNorth(1000), findFirstResult(t, "farmashop", far, near).Point)
}

func TestSearchAddresses_SeparatesDistantStreetsOfOneName(t *testing.T) {
	results := searchAmong("main street 5", buildHouse("Main Street", "5", offsetNorth(9000)), buildHouse("Main Street", "5", cityCenter))

	assert.Equal(t, []Address{{Text: "Main Street 5", Point: cityCenter}, {Text: "Main Street 5", Point: offsetNorth(9000)}}, results)
}

func TestSearchAddresses_SelectsBranchByNeighbourhood(t *testing.T) {
	near, far := buildPlace(kindVenue, "Farmashop", cityCenter), buildPlace(kindVenue, "Farmashop", offsetNorth(5000))
	far.Street, far.HouseNumbers = "Avenida Brasil", "2500"

	result := findFirstResult(t, "farmashop pocitos", near, far, buildPlace(kindArea, "Pocitos", offsetNorth(5300)))

	assert.Equal(t, Address{Text: "Farmashop", Detail: "Avenida Brasil 2500, Pocitos", Point: offsetNorth(5000)}, result)
}

func TestSearchAddresses_LocatesCornerOfTwoStreets(t *testing.T) {
	result := findFirstResult(t, "colonia y ejido",
		buildHouse("Colonia", "1", cityCenter), buildHouse("Colonia", "2", offsetNorth(500)), buildHouse("Ejido", "1", offsetNorth(520)))

	assert.Equal(t, Address{Text: "Colonia & Ejido", Point: offsetNorth(500)}, result)
}

func TestSearchAddresses_HasNoCornerForStreetsThatDoNotMeet(t *testing.T) {
	results := searchAmong("colonia & ejido", buildHouse("Colonia", "1", cityCenter), buildHouse("Ejido", "1", offsetNorth(300)))

	assert.Equal(t, []Address{{Text: "Colonia", Point: cityCenter}, {Text: "Ejido", Point: offsetNorth(300)}}, results)
}
