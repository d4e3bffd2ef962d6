package job

import (
	"slices"

	"vaiven/api"
	"vaiven/internal/db"
)

// Actors that are not accounts.
const (
	roleServer api.Role = "server"
	roleHost   api.Role = "host"
)

// Actions that never appear in a job's allowedActions.
const (
	actionAcceptOffer api.JobAction = "accept_offer"
	actionEndDispatch api.JobAction = "end_dispatch"
	actionTimeOut     api.JobAction = "time_out"
)

type (
	statuses = []api.JobStatus
	roles    = []api.Role
)

var (
	unassignedStatuses   = statuses{api.JobStatusPlaced, api.JobStatusRequested}
	beforePickupStatuses = statuses{api.JobStatusAccepted, api.JobStatusArrived}
	afterPickupStatuses  = statuses{api.JobStatusInProgress, api.JobStatusPickedUp}
	assignedStatuses     = slices.Concat(beforePickupStatuses, afterPickupStatuses)
	activeStatuses       = slices.Concat(unassignedStatuses, assignedStatuses)
	cancellableStatuses  = statuses{api.JobStatusPlaced, api.JobStatusRequested, api.JobStatusAccepted}

	driverRoles = roles{api.RoleDriver, api.RolePartner}
)

// transition is one permitted status change.
type transition struct {
	actors roles
	action api.JobAction
	from   statuses
	to     api.JobStatus
	// cancelCause is set when to is cancelled.
	cancelCause api.CancelCause
	// notificationKind is sent to every party except the actor.
	notificationKind string
}

// transitions lists every status change. The actor's role implies the job type: only a ride has a
// driver, only a delivery a partner, and only a food order a restaurant.
var transitions = []transition{
	{
		actors: roles{api.RoleRestaurant}, action: api.JobActionAcceptOrder,
		from: statuses{api.JobStatusPlaced}, to: api.JobStatusRequested,
		notificationKind: "order_accepted",
	},
	{
		actors: roles{api.RoleDriver}, action: actionAcceptOffer,
		from: statuses{api.JobStatusRequested}, to: api.JobStatusAccepted,
		notificationKind: "ride_accepted",
	},
	{
		actors: roles{api.RoleDriver}, action: api.JobActionArrive,
		from: statuses{api.JobStatusAccepted}, to: api.JobStatusArrived,
		notificationKind: "driver_arrived",
	},
	{
		actors: roles{api.RoleDriver}, action: api.JobActionStart,
		from: statuses{api.JobStatusArrived}, to: api.JobStatusInProgress,
		notificationKind: "ride_started",
	},
	{
		actors: roles{api.RoleDriver}, action: api.JobActionComplete,
		from: statuses{api.JobStatusInProgress}, to: api.JobStatusCompleted,
		notificationKind: "ride_completed",
	},
	{
		actors: roles{api.RolePartner}, action: actionAcceptOffer,
		from: statuses{api.JobStatusRequested}, to: api.JobStatusAccepted,
		notificationKind: "delivery_accepted",
	},
	{
		actors: roles{api.RolePartner}, action: api.JobActionPickUp,
		from: statuses{api.JobStatusAccepted}, to: api.JobStatusPickedUp,
		notificationKind: "delivery_picked_up",
	},
	{
		actors: roles{api.RolePartner}, action: api.JobActionComplete,
		from: statuses{api.JobStatusPickedUp}, to: api.JobStatusCompleted,
		notificationKind: "delivery_completed",
	},
	{
		actors: driverRoles, action: api.JobActionWithdraw,
		from: beforePickupStatuses, to: api.JobStatusRequested,
		notificationKind: "job_redispatched",
	},
	{
		actors: roles{roleServer}, action: actionEndDispatch,
		from: statuses{api.JobStatusRequested}, to: api.JobStatusNoDriver,
		notificationKind: "job_no_driver",
	},
	{
		actors: roles{api.RoleCustomer}, action: api.JobActionCancel,
		from: cancellableStatuses, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseCustomer, notificationKind: "job_cancelled_by_customer",
	},
	{
		actors: driverRoles, action: api.JobActionWithdraw,
		from: afterPickupStatuses, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseDriver, notificationKind: "job_cancelled_by_driver",
	},
	{
		actors: roles{api.RoleDriver}, action: api.JobActionReportNoShow,
		from: statuses{api.JobStatusArrived}, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseNoShow, notificationKind: "ride_no_show",
	},
	{
		actors: roles{api.RoleRestaurant}, action: api.JobActionRejectOrder,
		from: statuses{api.JobStatusPlaced}, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseRestaurant, notificationKind: "order_rejected",
	},
	{
		actors: roles{api.RoleRestaurant}, action: api.JobActionCancel,
		from: cancellableStatuses, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseRestaurant, notificationKind: "order_cancelled_by_restaurant",
	},
	{
		actors: roles{roleServer}, action: actionTimeOut,
		from: statuses{api.JobStatusPlaced}, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseRestaurantTimeout, notificationKind: "order_timed_out",
	},
	{
		actors: roles{roleServer}, action: actionTimeOut,
		from: assignedStatuses, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseInactivity, notificationKind: "job_inactive",
	},
	{
		actors: roles{roleHost}, action: api.JobActionCancel,
		from: activeStatuses, to: api.JobStatusCancelled,
		cancelCause: api.CancelCauseHost, notificationKind: "job_cancelled_by_host",
	},
}

func (t transition) appliesTo(status api.JobStatus, role api.Role) bool {
	return slices.Contains(t.from, status) && slices.Contains(t.actors, role)
}

// findTransition returns ErrInvalidTransition if role cannot perform action in status.
func findTransition(status api.JobStatus, role api.Role, action api.JobAction) (transition, error) {
	for _, candidate := range transitions {
		if candidate.action == action && candidate.appliesTo(status, role) {
			return candidate, nil
		}
	}
	return transition{}, ErrInvalidTransition
}

// listTransitionActions returns the actions with which role can move a job out of status.
func listTransitionActions(status api.JobStatus, role api.Role) []api.JobAction {
	actions := []api.JobAction{}
	for _, candidate := range transitions {
		if candidate.appliesTo(status, role) {
			actions = append(actions, candidate.action)
		}
	}
	return actions
}

// getDriverRole returns the role that serves the type of job.
func getDriverRole(job db.Job) api.Role {
	if job.Type == api.JobTypeRide {
		return api.RoleDriver
	}
	return api.RolePartner
}
