// Package simulation plays drivers, restaurants and customers through the public API, so that one
// person can try each role. A "user" is a person in the app, as opposed to a simulated account.
package simulation

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"sync/atomic"
	"time"

	"vaiven/dev/account"
	"vaiven/dev/seed"
	"vaiven/internal/geo"
)

const tickInterval = 2 * time.Second

// Settings are the simulation's switch and centre.
type Settings struct {
	Enabled bool    `json:"enabled"`
	Lat     float64 `json:"lat"`
	Lng     float64 `json:"lng"`
}

// GetCenter returns the position around which the simulated accounts work.
func (s Settings) GetCenter() geo.Point {
	return geo.Point{Lat: s.Lat, Lng: s.Lng}
}

// Simulation advances every simulated account once per tick.
type Simulation struct {
	authenticator account.Authenticator
	settings      atomic.Pointer[Settings]
	sessions      sessionRegistry
	// actors is nil until the simulation is first enabled.
	actors atomic.Pointer[actors]
}

type actors struct {
	drivers     []*driver
	restaurants []*restaurant
	customers   *customerPool
}

// tick is the state that all actors share during one step.
type tick struct {
	Settings
	users     []*user
	customers *customerPool
}

// New returns a simulation centred on seed.Center.
func New(authenticator account.Authenticator, enabled bool) *Simulation {
	simulation := &Simulation{authenticator: authenticator}
	simulation.SetSettings(Settings{Enabled: enabled, Lat: seed.Center.Lat, Lng: seed.Center.Lng})
	return simulation
}

// GetSettings returns the current settings.
func (s *Simulation) GetSettings() Settings {
	return *s.settings.Load()
}

// SetSettings takes effect at the next tick. When disabled, drivers finish their jobs and go offline.
func (s *Simulation) SetSettings(settings Settings) {
	s.settings.Store(&settings)
}

// Run calls RunTick every tickInterval until ctx is cancelled.
func (s *Simulation) Run(ctx context.Context) {
	ticks := time.Tick(tickInterval)
	for {
		if err := s.RunTick(ctx); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "simulation tick failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}

// RunTick advances simulated time by tickInterval. One actor's failure does not stop the others.
func (s *Simulation) RunTick(ctx context.Context) error {
	settings := s.GetSettings()
	if s.actors.Load() == nil {
		if !settings.Enabled {
			return nil
		}
		if err := s.signInActors(ctx); err != nil {
			return err
		}
	}
	signedIn := s.actors.Load()
	currentTick := tick{Settings: settings, users: s.sessions.listUsers(ctx, s.authenticator), customers: signedIn.customers}

	errs := []error{signedIn.customers.runStep(ctx, currentTick)}
	for _, simulatedDriver := range signedIn.drivers {
		errs = append(errs, simulatedDriver.runStep(ctx, currentTick))
	}
	for _, simulatedRestaurant := range signedIn.restaurants {
		errs = append(errs, simulatedRestaurant.runStep(ctx, currentTick))
	}
	return errors.Join(errs...)
}

func (s *Simulation) signInActors(ctx context.Context) error {
	var errs []error
	signIn := func(person seed.Person) *account.Account {
		signedInAccount, err := s.authenticator.SignIn(ctx, person.Phone)
		errs = append(errs, err)
		return signedInAccount
	}

	signedIn := &actors{customers: newCustomerPool()}
	for index, person := range append(seed.ListSimulatedDrivers(), seed.InvitableDrivers...) {
		isInvitable := slices.Contains(seed.InvitableDrivers, person)
		signedIn.drivers = append(signedIn.drivers, &driver{Account: signIn(person), index: index, isInvitable: isInvitable})
	}
	for _, details := range seed.Restaurants {
		signedIn.restaurants = append(signedIn.restaurants, &restaurant{Account: signIn(details.Owner), seededAddress: details.Address})
	}
	for _, person := range seed.Customers {
		signedIn.customers.customers = append(signedIn.customers.customers, &customer{Account: signIn(person)})
	}
	if err := errors.Join(errs...); err != nil {
		return err
	}
	for _, simulatedCustomer := range signedIn.customers.customers {
		if err := simulatedCustomer.resumeJob(ctx); err != nil {
			return err
		}
	}
	s.actors.Store(signedIn)
	return nil
}
