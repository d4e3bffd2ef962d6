package job

import (
	"slices"

	"vaiven/api"
	"vaiven/internal/db"
)

// listAllowedActions returns what a party can do now: the rows of the transition table whose
// preconditions hold, and the actions that leave the status unchanged.
func listAllowedActions(view api.Job, row db.ListJobDetailsRow) []api.JobAction {
	isDropBlocked := row.FailedAttemptCount >= maxDropCodeAttemptCount
	actions := slices.DeleteFunc(listTransitionActions(view.Status, view.ViewerRole), func(action api.JobAction) bool {
		return (action == api.JobActionComplete && isDropBlocked) || (action == api.JobActionReportNoShow && *view.NoShowInMs > 0)
	})
	addActionIf := func(action api.JobAction, isAllowed bool) {
		if isAllowed {
			actions = append(actions, action)
		}
	}
	canRate := func(target api.RatingTarget) bool {
		isRated := slices.ContainsFunc(view.Ratings, func(rating api.Rating) bool { return rating.Target == target })
		return view.Status == api.JobStatusCompleted && !isRated
	}

	switch view.ViewerRole {
	case api.RoleRestaurant:
		addActionIf(api.JobActionMarkReady, isAwaitingPickup(view.Status) && view.Food.RestaurantStatus == api.RestaurantStatusAccepted)
		addActionIf(api.JobActionDismissAlert, row.Job.RestaurantAlert)
		return actions
	case api.RoleCustomer:
		hasOtherRestaurantOwner := row.RestaurantOwnerID != nil && *row.RestaurantOwnerID != *view.CustomerID
		addActionIf(api.JobActionShare, view.Active)
		addActionIf(api.JobActionRateDriver, view.Driver != nil && canRate(api.RatingTargetDriver))
		addActionIf(api.JobActionRateRestaurant, hasOtherRestaurantOwner && canRate(api.RatingTargetRestaurant))
	default:
		addActionIf(api.JobActionRateCustomer, view.Customer != nil && canRate(api.RatingTargetCustomer))
	}
	addActionIf(api.JobActionReadMessages, view.Driver != nil)
	addActionIf(api.JobActionSendMessage, view.Driver != nil && view.Active)
	return actions
}
