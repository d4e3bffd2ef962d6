package share

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/i18n"
)

func TestBuildPage_HasTextForEveryStatus(t *testing.T) {
	t.Parallel()
	finalStatuses := []api.JobStatus{api.JobStatusCompleted, api.JobStatusCancelled, api.JobStatusNoDriver}
	statusesByType := map[api.JobType][]api.JobStatus{
		api.JobTypeRide:   slices.Concat(rideStatuses, finalStatuses),
		api.JobTypeParcel: slices.Concat(deliveryStatuses, finalStatuses),
		api.JobTypeFood:   slices.Concat(deliveryStatuses, finalStatuses, []api.JobStatus{api.JobStatusPlaced}),
	}

	for jobType, statuses := range statusesByType {
		for _, status := range statuses {
			result := buildPage(api.Job{Type: jobType, Status: status}, i18n.English)
			assert.NotEmpty(t, result.Translate(result.TitleKey), result.TitleKey)
			for _, step := range result.Steps {
				assert.NotEmpty(t, result.Translate(step.LabelKey), step.LabelKey)
			}
		}
	}
}

func TestBuildPage_ReplacesETAOfStalePositionWithNotice(t *testing.T) {
	t.Parallel()
	view := api.Job{Active: true, DriverPosition: &api.DriverPosition{AgeMs: 61_000, EtaS: new(120)}}

	result := buildPage(view, i18n.English)

	assert.Zero(t, result.EtaMinutes)
	assert.Equal(t, "notice.stale", result.NoticeKey)
}

func TestCalculateProgressPercent_FollowsDriverPosition(t *testing.T) {
	t.Parallel()
	view := api.Job{Status: api.JobStatusInProgress, PickupLat: 10, DropLat: 10.04, DriverPosition: &api.DriverPosition{Lat: 10.03}}

	assert.InDelta(t, 75, calculateProgressPercent(view), 1)
}

func TestBuildPage_EndsFirstNameAtAnyWhiteSpace(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"Diego Silva", "Diego\u00a0Silva", "Diego\u3000Silva"} {
		assert.Equal(t, "Diego", buildPage(api.Job{Driver: &api.JobParty{Name: name}}, i18n.English).DriverFirstName)
	}
}
