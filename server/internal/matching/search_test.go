package matching

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/test/property"
	"vaiven/test/testdb"
)

var searchTime = time.Date(2030, time.June, 3, 15, 0, 0, 0, time.UTC)

// pickups covers a mid-latitude city, the equator, both sides of the antimeridian, the Arctic and a pole.
var pickups = []geo.Point{
	{Lat: -34.9, Lng: -56.2}, {Lat: 0.001, Lng: 32.5}, {Lat: -16.8, Lng: 179.999},
	{Lat: -16.8, Lng: -179.999}, {Lat: 78.2, Lng: 15.6}, {Lat: 89.99, Lng: 10},
}

type testPartner struct {
	id          uuid.UUID
	point       geo.Point
	isOnline    bool
	positionAge time.Duration
}

func drawPointNear(t *rapid.T, center geo.Point, maxDistanceM int) geo.Point {
	const stepCount = 64
	bearing := rapid.IntRange(0, stepCount).Draw(t, "bearing step") * 360 / stepCount
	distanceM := rapid.IntRange(0, stepCount).Draw(t, "distance step") * maxDistanceM / stepCount
	return geo.OffsetPoint(center, float64(bearing), float64(distanceM))
}

func insertPartner(t *rapid.T, store *db.Store, partner testPartner) {
	_, err := store.Pool.Exec(t.Context(), `
		WITH profile AS (INSERT INTO profiles (id, created_at) VALUES ($1, $2)),
		driver AS (INSERT INTO driver_profiles (profile_id, kinds, kind, online) VALUES ($1, '{partner}', 'partner', $3))
		INSERT INTO driver_positions (driver_id, reported_at, cell, lat, lng, service_class) VALUES ($1, $2, $4, $5, $6, $7)`,
		partner.id, searchTime.Add(-partner.positionAge), partner.isOnline,
		CalculateCell(partner.point), partner.point.Lat, partner.point.Lng, DeliveryClass)
	require.NoError(t, err)
}

// listNearestDistances is the brute-force reference of FindNearestDrivers.
func listNearestDistances(partners []testPartner, pickup geo.Point, count int) []float64 {
	var distances []float64
	for _, partner := range partners {
		distanceM := geo.CalculateDistanceM(pickup, partner.point)
		if partner.isOnline && partner.positionAge <= time.Minute && distanceM <= 5000 {
			distances = append(distances, distanceM)
		}
	}
	slices.Sort(distances)
	return distances[:min(count, len(distances))]
}

func TestFindNearestDrivers_EqualsBruteForce(t *testing.T) {
	t.Parallel()
	store, err := db.Open(t.Context(), testdb.CreateMigrated(t))
	require.NoError(t, err)
	t.Cleanup(store.Close)

	property.Check(t, func(t *rapid.T) {
		_, err := store.Pool.Exec(t.Context(), "DELETE FROM driver_profiles")
		require.NoError(t, err)
		pickup := drawPointNear(t, rapid.SampledFrom(pickups).Draw(t, "area"), 1000)
		partners := make([]testPartner, rapid.IntRange(0, 12).Draw(t, "partner count"))
		for index := range partners {
			partners[index] = testPartner{
				id:          uuid.New(),
				point:       drawPointNear(t, pickup, 6000),
				isOnline:    rapid.SampledFrom([]bool{true, true, true, false}).Draw(t, "online"),
				positionAge: rapid.SampledFrom([]time.Duration{0, 60 * time.Second, 61 * time.Second}).Draw(t, "position age"),
			}
			insertPartner(t, store, partners[index])
		}
		count := rapid.IntRange(1, 8).Draw(t, "count")

		var candidates []Candidate
		require.NoError(t, store.WithTx(t.Context(), func(tx *db.Tx) (err error) {
			candidates, err = FindNearestDrivers(t.Context(), tx, Search{ServiceClass: DeliveryClass, Pickup: pickup, Now: searchTime}, count)
			return err
		}))

		expectedDistances := listNearestDistances(partners, pickup, count)
		require.Len(t, candidates, len(expectedDistances))
		for index, candidate := range candidates {
			assert.InDelta(t, expectedDistances[index], geo.CalculateDistanceM(pickup, candidate.Point), 0.001)
		}
	})
}
