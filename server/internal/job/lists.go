package job

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/pagination"
)

const (
	recentJobCount     = 50
	recentAddressCount = 8
)

// ListJobs returns a page of the jobs in which profileID has the role of params, newest first.
func (s *Service) ListJobs(ctx context.Context, profileID uuid.UUID, params api.ListJobsParams) (api.JobList, error) {
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.Newest)
	if err != nil {
		return api.JobList{}, err
	}
	viewer := Viewer{ProfileID: profileID, Role: *cmp.Or(params.Role, new(api.RoleCustomer))}
	keys, err := s.listJobKeys(ctx, viewer, params.Status, page)
	if err != nil {
		return api.JobList{}, err
	}
	list, err := s.loadPage(ctx, viewer, page, keys)
	if params.Status != nil && *params.Status == api.JobFilterActive {
		// A job can end between the query for keys and the query for views.
		list.Items = slices.DeleteFunc(list.Items, func(view api.Job) bool { return !view.Active })
	}
	return list, err
}

// ListRecentAddresses returns the distinct drop-offs of the customer's latest jobs, newest first.
func (s *Service) ListRecentAddresses(ctx context.Context, customerID uuid.UUID) (api.AddressList, error) {
	page := pagination.Page[pagination.TimeKey]{After: pagination.Newest, Size: recentJobCount}
	keys, err := s.listJobKeys(ctx, Viewer{ProfileID: customerID, Role: api.RoleCustomer}, nil, page)
	if err != nil {
		return api.AddressList{}, err
	}
	drops, err := s.Store.ListDistinctDrops(ctx, db.ListDistinctDropsParams{JobIds: listKeyIDs(keys), RowLimit: recentAddressCount})
	if err != nil {
		return api.AddressList{}, fmt.Errorf("list drop-offs of customer %s: %w", customerID, err)
	}
	addresses := make([]api.Address, len(drops))
	for index, drop := range drops {
		addresses[index] = api.Address{Text: drop.DropText, Lat: drop.DropLat, Lng: drop.DropLng}
	}
	return api.AddressList{Items: addresses}, nil
}

func (s *Service) listJobKeys(
	ctx context.Context, viewer Viewer, filter *api.JobFilter, page pagination.Page[pagination.TimeKey],
) ([]pagination.TimeKey, error) {
	params := db.ListJobKeysParams{ActiveValues: []bool{true, false}, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit()}
	if filter != nil {
		params.ActiveValues = []bool{*filter == api.JobFilterActive}
	}
	switch viewer.Role {
	case api.RoleCustomer:
		params.CustomerID = &viewer.ProfileID
	case api.RoleDriver, api.RolePartner:
		params.DriverID, params.IsRide = &viewer.ProfileID, viewer.Role == api.RoleDriver
	case api.RoleRestaurant:
		params.RestaurantOwnerID = &viewer.ProfileID
	case api.RoleFleet:
		params.FleetOwnerID = &viewer.ProfileID
	}
	rows, err := s.Store.ListJobKeys(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list jobs of %s %s: %w", viewer.Role, viewer.ProfileID, err)
	}
	keys := make([]pagination.TimeKey, len(rows))
	for index, row := range rows {
		keys[index] = pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	}
	return keys, nil
}

// loadPage cuts keys to the page size and loads the views of their jobs.
func (s *Service) loadPage(ctx context.Context, viewer Viewer, page pagination.Page[pagination.TimeKey], keys []pagination.TimeKey) (api.JobList, error) {
	keys, nextCursor := pagination.Cut(page, keys, func(key pagination.TimeKey) pagination.TimeKey { return key })
	views, err := s.loadViews(ctx, s.Store.Queries, viewer, listKeyIDs(keys))
	s.addETAs(ctx, views...)
	return api.JobList{Items: views, NextCursor: nextCursor}, err
}

func listKeyIDs(keys []pagination.TimeKey) []uuid.UUID {
	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	return ids
}
