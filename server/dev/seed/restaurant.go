package seed

import (
	"context"
	"image/color"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/internal/pricing"
)

// Restaurant is an invented restaurant and its menu.
type Restaurant struct {
	Owner   Person
	Address Address

	name, cuisine string
	isClosed      bool
	cover         cover
	menu          []category
}

// cover describes a restaurant's image: three illustrations on a gradient.
type cover struct {
	left, center, right  string
	startColor, endColor color.RGBA
}

type category struct {
	name   string
	dishes []dish
}

type dish struct {
	name, description string
	// price is in whole currency units.
	price        int64
	illustration string
	isAvailable  bool
}

// IsSimulatedRestaurant reports whether name is a seeded restaurant that has no test login.
func IsSimulatedRestaurant(name string) bool {
	return slices.ContainsFunc(Restaurants, func(restaurant Restaurant) bool {
		return restaurant.name == name && restaurant.Owner != testRestaurantOwner
	})
}

func createRestaurant(ctx context.Context, owner *account.Account, restaurant Restaurant, currency pricing.Currency) error {
	if owner.Profile.RestaurantID != nil {
		return nil
	}
	coverURL, err := uploadCover(ctx, owner, restaurant.cover)
	if err != nil {
		return err
	}
	created, err := owner.CreateRestaurantWithResponse(ctx, api.RestaurantInput{
		Name: restaurant.name, Cuisine: restaurant.cuisine, ImageURL: &coverURL,
		AddressText: restaurant.Address.Text, Lat: restaurant.Address.Lat, Lng: restaurant.Address.Lng,
	})
	if err != nil {
		return err
	}
	for _, menuCategory := range restaurant.menu {
		if err := createCategory(ctx, owner, created.JSON201.ID, menuCategory, currency); err != nil {
			return err
		}
	}
	_, err = owner.UpdateRestaurantWithResponse(ctx, created.JSON201.ID, api.RestaurantUpdate{IsOpen: new(!restaurant.isClosed)})
	return err
}

func createCategory(ctx context.Context, owner *account.Account, restaurantID uuid.UUID, menuCategory category, currency pricing.Currency) error {
	created, err := owner.CreateMenuCategoryWithResponse(ctx, restaurantID, api.MenuCategoryInput{Name: menuCategory.name})
	if err != nil {
		return err
	}
	for _, item := range menuCategory.dishes {
		imageURL, err := uploadIllustration(ctx, owner, item.illustration)
		if err != nil {
			return err
		}
		_, err = owner.CreateMenuItemWithResponse(ctx, created.JSON201.ID, api.MenuItemInput{
			Name: item.name, Description: &item.description, Price: currency.ToMinorUnits(item.price),
			Available: item.isAvailable, ImageURL: &imageURL,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
