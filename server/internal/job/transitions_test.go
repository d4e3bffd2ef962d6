package job

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"vaiven/api"
	"vaiven/internal/i18n"
	"vaiven/test/property"
)

func TestTransitions_HaveOneRowPerStatusActorAndAction(t *testing.T) {
	t.Parallel()
	for _, expected := range transitions {
		for _, status := range expected.from {
			for _, role := range expected.actors {
				found, err := findTransition(status, role, expected.action)
				require.NoError(t, err)
				assert.Equal(t, expected, found)
			}
		}
	}
}

func TestTransitions_HaveNotificationText(t *testing.T) {
	t.Parallel()
	for _, transition := range transitions {
		assert.True(t, i18n.HasMessage(transition.notificationKind+".title"), transition.notificationKind)
		assert.True(t, i18n.HasMessage(transition.notificationKind+".body"), transition.notificationKind)
	}
}

func TestTransitions_NameCauseOfEachCancellation(t *testing.T) {
	t.Parallel()
	for _, transition := range transitions {
		assert.Equal(t, transition.to == api.JobStatusCancelled, transition.cancelCause != "", transition.notificationKind)
	}
}

func TestTransitions_LetServerEndEveryActiveStatus(t *testing.T) {
	t.Parallel()
	for _, status := range activeStatuses {
		assert.NotNil(t, calculateDeadline(status, time.Time{}), status)
		assert.Len(t, listTransitionActions(status, roleServer), 1, status)
	}
}

func TestTransitions_KeepEachJobTypeOnItsPath(t *testing.T) {
	t.Parallel()
	type jobType struct {
		actors roles
		path   statuses
	}
	jobTypes := []jobType{
		{roles{api.RoleDriver}, statuses{"requested", "accepted", "arrived", "in_progress", "completed"}},
		{roles{api.RolePartner}, statuses{"requested", "accepted", "picked_up", "completed"}},
		{roles{api.RolePartner, api.RoleRestaurant}, statuses{"placed", "requested", "accepted", "picked_up", "completed"}},
	}
	property.Check(t, func(t *rapid.T) {
		jobType := rapid.SampledFrom(jobTypes).Draw(t, "job type")
		role := rapid.SampledFrom(append(roles{api.RoleCustomer, roleServer, roleHost}, jobType.actors...)).Draw(t, "role")
		stepIndex := rapid.IntRange(0, len(jobType.path)-2).Draw(t, "step index")
		status := jobType.path[stepIndex]

		for _, action := range listTransitionActions(status, role) {
			transition, err := findTransition(status, role, action)
			require.NoError(t, err)
			assert.Contains(t, statuses{jobType.path[stepIndex+1], "requested", "cancelled", "no_driver"}, transition.to)
		}
	})
}

func TestTransitions_NeverLeaveFinalStatus(t *testing.T) {
	t.Parallel()
	for _, transition := range transitions {
		for _, finalStatus := range (statuses{api.JobStatusCompleted, api.JobStatusCancelled, api.JobStatusNoDriver}) {
			assert.NotContains(t, transition.from, finalStatus)
		}
	}
}
