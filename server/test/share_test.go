package test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (j testJob) createShareToken() string {
	t := j.customer.server.t
	t.Helper()
	return path.Base(requireSuccess(t, must(j.customer.CreateShareLinkWithResponse(t.Context(), j.ID))).JSON201.URL)
}

func (s *testServer) getSharePage(token string, editors ...api.RequestEditorFn) *api.GetSharePageResponse {
	return must(s.anonymous.GetSharePageWithResponse(s.t.Context(), token, editors...))
}

func TestSharePage_ShowsStatusETAAndPlate(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	token := server.createAcceptedRide().createShareToken()

	html := string(server.getSharePage(token).Body)

	assert.Contains(t, html, "<h1>Diego is heading to the pickup</h1>")
	assert.Contains(t, html, "<strong>5</strong> min")
	assert.Contains(t, html, "STX 1234")
}

func TestSharePage_ShowsPlateOfDriverWithoutName(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	token := server.createAcceptedRide().createShareToken()
	server.executeSQL("UPDATE profiles SET name = ''")

	html := string(server.getSharePage(token).Body)

	assert.Contains(t, html, "<h1>The driver is heading to the pickup</h1>")
	assert.Contains(t, html, "STX 1234")
}

func TestSharePage_OmitsPrivateData(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	parcel := server.createPickedUpParcel()
	// A random code could equal four digits of a colour in the page's style.
	server.executeSQL("UPDATE jobs SET drop_code = '8975'")

	html := string(requireSuccess(t, server.getSharePage(parcel.createShareToken())).Body)

	privateTexts := []string{"8975", "Costa", parcel.driver.Phone[1:], parcel.customer.Phone[1:], "2025550199", parcel.DropText, parcel.ID.String()}
	for _, privateText := range privateTexts {
		assert.NotContains(t, html, privateText)
	}
}

func TestSharePage_LoadsNothingFromOtherHosts(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	page := server.getSharePage(server.createAcceptedRide().createShareToken())

	assert.NotRegexp(t, `https?://`, string(page.Body))
	assert.Contains(t, page.HTTPResponse.Header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestSharePage_EscapesDriverName(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	ride.driver.updateProfile(api.ProfileUpdate{Name: new("<b>Diego</b>")})

	html := string(server.getSharePage(ride.createShareToken()).Body)

	assert.Contains(t, html, "&lt;b&gt;Diego&lt;/b&gt;")
	assert.NotContains(t, html, "<b>")
}

func TestSharePage_FollowsReadersLanguage(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	page := server.getSharePage(server.createAcceptedRide().createShareToken(), withAcceptLanguage("es-UY"))

	assert.Contains(t, string(page.Body), "Diego va hacia el origen")
}

func TestSharePage_ExpiresOneHourAfterJobEnds(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	token := ride.createShareToken()
	server.clock.Advance(30 * time.Minute)
	ride.finishRide()

	server.clock.Advance(time.Hour - time.Second)
	assert.Equal(t, http.StatusOK, server.getSharePage(token).StatusCode())

	server.clock.Advance(time.Second)
	assert.Equal(t, http.StatusNotFound, server.getSharePage(token).StatusCode())
}

func TestSharePage_ExplainsUnknownToken(t *testing.T) {
	t.Parallel()

	page := createTestServer(t).getSharePage("unknown")

	assert.Equal(t, http.StatusNotFound, page.StatusCode())
	assert.Contains(t, string(page.Body), "This link has expired")
}

func TestCreateShareLink_ReturnsSameLinkEachTime(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	firstToken := ride.createShareToken()

	assert.Equal(t, firstToken, ride.createShareToken())
}

func TestCreateShareLink_RejectsDriver(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireError(t, must(ride.driver.CreateShareLinkWithResponse(t.Context(), ride.ID)), http.StatusForbidden, "action_forbidden")
}

func TestCreateShareLink_RejectsEndedJob(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()

	requireError(t, must(ride.customer.CreateShareLinkWithResponse(t.Context(), ride.ID)), http.StatusConflict, "share_job_ended")
}
