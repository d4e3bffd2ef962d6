package simulation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/dev/account"
)

var targetByAction = map[api.JobAction]api.RatingTarget{
	api.JobActionRateDriver:     api.RatingTargetDriver,
	api.JobActionRateRestaurant: api.RatingTargetRestaurant,
	api.JobActionRateCustomer:   api.RatingTargetCustomer,
}

func rateParties(ctx context.Context, author *account.Account, job api.Job) error {
	for action, target := range targetByAction {
		if !slices.Contains(job.AllowedActions, action) {
			continue
		}
		if _, err := author.CreateRatingWithResponse(ctx, job.ID, api.Rating{Target: target, Stars: 5}); err != nil {
			return err
		}
	}
	return nil
}

func replyToMessages(ctx context.Context, reader *account.Account, job api.Job, reply string) error {
	if job.UnreadMessageCount == 0 || !job.Active {
		return nil
	}
	if _, err := reader.MarkMessagesReadWithResponse(ctx, job.ID); err != nil {
		return err
	}
	_, err := reader.CreateMessageWithResponse(ctx, job.ID, api.MessageInput{Text: reply})
	return err
}

// readDropCode returns nil unless reader is the customer of an active delivery.
func readDropCode(ctx context.Context, reader *account.Account, jobID uuid.UUID) *string {
	job, err := reader.GetJobWithResponse(ctx, jobID)
	if err != nil {
		return nil
	}
	return job.JSON200.DropCode
}

// findDriverProfile returns nil for an account without a driver or partner role.
func findDriverProfile(ctx context.Context, reader *account.Account) (*api.DriverProfile, error) {
	if !slices.Contains(reader.Profile.Roles, api.RoleDriver) && !slices.Contains(reader.Profile.Roles, api.RolePartner) {
		return nil, nil
	}
	profile, err := reader.GetDriverProfileWithResponse(ctx)
	if err != nil {
		return nil, err
	}
	return profile.JSON200, nil
}
