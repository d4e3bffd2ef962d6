package restaurant

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/i18n"
	"vaiven/internal/idempotency"
	"vaiven/internal/job"
	"vaiven/internal/pricing"
	"vaiven/internal/text"
)

// CreateRestaurant registers a closed restaurant, which gives ownerID the restaurant role.
func (s *Service) CreateRestaurant(ctx context.Context, ownerID uuid.UUID, input api.RestaurantInput) (api.Restaurant, error) {
	position := geo.Point{Lat: input.Lat, Lng: input.Lng}
	if err := cmp.Or(normalizeDetails(&input.Name, &input.Cuisine, &input.AddressText), position.Validate()); err != nil {
		return api.Restaurant{}, err
	}

	return idempotency.CommitResult(ctx, s.Store, func(tx *db.Tx) (api.Restaurant, error) {
		if err := s.claimImage(ctx, tx, ownerID, input.ImageURL); err != nil {
			return api.Restaurant{}, err
		}
		created, err := tx.CreateRestaurant(ctx, db.CreateRestaurantParams{
			OwnerID:     ownerID,
			Name:        input.Name,
			Cuisine:     input.Cuisine,
			ImageURL:    input.ImageURL,
			AddressText: input.AddressText,
			Lat:         input.Lat,
			Lng:         input.Lng,
		})
		if db.IsConstraintViolation(err, "restaurants_one_per_owner") {
			return api.Restaurant{}, ErrRestaurantExists
		}
		if err != nil {
			return api.Restaurant{}, fmt.Errorf("create restaurant: %w", err)
		}
		return toAPIRestaurant(created), tx.RefreshRestaurantSearchText(ctx, created.ID)
	})
}

// GetRestaurant returns a restaurant, with its distance and delivery fee if params has a position.
func (s *Service) GetRestaurant(ctx context.Context, viewerID, restaurantID uuid.UUID, params api.GetRestaurantParams) (api.Restaurant, error) {
	row, err := s.getVisibleRestaurant(ctx, viewerID, restaurantID)
	if err != nil {
		return api.Restaurant{}, err
	}
	if destination, hasDestination := geo.ParseOptionalPoint(params.Lat, params.Lng); hasDestination {
		return s.describeDelivery(row, destination), nil
	}
	return toAPIRestaurant(row), nil
}

// UpdateRestaurant applies the fields present in update. A suspended restaurant cannot open.
func (s *Service) UpdateRestaurant(ctx context.Context, ownerID, restaurantID uuid.UUID, update api.RestaurantUpdate) (api.Restaurant, error) {
	if err := normalizeDetails(update.Name, update.Cuisine, update.AddressText); err != nil {
		return api.Restaurant{}, err
	}

	var updated db.Restaurant
	err := s.editRestaurant(ctx, ownerID, func(tx *db.Tx, owned db.Restaurant) (err error) {
		if owned.ID != restaurantID {
			return apperror.ErrNotFound
		}
		if owned.Suspended && update.IsOpen != nil && *update.IsOpen {
			return ErrRestaurantSuspended.WithParams(i18n.Params{"supportContact": s.SupportContact})
		}
		imageURL := applyImageUpdate(owned.ImageURL, update.ImageURL)
		if err := s.claimImage(ctx, tx, ownerID, imageURL); err != nil {
			return err
		}
		updated, err = tx.UpdateRestaurant(ctx, db.UpdateRestaurantParams{
			ID:          restaurantID,
			Name:        update.Name,
			Cuisine:     update.Cuisine,
			AddressText: update.AddressText,
			Lat:         update.Lat,
			Lng:         update.Lng,
			IsOpen:      update.IsOpen,
			ImageURL:    imageURL,
		})
		if err != nil {
			return err
		}
		return geo.Point{Lat: updated.Lat, Lng: updated.Lng}.Validate()
	})
	return toAPIRestaurant(updated), err
}

// getVisibleRestaurant hides a suspended restaurant from everyone but its owner.
func (s *Service) getVisibleRestaurant(ctx context.Context, viewerID, restaurantID uuid.UUID) (db.Restaurant, error) {
	row, err := s.Store.GetVisibleRestaurant(ctx, db.GetVisibleRestaurantParams{ID: restaurantID, ViewerID: viewerID})
	return row, db.ReplaceNoRows(err, apperror.ErrNotFound)
}

// describeDelivery adds the straight-line distance to destination and its delivery fee. With road
// routes this fee is a lower bound; the quote at checkout is exact.
func (s *Service) describeDelivery(row db.Restaurant, destination geo.Point) api.Restaurant {
	route := geo.MeasureStraightLine(geo.Point{Lat: row.Lat, Lng: row.Lng}, destination)
	restaurant := toAPIRestaurant(row)
	restaurant.DistanceM = &route.DistanceM
	if route.DistanceM <= job.MaxDeliveryDistanceM {
		restaurant.DeliveryFee = new(pricing.CalculateFare(s.DeliveryRate, s.Currency, route.DistanceM, route.DurationS))
	}
	return restaurant
}

func normalizeDetails(name, cuisine, addressText *string) error {
	return cmp.Or(text.NormalizeRequired("name", name), text.NormalizeRequired("cuisine", cuisine), text.NormalizeRequired("addressText", addressText))
}

func toAPIRestaurant(row db.Restaurant) api.Restaurant {
	return api.Restaurant{
		ID:          row.ID,
		Name:        row.Name,
		Cuisine:     row.Cuisine,
		ImageURL:    row.ImageURL,
		AddressText: row.AddressText,
		Lat:         row.Lat,
		Lng:         row.Lng,
		IsOpen:      row.IsOpen,
		Suspended:   row.Suspended,
		Rating:      job.SummarizeRatings(row.RatingSum, row.RatingCount),
	}
}
