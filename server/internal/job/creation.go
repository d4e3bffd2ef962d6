package job

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/passcode"
	"vaiven/internal/text"
)

const maxActiveJobCount = 5

// GenerateReference returns a code such as K7Q2. It omits characters that are easy to confuse, and
// its letters distinguish it from a drop-off code.
func GenerateReference() string {
	const letters, digits = "ACDEFHJKMNPQRTUVWXY", "23456789"
	pickCharacter := func(alphabet string) byte { return alphabet[rand.IntN(len(alphabet))] }
	return string([]byte{pickCharacter(letters), pickCharacter(digits), pickCharacter(letters), pickCharacter(digits)})
}

// CreateJob prices request and creates the job. It returns the job in its first status; a ride or a
// parcel is dispatched directly after the commit. A repeated idempotencyKey returns the existing job.
func (s *Service) CreateJob(ctx context.Context, customerID uuid.UUID, idempotencyKey string, request api.JobRequest) (api.Job, error) {
	existingJobID, err := s.Store.FindJobByIdempotencyKey(ctx, db.FindJobByIdempotencyKeyParams{CustomerID: customerID, IdempotencyKey: idempotencyKey})
	if err == nil {
		return s.GetJob(ctx, customerID, existingJobID)
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return api.Job{}, fmt.Errorf("find job by idempotency key: %w", err)
	}
	if err := normalizeRequest(&request, s.Config.PhoneRegion); err != nil {
		return api.Job{}, err
	}
	priced, err := s.priceJob(ctx, buildQuoteRequest(request))
	if err != nil {
		return api.Job{}, err
	}
	if total := priced.options[0].Total; request.ExpectedTotal != nil && *request.ExpectedTotal != total {
		return api.Job{}, ErrTotalChanged.WithDetails(api.ErrorDetails{Total: &total})
	}
	params, err := s.buildInsertParams(request, priced)
	if err != nil {
		return api.Job{}, err
	}
	params.CustomerID, params.IdempotencyKey = &customerID, &idempotencyKey

	customer := Viewer{ProfileID: customerID, Role: api.RoleCustomer}
	return s.commitAndView(ctx, params.ID, func(tx *db.Tx) (Viewer, error) {
		if err := checkCustomerLimits(ctx, tx, customerID, request.Type); err != nil {
			return Viewer{}, err
		}
		job, err := s.insertJob(ctx, tx, params, request, priced.food)
		if db.IsConstraintViolation(err, "jobs_unique_idempotency_key") {
			// A concurrent attempt has created the job. The client's retry receives its response.
			return Viewer{}, apperror.ErrUnavailable
		}
		if err != nil {
			return Viewer{}, fmt.Errorf("insert %s job: %w", request.Type, err)
		}
		s.publishJobUpdate(tx, job, job.listPartyIDs())
		// Only a food order has another party at this point.
		return customer, s.recordStatus(ctx, tx, job, customer, "order_placed")
	})
}

func (s *Service) buildInsertParams(request api.JobRequest, priced pricedJob) (db.InsertJobParams, error) {
	params := db.InsertJobParams{
		ID:           uuid.New(),
		Reference:    GenerateReference(),
		Type:         request.Type,
		PickupLat:    priced.pickup.Lat,
		PickupLng:    priced.pickup.Lng,
		DropText:     request.DropText,
		DropLat:      request.DropLat,
		DropLng:      request.DropLng,
		RideClass:    priced.options[0].RideClass,
		DistanceM:    priced.route.DistanceM,
		DurationS:    priced.route.DurationS,
		RouteMetric:  string(priced.route.Metric),
		FareEstimate: priced.options[0].FareEstimate,
		CreatedAt:    s.Clock.Now(),
	}
	if request.Type == api.JobTypeFood {
		params.Status, params.PickupText = api.JobStatusPlaced, priced.restaurant.AddressText
		params.RestaurantID = &priced.restaurant.ID
	} else {
		params.Status, params.PickupText = api.JobStatusRequested, *request.PickupText
	}
	params.DeadlineAt = calculateDeadline(params.Status, params.CreatedAt)
	if request.Type == api.JobTypeRide {
		return params, nil
	}
	dropCode, err := passcode.Generate(dropCodeDigitCount)
	params.DropCode = &dropCode
	return params, err
}

// checkCustomerLimits locks the customer's profile and checks that another job of jobType is allowed.
func checkCustomerLimits(ctx context.Context, tx *db.Tx, customerID uuid.UUID, jobType api.JobType) error {
	customer, err := tx.LockProfile(ctx, customerID)
	if err != nil {
		return fmt.Errorf("lock customer %s: %w", customerID, db.ReplaceNoRows(err, apperror.ErrUnauthenticated))
	}
	activeTypes, err := tx.ListActiveJobTypes(ctx, customerID)
	switch {
	case err != nil:
		return fmt.Errorf("list active jobs of customer %s: %w", customerID, err)
	case customer.SuspendedAt != nil:
		return apperror.ErrAccountSuspended
	case jobType == api.JobTypeRide && slices.Contains(activeTypes, api.JobTypeRide):
		return ErrActiveRideExists
	case len(activeTypes) >= maxActiveJobCount:
		return ErrTooManyActiveJobs
	default:
		return nil
	}
}

// insertJob inserts the job and the details of its type.
func (s *Service) insertJob(ctx context.Context, tx *db.Tx, params db.InsertJobParams, request api.JobRequest, food *api.FoodQuote) (*record, error) {
	row, err := tx.InsertJob(ctx, params)
	if err != nil {
		return nil, err
	}
	job := &record{Job: row}
	switch job.Type {
	case api.JobTypeParcel:
		return job, tx.InsertParcelDetail(ctx, db.InsertParcelDetailParams{
			JobID:          job.ID,
			ItemType:       string(request.Parcel.ItemType),
			Size:           string(request.Parcel.Size),
			RecipientName:  request.Parcel.RecipientName,
			RecipientPhone: request.Parcel.RecipientPhone,
			Note:           text.NormalizeOptional(request.Parcel.Note),
		})
	case api.JobTypeFood:
		return job, s.placeOrder(ctx, tx, job, *food, text.NormalizeOptional(request.Food.Note))
	default:
		return job, nil
	}
}
