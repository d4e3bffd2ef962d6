package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/text"
)

// placeOrder inserts the order of a new food job and publishes it to the restaurant.
func (s *Service) placeOrder(ctx context.Context, tx *db.Tx, job *record, food api.FoodQuote, note *string) error {
	ownerID, err := tx.LockOpenRestaurantOwner(ctx, *job.RestaurantID)
	if err != nil {
		return db.ReplaceNoRows(err, ErrRestaurantClosed)
	}
	job.restaurantOwnerID = &ownerID
	s.Publisher.PublishAfterCommit(tx, "order:new", api.JobReference{JobID: job.ID}, ownerID)

	if err := tx.InsertFoodOrder(ctx, db.InsertFoodOrderParams{JobID: job.ID, Subtotal: food.Subtotal, Note: note}); err != nil {
		return err
	}
	lines := make([]db.InsertOrderLinesParams, len(food.Lines))
	for index, line := range food.Lines {
		lines[index] = db.InsertOrderLinesParams{
			JobID:         job.ID,
			Sort:          index,
			MenuItemID:    line.MenuItemID,
			NameSnapshot:  line.NameSnapshot,
			PriceSnapshot: line.PriceSnapshot,
			Qty:           line.Qty,
		}
	}
	_, err = tx.InsertOrderLines(ctx, lines)
	return err
}

// AcceptOrder accepts a placed order before its deadline and starts dispatch.
func (s *Service) AcceptOrder(ctx context.Context, ownerID, jobID uuid.UUID) (api.Job, error) {
	return s.updateJob(ctx, ownerID, jobID, roles{api.RoleRestaurant}, func(tx *db.Tx, job *record, actor Viewer) error {
		if job.Status == api.JobStatusPlaced && !job.DeadlineAt.After(s.Clock.Now()) {
			return ErrInvalidTransition
		}
		if err := s.applyTransition(ctx, tx, job, actor, api.JobActionAcceptOrder); err != nil {
			return err
		}
		return advanceRestaurantStatus(ctx, tx, jobID, api.RestaurantStatusPlaced, api.RestaurantStatusAccepted)
	})
}

// RejectOrder cancels a placed order.
func (s *Service) RejectOrder(ctx context.Context, ownerID, jobID uuid.UUID, request api.RejectionRequest) (api.Job, error) {
	return s.updateJob(ctx, ownerID, jobID, roles{api.RoleRestaurant}, func(tx *db.Tx, job *record, actor Viewer) error {
		job.transitionReason = text.NormalizeOptional(request.Reason)
		if err := s.applyTransition(ctx, tx, job, actor, api.JobActionRejectOrder); err != nil {
			return err
		}
		return advanceRestaurantStatus(ctx, tx, jobID, api.RestaurantStatusPlaced, api.RestaurantStatusRejected)
	})
}

// MarkOrderReady tells the customer and the partner that an order awaits pickup. The job's status stays.
func (s *Service) MarkOrderReady(ctx context.Context, ownerID, jobID uuid.UUID) (api.Job, error) {
	return s.updateJob(ctx, ownerID, jobID, roles{api.RoleRestaurant}, func(tx *db.Tx, job *record, actor Viewer) error {
		if !isAwaitingPickup(job.Status) {
			return ErrInvalidTransition
		}
		if err := advanceRestaurantStatus(ctx, tx, jobID, api.RestaurantStatusAccepted, api.RestaurantStatusReady); err != nil {
			return err
		}
		s.publishJobUpdate(tx, job, job.listPartyIDs())
		return s.notifyParties(ctx, tx, job, actor, "order_ready")
	})
}

// DismissOrderAlert removes an order from the restaurant's alerts.
func (s *Service) DismissOrderAlert(ctx context.Context, ownerID, jobID uuid.UUID) (api.Job, error) {
	return s.updateJob(ctx, ownerID, jobID, roles{api.RoleRestaurant}, func(tx *db.Tx, job *record, _ Viewer) error {
		job.RestaurantAlert = false
		s.publishJobUpdate(tx, job, []uuid.UUID{ownerID})
		return saveJob(ctx, tx, job)
	})
}

// GetRestaurantSummary returns today's sales and the alerts of the restaurant that ownerID owns.
func (s *Service) GetRestaurantSummary(ctx context.Context, ownerID, restaurantID uuid.UUID) (api.RestaurantSummary, error) {
	restaurant, err := s.Store.GetOrderRestaurant(ctx, restaurantID)
	if err != nil {
		return api.RestaurantSummary{}, fmt.Errorf("get restaurant %s: %w", restaurantID, db.ReplaceNoRows(err, apperror.ErrNotFound))
	}
	if *restaurant.OwnerID != ownerID {
		return api.RestaurantSummary{}, apperror.ErrNotFound
	}
	date := calendar.GetDate(s.Clock.Now(), s.Config.TimeZone)
	today := calendar.NewRange(date, date, s.Config.TimeZone)
	sales, err := s.Store.SumRestaurantSales(ctx, db.SumRestaurantSalesParams{RestaurantID: restaurantID, StartTime: today.Start, EndTime: today.End})
	if err != nil {
		return api.RestaurantSummary{}, fmt.Errorf("sum sales of restaurant %s: %w", restaurantID, err)
	}
	alertJobIDs, err := s.Store.ListRestaurantAlertJobIDs(ctx, restaurantID)
	if err != nil {
		return api.RestaurantSummary{}, fmt.Errorf("list alerts of restaurant %s: %w", restaurantID, err)
	}
	alerts, err := s.loadViews(ctx, s.Store.Queries, Viewer{ProfileID: ownerID, Role: api.RoleRestaurant}, alertJobIDs)
	return api.RestaurantSummary{TodayTotal: sales.Total, TodayOrderCount: sales.OrderCount, Alerts: alerts}, err
}

func isAwaitingPickup(status api.JobStatus) bool {
	return status == api.JobStatusRequested || status == api.JobStatusAccepted
}

func advanceRestaurantStatus(ctx context.Context, tx *db.Tx, jobID uuid.UUID, from, to api.RestaurantStatus) error {
	rowCount, err := tx.AdvanceRestaurantStatus(ctx, db.AdvanceRestaurantStatusParams{JobID: jobID, FromStatus: string(from), ToStatus: string(to)})
	if err != nil {
		return fmt.Errorf("set restaurant status of job %s to %s: %w", jobID, to, err)
	}
	if rowCount == 0 {
		return ErrInvalidTransition
	}
	return nil
}
