package geo

import (
	"testing"

	"vaiven/internal/db"

	"github.com/stretchr/testify/assert"
)

func describeCityCenter(addresses ...db.Address) string {
	address, _ := buildReverseIndex(addresses).findNearestAddress(cityCenter)
	return address.Text
}

func TestFindNearestAddress_ReturnsFirstNumberOfNearestBuilding(t *testing.T) {
	assert.Equal(t, "Durazno 10", describeCityCenter(buildHouse("Ejido", "1", offsetNorth(-90)), buildHouse("Durazno", "10,12", offsetNorth(80))))
}

func TestFindNearestAddress_SearchesWithin200MetersInEveryDirection(t *testing.T) {
	for bearing := 0.0; bearing < 360; bearing += 45 {
		assert.Equal(t, "Ejido 1", describeCityCenter(buildHouse("Ejido", "1", OffsetPoint(cityCenter, bearing, 199))))
		assert.Empty(t, describeCityCenter(buildHouse("Ejido", "1", OffsetPoint(cityCenter, bearing, 201))))
	}
}

func TestFindNearestAddress_PrefersAdjacentHouseToShopName(t *testing.T) {
	assert.Equal(t, "Ejido 1", describeCityCenter(buildPlace(kindVenue, "Kiosco", offsetNorth(5)), buildHouse("Ejido", "1", offsetNorth(20))))
}

func TestFindNearestAddress_NamesParkWithoutAdjacentHouse(t *testing.T) {
	assert.Equal(t, "Prado", describeCityCenter(buildPlace(kindLandmark, "Prado", offsetNorth(50)), buildHouse("Ejido", "1", offsetNorth(150))))
}
