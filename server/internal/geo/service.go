package geo

import (
	"context"
	"math"

	"vaiven/api"
	"vaiven/internal/i18n"
)

// Service serves the Geocoder's results as API models.
type Service struct {
	Geocoder Geocoder
}

// SearchAddresses ranks results by their distance from the caller, or else from the map centre.
func (s *Service) SearchAddresses(params api.SearchAddressesParams) api.AddressList {
	origin, hasOrigin := ParseOptionalPoint(params.Lat, params.Lng)
	if !hasOrigin {
		origin = s.Geocoder.GetMapCenter()
	}

	items := []api.Address{}
	for _, address := range s.Geocoder.SearchAddresses(params.Q, origin) {
		item := api.Address{Text: address.Text, Lat: address.Point.Lat, Lng: address.Point.Lng}
		if address.Detail != "" {
			item.Detail = &address.Detail
		}
		if hasOrigin {
			item.DistanceM = new(int(math.Round(CalculateDistanceM(origin, address.Point))))
		}
		items = append(items, item)
	}
	return api.AddressList{Items: items}
}

// GetPinAddress describes pin without moving it.
func (s *Service) GetPinAddress(ctx context.Context, pin Point) (api.PinAddress, error) {
	if err := pin.Validate(); err != nil {
		return api.PinAddress{}, err
	}
	address, isMatched := s.Geocoder.FindNearestAddress(pin)
	if !isMatched {
		address.Text = i18n.Translate(i18n.GetLanguage(ctx), "pinned_location", nil)
	}
	return api.PinAddress{Text: address.Text, Lat: pin.Lat, Lng: pin.Lng, Matched: isMatched}, nil
}
