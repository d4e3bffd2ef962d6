package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestCreateFleet_AddsFleetRole(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()

	assert.Contains(t, operator.getProfile().Roles, api.RoleFleet)
}

func TestCreateFleet_RejectsSecondFleet(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()

	requireError(t, must(operator.CreateFleetWithResponse(t.Context(), api.FleetInput{Name: "Norte"})), http.StatusConflict, "fleet_exists")
}

func TestUpdateFleet_ChangesNameThatMembersSee(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addMember("Diego")

	requireSuccess(t, must(operator.UpdateFleetWithResponse(t.Context(), operator.fleetID, api.FleetInput{Name: " Norte "})))

	assert.Equal(t, new("Norte"), member.getDriverProfile().FleetName)
}

func TestFleetDriver_CannotBeReachedThroughAnotherFleet(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	inviteID := server.registerFleet().addMember("Diego").inviteID
	competitor := server.registerFleet()

	for _, response := range []apiResponse{
		must(competitor.GetFleetDriverWithResponse(t.Context(), competitor.fleetID, inviteID)),
		competitor.requestDriverUpdate(inviteID, api.FleetInviteUpdate{Status: new(api.InviteStatusSuspended)}),
		must(competitor.RemoveFleetDriverWithResponse(t.Context(), competitor.fleetID, inviteID)),
	} {
		requireError(t, response, http.StatusNotFound, "not_found")
	}
}
