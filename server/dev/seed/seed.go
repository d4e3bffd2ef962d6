// Package seed fills a development database with invented people, restaurants, a fleet and their history.
package seed

import (
	"context"
	"fmt"
	"time"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/internal/config"
	"vaiven/internal/db"
)

type accountsByPerson map[Person]*account.Account

// Apply creates through the API what is missing, and extends the history to the current time.
// It keeps every change that a user has made to the seeded records.
func Apply(ctx context.Context, authenticator account.Authenticator, store *db.Store, serverConfig config.Config) error {
	now := time.Now().In(serverConfig.TimeZone)
	accounts := accountsByPerson{}
	for _, person := range listPeople() {
		signedInAccount, err := authenticator.SignIn(ctx, person.Phone)
		if err != nil {
			return err
		}
		accounts[person] = signedInAccount
		if err := completeNewProfile(ctx, authenticator, signedInAccount, person); err != nil {
			return err
		}
	}
	for _, restaurant := range Restaurants {
		if err := createRestaurant(ctx, accounts[restaurant.Owner], restaurant, serverConfig.Currency); err != nil {
			return fmt.Errorf("create restaurant %q: %w", restaurant.name, err)
		}
	}
	if err := createFleet(ctx, accounts, now); err != nil {
		return fmt.Errorf("create fleet: %w", err)
	}
	if err := extendHistory(ctx, store, serverConfig, now); err != nil {
		return fmt.Errorf("extend history: %w", err)
	}
	return nil
}

func completeNewProfile(ctx context.Context, authenticator account.Authenticator, user *account.Account, person Person) error {
	if user.Profile.Name != "" {
		return nil
	}
	if person == testCustomer {
		if err := authenticator.VerifyEmail(ctx, user, testCustomerEmail); err != nil {
			return err
		}
		for _, input := range []api.SavedAddressInput{homeAddress.withLabel("Home"), workAddress.withLabel("Work")} {
			if _, err := user.CreateSavedAddressWithResponse(ctx, input); err != nil {
				return err
			}
		}
	}
	_, err := user.UpdateProfileWithResponse(ctx, api.ProfileUpdate{Name: &person.Name})
	return err
}
