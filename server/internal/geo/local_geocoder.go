package geo

import (
	"context"
	"fmt"
	"sync/atomic"

	"vaiven/internal/db"
)

// dataset is one version of the address table, indexed in memory.
type dataset struct {
	version int64
	search  *searchIndex
	reverse reverseIndex
	center  Point
}

func buildDataset(version int64, addresses []db.Address) *dataset {
	search := buildSearchIndex(addresses)
	return &dataset{version: version, search: search, reverse: buildReverseIndex(addresses), center: search.calculateCenter()}
}

// LocalGeocoder is the Geocoder on the imported addresses. Lookups never query the database.
type LocalGeocoder struct {
	Router
	dataset atomic.Pointer[dataset]
}

// NewLocalGeocoder returns a geocoder that has no addresses until ReloadAddresses is called.
func NewLocalGeocoder(router Router) *LocalGeocoder {
	geocoder := &LocalGeocoder{Router: router}
	geocoder.dataset.Store(buildDataset(0, nil))
	return geocoder
}

// ReloadAddresses rebuilds the indexes if an import has committed since the last call.
// Lookups use the previous indexes until then.
func (g *LocalGeocoder) ReloadAddresses(ctx context.Context, store *db.Store) error {
	// The version is read first: an import between the two queries then causes one more reload.
	version, err := store.GetAddressVersion(ctx)
	if err != nil {
		return fmt.Errorf("get address version: %w", err)
	}
	if version == g.dataset.Load().version {
		return nil
	}
	addresses, err := store.ListAddresses(ctx)
	if err != nil {
		return fmt.Errorf("list addresses of version %d: %w", version, err)
	}
	g.dataset.Store(buildDataset(version, addresses))
	return nil
}

// SearchAddresses implements Geocoder.
func (g *LocalGeocoder) SearchAddresses(query string, origin Point) []Address {
	return g.dataset.Load().search.searchAddresses(query, origin)
}

// FindNearestAddress implements Geocoder.
func (g *LocalGeocoder) FindNearestAddress(point Point) (Address, bool) {
	return g.dataset.Load().reverse.findNearestAddress(point)
}

// GetMapCenter implements Geocoder.
func (g *LocalGeocoder) GetMapCenter() Point {
	return g.dataset.Load().center
}
