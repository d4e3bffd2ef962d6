package job

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
)

// Viewer is an account in one of its roles.
type Viewer struct {
	ProfileID uuid.UUID
	Role      api.Role
}

// record is a job row and what a transition needs beside it.
type record struct {
	db.Job
	restaurantOwnerID *uuid.UUID
	// transitionReason is the actor's optional reason for the next transition.
	transitionReason *string
}

func lockJob(ctx context.Context, tx *db.Tx, jobID uuid.UUID) (*record, error) {
	row, err := tx.LockJob(ctx, jobID)
	if err != nil {
		return nil, fmt.Errorf("lock job %s: %w", jobID, db.ReplaceNoRows(err, apperror.ErrNotFound))
	}
	return &record{Job: row.Job, restaurantOwnerID: row.RestaurantOwnerID}, nil
}

// listParties returns the customer, the driver and the restaurant, in that order, where they exist.
func (job *record) listParties() []Viewer {
	var parties []Viewer
	addParty := func(profileID *uuid.UUID, role api.Role) {
		if profileID != nil {
			parties = append(parties, Viewer{ProfileID: *profileID, Role: role})
		}
	}
	addParty(job.CustomerID, api.RoleCustomer)
	addParty(job.DriverID, getDriverRole(job.Job))
	addParty(job.restaurantOwnerID, api.RoleRestaurant)
	return parties
}

// listPartyIDs returns the distinct accounts of the parties.
func (job *record) listPartyIDs() []uuid.UUID {
	var profileIDs []uuid.UUID
	for _, party := range job.listParties() {
		if !slices.Contains(profileIDs, party.ProfileID) {
			profileIDs = append(profileIDs, party.ProfileID)
		}
	}
	return profileIDs
}

// findParty returns profileID as the first party with one of allowedRoles. One account can be two
// parties, such as an owner who orders from their own restaurant.
func (job *record) findParty(profileID uuid.UUID, allowedRoles roles) (Viewer, error) {
	var err error = apperror.ErrNotFound
	for _, party := range job.listParties() {
		if party.ProfileID != profileID {
			continue
		}
		if slices.Contains(allowedRoles, party.Role) {
			return party, nil
		}
		err = ErrActionForbidden
	}
	return Viewer{}, err
}
