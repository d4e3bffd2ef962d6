package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/app"
)

const signInPhone = "+12025550142"

func (s *testServer) signInByEmail(typedEmail, normalizedEmail string) api.Profile {
	s.t.Helper()
	requireSuccess(s.t, must(s.anonymous.RequestSignInCodeWithResponse(s.t.Context(), api.CodeRequest{Email: &typedEmail})))
	verification := api.CodeVerification{Email: &typedEmail, Code: s.codeSender.getLatestCode(normalizedEmail)}
	return requireSuccess(s.t, must(s.anonymous.VerifySignInCodeWithResponse(s.t.Context(), verification))).JSON200.Profile
}

func TestAcceptance01_NewAccountHasNameAndEmptyActivity(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).signIn(signInPhone)

	profile := customer.updateProfile(api.ProfileUpdate{Name: new("Ana Pereira")})

	assert.Equal(t, "Ana Pereira", profile.Name)
	assert.Empty(t, customer.listJobs(api.ListJobsParams{}).Items)
}

func TestSignIn_CreatesCustomerProfileWithVerifiedPhone(t *testing.T) {
	t.Parallel()
	profile := createTestServer(t).signIn(signInPhone).getProfile()

	assert.Equal(t, []api.Role{api.RoleCustomer}, profile.Roles)
	assert.Equal(t, new(signInPhone), profile.Phone)
	assert.True(t, profile.PhoneVerified)
}

func TestSignIn_TreatsNationalAndInternationalFormatAsOneAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("PHONE_REGION", "FR"))
	requireSuccess(t, must(server.anonymous.RequestSignInCodeWithResponse(t.Context(), api.CodeRequest{Phone: new("06 12 34 56 78")})))
	firstResponse := server.verifyPhoneCode("06 12 34 56 78", server.codeSender.getLatestCode("+33612345678"))

	secondDevice := server.signIn("+33612345678")

	assert.Equal(t, requireSuccess(t, firstResponse).JSON200.Profile.ID, secondDevice.ID)
}

func TestSignIn_IgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	first := server.signInByEmail(" Ana@Example.COM ", "ana@example.com")
	second := server.signInByEmail("ana@example.com", "ana@example.com")

	assert.Equal(t, first.ID, second.ID)
	assert.True(t, second.EmailVerified)
}

func TestSignIn_IgnoresSpacesInCode(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	code := server.requestPhoneCode(signInPhone)

	requireSuccess(t, server.verifyPhoneCode(signInPhone, code[:3]+" "+code[3:]+" "))
}

func TestSignIn_RejectsUsedCode(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.signIn(signInPhone)

	response := server.verifyPhoneCode(signInPhone, server.codeSender.getLatestCode(signInPhone))

	requireError(t, response, http.StatusBadRequest, "code_expired")
}

func TestSignIn_RejectsCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	code := server.requestPhoneCode(signInPhone)

	server.clock.Advance(10 * time.Minute)

	requireError(t, server.verifyPhoneCode(signInPhone, code), http.StatusBadRequest, "code_expired")
}

func TestRequestCode_StoresOnlyHashes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	code := server.requestPhoneCode(signInPhone)

	hashedRows := "verification_codes WHERE position($1::bytea IN code_hash) = 0 AND position($2::bytea IN identifier_hash) = 0"
	assert.Equal(t, 1, server.countRows(hashedRows, []byte(code), []byte(signInPhone)))
}

func TestRequestCode_WritesMessageInRequestLanguage(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	request := api.CodeRequest{Phone: new(signInPhone)}
	requireSuccess(t, must(server.anonymous.RequestSignInCodeWithResponse(t.Context(), request, withAcceptLanguage("es-UY"))))

	assert.Contains(t, server.codeSender.getLatestText(signInPhone), "es tu código de Vaiven")
}

func TestRequestCode_RejectsInvalidIdentifier(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	for body, expectedCode := range map[string]string{
		`{}`: "identifier_required",
		`{"phone": "+12025550142", "email": "ana@example.com"}`: "identifier_required",
		`{"phone": "12345"}`: "invalid_phone",
		`{"email": "ana"}`:   "invalid_email",
	} {
		requireError(t, server.sendRawRequest("", http.MethodPost, "/auth/request-code", body), http.StatusBadRequest, expectedCode)
	}
}

func TestRequestCode_RejectsMethodWithoutSender(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withDependencies(func(d *app.Dependencies) { d.SMSSender = nil }))

	response := must(server.anonymous.RequestSignInCodeWithResponse(t.Context(), api.CodeRequest{Phone: new(signInPhone)}))

	requireError(t, response, http.StatusBadRequest, "sign_in_method_unavailable")
}
