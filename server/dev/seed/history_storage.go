package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vaiven/api"
	"vaiven/internal/config"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/job"
	"vaiven/internal/pricing"
)

const pickupDelay = 6 * time.Minute

const insertJobSQL = `
	INSERT INTO jobs (
		id, reference, type, status, customer_id, restaurant_id, ride_class,
		pickup_text, pickup_lat, pickup_lng, drop_text, drop_lat, drop_lng, distance_m, duration_s, route_metric,
		driver_id, fleet_id, vehicle_id, vehicle_plate, vehicle_make, vehicle_model, vehicle_class,
		fare_estimate, fare_final, created_at, updated_at, completed_at
	)
	SELECT
		@id, @reference, @type::text, 'completed', customer.id, restaurants.id, CASE WHEN @type = 'ride' THEN @class::text END,
		@pickup_text, @pickup_lat, @pickup_lng, @drop_text, @drop_lat, @drop_lng, @distance_m, @duration_s, @metric,
		driver.id, membership.fleet_id, membership.vehicle_id, @plate, @make, @model, @class,
		@fare, @fare, @created_at, @completed_at, @completed_at
	FROM profiles AS driver
	JOIN profiles AS customer ON customer.verified_phone = @customer_phone
	LEFT JOIN fleet_invites AS membership ON membership.driver_profile_id = driver.id
	LEFT JOIN restaurants ON restaurants.owner_id = (SELECT id FROM profiles WHERE verified_phone = @owner_phone)
	WHERE driver.verified_phone = @driver_phone`

const insertRatingsSQL = `
	WITH job AS (
		SELECT * FROM jobs WHERE id = @id
	), driver_total AS (
		UPDATE driver_profiles
		SET rating_sum = rating_sum + @stars, rating_count = rating_count + 1, completed_job_count = completed_job_count + 1
		FROM job WHERE profile_id = job.driver_id
	), customer_total AS (
		UPDATE profiles SET rating_sum = rating_sum + @stars, rating_count = rating_count + 1
		FROM job WHERE profiles.id = job.customer_id
	), restaurant_total AS (
		UPDATE restaurants SET rating_sum = rating_sum + @stars, rating_count = rating_count + 1
		FROM job WHERE restaurants.id = job.restaurant_id
	)
	INSERT INTO job_ratings (job_id, target, author_id, stars, created_at)
	SELECT job.id, target, author_id, @stars, job.completed_at
	FROM job, LATERAL (VALUES ('driver', customer_id), ('customer', driver_id), ('restaurant', customer_id)) AS rating (target, author_id)
	WHERE target <> 'restaurant' OR job.type = 'food'`

func storeMissingTrips(ctx context.Context, store *db.Store, serverConfig config.Config, trips []trip) error {
	rows, _ := store.Pool.Query(ctx, "SELECT id FROM jobs WHERE created_at >= $1", trips[0].createdAt.Truncate(time.Hour))
	storedIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("list stored jobs: %w", err)
	}
	var batch pgx.Batch
	for _, pastTrip := range trips {
		if slices.Contains(storedIDs, pastTrip.id) {
			continue
		}
		route, err := geo.StraightLineRouter{}.CalculateRoute(ctx, pastTrip.pickup.GetPoint(), pastTrip.drop.GetPoint())
		if err != nil {
			return err
		}
		completedAt := pastTrip.createdAt.Add(pickupDelay + time.Duration(route.DurationS)*time.Second)
		fare := pricing.CalculateFare(pastTrip.selectRate(serverConfig.Fares), serverConfig.Currency, route.DistanceM, route.DurationS)
		pastTrip.queueJob(&batch, route, fare, completedAt)
		pastTrip.queueDetails(&batch, serverConfig.Currency)
		pastTrip.queueEvents(&batch, completedAt)
		batch.Queue(insertRatingsSQL, pgx.NamedArgs{"id": pastTrip.id, "stars": pastTrip.stars})
	}
	return store.Pool.SendBatch(ctx, &batch).Close()
}

func (t trip) selectRate(fares pricing.FareTable) pricing.Rate {
	switch t.jobType {
	case api.JobTypeFood:
		return fares.Food
	case api.JobTypeParcel:
		return fares.GetParcelRate(string(api.ParcelSizeM))
	default:
		rate, _ := fares.GetRideRate(string(t.driver.vehicle.class))
		return rate
	}
}

func (t trip) queueJob(batch *pgx.Batch, route geo.Route, fare int64, completedAt time.Time) {
	tripVehicle := t.driver.vehicle
	batch.Queue(insertJobSQL, pgx.NamedArgs{
		"id": t.id, "reference": job.GenerateReference(), "type": t.jobType,
		"customer_phone": t.customer.Phone, "driver_phone": t.driver.Phone, "owner_phone": t.restaurant.Owner.Phone,
		"pickup_text": t.pickup.Text, "pickup_lat": t.pickup.Lat, "pickup_lng": t.pickup.Lng,
		"drop_text": t.drop.Text, "drop_lat": t.drop.Lat, "drop_lng": t.drop.Lng,
		"distance_m": route.DistanceM, "duration_s": route.DurationS, "metric": route.Metric,
		"plate": tripVehicle.plate, "make": tripVehicle.make, "model": tripVehicle.model, "class": tripVehicle.class,
		"fare": fare, "created_at": t.createdAt, "completed_at": completedAt,
	})
}

func (t trip) queueDetails(batch *pgx.Batch, currency pricing.Currency) {
	if t.jobType == api.JobTypeParcel {
		batch.Queue(`INSERT INTO parcel_details (job_id, item_type, size, recipient_name, recipient_phone)
			VALUES ($1, 'package', 'M', $2, $3)`, t.id, Recipient.Name, Recipient.Phone)
	}
	if t.jobType != api.JobTypeFood {
		return
	}
	var subtotal int64
	for _, item := range t.dishes {
		subtotal += currency.ToMinorUnits(item.price)
	}
	batch.Queue("INSERT INTO food_orders (job_id, restaurant_status, subtotal) VALUES ($1, 'ready', $2)", t.id, subtotal)
	for index, item := range t.dishes {
		// A dish that a user has deleted or renamed gets an id that matches no menu item.
		batch.Queue(`INSERT INTO order_lines (job_id, sort, menu_item_id, name_snapshot, price_snapshot, qty)
			VALUES ($1, $2, coalesce((SELECT id FROM menu_items WHERE name = $3 LIMIT 1), gen_random_uuid()), $3, $4, 1)`,
			t.id, index, item.name, currency.ToMinorUnits(item.price))
	}
}

func (t trip) queueEvents(batch *pgx.Batch, completedAt time.Time) {
	queueEvent := func(status api.JobStatus, delay time.Duration) {
		batch.Queue("INSERT INTO job_events (job_id, status, at) VALUES ($1, $2, $3)", t.id, status, t.createdAt.Add(delay))
	}
	if t.jobType == api.JobTypeFood {
		queueEvent(api.JobStatusPlaced, 0)
	}
	queueEvent(api.JobStatusRequested, 0)
	queueEvent(api.JobStatusAccepted, time.Minute)
	if t.jobType == api.JobTypeRide {
		queueEvent(api.JobStatusArrived, pickupDelay-time.Minute)
		queueEvent(api.JobStatusInProgress, pickupDelay)
	} else {
		queueEvent(api.JobStatusPickedUp, pickupDelay)
	}
	queueEvent(api.JobStatusCompleted, completedAt.Sub(t.createdAt))
}
