package test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (o fleetOperator) listDriverNames(params api.ListFleetDriversParams) (names []string, nextCursor *string) {
	t := o.server.t
	t.Helper()
	list := requireSuccess(t, must(o.ListFleetDriversWithResponse(t.Context(), o.fleetID, &params))).JSON200
	for _, driver := range list.Items {
		names = append(names, *driver.Name)
	}
	return names, list.NextCursor
}

func (o fleetOperator) listPositions() []api.FleetPosition {
	t := o.server.t
	t.Helper()
	return requireSuccess(t, must(o.ListFleetPositionsWithResponse(t.Context(), o.fleetID))).JSON200.Items
}

func TestFleetDriver_ActivityFollowsWorkingDay(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")
	assert.Equal(t, api.DriverActivityOnline, *operator.getDriver(member.inviteID).Activity)

	ride := member.acceptRide()
	assert.Equal(t, api.DriverActivityOnJob, *operator.getDriver(member.inviteID).Activity)

	ride.finishRide()
	requireSuccess(t, member.goOffline())
	assert.Equal(t, api.DriverActivityOffline, *operator.getDriver(member.inviteID).Activity)
}

func TestFleetDriver_ReportsTimeSinceLastPosition(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")
	requireSuccess(t, member.goOffline())

	operator.server.clock.Advance(90 * time.Second)

	assert.Equal(t, new(90_000), operator.getDriver(member.inviteID).LastSeenAgeMs)
}

func TestListFleetPositions_ShowsMemberOnlyWhileOnline(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")

	assert.Equal(t, []api.FleetPosition{{
		InviteID: member.inviteID, Name: "Diego", Plate: new("SBA 1234"), Kind: new(api.DriverKindDriver),
		Activity: api.DriverActivityOnline, Lat: pickupPoint.Lat, Lng: pickupPoint.Lng,
	}}, operator.listPositions())

	requireSuccess(t, member.goOffline())
	assert.Empty(t, operator.listPositions())
}

func TestListFleetPositions_ReportsPartnerKind(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()

	operator.addOnlinePartner()

	assert.Equal(t, new(api.DriverKindPartner), operator.listPositions()[0].Kind)
}

func TestListFleetPositions_HidesInvitedDriver(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()

	operator.invitePhone(operator.server.createOnlineDriver(0).Phone)

	assert.Empty(t, operator.listPositions())
}

func TestListFleetDrivers_PagesInOrderOfName(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	for _, name := range []string{"Marta", "bruno", "Álvaro"} {
		operator.addMember(name)
	}

	firstNames, cursor := operator.listDriverNames(api.ListFleetDriversParams{Limit: new(2)})
	lastNames, _ := operator.listDriverNames(api.ListFleetDriversParams{Cursor: cursor})

	assert.Equal(t, []string{"Álvaro", "bruno"}, firstNames)
	assert.Equal(t, []string{"Marta"}, lastNames)
}

func TestListFleetDrivers_SearchesNameAndPhone(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addMember("Marta")
	phone := operator.addMember("Álvaro").Phone

	for _, query := range []string{"alva", phone, phone[5:8] + "-" + phone[8:]} {
		names, _ := operator.listDriverNames(api.ListFleetDriversParams{Q: &query})

		assert.Equal(t, []string{"Álvaro"}, names, query)
	}
}

func TestListFleetDrivers_PagesPastLongestName(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	// JSON encodes each of these characters in six bytes.
	longName := strings.Repeat("<", 100)
	operator.addMember(longName)
	operator.addMember(longName)

	_, cursor := operator.listDriverNames(api.ListFleetDriversParams{Limit: new(1)})
	lastNames, _ := operator.listDriverNames(api.ListFleetDriversParams{Cursor: cursor})

	assert.Equal(t, []string{longName}, lastNames)
}
