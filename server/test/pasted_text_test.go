package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

// Text copied from contacts, chats and web pages contains directional marks (U+200E, U+202A to U+202C),
// zero-width spaces (U+200B), no-break spaces (U+00A0, U+202F) and decomposed accents (U+0301).

func TestPastedEmail_SignsInToSameAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	const email = "josé@example.com"
	expectedID := server.signInByEmail(email, email).ID

	for _, pastedEmail := range []string{"\u200e" + email, email + "\u200b", "jose\u0301@example.com"} {
		assert.Equal(t, expectedID, server.signInByEmail(pastedEmail, email).ID, "%+q", pastedEmail)
	}
}

func TestPastedPhone_IsNormalized(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	for _, pastedPhone := range []string{"\u202a+598\u00a099\u2011123\u2011456\u202c", "099\u202f123\u202f456", "+598 \u200e99 123 456"} {
		assert.Equal(t, new("+59899123456"), customer.updateProfile(api.ProfileUpdate{Phone: &pastedPhone}).Phone, "%+q", pastedPhone)
	}
}

func TestPastedSignInCode_IsAccepted(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	requireSuccess(t, server.verifyPhoneCode(signInPhone, "\u202a"+server.requestPhoneCode(signInPhone)+"\u202c"))
}

func TestPastedDropCode_IsAccepted(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()

	requireSuccess(t, parcel.requestCompletion(api.CompletionRequest{DropCode: new("\u200e" + *parcel.DropCode)}))
}

func TestPastedName_IsStoredLikeTypedName(t *testing.T) {
	t.Parallel()

	customer := createTestServer(t).createAccount("\u200e A\u0301lvaro\u200b")

	assert.Equal(t, "Álvaro", customer.getProfile().Name)
}

func TestPastedName_IsRejectedWithoutVisibleCharacter(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	response := must(customer.UpdateProfileWithResponse(t.Context(), api.ProfileUpdate{Name: new("\u200b")}))

	requireError(t, response, http.StatusBadRequest, "invalid_field")
}

func TestPastedName_KeepsJoinersAndEmojiTags(t *testing.T) {
	t.Parallel()
	const name = "علی\u200cرضا 👩\u200d🍳 🏴\U000e0067\U000e0062\U000e0073\U000e0063\U000e0074\U000e007f"

	assert.Equal(t, name, createTestServer(t).createAccount(name).getProfile().Name)
}

func TestPastedPlate_IsDuplicateOfTypedPlate(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addVehicle("TÖL 1234", nil)

	for _, plate := range []string{"TO\u0308L 1234", "TÖL 1234\u200b", "\u200eTÖL 1234", "TÖL\u202f1234"} {
		assert.Equal(t, http.StatusConflict, operator.requestVehicle(plate, nil).StatusCode(), "%+q", plate)
	}
}

func TestPastedQuery_FindsRestaurant(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	for _, query := range []string{"fogo\u0301n", "el\u00a0fogón", "el\u202ffogón", "\u200eEl Fogón", "fogón\u200b"} {
		assert.Equal(t, []string{"El Fogón"}, owner.searchRestaurantNames(query), "%+q", query)
	}
}

func TestPastedQuery_FindsFleetDriverByPhone(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addMember("Marta")
	operator.invitePhone(signInPhone)
	operator.server.signIn(signInPhone).updateProfile(api.ProfileUpdate{Name: new("Álvaro")})

	for _, query := range []string{"\u202a+1\u00a0(202)\u00a0555\u20110142\u202c", "202.555.0142"} {
		names, _ := operator.listDriverNames(api.ListFleetDriversParams{Q: &query})
		assert.Equal(t, []string{"Álvaro"}, names, "%+q", query)
	}
}
