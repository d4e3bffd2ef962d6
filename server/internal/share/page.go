package share

import (
	"slices"
	"strings"

	"vaiven/api"
	"vaiven/internal/geo"
	"vaiven/internal/i18n"
)

const stalePositionAgeMs = 60_000

// page is everything that a link discloses. The template never receives the job itself.
type page struct {
	Language i18n.Language
	// JobType is empty on the page of an expired link.
	JobType         api.JobType
	TitleKey        string
	NoticeKey       string
	IsLive          bool
	EtaMinutes      int
	ProgressPercent int
	Steps           []step
	DriverFirstName string
	Vehicle         *api.JobVehicle
}

type step struct {
	LabelKey  string
	IsReached bool
	IsCurrent bool
}

var (
	rideStatuses     = []api.JobStatus{api.JobStatusRequested, api.JobStatusAccepted, api.JobStatusArrived, api.JobStatusInProgress}
	deliveryStatuses = []api.JobStatus{api.JobStatusRequested, api.JobStatusAccepted, api.JobStatusPickedUp, api.JobStatusCompleted}
)

// Translate returns the catalogue text "share.<key>" in the page's language.
func (p page) Translate(key string) string {
	return i18n.Translate(p.Language, "share."+key, i18n.Params{"name": p.DriverFirstName})
}

func buildPage(view api.Job, language i18n.Language) page {
	titleGroup, statuses := "delivery", deliveryStatuses
	if view.Type == api.JobTypeRide {
		titleGroup, statuses = "ride", rideStatuses
	}
	result := page{
		Language:        language,
		JobType:         view.Type,
		TitleKey:        titleGroup + "." + string(view.Status),
		NoticeKey:       "notice.ended",
		IsLive:          view.Active,
		ProgressPercent: calculateProgressPercent(view),
		Steps:           buildSteps(statuses, view.Status),
		Vehicle:         view.Vehicle,
	}
	if view.Driver != nil {
		result.DriverFirstName = result.Translate("unnamed_driver")
		if words := strings.Fields(view.Driver.Name); len(words) > 0 {
			result.DriverFirstName = words[0]
		}
	}
	if view.Active {
		result.NoticeKey = "notice.live"
	}
	if position := view.DriverPosition; position != nil && position.AgeMs > stalePositionAgeMs {
		result.NoticeKey = "notice.stale"
	} else if position != nil && position.EtaS != nil {
		result.EtaMinutes = max(1, (*position.EtaS+30)/60)
	}
	return result
}

func buildSteps(statuses []api.JobStatus, currentStatus api.JobStatus) []step {
	currentIndex := slices.Index(statuses, currentStatus)
	steps := make([]step, len(statuses))
	for index, status := range statuses {
		steps[index] = step{
			LabelKey:  "step." + string(status),
			IsReached: index <= currentIndex || currentStatus == api.JobStatusCompleted,
			IsCurrent: index == currentIndex,
		}
	}
	return steps
}

// calculateProgressPercent returns how much of the straight line from pickup to drop-off is covered.
func calculateProgressPercent(view api.Job) int {
	if view.Status == api.JobStatusCompleted {
		return 100
	}
	isUnderWay := view.Status == api.JobStatusInProgress || view.Status == api.JobStatusPickedUp
	if !isUnderWay || view.DriverPosition == nil {
		return 0
	}
	drop := geo.Point{Lat: view.DropLat, Lng: view.DropLng}
	totalM := geo.CalculateDistanceM(geo.Point{Lat: view.PickupLat, Lng: view.PickupLng}, drop)
	remainingM := geo.CalculateDistanceM(geo.Point{Lat: view.DriverPosition.Lat, Lng: view.DriverPosition.Lng}, drop)
	return int(100 * max(0, totalM-remainingM) / max(1, totalM))
}
