package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (a *account) listOwnInvites() []api.FleetInvite {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.ListOwnInvitesWithResponse(t.Context()))).JSON200.Items
}

func TestInvite_BecomesActiveAtSignInAndAddsDriverRole(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	operator, phone := server.registerFleet(), server.generatePhone()
	inviteID := operator.invitePhone(phone)

	session := requireSuccess(t, server.verifyPhoneCode(phone, server.requestPhoneCode(phone))).JSON200

	assert.Contains(t, session.Profile.Roles, api.RoleDriver)
	assert.Equal(t, api.InviteStatusActive, operator.getDriver(inviteID).Status)
}

func TestInvite_RejectsSameNumberInAnotherFormat(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.invitePhone("+12025550142")

	requireError(t, operator.requestInvite("+1 (202) 555-0142"), http.StatusConflict, "duplicate_invite")
}

func TestInvite_DoesNotRevealExistingAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	operator, driver := server.registerFleet(), server.createOnlineDriver(0)

	invite := *requireSuccess(t, operator.requestInvite(driver.Phone)).JSON201

	assert.Equal(t, api.FleetInvite{
		ID: invite.ID, FleetID: operator.fleetID, FleetName: "Taxis del Sur",
		Phone: driver.Phone, Status: api.InviteStatusInvited, CreatedAt: testStartTime,
	}, invite)
}

func TestInvite_CanBeAcceptedFromItsNotification(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	operator, invitee := server.registerFleet(), server.createAccount("Diego")
	operator.invitePhone(invitee.Phone)

	driver := invitee.joinFleet(*invitee.getInbox().Items[0].InviteID)

	assert.Equal(t, &operator.fleetID, driver.FleetID)
}

func TestInvite_DoesNotMatchUnverifiedPhone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	phone := server.generatePhone()
	inviteID := server.registerFleet().invitePhone(phone)
	other := server.createAccount("Bruno")

	other.updateProfile(api.ProfileUpdate{Phone: &phone})

	assert.Empty(t, other.listOwnInvites())
	requireError(t, must(other.JoinFleetWithResponse(t.Context(), inviteID)), http.StatusNotFound, "invite_not_found")
}

func TestInvite_StaysOpenAtSignInOfAnotherFleetsMember(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	member := server.registerFleet().addMember("Diego")
	server.registerFleet().invitePhone(member.Phone)

	assert.Len(t, server.signIn(member.Phone).listOwnInvites(), 1)
}

func TestInvite_StaysOpenAtSignInOfDriverWhoLeft(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addMember("Diego")
	member.leaveFleet()

	operator.invitePhone(member.Phone)

	assert.Len(t, operator.server.signIn(member.Phone).listOwnInvites(), 1)
}

func TestJoinFleet_TransfersIdleMemberOfflineAndWithoutVehicle(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	member := server.registerFleet().addOnlineMember("Diego", "SBA 1234")
	newOperator := server.registerFleet()

	driver := member.joinFleet(newOperator.invitePhone(member.Phone))

	assert.Equal(t, &newOperator.fleetID, driver.FleetID)
	assert.Nil(t, driver.Vehicle)
	assert.False(t, driver.Online)
}

func TestJoinFleet_KeepsMembershipWhenInviteIsUnknown(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addMember("Diego")

	requireError(t, must(member.JoinFleetWithResponse(t.Context(), uuid.New())), http.StatusNotFound, "invite_not_found")

	assert.Equal(t, &operator.fleetID, member.getDriverProfile().FleetID)
}

func TestJoinFleet_LeavesOneMembershipAfterConcurrentJoins(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createAccount("Diego")
	inviteIDs := []uuid.UUID{server.registerFleet().invitePhone(driver.Phone), server.registerFleet().invitePhone(driver.Phone)}

	statuses := runConcurrently(2, func(index int) int {
		return must(driver.JoinFleetWithResponse(t.Context(), inviteIDs[index])).StatusCode()
	})

	assert.Equal(t, []int{http.StatusOK, http.StatusOK}, statuses)
	assert.Equal(t, 1, server.countRows("fleet_invites"))
}

func TestLeaveFleet_EndsSuspensionByFleet(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	operator, driver := server.registerFleet(), server.createOnlineDriver(0)
	inviteID := operator.invitePhone(driver.Phone)
	driver.joinFleet(inviteID)
	operator.setDriverStatus(inviteID, api.InviteStatusSuspended)

	driver.leaveFleet()

	requireSuccess(t, driver.goOnline(api.DriverKindDriver, pickupPoint))
}

func TestLeaveFleet_KeepsSuspensionByHost(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	partner := server.registerFleet().addOnlinePartner()
	must(server.createAdminService().SuspendAccount(t.Context(), partner.ID))

	partner.leaveFleet()

	requireError(t, partner.goOnline(api.DriverKindPartner, pickupPoint), http.StatusForbidden, "account_suspended")
}

func TestLeaveFleet_LetsActiveJobFinish(t *testing.T) {
	t.Parallel()
	member := createTestServer(t).registerFleet().addOnlineMember("Diego", "SBA 1234")
	ride := member.acceptRide()

	member.leaveFleet()

	assert.Equal(t, api.JobStatusCompleted, ride.finishRide().Status)
}

func TestMembership_NotifiesOperatorOfJoiningAndLeaving(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()

	operator.addMember("Diego").leaveFleet()

	assert.Equal(t, []string{"A driver joined", "A driver left"}, operator.listPushTitles())
}

func TestMembership_LinksOperatorsNotificationToNewMember(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()

	member := operator.addMember("Diego")

	assert.Equal(t, &member.inviteID, operator.getInbox().Items[0].InviteID)
}

func TestRemoveFleetDriver_EndsMembershipAndSetsDriverOffline(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")

	requireSuccess(t, must(operator.RemoveFleetDriverWithResponse(t.Context(), operator.fleetID, member.inviteID)))

	driver := member.getDriverProfile()
	assert.Nil(t, driver.FleetID)
	assert.False(t, driver.Online)
}

func TestMembership_FollowsNewVerifiedPhone(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addMember("Diego")

	requireSuccess(t, member.confirmPhone(signInPhone))

	assert.Equal(t, signInPhone, operator.getDriver(member.inviteID).Phone)
	requireSuccess(t, operator.requestInvite(member.Phone))
}

func TestMembership_ReplacesOpenInviteToNewVerifiedPhone(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addMember("Diego")
	operator.invitePhone(signInPhone)

	requireSuccess(t, member.confirmPhone(signInPhone))

	assert.Empty(t, member.listOwnInvites())
}
