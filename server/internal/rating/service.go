// Package rating records the ratings of completed jobs and keeps each target's running total.
package rating

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
	"vaiven/internal/job"
	"vaiven/internal/text"
)

// The reasons for which CreateRating rejects a party's rating.
var (
	ErrJobNotCompleted  = apperror.New(apperror.Conflict, "job_not_completed")
	ErrAlreadyRated     = apperror.New(apperror.Conflict, "already_rated")
	ErrTargetNotAllowed = apperror.New(apperror.Forbidden, "rating_target_not_allowed")
)

var actionByTarget = map[api.RatingTarget]api.JobAction{
	api.RatingTargetDriver:     api.JobActionRateDriver,
	api.RatingTargetRestaurant: api.JobActionRateRestaurant,
	api.RatingTargetCustomer:   api.JobActionRateCustomer,
}

// Service records ratings.
type Service struct {
	Store *db.Store
	Clock clock.Clock
	Jobs  *job.Service
}

// CreateRating stores one rating per completed job and target.
func (s *Service) CreateRating(ctx context.Context, authorID, jobID uuid.UUID, rating api.Rating) (api.Rating, error) {
	rating.Comment = text.NormalizeOptional(rating.Comment)
	return idempotency.CommitResult(ctx, s.Store, func(tx *db.Tx) (api.Rating, error) {
		view, err := s.Jobs.LockView(ctx, tx, authorID, jobID)
		if err != nil {
			return api.Rating{}, err
		}
		if err := checkRatingAllowed(view, rating.Target); err != nil {
			return api.Rating{}, err
		}
		err = tx.CreateRating(ctx, db.CreateRatingParams{
			JobID: jobID, Target: string(rating.Target), AuthorID: authorID,
			Stars: rating.Stars, Comment: rating.Comment, CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return api.Rating{}, fmt.Errorf("create %s rating of job %s: %w", rating.Target, jobID, err)
		}
		return rating, addToTargetTotal(ctx, tx, view, rating)
	})
}

func checkRatingAllowed(view api.Job, target api.RatingTarget) error {
	switch {
	case slices.Contains(view.AllowedActions, actionByTarget[target]):
		return nil
	case view.Status != api.JobStatusCompleted:
		return ErrJobNotCompleted
	case slices.ContainsFunc(view.Ratings, func(rating api.Rating) bool { return rating.Target == target }):
		return ErrAlreadyRated
	default:
		return ErrTargetNotAllowed
	}
}

func addToTargetTotal(ctx context.Context, tx *db.Tx, view api.Job, rating api.Rating) error {
	switch rating.Target {
	case api.RatingTargetDriver:
		return tx.AddDriverRating(ctx, db.AddDriverRatingParams{ID: *view.DriverID, Stars: rating.Stars})
	case api.RatingTargetRestaurant:
		return tx.AddRestaurantRating(ctx, db.AddRestaurantRatingParams{ID: view.Food.RestaurantID, Stars: rating.Stars})
	default:
		return tx.AddCustomerRating(ctx, db.AddCustomerRatingParams{ID: *view.CustomerID, Stars: rating.Stars})
	}
}
