package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
)

// GetJob returns the job as profileID may see it, or apperror.ErrNotFound for an unrelated account.
func (s *Service) GetJob(ctx context.Context, profileID, jobID uuid.UUID) (api.Job, error) {
	view, err := s.loadView(ctx, s.Store.Queries, Viewer{ProfileID: profileID}, jobID)
	s.addETAs(ctx, view)
	return view, err
}

// LockView locks the job and returns what GetJob would, without an ETA.
func (s *Service) LockView(ctx context.Context, tx *db.Tx, profileID, jobID uuid.UUID) (api.Job, error) {
	if _, err := lockJob(ctx, tx, jobID); err != nil {
		return api.Job{}, err
	}
	return s.loadView(ctx, tx.Queries, Viewer{ProfileID: profileID}, jobID)
}

func (s *Service) loadView(ctx context.Context, queries *db.Queries, viewer Viewer, jobID uuid.UUID) (api.Job, error) {
	views, err := s.loadViews(ctx, queries, viewer, []uuid.UUID{jobID})
	if err != nil {
		return api.Job{}, err
	}
	if len(views) == 0 {
		return api.Job{}, apperror.ErrNotFound
	}
	return views[0], nil
}

// loadViews returns the views of jobIDs in the same order, with a constant number of queries. Without
// viewer.Role, it uses the account's role in each job and omits the jobs in which it has none.
func (s *Service) loadViews(ctx context.Context, queries *db.Queries, viewer Viewer, jobIDs []uuid.UUID) ([]api.Job, error) {
	views := []api.Job{}
	if len(jobIDs) == 0 {
		return views, nil
	}
	rows, err := queries.ListJobDetails(ctx, db.ListJobDetailsParams{JobIds: jobIDs, ViewerID: viewer.ProfileID})
	if err != nil {
		return nil, fmt.Errorf("list job details: %w", err)
	}
	related, err := loadRelatedRows(ctx, queries, viewer.ProfileID, rows)
	if err != nil {
		return nil, fmt.Errorf("load rows related to jobs: %w", err)
	}
	for _, row := range rows {
		if access, isVisible := resolveAccess(row, viewer); isVisible {
			views = append(views, buildView(row, related, access, s.Clock.Now()))
		}
	}
	return views, nil
}

// relatedRows holds what a page of jobs refers to. profiles is keyed by profile id, the rest by job id.
type relatedRows struct {
	profiles map[uuid.UUID]db.ListJobPartyProfilesRow
	events   map[uuid.UUID][]api.JobEvent
	lines    map[uuid.UUID][]api.OrderLine
	ratings  map[uuid.UUID][]api.Rating
}

func loadRelatedRows(ctx context.Context, queries *db.Queries, viewerID uuid.UUID, rows []db.ListJobDetailsRow) (related relatedRows, err error) {
	var profileIDs, jobIDs, orderIDs, completedJobIDs []uuid.UUID
	for _, row := range rows {
		job := record{Job: row.Job}
		profileIDs = append(profileIDs, job.listPartyIDs()...)
		jobIDs = append(jobIDs, job.ID)
		if job.Type == api.JobTypeFood {
			orderIDs = append(orderIDs, job.ID)
		}
		if job.Status == api.JobStatusCompleted {
			completedJobIDs = append(completedJobIDs, job.ID)
		}
	}
	if related.profiles, err = loadProfiles(ctx, queries, profileIDs); err != nil {
		return related, err
	}
	if related.events, err = loadEvents(ctx, queries, jobIDs); err != nil {
		return related, err
	}
	if len(orderIDs) > 0 {
		if related.lines, err = loadOrderLines(ctx, queries, orderIDs); err != nil {
			return related, err
		}
	}
	if len(completedJobIDs) > 0 {
		related.ratings, err = loadRatings(ctx, queries, viewerID, completedJobIDs)
	}
	return related, err
}

func loadProfiles(ctx context.Context, queries *db.Queries, profileIDs []uuid.UUID) (map[uuid.UUID]db.ListJobPartyProfilesRow, error) {
	rows, err := queries.ListJobPartyProfiles(ctx, profileIDs)
	profiles := map[uuid.UUID]db.ListJobPartyProfilesRow{}
	for _, row := range rows {
		profiles[row.ID] = row
	}
	return profiles, err
}

func loadEvents(ctx context.Context, queries *db.Queries, jobIDs []uuid.UUID) (map[uuid.UUID][]api.JobEvent, error) {
	rows, err := queries.ListEventsOfJobs(ctx, jobIDs)
	events := map[uuid.UUID][]api.JobEvent{}
	for _, row := range rows {
		events[row.JobID] = append(events[row.JobID], api.JobEvent{ID: row.ID, Status: row.Status, At: row.At})
	}
	return events, err
}

func loadOrderLines(ctx context.Context, queries *db.Queries, jobIDs []uuid.UUID) (map[uuid.UUID][]api.OrderLine, error) {
	rows, err := queries.ListOrderLinesOfJobs(ctx, jobIDs)
	lines := map[uuid.UUID][]api.OrderLine{}
	for _, row := range rows {
		lines[row.JobID] = append(lines[row.JobID], api.OrderLine{
			MenuItemID: row.MenuItemID, NameSnapshot: row.NameSnapshot, PriceSnapshot: row.PriceSnapshot, Qty: row.Qty,
		})
	}
	return lines, err
}

func loadRatings(ctx context.Context, queries *db.Queries, authorID uuid.UUID, jobIDs []uuid.UUID) (map[uuid.UUID][]api.Rating, error) {
	rows, err := queries.ListAuthorRatingsOfJobs(ctx, db.ListAuthorRatingsOfJobsParams{JobIds: jobIDs, AuthorID: authorID})
	ratings := map[uuid.UUID][]api.Rating{}
	for _, row := range rows {
		ratings[row.JobID] = append(ratings[row.JobID], api.Rating{Target: api.RatingTarget(row.Target), Stars: row.Stars, Comment: row.Comment})
	}
	return ratings, err
}
